import { isOpen, type Point, USUAL_SPEEDS, type VehicleType } from '@field-agent/domain';
import { metresPerMinute } from '../travel.ts';
import { exactRoute } from './exact.ts';
import { searchRoutes } from './search.ts';
import { completeRound, type OrderedStop, type RoutedTask, stopsLeft, toProblem } from './stops.ts';

const EXACT_UP_TO = 12;
const EFFORT = { beforeExact: 2000, perStopCubed: 28, most: 200_000 };
const TOLERANCES = { firstTolerance: 3, lastTolerance: 0.6 };

type AgentDay<Task> = { position: Point | null; now: number; vehicle: VehicleType; tasks: readonly Task[] };

/** The stops that an agent has left, in the best order. A delivered task that only lacks its proof comes first. */
export function orderStops<Task extends RoutedTask>(day: AgentDay<Task>): OrderedStop<Task>[] {
  const { position, now, vehicle, tasks } = day;
  const start = { position, metresPerMinute: metresPerMinute(vehicle, USUAL_SPEEDS), shiftEndsAt: null };
  const atTheDoor = tasks.filter((task) => task.status === 'delivered').flatMap(stopsLeft);
  const ahead = tasks.filter((task) => isOpen(task.status) && task.status !== 'delivered').map(stopsLeft);
  const { problem, located } = toProblem(ahead, [start], now);
  const effort = Math.min(EFFORT.most, EFFORT.perStopCubed * located.length ** 3);
  const routes =
    located.length <= EXACT_UP_TO
      ? searchRoutes(problem, { ...TOLERANCES, effort: Math.min(effort, EFFORT.beforeExact) }).map((known) =>
          exactRoute(problem, known),
        )
      : searchRoutes(problem, { ...TOLERANCES, effort });
  const route = routes.flatMap(({ stops }) => stops.flatMap((stop) => located[stop] ?? []));
  const unlocated = ahead.flat().filter((stop) => !stop.point);
  return [...completeRound(atTheDoor, [], start, now), ...completeRound(route, unlocated, start, now)];
}
