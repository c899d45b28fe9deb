import { TEXT_LIMITS } from '@field-agent/domain';
import { SegmentedControl, Select, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useBoardAgents } from '../../api/board.ts';
import { useWrite } from '../../api/queries.ts';
import { AmountInput } from '../../ui/AmountInput.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';

const DIRECTIONS = [
  { value: 'add', label: 'Add to pay' },
  { value: 'deduct', label: 'Take from pay' },
];

export function AdjustmentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const agents = [...useBoardAgents().values()];
  // So that pressing the button again after a lost reply does not pay twice.
  const [actionId] = useState(() => randomId(''));
  const form = useForm({ initialValues: { agentId: '', direction: 'add', amount: '', reason: '' } });
  const adjust = useWrite('POST /office/agents/{id}/adjustments', { form, onSuccess: onClose });
  const { agentId, direction, amount, reason } = form.values;
  const body = { amount: direction === 'deduct' ? `-${amount}` : amount, reason, actionId };
  return (
    <ConfirmDialog
      title="Adjust pay"
      confirmLabel="Add adjustment"
      pending={adjust.isPending}
      onClose={onClose}
      onConfirm={() => adjust.mutate({ params: { id: agentId }, body })}
    >
      <Select
        label="Agent"
        required
        searchable
        limit={50}
        data={agents.filter(({ state }) => state !== 'pending').map(({ id, name }) => ({ value: id, label: name }))}
        {...form.getInputProps('agentId')}
      />
      <SegmentedControl aria-label="Direction" data={DIRECTIONS} {...form.getInputProps('direction')} />
      <AmountInput label="Amount" required {...form.getInputProps('amount')} />
      <TextInput
        label="Reason"
        description="The agent sees it in Earnings, on today's date."
        required
        maxLength={TEXT_LIMITS.line}
        {...form.getInputProps('reason')}
      />
    </ConfirmDialog>
  );
}
