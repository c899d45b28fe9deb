import { distanceMetres, type Point } from '@field-agent/domain';
import { Group, Select, type SelectProps, Text } from '@mantine/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useBoardAgents, useOpenTaskCounts, usePositions } from '../../../api/board.ts';
import { counted } from '../../../ui/format.ts';
import { useIsInTeam } from '../../teams/useTeams.ts';

type Props = SelectProps & { onDemand: boolean; near?: Point | null; teamId?: string | null; exceptId?: string | null };

/** The approved agents: the available ones first, and of those the nearest. Those who are only invited come last. */
export function AgentSelect({ onDemand, near, teamId, exceptId, ...props }: Props): ReactNode {
  const isInTeam = useIsInTeam(teamId);
  const agents = useBoardAgents();
  const openTasks = useOpenTaskCounts();
  const livePositions = usePositions();
  // Held still while the list is open, so that a name does not move from under the pointer.
  const [heldPositions, holdPositions] = useState<typeof livePositions>();
  const positions = heldPositions?.size ? heldPositions : livePositions;

  const choices = useMemo(
    () =>
      [...agents.values()]
        .filter(({ id, state }) => state === 'approved' && id !== exceptId && isInTeam(id))
        .map(({ id, name, available, mustChangePassword: invited }) => {
          const position = positions.get(id);
          const metres = near && position ? distanceMetres(position, near) : Infinity;
          const label = invited ? `${name} (not logged in yet)` : name;
          return { value: id, label, disabled: onDemand && !available, available, invited, metres };
        })
        .sort(
          (a, b) =>
            Number(b.available) - Number(a.available) ||
            Number(a.invited) - Number(b.invited) ||
            a.metres - b.metres ||
            a.label.localeCompare(b.label),
        ),
    [agents, positions, near, onDemand, isInTeam, exceptId],
  );

  function describe(id: string): string {
    const { available, metres = Infinity } = choices.find(({ value }) => value === id) ?? {};
    const distance = metres < Infinity && `${(metres / 1000).toFixed(1)} km away`;
    return [!available && 'Unavailable', distance, counted(openTasks.get(id) ?? 0, 'task')].filter(Boolean).join(', ');
  }

  return (
    <Select
      label="Agent"
      searchable
      selectFirstOptionOnChange
      limit={15}
      nothingFoundMessage="No approved agent matches"
      data={choices}
      onDropdownOpen={() => holdPositions(livePositions)}
      onDropdownClose={() => holdPositions(undefined)}
      renderOption={({ option }) => (
        <Group flex={1} gap="xs" justify="space-between">
          <b>{option.label}</b>
          <Text size="xs">{describe(option.value)}</Text>
        </Group>
      )}
      {...props}
    />
  );
}
