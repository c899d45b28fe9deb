import type { OfficeTask } from '@field-agent/contract';
import { Button, Group, SimpleGrid, Stack } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { usePositions } from '../../api/board.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';
import { MAP_COLORS, StreetMap } from '../../ui/StreetMap.tsx';
import { TaskActions } from './actions/TaskActions.tsx';
import { LateEvidence } from './LateEvidence.tsx';
import { Proof } from './Proof.tsx';
import { agentPin, stopPins } from './route.ts';
import { StatusBadge, useStatusLabel } from './StatusBadge.tsx';
import { Stops } from './Stops.tsx';
import { TaskFacts } from './TaskFacts.tsx';
import { historyOf, Timeline } from './Timeline.tsx';
import { TrackingLink } from './TrackingLink.tsx';
import { useTask } from './useTask.ts';
import { customerOf } from './wording.ts';

export function TaskPage(): ReactNode {
  const { id = '' } = useParams();
  return <Loaded query={useTask(id)}>{(task) => <TaskView key={task.id} task={task} />}</Loaded>;
}

function TaskView({ task }: { task: OfficeTask }): ReactNode {
  return (
    <Page
      title={task.serviceCode}
      description={
        <Group gap="xs">
          <StatusBadge status={task.status} templateId={task.templateId} />
          {customerOf(task)}
        </Group>
      }
      actions={
        <>
          <TaskActions tasks={[task]} />
          {(task.status === 'successful' || task.status === 'failed') && (
            <Button component={Link} to="proof" variant="default" leftSection={<Printer size={16} />}>
              Printable proof
            </Button>
          )}
        </>
      }
    >
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing={40} verticalSpacing="lg">
        <Stack gap="lg">
          <Stops task={task} />
          <TaskFacts task={task} tracking={!task.erasedAt && <TrackingLink taskId={task.id} />} />
          <TaskMap task={task} />
        </Stack>
        <Stack gap="lg">
          <LateEvidence task={task} />
          {task.proof && (
            <Section title="Proof">
              <Proof task={task} proof={task.proof} />
            </Section>
          )}
          <Section title="Timeline">
            <Timeline task={task} entries={historyOf(task)} />
          </Section>
        </Stack>
      </SimpleGrid>
    </Page>
  );
}

function TaskMap({ task }: { task: OfficeTask }): ReactNode {
  const format = useFormat();
  const labelOf = useStatusLabel(task.templateId);
  const position = usePositions().get(task.agentId ?? '');
  const stops = stopPins(task);
  const steps = task.events.flatMap(({ id, status, at, lat, lng }) =>
    lat === undefined || lng === undefined
      ? []
      : [{ id, lat, lng, color: MAP_COLORS.blue, title: `${labelOf(status)}, ${format.when(at)}` }],
  );
  const agent = position && !task.endedAt ? [agentPin(position.agentId, task.agentName ?? '', position)] : [];
  if (stops.length + steps.length + agent.length === 0) return null;
  return (
    <StreetMap
      label="Map of the stops, and of where each step was taken"
      pins={[...steps, ...stops]}
      movingPins={agent}
      lines={[{ points: stops }]}
      frameKey={`${task.revision} ${steps.length}`}
    />
  );
}
