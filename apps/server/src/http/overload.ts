import type { Server } from 'node:http';
import { api, type Route } from '@field-agent/contract';
import pLimit from 'p-limit';
import { Refusal } from '../refusal.ts';

export const RETRY_AFTER_SECONDS = 3;

/** How many requests of a kind a node works on at once: what it gets through well before a phone gives up on one. */
export const LANE_SIZES = {
  steps: 2000,
  agents: 500,
  firstSyncs: 500,
  office: 500,
  passwords: 100,
  public: 200,
  sockets: 500,
};

/** An agent sees an offer only by syncing, so their light requests must keep up with steps when turns grow long. */
const BEGUN_PER_TURN: Partial<Record<Lane, number>> & { others: number } = { steps: Infinity, agents: 128, others: 16 };
const LONGEST_PAUSE = 20;
/** Fewer than PostgreSQL's pool has connections, so steps find one. The others wait without holding any rows. */
const FIRST_SYNCS_AT_ONCE = 8;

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

export function laneOf(route: Route, query: unknown): Lane | null {
  if (route === 'GET /sync' && !(query as { after?: string }).after) return 'firstSyncs';
  const special = SPECIAL_LANES[route];
  if (special !== undefined) return special;
  if (api[route].access === 'public') return 'public';
  return route.includes(' /office/') ? 'office' : 'agents';
}

export function createLanes(server: Server): Lanes {
  const room = { ...LANE_SIZES };
  const busy = new Refusal('unavailable');
  const turnIn = createTurns(server);
  const fewAtOnce = pLimit(FIRST_SYNCS_AT_ONCE);

  return async (lane, work) => {
    if (room[lane] === 0) throw busy;
    room[lane]--;
    try {
      await turnIn(lane);
      return await (lane === 'firstSyncs' ? fewAtOnce(work) : work());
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
        for (const begin of queue.splice(0, BEGUN_PER_TURN[lane] ?? BEGUN_PER_TURN.others)) {
          // Steps share a commit. The others go one after the other, and so do not all hold their rows at once.
          if (lane === 'steps') begin();
          else setImmediate(begin);
        }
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
