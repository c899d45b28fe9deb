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
import { STOP_MINUTES } from '../travel.ts';
import { distanceTable, type Job, legMinutes, type Problem, START_BEGINS } from './problem.ts';

export type RoutedTask = TaskPlaces & {
  status: TaskStatus;
  scheduledStart: string;
  scheduledEnd: string;
  readyAt: string | null;
};

export type TaskStop<Task> = Stop & { task: Task; opensAt: number; dueAt: number };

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
  const drop = { ...dropOf(task), task, opensAt, dueAt };
  const pickup = hasReached(task.status, 'picked_up') ? null : pickupOf(task);
  const readyAt = task.readyAt === null ? opensAt - EARLIEST_PICKUP : Date.parse(task.readyAt);
  return pickup ? [{ ...pickup, task, opensAt: readyAt, dueAt }, drop] : [drop];
}

/** Numbers the stops that have coordinates. `tasks` holds each task's stops. */
export function toProblem<Task>(
  tasks: TaskStop<Task>[][],
  starts: Start[],
  now: number,
): { problem: Problem; located: TaskStop<Task>[] } {
  const located: TaskStop<Task>[] = [];
  const jobs: Job[] = [];
  for (const stops of tasks) {
    const first = located.length;
    const count = located.push(...stops.filter((stop) => stop.point)) - first;
    if (count > 0) jobs.push({ first, second: count > 1 ? first + 1 : null, rider: undefined });
  }
  const minutesUntil = (time: number): number => Math.max(0, time - now) / MINUTE;
  const problem = {
    metres: distanceTable([...located.map((stop) => stop.point), ...starts.map((start) => start.position)]),
    opens: located.map((stop) => minutesUntil(stop.opensAt)),
    due: located.map((stop) => minutesUntil(stop.dueAt)),
    jobs,
    riders: starts.map(({ metresPerMinute, shiftEndsAt }, index) => ({
      start: located.length + index,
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
  return stops.map((stop) => {
    const metres = place && stop.point && distanceMetres(place, stop.point);
    const minutes = metres === null ? STOP_MINUTES : legMinutes(metres / start.metresPerMinute);
    expectedAt = Math.max(now, stop.opensAt, Math.round(expectedAt + minutes * MINUTE));
    place = stop.point ?? place;
    return { ...stop, metres, expectedAt, late: expectedAt > stop.dueAt };
  });
}

/** Adds the stops that have no coordinates: a drop as late as its window allows, a pickup just before its drop. */
export function completeRound<Task>(
  route: TaskStop<Task>[],
  unlocated: TaskStop<Task>[],
  start: Start,
  now: number,
): OrderedStop<Task>[] {
  const timed = withTimes(route, start, now);
  if (unlocated.length === 0) return timed;
  const round: (TaskStop<Task> & { expectedAt?: number })[] = timed;
  const partnerOf = ({ task }: TaskStop<Task>): number => round.findIndex((stop) => stop.task === task);
  for (const drop of unlocated.filter((stop) => stop.kind === 'drop').sort((a, b) => a.dueAt - b.dueAt)) {
    const tooLate = round.findIndex(({ expectedAt = 0 }) => expectedAt + STOP_MINUTES * MINUTE > drop.dueAt);
    round.splice(tooLate < 0 ? round.length : Math.max(tooLate, partnerOf(drop) + 1), 0, drop);
  }
  for (const stop of unlocated) if (stop.kind === 'pickup') round.splice(partnerOf(stop), 0, stop);
  return withTimes(round, start, now);
}
