import type { Task } from '@field-agent/contract';
import { distanceMetres, nextStop, type Point } from '@field-agent/domain';

/** In a straight line. Without both points there is none. */
export function distanceBetween(from: Point | null | undefined, to: Point | null): number | null {
  return from && to ? distanceMetres(from, to) : null;
}

export function distanceToNextStop(task: Task, position: Point | null): number | null {
  return distanceBetween(position, nextStop(task).point);
}

export function earliestFirst({ scheduledStart: a }: Task, { scheduledStart: b }: Task): number {
  return a < b ? -1 : Number(a > b);
}

/** Also true before the server has said so. */
export function hasExpired({ status, endReason, requestExpiresAt }: Task, now: number): boolean {
  return (
    endReason === 'expired' ||
    (status === 'assigned' && requestExpiresAt !== null && Date.parse(requestExpiresAt) <= now)
  );
}
