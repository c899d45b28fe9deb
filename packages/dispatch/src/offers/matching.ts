import { seededRandom, shuffled } from '../random.ts';
import { cheapestAddition, type Schedule, setTrips, type Way, without } from './schedule.ts';
import { type Order, toTrip, type Trip } from './trips.ts';

/** `bare` is how the agent would take the order with only the `held` orders besides. */
type Option = { schedule: Schedule; alone: Trip; bare: Way; held: number };

/** A waiting order, the agents who could take it, and the one who has it pencilled in. */
export type Match = { order: Order; options: Option[]; chosen: Schedule | null };

const UNMATCHED_COST = 1e6;
const MOST_MOVED = 6;
const MOST_PASSES = 12;
const MOST_TRIES = 2000;
const MOST_SAVED_BY_OTHERS = 3;
const ROUNDING = 1e-10;

/**
 * Pencils each order in where it adds least. Then, again and again, takes out one order with some that compete for its
 * agents, puts them back in another sequence, and keeps the result unless it is worse. Pauses often, by yielding.
 */
export function* matchOrders(matches: Match[]): Generator<void, void> {
  const random = seededRandom(1);
  const matchOf = new Map(matches.map((match) => [match.order, match]));

  function withRivals(match: Match): Match[] {
    const moved = new Set([match]);
    for (const { options } of moved) {
      for (let picks = 0; picks < 2; picks++) {
        const trips = options[Math.floor(random() ** 2 * options.length)]?.schedule.trips ?? [];
        for (const { orders } of trips) {
          for (const order of orders) if (moved.size < MOST_MOVED) moved.add(matchOf.get(order) ?? match);
        }
      }
    }
    return shuffled(Array.from(moved), random);
  }

  for (const match of matches) yield rematch([match]);
  const passes = Math.min(MOST_PASSES, Math.ceil(MOST_TRIES / matches.length));
  for (let pass = 0; pass < passes; pass++) {
    for (const match of matches) {
      const moved = withRivals(match);
      if (moved.length > 1 || pass === passes - 1) yield rematch(moved);
    }
  }
}

function rematch(moved: Match[]): void {
  const chosenBefore = moved.map((match) => match.chosen);
  const undo: { schedule: Schedule; trips: Trip[]; cost: number }[] = [];
  let added = 0;
  let unmatched = 0;

  function change(schedule: Schedule, trips: Trip[]): void {
    const before = { schedule, trips: schedule.trips, cost: schedule.cost };
    undo.push(before);
    setTrips(schedule, trips);
    added += schedule.cost - before.cost;
  }

  for (const { chosen, order } of moved) {
    if (chosen) change(chosen, without(chosen, order));
    else unmatched--;
  }
  for (const match of moved) {
    const best = cheapestWay(match);
    match.chosen = best && best.schedule;
    if (best) change(best.schedule, best.trips);
    else unmatched++;
  }
  if (added + unmatched * UNMATCHED_COST < ROUNDING) return;
  for (const { schedule, trips, cost } of undo.reverse()) {
    schedule.trips = trips;
    schedule.cost = cost;
  }
  moved.forEach((match, at) => (match.chosen = chosenBefore[at] ?? null));
}

function cheapestWay({ order, options }: Match): Way | null {
  let best: Way | null = null;
  for (const { schedule, alone, bare, held } of options) {
    const least: number = best?.added ?? Infinity;
    // Other orders pencilled in only make an agent dearer, unless they share the pickup or lead towards it.
    if (bare.added - MOST_SAVED_BY_OTHERS > least && !schedule.trips.some((trip) => trip.merchant === order.merchant))
      continue;
    const way = countOrders(schedule.trips) === held ? bare : cheapestAddition(schedule, alone);
    if (way.added < least) best = way;
  }
  return best;
}

function countOrders(trips: Trip[]): number {
  return trips.reduce((sum, trip) => sum + trip.orders.length, 0);
}

export function toMatch(order: Order, schedules: Schedule[]): Match {
  const options = schedules.map((schedule) => {
    const alone = toTrip(order, [order], schedule.speed);
    return { schedule, alone, bare: cheapestAddition(schedule, alone), held: countOrders(schedule.trips) };
  });
  return { order, options: options.sort((a, b) => a.bare.added - b.bare.added), chosen: null };
}
