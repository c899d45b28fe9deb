import type { Webhook } from '@field-agent/contract';
import { ActionIcon, Alert, Button, Menu, Switch } from '@mantine/core';
import { Ellipsis } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Section } from '../../ui/Page.tsx';
import { AddressDialog } from './AddressDialog.tsx';
import { DeliveryLog } from './DeliveryLog.tsx';
import { Secret } from './Secret.tsx';

export function WebhookSection({ webhook }: { webhook: Webhook }): ReactNode {
  const params = { id: webhook.id };
  const [dialog, setDialog] = useState<'address' | 'secret' | 'remove'>();
  const close = (): void => setDialog(undefined);
  const edit = useWrite('PATCH /office/webhooks/{id}');
  const test = useWrite('POST /office/webhooks/{id}/test');
  const replaceSecret = useWrite('POST /office/webhooks/{id}/secret', { onSuccess: close });
  const remove = useWrite('DELETE /office/webhooks/{id}', { onSuccess: close });
  const { host, pathname } = new URL(webhook.url);

  const actions = (
    <>
      <Switch
        label="On"
        checked={webhook.enabled}
        onChange={({ target }) => edit.mutate({ params, body: { enabled: target.checked } })}
      />
      <Button
        variant="default"
        size="xs"
        disabled={!webhook.enabled}
        loading={test.isPending}
        onClick={() => test.mutate({ params })}
      >
        Send a test
      </Button>
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon variant="default" size={30} aria-label="More">
            <Ellipsis size={16} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item onClick={() => setDialog('address')}>Change the address</Menu.Item>
          <Menu.Item onClick={() => setDialog('secret')}>Replace the secret</Menu.Item>
          <Menu.Item color="red" onClick={() => setDialog('remove')}>
            Remove
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </>
  );

  return (
    <Section title={host + pathname.replace(/\/$/, '')} actions={actions}>
      {!webhook.enabled && (
        <Alert color="yellow" title="This webhook is off. Events that happen meanwhile are not kept for it." />
      )}
      <DeliveryLog webhook={webhook} beside={<Secret secret={webhook.secret} />} />
      {dialog === 'address' && <AddressDialog webhook={webhook} onClose={close} />}
      {dialog === 'secret' && (
        <ConfirmDialog
          title="Replace the secret?"
          confirmLabel="Replace"
          pending={replaceSecret.isPending}
          onConfirm={() => replaceSecret.mutate({ params })}
          onClose={close}
        >
          The present one keeps working for 24 hours. Give your system the new one before then.
        </ConfirmDialog>
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          title="Remove this webhook?"
          confirmLabel="Remove"
          danger
          pending={remove.isPending}
          onConfirm={() => remove.mutate({ params })}
          onClose={close}
        >
          {host} gets no more events, not even those that wait for a retry.
        </ConfirmDialog>
      )}
    </Section>
  );
}
