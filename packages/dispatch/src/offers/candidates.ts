import type { Market } from './market.ts';
import type { Outlook } from './outlook.ts';
import { costOfAbsence, type Schedule, toSchedule } from './schedule.ts';
import { metresBetween } from './spots.ts';
import { HALF_STOP, type Order } from './trips.ts';
import { WEIGHTS } from './weights.ts';

type Entry = { schedule: Schedule; score: number };
/** `worst` is the score to beat once the list is full. */
type Shortlist = { size: number; worst: number; entries: Entry[] };

const shortlist = (size: number): Shortlist => ({ size, worst: Infinity, entries: [] });

export function byLongestWait({ agent: a }: Schedule, { agent: b }: Schedule): number {
  return a.idleSince - b.idleSince || (a.id < b.id ? -1 : 1);
}

/**
 * Gives a function that finds the few agents worth considering for an order, by a rough cost. Beside the best come the
 * best whom no earlier order has claimed, so that a rush at one place reaches as far into the fleet as it needs.
 */
export function createFinder(
  fleet: Outlook[],
  market: Market,
): (order: Order, excluded: Pick<ReadonlySet<string>, 'has'>) => Schedule[] {
  const soonestArrival = createArrivalBound(fleet);
  const schedules = new Map<Outlook, Schedule>();
  const claimed = new Set<Schedule>();

  return (order, excluded) => {
    const [best, spare, idle] = [shortlist(8), shortlist(4), shortlist(1)];
    const [unlocated, idleUnlocated] = [shortlist(2), shortlist(1)];

    function enter(list: Shortlist, schedule: Schedule, score: number): void {
      const { entries, size } = list;
      const beats = (other: Entry): boolean => (score - other.score || byLongestWait(schedule, other.schedule)) < 0;
      const last = entries[size - 1];
      if ((last && !beats(last)) || (list !== best && claimed.has(schedule)) || excluded.has(schedule.agent.id)) return;
      const at = entries.findIndex(beats);
      entries.splice(at < 0 ? entries.length : at, 0, { schedule, score });
      if (last) entries.pop();
      list.worst = entries[size - 1]?.score ?? Infinity;
    }

    function consider(outlook: Outlook): void {
      let schedule = schedules.get(outlook);
      if (!schedule) schedules.set(outlook, (schedule = toSchedule(outlook, market)));
      const score = roughCost(schedule, order);
      if (score === Infinity) return;
      const { located, free } = schedule;
      if (score <= best.worst) enter(best, schedule, score);
      if (located && score <= spare.worst) enter(spare, schedule, score);
      if (located && free === 0 && score <= idle.worst) enter(idle, schedule, score);
      if (!located && score <= unlocated.worst) enter(unlocated, schedule, score);
      if (!located && free === 0 && score <= idleUnlocated.worst) enter(idleUnlocated, schedule, score);
    }

    const arrivals = soonestArrival(order);
    for (let index = 0, toBeat = Infinity; index < fleet.length; index++) {
      const outlook = (arrivals[index] ?? 0) + HALF_STOP <= toBeat && fleet[index];
      if (!outlook) continue;
      consider(outlook);
      toBeat = Math.max(best.worst, spare.worst, idle.worst);
    }
    for (const { entries } of [spare, idle, unlocated, idleUnlocated]) if (entries[0]) claimed.add(entries[0].schedule);
    const listed = [best, spare, idle, unlocated, idleUnlocated].flatMap(({ entries }) => entries);
    return Array.from(new Set(listed.map(({ schedule }) => schedule)));
  };
}

function roughCost(schedule: Schedule, order: Order): number {
  const { open, free, speed } = schedule;
  const joins = open !== null && open.trip.merchant === order.merchant;
  const ride = joins ? 0 : metresBetween(schedule.place, order.from) / speed;
  const pickup = Math.max(0, order.ready, (joins ? open.arrival : free) + Math.ceil(ride) + HALF_STOP);
  if (pickup > schedule.shiftEnd) return Infinity;
  const done = pickup + metresBetween(order.from, order.to) / speed + 3 * HALF_STOP;
  const absence = costOfAbsence(schedule, done, order.remoteness) - costOfAbsence(schedule, free, schedule.remoteness);
  return pickup + WEIGHTS.riding * ride + absence;
}

/** Rules most of a large fleet out from a few flat columns, which is much quicker than visiting each agent. */
function createArrivalBound(fleet: Outlook[]): (order: Order) => Float64Array {
  const column = (read: (outlook: Outlook) => number): Float64Array => new Float64Array(fleet.map(read));
  const xs = column(({ place }) => place?.x ?? 0);
  const ys = column(({ place }) => place?.y ?? 0);
  const zs = column(({ place }) => place?.z ?? 0);
  const frees = column(({ located, free }) => (located ? free : -Infinity));
  const paces = column(({ place, speed }) => (place ? 1 / speed : 0));
  const arrivals = new Float64Array(fleet.length);
  const goingTo = new Map<string, number[]>();
  fleet.forEach(({ open }, index) => {
    if (open && !goingTo.get(open.trip.merchant)?.push(index)) goingTo.set(open.trip.merchant, [index]);
  });

  return ({ from, merchant }) => {
    arrivals.set(frees);
    if (from) {
      const { x, y, z } = from;
      for (let at = 0; at < arrivals.length; at++) {
        const dx = (xs[at] ?? 0) - x;
        const dy = (ys[at] ?? 0) - y;
        const dz = (zs[at] ?? 0) - z;
        arrivals[at] = (frees[at] ?? 0) + Math.sqrt(dx * dx + dy * dy + dz * dz) * (paces[at] ?? 0);
      }
    }
    for (const index of goingTo.get(merchant) ?? []) arrivals[index] = -Infinity;
    return arrivals;
  };
}
