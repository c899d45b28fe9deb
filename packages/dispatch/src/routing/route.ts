// oxlint-disable typescript/no-non-null-assertion -- Stops index the tables that numbered them.
import { FINISH_WEIGHT, type Job, LATE_WEIGHT, legMinutes, type Problem, type Rider, START_BEGINS } from './problem.ts';

export type Route = {
  rider: Rider;
  stops: number[];
  /** Metres to each stop from the one before. */
  legs: number[];
  /** When work at each stop begins. */
  begins: number[];
  /** How much later each stop could be reached without adding lateness there or further on. */
  slack: number[];
  /** The waiting, from each stop on, that would soak up a delay. */
  waiting: number[];
  cost: number;
};

/** Both positions count the stops of the route as it stands. */
export type Insertion = { cost: number; firstAt: number; secondAt: number };

export function timeRoute(problem: Problem, rider: Rider, stops: number[]): Route {
  const { metres, opens, due } = problem;
  problem.effort += stops.length;
  const legs: number[] = [];
  const begins: number[] = [];
  const slack: number[] = [];
  const waiting: number[] = [];
  let place = rider.start;
  let begin = START_BEGINS;
  let cost = 0;
  for (let at = 0; at < stops.length; at++) {
    const stop = stops[at]!;
    const ride = (legs[at] = metres[place]![stop]!) / rider.metresPerMinute;
    const arrival = begin + legMinutes(ride);
    begin = Math.max(arrival, opens[stop]!);
    const spare = Math.min(due[stop]!, rider.shiftEnd) - begin;
    begins.push(begin);
    waiting.push(begin - arrival);
    slack.push(spare > 0 ? spare : 0);
    cost += spare < 0 ? ride - LATE_WEIGHT * spare : ride;
    place = stop;
  }
  slack.push(Infinity);
  waiting.push(0);
  for (let at = stops.length - 1; at >= 0; at--) {
    slack[at] = waiting[at]! + Math.min(slack[at]!, slack[at + 1]!);
    waiting[at]! += waiting[at + 1]!;
  }
  return { rider, stops, legs, begins, slack, waiting, cost: cost + FINISH_WEIGHT * begin };
}

export function withJob(problem: Problem, route: Route, job: Job, { firstAt, secondAt }: Insertion): Route {
  const stops = route.stops.slice();
  if (job.second !== null) stops.splice(secondAt, 0, job.second);
  stops.splice(firstAt, 0, job.first);
  return timeRoute(problem, route.rider, stops);
}

/** The cheapest way to add a job to a route, if that adds less than `limit`. */
export function cheapestInsertion(problem: Problem, route: Route, job: Job, limit: number): Insertion | null {
  const { metres, opens } = problem;
  const { stops, legs, begins, rider } = route;
  const speed = rider.metresPerMinute;
  const { first, second } = job;
  const fromFirst = metres[first]!;
  const fromLast = metres[second ?? first]!;
  let best = { cost: limit, firstAt: -1, secondAt: -1 };
  problem.effort += stops.length + 1;

  for (let firstAt = stops.length; firstAt >= 0; firstAt--) {
    const before = firstAt === 0 ? rider.start : stops[firstAt - 1]!;
    const after = firstAt < stops.length ? stops[firstAt]! : -1;
    let cost = (fromFirst[before]! + (after < 0 ? 0 : fromFirst[after]! - legs[firstAt]!)) / speed;
    // Among stops at one place, such as a depot, the order makes no difference.
    if (cost >= best.cost || (after >= 0 && second !== null && fromFirst[after] === 0)) continue;
    const setsOut = firstAt === 0 ? START_BEGINS : begins[firstAt - 1]!;
    let begin = Math.max(setsOut + legMinutes(fromFirst[before]! / speed), opens[first]!);
    cost += lateCost(problem, rider, first, begin);
    if (second === null) {
      cost += delayCost(problem, route, firstAt, first, begin, best.cost - cost);
      if (cost < best.cost) best = { cost, firstAt, secondAt: firstAt };
      continue;
    }
    for (let at = firstAt, place = first; cost < best.cost; at++) {
      problem.effort += 2;
      const next = at < stops.length ? stops[at]! : -1;
      let total = cost + (fromLast[place]! + (next < 0 ? 0 : fromLast[next]! - metres[place]![next]!)) / speed;
      if (total < best.cost) {
        const dropped = Math.max(begin + legMinutes(fromLast[place]! / speed), opens[second]!);
        total += lateCost(problem, rider, second, dropped);
        total += delayCost(problem, route, at, second, dropped, best.cost - total);
        if (total < best.cost) best = { cost: total, firstAt, secondAt: at };
      }
      if (next < 0) break;
      begin = Math.max(begin + legMinutes(metres[place]![next]! / speed), opens[next]!);
      cost += lateCost(problem, rider, next, begin) - lateCost(problem, rider, next, begins[at]!);
      place = next;
    }
  }
  return best.firstAt < 0 ? null : best;
}

function lateCost({ due }: Problem, { shiftEnd }: Rider, stop: number, begin: number): number {
  return LATE_WEIGHT * Math.max(0, begin - due[stop]!, begin - shiftEnd);
}

/** What the route from `at` on suffers from following `stop`. It stops counting once past `limit`. */
function delayCost(problem: Problem, route: Route, at: number, stop: number, begin: number, limit: number): number {
  const { stops, begins, slack, waiting, rider } = route;
  if (at === stops.length) return FINISH_WEIGHT * (begin - (at === 0 ? START_BEGINS : begins[at - 1]!));
  const arrival = begin + legMinutes(problem.metres[stop]![stops[at]!]! / rider.metresPerMinute);
  let delay = arrival - (begins[at]! - waiting[at]! + waiting[at + 1]!);
  let cost = FINISH_WEIGHT * Math.max(0, delay - waiting[at]!);
  for (let later = at; delay > slack[later]! && cost < limit; later++) {
    problem.effort++;
    delay -= waiting[later]! - waiting[later + 1]!;
    cost += Math.min(LATE_WEIGHT * delay, lateCost(problem, rider, stops[later]!, begins[later]! + delay));
  }
  return cost;
}
