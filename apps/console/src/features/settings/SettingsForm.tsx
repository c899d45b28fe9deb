import { Alert, Button, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useWindowEvent } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useBlocker } from 'react-router';
import { queryClient } from '../../api/queries.ts';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';

type Props<Values> = {
  form: UseFormReturnType<Values>;
  /** The form's values as the server has them now. */
  stored: Values;
  /** A refusal is the write's own to show. */
  save: (values: Values) => Promise<unknown>;
  maw?: string;
  children: ReactNode;
};

/** Follows the stored settings until something is typed, and from then on loses nothing without asking. */
export function SettingsForm<Values>({ form, stored, save, maw = '36rem', children }: Props<Values>): ReactNode {
  const [storedJson, loadedJson] = [JSON.stringify(stored), JSON.stringify(form.getInitialValues())];
  const isDirty = JSON.stringify(form.getValues()) !== loadedJson;
  const leaving = useBlocker(isDirty);
  useWindowEvent('beforeunload', (event) => isDirty && event.preventDefault());

  function load(values: Values): void {
    form.setInitialValues(values);
    form.reset();
  }
  const follow = useEffectEvent(() => {
    if (!isDirty && storedJson !== loadedJson) load(stored);
  });
  useEffect(() => follow(), [storedJson, loadedJson, isDirty]);

  async function submit(values: Values): Promise<void> {
    try {
      await save(values);
    } catch {
      return;
    }
    await queryClient.invalidateQueries({ queryKey: ['GET /office/settings'] });
    form.setInitialValues(values);
    notifications.show({ message: 'Saved' });
  }

  return (
    <form onSubmit={form.onSubmit(() => submit(form.getValues()))}>
      <Stack gap="lg" maw={maw}>
        {children}
        {isDirty && storedJson !== loadedJson && !form.submitting && (
          <Alert color="yellow" title="Somebody else has changed these settings">
            Saving replaces their changes. Discard yours to see them.
          </Alert>
        )}
        <ButtonRow>
          {isDirty && (
            <Button variant="default" onClick={() => load(stored)}>
              Discard changes
            </Button>
          )}
          <Button type="submit" loading={form.submitting}>
            Save
          </Button>
        </ButtonRow>
      </Stack>
      {leaving.state === 'blocked' && (
        <ConfirmDialog
          danger
          title="Leave without saving?"
          confirmLabel="Leave"
          onConfirm={leaving.proceed}
          onClose={leaving.reset}
        >
          <Text>Your changes on this page will be lost.</Text>
        </ConfirmDialog>
      )}
    </form>
  );
}
