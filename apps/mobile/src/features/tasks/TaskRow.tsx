import { dropOf, isOpen, nextStop } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { router } from 'expo-router';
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
import { addressOf, stopLabel } from './wording';

export const TaskRow = memo(function TaskRow({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const distance = distanceToNextStop(task, useHere());
  const stop = nextStop(task);
  return (
    <View style={[styles.ruled, { backgroundColor: colours.surface, borderColor: colours.rule }]}>
      <Pressable
        role="button"
        onPress={() => router.navigate(`/task/${task.assignmentId}`)}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: colours.rule }]}
      >
        <Row spread>
          <Shield code={task.serviceCode} colour="quiet" />
          <Text type="small" colour="quiet">
            {formatWindow(task, today)}
          </Text>
        </Row>
        <View>
          <Text type="title" numberOfLines={2}>
            {task.customerName || addressOf(dropOf(task)) || t('Customer')}
          </Text>
          {isOpen(task.status) && (task.customerName !== '' || stop.kind === 'pickup') && (
            <Text colour="quiet" numberOfLines={2}>
              {t('{{label}}: {{value}}', { label: stopLabel(t, stop, task), value: addressOf(stop) })}
            </Text>
          )}
        </View>
        <Row spread>
          <StatusChips task={task} />
          {distance !== null && <Text type="strong">{formatDistance(distance)}</Text>}
        </Row>
      </Pressable>
      {task.unsent === 'stuck' && (
        <View style={styles.error}>
          <StuckBanner />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1 },
  row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
  error: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
