// oxlint-disable typescript/no-non-null-assertion -- Stops index the tables that numbered them.
import { type Job, lastStop, type Problem } from './problem.ts';
import { type Route, timeRoute } from './route.ts';

const LONGEST_CUT = 10;
const MOST_CUTS = 3;
const TURNING_SHARE = 0.3;

/** Gives a function that cuts a few runs of stops out of one neighbourhood, and returns their jobs. */
export function createRuin(
  problem: Problem,
  near: (job: Job) => Job[],
  random: () => number,
): (routes: Route[]) => { routes: Route[]; jobs: Job[] } {
  const below = (count: number): number => Math.floor(random() * count);
  const jobAt: Job[] = [];
  for (const job of problem.jobs) jobAt[lastStop(job)] = jobAt[job.first] = job;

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
    const around = near(problem.jobs[below(problem.jobs.length)]!);
    const routes = from.slice();
    const jobs = new Set<Job>();
    for (let cuts = 1 + below(Math.min(MOST_CUTS, routes.length + 1)); cuts > 0; cuts--) {
      const stop = lastStop(around[below(around.length)]!);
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
