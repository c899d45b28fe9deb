/** The way from an offer to a finished task. No step is skipped or reversed. */
export const STATUS_ORDER = [
  'assigned',
  'accepted',
  'started',
  'arrived_merchant',
  'picked_up',
  'delivered',
  'successful',
] as const;

export const TASK_STATUSES = [...STATUS_ORDER, 'declined', 'failed', 'cancelled'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

const order: readonly TaskStatus[] = STATUS_ORDER;
export const OPEN_STATUSES: readonly TaskStatus[] = order.slice(0, -1);

export function isOpen(status: TaskStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function nextStatus(status: TaskStatus): TaskStatus | undefined {
  return isOpen(status) ? order[order.indexOf(status) + 1] : undefined;
}

/** False for declined, failed and cancelled, which lie beside the order. */
export function hasReached(status: TaskStatus, step: (typeof STATUS_ORDER)[number]): boolean {
  return order.indexOf(status) >= order.indexOf(step);
}

export function isUnderWay(status: TaskStatus): boolean {
  return isOpen(status) && hasReached(status, 'started');
}

export function canFail(status: TaskStatus): boolean {
  return isOpen(status) && hasReached(status, 'accepted');
}

export function takesProof(status: TaskStatus): boolean {
  return status === 'successful' || status === 'failed';
}

export function carriesGoods({
  status,
  serviceVisit,
}: {
  status: TaskStatus | 'unassigned';
  serviceVisit: boolean;
}): boolean {
  return (status === 'picked_up' || status === 'delivered') && !serviceVisit;
}

/** An on-demand offer that waits for its answer. It moves from agent to agent by itself, and is nobody's yet. */
export function isRequest({
  kind,
  status,
}: {
  kind: 'on_demand' | 'scheduled';
  status: TaskStatus | 'unassigned';
}): boolean {
  return kind === 'on_demand' && status === 'assigned';
}
