import { seededRandom, shuffled } from '../random.ts';
import { type Job, lastStop, LATE_WEIGHT, metresBetween, type Problem } from './problem.ts';
import { cheapestInsertion, type Insertion, type Route, timeRoute, withJob } from './route.ts';
import { createRuin } from './ruin.ts';

const NEIGHBOURS = 30;
/** Most tries look only at the routes that serve a job's neighbours. */
const WIDE_SHARE = 0.1;

/** A tolerance is how much worse a try may typically be and still be kept, in mean rides between two stops. */
type Search = { effort: number; firstTolerance: number; lastTolerance: number };

const costOf = (routes: Route[]): number => routes.reduce((sum, route) => sum + route.cost, 0);

/**
 * Ruin and recreate: cut out a few runs of stops that lie near each other, and put their jobs back where they cost
 * least. Early tries may make things a little worse, to get out of dead ends.
 */
export function searchRoutes(problem: Problem, { effort, firstTolerance, lastTolerance }: Search): Route[] {
  const random = seededRandom(1);
  const near = createNeighbours(problem);
  const ruin = createRuin(problem, near, random);
  const recreate = createRecreate(problem, near);
  const empty = problem.riders.map((rider) => timeRoute(problem, rider, []));
  const urgentFirst = shuffled(problem.jobs, random).sort((a, b) => a.first.due - b.first.due);
  let current = recreate(empty, urgentFirst, true);
  let best = current;
  if (problem.jobs.length < 2) return best;
  const meanRide = meanRideMinutes(problem, current);
  while (problem.effort < effort) {
    const { routes, jobs } = ruin(current);
    const candidate = recreate(routes, shuffled(jobs, random), routes.length < 5 || random() < WIDE_SHARE);
    const tolerance = meanRide * firstTolerance * (lastTolerance / firstTolerance) ** (problem.effort / effort);
    if (costOf(candidate) >= costOf(current) - tolerance * Math.log(1 - random())) continue;
    current = candidate;
    if (costOf(current) < costOf(best)) best = current;
  }
  return best;
}

function meanRideMinutes(problem: Problem, routes: Route[]): number {
  const rides = routes.flatMap(({ rider, stops }) =>
    stops.map((stop, at) => metresBetween(stop, stops[at + 1] ?? stop) / rider.metresPerMinute),
  );
  return rides.reduce((sum, ride) => sum + ride, 0) / problem.stops.length;
}

function createNeighbours({ jobs }: Problem): (job: Job) => Job[] {
  const neighbours: Job[][] = [];
  return (job) => {
    const away = (other: Job): number => metresBetween(lastStop(job), lastStop(other));
    return (neighbours[job.first.index] ??= [...jobs].sort((a, b) => away(a) - away(b)).slice(0, NEIGHBOURS));
  };
}

function createRecreate(
  problem: Problem,
  near: (job: Job) => Job[],
): (from: Route[], jobs: Job[], wide: boolean) => Route[] {
  const everyRoute = problem.riders.map((_, index) => index);
  const lastSeenOn = problem.stops.map(() => 0);

  function routesNear(job: Job): number[] {
    const found: number[] = [];
    for (const { first } of near(job)) {
      const index = lastSeenOn[first.index] ?? 0;
      if (!found.includes(index)) found.push(index);
    }
    return found;
  }

  function insert(routes: Route[], job: Job, among: number[], limit: number): boolean {
    let best: Insertion | null = null;
    let chosen = 0;
    for (const index of among) {
      const route = routes[index];
      if (!route) continue;
      if (job.rider ? job.rider !== route.rider : route.stops.length >= (job.team ?? problem).mostStopsEach) continue;
      const insertion = cheapestInsertion(problem, route, job, best?.cost ?? limit);
      if (!insertion) continue;
      best = insertion;
      chosen = index;
    }
    const route = routes[chosen];
    if (!best || !route) return false;
    routes[chosen] = withJob(problem, route, job, best);
    lastSeenOn[job.first.index] = chosen;
    return true;
  }

  return (from, jobs, wide) => {
    const routes = from.slice();
    // Jobs with no choice of rider go first, so that the others see how much room is left.
    for (const job of jobs) if (job.rider) insert(routes, job, everyRoute, Infinity);
    for (const job of jobs) {
      if (!job.team || insert(routes, job, job.team.routes, Infinity)) continue;
      // Its members are full of other work, and nobody else may take it.
      insert(routes, { ...job, team: { ...job.team, mostStopsEach: Infinity } }, job.team.routes, Infinity);
    }
    for (const job of jobs) {
      if (job.rider || job.team || (!wide && insert(routes, job, routesNear(job), LATE_WEIGHT))) continue;
      insert(routes, job, everyRoute, Infinity);
    }
    return routes;
  };
}
