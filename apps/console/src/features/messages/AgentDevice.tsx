import type { ReplyOf } from '@field-agent/contract';
import { Button, Group, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Section } from '../../ui/Page.tsx';
import { CHANNEL_STATES, LatestTry } from './ChannelRow.tsx';
import { CHANNELS } from './channels.ts';
import { type State, StateBadge } from './StateBadge.tsx';

type Device = ReplyOf<'GET /office/agents/{id}/device'>;

const PERMISSIONS: Record<Device['location'], State> = {
  granted: { tone: 'good', label: 'Allowed' },
  denied: { tone: 'bad', label: 'Refused on the phone' },
  undetermined: { tone: 'off', label: 'Not asked yet' },
};

/** A section that says whether push and location work for an agent. */
export function AgentDevice({ agentId }: { agentId: string }): ReactNode {
  const format = useFormat();
  const request = { params: { id: agentId } };
  const query = useApi('GET /office/agents/{id}/device', request, [`devices:${agentId}`, 'positions']);
  const test = useWrite('POST /office/agents/{id}/device/test', {
    onSuccess: () => notifications.show({ message: 'The test is queued. Ask the agent whether it showed.' }),
  });
  const canPush = query.data?.push.some(({ state }) => state !== 'not_set_up');

  return (
    <Section
      title="Push and location"
      actions={
        canPush && (
          <Button variant="default" size="xs" loading={test.isPending} onClick={() => test.mutate(request)}>
            Send a test push
          </Button>
        )
      }
    >
      <Loaded query={query}>
        {(device) => (
          <Stack gap="sm">
            <PushLines {...device} />
            <Line name="Location" state={PERMISSIONS[device.location]}>
              {device.lastPositionAt
                ? `Last position: ${format.when(device.lastPositionAt)}`
                : 'No position has been reported.'}
            </Line>
          </Stack>
        )}
      </Loaded>
    </Section>
  );
}

function PushLines({ notifications: permission, push }: Device): ReactNode {
  if (permission === 'denied' || push.length === 0) {
    return (
      <Line
        name="Push"
        state={permission === 'granted' ? { tone: 'off', label: 'No phone registered' } : PERMISSIONS[permission]}
      >
        Requests show only while the app is open.
      </Line>
    );
  }
  return push.map((phone, index) => (
    <Line key={index} name={CHANNELS[phone.channel].name} state={CHANNEL_STATES[phone.state]}>
      <LatestTry {...phone} />
    </Line>
  ));
}

function Line({ name, state, children }: { name: string; state: State; children: ReactNode }): ReactNode {
  return (
    <div>
      <Group gap="xs">
        <Text fw={700} size="sm">
          {name}
        </Text>
        <StateBadge {...state} />
      </Group>
      <Text size="sm" c="dimmed">
        {children}
      </Text>
    </div>
  );
}
