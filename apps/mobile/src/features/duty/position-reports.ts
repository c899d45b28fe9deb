import { distanceMetres, isUnderWay, MINUTE, type Point, SECOND } from '@field-agent/domain';
import type { View } from '@field-agent/sync';
import { FIX_EVERY } from '../../device/fix';

export type Report = { point: Point; at: number; lost?: boolean };

/** Every second fix. A report takes the place of the socket's heartbeat, so it adds only its coordinates. */
const MOVING = { metres: 50, every: 2 * FIX_EVERY - 5 * SECOND };
const STANDING_EVERY = 4 * MINUTE;

/** The position leaves the phone only while the agent is available or has a task under way. */
export function isOnDuty(view: View): boolean {
  if (view.login()?.state !== 'active') return false;
  return view.agent()?.available === true || view.currentTasks().some((task) => isUnderWay(task.status));
}

/** Riders pay for their own data, yet a standing one must not look silent to dispatch. */
export function isDue(last: Report | undefined, next: Report): boolean {
  if (!last) return true;
  const moved = last.lost || distanceMetres(last.point, next.point) >= MOVING.metres;
  // The clock may have been set back.
  return Math.abs(next.at - last.at) >= (moved ? MOVING.every : STANDING_EVERY);
}
