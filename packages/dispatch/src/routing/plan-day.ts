import type { Point, VehicleSpeeds, VehicleType } from '@field-agent/domain';
import { metresPerMinute } from '../travel.ts';
import type { Job } from './problem.ts';
import { searchRoutes } from './search.ts';
import { completeRound, type OrderedStop, type RoutedTask, stopsLeft, type TaskStop, toProblem } from './stops.ts';

const EFFORT_PER_PAIR_OF_STOPS = 500;
const MOST_EFFORT = 80_000_000;
/** How much longer than an even share a round may be. */
const UNEVENNESS = 1.05;

export type DayAgent = { id: string; vehicle: VehicleType; position: Point | null; shiftEndsAt: number | null };

/** A task with an `agentId` stays with that agent, and the others are fitted around it. `among` names who may get a free one. */
export type DayTask = RoutedTask & { agentId: string | null; among?: string[] };

export type Day<Task> = { startsAt: number; speeds: VehicleSpeeds; agents: DayAgent[]; tasks: Task[] };

export type PlannedRound<Task> = { agentId: string; metres: number; stops: OrderedStop<Task>[] };

/** Spreads the tasks evenly over the agents, of whom there is at least one, in rounds that are on time and short. */
export function planDay<Task extends DayTask>({ startsAt, speeds, agents, tasks }: Day<Task>): PlannedRound<Task>[] {
  const starts = agents.map((agent) => ({ ...agent, metresPerMinute: metresPerMinute(agent.vehicle, speeds) }));
  const stopsByTask = tasks.map(stopsLeft);
  const { problem, located } = toProblem(stopsByTask, starts, startsAt);
  problem.mostStopsEach = evenShare(located.length, agents.length);
  const teams = teamsOf(located, agents);
  for (const job of problem.jobs) {
    const task = located[job.first.index]?.task;
    job.rider = problem.riders[agents.findIndex(({ id }) => id === task?.agentId)];
    job.team = teams.get(task?.among?.join());
  }

  const effort = Math.min(MOST_EFFORT, EFFORT_PER_PAIR_OF_STOPS * located.length ** 2);
  const routes = searchRoutes(problem, { effort, firstTolerance: 1, lastTolerance: 0.03 });
  const rounds = starts.map((start, index) => {
    const route = routes[index]?.stops.flatMap((stop) => located[stop.index] ?? []) ?? [];
    return { start, route, tasks: new Set(route.map((stop) => stop.task)), unlocated: [] as TaskStop<Task>[] };
  });
  for (const stop of stopsByTask.flat().filter(({ point }) => !point)) {
    const round =
      rounds.find((each) => each.start.id === stop.task.agentId || each.tasks.has(stop.task)) ??
      rounds
        .filter(({ start }) => stop.task.among?.includes(start.id) ?? true)
        .reduce((a, b) => (b.tasks.size < a.tasks.size ? b : a));
    round.tasks.add(stop.task);
    round.unlocated.push(stop);
  }
  return rounds.map(({ start, route, unlocated }) => {
    const stops = completeRound(route, unlocated, start, startsAt);
    return { agentId: start.id, stops, metres: stops.reduce((sum, stop) => sum + (stop.metres ?? 0), 0) };
  });
}

function evenShare(stops: number, agents: number): number {
  return Math.max(Math.ceil(stops / agents), Math.floor((stops / agents) * UNEVENNESS));
}

function teamsOf(stops: TaskStop<DayTask>[], agents: DayAgent[]): Map<string | undefined, Job['team']> {
  const stopsByTeam = new Map<string, { among: string[]; count: number }>();
  for (const { among } of stops.map(({ task }) => task)) {
    if (among) stopsByTeam.set(among.join(), { among, count: 1 + (stopsByTeam.get(among.join())?.count ?? 0) });
  }
  return new Map(
    Array.from(stopsByTeam, ([key, { among, count }]) => {
      const routes = agents.flatMap(({ id }, index) => (among.includes(id) ? index : []));
      return [
        key,
        { routes, mostStopsEach: Math.max(evenShare(count, routes.length), evenShare(stops.length, agents.length)) },
      ];
    }),
  );
}
