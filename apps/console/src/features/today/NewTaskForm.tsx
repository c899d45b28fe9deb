import { Button, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';

export function NewTaskForm({ onCreated }: { onCreated: () => void }): ReactNode {
  const form = useForm({
    initialValues: {
      merchantName: '',
      merchantPhone: '',
      pickupAddress: '',
      customerName: '',
      customerPhone: '',
      customerAddress: '',
      fee: '',
      dispatchNotes: '',
    },
  });
  const create = useWrite('POST /office/tasks', { form, onSuccess: onCreated });
  return (
    <form onSubmit={form.onSubmit((values) => create.mutate({ body: { ...values, kind: 'on_demand' } }))}>
      <Stack>
        <SimpleGrid cols={2}>
          <Stack gap="sm">
            <TextInput label="Merchant name" data-autofocus {...form.getInputProps('merchantName')} />
            <TextInput label="Pickup address" {...form.getInputProps('pickupAddress')} />
            <TextInput label="Merchant phone" type="tel" {...form.getInputProps('merchantPhone')} />
          </Stack>
          <Stack gap="sm">
            <TextInput label="Customer name" {...form.getInputProps('customerName')} />
            <TextInput label="Customer address" required {...form.getInputProps('customerAddress')} />
            <TextInput label="Customer phone" type="tel" {...form.getInputProps('customerPhone')} />
          </Stack>
        </SimpleGrid>
        <TextInput label="Agent's fee" inputMode="decimal" required {...form.getInputProps('fee')} />
        <Textarea label="Notes for the agent" {...form.getInputProps('dispatchNotes')} />
        <Button type="submit" loading={create.isPending}>
          Create task
        </Button>
      </Stack>
    </form>
  );
}
