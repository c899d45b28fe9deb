import type { Team } from '@field-agent/contract';
import { TEXT_LIMITS } from '@field-agent/domain';
import { Button, Group, MultiSelect, Table, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { UsersRound } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useBoardAgents } from '../../api/board.ts';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Empty } from '../../ui/Empty.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { useTeams } from './useTeams.ts';

export function TeamsPage(): ReactNode {
  const [isAdding, setAdding] = useState(false);
  return (
    <Page
      title="Teams"
      description="A task that names a team goes only to its members. A task without one can go to anybody."
      actions={<Button onClick={() => setAdding(true)}>Add a team</Button>}
    >
      <Loaded query={useTeams()}>
        {({ teams }) =>
          teams.length === 0 ? (
            <Empty icon={UsersRound} title="No teams">
              Add one for each district, depot or skill that has agents of its own.
            </Empty>
          ) : (
            <Table>
              <Table.Tbody>
                {teams.map((team) => (
                  <TeamRow key={team.id} team={team} />
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </Loaded>
      {isAdding && <TeamDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}

function TeamRow({ team }: { team: Team }): ReactNode {
  const agents = useBoardAgents();
  const [dialog, setDialog] = useState<'edit' | 'remove'>();
  const close = (): void => setDialog(undefined);
  const remove = useWrite('DELETE /office/teams/{id}', { onSuccess: close });
  return (
    <Table.Tr>
      <Table.Td>
        <Text fw={700}>{team.name}</Text>
        <Text size="sm" c="dimmed" lineClamp={2}>
          {team.agentIds.flatMap((id) => agents.get(id)?.name ?? []).join(', ') || 'No members yet'}
        </Text>
      </Table.Td>
      <Table.Td>
        <Group gap="xs" justify="end">
          <Button size="xs" variant="default" onClick={() => setDialog('edit')}>
            Edit
          </Button>
          <Button size="xs" variant="default" onClick={() => setDialog('remove')}>
            Remove
          </Button>
        </Group>
        {dialog === 'edit' && <TeamDialog team={team} onClose={close} />}
        {dialog === 'remove' && (
          <ConfirmDialog
            danger
            title={`Remove ${team.name}?`}
            confirmLabel="Remove team"
            pending={remove.isPending}
            onConfirm={() => remove.mutate({ params: { id: team.id } })}
            onClose={close}
          >
            Its members stay, and go on getting the tasks that name no team.
          </ConfirmDialog>
        )}
      </Table.Td>
    </Table.Tr>
  );
}

function TeamDialog({ team, onClose }: { team?: Team; onClose: () => void }): ReactNode {
  const agents = [...useBoardAgents().values()].filter(
    ({ id, state }) => state === 'approved' || team?.agentIds.includes(id),
  );
  const form = useForm({ initialValues: { name: team?.name ?? '', agentIds: team?.agentIds ?? [] } });
  const add = useWrite('POST /office/teams', { form, onSuccess: onClose });
  const change = useWrite('PATCH /office/teams/{id}', { form, onSuccess: onClose });
  const body = form.getValues();
  return (
    <ConfirmDialog
      title={team ? `Edit ${team.name}` : 'New team'}
      confirmLabel="Save team"
      pending={add.isPending || change.isPending}
      onConfirm={() => (team ? change.mutate({ params: { id: team.id }, body }) : add.mutate({ body }))}
      onClose={onClose}
    >
      <TextInput data-autofocus label="Name" required maxLength={TEXT_LIMITS.line} {...form.getInputProps('name')} />
      <MultiSelect
        label="Members"
        nothingFoundMessage="No approved agent to add"
        searchable
        hidePickedOptions
        limit={50}
        data={agents.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.getInputProps('agentIds')}
      />
    </ConfirmDialog>
  );
}
