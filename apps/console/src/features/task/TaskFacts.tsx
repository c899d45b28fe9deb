import type { OfficeTask } from '@field-agent/contract';
import { cashDue } from '@field-agent/domain';
import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useBoardAgents } from '../../api/board.ts';
import { useSettings } from '../../api/office.ts';
import { Facts } from '../../ui/Facts.tsx';
import { useFormat } from '../../ui/format.ts';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import { useTask } from './useTask.ts';

export function TaskFacts({ task, tracking }: { task: OfficeTask; tracking?: ReactNode }): ReactNode {
  const format = useFormat();
  const { taskTemplates, teams, chatEnabled } = useSettings();
  const due = cashDue(task);
  const template = taskTemplates.find(({ id }) => id === task.templateId);
  const phone = useBoardAgents().get(task.agentId ?? '')?.phone;
  return (
    <Facts
      facts={{
        Agent: task.agentId && (
          <Group gap="0 1rem">
            <Anchor component={Link} to={`/agents/${task.agentId}`} fw={700}>
              {task.agentName}
            </Anchor>
            {phone && <Anchor href={`tel:${phone}`}>{phone}</Anchor>}
            {chatEnabled && !task.endedAt && (
              <Anchor component={Link} to={`/chat?agent=${task.agentId}&task=${task.id}`}>
                Write to them
              </Anchor>
            )}
          </Group>
        ),
        Team: teams.find(({ id }) => id === task.teamId)?.name,
        Dispatch: task.dispatchReason,
        'Answer due': task.status === 'assigned' && task.requestExpiresAt && format.when(task.requestExpiresAt),
        [task.kind === 'on_demand' ? 'On demand' : 'Scheduled']: format.window(task.scheduledStart, task.scheduledEnd),
        'Goods ready': task.readyAt && format.when(task.readyAt),
        Fee: format.money({ amount: task.fee, currency: task.currency }),
        'Cash to collect': due && format.money(due),
        'Still due':
          due && task.cashStillDue !== due.amount && format.money({ ...due, amount: task.cashStillDue ?? '0' }),
        Barcodes: task.barcodes?.join(', '),
        'Goods came from': task.firstPickup?.pickupAddress,
        Notes: task.dispatchNotes,
        'Goods go to': task.goodsDestination,
        Template: template?.name,
        'Customer email': task.customerEmail,
        Tracking: tracking,
        'External ID': task.externalId,
        'Attempt before': task.retryOfId && <LinkedTask id={task.retryOfId} />,
        'Next attempt': task.retriedAsId && <LinkedTask id={task.retriedAsId} />,
      }}
    />
  );
}

function LinkedTask({ id }: { id: string }): ReactNode {
  return <ServiceCode taskId={id} code={useTask(id).data?.serviceCode ?? 'Open'} />;
}
