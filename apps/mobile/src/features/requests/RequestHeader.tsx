import type { Task } from '@field-agent/contract';
import { SECOND } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { formatFee } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/theme';
import { useServerClock } from './useServerClock';

const DIAL = 76;
const RING = { cx: DIAL / 2, cy: DIAL / 2, r: DIAL / 2 - 4, strokeWidth: 8 };
const RING_LENGTH = 2 * Math.PI * RING.r;
const HURRY_FROM_SECONDS = 15;

export function RequestHeader({ request, waiting }: { request: Task; waiting: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.words}>
        <Row wrap>
          <Text role="heading" type="strong" mostScale={1.4}>
            {t('New task')}
          </Text>
          {waiting > 0 && (
            <Text type="label" colour="info" mostScale={1.4}>
              {t('{{number}} more waiting', { number: waiting })}
            </Text>
          )}
        </Row>
        <Text type="figure">{formatFee(request)}</Text>
      </View>
      <Countdown request={request} />
    </Row>
  );
}

/** Round like a speed limit, with a ring that runs out. */
function Countdown({ request }: { request: Task }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const expiresAt = Date.parse(request.requestExpiresAt ?? '');
  const allowed = Math.round((expiresAt - Date.parse(request.events[0]?.at ?? request.updatedAt)) / SECOND);
  const seconds = useServerClock((now) => Math.max(0, Math.min(allowed, Math.ceil((expiresAt - now) / SECOND))));
  return (
    <View style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={DIAL} height={DIAL}>
          <Circle {...RING} fill={colours.surface} stroke={colours.rule} />
          <Circle
            {...RING}
            fill="none"
            stroke={colours[seconds > HURRY_FROM_SECONDS ? 'good' : 'danger']}
            strokeDasharray={[(RING_LENGTH * seconds) / allowed, RING_LENGTH]}
          />
        </Svg>
      </View>
      <Text role="timer" type="title" mostScale={1.1}>
        {t('{{seconds}} s', { seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  dial: { width: DIAL, height: DIAL, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
