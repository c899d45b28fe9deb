import type { OfficeTask } from '@field-agent/contract';
import { Anchor, Box, CloseButton, Group, Stack, Title } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, type ReactNode, useMemo } from 'react';
import { Link } from 'react-router';
import { Facts } from '../../ui/Facts.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { TaskActions } from '../task/actions/TaskActions.tsx';
import { StatusBadge } from '../task/StatusBadge.tsx';
import { Stops } from '../task/Stops.tsx';
import { TaskFacts } from '../task/TaskFacts.tsx';
import { taskQuery, useTask } from '../task/useTask.ts';
import { BoardMap, MapLegend } from './BoardMap.tsx';
import type { Concern } from './concerns.ts';
import { OnDuty } from './OnDuty.tsx';
import type { Board } from './useBoard.ts';
import type { Filters, SetFilters } from './useFilters.ts';
import { useShortcuts } from './useShortcuts.ts';
import { WhatToDo } from './WhatToDo.tsx';
import classes from './today.module.css';

/** The list answers a click first, because a frame of the map can take longer than all the rest. */
const MAP_FOLLOWS_AFTER = 50;

type Props = { board: Board; filters: Filters; setFilters: SetFilters };

/** The map, and under it the selected task or else who is on duty. */
export function Side({ board, filters: { task: id, agent, team, day, q }, setFilters }: Props): ReactNode {
  // The last route stays until the next has come, so that the map does not zoom out in between.
  const route = useQuery({ ...taskQuery(id ?? ''), enabled: id !== undefined, placeholderData: keepPreviousData });
  const selected = id ? route.data : undefined;
  const wanted = useMemo(() => ({ shown: board.shown, selected, onlyAgentId: agent }), [board.shown, selected, agent]);
  const [onMap] = useDebouncedValue(wanted, MAP_FOLLOWS_AFTER);
  return (
    <div className={classes.side}>
      <Box flex={1} mih={0} pos="relative">
        <BoardMap {...onMap} teamId={team} withAgents={!day && !q} now={board.now} setFilters={setFilters} />
        {board.shown.length > 0 && <MapLegend />}
      </Box>
      <div className={classes.panels}>
        <div data-covered={id ? true : undefined}>
          <OnDuty selectedId={agent} teamId={team} setFilters={setFilters} />
        </div>
        {id && (
          <SelectedTask
            key={id}
            id={id}
            concern={board.shown.find(({ key }) => key === id)?.concern}
            setFilters={setFilters}
          />
        )}
      </div>
    </div>
  );
}

type SelectedProps = { id: string; concern: Concern | undefined; setFilters: SetFilters };

const SelectedTask = memo(function SelectedTask({ id, concern, setFilters }: SelectedProps): ReactNode {
  const close = (): void => setFilters({ task: undefined });
  useShortcuts({ Escape: close });
  return (
    <section className={classes.panel} aria-label="Selected task">
      <Loaded query={useTask(id)}>{(task) => <Summary task={task} concern={concern} onClose={close} />}</Loaded>
    </section>
  );
});

function Summary({ task, concern, onClose }: { task: OfficeTask; concern?: Concern; onClose: () => void }): ReactNode {
  return (
    <Stack gap="xs">
      <Group gap="xs">
        <Title order={2} size="h4" pt={3}>
          {task.serviceCode}
        </Title>
        <StatusBadge status={task.status} templateId={task.templateId} />
        <Anchor component={Link} to={`/tasks/${task.id}`} size="sm" fw={700} ms="auto">
          Timeline and proof
        </Anchor>
        <CloseButton aria-label="Deselect" onClick={onClose} />
      </Group>
      {concern && <WhatToDo task={task} concern={concern} />}
      <Group gap={6}>
        <TaskActions size="xs" tasks={[task]} />
      </Group>
      <Stops task={task} />
      <Facts facts={{ 'Why it failed': !concern && task.proof?.failureReason }} />
      <TaskFacts task={task} />
    </Stack>
  );
}
