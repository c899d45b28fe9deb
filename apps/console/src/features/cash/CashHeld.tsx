import type { CashHolder } from '@field-agent/contract';
import { Anchor, Button, Table } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useApi } from '../../api/queries.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Section } from '../../ui/Page.tsx';
import { Totals } from '../pay/Totals.tsx';
import { CashEntries } from './CashEntries.tsx';
import { HandInDialog } from './HandInDialog.tsx';

/** It shows once somebody has collected cash. */
export function CashHeld(): ReactNode {
  const holders = useApi('GET /office/cash', {}, ['cash']).data?.agents ?? [];
  if (holders.length === 0) return null;
  return (
    <Section
      title="Cash held"
      description="Collected at the door and not handed in yet. It is no part of anybody's pay."
    >
      <CashTable holders={holders} />
    </Section>
  );
}

export function CashTable({ holders }: { holders: CashHolder[] }): ReactNode {
  const [opened, open] = useState<CashHolder>();
  const [handing, setHanding] = useState<CashHolder>();
  return (
    <>
      <Table tabularNums>
        <Table.Tbody>
          {holders.map((holder) => (
            <Table.Tr key={holder.agentId}>
              <Table.Td>
                <Anchor component="button" inherit fw={700} onClick={() => open(holder)}>
                  {holder.agentName}
                </Anchor>
              </Table.Td>
              <Totals totals={holder.totals} />
              <Table.Td ta="end" w="9rem">
                <Button size="xs" variant="default" onClick={() => setHanding(holder)}>
                  Record hand-in
                </Button>
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {opened && (
        <Dialog aside size="lg" title={opened.agentName} onClose={() => open(undefined)}>
          <CashEntries agentId={opened.agentId} />
        </Dialog>
      )}
      {handing && <HandInDialog holder={handing} onClose={() => setHanding(undefined)} />}
    </>
  );
}
