import { CHAT_LIMITS } from '@field-agent/domain';
import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { counted } from '../../ui/format.ts';
import { TeamSelect } from '../teams/TeamSelect.tsx';

export function AnnounceDialog({ onClose }: { onClose: () => void }): ReactNode {
  const [actionId] = useState(() => randomId(''));
  const form = useForm({ initialValues: { text: '', teamId: null as string | null } });
  const send = useWrite('POST /office/announcements', {
    form,
    onSuccess({ recipients }) {
      if (recipients === 0) return form.setFieldError('text', 'Not sent: nobody is on duty');
      notifications.show({ message: `Sent to ${counted(recipients, 'agent')}` });
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title="Announce to everyone on duty"
      confirmLabel="Send announcement"
      pending={send.isPending}
      onConfirm={() => send.mutate({ body: { ...form.getValues(), actionId } })}
      onClose={onClose}
    >
      <Textarea
        data-autofocus
        label="Announcement"
        description="For agents who are available, or have work under way or accepted for today."
        required
        autosize
        minRows={3}
        maxLength={CHAT_LIMITS.textLength}
        {...form.getInputProps('text')}
      />
      <TeamSelect label="Team" {...form.getInputProps('teamId')} />
    </ConfirmDialog>
  );
}
