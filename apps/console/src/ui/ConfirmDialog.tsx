import { Button, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ButtonRow } from './ButtonRow.tsx';
import { useFocusReturn } from './useFocusReturn.ts';

type Props = {
  opened?: boolean;
  title: string;
  confirmLabel: string;
  danger?: boolean;
  pending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** What will happen, and any fields that it needs. Enter in a field confirms. */
  children?: ReactNode;
};

export function ConfirmDialog(props: Props): ReactNode {
  const { opened = true, title, confirmLabel, danger, pending, onConfirm, onClose, children } = props;
  useFocusReturn(opened);
  return (
    <Modal opened={opened} onClose={onClose} title={title} closeOnClickOutside={false}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          // React would carry the event out of the portal, to a form around the dialog.
          event.stopPropagation();
          onConfirm();
        }}
      >
        <Stack>
          {children}
          <ButtonRow>
            <Button variant="default" onClick={onClose}>
              Go back
            </Button>
            <Button type="submit" color={danger ? 'red' : undefined} loading={pending}>
              {confirmLabel}
            </Button>
          </ButtonRow>
        </Stack>
      </form>
    </Modal>
  );
}
