import { PasswordInput } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { NewPasswordFields, usePasswordForm } from './new-password.tsx';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = usePasswordForm();
  const change = useWrite('POST /auth/password', {
    form,
    onSuccess() {
      notifications.show({ message: 'Password changed. Your other logins have ended.' });
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title="Change password"
      confirmLabel="Change password"
      pending={change.isPending}
      onConfirm={form.onSubmit(({ currentPassword, newPassword }) =>
        change.mutate({ body: { currentPassword, newPassword } }),
      )}
      onClose={onClose}
    >
      <PasswordInput
        label="Current password"
        autoComplete="current-password"
        required
        data-autofocus
        {...form.getInputProps('currentPassword')}
      />
      <NewPasswordFields form={form} />
    </ConfirmDialog>
  );
}
