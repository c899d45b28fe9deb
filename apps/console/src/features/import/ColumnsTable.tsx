import type { SheetColumn } from '@field-agent/contract';
import { NativeSelect, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { FIELD_CHOICES } from './field-labels.ts';

type Props = {
  columns: SheetColumn[];
  /** Fields by column letter. */
  corrections: Record<string, string>;
  onCorrect: (corrections: Record<string, string>) => void;
};

export function ColumnsTable({ columns, corrections, onCorrect }: Props): ReactNode {
  return (
    <Table layout="fixed" verticalSpacing={4}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Column</Table.Th>
          <Table.Th>First value</Table.Th>
          <Table.Th>Read as</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {columns.map(({ letter, name, sample, field }) => (
          <Table.Tr key={letter} c={field === 'ignore' ? 'dimmed' : undefined} style={{ overflowWrap: 'anywhere' }}>
            <Table.Td fw={field === 'ignore' ? undefined : 700}>{name}</Table.Td>
            <Table.Td>{sample}</Table.Td>
            <Table.Td>
              <NativeSelect
                size="xs"
                aria-label={`Read ${name} as`}
                data={FIELD_CHOICES}
                value={corrections[letter] ?? field}
                onChange={({ currentTarget }) => onCorrect({ [letter]: currentTarget.value })}
              />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
