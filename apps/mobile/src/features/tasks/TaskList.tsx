import type { ShownTask } from '@field-agent/sync';
import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../ui/theme';
import { TaskRow } from './TaskRow';

type Props = { tasks: readonly ShownTask[]; header: ReactNode; empty: ReactElement };

/** The list works out a place for each task that it is given, so it gets a long history a part at a time. */
const PART = 100;

const keyOf = (task: ShownTask): string => task.assignmentId;
const drawRow = ({ item }: { item: ShownTask }): ReactNode => <TaskRow task={item} />;

export function TaskList({ tasks, header, empty }: Props): ReactNode {
  const colours = useColours();
  const [length, setLength] = useState(PART);
  const reached = useMemo(() => tasks.slice(0, length), [tasks, length]);
  return (
    <LegendList
      data={reached}
      onEndReached={() => tasks.length > length && setLength(length + PART)}
      onEndReachedThreshold={3}
      keyExtractor={keyOf}
      renderItem={drawRow}
      recycleItems
      estimatedItemSize={130}
      drawDistance={130}
      maintainVisibleContentPosition={false}
      ListHeaderComponent={
        <View style={[tasks.length > 0 && styles.ruled, { borderColor: colours.rule }]}>{header}</View>
      }
      ListEmptyComponent={empty}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, ruled: { borderBottomWidth: 1 } });
