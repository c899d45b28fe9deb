import type { AgentPosition, BoardAgent } from '@field-agent/contract';
import { isUnderWay, STATUS_ORDER, toIso } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';

export async function boardAgents(db: Reader): Promise<BoardAgent[]> {
  const rows = await db.query
    .selectFrom('agents')
    .innerJoin('users', 'users.id', 'agents.id')
    .select(['agents.id', 'name', 'state', 'available', 'vehicleType', 'phone'])
    .orderBy('agents.id')
    .execute();
  return rows.map((row) => ({ ...row, available: row.available === 1 }));
}

/** Where somebody went off duty may be their home, so the map does not show it. */
export async function positionsOnDuty(db: Reader): Promise<AgentPosition[]> {
  const holders = db.query
    .selectFrom('assignments')
    .select('assignments.agentId')
    .where('endedAt', 'is', null)
    .where('status', 'in', STATUS_ORDER.filter(isUnderWay));
  const rows = await db.query
    .selectFrom('positions')
    .innerJoin('agents', 'agents.id', 'positions.agentId')
    .select(['agentId', 'lat', 'lng', 'at'])
    .where((eb) => eb.or([eb('available', '=', 1), eb('agentId', 'in', holders)]))
    .orderBy('agentId')
    .execute();
  return rows.map((row) => ({ ...row, at: toIso(row.at) }));
}
