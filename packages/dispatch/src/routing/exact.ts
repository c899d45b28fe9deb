import {
  FINISH_WEIGHT,
  LATE_WEIGHT,
  legMinutes,
  metresBetween,
  type Place,
  type Problem,
  START_BEGINS,
} from './problem.ts';
import { type Route, timeRoute } from './route.ts';

/** The beginning of a route. `left` has one bit for each stop still to visit. */
type Path = { place: Place; left: number; begin: number; cost: number; before: Path | null };

/** What visiting a set of stops takes at the very least, in whatever order, counted from the first of them. */
type Floor = { stops: Place[]; riding: number; reached: number[]; lastOpens: number };

const ROUNDING = 1e-7;

/**
 * The best route of all, by dynamic programming over sets of stops. A path is dropped when another through the same
 * stops is as early and as cheap, or when it cannot beat the known route, which leaves few.
 */
export function exactRoute(problem: Problem, known: Route): Route {
  const count = problem.stops.length;
  const { rider } = known;
  const speed = rider.metresPerMinute;
  const floorOf = createFloors(problem, speed);
  const needs = problem.stops.map(() => 0);
  for (const { first, second } of problem.jobs) if (second) needs[second.index] = 1 << first.index;

  function extend(paths: Path[]): Path[] {
    const rivalsAt = new Map<number, Path[]>();
    for (const before of paths) {
      const floor = floorOf(before.left);
      for (const place of floor.stops) {
        if ((needs[place.index] ?? 0) & before.left) continue;
        const ride = metresBetween(before.place, place) / speed;
        const begin = Math.max(before.begin + before.place.work + legMinutes(ride), place.opens);
        const cost = before.cost + ride + LATE_WEIGHT * Math.max(0, begin - place.due);
        if (cost + leastCostAfter(floor, place, begin) > known.cost - ROUNDING) continue;
        const path = { place, left: before.left ^ (1 << place.index), begin, cost, before };
        const key = path.left * count + place.index;
        const rivals = rivalsAt.get(key) ?? [];
        if (rivals.some((rival) => beats(rival, path))) continue;
        rivalsAt.set(key, rivals.filter((rival) => !beats(path, rival)).concat(path));
      }
    }
    return Array.from(rivalsAt.values()).flat();
  }

  /** The other stops could do no better than to be reached along the shortest legs, the most urgent first. */
  function leastCostAfter({ stops, riding, reached, lastOpens }: Floor, place: Place, begin: number): number {
    let late = 0;
    let rank = 0;
    let last = begin;
    for (const stop of stops) {
      if (stop === place) continue;
      last = begin + (reached[rank++] ?? 0);
      if (last > stop.due) late += last - stop.due;
    }
    return riding + LATE_WEIGHT * late + FINISH_WEIGHT * Math.max(lastOpens, last);
  }

  const all = (1 << count) - 1;
  let paths: Path[] = [{ place: rider.start, left: all, begin: START_BEGINS, cost: 0, before: null }];
  for (let length = 0; length < count; length++) paths = extend(paths);
  const [best] = paths.sort((a, b) => a.cost - b.cost + FINISH_WEIGHT * (a.begin - b.begin));
  if (!best) return known;
  const stops: Place[] = [];
  for (let path = best; path.before; path = path.before) stops.unshift(path.place);
  return timeRoute(problem, rider, stops);
}

function beats(path: Path, other: Path): boolean {
  return path.cost <= other.cost + ROUNDING && path.begin <= other.begin + ROUNDING;
}

function createFloors(problem: Problem, speed: number): (set: number) => Floor {
  const byDue = [...problem.stops].sort((a, b) => a.due - b.due);
  const floors = new Map<number, Floor>();
  return (set) => {
    const cached = floors.get(set);
    if (cached) return cached;
    const stops = byDue.filter(({ index }) => set & (1 << index));
    const floor: Floor = { stops, riding: 0, reached: [], lastOpens: Math.max(...stops.map(({ opens }) => opens)) };
    const work = stops.map((stop) => stop.work).sort((a, b) => a - b);
    let minutes = 0;
    // No k legs between these stops are shorter together than the k shortest of their spanning tree.
    spanningTree(stops)
      .sort((a, b) => a - b)
      .forEach((metres, rank) => {
        floor.riding += metres / speed;
        floor.reached.push((minutes += legMinutes(metres / speed) + (work[rank] ?? 0)));
      });
    floors.set(set, floor);
    return floor;
  };
}

/** The metres of each of its legs. */
function spanningTree(stops: Place[]): number[] {
  const outside = stops.map((stop) => ({ stop, gap: Infinity }));
  const tree: number[] = [];
  for (let newest = outside.pop(); newest && outside.length > 0;) {
    for (const each of outside) each.gap = Math.min(each.gap, metresBetween(newest.stop, each.stop));
    newest = outside.reduce((a, b) => (b.gap < a.gap ? b : a));
    tree.push(newest.gap);
    outside.splice(outside.indexOf(newest), 1);
  }
  return tree;
}
