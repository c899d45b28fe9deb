import type { TFunction } from 'i18next';

// A listed reason is recorded in the office's words, and only shown in the agent's.

export function declineReasons(t: TFunction): Record<string, string> {
  return {
    'Too far away': t('Too far away'),
    'Busy with another task': t('Busy with another task'),
    'Ending my shift': t('Ending my shift'),
    'Vehicle problem': t('Vehicle problem'),
  };
}

/** Knows the failure reasons that a business starts with. What an owner or agent wrote stays as it is. */
export function reasonLabel(t: TFunction, reason: string): string {
  const known = {
    ...declineReasons(t),
    'Customer not there': t('Customer not there'),
    'Wrong address': t('Wrong address'),
    'Customer refused': t('Customer refused'),
    'Order not available': t('Order not available'),
    'Goods damaged': t('Goods damaged'),
  };
  return new Map(Object.entries(known)).get(reason) ?? reason;
}
