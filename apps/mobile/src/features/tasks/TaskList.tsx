import type { ShownTask } from '@field-agent/sync';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { createContext, type ReactNode, type Ref, use, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColours } from '../../ui/theme';
import { TaskRow } from './TaskRow';
import { useRecycledKeys } from './useRecycledKeys';

type Props = {
  tasks: readonly ShownTask[];
  header: ReactNode;
  /** Roughly how far down the screen the first row stands. */
  rowsStartAt: number;
  empty: ReactNode;
  ref?: Ref<LegendListRef>;
};

/** The list works out a place for each task that it is given, so it gets a long history a part at a time. */
const PART = 100;
const ROW_HEIGHT = 120;
const NONE: readonly ShownTask[] = [];

const keyOf = (task: ShownTask): string => task.assignmentId;

/** As a context, it changes without the list around it being drawn again. */
const Top = createContext<ReactNode>(null);

/**
 * The first screenful of rows is drawn with the header, so it shows in the first frame, with nothing to measure.
 * The rows below it are virtualised, and follow a moment later.
 */
export function TaskList({ tasks, header, rowsStartAt, empty, ref }: Props): ReactNode {
  const colours = useColours();
  const inSight = Math.max(1, Math.ceil((useWindowDimensions().height - rowsStartAt) / ROW_HEIGHT));
  const below = useDeferredValue(
    useMemo(() => tasks.slice(inSight), [tasks, inSight]),
    NONE,
  );
  const first = tasks.slice(0, inSight);
  const recycledKey = useRecycledKeys(first.map(keyOf));
  const top = (
    <>
      <View style={tasks.length > 0 && [styles.ruled, { borderColor: colours.rule }]}>{header}</View>
      {tasks.length === 0 && empty}
      {first.map((task) => (
        <TaskRow key={recycledKey(keyOf(task))} task={task} />
      ))}
    </>
  );
  return (
    <Top value={top}>
      <RowsBelow ref={ref} tasks={tasks.length > inSight ? below : NONE} />
    </Top>
  );
}

const drawRow = ({ item }: { item: ShownTask }): ReactNode => <TaskRow task={item} />;

function RowsBelow({ tasks, ref }: Pick<Props, 'tasks' | 'ref'>): ReactNode {
  const [length, setLength] = useState(PART);
  return (
    <LegendList
      ref={ref}
      data={tasks.slice(0, length)}
      onEndReached={() => tasks.length > length && setLength(length + PART)}
      onEndReachedThreshold={3}
      keyExtractor={keyOf}
      renderItem={drawRow}
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      ListHeaderComponent={TopOfList}
      style={styles.list}
    />
  );
}

function TopOfList(): ReactNode {
  return use(Top);
}

const styles = StyleSheet.create({ list: { flex: 1 }, ruled: { borderBottomWidth: 1 } });
