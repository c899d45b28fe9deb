import type { BoardAgent } from '@field-agent/contract';
import { Anchor, Button, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { Check } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useBoardAgents, useBoardTasks } from '../../api/board.ts';
import { useSettings } from '../../api/office.ts';
import { useApi, useWrite } from '../../api/queries.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { useCanWriteToPeople } from '../settings/useCanWriteToPeople.ts';
import { reachOf } from './reach.ts';
import { ReachAdvice } from './ReachAdvice.tsx';
import { TestRequest } from './TestRequest.tsx';
import classes from '../task/task.module.css';

export function FirstRunPage(): ReactNode {
  const query = useApi('GET /office/first-run', {}, ['tasks']);
  return (
    <Page title="Get started" description="From here to a request ringing on a phone. Each step ticks itself.">
      <Loaded query={query}>{({ publicUrl }) => <Checklist publicUrl={publicUrl} />}</Loaded>
    </Page>
  );
}

function Checklist({ publicUrl }: { publicUrl: string }): ReactNode {
  const { support, taskTemplates } = useSettings();
  const agents = [...useBoardAgents().values()];
  const available = agents.filter((agent) => agent.state === 'approved' && agent.available);
  const tasks = useBoardTasks({}).data?.tasks;
  const wasAnswered = tasks?.some(({ status }) => !['unassigned', 'assigned', 'cancelled'].includes(status));
  const reach = reachOf(publicUrl, location.href);
  const installLink = `${publicUrl}/install`;

  return (
    <ol className={classes.lane} style={{ '--marker': '2rem', maxWidth: '46rem' } as object}>
      <Step number={1} title="Say how agents reach you" isDone={Boolean(support.phone || support.email)}>
        <Text>
          Add a phone number or an email to your{' '}
          <Anchor component={Link} to="/settings/business">
            support details
          </Anchor>
          .
        </Text>
      </Step>
      <Step
        number={2}
        title="Say what a task pays"
        isDone={taskTemplates.some(({ baseFee, feePerKm }) => baseFee ?? feePerKm)}
      >
        <Text>
          Give a{' '}
          <Anchor component={Link} to="/settings/templates">
            task template
          </Anchor>{' '}
          a fee, and{' '}
          <Anchor component={Link} to="/settings/places">
            save your pickup
          </Anchor>
          . A new task then needs only the customer's address.
        </Text>
      </Step>
      <Step number={3} title="Set up mail or SMS, now or later" isDone={useCanWriteToPeople()}>
        <Text>
          Without either, you pass on invites and sign-in codes by hand. See{' '}
          <Anchor component={Link} to="/settings/messages">
            what is set up
          </Anchor>
          .
        </Text>
      </Step>
      <Step number={4} title="Give the server an HTTPS address" isDone={reach === 'https'}>
        <ReachAdvice reach={reach} publicUrl={publicUrl} />
      </Step>
      <Step number={5} title="Sign up as an agent" isDone={agents.length > 0}>
        <Group>
          <QRCodeSVG value={installLink} size={148} marginSize={4} title={`QR code for ${installLink}`} />
          <Text flex="1 1 14rem">
            Scan this with a phone{reach !== 'https' && ' once the server has its HTTPS address'}, or{' '}
            <Anchor href="/app" target="_blank">
              open the app in a new window
            </Anchor>
            .
          </Text>
        </Group>
      </Step>
      <Step number={6} title="Approve them, and turn on availability in the app" isDone={available.length > 0}>
        <Approvals agents={agents} />
      </Step>
      <Step number={7} title="Send a test request" isDone={wasAnswered}>
        <TestRequest agents={available} />
      </Step>
    </ol>
  );
}

type StepProps = { number: number; title: string; isDone: boolean | undefined; children: ReactNode };

function Step({ number, title, isDone, children }: StepProps): ReactNode {
  return (
    <li aria-label={`${title}: ${isDone ? 'done' : 'to do'}`}>
      <ThemeIcon
        size="2rem"
        radius="xl"
        variant={isDone ? 'filled' : 'default'}
        fw={800}
        pt={isDone ? 0 : 3}
        aria-hidden
      >
        {isDone ? <Check size={18} strokeWidth={3} /> : number}
      </ThemeIcon>
      <Stack gap={6} pt={5} pb="sm">
        <Title order={2} size="h4">
          {title}
        </Title>
        {children}
      </Stack>
    </li>
  );
}

function Approvals({ agents }: { agents: BoardAgent[] }): ReactNode {
  const approve = useWrite('POST /office/agents/{id}/approve');
  const newest = agents.findLast(({ state }) => state === 'pending');
  if (!newest) return <Text>Nobody gets a request, or sees a customer, until you approve them.</Text>;
  return (
    <Group>
      <Button loading={approve.isPending} onClick={() => approve.mutate({ params: { id: newest.id } })}>
        Approve {newest.name}
      </Button>
      <Anchor component={Link} to={`/agents/${newest.id}`}>
        See their details first
      </Anchor>
    </Group>
  );
}
