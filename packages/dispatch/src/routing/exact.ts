// oxlint-disable typescript/no-non-null-assertion -- Stops index the tables that numbered them.
import { FINISH_WEIGHT, LATE_WEIGHT, legMinutes, type Problem, START_BEGINS } from './problem.ts';
import { type Route, timeRoute } from './route.ts';

/** The beginning of a route. `left` has one bit for each stop still to visit. */
type Path = { place: number; left: number; begin: number; cost: number; before: Path | null };

/** What visiting a set of stops takes at the very least, in whatever order, counted from the first of them. */
type Floor = { stops: number[]; riding: number; reached: number[]; lastOpens: number };

const ROUNDING = 1e-7;

/**
 * The best route of all, by dynamic programming over sets of stops. A path is dropped when another through the same
 * stops is as early and as cheap, or when it cannot beat the known route, which leaves few.
 */
export function exactRoute(problem: Problem, known: Route): Route {
  const { opens, due } = problem;
  const { rider } = known;
  const rides = problem.metres.map((row) => row.map((metres) => metres / rider.metresPerMinute));
  const floorOf = createFloors(problem, rides);
  const needs = opens.map(() => 0);
  for (const { first, second } of problem.jobs) if (second !== null) needs[second] = 1 << first;

  function extend(paths: Path[]): Path[] {
    const rivalsAt = new Map<number, Path[]>();
    for (const before of paths) {
      const floor = floorOf(before.left);
      for (const place of floor.stops) {
        if (needs[place]! & before.left) continue;
        const ride = rides[before.place]![place]!;
        const begin = Math.max(before.begin + legMinutes(ride), opens[place]!);
        const cost = before.cost + ride + LATE_WEIGHT * Math.max(0, begin - due[place]!);
        if (cost + leastCostAfter(floor, place, begin) > known.cost - ROUNDING) continue;
        const path = { place, left: before.left ^ (1 << place), begin, cost, before };
        const key = path.left * opens.length + place;
        const rivals = rivalsAt.get(key) ?? [];
        if (rivals.some((rival) => beats(rival, path))) continue;
        rivalsAt.set(key, rivals.filter((rival) => !beats(path, rival)).concat(path));
      }
    }
    return Array.from(rivalsAt.values()).flat();
  }

  /** The other stops could do no better than to be reached along the shortest legs, the most urgent first. */
  function leastCostAfter({ stops, riding, reached, lastOpens }: Floor, place: number, begin: number): number {
    let late = 0;
    let rank = 0;
    for (let at = 0; at < stops.length; at++) {
      if (stops[at] === place) continue;
      const over = begin + reached[++rank]! - due[stops[at]!]!;
      if (over > 0) late += over;
    }
    return riding + LATE_WEIGHT * late + FINISH_WEIGHT * Math.max(lastOpens, begin + reached[rank]!);
  }

  const all = (1 << opens.length) - 1;
  let paths: Path[] = [{ place: rider.start, left: all, begin: START_BEGINS, cost: 0, before: null }];
  for (let length = 0; length < opens.length; length++) paths = extend(paths);
  const [best] = paths.sort((a, b) => a.cost - b.cost + FINISH_WEIGHT * (a.begin - b.begin));
  if (!best) return known;
  const stops: number[] = [];
  for (let path = best; path.before; path = path.before) stops.unshift(path.place);
  return timeRoute(problem, rider, stops);
}

function beats(path: Path, other: Path): boolean {
  return path.cost <= other.cost + ROUNDING && path.begin <= other.begin + ROUNDING;
}

function createFloors({ opens, due }: Problem, rides: Float64Array[]): (set: number) => Floor {
  const byDue = opens.map((_, stop) => stop).sort((a, b) => due[a]! - due[b]!);
  const floors = new Map<number, Floor>();
  return (set) => {
    const cached = floors.get(set);
    if (cached) return cached;
    const stops = byDue.filter((stop) => set & (1 << stop));
    const floor = { stops, riding: 0, reached: [0], lastOpens: Math.max(...stops.map((stop) => opens[stop]!)) };
    // No k legs between these stops are shorter together than the k shortest of their spanning tree.
    for (const ride of spanningTreeRides(stops, rides).sort((a, b) => a - b)) {
      floor.riding += ride;
      floor.reached.push(floor.reached[floor.reached.length - 1]! + legMinutes(ride));
    }
    floors.set(set, floor);
    return floor;
  };
}

function spanningTreeRides(stops: number[], rides: Float64Array[]): number[] {
  const outside = stops.slice(1);
  const gaps = outside.map(() => Infinity);
  const tree: number[] = [];
  let fromNewest = rides[stops[0]!]!;
  for (let count = outside.length; count > 0; count--) {
    let nearest = 0;
    for (let at = 0; at < count; at++) {
      if (fromNewest[outside[at]!]! < gaps[at]!) gaps[at] = fromNewest[outside[at]!]!;
      if (gaps[at]! < gaps[nearest]!) nearest = at;
    }
    tree.push(gaps[nearest]!);
    fromNewest = rides[outside[nearest]!]!;
    outside[nearest] = outside[count - 1]!;
    gaps[nearest] = gaps[count - 1]!;
  }
  return tree;
}
