import { dropOf, isOpen, nextStop } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useHere, useToday } from '../../phone/context';
import { formatDistance, formatWindow } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';
import { SPACE, useColours } from '../../ui/theme';
import { StuckBanner } from '../unsent/StuckBanner';
import { distanceToNextStop } from './facts';
import { StatusChips } from './StatusChips';
import { useOpenTask } from './useOpenTask';
import { addressOf, stopLabel } from './wording';

export const TaskRow = memo(function TaskRow({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const openTask = useOpenTask();
  const today = useToday();
  const distance = distanceToNextStop(task, useHere());
  const stop = nextStop(task);
  const stuck = task.unsent === 'stuck';
  return (
    <>
      <Pressable
        role="button"
        onPress={() => openTask(task)}
        style={({ pressed }) => [
          styles.row,
          !stuck && styles.ruled,
          { backgroundColor: colours[pressed ? 'rule' : 'surface'], borderColor: colours.rule },
        ]}
      >
        <Row spread>
          <Shield code={task.serviceCode} colour="quiet" />
          <Text type="small" colour="quiet">
            {formatWindow(task, today)}
          </Text>
        </Row>
        <Text type="title" numberOfLines={2}>
          {task.customerName || addressOf(dropOf(task)) || t('Customer')}
        </Text>
        {isOpen(task.status) && (task.customerName !== '' || stop.kind === 'pickup') && (
          <Text colour="quiet" numberOfLines={2} style={styles.underName}>
            {t('{{label}}: {{value}}', { label: stopLabel(t, stop, task), value: addressOf(stop) })}
          </Text>
        )}
        <Row spread>
          <StatusChips task={task} />
          {distance !== null && <Text type="strong">{formatDistance(distance)}</Text>}
        </Row>
      </Pressable>
      {stuck && (
        <View style={[styles.error, styles.ruled, { backgroundColor: colours.surface, borderColor: colours.rule }]}>
          <StuckBanner />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1 },
  // On the web a button is only as wide as its content.
  row: { width: '100%', paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
  underName: { marginTop: -SPACE.s },
  error: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
