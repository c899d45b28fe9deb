import type { ReplyOf } from '@field-agent/contract';
import { MINUTE } from '@field-agent/domain';
import { Alert, Group, List, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { counted } from '../../ui/format.ts';
import { CopyText, HandOver, InviteOutcome } from './HandOver.tsx';

type Props = { onClose: () => void };

export function InviteAgentDialog({ onClose }: Props): ReactNode {
  const form = useForm({
    initialValues: { name: '', email: '', phone: '' },
    validate: {
      email: (email, { phone }) => (email.trim() || phone.trim() ? null : 'Give an email address or a mobile number'),
    },
  });
  const invite = useWrite('POST /office/agents', { form });
  if (invite.data) return <InviteOutcome person={invite.data} onClose={onClose} />;
  return (
    <ConfirmDialog
      title="Invite an agent"
      confirmLabel="Invite"
      pending={invite.isPending}
      onConfirm={form.onSubmit((body) => invite.mutate({ body }))}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        They get a password and a link to the app, and can work at once.
      </Text>
      <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
      <TextInput label="Email" type="email" {...form.getInputProps('email')} />
      <TextInput
        label="Mobile number"
        type="tel"
        description="Without an email address, the invite goes by SMS."
        {...form.getInputProps('phone')}
      />
    </ConfirmDialog>
  );
}

export function InviteListDialog({ onClose }: Props): ReactNode {
  const form = useForm({ initialValues: { list: '' } });
  const invite = useWrite('POST /office/invites', { form });
  if (invite.data) return <ListOutcome {...invite.data} onClose={onClose} />;
  return (
    <ConfirmDialog
      title="Invite a list"
      confirmLabel="Invite all"
      pending={invite.isPending}
      onConfirm={form.onSubmit((body) => invite.mutate({ body, timeout: 2 * MINUTE }))}
      onClose={onClose}
    >
      <Textarea
        label="People"
        description="One on each line: a name, with an email address, a number or both. Cells copied from a spreadsheet work."
        placeholder={'Sample Rider 1, rider1@example.com\nSample Rider 2, +1 202 555 0102'}
        rows={10}
        required
        data-autofocus
        {...form.getInputProps('list')}
      />
    </ConfirmDialog>
  );
}

function ListOutcome({ agents, rejected, onClose }: ReplyOf<'POST /office/invites'> & Props): ReactNode {
  const byHand = agents.flatMap(({ invite }) => invite.text ?? []);
  const queued = agents.length - byHand.length;
  return (
    <HandOver
      title={`${counted(agents.length, 'agent')} invited`}
      secret={byHand.join('\n\n----------\n\n')}
      onClose={onClose}
    >
      <Stack gap="sm">
        {rejected.length > 0 && (
          <Alert color="red" title={`${counted(rejected.length, 'line')} left out`}>
            <List size="sm" style={{ overflowWrap: 'anywhere' }}>
              {rejected.map(({ line, text, message }, index) => (
                <List.Item key={index}>
                  Line {line}, <b>{text}</b>: {message}
                </List.Item>
              ))}
            </List>
          </Alert>
        )}
        {queued > 0 && <Text>{counted(queued, 'invite')} queued to go by mail or SMS.</Text>}
        {byHand.length > 0 && (
          <Text>
            {counted(byHand.length, 'invite')} to pass on by hand, because no mail or SMS that reaches them is set up.
            This is shown only now. Each holds a password, so send each person only their own.
          </Text>
        )}
        <Group gap="xs">
          {agents.map(({ id, name, invite }) => invite.text && <CopyText key={id} text={invite.text} label={name} />)}
        </Group>
      </Stack>
    </HandOver>
  );
}
