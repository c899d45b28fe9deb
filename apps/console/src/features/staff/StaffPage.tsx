import type { StaffMember } from '@field-agent/contract';
import { Button, Group, Table, TextInput, VisuallyHidden } from '@mantine/core';
import { useForm } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import { UserPlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useMe } from '../../api/office.ts';
import { useApi, useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { InviteAgainDialog } from '../agents/AgentDialogs.tsx';
import { InviteState } from '../agents/AgentState.tsx';
import { InviteOutcome } from '../agents/HandOver.tsx';
import { RoleInput } from './RoleInput.tsx';

type DialogProps = { member: StaffMember; onClose: () => void };

export function StaffPage(): ReactNode {
  const me = useMe();
  const query = useApi('GET /office/staff', {}, ['staff']);
  const [dialog, setDialog] = useState<ReactNode>();
  const close = (): void => setDialog(undefined);

  function rowOf(member: StaffMember): ReactNode[] {
    const dialogs = {
      Edit: <EditDialog member={member} onClose={close} />,
      ...(member.id !== me.id && {
        'Invite again': <InviteAgainDialog route="POST /office/staff/{id}/invite" person={member} onClose={close} />,
        Remove: <RemoveDialog member={member} onClose={close} />,
      }),
    };
    return [
      <Group key="name" gap="xs">
        <b>{member.name}</b>
        {member.id === me.id && '(you)'}
        {member.inviteExpiresAt && <InviteState expiresAt={member.inviteExpiresAt} />}
      </Group>,
      member.email,
      upperFirst(member.role),
      <Group key="actions" gap={0} justify="end">
        {Object.entries(dialogs).map(([label, opens]) => (
          <Button
            key={label}
            size="compact-sm"
            variant="subtle"
            aria-label={`${label}: ${member.name}`}
            onClick={() => setDialog(opens)}
          >
            {label}
          </Button>
        ))}
      </Group>,
    ];
  }

  return (
    <Page
      title="Staff"
      description="The people who can open this console."
      actions={
        <Button leftSection={<UserPlus size={16} />} onClick={() => setDialog(<InviteDialog onClose={close} />)}>
          Invite staff
        </Button>
      }
    >
      <Loaded query={query}>
        {({ staff }) => (
          <Table.ScrollContainer minWidth={600} type="native" pos="relative">
            <Table
              data={{
                head: ['Name', 'Email', 'Role', <VisuallyHidden key="actions">Actions</VisuallyHidden>],
                body: staff.map(rowOf),
              }}
            />
          </Table.ScrollContainer>
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}

function InviteDialog({ onClose }: Pick<DialogProps, 'onClose'>): ReactNode {
  const form = useForm<Pick<StaffMember, 'name' | 'email' | 'role'>>({
    initialValues: { name: '', email: '', role: 'dispatcher' },
  });
  const invite = useWrite('POST /office/staff', { form });
  if (invite.data) return <InviteOutcome person={invite.data} onClose={onClose} />;
  return (
    <ConfirmDialog
      title="Invite a member of staff"
      confirmLabel="Invite"
      pending={invite.isPending}
      onConfirm={form.onSubmit((body) => invite.mutate({ body }))}
      onClose={onClose}
    >
      <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
      <TextInput label="Email" type="email" required {...form.getInputProps('email')} />
      <RoleInput {...form.getInputProps('role')} />
    </ConfirmDialog>
  );
}

function EditDialog({ member: { id, name, role }, onClose }: DialogProps): ReactNode {
  const form = useForm({ initialValues: { name, role } });
  const save = useWrite('PATCH /office/staff/{id}', { form, onSuccess: onClose });
  return (
    <ConfirmDialog
      title={`Edit ${name}`}
      confirmLabel="Save"
      pending={save.isPending}
      onConfirm={form.onSubmit((body) => save.mutate({ params: { id }, body }))}
      onClose={onClose}
    >
      <TextInput label="Name" required {...form.getInputProps('name')} />
      <RoleInput {...form.getInputProps('role')} />
    </ConfirmDialog>
  );
}

function RemoveDialog({ member: { id, name }, onClose }: DialogProps): ReactNode {
  const remove = useWrite('DELETE /office/staff/{id}', { onSuccess: onClose });
  return (
    <ConfirmDialog
      danger
      title={`Remove ${name}?`}
      confirmLabel="Remove"
      pending={remove.isPending}
      onConfirm={() => remove.mutate({ params: { id } })}
      onClose={onClose}
    >
      They are logged out at once. API keys that they made keep working until you revoke them.
    </ConfirmDialog>
  );
}
