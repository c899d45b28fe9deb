import { type Job, lastStop, type Place, type Problem } from './problem.ts';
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
  for (const job of problem.jobs) jobAt[lastStop(job).index] = jobAt[job.first.index] = job;

  /** Inserting alone seldom turns a long stretch round. A job with both stops in the stretch keeps their order. */
  function turnRound(stops: Place[]): Place[] {
    const from = Math.max(0, below(stops.length * 1.25) - (stops.length >> 2));
    const stretch = stops.slice(from, from + 2 + below(stops.length)).reverse();
    const inside = new Set(stretch);
    const turned = stretch.map((stop) => {
      const job = jobAt[stop.index];
      if (!job?.second || !inside.has(job.first) || !inside.has(job.second)) return stop;
      return stop === job.first ? job.second : job.first;
    });
    return stops.slice(0, from).concat(turned, stops.slice(from + turned.length));
  }

  return (from) => {
    const centre = problem.jobs[below(problem.jobs.length)];
    const around = centre ? near(centre) : [];
    const routes = from.slice();
    const jobs = new Set<Job | undefined>();
    for (let cuts = 1 + below(Math.min(MOST_CUTS, routes.length + 1)); cuts > 0; cuts--) {
      const job = around[below(around.length)];
      const route = job && routes.find(({ stops }) => stops.includes(job.first));
      if (!route) continue;
      const { rider, stops } = route;
      const length = 1 + below(Math.min(LONGEST_CUT, stops.length / 2));
      const cutAt = Math.max(0, stops.indexOf(lastStop(job)) - below(length));
      for (const cut of stops.slice(cutAt, cutAt + length)) jobs.add(jobAt[cut.index]);
      const kept = stops.filter((other) => !jobs.has(jobAt[other.index]));
      routes[routes.indexOf(route)] = timeRoute(
        problem,
        rider,
        random() * routes.length < TURNING_SHARE ? turnRound(kept) : kept,
      );
    }
    return { routes, jobs: Array.from(jobs).filter((job) => job !== undefined) };
  };
}
