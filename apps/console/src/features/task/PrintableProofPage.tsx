import type { OfficeTask } from '@field-agent/contract';
import { distanceMetres, stopsOf, toPoint } from '@field-agent/domain';
import { Button, Text } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Navigate, useParams } from 'react-router';
import { useSettings } from '../../api/office.ts';
import { Facts } from '../../ui/Facts.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';
import { Proof } from './Proof.tsx';
import { entriesOf, type Entry, Timeline } from './Timeline.tsx';
import { useTask } from './useTask.ts';
import classes from './task.module.css';

const NEAR_A_STOP_METRES = 300;

export function PrintableProofPage(): ReactNode {
  const { id = '' } = useParams();
  return <Loaded query={useTask(id)}>{(task) => <Sheet task={task} />}</Loaded>;
}

/** A step taken away from the stops may have been taken at the agent's home, and an early note may name their fee. */
function forOutsiders({ lat, lng, note, ...entry }: Entry, task: OfficeTask): Entry {
  const place = toPoint(lat ?? null, lng ?? null);
  const isOnTheWay = entry.status === 'accepted' || entry.status === 'started';
  const isAtStop = stopsOf(task).some(({ kind, point }) =>
    point
      ? place && distanceMetres(place, point) < NEAR_A_STOP_METRES
      : kind === 'drop' && entry.status === 'delivered',
  );
  return isOnTheWay ? entry : { ...entry, note, ...(isAtStop && place) };
}

/** For a merchant or a customer, so it leaves out the fee, the office's notes and the other agents who were asked. */
function Sheet({ task }: { task: OfficeTask }): ReactNode {
  const { name, support, timeZone } = useSettings();
  const format = useFormat();
  const assignment = task.assignments.find(({ id }) => id === task.assignmentId);
  const taskPath = `/tasks/${task.id}`;
  if (!assignment || !task.endedAt || task.status === 'cancelled') return <Navigate to={taskPath} replace />;

  const succeeded = task.status === 'successful';
  const lines = (...parts: string[]): string => parts.filter(Boolean).join('\n');
  const closing = task.events.at(-1);
  return (
    <div className={classes.sheet}>
      <Page
        title={`${succeeded ? 'Proof of delivery' : 'Record of a failed attempt'} ${task.serviceCode}`}
        description={name}
        actions={
          <>
            <Button className={classes.screenOnly} component={Link} to={taskPath} variant="default">
              Back to the task
            </Button>
            <Button className={classes.screenOnly} leftSection={<Printer size={16} />} onClick={() => print()}>
              Print
            </Button>
          </>
        }
      >
        <Facts
          facts={{
            [succeeded ? 'Completed' : 'Failed']: <b>{format.dateTime(task.endedAt)}</b>,
            Reference: task.externalId,
            From: lines(task.merchantName, task.pickupAddress),
            To: task.erasedAt ? 'Customer erased' : lines(task.customerName, task.customerAddress),
            Agent: task.agentName,
          }}
        />
        <Section title="Proof">
          {closing?.by === 'office' && (
            <Text>Closed by {closing.byName} in the office, with no photo or signature.</Text>
          )}
          {task.proof && <Proof task={task} proof={task.proof} />}
        </Section>
        <Section title="Steps">
          <Timeline
            withDates
            task={task}
            entries={entriesOf(assignment)
              .filter(({ status }) => status !== 'assigned')
              .map((entry) => forOutsiders(entry, task))}
          />
        </Section>
        <Text size="xs" c="dimmed">
          Times are those of {timeZone}. {[name, support.phone, support.email].filter(Boolean).join(', ')}
        </Text>
      </Page>
    </div>
  );
}
