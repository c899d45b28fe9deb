import {
  distanceMetres,
  dropOf,
  hasReached,
  HOUR,
  MINUTE,
  pickupOf,
  type Point,
  type Stop,
  type TaskPlaces,
  type TaskStatus,
} from '@field-agent/domain';
import { STOP_MINUTES, VISIT_MINUTES } from '../travel.ts';
import { createPlaces, type Job, legMinutes, type Problem, START_BEGINS } from './problem.ts';

export type RoutedTask = TaskPlaces & {
  status: TaskStatus;
  serviceVisit: boolean;
  scheduledStart: string;
  scheduledEnd: string;
  readyAt: string | null;
};

export type TaskStop<Task> = Stop & { task: Task; opensAt: number; dueAt: number; workMinutes: number };

export type OrderedStop<Task> = TaskStop<Task> & {
  /** From the last known place before it. Null when there is none, or the stop has no coordinates. */
  metres: number | null;
  expectedAt: number;
  late: boolean;
};

export type Start = { position: Point | null; metresPerMinute: number; shiftEndsAt: number | null };

/** Without a ready time, a morning's load may hold the evening's goods, but not tomorrow's. */
const EARLIEST_PICKUP = 12 * HOUR;

export function stopsLeft<Task extends RoutedTask>(task: Task): TaskStop<Task>[] {
  const opensAt = Date.parse(task.scheduledStart);
  const dueAt = Date.parse(task.scheduledEnd);
  const drop = { ...dropOf(task), task, opensAt, dueAt, workMinutes: task.serviceVisit ? VISIT_MINUTES : 0 };
  const pickup = hasReached(task.status, 'picked_up') ? null : pickupOf(task);
  const readyAt = task.readyAt === null ? opensAt - EARLIEST_PICKUP : Date.parse(task.readyAt);
  return pickup ? [{ ...pickup, task, opensAt: readyAt, dueAt, workMinutes: 0 }, drop] : [drop];
}

/** Numbers the stops that have coordinates. `tasks` holds each task's stops. */
export function toProblem<Task>(
  tasks: TaskStop<Task>[][],
  starts: Start[],
  now: number,
): { problem: Problem; located: TaskStop<Task>[] } {
  const byTask = tasks.map((stops) => stops.filter((stop) => stop.point));
  const located = byTask.flat();
  const minutesUntil = (time: number): number => Math.max(0, time - now) / MINUTE;
  const addPlace = createPlaces(located.length + starts.length);
  const places = byTask.map((stops) =>
    stops.map(({ point, opensAt, dueAt, workMinutes }) =>
      addPlace(point, minutesUntil(opensAt), minutesUntil(dueAt), workMinutes),
    ),
  );
  const problem = {
    stops: places.flat(),
    jobs: places.flatMap(([first, second = null]): Job | [] => (first ? { first, second, rider: undefined } : [])),
    riders: starts.map(({ position, metresPerMinute, shiftEndsAt }) => ({
      start: addPlace(position, 0, 0, 0),
      metresPerMinute,
      shiftEnd: minutesUntil(shiftEndsAt ?? Infinity),
    })),
    mostStopsEach: Infinity,
    effort: 0,
  };
  return { problem, located };
}

function withTimes<Task>(stops: TaskStop<Task>[], start: Start, now: number): OrderedStop<Task>[] {
  let place = start.position;
  let expectedAt = now + START_BEGINS * MINUTE;
  let workBefore = 0;
  return stops.map((stop) => {
    const metres = place && stop.point && distanceMetres(place, stop.point);
    const minutes = metres === null ? STOP_MINUTES : legMinutes(metres / start.metresPerMinute);
    expectedAt = Math.max(now, stop.opensAt, Math.round(expectedAt + (workBefore + minutes) * MINUTE));
    workBefore = stop.workMinutes;
    place = stop.point ?? place;
    return { ...stop, metres, expectedAt, late: expectedAt > stop.dueAt };
  });
}

/**
 * Adds the stops that have no coordinates. A drop fills the first wait that is long enough, or else comes as late as its
 * window allows. A pickup comes just before its drop.
 */
export function completeRound<Task>(
  route: TaskStop<Task>[],
  unlocated: TaskStop<Task>[],
  start: Start,
  now: number,
): OrderedStop<Task>[] {
  const timed = withTimes(route, start, now);
  if (unlocated.length === 0) return timed;
  const round: (TaskStop<Task> & { expectedAt?: number; metres?: number | null })[] = timed;
  const partnerOf = ({ task }: TaskStop<Task>): number => round.findIndex((stop) => stop.task === task);
  for (const drop of unlocated.filter((stop) => stop.kind === 'drop').sort((a, b) => a.dueAt - b.dueAt)) {
    let free = now;
    let expectedAt = now;
    const earliest = partnerOf(drop) + 1;
    const before = round.findIndex((next, at) => {
      expectedAt = Math.max(free, drop.opensAt);
      free = (next.expectedAt ?? free) + durationOf(next);
      const ride = ((next.metres ?? 0) / start.metresPerMinute) * MINUTE;
      const fillsWait = expectedAt + durationOf(drop) + ride <= next.opensAt;
      return at >= earliest && (fillsWait || (next.expectedAt !== undefined && free > drop.dueAt));
    });
    if (before < 0) round.push(drop);
    else round.splice(before, 0, { ...drop, expectedAt });
  }
  for (const stop of unlocated) if (stop.kind === 'pickup') round.splice(partnerOf(stop), 0, stop);
  return withTimes(round, start, now);
}

function durationOf({ workMinutes }: TaskStop<unknown>): number {
  return (STOP_MINUTES + workMinutes) * MINUTE;
}
