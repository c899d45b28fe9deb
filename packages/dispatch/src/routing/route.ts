import {
  FINISH_WEIGHT,
  type Job,
  LATE_WEIGHT,
  legMinutes,
  metresBetween,
  type Place,
  type Problem,
  type Rider,
  START_BEGINS,
} from './problem.ts';

export type Route = {
  rider: Rider;
  stops: Place[];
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

export function timeRoute(problem: Problem, rider: Rider, stops: Place[]): Route {
  problem.effort += stops.length;
  const begins: number[] = [];
  const slack: number[] = [];
  const waiting: number[] = [];
  let place = rider.start;
  let begin = START_BEGINS;
  let cost = 0;
  for (const stop of stops) {
    const ride = metresBetween(place, stop) / rider.metresPerMinute;
    const arrival = begin + place.work + legMinutes(ride);
    begin = Math.max(arrival, stop.opens);
    const spare = Math.min(stop.due, rider.shiftEnd) - begin;
    begins.push(begin);
    waiting.push(begin - arrival);
    slack.push(spare > 0 ? spare : 0);
    cost += spare < 0 ? ride - LATE_WEIGHT * spare : ride;
    place = stop;
  }
  slack.push(Infinity);
  waiting.push(0);
  for (let at = stops.length - 1, slackAfter = Infinity, waitingAfter = 0; at >= 0; at--) {
    const wait = waiting[at] ?? 0;
    slack[at] = slackAfter = wait + Math.min(slack[at] ?? 0, slackAfter);
    waiting[at] = waitingAfter += wait;
  }
  return { rider, stops, begins, slack, waiting, cost: cost + FINISH_WEIGHT * begin };
}

export function withJob(problem: Problem, route: Route, job: Job, { firstAt, secondAt }: Insertion): Route {
  const stops = route.stops.slice();
  if (job.second) stops.splice(secondAt, 0, job.second);
  stops.splice(firstAt, 0, job.first);
  return timeRoute(problem, route.rider, stops);
}

/** The cheapest way to add a job to a route, if that adds less than `limit`. */
export function cheapestInsertion(problem: Problem, route: Route, job: Job, limit: number): Insertion | null {
  const { stops, begins, rider } = route;
  const speed = rider.metresPerMinute;
  const { first, second } = job;
  let best = { cost: limit, firstAt: -1, secondAt: -1 };
  problem.effort += stops.length + 1;

  for (let firstAt = stops.length; firstAt >= 0; firstAt--) {
    const before = (firstAt > 0 && stops[firstAt - 1]) || rider.start;
    const after = stops[firstAt];
    let cost = detour(first, before, after) / speed;
    // Among stops at one place, such as a depot, the order makes no difference.
    if (cost >= best.cost || (after && second && metresBetween(first, after) === 0)) continue;
    let begin = beginAt(first, before, beginBefore(route, firstAt), speed);
    cost += lateCost(rider, first, begin);
    if (!second) {
      cost += delayCost(problem, route, firstAt, first, begin, best.cost - cost);
      if (cost < best.cost) best = { cost, firstAt, secondAt: firstAt };
      continue;
    }
    for (let at = firstAt, place = first; cost < best.cost; at++) {
      problem.effort += 2;
      const next = stops[at];
      let total = cost + detour(second, place, next) / speed;
      if (total < best.cost) {
        const dropped = beginAt(second, place, begin, speed);
        total += lateCost(rider, second, dropped);
        total += delayCost(problem, route, at, second, dropped, best.cost - total);
        if (total < best.cost) best = { cost: total, firstAt, secondAt: at };
      }
      if (!next) break;
      begin = beginAt(next, place, begin, speed);
      cost += lateCost(rider, next, begin) - lateCost(rider, next, begins[at] ?? 0);
      place = next;
    }
  }
  return best.firstAt < 0 ? null : best;
}

/** The metres that it adds to go by `stop`. */
function detour(stop: Place, before: Place, after: Place | undefined): number {
  return metresBetween(stop, before) + (after ? metresBetween(stop, after) - metresBetween(before, after) : 0);
}

function beginBefore({ begins }: Route, at: number): number {
  return at > 0 ? (begins[at - 1] ?? 0) : START_BEGINS;
}

function beginAt(stop: Place, before: Place, beganBefore: number, speed: number): number {
  return Math.max(beganBefore + before.work + legMinutes(metresBetween(stop, before) / speed), stop.opens);
}

function lateCost({ shiftEnd }: Rider, { due }: Place, begin: number): number {
  return LATE_WEIGHT * Math.max(0, begin - due, begin - shiftEnd);
}

/** What the route from `at` on suffers from following `stop`. It stops counting once past `limit`. */
function delayCost(problem: Problem, route: Route, at: number, stop: Place, begin: number, limit: number): number {
  const { stops, begins, slack, waiting, rider } = route;
  let next = stops[at];
  if (!next) return FINISH_WEIGHT * (begin - beginBefore(route, at));
  const arrival = begin + stop.work + legMinutes(metresBetween(stop, next) / rider.metresPerMinute);
  let delay = arrival - ((begins[at] ?? 0) - waitAt(route, at));
  let cost = FINISH_WEIGHT * Math.max(0, delay - (waiting[at] ?? 0));
  for (let later = at; next && delay > (slack[later] ?? 0) && cost < limit; next = stops[++later]) {
    problem.effort++;
    delay -= waitAt(route, later);
    cost += Math.min(LATE_WEIGHT * delay, lateCost(rider, next, (begins[later] ?? 0) + delay));
  }
  return cost;
}

function waitAt({ waiting }: Route, at: number): number {
  return (waiting[at] ?? 0) - (waiting[at + 1] ?? 0);
}
