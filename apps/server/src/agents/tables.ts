import type { Language, VehicleType } from '@field-agent/domain';
import { type Flag, primary, required, type SchemaTools } from '../db/schema.ts';

/** Shares its id with the user, who holds the name, the addresses and the state. */
export type AgentRow = {
  id: string;
  photoKey: string | null;
  vehicleType: VehicleType;
  vehiclePlate: string;
  vehicleColour: string;
  available: Flag;
  /** Since the last answered request, or since turning availability on. */
  missedRequests: number;
  /** When they came on duty or last ended a task. */
  idleSince: number;
  shiftEndsAt: number | null;
  timeZone: string;
  language: Language;
  templateId: string | null;
  templateAnswers: string;
  /** Rises, under this row's lock, with every change that the agent can see. */
  changeCounter: number;
  /** The counter's value when this row itself last changed. */
  version: number;
};

/** Apart from the agent's row, so that riding never waits for its lock. */
export type PositionRow = { agentId: string; lat: number; lng: number; at: number };

export type AgentTables = { agents: AgentRow; positions: PositionRow };

export async function createAgentTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('agents')
    .addColumn('id', key, primary)
    .addColumn('photoKey', key)
    .addColumn('vehicleType', 'text', required)
    .addColumn('vehiclePlate', 'text', required)
    .addColumn('vehicleColour', 'text', required)
    .addColumn('available', 'integer', required)
    .addColumn('missedRequests', 'integer', required)
    .addColumn('idleSince', 'bigint', required)
    .addColumn('shiftEndsAt', 'bigint')
    .addColumn('timeZone', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('templateId', key)
    .addColumn('templateAnswers', 'text', required)
    .addColumn('changeCounter', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await schema
    .createTable('positions')
    .addColumn('agentId', key, primary)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('at', 'bigint', required)
    .execute();
}
