import type { LateEvidence as Evidence, OfficeTask } from '@field-agent/contract';
import { Alert, Badge, Button, Group } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { Section } from '../../ui/Page.tsx';
import { Proof } from './Proof.tsx';
import { Timeline } from './Timeline.tsx';

const PROOF_FAULTS: Partial<Record<string, string>> = {
  wrong_pin: 'The PIN was wrong',
  pin_locked: 'Too many wrong PINs were tried',
  proof_incomplete: 'The proof lacks something that the task requires',
  scan_required: 'Not every parcel was scanned',
};

export function LateEvidence({ task }: { task: OfficeTask }): ReactNode {
  return (
    <>
      {task.cashWarning && (
        <Alert color="red" icon={<TriangleAlert />} title="The cash does not add up">
          {task.cashWarning}
        </Alert>
      )}
      {Array.from(
        Map.groupBy(task.lateEvidence, ({ agentId }) => agentId),
        ([agentId, steps]) => (
          <AgentsEvidence key={agentId} task={task} agentId={agentId} steps={steps} />
        ),
      )}
    </>
  );
}

function AgentsEvidence({ task, agentId, steps }: { task: OfficeTask; agentId: string; steps: Evidence[] }): ReactNode {
  const pay = useWrite('POST /office/tasks/{id}/pay-anyway');
  const dismiss = useWrite('POST /office/tasks/{id}/dismiss-evidence');
  const request = { params: { id: task.id }, body: { agentId } };
  const isWaiting = steps.some(({ resolution }) => resolution === null);
  const wasPaid = steps.some(({ resolution }) => resolution === 'paid');
  const isStillTheirs = task.agentId === agentId && !task.endedAt;
  const fault = steps.map(({ cause = '' }) => PROOF_FAULTS[cause]).findLast(Boolean);
  return (
    <Section
      title={`Late evidence from ${steps[0]?.agentName}`}
      actions={!isWaiting && <Badge color={wasPaid ? 'sign' : 'gray'}>{wasPaid ? 'Paid' : 'Not paid'}</Badge>}
    >
      {isWaiting && fault && isStillTheirs && (
        <Alert color="yellow" icon={<TriangleAlert />} title={fault}>
          The task is still open. If this evidence satisfies you, close it for the agent, which pays the fee.
        </Alert>
      )}
      {isWaiting && !(fault && isStillTheirs) && (
        <Alert color="yellow" icon={<TriangleAlert />} title="Decide whether to pay">
          {fault ?? 'This work reached the office after the task was no longer theirs to do'}.
          <Group gap="xs" mt="xs">
            <Button loading={pay.isPending} onClick={() => pay.mutate(request)}>
              Pay anyway
            </Button>
            <Button variant="default" loading={dismiss.isPending} onClick={() => dismiss.mutate(request)}>
              Do not pay
            </Button>
          </Group>
        </Alert>
      )}
      <RecordedWork task={task} steps={steps} />
    </Section>
  );
}

export function RecordedWork({ task, steps }: { task?: OfficeTask; steps: Evidence[] }): ReactNode {
  return (
    <>
      <Timeline task={task} entries={steps} />
      {steps.map(({ id, proof }) => proof && <Proof key={id} task={task} proof={proof} />)}
    </>
  );
}
