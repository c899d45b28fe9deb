import type { Language, VehicleType } from '@field-agent/domain';
import type { Flag } from '../db/schema.ts';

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
