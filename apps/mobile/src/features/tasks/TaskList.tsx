import type { ShownTask } from '@field-agent/sync';
import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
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
  // A screen that has just opened shows its header first, and its rows in the next frame.
  const drawn = useDeferredValue(length, 0);
  const reached = useMemo(() => tasks.slice(0, drawn), [tasks, drawn]);
  return (
    <LegendList
      data={reached}
      onEndReached={() => tasks.length > drawn && setLength(drawn + PART)}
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
      ListEmptyComponent={tasks.length === 0 ? empty : null}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, ruled: { borderBottomWidth: 1 } });
