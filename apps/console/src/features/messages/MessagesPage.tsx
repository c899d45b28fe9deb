import type { Channel } from '@field-agent/contract';
import { Button, Table } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { useMe } from '../../api/office.ts';
import { useApi } from '../../api/queries.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';
import { ChannelRow } from './ChannelRow.tsx';
import { Failures } from './Failures.tsx';
import { type TestChannel, TestDialog } from './TestDialog.tsx';

export function MessagesPage(): ReactNode {
  const query = useApi('GET /office/channels', {}, ['messages']);
  const isOwner = useMe().role === 'owner';
  const [testing, setTesting] = useState<TestChannel>();

  function testButton(channel: Channel): ReactNode {
    if (channel !== 'mail' && channel !== 'sms') {
      return (
        <Button component={Link} to="/agents" variant="default" size="xs">
          Test on an agent
        </Button>
      );
    }
    return (
      isOwner && (
        <Button variant="default" size="xs" onClick={() => setTesting(channel)}>
          Send a test
        </Button>
      )
    );
  }

  return (
    <Page title="Messages" description="How this server reaches agents and customers.">
      <Loaded query={query}>
        {({ channels, failures }) => (
          <>
            <Section
              title="Channels"
              description="Settings go in the server's environment or its .env file, and hold from its next start."
            >
              <Table>
                <Table.Tbody>
                  {channels.map((each) => (
                    <ChannelRow key={each.channel} channel={each} action={testButton(each.channel)} />
                  ))}
                </Table.Tbody>
              </Table>
            </Section>
            <Section title="Recent failures">
              <Failures failures={failures} />
            </Section>
          </>
        )}
      </Loaded>
      {testing && <TestDialog channel={testing} onClose={() => setTesting(undefined)} />}
    </Page>
  );
}
