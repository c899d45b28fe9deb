import { api, type Route } from '@field-agent/contract';
import { Refusal } from '../refusal.ts';

export const RETRY_AFTER_SECONDS = 3;

/** How many requests of a kind a node works on at once: what it gets through well before a phone gives up on one. */
export const LANE_SIZES = { steps: 2000, agents: 500, office: 500, passwords: 100, public: 200, sockets: 500 };

export type Lane = keyof typeof LANE_SIZES;

/** Does `work`, or refuses at once if the lane is full. So no kind of request crowds out another. */
export type Lanes = <Result>(lane: Lane, work: () => Promise<Result>) => Promise<Result>;

const SPECIAL_LANES: Partial<Record<Route, Lane | null>> = {
  'POST /tasks/{id}/status': 'steps',
  'POST /tasks/{id}/hand-in': 'steps',
  'POST /auth/signup': 'passwords',
  'POST /auth/login': 'passwords',
  'POST /auth/password': 'passwords',
  'POST /office/setup': 'passwords',
  'POST /office/login': 'passwords',
  // A busy node is still alive.
  'GET /health': null,
  'GET /ready': null,
  // A slow phone would hold its place for minutes. Photos wait on disk instead, and take turns there.
  'POST /uploads': null,
};

export function laneOf(route: Route): Lane | null {
  const special = SPECIAL_LANES[route];
  if (special !== undefined) return special;
  if (api[route].access === 'public') return 'public';
  return route.includes(' /office/') ? 'office' : 'agents';
}

export function createLanes(): Lanes {
  const room = { ...LANE_SIZES };
  const busy = new Refusal('unavailable');

  return async (lane, work) => {
    if (room[lane] === 0) throw busy;
    room[lane]--;
    try {
      return await work();
    } finally {
      // SQLite answers without yielding, so its backlog shows only in how many requests one turn of the loop brings.
      setImmediate(() => room[lane]++);
    }
  };
}
