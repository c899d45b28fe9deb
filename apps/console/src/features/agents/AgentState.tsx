import type { Agent } from '@field-agent/contract';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNow } from '../../ui/format.ts';

export function AgentState({ agent }: { agent: Agent }): ReactNode {
  if (agent.state === 'pending')
    return (
      <Badge color="yellow" variant="filled">
        Waiting for approval
      </Badge>
    );
  if (agent.state !== 'approved')
    return <Badge color="gray">{agent.state === 'deleted' ? 'Deleted' : 'Deactivated'}</Badge>;
  if (agent.inviteExpiresAt) return <InviteState expiresAt={agent.inviteExpiresAt} />;
  if (agent.available) return <Badge variant="filled">Available</Badge>;
  return <Badge variant="default">{agent.unavailableReason ? 'Unavailable, missed requests' : 'Unavailable'}</Badge>;
}

export function InviteState({ expiresAt }: { expiresAt: string }): ReactNode {
  return Date.parse(expiresAt) > useNow() ? (
    <Badge color="blue">Invited</Badge>
  ) : (
    <Badge color="red">Invite expired</Badge>
  );
}
