import type { Agent } from '@field-agent/contract';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { useFormat } from '../../ui/format.ts';
import { AgentFacts } from './AgentFacts.tsx';
import { HandOver, InviteOutcome } from './HandOver.tsx';

export type AgentDialogProps = { agent: Agent; onClose: () => void };

export function ApproveDialog({ agent, onClose }: AgentDialogProps): ReactNode {
  const approve = useWrite('POST /office/agents/{id}/approve', { onSuccess: onClose });
  const verb = agent.state === 'deactivated' ? 'Reactivate' : 'Approve';
  return (
    <ConfirmDialog
      title={`${verb} ${agent.name}?`}
      confirmLabel={verb}
      pending={approve.isPending}
      onConfirm={() => approve.mutate({ params: { id: agent.id } })}
      onClose={onClose}
    >
      <AgentFacts agent={agent} />
      <Text size="sm">
        They will get tasks, with customers' addresses. Anybody can sign up under any name, so be sure who this is.
      </Text>
    </ConfirmDialog>
  );
}

export function DeactivateDialog({ agent, onClose }: AgentDialogProps): ReactNode {
  const deactivate = useWrite('POST /office/agents/{id}/deactivate', { onSuccess: onClose });
  return (
    <ConfirmDialog
      danger
      title={`Deactivate ${agent.name}?`}
      confirmLabel="Deactivate"
      pending={deactivate.isPending}
      onConfirm={() => deactivate.mutate({ params: { id: agent.id } })}
      onClose={onClose}
    >
      They are logged out at once. Tasks that they have not started return to dispatch, and started ones wait for you on
      the board. Their pay and history stay, and you can reactivate them.
    </ConfirmDialog>
  );
}

export function DeleteDialog({ agent: { id, name }, onClose }: AgentDialogProps): ReactNode {
  const erase = useWrite('DELETE /office/agents/{id}', { onSuccess: onClose });
  return (
    <ConfirmDialog
      danger
      title={`Delete the account of ${name}?`}
      confirmLabel="Delete account"
      pending={erase.isPending}
      onConfirm={() => erase.mutate({ params: { id } })}
      onClose={onClose}
    >
      Their name, contact details, picture and answers are erased for good. Their tasks and pay stay without a name, so
      pay them first.
    </ConfirmDialog>
  );
}

export function InviteAgainDialog({
  route,
  person,
  onClose,
}: {
  route: 'POST /office/agents/{id}/invite' | 'POST /office/staff/{id}/invite';
  person: Pick<Agent, 'id' | 'name' | 'inviteExpiresAt'>;
  onClose: () => void;
}): ReactNode {
  const invite = useWrite(route);
  if (invite.data) return <InviteOutcome person={invite.data} onClose={onClose} />;
  return (
    <ConfirmDialog
      title={`Invite ${person.name} again?`}
      confirmLabel="Invite again"
      pending={invite.isPending}
      onConfirm={() => invite.mutate({ params: { id: person.id } })}
      onClose={onClose}
    >
      {person.inviteExpiresAt
        ? 'The earlier invite stops working.'
        : 'Their password stops working, and they are logged out until they use the new invite.'}
    </ConfirmDialog>
  );
}

export function SignInCodeDialog({ agent, onClose }: AgentDialogProps): ReactNode {
  const format = useFormat();
  const make = useWrite('POST /office/agents/{id}/code');
  const title = `Sign-in code for ${agent.name}`;
  if (make.data) {
    return (
      <HandOver large title={title} secret={make.data.code.replace(/\d{4}(?=\d)/g, '$& ')} onClose={onClose}>
        They enter it in the app with <b>{agent.email ?? agent.phone}</b>. It works once, until{' '}
        {format.when(make.data.expiresAt)}.
      </HandOver>
    );
  }
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Show a code"
      pending={make.isPending}
      onConfirm={() => make.mutate({ params: { id: agent.id } })}
      onClose={onClose}
    >
      For an agent who has forgotten their password and gets no mail or SMS. Whoever has the code can log in as them.
    </ConfirmDialog>
  );
}
