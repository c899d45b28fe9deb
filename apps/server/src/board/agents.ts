import type { AgentPosition, BoardAgent } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import { isOnDuty } from '../agents/queries.ts';
import type { Reader } from '../db/database.ts';

export async function boardAgents(db: Reader): Promise<BoardAgent[]> {
  const rows = await db.query
    .selectFrom('agents')
    .innerJoin('users', 'users.id', 'agents.id')
    .select(['agents.id', 'name', 'state', 'inviteExpiresAt', 'available', 'vehicleType', 'phone'])
    .orderBy('agents.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    available: row.available === 1,
    mustChangePassword: row.inviteExpiresAt !== null,
  }));
}

export async function positionsOnDuty(db: Reader): Promise<AgentPosition[]> {
  const rows = await db.query
    .selectFrom('positions')
    .innerJoin('agents', 'agents.id', 'positions.agentId')
    .select(['agentId', 'lat', 'lng', 'at'])
    .where(isOnDuty(db))
    .orderBy('agentId')
    .execute();
  return rows.map((row) => ({ ...row, at: toIso(row.at) }));
}
