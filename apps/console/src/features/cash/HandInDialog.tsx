import type { CashHolder } from '@field-agent/contract';
import { TEXT_LIMITS } from '@field-agent/domain';
import { SegmentedControl, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../api/queries.ts';
import { AmountInput } from '../../ui/AmountInput.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';

export function HandInDialog({
  holder: { agentId, agentName, totals },
  onClose,
}: {
  holder: CashHolder;
  onClose: () => void;
}): ReactNode {
  const [actionId] = useState(() => randomId(''));
  const held = totals.find(({ amount }) => Number(amount) > 0) ?? { amount: '', currency: totals[0]?.currency };
  const form = useForm({ initialValues: { amount: held.amount, currency: held.currency, note: '' } });
  const record = useWrite('POST /office/agents/{id}/cash', { form, onSuccess: onClose });
  const values = form.getValues();
  return (
    <ConfirmDialog
      title={`Cash from ${agentName}`}
      confirmLabel="Record"
      pending={record.isPending}
      onConfirm={() => record.mutate({ params: { id: agentId }, body: { ...values, actionId } })}
      onClose={onClose}
    >
      {totals.length > 1 && (
        <SegmentedControl
          aria-label="Currency"
          data={totals.map(({ currency }) => currency)}
          value={values.currency}
          onChange={(chosen) => form.setValues({ ...totals.find(({ currency }) => currency === chosen) })}
        />
      )}
      <AmountInput
        data-autofocus
        label="Amount handed in"
        description="A negative amount takes a mistaken hand-in back."
        required
        currency={values.currency}
        {...form.getInputProps('amount')}
      />
      <TextInput
        label="Note"
        description="The agent sees it."
        maxLength={TEXT_LIMITS.line}
        {...form.getInputProps('note')}
      />
    </ConfirmDialog>
  );
}
