import type { BoardAgent, PlannedRound } from '@field-agent/contract';
import { Accordion, Alert, Badge, Button, ColorSwatch, Grid, Group, ScrollArea, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { counted, useFormat } from '../../ui/format.ts';
import { Section } from '../../ui/Page.tsx';
import { MAP_COLORS, type MapLine, type MapPin, StreetMap } from '../../ui/StreetMap.tsx';
import { StopList } from './StopList.tsx';

// No yellow or red, which mean that a person is needed.
const COLORS = [MAP_COLORS.green, MAP_COLORS.blue, '#7B3FA0', '#8A5A1E', '#0B7285', '#A61E6D', '#5C6F0F', '#3B3F8F'];
const HEIGHT = 'max(24rem, 100dvh - 24rem)';

type Props = { rounds: PlannedRound[]; agents: Map<string, BoardAgent>; assigning: boolean; onAssign: () => void };

const colorOf = (index: number): string => COLORS[index % COLORS.length] ?? MAP_COLORS.gray;
const kilometres = (metres: number): string =>
  `${(metres / 1000).toLocaleString(undefined, { maximumFractionDigits: 1 })} km`;
const lateIn = ({ stops }: PlannedRound): number => stops.filter(({ kind, late }) => kind === 'drop' && late).length;

export function Rounds({ rounds, agents, assigning, onAssign }: Props): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const drawn = useMemo(() => draw(rounds, openId), [rounds, openId]);
  const total = (count: (round: PlannedRound) => number): number =>
    rounds.reduce((sum, round) => sum + count(round), 0);
  const late = total(lateIn);
  const tasks = total((round) => round.taskIds.length);

  return (
    <Section
      title="Rounds"
      actions={
        <>
          <Text c="dimmed">{kilometres(total((round) => round.metres))} in straight lines</Text>
          <Button loading={assigning} disabled={tasks === 0} onClick={onAssign}>
            Assign {counted(tasks, 'task')}
          </Button>
        </>
      }
    >
      {late > 0 && (
        <Alert color="yellow" icon={<TriangleAlert />} py="xs">
          {counted(late, 'task')} would be late. Add agents or widen the windows, then plan again.
        </Alert>
      )}
      <Grid>
        <Grid.Col span={{ base: 12, md: 5 }}>
          <ScrollArea.Autosize mah={HEIGHT}>
            <Accordion value={openId} onChange={setOpenId} order={3}>
              {rounds.map((round, index) => (
                <Accordion.Item key={round.agentId} value={round.agentId}>
                  <Accordion.Control
                    icon={<ColorSwatch color={colorOf(index)} size={16} />}
                    disabled={round.stops.length === 0}
                  >
                    <RoundHeading round={round} name={agents.get(round.agentId)?.name} />
                  </Accordion.Control>
                  <Accordion.Panel>{round.agentId === openId && <StopList stops={round.stops} />}</Accordion.Panel>
                </Accordion.Item>
              ))}
            </Accordion>
          </ScrollArea.Autosize>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 7 }}>
          <StreetMap label="Map of the rounds" h={HEIGHT} frameKey={openId ?? ''} {...drawn} />
        </Grid.Col>
      </Grid>
    </Section>
  );
}

function RoundHeading({ round, name }: { round: PlannedRound; name: string | undefined }): ReactNode {
  const format = useFormat();
  const [first, last] = [round.stops[0], round.stops.at(-1)];
  const late = lateIn(round);
  return (
    <>
      <Group gap="xs">
        <Text fw={700}>{name}</Text>
        {late > 0 && <Badge color="red">{late} late</Badge>}
      </Group>
      <Text size="sm" c="dimmed">
        {first && last
          ? `${counted(round.stops.length, 'stop')}, ${kilometres(round.metres)}, ${format.time(first.expectedAt)} – ${format.time(last.expectedAt)}`
          : 'Not needed'}
      </Text>
    </>
  );
}

/** Every round, or only the open one, with its stops numbered. */
function draw(rounds: PlannedRound[], openId: string | null): { pins: MapPin[]; lines: MapLine[] } {
  const shown = rounds
    .map((round, index) => ({ ...round, color: colorOf(index) }))
    .filter(({ agentId }) => openId === null || agentId === openId);
  return {
    lines: shown.map(({ stops, color }) => ({ color, points: stops.flatMap(({ point }) => point ?? []) })),
    pins: shown.flatMap(({ stops, color }) =>
      stops.flatMap(({ taskId, kind, point, address }, index) =>
        point
          ? { ...point, id: `${taskId} ${kind}`, color, title: address, ...(openId && { text: `${index + 1}` }) }
          : [],
      ),
    ),
  };
}
