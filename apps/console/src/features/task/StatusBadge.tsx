import type { TaskStatus } from '@field-agent/domain';
import { Badge } from '@mantine/core';
import {
  Ban,
  BellRing,
  Check,
  CircleCheck,
  CircleDashed,
  CircleX,
  DoorOpen,
  type LucideIcon,
  MapPin,
  Navigation,
  Package,
  Undo2,
} from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';

type Status = TaskStatus | 'unassigned';

const STATUS_LOOKS: Record<Status, { label: string; visitLabel?: string; color: string; icon: LucideIcon }> = {
  unassigned: { label: 'Unassigned', color: 'gray', icon: CircleDashed },
  assigned: { label: 'Assigned', color: 'gray', icon: BellRing },
  accepted: { label: 'Accepted', color: 'blue', icon: Check },
  started: { label: 'Started', color: 'blue', icon: Navigation },
  arrived_merchant: { label: 'Arrived', color: 'blue', icon: MapPin },
  picked_up: { label: 'Picked up', visitLabel: 'Work started', color: 'blue', icon: Package },
  delivered: { label: 'Delivered', visitLabel: 'Work done', color: 'blue', icon: DoorOpen },
  successful: { label: 'Successful', color: 'sign', icon: CircleCheck },
  declined: { label: 'Declined', color: 'gray', icon: Undo2 },
  failed: { label: 'Failed', color: 'red', icon: CircleX },
  cancelled: { label: 'Cancelled', color: 'gray', icon: Ban },
};

/** A service visit has the same steps under other names. */
export function useStatusLabel(templateId: string | null | undefined): (status: Status) => string {
  const isVisit = useSettings().taskTemplates.some(({ id, serviceVisit }) => id === templateId && serviceVisit);
  return (status) => (isVisit && STATUS_LOOKS[status].visitLabel) || STATUS_LOOKS[status].label;
}

type Props = { status: Status; templateId?: string | null };

export const StatusBadge = memo(function StatusBadge({ status, templateId }: Props): ReactNode {
  const { color, icon: Icon } = STATUS_LOOKS[status];
  const labelOf = useStatusLabel(templateId);
  return (
    <Badge color={color} leftSection={<Icon size={13} strokeWidth={2.5} />}>
      {labelOf(status)}
    </Badge>
  );
});
