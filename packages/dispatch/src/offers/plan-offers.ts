import { byLongestWait, createFinder } from './candidates.ts';
import { decide } from './decide.ts';
import { marketOf } from './market.ts';
import { matchOrders, toMatch } from './matching.ts';
import { outlookOf } from './outlook.ts';
import type { Decisions, Round, Wait, WaitingTask } from './round.ts';
import type { Schedule } from './schedule.ts';
import { metresBetween } from './spots.ts';
import { type Order, toOrder } from './trips.ts';

/** An order that is ready later than this takes no part yet. */
const HORIZON_MINUTES = 40;
/** Too small to outweigh any real difference. */
const TIE_BREAK = 1e-7;
const UNLOCATED_HANDICAP = 15;
const LIGHT_WORK_PER_STEP = 100;

type Wanted = { task: WaitingTask; order: Order; candidates: Schedule[] };

/** Decides which tasks to offer to whom now, and why the rest wait. It yields wherever its caller may pause it. */
export function* planOffers(round: Round): Generator<void, Decisions> {
  const all = yield* mapInSteps(round.tasks, LIGHT_WORK_PER_STEP, (task) => ({ task, order: toOrder(task, round) }));
  const soon = all.filter(({ order }) => order.ready <= HORIZON_MINUTES).sort((a, b) => a.order.ready - b.order.ready);
  const waits = all
    .filter(({ order }) => order.ready > HORIZON_MINUTES)
    .map(({ task }): Wait => ({ taskId: task.id, why: 'too_early' }));
  if (soon.length === 0) return { offers: [], waits };

  const outlooks = yield* mapInSteps(round.agents, LIGHT_WORK_PER_STEP, (agent) => outlookOf(agent, round));
  const market = marketOf(round, soon.length);
  const findCandidates = createFinder(outlooks, market);
  const wanted = yield* mapInSteps(soon, 1, ({ task, order }): Wanted => {
    order.remoteness = market.metresFromDemand(order.to);
    const candidates = findCandidates(order, task.excludedAgentIds);
    if (candidates.length === 0) waits.push({ taskId: task.id, why: whyNobody(task, round) });
    return { task, order, candidates };
  });
  rankAgents(wanted);

  const possible = wanted.filter(({ candidates }) => candidates.length > 0);
  const matches = yield* mapInSteps(possible, 1, ({ order, candidates }) => toMatch(order, candidates));
  yield* matchOrders(matches);
  const decisions = decide(matches, round.now);
  return { offers: decisions.offers, waits: waits.concat(decisions.waits) };
}

function* mapInSteps<From, To>(
  items: readonly From[],
  perStep: number,
  map: (item: From) => To,
): Generator<void, To[]> {
  const mapped: To[] = [];
  for (const item of items) if (mapped.push(map(item)) % perStep === 0) yield;
  return mapped;
}

/** Among equals the longest wait goes first, and an agent without a position comes after every free one with. */
function rankAgents(wanted: Wanted[]): void {
  let longestRide = 0;
  for (const { order, candidates } of wanted) {
    for (const { located, free, place, speed } of candidates) {
      if (located && free === 0) longestRide = Math.max(longestRide, metresBetween(place, order.from) / speed);
    }
  }
  Array.from(new Set(wanted.flatMap(({ candidates }) => candidates)))
    .sort(byLongestWait)
    .forEach((schedule, rank) => {
      schedule.handicap = rank * TIE_BREAK + (schedule.located ? 0 : UNLOCATED_HANDICAP + 2 * longestRide);
    });
}

function whyNobody(task: WaitingTask, { agents }: Round): 'nobody_available' | 'all_asked' | 'shifts_end' {
  if (agents.length === 0) return 'nobody_available';
  return agents.every(({ id }) => task.excludedAgentIds.has(id)) ? 'all_asked' : 'shifts_end';
}
