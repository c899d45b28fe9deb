import type { AgentPosition, BoardAgent, BoardTask } from '@field-agent/contract';
import { SECOND } from '@field-agent/domain';
import { hashKey, keepPreviousData, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFormat } from '../ui/format.ts';
import { call } from './client.ts';
import { onOfficeChange } from './live.ts';
import { useApi } from './queries.ts';

/** With neither a day nor a search it is the live board. `pages` is how far back a search goes. */
export type Scope = { day?: string; search?: string; pages?: number };
type Board = { tasks: BoardTask[]; more: boolean };

/** Keeps the URL under what proxies allow. */
const IDS_PER_REQUEST = 100;
/** Past this, one read of the whole board is cheaper. */
const MOST_PATCHED = 1000;

/** For each board in the cache, the tasks that changed since it was read. A board with no entry is read whole. */
const changedIds = new Map<string, Set<string>>();

onOfficeChange((changes) => {
  for (const [key, ids] of changedIds) {
    for (const id of changes?.tasks ?? []) ids.add(id);
    if (!changes || ids.size > MOST_PATCHED) changedIds.delete(key);
  }
});

export function useBoardTasks(scope: Scope): UseQueryResult<Board> {
  const format = useFormat();
  return useQuery({
    queryKey: ['board', scope, format.timeZone, format.today()],
    queryFn: ({ client, queryKey }) => readBoard(hashKey(queryKey), scope, client.getQueryData(queryKey)),
    meta: { topics: ['tasks'] },
    placeholderData: keepPreviousData,
    // Patching already keeps each unchanged task's identity.
    structuralSharing: false,
    refetchInterval: ({ state }) => state.status === 'error' && 5 * SECOND,
  });
}

async function readBoard(key: string, scope: Scope, known: Board | undefined): Promise<Board> {
  const changed = changedIds.get(key);
  changedIds.set(key, new Set());
  try {
    if (!known || !changed) return await fetchTasks(scope);
    const parts = await Promise.all(inParts([...changed], IDS_PER_REQUEST).map((ids) => fetchTasks(scope, ids.join())));
    const unchanged = known.tasks.filter(({ id }) => !changed.has(id));
    return { ...known, tasks: [...unchanged, ...parts.flatMap((part) => part.tasks)] };
  } catch (error) {
    changedIds.delete(key);
    throw error;
  }
}

async function fetchTasks({ day, search, pages = 1 }: Scope, ids?: string): Promise<Board> {
  if (!search) return call('GET /office/board/tasks', { query: { day, ids } });
  const found = new Map<string, BoardTask>();
  let after: string | undefined;
  for (let page = 0; page < pages && (page === 0 || after); page++) {
    const { tasks, next } = await call('GET /office/board/search', { query: { text: search, after, ids } });
    for (const task of tasks) found.set(task.id, task);
    after = next ?? undefined;
  }
  return { tasks: [...found.values()], more: after !== undefined };
}

export function inParts<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, part) =>
    items.slice(part * size, (part + 1) * size),
  );
}

export function useBoardAgents(): Map<string, BoardAgent> {
  const { data } = useApi('GET /office/board/agents', {}, ['agents']);
  return useMemo(() => new Map(data?.agents.map((agent) => [agent.id, agent])), [data]);
}

export function useOpenTaskCounts(): Map<string | null, number> {
  const { data } = useBoardTasks({});
  return useMemo(() => {
    const open = data?.tasks.filter((task) => !task.endedAt) ?? [];
    return new Map(
      Array.from(
        Map.groupBy(open, (task) => task.agentId),
        ([id, tasks]) => [id, tasks.length],
      ),
    );
  }, [data]);
}

export type Positions = { positions: AgentPosition[]; serverTime: string; serverAhead: number };

/** Somebody is always moving, so positions are read at a steady pace instead of at each change. */
export const positionsQuery = queryOptions({
  queryKey: ['positions'],
  async queryFn(): Promise<Positions> {
    const reply = await call('GET /office/board/positions', {});
    return { ...reply, serverAhead: Date.parse(reply.serverTime) - Date.now() };
  },
  staleTime: 3 * SECOND,
  refetchInterval: 3 * SECOND,
});

const byAgent = ({ positions }: Positions): Map<string, AgentPosition> =>
  new Map(positions.map((position) => [position.agentId, position]));
const NO_POSITIONS = new Map<string, AgentPosition>();

export function usePositions(): Map<string, AgentPosition> {
  return useQuery({ ...positionsQuery, select: byAgent }).data ?? NO_POSITIONS;
}
