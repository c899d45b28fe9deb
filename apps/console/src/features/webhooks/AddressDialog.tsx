import type { Webhook } from '@field-agent/contract';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';

/** Changes the address of a `webhook`, or adds one. */
export function AddressDialog({ webhook, onClose }: { webhook?: Webhook; onClose: () => void }): ReactNode {
  const form = useForm({ initialValues: { url: webhook?.url ?? '' } });
  const add = useWrite('POST /office/webhooks', { form, onSuccess: onClose });
  const edit = useWrite('PATCH /office/webhooks/{id}', { form, onSuccess: onClose });
  return (
    <ConfirmDialog
      title={webhook ? 'Change the address' : 'Add a webhook'}
      confirmLabel="Save"
      pending={add.isPending || edit.isPending}
      onConfirm={form.onSubmit((body) =>
        webhook ? edit.mutate({ params: { id: webhook.id }, body }) : add.mutate({ body }),
      )}
      onClose={onClose}
    >
      <TextInput
        label="Address"
        description="It will receive customers' names, addresses and numbers."
        placeholder="https://shop.example.com/webhooks"
        inputMode="url"
        required
        data-autofocus
        {...form.getInputProps('url')}
      />
    </ConfirmDialog>
  );
}
