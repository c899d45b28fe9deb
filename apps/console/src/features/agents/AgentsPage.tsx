import { Badge, Button, Stack, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { Loaded } from '../../ui/Loaded.tsx';

export function AgentsPage(): ReactNode {
  const query = useApi('GET /office/agents', {}, ['agents']);
  const approve = useWrite('POST /office/agents/{id}/approve');
  return (
    <Stack>
      <Title size="h2">Agents</Title>
      <Loaded query={query}>
        {({ agents }) =>
          agents.length === 0 ? (
            <Text c="dimmed">Nobody has signed up yet. Agents sign up at {location.origin}/app.</Text>
          ) : (
            <Table
              verticalSpacing="sm"
              data={{
                head: ['Name', 'Email or number', 'State'],
                body: agents.map((agent) => [
                  agent.name,
                  agent.email ?? agent.phone,
                  agent.state === 'pending' ? (
                    <Button key="approve" size="xs" onClick={() => approve.mutate({ params: { id: agent.id } })}>
                      Approve
                    </Button>
                  ) : (
                    <Badge key="state" variant={agent.available ? 'filled' : 'default'}>
                      {agent.available ? 'Available' : 'Unavailable'}
                    </Badge>
                  ),
                ]),
              }}
            />
          )
        }
      </Loaded>
    </Stack>
  );
}
