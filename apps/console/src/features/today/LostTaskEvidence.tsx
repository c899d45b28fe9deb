import type { LateEvidence } from '@field-agent/contract';
import { Anchor, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useApi, useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { RecordedWork } from '../task/LateEvidence.tsx';

/** Work on a task that a restore lost. It has no page and no fee, so it is paid by an adjustment. */
export function LostTaskEvidence({ taskId, agentId, agentName }: LateEvidence): ReactNode {
  const [opened, dialog] = useDisclosure();
  const waiting = useApi('GET /office/late-evidence', {}, ['tasks']).data?.lateEvidence ?? [];
  const dismiss = useWrite('POST /office/tasks/{id}/dismiss-evidence', { onSuccess: dialog.close });
  return (
    <>
      <Button size="xs" color="yellow" onClick={dialog.open}>
        Review
      </Button>
      {opened && (
        <ConfirmDialog
          title={`Late evidence from ${agentName}`}
          confirmLabel="Mark as settled"
          pending={dismiss.isPending}
          onConfirm={() => dismiss.mutate({ params: { id: taskId }, body: { agentId } })}
          onClose={dialog.close}
        >
          <Text>
            This server has no such task, which happens after a restore from a backup. To pay for the work, add an
            adjustment under{' '}
            <Anchor component={Link} to="/pay">
              Pay
            </Anchor>{' '}
            first.
          </Text>
          <RecordedWork steps={waiting.filter((step) => step.taskId === taskId && step.agentId === agentId)} />
        </ConfirmDialog>
      )}
    </>
  );
}
