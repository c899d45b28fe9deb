import type { Task } from '@field-agent/contract';
import { pickupOf, type Stop, type TaskStatus } from '@field-agent/domain';
import type { TFunction } from 'i18next';

/** A service visit has the same statuses as a delivery, under words that fit it. */
export function statusLabel(t: TFunction, status: TaskStatus, serviceVisit = false): string {
  switch (status) {
    case 'assigned':
      return t('Assigned');
    case 'accepted':
      return t('Accepted');
    case 'started':
      return t('Started');
    case 'arrived_merchant':
      return t('Arrived');
    case 'picked_up':
      return serviceVisit ? t('Work started') : t('Picked up');
    case 'delivered':
      return serviceVisit ? t('Work done') : t('Delivered');
    case 'successful':
      return t('Successful');
    case 'declined':
      return t('Declined');
    case 'failed':
      return t('Failed');
    case 'cancelled':
      return t('Cancelled');
  }
}

/** What the button says that leads to `next`. */
export function stepLabel(t: TFunction, next: TaskStatus, task: Task): string {
  switch (next) {
    case 'accepted':
      return t('Accept');
    case 'started':
      return t('Start');
    case 'arrived_merchant':
      return task.serviceVisit || !pickupOf(task) ? t('Arrived') : t('Arrived at merchant');
    case 'picked_up':
      // With no pickup, this step is taken at the customer's door.
      return task.serviceVisit || pickupOf(task) ? statusLabel(t, next, task.serviceVisit) : t('Goods in hand');
    case 'delivered':
      return task.serviceVisit ? t('Work done') : t('Delivered to customer');
    case 'successful':
      return t('Add proof');
    default:
      return statusLabel(t, next, task.serviceVisit);
  }
}

export function stopLabel(t: TFunction, stop: Stop, { serviceVisit }: Task): string {
  if (stop.kind === 'pickup') return t('Pickup');
  return serviceVisit ? t('Visit') : t('Drop-off');
}

/** The office may give a pin in place of an address. */
export function addressOf({ address, point }: Stop): string {
  return address || (point ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : '');
}

export function nameOfTask({ serviceCode, customerName }: Task): string {
  return [serviceCode, customerName].filter(Boolean).join(', ');
}
