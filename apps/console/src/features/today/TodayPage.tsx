import type { BoardTask } from '@field-agent/contract';
import { Alert, Button } from '@mantine/core';
import { CalendarOff, SearchX } from 'lucide-react';
import { type ReactNode, useCallback, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { useBoardTasks } from '../../api/board.ts';
import { useApi } from '../../api/queries.ts';
import { Empty } from '../../ui/Empty.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { MoreBar, Tally, TickBar } from './bars.tsx';
import { Side } from './Side.tsx';
import { TaskList } from './TaskList.tsx';
import { Toolbar } from './Toolbar.tsx';
import { useBoard } from './useBoard.ts';
import { type Filters, type SetFilters, useFilters } from './useFilters.ts';
import { useTicks } from './useTicks.ts';
import classes from './today.module.css';

const NO_TASKS: BoardTask[] = [];

export function TodayPage(): ReactNode {
  const navigate = useNavigate();
  const [filters, setFilters] = useFilters();
  const { show, task: selectedId, ...scope } = filters;
  const { q, day } = scope;
  const [depth, setDepth] = useState({ q, pages: 1 });
  const pages = depth.q === q ? depth.pages : 1;
  const query = useBoardTasks(q ? { search: q, pages } : { day });
  const board = useBoard(query.data?.tasks ?? NO_TASKS, filters);
  const ticks = useTicks(board.shown);
  const select = useCallback(
    // A narrow screen has no room for the task beside the list.
    (id: string) => (matchMedia('(width < 62em)').matches ? void navigate(`/tasks/${id}`) : setFilters({ task: id })),
    [navigate, setFilters],
  );

  return (
    <div className={classes.today}>
      <div className={classes.board} aria-busy={query.isPlaceholderData}>
        <Toolbar
          {...scope}
          today={useFormat().today()}
          needsPerson={board.counts.attention}
          agents={board.agents}
          setFilters={setFilters}
        />
        <Loaded query={query}>
          {({ more }) => (
            <>
              <Tally board={board} show={show} onShow={(group) => setFilters({ show: group })} />
              {query.error && (
                <Alert color="red" radius={0} py="xs" title={`The list may be out of date. ${query.error.message}`} />
              )}
              {board.total > 0 && <TickBar shown={board.shown} ticks={ticks} />}
              {board.rows.length > 0 ? (
                <TaskList
                  board={board}
                  ticks={ticks}
                  view={JSON.stringify([scope, show])}
                  selectedId={selectedId}
                  onSelect={select}
                />
              ) : (
                <NothingToShow filters={filters} setFilters={setFilters} />
              )}
              {more && (
                <MoreBar
                  found={board.total}
                  isBusy={query.isPlaceholderData}
                  onSearchOlder={q ? () => setDepth({ q, pages: pages * 5 }) : undefined}
                />
              )}
            </>
          )}
        </Loaded>
      </div>
      <Side board={board} filters={filters} setFilters={setFilters} />
    </div>
  );
}

function NothingToShow({ filters, setFilters }: { filters: Filters; setFilters: SetFilters }): ReactNode {
  const { day, q, show, agent, template, team } = filters;
  const isFirstRun = useApi('GET /office/first-run', {}, ['tasks']).data?.hasTasks === false;
  if (q || show || agent || template || team) {
    const clear = (): void =>
      setFilters({ q: undefined, show: undefined, agent: undefined, template: undefined, team: undefined });
    return (
      <Empty
        icon={SearchX}
        title={show === 'attention' ? 'Nothing needs a person' : 'No task matches'}
        action={
          <Button variant="default" onClick={clear}>
            Show everything
          </Button>
        }
      />
    );
  }
  if (day)
    return (
      <Empty icon={CalendarOff} title="No tasks on this day">
        Choose another day, or create a scheduled task.
      </Empty>
    );
  return isFirstRun ? (
    <Empty
      title="Welcome. Let's make a phone ring"
      action={
        <Button component={Link} to="/settings/start">
          Get started
        </Button>
      }
    >
      A short checklist takes you from here to a test request on your own phone.
    </Empty>
  ) : (
    <Empty
      title="No tasks today"
      action={
        <Button component={Link} to="/import" variant="default">
          Import a sheet
        </Button>
      }
    >
      Create a task, or bring in the day's orders from a sheet.
    </Empty>
  );
}
