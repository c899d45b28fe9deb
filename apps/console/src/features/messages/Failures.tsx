import type { MessageFailure, MessagePurpose } from '@field-agent/contract';
import { Table, Text } from '@mantine/core';
import { MailCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Empty } from '../../ui/Empty.tsx';
import { useFormat } from '../../ui/format.ts';
import { CHANNELS } from './channels.ts';
import { StateBadge } from './StateBadge.tsx';

const PURPOSES: Record<MessagePurpose, string> = {
  invite: 'Invite',
  code: 'Sign-in code',
  unavailable: 'Set unavailable',
  tracking: 'Tracking link',
  request: 'Request',
  assigned: 'Scheduled tasks',
  edited: 'Edit',
  cancelled: 'Cancellation',
  chat: 'Chat',
  test: 'Test',
};

export function Failures({ failures }: { failures: MessageFailure[] }): ReactNode {
  const format = useFormat();
  if (failures.length === 0) {
    return (
      <Empty icon={MailCheck} title="No failures in the last week">
        A message that cannot be sent shows here, with its cause.
      </Empty>
    );
  }
  return (
    <Table
      data={{
        head: ['When', 'Message', 'To', 'Cause', 'Next'],
        body: failures.map(({ at, channel, purpose, recipient, cause, retryAt }) => [
          format.when(at),
          <div key="message">
            {PURPOSES[purpose]}
            <Text size="xs" c="dimmed">
              {CHANNELS[channel].name}
            </Text>
          </div>,
          recipient,
          <Text key="cause" inherit style={{ overflowWrap: 'anywhere' }}>
            {cause}
          </Text>,
          <StateBadge
            key="next"
            tone={retryAt ? 'waiting' : 'bad'}
            label={retryAt ? `Retry ${format.when(retryAt)}` : 'Given up'}
          />,
        ]),
      }}
    />
  );
}
