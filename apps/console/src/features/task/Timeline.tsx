import type { OfficeTask } from '@field-agent/contract';
import { distanceMetres, dropOf, MINUTE, pickupOf, type StatusEvent, type TaskStatus } from '@field-agent/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format.ts';
import { useStatusLabel } from './StatusBadge.tsx';
import classes from './task.module.css';

export type Entry = Pick<StatusEvent, 'id' | 'at' | 'receivedAt' | 'lat' | 'lng' | 'note' | 'barcodes'> & {
  status?: TaskStatus;
  /** In place of the status's name. */
  title?: string;
  who?: string;
};

const END_TITLES = { expired: 'No answer', taken_back: 'Unassigned' };

export function entriesOf({ events, agentName, endReason }: OfficeTask['assignments'][number]): Entry[] {
  return events.map((event) => {
    const ending = endReason && event === events.at(-1) ? endReason : undefined;
    const relation = event.status === 'assigned' ? 'to' : ending ? 'from' : 'for';
    const who =
      event.by === 'agent' ? agentName : `${relation} ${agentName}${event.byName ? `, by ${event.byName}` : ''}`;
    return { ...event, who, title: ending && END_TITLES[ending], note: ending === 'expired' ? undefined : event.note };
  });
}

/** From the task's creation, through each offer and its answer, to its end. */
export function historyOf({ createdAt, assignments, assignmentId, cancellation }: OfficeTask): Entry[] {
  const entries = [{ id: 'created', at: createdAt, title: 'Created' }, ...assignments.flatMap(entriesOf)];
  if (!cancellation || assignmentId) return entries;
  const { at, byName, reason } = cancellation;
  return [...entries, { id: 'cancelled', status: 'cancelled', at, who: `by ${byName}`, note: reason }];
}

type Props = { task?: OfficeTask; entries: Entry[]; withDates?: boolean };

export function Timeline({ task, entries, withDates }: Props): ReactNode {
  const format = useFormat();
  const labelOf = useStatusLabel(task?.templateId);
  const when = withDates ? format.dateTime : format.when;
  return (
    <ol className={classes.lane}>
      {entries.map((entry) => {
        const { id, at, receivedAt = at, status, title, who, note } = entry;
        const cameLate = Date.parse(receivedAt) - Date.parse(at) > 2 * MINUTE;
        const remarks = [
          entry.barcodes && `Scanned ${entry.barcodes.join(', ')}`,
          placeOf(task, entry),
          cameLate && `Reached the office ${when(receivedAt)}`,
        ];
        return (
          <li key={id}>
            <span className={classes.dot} data-status={status} />
            <div>
              <b>{title ?? (status && labelOf(status))}</b>{' '}
              <Text span c="dimmed">
                {who}
              </Text>
              {note && <Text>“{note}”</Text>}
              <Text size="xs" c="dimmed">
                {remarks.filter(Boolean).join('. ')}
              </Text>
            </div>
            <time dateTime={at}>{when(at)}</time>
          </li>
        );
      })}
    </ol>
  );
}

/** Where the agent stood, measured against the stop that the step is about. */
function placeOf(task: OfficeTask | undefined, { status, lat, lng }: Entry): string | undefined {
  if (lat === undefined || lng === undefined) return undefined;
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  const isAtCustomer = status === 'delivered' || status === 'successful' || status === 'failed';
  const stop = task && ((isAtCustomer ? null : pickupOf(task)) ?? dropOf(task));
  if (!stop?.point) return `At ${coordinates}`;
  const metres = distanceMetres({ lat, lng }, stop.point);
  const distance = metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;
  return `${distance} from the ${stop.kind} (${coordinates})`;
}
