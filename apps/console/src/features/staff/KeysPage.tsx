import type { ApiKey } from '@field-agent/contract';
import { Anchor, Button, Code, Table, TextInput, VisuallyHidden } from '@mantine/core';
import { useForm } from '@mantine/form';
import { upperFirst, useDisclosure } from '@mantine/hooks';
import { KeyRound, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Empty } from '../../ui/Empty.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { HandOver } from '../agents/HandOver.tsx';
import { RoleInput } from './RoleInput.tsx';

export function KeysPage(): ReactNode {
  const format = useFormat();
  const query = useApi('GET /office/keys', {}, ['keys']);
  const [isMaking, making] = useDisclosure();
  const [revoking, setRevoking] = useState<ApiKey>();
  const revoke = useWrite('DELETE /office/keys/{id}', { onSuccess: () => setRevoking(undefined) });

  const head = ['Name', 'Ends in', 'Role', 'Made', <VisuallyHidden key="actions">Actions</VisuallyHidden>];
  const rowOf = (key: ApiKey): ReactNode[] => [
    <b key="name">{key.name}</b>,
    <Code key="ending">{key.ending}</Code>,
    upperFirst(key.role),
    `${format.date(key.createdAt)} by ${key.byName}`,
    <Button
      key="revoke"
      size="compact-sm"
      variant="subtle"
      display="block"
      ms="auto"
      aria-label={`Revoke ${key.name}`}
      onClick={() => setRevoking(key)}
    >
      Revoke
    </Button>,
  ];

  return (
    <Page
      title="API keys"
      description={
        <>
          A key lets another program, such as your shop, use{' '}
          <Anchor href="/docs" inherit>
            the API
          </Anchor>
          .
        </>
      }
      actions={
        <Button leftSection={<Plus size={16} />} onClick={making.open}>
          New key
        </Button>
      }
    >
      <Loaded query={query}>
        {({ keys }) =>
          keys.length === 0 ? (
            <Empty icon={KeyRound} title="No keys yet">
              Make one for each program, so that you can revoke it alone.
            </Empty>
          ) : (
            <Table.ScrollContainer minWidth={600} type="native" pos="relative">
              <Table data={{ head, body: keys.map(rowOf) }} />
            </Table.ScrollContainer>
          )
        }
      </Loaded>
      {isMaking && <NewKeyDialog onClose={making.close} />}
      {revoking && (
        <ConfirmDialog
          danger
          title={`Revoke ${revoking.name}?`}
          confirmLabel="Revoke"
          pending={revoke.isPending}
          onConfirm={() => revoke.mutate({ params: { id: revoking.id } })}
          onClose={() => setRevoking(undefined)}
        >
          Whatever uses this key stops working at once. This cannot be undone.
        </ConfirmDialog>
      )}
    </Page>
  );
}

function NewKeyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm<Pick<ApiKey, 'name' | 'role'>>({ initialValues: { name: '', role: 'dispatcher' } });
  const make = useWrite('POST /office/keys', { form });
  if (make.data) {
    return (
      <HandOver title={`The key for ${make.data.name}`} secret={make.data.key} onClose={onClose}>
        Copy it now: it is not shown again. Send it as <Code>Authorization: Bearer KEY</Code>.
      </HandOver>
    );
  }
  return (
    <ConfirmDialog
      title="New API key"
      confirmLabel="Make key"
      pending={make.isPending}
      onConfirm={form.onSubmit((body) => make.mutate({ body }))}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="The program that will use it. The audit log shows this name."
        required
        data-autofocus
        {...form.getInputProps('name')}
      />
      <RoleInput {...form.getInputProps('role')} />
    </ConfirmDialog>
  );
}
