import type { ShownTask } from '@field-agent/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { formatTime } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACE, useColours } from '../../ui/theme';
import { StatusChips } from './StatusChips';

export function TaskRow({ task }: { task: ShownTask }): ReactNode {
  const colours = useColours();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/task/${task.assignmentId}`)}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: colours[pressed ? 'rule' : 'surface'], borderColor: colours.rule },
      ]}
    >
      <Row spread>
        <Text type="label" colour="quiet">
          {task.serviceCode}
        </Text>
        <Text colour="quiet">{`${formatTime(task.scheduledStart)} – ${formatTime(task.scheduledEnd)}`}</Text>
      </Row>
      <Text type="title">{task.customerName || task.customerAddress}</Text>
      <StatusChips task={task} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.l, gap: SPACE.xs, borderBottomWidth: 1 } });
