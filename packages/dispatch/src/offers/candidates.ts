import { costOfAbsence, type Schedule } from './schedule.ts';
import { metresBetween } from './spots.ts';
import { HALF_STOP, type Order } from './trips.ts';
import { WEIGHTS } from './weights.ts';

/** `worst` is the score to beat once the list is full. */
type Shortlist = { size: number; worst: number; entries: { schedule: Schedule; score: number }[] };

const shortlist = (size: number): Shortlist => ({ size, worst: Infinity, entries: [] });

export function byLongestWait({ agent: a }: Schedule, { agent: b }: Schedule): number {
  return a.idleSince - b.idleSince || (a.id < b.id ? -1 : 1);
}

/**
 * The few agents worth considering for an order, by a rough cost. Beside the best come the best whom no earlier order
 * has `claimed`, so that a rush at one place reaches as far into the fleet as it needs.
 */
export function findCandidates(
  order: Order,
  excluded: ReadonlySet<string>,
  fleet: readonly Schedule[],
  claimed: Set<Schedule>,
): Schedule[] {
  const [best, spare, idle, unlocated] = [
    shortlist(WEIGHTS.near),
    shortlist(WEIGHTS.spare),
    shortlist(1),
    shortlist(2),
  ];
  const carrying = metresBetween(order.from, order.to);

  function enter(list: Shortlist, schedule: Schedule, score: number): void {
    if ((list !== best && claimed.has(schedule)) || excluded.has(schedule.agent.id)) return;
    const { entries, size } = list;
    const at = entries.findIndex((other) => (score - other.score || byLongestWait(schedule, other.schedule)) < 0);
    entries.splice(at < 0 ? entries.length : at, 0, { schedule, score });
    if (entries.length > size) entries.pop();
    list.worst = entries[size - 1]?.score ?? Infinity;
  }

  for (const schedule of fleet) {
    const { open, free, speed, located } = schedule;
    const joins = open !== null && open.trip.merchant === order.merchant;
    const ride = joins ? 0 : metresBetween(schedule.place, order.from) / speed;
    const pickup = Math.max(0, order.ready, (joins ? open.arrival : free) + Math.ceil(ride) + HALF_STOP);
    const ownKind = located ? Math.max(spare.worst, free === 0 ? idle.worst : 0) : unlocated.worst;
    if (pickup > schedule.shiftEnd || pickup > Math.max(best.worst, ownKind)) continue;
    const done = pickup + carrying / speed + 3 * HALF_STOP;
    const absence =
      costOfAbsence(schedule, done, order.remoteness) - costOfAbsence(schedule, free, schedule.remoteness);
    const score = pickup + WEIGHTS.riding * ride + absence;
    if (score <= best.worst) enter(best, schedule, score);
    if (located && score <= spare.worst) enter(spare, schedule, score);
    if (located && free === 0 && score <= idle.worst) enter(idle, schedule, score);
    if (!located && score <= unlocated.worst) enter(unlocated, schedule, score);
  }
  for (const { entries } of [spare, idle, unlocated]) if (entries[0]) claimed.add(entries[0].schedule);
  return Array.from(
    new Set([best, spare, idle, unlocated].flatMap(({ entries }) => entries.map((each) => each.schedule))),
  );
}
