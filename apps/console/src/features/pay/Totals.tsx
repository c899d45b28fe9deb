import type { Money } from '@field-agent/domain';
import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format.ts';

/** A table's money cell, with one line for each currency. */
export function Totals({ totals }: { totals: Money[] }): ReactNode {
  const format = useFormat();
  return (
    <Table.Td ta="end" fw={700}>
      {totals.map((total) => (
        <div key={total.currency}>{format.money(total)}</div>
      ))}
    </Table.Td>
  );
}
