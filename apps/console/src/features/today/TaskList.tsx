import { useCallbackRef } from '@mantine/hooks';
import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { type KeyboardEvent, type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { GROUPS, type Row } from './arrange.ts';
import { NoticeRow, TaskRow } from './rows.tsx';
import type { Board } from './useBoard.ts';
import { useShortcuts } from './useShortcuts.ts';
import type { Ticks } from './useTicks.ts';
import classes from './today.module.css';

const REM = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
const HEADING_HEIGHT = 2 * REM;
const ROW_HEIGHT = 3.625 * REM;

type Props = {
  board: Board;
  ticks: Ticks;
  /** Names what is listed. Another view starts at its top. */
  view: string;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
};

/** Draws only the rows in view, so its speed does not depend on the size of the day. */
export function TaskList({ board, ticks, view, selectedId, onSelect }: Props): ReactNode {
  const { rows, shown, agents, now } = board;
  const scroller = useRef<HTMLDivElement>(null);
  const selectedIndex = rows.findIndex(({ key }) => key === selectedId);
  const currentIndex = selectedIndex >= 0 ? selectedIndex : rows.findIndex(({ kind }) => kind === 'task');
  // oxlint-disable-next-line react/incompatible-library -- It concerns the React Compiler, which is not in use.
  const virtualizer = useVirtualizer({
    count: rows.length,
    overscan: 3,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => rows[index]?.key ?? index, [rows]),
    estimateSize: (index) => (rows[index]?.kind === 'heading' ? HEADING_HEIGHT : ROW_HEIGHT),
    // The current row stays drawn when it scrolls away, so that it keeps the focus.
    rangeExtractor: useCallback(
      (range: Parameters<typeof defaultRangeExtractor>[0]) =>
        [...new Set([...defaultRangeExtractor(range), Math.max(currentIndex, 0)])].sort((a, b) => a - b),
      [currentIndex],
    ),
  });

  useEffect(() => {
    // Scrolling lays the page out at once, even with nowhere to go.
    if (virtualizer.scrollOffset) virtualizer.scrollToOffset(0);
  }, [virtualizer, view]);
  const revealSelected = useEffectEvent((id: string) => {
    if (selectedIndex >= 0) virtualizer.scrollToIndex(selectedIndex);
    if (!scroller.current?.contains(document.activeElement)) return;
    scroller.current.querySelector<HTMLElement>(`[data-opens="${CSS.escape(id)}"]`)?.focus({ preventScroll: true });
  });
  useEffect(() => {
    if (selectedId) revealSelected(selectedId);
  }, [selectedId]);

  function move(by: number, from = selectedId): void {
    const next = shown[Math.max(0, shown.findIndex(({ key }) => key === from) + by)];
    if (next) onSelect(next.key);
  }
  function onArrow(event: KeyboardEvent): void {
    const by = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!by) return;
    event.preventDefault();
    move(by, rows[currentIndex]?.key);
  }
  useShortcuts({ j: () => move(1), k: () => move(-1), x: () => selectedId && ticks.toggle(selectedId, false) });
  const onTick = useCallbackRef(ticks.toggle);

  function draw(row: Row, index: number): ReactNode {
    if (row.kind === 'heading') {
      return (
        <h2 className={classes.heading}>
          {GROUPS[row.key]} <span>{row.count.toLocaleString()}</span>
        </h2>
      );
    }
    if (row.kind !== 'task') return <NoticeRow notice={row} />;
    return (
      <TaskRow
        task={row.task}
        concern={row.concern}
        agentName={agents.get(row.task.agentId ?? '')?.name}
        now={now}
        isSelected={index === selectedIndex}
        isCurrent={index === currentIndex}
        isTicked={ticks.ids.has(row.key)}
        onSelect={onSelect}
        onTick={onTick}
      />
    );
  }

  return (
    <div ref={scroller} className={classes.scroller}>
      <ul aria-label="Tasks" style={{ height: virtualizer.getTotalSize() }} onKeyDown={onArrow}>
        {virtualizer.getVirtualItems().map(({ key, index, start, size }) => (
          <li key={key} aria-posinset={index + 1} aria-setsize={rows.length} style={{ top: start, height: size }}>
            {rows[index] && draw(rows[index], index)}
          </li>
        ))}
      </ul>
    </div>
  );
}
