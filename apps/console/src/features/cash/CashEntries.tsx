import { Button, Table, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '../../api/client.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import { Totals } from '../pay/Totals.tsx';

export function CashEntries({ agentId }: { agentId: string }): ReactNode {
  const format = useFormat();
  const query = useInfiniteQuery({
    queryKey: ['cash', agentId],
    queryFn: ({ pageParam }) =>
      call('GET /office/agents/{id}/cash', { params: { id: agentId }, query: { after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    meta: { topics: [`cash:${agentId}`] },
  });
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <>
          <Table tabularNums>
            <Table.Thead>
              <Table.Tr>
                <Table.Th>When</Table.Th>
                <Table.Th>What</Table.Th>
                <Table.Th ta="end">Amount</Table.Th>
                <Table.Th ta="end">Balance</Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {pages
                .flatMap(({ entries }) => entries)
                .map((entry) => (
                  <Table.Tr key={entry.id}>
                    <Table.Td>{format.when(entry.at)}</Table.Td>
                    <Table.Td>
                      {entry.kind === 'collected' ? 'Collected ' : 'Handed in'}
                      {entry.serviceCode && <ServiceCode code={entry.serviceCode} taskId={entry.taskId} />}
                      <Text size="sm" c="dimmed">
                        {[entry.note, entry.byName && `Recorded by ${entry.byName}`].filter(Boolean).join('. ')}
                      </Text>
                    </Table.Td>
                    <Table.Td ta="end">{format.money(entry)}</Table.Td>
                    <Totals totals={[{ amount: entry.balance, currency: entry.currency }]} />
                  </Table.Tr>
                ))}
            </Table.Tbody>
          </Table>
          {query.hasNextPage && (
            <Button
              mt="sm"
              variant="default"
              loading={query.isFetchingNextPage}
              onClick={() => void query.fetchNextPage()}
            >
              Show earlier
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
