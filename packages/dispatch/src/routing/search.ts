// oxlint-disable typescript/no-non-null-assertion -- Stops index the tables that numbered them.
import { seededRandom, shuffled } from '../random.ts';
import type { Job, Problem } from './problem.ts';
import { cheapestInsertion, type Insertion, type Route, timeRoute, withJob } from './route.ts';

const LONGEST_CUT = 10;
const MOST_CUTS = 3;
const NEIGHBOURS = 40;
const TURNING_SHARE = 0.3;
/** The share of the first try's tolerance that is left at the last. */
const COOLING = 0.03;

const costOf = (routes: Route[]): number => routes.reduce((sum, route) => sum + route.cost, 0);

/**
 * Ruin and recreate, after Christiaens and Vanden Berghe (2020): cut out a few runs of stops that lie near each other
 * and put their jobs back where they cost least. Early tries may make things a little worse, to get out of dead ends.
 */
export function searchRoutes(problem: Problem, effort: number): Route[] {
  const random = seededRandom(1);
  const ruin = createRuin(problem, random);
  const empty = problem.riders.map((rider) => timeRoute(problem, rider, []));
  const urgentFirst = shuffled(problem.jobs, random).sort((a, b) => problem.due[a.first]! - problem.due[b.first]!);
  let current = recreate(problem, empty, urgentFirst);
  let best = current;
  if (problem.jobs.length < 2) return best;
  const tolerance = meanRideMinutes(problem, current);
  while (problem.effort < effort) {
    const { routes, jobs } = ruin(current);
    const candidate = recreate(problem, routes, shuffled(jobs, random));
    const allowance = -Math.log(1 - random()) * tolerance * COOLING ** (problem.effort / effort);
    if (costOf(candidate) < costOf(current) + allowance) current = candidate;
    if (costOf(current) < costOf(best)) best = current;
  }
  return best;
}

function meanRideMinutes({ metres, opens }: Problem, routes: Route[]): number {
  let minutes = 0;
  for (const { rider, stops } of routes) {
    for (let at = 1; at < stops.length; at++) minutes += metres[stops[at - 1]!]![stops[at]!]! / rider.metresPerMinute;
  }
  return minutes / opens.length;
}

function recreate(problem: Problem, from: Route[], jobs: Job[]): Route[] {
  const routes = from.slice();
  // Jobs with no choice of rider go first, so that the others see how much room is left.
  for (const job of jobs.sort((a, b) => Number(!a.rider) - Number(!b.rider))) {
    let best: Insertion = { cost: Infinity, firstAt: 0, secondAt: 0 };
    let chosen = 0;
    for (let index = 0; index < routes.length; index++) {
      const route = routes[index]!;
      if (job.rider ? job.rider !== route.rider : route.stops.length >= problem.mostStopsEach) continue;
      const insertion = cheapestInsertion(problem, route, job, best.cost);
      if (!insertion) continue;
      best = insertion;
      chosen = index;
    }
    routes[chosen] = withJob(problem, routes[chosen]!, job, best);
  }
  return routes;
}

function createRuin(problem: Problem, random: () => number): (routes: Route[]) => { routes: Route[]; jobs: Job[] } {
  const below = (count: number): number => Math.floor(random() * count);
  const jobAt: Job[] = [];
  for (const job of problem.jobs) jobAt[job.second ?? job.first] = jobAt[job.first] = job;
  const lastStops = problem.jobs.map((job) => job.second ?? job.first);
  const neighbours: number[][] = [];

  function stopNear(stop: number): number {
    const metres = problem.metres[stop]!;
    const nearest = (neighbours[stop] ??= [...lastStops].sort((a, b) => metres[a]! - metres[b]!).slice(0, NEIGHBOURS));
    return nearest[below(nearest.length)]!;
  }

  /** Inserting alone seldom turns a long stretch round. A job with both stops in the stretch keeps their order. */
  function turnRound(stops: number[]): number[] {
    const from = Math.max(0, below(stops.length * 1.25) - (stops.length >> 2));
    const stretch = stops.slice(from, from + 2 + below(stops.length)).reverse();
    const inside = new Set(stretch);
    const turned = stretch.map((stop) => {
      const { first, second } = jobAt[stop]!;
      return second !== null && inside.has(first) && inside.has(second) ? first + second - stop : stop;
    });
    return stops.slice(0, from).concat(turned, stops.slice(from + turned.length));
  }

  return (from) => {
    const centre = lastStops[below(lastStops.length)]!;
    const routes = from.slice();
    const jobs = new Set<Job>();
    for (let cuts = 1 + below(Math.min(MOST_CUTS, routes.length + 1)); cuts > 0; cuts--) {
      const stop = stopNear(centre);
      const index = routes.findIndex((route) => route.stops.includes(stop));
      if (index < 0) continue;
      const { rider, stops } = routes[index]!;
      const length = 1 + below(Math.min(LONGEST_CUT, stops.length / 2));
      const cutAt = Math.max(0, stops.indexOf(stop) - below(length));
      for (const cut of stops.slice(cutAt, cutAt + length)) jobs.add(jobAt[cut]!);
      const kept = stops.filter((other) => !jobs.has(jobAt[other]!));
      routes[index] = timeRoute(problem, rider, random() * routes.length < TURNING_SHARE ? turnRound(kept) : kept);
    }
    return { routes, jobs: Array.from(jobs) };
  };
}
