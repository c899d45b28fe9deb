import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
import type { TaskForm } from './TaskFields.tsx';
import type { TaskValues } from './values.ts';

type Props = {
  title: string;
  submitLabel: string;
  form: TaskForm;
  pending: boolean;
  onSubmit: (values: TaskValues) => void;
  onClose: () => void;
  children: ReactNode;
};

export function FormDialog({ submitLabel, form, onSubmit, children, ...dialog }: Props): ReactNode {
  return (
    <ConfirmDialog
      {...dialog}
      size="56rem"
      confirmLabel={submitLabel}
      isDirty={form.isDirty}
      onConfirm={form.onSubmit(onSubmit)}
    >
      <Stack gap="lg">{children}</Stack>
    </ConfirmDialog>
  );
}
