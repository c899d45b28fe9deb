import type { Task } from '@field-agent/contract';
import { isOpen, type Stop, stopsOf } from '@field-agent/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dial, openDirections, sendSms } from '../../device/links';
import { IconButton } from '../../ui/Button';
import { formatDistance } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { LaneStop } from '../../ui/Lane';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoute } from '../map/useRoute';
import { STOP_GLYPHS } from '../tasks/glyphs';
import { addressOf, stopLabel } from '../tasks/wording';

export function TaskStops({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const stops = stopsOf(task);
  const route = useRoute(stops);
  return (
    <View>
      {stops.map((stop) => (
        <LaneStop
          key={stop.kind}
          last={stop.kind === 'drop'}
          marker={<Icon glyph={STOP_GLYPHS[stop.kind]} size={16} />}
        >
          <Row spread>
            <Text type="small" colour="quiet">
              {stopLabel(t, stop, task)}
            </Text>
            {stop.kind === 'drop' && route && (
              <Text type="small" colour="quiet">
                {t('{{distance}} from the pickup', { distance: formatDistance(route.distance) })}
              </Text>
            )}
          </Row>
          {stop.name !== '' && <Text type="title">{stop.name}</Text>}
          {stop.kind === 'drop' && task.withheld ? (
            <Text colour="quiet">{t("The customer's details are no longer shown.")}</Text>
          ) : (
            <Text selectable>{[addressOf(stop), stop.phone].filter(Boolean).join('\n')}</Text>
          )}
          {isOpen(task.status) && <StopActions stop={stop} />}
        </LaneStop>
      ))}
    </View>
  );
}

function StopActions({ stop }: { stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const labels =
    stop.kind === 'pickup'
      ? { directions: t('Directions to merchant'), call: t('Call merchant'), message: t('Message merchant') }
      : { directions: t('Directions to customer'), call: t('Call customer'), message: t('Message customer') };
  return (
    <Row style={styles.actions}>
      <IconButton outlined label={labels.directions} glyph={Navigation} onPress={() => openDirections(stop)} />
      {stop.phone !== '' && (
        <>
          <IconButton outlined label={labels.call} glyph={Phone} onPress={() => dial(stop.phone)} />
          <IconButton outlined label={labels.message} glyph={MessageSquare} onPress={() => sendSms(stop.phone)} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACE.xs } });
