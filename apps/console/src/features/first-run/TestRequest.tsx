import type { BoardAgent } from '@field-agent/contract';
import { Button, Group, Text } from '@mantine/core';
import { BellRing } from 'lucide-react';
import type { ReactNode } from 'react';
import { useBoardTasks } from '../../api/board.ts';
import { useWrite } from '../../api/queries.ts';
import { ServiceCode } from '../../ui/ServiceCode.tsx';

const TEST_TASK = {
  kind: 'on_demand',
  merchantName: 'Test merchant',
  pickupAddress: '1 Sample Square',
  customerName: 'Test request',
  customerAddress: '22 Example Street',
  dispatchNotes: 'Only a test. Take each step where you stand, to see it show in the console.',
  fee: '0',
} as const;

const MOST_AGENTS_OFFERED = 3;

export function TestRequest({ agents }: { agents: BoardAgent[] }): ReactNode {
  const test = useBoardTasks({}).data?.tasks.find(
    (task) => task.customerName === TEST_TASK.customerName && !task.endedAt,
  );
  const create = useWrite('POST /office/tasks');
  const assign = useWrite('POST /office/tasks/{id}/assign');

  function ring(agentId: string): void {
    if (test) assign.mutate({ params: { id: test.id }, body: { agentId } });
    else create.mutate({ body: { ...TEST_TASK, agentId } });
  }

  if (test && test.status !== 'unassigned') {
    return (
      <Text role="status">
        <ServiceCode code={test.serviceCode} taskId={test.id} />{' '}
        {test.status === 'assigned'
          ? 'is ringing. Press Accept on the phone.'
          : 'was accepted. Open it, and watch each step arrive as you take it on the phone.'}
      </Text>
    );
  }
  return (
    <>
      <Text>
        {test ? 'Nobody accepted the test request. Ring again.' : 'It is a task like any other, with no fee.'}
      </Text>
      <Group gap="xs">
        {agents.length === 0 && <Button disabled>Waiting for an available agent</Button>}
        {agents.slice(-MOST_AGENTS_OFFERED).map(({ id, name }) => (
          <Button
            key={id}
            color="yellow"
            leftSection={<BellRing size={16} />}
            loading={create.isPending || assign.isPending}
            onClick={() => ring(id)}
          >
            Ring {name}
          </Button>
        ))}
      </Group>
    </>
  );
}
