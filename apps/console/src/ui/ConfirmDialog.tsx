import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { ButtonRow } from './ButtonRow.tsx';
import { Dialog } from './Dialog.tsx';

type Props = {
  title: string;
  size?: string;
  confirmLabel: string;
  danger?: boolean;
  pending?: boolean;
  /** Whether leaving would lose anything, where that is more than typed text. */
  isDirty?: () => boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** What will happen, and any fields that it needs. Enter in a field confirms. */
  children?: ReactNode;
};

/** Asks before it throws away what was typed. */
export function ConfirmDialog(props: Props): ReactNode {
  const [edited] = useState(() => new Set<HTMLInputElement>());
  const hasTypedText = (): boolean => [...edited].some(({ type, value }) => type !== 'radio' && value !== '');
  const { title, size, confirmLabel, danger, pending, isDirty = hasTypedText, onConfirm, onClose, children } = props;
  const [isAsking, question] = useDisclosure();
  const leave = (): void => (isDirty() ? question.open() : onClose());
  return (
    <Dialog title={title} size={size} onClose={leave} closeOnClickOutside={false}>
      <form
        ref={startInFirstField}
        autoComplete="off"
        onChange={({ target }) => edited.add(target as EventTarget as HTMLInputElement)}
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
            <Button variant="default" onClick={leave}>
              Go back
            </Button>
            <Button type="submit" color={danger ? 'red' : undefined} loading={pending}>
              {confirmLabel}
            </Button>
          </ButtonRow>
        </Stack>
      </form>
      {isAsking && (
        <ConfirmDialog
          danger
          title="Discard what you typed?"
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={question.close}
        />
      )}
    </Dialog>
  );
}

/** Unless another field asks for the focus. */
function startInFirstField(form: HTMLFormElement | null): void {
  if (!form?.querySelector('[data-autofocus]'))
    form?.querySelector('input, textarea')?.setAttribute('data-autofocus', '');
}
