import type { Agent, AgentGroup } from '@field-agent/contract';
import { TEXT_LIMITS } from '@field-agent/domain';
import { Button, Group, Pagination, Tabs, TextInput } from '@mantine/core';
import { useDebouncedCallback, useSetState } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ClipboardList, Search, UserPlus, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { call } from '../../api/client.ts';
import { Empty } from '../../ui/Empty.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import type { AgentAction } from './actions.tsx';
import { AgentTable } from './AgentTable.tsx';
import { InviteAgentDialog, InviteListDialog } from './InviteDialogs.tsx';

const GROUPS: [AgentGroup, string][] = [
  ['pending', 'Waiting'],
  ['invited', 'Invited'],
  ['active', 'Active'],
  ['deactivated', 'Deactivated'],
];

export function AgentsPage(): ReactNode {
  const [query, setQuery] = useSetState<{ text: string; group?: AgentGroup; page: number }>({ text: '', page: 1 });
  const searchFor = useDebouncedCallback((text: string) => setQuery({ text, page: 1 }), 150);
  const roster = useQuery({
    queryKey: ['GET /office/roster', query],
    queryFn: () => call('GET /office/roster', { query }),
    meta: { topics: ['agents'] },
    placeholderData: keepPreviousData,
  });
  const [inviting, setInviting] = useState<'one' | 'list'>();
  const [choice, setChoice] = useState<{ action: AgentAction; agent: Agent }>();
  const tab = query.group ?? 'all';

  const nobody =
    query.text || query.group ? (
      <Empty icon={Search} title="No agent matches">
        Try another tab, or part of a name, address, number or plate.
      </Empty>
    ) : (
      <Empty icon={Users} title="No agents yet">
        Invite your first agent, or let them sign up at {location.origin}/install and approve them here.
      </Empty>
    );

  return (
    <Page
      title="Agents"
      actions={
        <>
          <Button variant="default" leftSection={<ClipboardList size={16} />} onClick={() => setInviting('list')}>
            Invite a list
          </Button>
          <Button leftSection={<UserPlus size={16} />} onClick={() => setInviting('one')}>
            Invite agent
          </Button>
        </>
      }
    >
      <Tabs
        value={tab}
        onChange={(value) => setQuery({ group: GROUPS.find(([group]) => group === value)?.[0], page: 1 })}
      >
        <Group justify="space-between" mb="sm">
          <Tabs.List>
            <Tabs.Tab value="all">Current</Tabs.Tab>
            {GROUPS.map(([group, label]) => (
              <Tabs.Tab key={group} value={group} rightSection={<b>{roster.data?.counts[group].toLocaleString()}</b>}>
                {label}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <TextInput
            type="search"
            aria-label="Search agents"
            placeholder="Name, email, number or plate"
            maxLength={TEXT_LIMITS.line}
            w="18rem"
            leftSection={<Search size={16} />}
            onChange={(event) => searchFor(event.target.value)}
          />
        </Group>
        <Tabs.Panel value={tab}>
          <Loaded query={roster}>
            {({ agents, page, pages }) => (
              <>
                {agents.length > 0 ? <AgentTable agents={agents} onChoose={setChoice} /> : nobody}
                <Pagination
                  mt="md"
                  total={pages}
                  value={page}
                  hideWithOnePage
                  withControls={false}
                  onChange={(next) => {
                    setQuery({ page: next });
                    scrollTo({ top: 0 });
                  }}
                />
              </>
            )}
          </Loaded>
        </Tabs.Panel>
      </Tabs>
      {inviting === 'one' && <InviteAgentDialog onClose={() => setInviting(undefined)} />}
      {inviting === 'list' && <InviteListDialog onClose={() => setInviting(undefined)} />}
      {choice && <choice.action.Dialog agent={choice.agent} onClose={() => setChoice(undefined)} />}
    </Page>
  );
}
