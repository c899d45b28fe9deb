import type { BoardTask } from '@field-agent/contract';
import { TEXT_LIMITS } from '@field-agent/domain';
import { Autocomplete, Radio, Stack, Text, TextInput, type TextInputProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useSettings } from '../../../api/office.ts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
import { hasGoodsOnBoard } from './goods.ts';
import { type ActionProps, nameOf, useBulk } from './useBulk.tsx';

export function CancelDialog(props: ActionProps): ReactNode {
  const { tasks, onClose } = props;
  const form = useForm({ initialValues: { reason: '', goodsDestination: '' } });
  const bulk = useBulk(props, 'Cancelled');
  return (
    <ConfirmDialog
      danger
      title={`Cancel ${nameOf(tasks)}?`}
      confirmLabel={`Cancel ${nameOf(tasks)}`}
      pending={bulk.isPending}
      onConfirm={() => bulk.mutate({ cancel: form.getValues() })}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label="Reason"
        description="The agent sees it."
        maxLength={TEXT_LIMITS.note}
        {...form.getInputProps('reason')}
      />
      <GoodsField tasks={tasks} {...form.getInputProps('goodsDestination')} />
    </ConfirmDialog>
  );
}

export function CloseDialog(props: ActionProps): ReactNode {
  const { tasks, onClose } = props;
  const { failureReasons } = useSettings();
  const form = useForm({
    initialValues: { status: 'successful' as 'successful' | 'failed', reason: '', goodsDestination: '' },
  });
  const { status } = form.getValues();
  const bulk = useBulk(props, 'Closed');
  return (
    <ConfirmDialog
      danger={status === 'failed'}
      title={`Close ${nameOf(tasks)} for the agent`}
      confirmLabel={`Mark ${status}`}
      pending={bulk.isPending}
      onConfirm={() => bulk.mutate({ close: form.getValues() })}
      onClose={onClose}
    >
      <Text c="dimmed">For when their phone cannot. It is recorded in your name, and cannot be undone.</Text>
      <Radio.Group label="Outcome" {...form.getInputProps('status')}>
        <Stack gap="xs" mt={6}>
          <Radio
            value="successful"
            label="Successful"
            description="The remaining steps are recorded, and the fee is paid. Any cash counts as collected."
          />
          <Radio value="failed" label="Failed" description="No fee is paid. You can retry it afterwards." />
        </Stack>
      </Radio.Group>
      <Autocomplete
        data-autofocus
        required
        label="Reason"
        description={status === 'successful' && 'It stands in place of proof. Say how you know.'}
        maxLength={TEXT_LIMITS.line}
        data={status === 'failed' ? [...new Set(failureReasons)] : []}
        {...form.getInputProps('reason')}
      />
      {status === 'failed' && <GoodsField tasks={tasks} {...form.getInputProps('goodsDestination')} />}
    </ConfirmDialog>
  );
}

export function DismissFailureDialog(props: ActionProps): ReactNode {
  const bulk = useBulk(props, 'Dismissed');
  return (
    <ConfirmDialog
      title={`Leave ${nameOf(props.tasks)} as failed?`}
      confirmLabel="Leave as failed"
      pending={bulk.isPending}
      onConfirm={() => bulk.mutate({ dismissFailure: {} })}
      onClose={props.onClose}
    >
      It leaves the top of the board. You can still retry it later.
    </ConfirmDialog>
  );
}

function GoodsField({ tasks, ...input }: TextInputProps & { tasks: BoardTask[] }): ReactNode {
  const { taskTemplates } = useSettings();
  if (!tasks.some((task) => hasGoodsOnBoard(task, taskTemplates))) return null;
  return (
    <TextInput
      label="Where the goods go"
      description="They have been picked up."
      placeholder="Back to the pickup"
      maxLength={TEXT_LIMITS.address}
      {...input}
    />
  );
}
