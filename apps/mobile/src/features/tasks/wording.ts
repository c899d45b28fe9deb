import type { TaskStatus } from '@field-agent/domain';
import type { TFunction } from 'i18next';

export function statusLabel(t: TFunction, status: TaskStatus): string {
  return {
    assigned: t('Assigned'),
    accepted: t('Accepted'),
    started: t('Started'),
    arrived_merchant: t('Arrived'),
    picked_up: t('Picked up'),
    delivered: t('Delivered'),
    successful: t('Successful'),
    declined: t('Declined'),
    failed: t('Failed'),
    cancelled: t('Cancelled'),
  }[status];
}

/** What the button says that leads to `next`. */
export function stepLabel(t: TFunction, next: TaskStatus): string {
  const labels: Partial<Record<TaskStatus, string>> = {
    accepted: t('Accept'),
    started: t('Start'),
    arrived_merchant: t('Arrived at merchant'),
    delivered: t('Delivered to customer'),
    successful: t('Add proof'),
  };
  return labels[next] ?? statusLabel(t, next);
}
