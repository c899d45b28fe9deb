import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../../api/queries.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import { Totals } from './Totals.tsx';

export function PayLines({ agentId, days }: { agentId: string; days: { from: string; to: string } }): ReactNode {
  const format = useFormat();
  const query = useApi('GET /office/agents/{id}/pay-lines', { params: { id: agentId }, query: days }, [
    `pay:${agentId}`,
  ]);
  return (
    <Loaded query={query}>
      {({ payLines }) => (
        <Table tabularNums>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>Day</Table.Th>
              <Table.Th>For</Table.Th>
              <Table.Th ta="end">Amount</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {payLines.map((line) => (
              <Table.Tr key={line.id}>
                <Table.Td>{format.day(line.date)}</Table.Td>
                <Table.Td>
                  {line.serviceCode ? (
                    <ServiceCode code={line.serviceCode} taskId={line.taskId ?? undefined} />
                  ) : (
                    line.reason
                  )}
                </Table.Td>
                <Totals totals={[line]} />
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      )}
    </Loaded>
  );
}
