// What a round of dispatch is told, and what it answers. Times are milliseconds since 1970.
import type { Point, TaskStatus, VehicleSpeeds, VehicleType } from '@field-agent/domain';

export type DispatchTask = {
  id: string;
  pickup: { address: string; point: Point | null } | null;
  drop: Point | null;
  serviceVisit: boolean;
  readyAt: number | null;
  scheduledStart: number;
  scheduledEnd: number;
};

export type WaitingTask = DispatchTask & { excludedAgentIds: Pick<ReadonlySet<string>, 'has'> };
export type HeldTask = DispatchTask & { status: TaskStatus; statusAt: number };

export type AvailableAgent = {
  id: string;
  vehicle: VehicleType;
  position: (Point & { at: number }) | null;
  idleSince: number;
  shiftEndsAt: number | null;
  /** What they are doing or have been asked to do now, in the order of the offers. */
  held: readonly HeldTask[];
};

export type Round = {
  now: number;
  tasks: readonly WaitingTask[];
  agents: readonly AvailableAgent[];
  speeds: VehicleSpeeds;
  /** Where the last `RECENT_TASKS` tasks began, which is where the next ones are expected. */
  recentPickups: readonly Point[];
};

export const RECENT_TASKS = 40;

export type Offer = {
  taskId: string;
  agentId: string;
  why: 'free' | 'finishing' | 'same_pickup' | 'no_position' | 'no_coordinates';
  /** Until the agent reaches the first stop. */
  minutesAway: number;
};

export type Wait = { taskId: string } & (
  | { why: 'nobody_available' | 'all_asked' | 'shifts_end' }
  | { why: 'too_early' | 'all_busy' }
  | { why: 'agent_busy'; agentId: string; until: number }
);

export type Decisions = { offers: Offer[]; waits: Wait[] };
