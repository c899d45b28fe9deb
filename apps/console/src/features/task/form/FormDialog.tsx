import { Button, Modal, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
import { useFocusReturn } from '../../../ui/useFocusReturn.ts';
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

/** Asks before it throws away what was typed. */
export function FormDialog({ title, submitLabel, form, pending, onSubmit, onClose, children }: Props): ReactNode {
  const [isAsking, question] = useDisclosure();
  const leave = (): void => (form.isDirty() ? question.open() : onClose());
  useFocusReturn(true);
  return (
    <>
      <Modal opened title={title} size="56rem" onClose={leave} closeOnEscape={!isAsking} trapFocus={!isAsking}>
        <form autoComplete="off" onSubmit={form.onSubmit(onSubmit)}>
          <Stack gap="lg">
            {children}
            <ButtonRow>
              <Button variant="default" onClick={leave}>
                Go back
              </Button>
              <Button type="submit" loading={pending}>
                {submitLabel}
              </Button>
            </ButtonRow>
          </Stack>
        </form>
      </Modal>
      {isAsking && (
        <ConfirmDialog
          danger
          title="Discard what you typed?"
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={question.close}
        />
      )}
    </>
  );
}
