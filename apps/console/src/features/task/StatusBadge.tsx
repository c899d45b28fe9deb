import type { TaskStatus } from '@field-agent/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export const STATUS_LOOKS: Record<TaskStatus | 'unassigned', { label: string; color: string }> = {
  unassigned: { label: 'Unassigned', color: 'gray' },
  assigned: { label: 'Offered', color: 'violet' },
  accepted: { label: 'Accepted', color: 'indigo' },
  started: { label: 'Started', color: 'indigo' },
  arrived_merchant: { label: 'Arrived', color: 'indigo' },
  picked_up: { label: 'Picked up', color: 'indigo' },
  delivered: { label: 'Delivered', color: 'indigo' },
  successful: { label: 'Successful', color: 'sign' },
  declined: { label: 'Declined', color: 'gray' },
  failed: { label: 'Failed', color: 'red' },
  cancelled: { label: 'Cancelled', color: 'gray' },
};

export function StatusBadge({ status }: { status: keyof typeof STATUS_LOOKS }): ReactNode {
  const { label, color } = STATUS_LOOKS[status];
  return (
    <Badge color={color} variant="light" radius="sm" tt="none" size="lg">
      {label}
    </Badge>
  );
}
