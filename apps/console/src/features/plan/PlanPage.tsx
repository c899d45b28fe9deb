import type { PLAN_LIMITS } from '@field-agent/contract';
import { SECOND } from '@field-agent/domain';
import { Button, Group, MultiSelect, Text, TextInput } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { CalendarCheck, Route } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { useBoardAgents, useBoardTasks } from '../../api/board.ts';
import { useWrite } from '../../api/queries.ts';
import { Empty } from '../../ui/Empty.tsx';
import { counted, useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { Rounds } from './Rounds.tsx';

const PLANNING_TIMEOUT = 60 * SECOND;
const MOST_AGENTS: typeof PLAN_LIMITS.agents = 200;

export function PlanPage(): ReactNode {
  const format = useFormat();
  const [search] = useSearchParams();
  const [day, setDay] = useState(search.get('day') ?? format.today());
  const [agentIds, setAgentIds] = useState<string[]>([]);
  const agents = useBoardAgents();
  const board = useBoardTasks({ day: day || format.today() });
  const preview = useWrite('POST /office/plan/preview');
  const assign = useWrite('POST /office/plan/assign', {
    onSuccess({ assigned }) {
      notifications.show({ message: `${counted(assigned, 'task')} assigned` });
      preview.reset();
    },
  });

  const approved = [...agents.values()].filter(({ state }) => state === 'approved');
  const joined = approved.filter(({ mustChangePassword }) => !mustChangePassword);
  const invited = approved.filter(({ mustChangePassword }) => mustChangePassword);
  const choices = [
    ...joined.map(({ id, name }) => ({ value: id, label: name })),
    ...invited.map(({ id, name }) => ({ value: id, label: `${name} (not logged in yet)` })),
  ];
  const unassigned = board.data?.tasks.filter(({ kind, status }) => kind === 'scheduled' && status === 'unassigned');
  const planned = preview.data?.rounds;
  // Those who are not needed come last.
  const rounds = useMemo(
    () => planned?.toSorted((a, b) => Number(!a.stops.length) - Number(!b.stops.length)),
    [planned],
  );

  function choose(change: { day?: string; agentIds?: string[] }): void {
    setDay(change.day ?? day);
    setAgentIds(change.agentIds ?? agentIds);
    preview.reset();
  }

  return (
    <Page
      wide
      title="Plan the day"
      description="Spread a day's scheduled tasks over your agents, and see the rounds before you assign them."
    >
      <Group align="end" gap="sm">
        <TextInput type="date" label="Day" value={day} onChange={(event) => choose({ day: event.target.value })} />
        <MultiSelect
          label="Agents"
          placeholder={agentIds.length > 0 ? undefined : 'Who is working?'}
          nothingFoundMessage="No approved agent to add"
          data={choices}
          value={agentIds}
          onChange={(chosen) => choose({ agentIds: chosen })}
          searchable
          hidePickedOptions
          limit={50}
          maxValues={MOST_AGENTS}
          flex="1 1 18rem"
        />
        <Button
          variant="default"
          disabled={joined.length === 0 || joined.length > MOST_AGENTS}
          onClick={() => choose({ agentIds: joined.map(({ id }) => id) })}
        >
          Everybody
        </Button>
        <Button
          variant={rounds ? 'default' : 'filled'}
          disabled={!day || agentIds.length === 0 || !unassigned?.length}
          loading={preview.isPending}
          onClick={() => preview.mutate({ body: { day, agentIds }, timeout: PLANNING_TIMEOUT })}
        >
          {rounds ? 'Plan again' : 'Plan rounds'}
        </Button>
      </Group>
      {invited.length > 0 && !rounds && (
        <Text size="sm" c="dimmed">
          “Everybody” leaves out {counted(invited.length, 'invited agent')}, not logged in yet.
        </Text>
      )}

      {rounds ? (
        <Rounds
          rounds={rounds}
          agents={agents}
          assigning={assign.isPending}
          onAssign={() =>
            assign.mutate({ body: { rounds: rounds.map(({ agentId, taskIds }) => ({ agentId, taskIds })) } })
          }
        />
      ) : (
        <Loaded query={board}>
          {() => <BeforePlanning tasks={unassigned?.length ?? 0} planning={preview.isPending} />}
        </Loaded>
      )}
    </Page>
  );
}

function BeforePlanning({ tasks, planning }: { tasks: number; planning: boolean }): ReactNode {
  if (tasks > 0) {
    return (
      <Empty icon={Route} title={`${counted(tasks, 'task')} to plan`}>
        {planning
          ? 'Working out the rounds. A thousand stops take a few seconds.'
          : 'Choose who is working, then plan the rounds.'}
      </Empty>
    );
  }
  const importTasks = (
    <Button component={Link} to="/import" variant="default">
      Import tasks
    </Button>
  );
  return (
    <Empty icon={CalendarCheck} title="Nothing to plan on this day" action={importTasks}>
      No scheduled task is without an agent. Choose another day, or bring in an order sheet.
    </Empty>
  );
}
