import type { Task } from '@field-agent/contract';
import { nextStop } from '@field-agent/domain';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHere, useToday } from '../../phone/context';
import { formatDistance, formatWindow } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { useIsCramped } from '../../ui/theme';
import { CashPlate } from '../cash/CashPlate';
import { distanceToNextStop } from './facts';
import { addressOf, stopLabel } from './wording';

/** Beside the arrow, a small phone would break it in two. */
const LONG_WORD = /[^\s-]{14}/;

/** Where a task goes next. `named` adds which task it is and when. */
export function StopSign({ task, named = false }: { task: Task; named?: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const cramped = useIsCramped();
  const distance = distanceToNextStop(task, useHere());
  const stop = nextStop(task);
  return (
    <Sign>
      <Row spread>
        <Text type="strong" colour="onSign" mostScale={1.4}>
          {stopLabel(t, stop, task)}
        </Text>
        {distance !== null && (
          <Text type="title" colour="onSign">
            {formatDistance(distance)}
          </Text>
        )}
      </Row>
      <Row>
        <View style={styles.words}>
          <Text type="address" colour="onSign">
            {addressOf(stop)}
          </Text>
          {stop.name !== '' && <Text colour="onSign">{stop.name}</Text>}
        </View>
        {!cramped && !LONG_WORD.test(stop.address) && <Icon glyph={ArrowUpRight} colour="onSign" size={52} />}
      </Row>
      {stop.kind === 'drop' && <CashPlate task={task} />}
      {named && (
        <Row spread>
          <Shield code={task.serviceCode} colour="onSign" />
          <Text type="small" colour="onSign">
            {formatWindow(task, today)}
          </Text>
        </Row>
      )}
    </Sign>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
