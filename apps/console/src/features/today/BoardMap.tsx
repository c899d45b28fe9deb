import type { OfficeTask } from '@field-agent/contract';
import { memo, type ReactNode, useMemo } from 'react';
import { useBoardAgents, usePositions } from '../../api/board.ts';
import { duration } from '../../ui/format.ts';
import { MAP_COLORS, type MapPin, StreetMap } from '../../ui/StreetMap.tsx';
import { agentPin, stopPins } from '../task/route.ts';
import { customerOf } from '../task/wording.ts';
import { useIsInTeam } from '../teams/useTeams.ts';
import type { Group, TaskEntry } from './arrange.ts';
import { SILENT_AFTER } from './concerns.ts';
import { CONCERN_LOOKS } from './rows.tsx';
import type { SetFilters } from './useFilters.ts';
import classes from './today.module.css';

const STAGE_COLORS: Partial<Record<Group, keyof typeof MAP_COLORS>> = {
  assigned: 'blue',
  under_way: 'blue',
  successful: 'green',
};

type Props = {
  shown: TaskEntry[];
  selected: OfficeTask | undefined;
  onlyAgentId: string | undefined;
  teamId: string | undefined;
  /** Where agents are now says nothing about another day. */
  withAgents: boolean;
  now: number;
  setFilters: SetFilters;
};

export const BoardMap = memo(function BoardMap({
  shown,
  selected,
  onlyAgentId,
  teamId,
  withAgents,
  now,
  setFilters,
}: Props): ReactNode {
  const agents = useBoardAgents();
  const positions = usePositions();
  const isInTeam = useIsInTeam(teamId);
  const pins = useMemo(() => shown.flatMap(taskPin), [shown]);
  const stops = useMemo(() => (selected ? stopPins(selected) : []), [selected]);
  const lines = useMemo(() => [{ points: stops }], [stops]);
  const holderId = selected?.agentId;
  const riders = useMemo(
    () =>
      [...positions.values()]
        .filter(({ agentId }) => withAgents && isInTeam(agentId) && (!onlyAgentId || agentId === onlyAgentId))
        .map((position) => {
          const name = agents.get(position.agentId)?.name ?? '';
          const age = now - Date.parse(position.at);
          const pin = { ...agentPin(position.agentId, name, position), standsOut: position.agentId === holderId };
          return age < SILENT_AFTER ? pin : { ...pin, color: MAP_COLORS.gray, title: `${name}, ${duration(age)} ago` };
        }),
    [positions, agents, withAgents, onlyAgentId, isInTeam, now, holderId],
  );
  const movingPins = useMemo(() => [...riders, ...stops], [riders, stops]);

  return (
    <StreetMap
      h="100%"
      label="Map of the tasks in the list and of those on duty"
      pins={pins}
      movingPins={movingPins}
      lines={lines}
      frame={stops.length > 0 ? [...stops, ...riders.filter(({ id }) => id === holderId)] : undefined}
      frameKey={`${selected?.id} ${onlyAgentId} ${pins.length > 0}`}
      onPinClick={(id) => {
        if (agents.has(id)) setFilters({ agent: id, task: undefined });
        else if (!stops.some((stop) => stop.id === id)) setFilters({ task: id });
      }}
    />
  );
});

const LEGEND = {
  'Needs a person': `linear-gradient(90deg, ${MAP_COLORS.yellow} 50%, ${MAP_COLORS.red} 50%)`,
  'With an agent': MAP_COLORS.blue,
  Done: MAP_COLORS.green,
  Other: MAP_COLORS.gray,
  Agent: MAP_COLORS.ink,
};

export function MapLegend(): ReactNode {
  return (
    <div className={classes.legend} aria-hidden>
      {Object.entries(LEGEND).map(([label, background]) => (
        <span key={label}>
          <i style={{ background }} /> {label}
        </span>
      ))}
    </div>
  );
}

function taskPin({ task, stage, concern }: TaskEntry): MapPin[] {
  const { id, dropLat: lat, dropLng: lng } = task;
  if (lat === null || lng === null) return [];
  const color = MAP_COLORS[concern ? CONCERN_LOOKS[concern].color : (STAGE_COLORS[stage] ?? 'gray')];
  return [{ id, lat, lng, color, title: `${task.serviceCode}, ${customerOf(task)}`, standsOut: concern !== undefined }];
}
