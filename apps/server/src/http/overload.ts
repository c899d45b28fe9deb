import type { Server } from 'node:http';
import { api, type Route } from '@field-agent/contract';
import pLimit from 'p-limit';
import { Refusal } from '../refusal.ts';

export const RETRY_AFTER_SECONDS = 3;

/** How many requests of a kind a node works on at once: what it gets through well before a phone gives up on one. */
export const LANE_SIZES = { steps: 2000, agents: 500, office: 500, passwords: 100, public: 200, sockets: 500 };

const BEGUN_PER_TURN = 16;
const LONGEST_PAUSE = 20;
/** Fewer than PostgreSQL's pool has connections, so steps find one. The others wait without holding any rows. */
const SYNCS_AT_ONCE = 8;

type Lane = keyof typeof LANE_SIZES;

/** Does `work`, or refuses at once if the lane is full. So no kind of request crowds out another. */
type Lanes = <Result>(lane: Lane, work: () => Promise<Result>) => Promise<Result>;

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

/** Runs a request that has its place in a lane. */
export function runnerFor(route: Route): (work: () => Promise<void>) => Promise<void> {
  return route === 'GET /sync' ? pLimit(SYNCS_AT_ONCE) : (work) => work();
}

export function createLanes(server: Server): Lanes {
  const room = { ...LANE_SIZES };
  const busy = new Refusal('unavailable');
  const turnIn = createTurns(server);

  return async (lane, work) => {
    if (room[lane] === 0) throw busy;
    room[lane]--;
    try {
      await turnIn(lane);
      return await work();
    } finally {
      room[lane]++;
    }
  };
}

/** SQLite answers without yielding, so work begins a little at a time, and the loop comes round to new steps soon. */
function createTurns(server: Server): (lane: Lane) => Promise<void> {
  const waiting = new Map<Lane, (() => void)[]>();
  let hasAccepted = false;
  let pausesUntil = 0;
  server.on('connection', () => (hasAccepted = true));

  function beginSome(): void {
    // Node accepts one connection in each turn of its loop. Were the turns long, a burst would wait unseen, with steps in it.
    const pauses = hasAccepted && performance.now() < (pausesUntil ||= performance.now() + LONGEST_PAUSE);
    hasAccepted = false;
    if (!pauses) {
      pausesUntil = 0;
      for (const [lane, queue] of waiting) {
        if (lane === 'steps') for (const begin of queue.splice(0)) begin();
        // One after the other, so that they do not all hold their rows at once.
        else for (const begin of queue.splice(0, BEGUN_PER_TURN)) setImmediate(begin);
        if (queue.length === 0) waiting.delete(lane);
      }
    }
    if (waiting.size > 0) setImmediate(beginSome);
  }

  return (lane) =>
    new Promise((begin) => {
      if (waiting.size === 0) setImmediate(beginSome);
      const queue = waiting.get(lane) ?? [];
      queue.push(begin);
      waiting.set(lane, queue);
    });
}
