import type { Agent } from '@field-agent/contract';
import { ActionIcon, Anchor, Button, Group, Menu, Table, VisuallyHidden } from '@mantine/core';
import { Ellipsis } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useMe, useSettings } from '../../api/office.ts';
import { useFormat } from '../../ui/format.ts';
import { actionsFor, type AgentAction, REVIEW } from './actions.tsx';
import { vehicleOf } from './AgentFacts.tsx';
import { AgentState } from './AgentState.tsx';
import { ApproveButton } from './ApproveButton.tsx';

type OnChoose = (choice: { action: AgentAction; agent: Agent }) => void;

export function AgentTable({ agents, onChoose }: { agents: Agent[]; onChoose: OnChoose }): ReactNode {
  const format = useFormat();
  return (
    <Table.ScrollContainer minWidth={1000} type="native" pos="relative">
      <Table highlightOnHover verticalSpacing={6}>
        <Table.Thead>
          <Table.Tr>
            {['Name', 'State', 'Email', 'Mobile number', 'Vehicle', 'Last position'].map((title) => (
              <Table.Th key={title}>{title}</Table.Th>
            ))}
            <Table.Th>
              <VisuallyHidden>Actions</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {agents.map((agent) => (
            <Table.Tr key={agent.id}>
              <Table.Td maw="18rem">
                <Anchor component={Link} to={`/agents/${agent.id}`} inherit fw={700} display="block" truncate>
                  {agent.name}
                </Anchor>
              </Table.Td>
              <Table.Td miw="11rem">
                <AgentState agent={agent} />
              </Table.Td>
              <Table.Td maw="18rem" style={{ overflowWrap: 'break-word' }}>
                {agent.email}
              </Table.Td>
              <Table.Td>{agent.phone}</Table.Td>
              <Table.Td>{vehicleOf(agent)}</Table.Td>
              <Table.Td>{agent.lastPositionAt && format.when(agent.lastPositionAt)}</Table.Td>
              <Table.Td>
                <RowActions agent={agent} onChoose={onChoose} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

function RowActions({ agent, onChoose }: { agent: Agent; onChoose: OnChoose }): ReactNode {
  const me = useMe();
  const showsEverything = useSettings().signupTemplate.fields.length === 0 && !agent.photoUrl;
  return (
    <Group justify="end" gap="xs" wrap="nowrap">
      {agent.state === 'pending' &&
        (showsEverything ? (
          <ApproveButton id={agent.id} size="compact-sm" />
        ) : (
          <Button size="compact-sm" onClick={() => onChoose({ action: REVIEW, agent })}>
            {REVIEW.label}
          </Button>
        ))}
      <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <ActionIcon variant="subtle" color="gray" aria-label={`Actions for ${agent.name}`}>
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {actionsFor(agent, me).map((action) => (
            <Menu.Item
              key={action.label}
              leftSection={<action.icon size={16} />}
              onClick={() => onChoose({ action, agent })}
            >
              {action.label}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
    </Group>
  );
}
