import type { Agent } from '@field-agent/contract';
import { Anchor, Button, SimpleGrid, Stack, Text } from '@mantine/core';
import { Signpost } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, useParams } from 'react-router';
import { usePositions } from '../../api/board.ts';
import { useMe } from '../../api/office.ts';
import { useApi } from '../../api/queries.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';
import { StreetMap } from '../../ui/StreetMap.tsx';
import { AgentDevice } from '../messages/AgentDevice.tsx';
import { agentPin } from '../task/route.ts';
import { actionsFor, type AgentAction } from './actions.tsx';
import { AgentFacts } from './AgentFacts.tsx';
import { AgentState } from './AgentState.tsx';
import { ApproveButton } from './ApproveButton.tsx';

export function AgentPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useApi('GET /office/agents/{id}', { params: { id } }, [`agents:${id}`]);
  return <Loaded query={query}>{(agent) => <AgentView agent={agent} />}</Loaded>;
}

function AgentView({ agent }: { agent: Agent }): ReactNode {
  const me = useMe();
  const [chosen, setChosen] = useState<AgentAction>();
  const buttons = (
    <>
      <Button component={Link} to={`/?agent=${agent.id}`} variant="default" leftSection={<Signpost size={16} />}>
        Tasks
      </Button>
      {actionsFor(agent, me).map((action) => (
        <Button
          key={action.label}
          variant="default"
          leftSection={<action.icon size={16} />}
          onClick={() => setChosen(action)}
        >
          {action.label}
        </Button>
      ))}
      {agent.state === 'pending' && <ApproveButton id={agent.id} />}
    </>
  );
  return (
    <Page title={agent.name} description={<AgentState agent={agent} />} actions={buttons}>
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl">
        <Section
          title="Profile"
          actions={
            me.role === 'owner' && (
              <Anchor component={Link} size="sm" to={`/settings/audit?subjectId=${agent.id}`}>
                Changes by the office
              </Anchor>
            )
          }
        >
          <AgentFacts agent={agent} />
        </Section>
        <Stack gap="xl">
          <AgentDevice agentId={agent.id} />
          <Position agent={agent} />
        </Stack>
      </SimpleGrid>
      {chosen && <chosen.Dialog agent={agent} onClose={() => setChosen(undefined)} />}
    </Page>
  );
}

function Position({ agent: { id, name } }: { agent: Agent }): ReactNode {
  const format = useFormat();
  const position = usePositions().get(id);
  return (
    <Section title="Position" actions={position && <Text size="sm">{format.when(position.at)}</Text>}>
      {position ? (
        <StreetMap label={`Where ${name} last was`} h={280} pins={[agentPin(id, name, position)]} frameKey={id} />
      ) : (
        <Text c="dimmed" size="sm">
          It shows only while they are available or on a task, and their phone reports it.
        </Text>
      )}
    </Section>
  );
}
