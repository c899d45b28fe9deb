import type { Reader } from '../db/database.ts';

/** Whether a task's team, if it names one, lets an agent have it. */
export type Membership = (task: { teamId: string | null }, agentId: string) => boolean;

/** Answers for the given agents, or for the given teams. */
export async function readMembership(db: Reader, of: 'agentId' | 'teamId', ids: string[]): Promise<Membership> {
  const rows =
    ids.length > 0 ? await db.query.selectFrom('teamMembers').selectAll().where(db.isAnyOf(of, ids)).execute() : [];
  const pairs = new Set(rows.map(({ teamId, agentId }) => `${teamId} ${agentId}`));
  return ({ teamId }, agentId) => teamId === null || pairs.has(`${teamId} ${agentId}`);
}
