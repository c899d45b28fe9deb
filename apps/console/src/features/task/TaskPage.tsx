import type { OfficeTask } from '@field-agent/contract';
import { displayMoney } from '@field-agent/domain';
import { Group, SimpleGrid, Stack, Text, Timeline, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useApi } from '../../api/queries.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { UploadedImage } from '../../ui/UploadedImage.tsx';
import { STATUS_LOOKS, StatusBadge } from './StatusBadge.tsx';

export function TaskPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useApi('GET /office/tasks/{id}', { params: { id } }, ['tasks']);
  return (
    <Loaded query={query}>
      {(task) => (
        <Stack>
          <Group>
            <Title size="h2">{task.serviceCode}</Title>
            <StatusBadge status={task.status} />
          </Group>
          <Text>
            {[task.customerName, task.customerAddress, displayMoney({ amount: task.fee, currency: task.currency })]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <SimpleGrid cols={2}>
            <Steps task={task} />
            {task.proof && <Proof proof={task.proof} />}
          </SimpleGrid>
        </Stack>
      )}
    </Loaded>
  );
}

function Steps({ task }: { task: OfficeTask }): ReactNode {
  const timeZone = useApi('GET /office/settings', {}, ['settings']).data?.timeZone;
  const events = task.assignments.flatMap(({ agentName, events: own }) =>
    own.map((event) => ({ ...event, agentName })),
  );
  return (
    <Stack component="section" aria-label="Timeline">
      <Title order={2} size="h4">
        Timeline
      </Title>
      {events.length === 0 && <Text c="dimmed">{task.dispatchReason || 'Not offered to anybody yet.'}</Text>}
      <Timeline active={events.length} bulletSize={16} lineWidth={2}>
        {events.map((event) => (
          <Timeline.Item key={event.id} title={STATUS_LOOKS[event.status].label}>
            <Text
              size="sm"
              c="dimmed"
            >{`${new Date(event.at).toLocaleTimeString(undefined, { timeZone })} · ${event.agentName}`}</Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </Stack>
  );
}

function Proof({ proof }: { proof: NonNullable<OfficeTask['proof']> }): ReactNode {
  return (
    <Stack component="section" aria-label="Proof" align="start">
      <Title order={2} size="h4">
        Proof
      </Title>
      {proof.photoKeys.map((key, index) => (
        <UploadedImage key={key} uploadKey={key} alt={`Photo ${index + 1}`} h={240} w="auto" radius="sm" />
      ))}
      {proof.signatureKey && <UploadedImage uploadKey={proof.signatureKey} alt="Signature" h={140} w="auto" />}
      <Text>{proof.notes}</Text>
    </Stack>
  );
}
