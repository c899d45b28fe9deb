import type { CustomerTask } from '@field-agent/contract';
import { TEXT_LIMITS } from '@field-agent/domain';
import { Button, Checkbox, Group, Table, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure, useSet } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { type ReactNode, useState } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { counted, useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Section } from '../../ui/Page.tsx';
import { ServiceCode } from '../../ui/ServiceCode.tsx';

export function EraseCustomer(): ReactNode {
  const form = useForm({ initialValues: { typed: '' } });
  const [customer, setCustomer] = useState('');
  return (
    <Section title="Erase a customer">
      <form onSubmit={form.onSubmit(({ typed }) => setCustomer(typed.trim()))}>
        <Group align="end" gap="xs">
          <TextInput
            label="Whole name, phone, email or service ID"
            required
            w={360}
            maxLength={TEXT_LIMITS.line}
            {...form.getInputProps('typed')}
          />
          <Button type="submit" variant="default">
            Find tasks
          </Button>
        </Group>
      </form>
      {customer && <Matches key={customer} customer={customer} />}
    </Section>
  );
}

function Matches({ customer }: { customer: string }): ReactNode {
  const query = useApi('GET /office/erasures/matches', { query: { customer } }, ['tasks']);
  return (
    <Loaded query={query}>
      {({ tasks }) =>
        tasks.length > 0 ? <Choice tasks={tasks} /> : <Text c="dimmed">No task names this customer.</Text>
      }
    </Loaded>
  );
}

function Choice({ tasks }: { tasks: CustomerTask[] }): ReactNode {
  const format = useFormat();
  const spared = useSet<string>();
  const [confirming, dialog] = useDisclosure();
  const erase = useWrite('POST /office/erasures', {
    onSuccess({ erased }) {
      dialog.close();
      notifications.show({ message: `The customer was erased from ${counted(erased, 'task')}.` });
    },
  });
  const taskIds = tasks.filter(({ id, endedAt }) => endedAt && !spared.has(id)).map(({ id }) => id);
  return (
    <>
      <Table
        data={{
          head: ['Erase', 'Task', 'Customer', 'Address', 'Ended'],
          body: tasks.map(({ id, serviceCode, customerName, customerAddress, endedAt }) => [
            <Checkbox
              key="erase"
              aria-label={`Erase ${serviceCode}`}
              disabled={!endedAt}
              checked={endedAt !== null && !spared.has(id)}
              onChange={() => spared.delete(id) || spared.add(id)}
            />,
            <ServiceCode key="code" code={serviceCode} taskId={id} />,
            customerName,
            customerAddress,
            endedAt ? format.date(endedAt) : 'Still open: finish or cancel it first',
          ]),
        }}
      />
      <Group>
        <Button color="red" disabled={taskIds.length === 0} onClick={dialog.open}>
          Erase from {counted(taskIds.length, 'task')}
        </Button>
      </Group>
      {confirming && (
        <ConfirmDialog
          danger
          title="Erase this customer?"
          confirmLabel="Erase for good"
          pending={erase.isPending}
          onConfirm={() => erase.mutate({ body: { taskIds } })}
          onClose={dialog.close}
        >
          <Text>Their details and the proof go from {counted(taskIds.length, 'task')}. This cannot be undone.</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
