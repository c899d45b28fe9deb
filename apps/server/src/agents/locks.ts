import type { UserRow } from '../accounts/tables.ts';
import type { TableWrite, Transaction } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { notFound } from '../refusal.ts';
import type { AgentRow } from './tables.ts';

export const MISSES_BEFORE_UNAVAILABLE = 3;

const LOCKED_COLUMNS = ['available', 'missedRequests', 'idleSince', 'changeCounter', 'version', 'timeZone'] as const;

/** An agent whose row this transaction holds. Change it in memory, then `saveAgents`. */
export type LockedAgent = Pick<AgentRow, 'id' | (typeof LOCKED_COLUMNS)[number]> & Pick<UserRow, 'state'>;

const selectLocked = prepared((tx: Transaction, ids: string[]) =>
  tx.lockRows(
    tx.query
      .selectFrom('agents')
      .innerJoin('users', 'users.id', 'agents.id')
      .select(['agents.id', ...LOCKED_COLUMNS, 'state'])
      .where(tx.isAnyOf('agents.id', ids))
      .orderBy('agents.id'),
  ),
);

export async function lockAgents(tx: Transaction, ids: string[]): Promise<Map<string, LockedAgent>> {
  if (ids.length === 0) return new Map();
  return new Map((await selectLocked(tx, ids)).map((agent) => [agent.id, agent]));
}

export async function lockAgent(tx: Transaction, id: string): Promise<LockedAgent> {
  const agent = (await lockAgents(tx, [id])).get(id);
  if (!agent) throw notFound('agent');
  return agent;
}

/** The version for one changed row. Each takes its own, so a page of `GET /sync` never splits a tie. */
export function nextVersion(agent: LockedAgent): number {
  return ++agent.changeCounter;
}

export function saveAgents(tx: Transaction, agents: LockedAgent[]): Promise<void> {
  return tx.writeRows([agentsUpdate(agents)]);
}

export function agentsUpdate(agents: LockedAgent[]): TableWrite {
  const rows = agents.map(({ timeZone: _timeZone, state: _state, ...duty }) => duty);
  return { kind: 'update', table: 'agents', rows };
}

/** Changes an agent's own row, or marks a change to their user, and tells their phone and the office. */
export async function changeAgent(tx: Transaction, id: string, change: Partial<AgentRow>): Promise<void> {
  await tx.query
    .updateTable('agents')
    .set((eb) => ({ ...change, changeCounter: eb('changeCounter', '+', 1), version: eb('changeCounter', '+', 1) }))
    .where('id', '=', id)
    .execute();
  announceAgent(tx, id);
}

export function announceAgent(tx: Transaction, agentId: string): void {
  tx.announce({ kind: 'agent', agentId });
  tx.announce({ kind: 'office', topic: 'agents', id: agentId });
  tx.announce({ kind: 'dispatch' });
}
