import type { BoardAgent } from '@field-agent/contract';
import { Anchor, Badge, Text, Title } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useBoardAgents, useOpenTaskCounts } from '../../api/board.ts';
import { counted } from '../../ui/format.ts';
import { initialsOf } from '../task/wording.ts';
import { useIsInTeam } from '../teams/useTeams.ts';
import type { SetFilters } from './useFilters.ts';
import classes from './today.module.css';

const MOST_LISTED = 30;

type Props = { selectedId?: string; teamId?: string; setFilters: SetFilters };

/** Those who are available or hold a task, the least busy first. */
export const OnDuty = memo(function OnDuty({ selectedId, teamId, setFilters }: Props): ReactNode {
  const isInTeam = useIsInTeam(teamId);
  const openTasks = useOpenTaskCounts();
  const loadOf = ({ id }: BoardAgent): number => openTasks.get(id) ?? 0;
  const onDuty = [...useBoardAgents().values()]
    .filter((agent) => agent.state === 'approved' && isInTeam(agent.id) && (agent.available || loadOf(agent) > 0))
    .sort((a, b) => Number(b.available) - Number(a.available) || loadOf(a) - loadOf(b));
  const free = onDuty.filter((agent) => loadOf(agent) === 0);

  return (
    <section className={classes.panel} aria-label="On duty">
      <Title order={2} size="h4" mb={4}>
        On duty{' '}
        <Text span c="dimmed" size="sm" ms={4}>
          {counted(onDuty.length, 'agent')}, {free.length.toLocaleString()} free
        </Text>
      </Title>
      {onDuty.length === 0 && <Text c="dimmed">Agents show here once they turn on availability in the app.</Text>}
      {onDuty.slice(0, MOST_LISTED).map((agent) => (
        <AgentLine
          key={agent.id}
          agent={agent}
          load={loadOf(agent)}
          isSelected={agent.id === selectedId}
          setFilters={setFilters}
        />
      ))}
      {onDuty.length > MOST_LISTED && (
        <Anchor component={Link} to="/agents" size="sm">
          And {(onDuty.length - MOST_LISTED).toLocaleString()} more
        </Anchor>
      )}
    </section>
  );
});

type LineProps = { agent: BoardAgent; load: number; isSelected: boolean; setFilters: SetFilters };

const AgentLine = memo(function AgentLine({ agent, load, isSelected, setFilters }: LineProps): ReactNode {
  return (
    <button
      type="button"
      className={classes.agent}
      aria-pressed={isSelected}
      onClick={() => setFilters({ agent: isSelected ? undefined : agent.id })}
    >
      <span className={classes.initials} aria-hidden>
        {initialsOf(agent.name)}
      </span>
      <b className={classes.line}>{agent.name}</b>
      <span className={classes.quiet}>
        {agent.available ? 'Available' : 'Unavailable'}, {agent.vehicleType}
      </span>
      <Badge color={load > 0 ? 'blue' : 'sign'}>{load > 0 ? counted(load, 'task') : 'Free'}</Badge>
    </button>
  );
});
