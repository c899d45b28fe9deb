import type { Merchant } from '@field-agent/contract';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { PlaceField } from './PlaceField.tsx';

export const NEW_MERCHANT: Merchant = { id: '', name: '', address: '', phone: '', lat: null, lng: null };

export function MerchantDialog({ merchant, onClose }: { merchant: Merchant; onClose: () => void }): ReactNode {
  const { id, ...initialValues } = merchant;
  const form = useForm({ initialValues });
  const add = useWrite('POST /office/merchants', { form, onSuccess: onClose });
  const change = useWrite('PUT /office/merchants/{id}', { form, onSuccess: onClose });
  const body = form.values;
  return (
    <ConfirmDialog
      title={id ? 'Edit merchant' : 'New merchant'}
      confirmLabel="Save merchant"
      pending={add.isPending || change.isPending}
      onConfirm={() => (id ? change.mutate({ params: { id }, body }) : add.mutate({ body }))}
      onClose={onClose}
    >
      <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
      <PlaceField label="Address" required value={body} onChange={form.setValues} error={form.errors.address} />
      <TextInput label="Phone" type="tel" {...form.getInputProps('phone')} />
    </ConfirmDialog>
  );
}
