import { localDate } from '@field-agent/domain';
import { Alert, Button, Group, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { counted, useFormat } from '../../ui/format.ts';
import { Section } from '../../ui/Page.tsx';
import { RowList, rowListsOf } from './RowList.tsx';
import type { ImportReply } from './use-import.ts';

const WHAT_TO_DO = {
  rejected: 'Mend these rows and import the whole sheet again. Nothing is added twice.',
  skipped: undefined,
  unlocated: 'These tasks were made, and their agents get directions by address. To set a pin, edit the task.',
};

export function ImportResult({ reply }: { reply: ImportReply }): ReactNode {
  const { timeZone } = useFormat();
  const [first] = reply.tasks;
  const made = reply.counts.tasks;
  return (
    <>
      <Alert icon={<CircleCheck />} title={`${counted(made, 'task')} imported`}>
        <Text size="sm">They are scheduled, and wait for an agent.</Text>
        <Group mt="sm" gap="xs">
          <Button
            component={Link}
            to={first ? `/plan?day=${localDate(Date.parse(first.scheduledStart), timeZone)}` : '/plan'}
            autoFocus
          >
            Plan the rounds
          </Button>
          <Button component={Link} to="/" variant="default">
            See the board
          </Button>
        </Group>
      </Alert>
      {rowListsOf(reply).map(({ name, title }) => (
        <Section key={name} title={title} description={WHAT_TO_DO[name]}>
          <RowList reply={reply} name={name} />
        </Section>
      ))}
    </>
  );
}
