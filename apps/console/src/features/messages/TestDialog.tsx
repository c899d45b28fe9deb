import type { BodyOf } from '@field-agent/contract';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';

export type TestChannel = BodyOf<'POST /office/channels/test'>['channel'];

export function TestDialog({ channel, onClose }: { channel: TestChannel; onClose: () => void }): ReactNode {
  const isMail = channel === 'mail';
  const form = useForm({ initialValues: { to: '' } });
  const send = useWrite('POST /office/channels/test', {
    form,
    onSuccess() {
      notifications.show({ message: 'The test is queued. Its result shows beside the channel.' });
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={isMail ? 'Send a test mail' : 'Send a test SMS'}
      confirmLabel="Send"
      pending={send.isPending}
      onConfirm={() => send.mutate({ body: { channel, ...form.getValues() } })}
      onClose={onClose}
    >
      <TextInput
        label={isMail ? 'Email address' : 'Mobile number'}
        type={isMail ? 'email' : 'tel'}
        required
        data-autofocus
        {...form.getInputProps('to')}
      />
    </ConfirmDialog>
  );
}
