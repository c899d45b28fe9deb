import type { ChannelState } from '@field-agent/contract';
import { Code, Group, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format.ts';
import { CHANNELS } from './channels.ts';
import { type State, StateBadge } from './StateBadge.tsx';

export const CHANNEL_STATES: Record<ChannelState['state'], State> = {
  not_set_up: { tone: 'off', label: 'Not set up' },
  untried: { tone: 'waiting', label: 'Not tried yet' },
  working: { tone: 'good', label: 'Working' },
  failing: { tone: 'bad', label: 'Last one failed' },
};

export function ChannelRow({ channel, action }: { channel: ChannelState; action: ReactNode }): ReactNode {
  const { name, carries, settings } = CHANNELS[channel.channel];
  const isSetUp = channel.state !== 'not_set_up';
  return (
    <Table.Tr>
      <Table.Th scope="row" w={220}>
        {name}
        <Text size="xs" c="dimmed">
          {carries}
        </Text>
      </Table.Th>
      <Table.Td w={140}>
        <StateBadge {...CHANNEL_STATES[channel.state]} />
      </Table.Td>
      <Table.Td colSpan={isSetUp ? 1 : 2}>
        <LatestTry {...channel} />
        {!isSetUp && (
          <Group gap={4} mt={2} c="dimmed">
            Set{' '}
            {settings.map((setting) => (
              <Code key={setting}>{setting}</Code>
            ))}
          </Group>
        )}
      </Table.Td>
      {isSetUp && (
        <Table.Td ta="end" w={150}>
          {action}
        </Table.Td>
      )}
    </Table.Tr>
  );
}

export function LatestTry({ channel, state, lastTriedAt, cause }: ChannelState): ReactNode {
  const format = useFormat();
  if (state === 'not_set_up') return CHANNELS[channel].without;
  if (!lastTriedAt) return 'Nothing has been sent yet.';
  return cause ? `${format.when(lastTriedAt)}: ${cause}` : `Last accepted for delivery: ${format.when(lastTriedAt)}`;
}
