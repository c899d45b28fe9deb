import { MINUTE } from '@field-agent/domain';
import type { Match } from './matching.ts';
import type { Decisions, Offer, Wait } from './round.ts';
import { costOf, type Schedule, type Timing } from './schedule.ts';
import { HALF_STOP, type Trip } from './trips.ts';

/** An offer goes out when less than this is left before the agent must act on it. */
const ANSWER_MINUTES = 1;

/** An order's place in the plan. It `shares` a trip that another order leads, and the trip follows those `before`. */
type Slot = Timing & { match: Match; schedule: Schedule; shares: boolean; before: Trip[] };

/** An offer cannot be taken back, so only what cannot wait is offered. The rest is planned afresh in the next round. */
export function decide(matches: Match[], now: number): Decisions {
  const slots = slotsOf(matches);
  const offered = slots.filter(cannotWait);
  const engaged = new Set(offered.map((slot) => slot.schedule));
  const waits: Wait[] = [];

  // A ready order never waits while an agent who could take it stands idle.
  const slotOf = new Map(slots.map((slot) => [slot.match, slot]));
  for (const match of matches) {
    const slot = slotOf.get(match);
    if (slot && cannotWait(slot)) continue;
    const idle = match.options.find(({ schedule }) => schedule.free === 0 && !engaged.has(schedule));
    if (match.order.ready > 0 || !idle) waits.push(toWait(match, slot, now));
    else if (slot && comesNext(slot)) offered.push(slot);
    else {
      const { schedule, alone } = idle;
      engaged.add(schedule);
      for (const timing of timingsOf(schedule, [alone]))
        offered.push({ ...timing, match, schedule, shares: false, before: [] });
    }
  }
  return { offers: offered.map(toOffer), waits };
}

function timingsOf(schedule: Schedule, trips: Trip[]): Timing[] {
  const timings: Timing[] = [];
  costOf(schedule, trips, timings);
  return timings;
}

function slotsOf(matches: Match[]): Slot[] {
  const led = new Set<Trip>();
  return matches.flatMap((match) => {
    const { chosen: schedule, order } = match;
    if (!schedule) return [];
    return timingsOf(schedule, schedule.trips).flatMap((timing, at) => {
      if (!timing.trip.orders.includes(order)) return [];
      const shares = led.has(timing.trip) || (at === 0 && schedule.open !== null);
      led.add(timing.trip);
      return { ...timing, match, schedule, shares, before: schedule.trips.slice(0, at) };
    });
  });
}

/** The order that leads a trip must go out before the ride, and the others before the pickup, or once they are ready. */
function cannotWait({ match, schedule: { open }, shares, before, pickup, ride }: Slot): boolean {
  const isReady = match.order.ready <= 0;
  if (before.length > 0) return false;
  if (open) return isReady || Math.max(open.trip.ready, open.arrival + HALF_STOP) < ANSWER_MINUTES;
  return (shares && !isReady ? pickup : pickup - HALF_STOP - ride) < ANSWER_MINUTES;
}

/** Not if it is a second trip from one merchant: the agent would take both at once, with or without room. */
function comesNext({ before, trip }: Slot): boolean {
  return before.length < 2 && before[0]?.merchant !== trip.merchant;
}

function toOffer(slot: Slot): Offer {
  const { match, schedule, free, ride } = slot;
  return {
    taskId: match.order.id,
    agentId: schedule.agent.id,
    why: whyChosen(slot),
    minutesAway: Math.ceil(free + ride),
  };
}

function whyChosen({ shares, free, trip, schedule }: Slot): Offer['why'] {
  if (shares) return 'same_pickup';
  if (free > 0) return 'finishing';
  if (!trip.from) return 'no_coordinates';
  return schedule.located ? 'free' : 'no_position';
}

function toWait({ order }: Match, slot: Slot | undefined, now: number): Wait {
  if (order.ready > 0) return { taskId: order.id, why: 'too_early' };
  if (!slot) return { taskId: order.id, why: 'all_busy' };
  return { taskId: order.id, why: 'agent_busy', agentId: slot.schedule.agent.id, until: now + slot.free * MINUTE };
}
