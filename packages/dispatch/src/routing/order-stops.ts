import { hasReached, isOpen, pickupOf, type Point, type VehicleSpeeds, type VehicleType } from '@field-agent/domain';
import { metresPerMinute } from '../travel.ts';
import { exactRoute } from './exact.ts';
import { searchRoutes } from './search.ts';
import { completeRound, type OrderedStop, type RoutedTask, stopsLeft, toProblem } from './stops.ts';

const EXACT_UP_TO = 12;
const EFFORT = { beforeExact: 2000, perStopCubed: 28, most: 200_000 };
const TOLERANCES = { firstTolerance: 3, lastTolerance: 0.6 };

type AgentDay<Task> = {
  position: Point | null;
  now: number;
  vehicle: VehicleType;
  speeds: VehicleSpeeds;
  tasks: readonly Task[];
};

/** The stops that an agent has left, in the best order. One that they are still at comes first. */
export function orderStops<Task extends RoutedTask>(day: AgentDay<Task>): OrderedStop<Task>[] {
  const { position, now, vehicle, speeds, tasks } = day;
  const start = { position, metresPerMinute: metresPerMinute(vehicle, speeds), shiftEndsAt: null };
  const atTheDoor = tasks.filter(isAtTheDoor).flatMap(stopsLeft);
  const ahead = tasks.filter((task) => isOpen(task.status) && !isAtTheDoor(task)).map(stopsLeft);
  const { problem, located } = toProblem(ahead, [start], now);
  const effort = Math.min(EFFORT.most, EFFORT.perStopCubed * located.length ** 3);
  const routes =
    located.length <= EXACT_UP_TO
      ? searchRoutes(problem, { ...TOLERANCES, effort: Math.min(effort, EFFORT.beforeExact) }).map((known) =>
          exactRoute(problem, known),
        )
      : searchRoutes(problem, { ...TOLERANCES, effort });
  const route = routes.flatMap(({ stops }) => stops.flatMap((stop) => located[stop.index] ?? []));
  const unlocated = ahead.flat().filter((stop) => !stop.point);
  return [...completeRound(atTheDoor, [], start, now), ...completeRound(route, unlocated, start, now)];
}

/** A delivery that only lacks its proof, or a visit from the arrival on. */
function isAtTheDoor(task: RoutedTask): boolean {
  const arrival = task.serviceVisit && !pickupOf(task) ? 'arrived_merchant' : 'delivered';
  return isOpen(task.status) && hasReached(task.status, arrival);
}
