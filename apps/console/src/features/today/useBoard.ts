import type { BoardAgent, BoardTask } from '@field-agent/contract';
import { MINUTE } from '@field-agent/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type Positions, positionsQuery, useBoardAgents } from '../../api/board.ts';
import { useSettings } from '../../api/office.ts';
import { useApi } from '../../api/queries.ts';
import { useNow } from '../../ui/format.ts';
import { useIsInTeam } from '../teams/useTeams.ts';
import { arrange, countGroups, type Group, type Notice, type Row, type TaskEntry, toEntry } from './arrange.ts';
import { concernsIn, findSilentAgents, SILENT_AFTER } from './concerns.ts';
import type { Filters } from './useFilters.ts';

export type Board = {
  /** By the server's clock, since a desk's may be wrong. */
  now: number;
  agents: Map<string, BoardAgent>;
  counts: Record<Group, number>;
  total: number;
  rows: Row[];
  shown: TaskEntry[];
};

export function useBoard(tasks: BoardTask[], { day, q, show, agent, template, team }: Filters): Board {
  const isInTeam = useIsInTeam(team);
  const agents = useBoardAgents();
  const isDispatchManual = useSettings().dispatchMode === 'manual';
  const heard = useQuery({ ...positionsQuery, select: summarise }).data;
  const now = useNow() + (heard?.serverAhead ?? 0);
  const notices = useNotices(agents, !day && !q && !agent && !template && !team);

  const entries = useMemo(() => {
    const silentAgentIds = heard ? findSilentAgents(tasks, heard.locatedIds, now) : new Set<string>();
    const concernOf = concernsIn({ now, agents, silentAgentIds, isDispatchManual });
    return tasks
      .filter((task) => (!agent || task.agentId === agent) && (!template || task.templateId === template))
      .filter(({ teamId, agentId }) => !team || (teamId ? teamId === team : isInTeam(agentId ?? '')))
      .map((task) => toEntry(task, concernOf(task)));
  }, [tasks, heard, now, agents, isDispatchManual, agent, template, team, isInTeam]);

  return useMemo(() => {
    const rows = arrange(entries, notices, show);
    const shown = rows.filter((row) => row.kind === 'task');
    return { now, agents, counts: countGroups(entries, notices), total: entries.length, rows, shown };
  }, [entries, notices, show, now, agents]);
}

/** Keeps only what rarely changes, so that moving agents do not redraw the list. */
function summarise({ positions, serverTime, serverAhead }: Positions): { locatedIds: string[]; serverAhead: number } {
  const since = Date.parse(serverTime) - SILENT_AFTER;
  return {
    locatedIds: positions.filter(({ at }) => Date.parse(at) > since).map(({ agentId }) => agentId),
    serverAhead: Math.round(serverAhead / MINUTE) * MINUTE,
  };
}

function useNotices(agents: Map<string, BoardAgent>, isWanted: boolean): Notice[] {
  const steps = useApi('GET /office/late-evidence', {}, ['tasks']).data?.lateEvidence;
  return useMemo(() => {
    if (!isWanted) return [];
    const byTrip = new Map(steps?.map((step) => [`${step.taskId} ${step.agentId}`, step]));
    const notices = Array.from(byTrip, ([key, evidence]): Notice => ({ kind: 'evidence', key, evidence }));
    // One row for all, so that strangers who sign up cannot bury the day's work.
    const pending = [...agents.values()].filter(({ state }) => state === 'pending');
    return pending.length > 0 ? [...notices, { kind: 'sign_ups', key: 'sign_ups', agents: pending }] : notices;
  }, [steps, agents, isWanted]);
}
