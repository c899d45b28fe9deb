import type { PlannedRound } from '@field-agent/contract';
import { Badge, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format.ts';

export function StopList({ stops }: Pick<PlannedRound, 'stops'>): ReactNode {
  const format = useFormat();
  return (
    <Table aria-label="Stops" horizontalSpacing={6} verticalSpacing={6}>
      <Table.Tbody>
        {stops.map(({ taskId, kind, serviceCode, name, address, point, expectedAt, late, held }, index) => (
          <Table.Tr key={`${taskId} ${kind}`}>
            <Table.Th scope="row" w="2rem">
              {index + 1}
            </Table.Th>
            <Table.Td style={{ overflowWrap: 'anywhere' }}>
              <Text size="sm" fw={600}>
                {address || name}
              </Text>
              <Text size="xs" c="dimmed">
                {[
                  kind === 'pickup' ? 'Pickup' : 'Drop',
                  serviceCode,
                  name,
                  held && 'already theirs',
                  !point && 'not on the map',
                ]
                  .filter(Boolean)
                  .join(', ')}
              </Text>
            </Table.Td>
            <Table.Td ta="end" w="5.5rem">
              <Text size="sm">{format.time(expectedAt)}</Text>
              {late && <Badge color="red">Late</Badge>}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
