import type { Payday } from '@field-agent/contract';
import { Button, Checkbox, Group, Select, Table, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Section } from '../../ui/Page.tsx';
import { exportPayday } from './exports.ts';
import { Totals } from './Totals.tsx';

export function Statements(): ReactNode {
  const format = useFormat();
  const list = useApi('GET /office/paydays', {}, ['paydays']);
  const [chosen, choose] = useState<string | null>(null);
  const choices = list.data?.paydays.map(({ id, lastDay }) => ({ value: id, label: `Up to ${format.day(lastDay)}` }));
  const id = chosen ?? choices?.[0]?.value;
  return (
    <Section
      title="Statements"
      actions={id && <Select aria-label="Payday" data={choices} value={id} onChange={choose} allowDeselect={false} />}
    >
      <Loaded query={list}>
        {() =>
          id ? (
            <PaydayStatements id={id} />
          ) : (
            <Text c="dimmed">None yet. Payday closes a statement for each agent, which they see in the app.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

function PaydayStatements({ id }: { id: string }): ReactNode {
  const query = useApi('GET /office/paydays/{id}', { params: { id } }, ['paydays']);
  return <Loaded query={query}>{(payday) => <StatementTable payday={payday} />}</Loaded>;
}

function StatementTable({ payday }: { payday: Payday }): ReactNode {
  const format = useFormat();
  const mark = useWrite('POST /office/paydays/{id}/paid');
  const params = { id: payday.id };
  return (
    <>
      <Table tabularNums>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Agent</Table.Th>
            <Table.Th>Paid</Table.Th>
            <Table.Th ta="end">Total</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {payday.statements.map(({ id, agentId, agentName, paidAt, totals }) => (
            <Table.Tr key={id}>
              <Table.Td>{agentName}</Table.Td>
              <Table.Td>
                <Checkbox
                  label={paidAt ? `Paid on ${format.date(paidAt)}` : 'Not paid yet'}
                  checked={paidAt !== null}
                  onChange={() => mark.mutate({ params, body: { agentId, paid: paidAt === null } })}
                />
              </Table.Td>
              <Totals totals={totals} />
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <Group gap="xs">
        {payday.statements.some(({ paidAt }) => paidAt === null) && (
          <Button variant="default" onClick={() => mark.mutate({ params, body: { paid: true } })}>
            Mark all paid
          </Button>
        )}
        <Button variant="default" leftSection={<Download size={16} />} onClick={() => exportPayday(payday, 'totals')}>
          Totals
        </Button>
        <Button variant="default" leftSection={<Download size={16} />} onClick={() => exportPayday(payday, 'lines')}>
          Every line
        </Button>
      </Group>
    </>
  );
}
