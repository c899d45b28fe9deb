import { Button, Group, Kbd, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { counted } from '../../ui/format.ts';
import { TaskActions } from '../task/actions/TaskActions.tsx';
import { type Group as BoardGroup, GROUP_ORDER, GROUPS, type TaskEntry } from './arrange.ts';
import type { Board } from './useBoard.ts';
import type { Ticks } from './useTicks.ts';
import classes from './today.module.css';

type TallyProps = { board: Board; show: BoardGroup | undefined; onShow: (group: BoardGroup | undefined) => void };

/** The day in figures. Each one is also a filter. */
export function Tally({ board: { counts, total }, show, onShow }: TallyProps): ReactNode {
  return (
    <div className={classes.tally} role="group" aria-label="Show">
      {[undefined, ...GROUP_ORDER].map((group) => (
        <UnstyledButton
          key={group ?? 'all'}
          aria-pressed={group === show}
          data-warns={(group === 'attention' && counts.attention > 0) || undefined}
          onClick={() => onShow(group)}
        >
          <b>{(group ? counts[group] : total).toLocaleString()}</b> {group ? GROUPS[group] : 'All'}
        </UnstyledButton>
      ))}
    </div>
  );
}

export function TickBar({ shown, ticks }: { shown: TaskEntry[]; ticks: Ticks }): ReactNode {
  const count = ticks.tasks.length;
  const isAll = count > 0 && count === shown.length;
  return (
    <Group className={classes.tickBar} role="group" aria-label="Ticked tasks" gap={6}>
      <Group component="label" gap="0.9rem" me="auto" fz="sm" fw={count > 0 ? 800 : undefined}>
        <input
          ref={(input) => {
            if (input) input.indeterminate = count > 0 && !isAll;
          }}
          className={classes.tick}
          type="checkbox"
          checked={isAll}
          onChange={() =>
            count > 0
              ? ticks.clear()
              : ticks.set(
                  shown.map(({ key }) => key),
                  true,
                )
          }
        />
        {count > 0 ? `${count.toLocaleString()} ticked` : 'Tick all'}
      </Group>
      <TaskActions size="xs" tasks={ticks.tasks} onDone={(ids) => ticks.set(ids, false)} />
      {count === 0 && (
        <Text visibleFrom="md" size="xs" c="dimmed">
          <Kbd>J</Kbd> <Kbd>K</Kbd> move &ensp;<Kbd>X</Kbd> tick &ensp;<Kbd>/</Kbd> search &ensp;<Kbd>N</Kbd> new
        </Text>
      )}
    </Group>
  );
}

type MoreProps = { found: number; isBusy: boolean; onSearchOlder: (() => void) | undefined };

/** Says so when the list is not the whole answer. */
export function MoreBar({ found, isBusy, onSearchOlder }: MoreProps): ReactNode {
  return (
    <Group className={classes.tickBar} justify="space-between" bg="var(--ground)" fz="sm">
      {onSearchOlder
        ? `${counted(found, 'task')} found so far, from the newest back.`
        : 'There are more tasks than the board can hold. Choose a day, or search.'}
      {onSearchOlder && (
        <Button size="xs" variant="default" loading={isBusy} onClick={onSearchOlder}>
          Search older tasks
        </Button>
      )}
    </Group>
  );
}
