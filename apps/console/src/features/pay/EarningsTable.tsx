import type { AgentEarnings } from '@field-agent/contract';
import { totalsByCurrency } from '@field-agent/domain';
import { Anchor, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { Totals } from './Totals.tsx';

export function EarningsTable({
  agents,
  onOpen,
}: {
  agents: AgentEarnings[];
  onOpen?: (agent: AgentEarnings) => void;
}): ReactNode {
  return (
    <Table tabularNums>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Agent</Table.Th>
          <Table.Th ta="end">Paid tasks</Table.Th>
          <Table.Th ta="end">Earned</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {agents.map((agent) => (
          <Table.Tr key={agent.agentId}>
            <Table.Td>
              {onOpen ? (
                <Anchor component="button" inherit fw={700} onClick={() => onOpen(agent)}>
                  {agent.agentName}
                </Anchor>
              ) : (
                agent.agentName
              )}
            </Table.Td>
            <Table.Td ta="end">{agent.paidTasks}</Table.Td>
            <Totals totals={agent.totals} />
          </Table.Tr>
        ))}
        <Table.Tr>
          <Table.Th scope="row">Everybody</Table.Th>
          <Table.Td ta="end">{agents.reduce((count, agent) => count + agent.paidTasks, 0)}</Table.Td>
          <Totals totals={totalsByCurrency(agents.flatMap((agent) => agent.totals))} />
        </Table.Tr>
      </Table.Tbody>
    </Table>
  );
}
