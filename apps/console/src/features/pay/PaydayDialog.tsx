import type { UnpaidTrip } from '@field-agent/contract';
import { Button, Stack, Table, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { counted, useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Section } from '../../ui/Page.tsx';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import { CashTable } from '../cash/CashHeld.tsx';
import { EarningsTable } from './EarningsTable.tsx';
import { exportPayday } from './exports.ts';
import { Totals } from './Totals.tsx';

export function PaydayDialog({ onClose }: { onClose: () => void }): ReactNode {
  const today = useFormat().today();
  const [lastDay, setLastDay] = useState(today);
  const preview = useApi('GET /office/paydays/next', { query: { lastDay } }, ['pay', 'cash']);
  const close = useWrite('POST /office/paydays', {
    onSuccess(payday) {
      exportPayday(payday, 'totals');
      onClose();
    },
  });

  return (
    <Dialog title="Payday" size="xl" onClose={onClose}>
      <Stack gap="lg">
        <TextInput
          type="date"
          label="Pay up to and including"
          w={220}
          max={today}
          defaultValue={lastDay}
          onChange={({ currentTarget }) => currentTarget.value && setLastDay(currentTarget.value)}
        />
        <Loaded query={preview}>
          {({ agents, unpaidTrips, cashHeld }) => (
            <>
              {unpaidTrips.length > 0 && (
                <Section
                  title="Unpaid trips"
                  description="Agents set out for these, but they failed or were cancelled. Those you leave stay unpaid."
                >
                  <Table tabularNums>
                    <Table.Tbody>
                      {unpaidTrips.map((trip) => (
                        <TripRow key={trip.taskId + trip.agentId} trip={trip} />
                      ))}
                    </Table.Tbody>
                  </Table>
                </Section>
              )}
              {cashHeld.length > 0 && (
                <Section title="Cash still held" description="It is not taken from their pay.">
                  <CashTable holders={cashHeld} />
                </Section>
              )}
              <Section
                title="To close"
                description="A closed statement never changes. Work that arrives later goes on the next one."
              >
                {agents.length > 0 ? (
                  <EarningsTable agents={agents} />
                ) : (
                  <Text>Everything up to this day is on a statement already.</Text>
                )}
              </Section>
              <ButtonRow>
                <Button
                  disabled={agents.length === 0}
                  loading={close.isPending}
                  onClick={() => close.mutate({ body: { lastDay } })}
                >
                  Close and export {counted(agents.length, 'statement')}
                </Button>
              </ButtonRow>
            </>
          )}
        </Loaded>
      </Stack>
    </Dialog>
  );
}

function TripRow({ trip }: { trip: UnpaidTrip }): ReactNode {
  const format = useFormat();
  const pay = useWrite('POST /office/tasks/{id}/pay-anyway');
  return (
    <Table.Tr>
      <Table.Td>
        <ServiceCode code={trip.serviceCode} taskId={trip.taskId} />
      </Table.Td>
      <Table.Td>{trip.agentName}</Table.Td>
      <Table.Td>
        {trip.status === 'failed' ? 'Failed' : 'Cancelled'} on {format.day(trip.date)}
        <Text size="sm" c="dimmed">
          {trip.reason}
        </Text>
      </Table.Td>
      <Totals totals={[{ amount: trip.fee, currency: trip.currency }]} />
      <Table.Td ta="end">
        <Button
          size="xs"
          variant="default"
          loading={pay.isPending}
          onClick={() => pay.mutate({ params: { id: trip.taskId }, body: { agentId: trip.agentId } })}
        >
          Pay anyway
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}
