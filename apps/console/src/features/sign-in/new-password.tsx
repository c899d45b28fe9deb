import { isAcceptablePassword } from '@field-agent/domain';
import { PasswordInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';

export const PASSWORD_RULE = 'At least 8 characters, with a letter and a digit.';

type PasswordForm = UseFormReturnType<{ currentPassword: string; newPassword: string; confirmation: string }>;

export function usePasswordForm(): PasswordForm {
  return useForm({
    initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
    validate: {
      newPassword: (typed) => (isAcceptablePassword(typed) ? null : 'This password is too simple'),
      confirmation: (typed, { newPassword }) => (typed === newPassword ? null : 'The two passwords differ'),
    },
  });
}

export function NewPasswordFields({ form }: { form: PasswordForm }): ReactNode {
  return (
    <>
      <PasswordInput
        label="New password"
        description={PASSWORD_RULE}
        autoComplete="new-password"
        required
        {...form.getInputProps('newPassword')}
      />
      <PasswordInput
        label="Confirm password"
        autoComplete="new-password"
        required
        {...form.getInputProps('confirmation')}
      />
    </>
  );
}
