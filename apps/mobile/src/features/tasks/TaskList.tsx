import type { ShownTask } from '@field-agent/sync';
import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColours } from '../../ui/theme';
import { TaskRow } from './TaskRow';

type Props = {
  tasks: readonly ShownTask[];
  /** Names what the agent picked in the header, such as a day. */
  selection?: string;
  header: ReactNode;
  empty: ReactElement;
};

/** The list works out a place for each task that it is given, so it gets a long history a part at a time. */
const PART = 100;
const ROW_HEIGHT = 120;

const keyOf = (task: ShownTask): string => task.assignmentId;
const drawRow = ({ item }: { item: ShownTask }): ReactNode => <TaskRow task={item} />;

export function TaskList({ tasks, selection = '', header, empty }: Props): ReactNode {
  const colours = useColours();
  const [length, setLength] = useState(PART);
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const inSight = Math.max(0, Math.floor((useWindowDimensions().height - headerHeight) / ROW_HEIGHT));
  // What is in sight answers a tap first. The rows below it follow.
  const drawn = useDeferredValue<string | null>(selection, null) === selection ? length : inSight;
  const reached = useMemo(() => tasks.slice(0, drawn), [tasks, drawn]);
  return (
    <LegendList
      data={reached}
      onEndReached={() => tasks.length > length && drawn === length && setLength(length + PART)}
      onEndReachedThreshold={3}
      keyExtractor={keyOf}
      renderItem={drawRow}
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => setHeaderHeight((before) => nativeEvent.layout.height || before)}
          style={[tasks.length > 0 && styles.ruled, { borderColor: colours.rule }]}
        >
          {header}
        </View>
      }
      ListEmptyComponent={tasks.length === 0 ? empty : null}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, ruled: { borderBottomWidth: 1 } });
