import { Alert, Stack, Tabs, Text } from '@mantine/core';
import { CircleHelp, Info, TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { RowList, rowListsOf } from './RowList.tsx';
import { TasksPreview } from './TasksPreview.tsx';
import type { ImportReply } from './use-import.ts';

/** What the reader made of the sheet. `children` are the controls that correct it. */
export function ReadingTabs({ reply, children }: { reply: ImportReply; children: ReactNode }): ReactNode {
  const { questions, notes, counts, columns } = reply;
  const lists = rowListsOf(reply);
  const [chosen, setChosen] = useState<string | null>(questions.length > 0 ? 'columns' : null);
  const offered = questions.length > 0 ? ['columns'] : ['tasks', 'columns', ...lists.map(({ name }) => name)];
  const tab = offered.find((name) => name === chosen) ?? (counts.tasks === 0 ? lists[0]?.name : null) ?? offered[0];
  const used = columns.filter(({ field }) => field !== 'ignore').length;
  const lines = (texts: string[]): ReactNode =>
    texts.map((text) => (
      <Text key={text} size="sm">
        {text}
      </Text>
    ));

  return (
    <Stack>
      {questions.length > 0 && (
        <Alert color="yellow" icon={<CircleHelp />} title="Your answer is needed below">
          {lines(questions.map(({ message }) => message))}
        </Alert>
      )}
      {notes.length > 0 && (
        <Alert color="blue" icon={<Info />} role="note">
          {lines(notes)}
        </Alert>
      )}
      <Tabs value={tab} onChange={setChosen} keepMounted={false}>
        <Tabs.List mb="sm">
          {questions.length === 0 && <Tabs.Tab value="tasks">Tasks ({counts.tasks.toLocaleString()})</Tabs.Tab>}
          <Tabs.Tab value="columns">{`Columns (${used} of ${columns.length})`}</Tabs.Tab>
          {lists.map(({ name, title }) => (
            <Tabs.Tab
              key={name}
              value={name}
              leftSection={name === 'rejected' && <TriangleAlert size={16} color="var(--mantine-color-error)" />}
            >
              {title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value="tasks">
          <TasksPreview reply={reply} />
        </Tabs.Panel>
        <Tabs.Panel value="columns">
          <Stack>{children}</Stack>
        </Tabs.Panel>
        {lists.map(({ name }) => (
          <Tabs.Panel key={name} value={name}>
            <RowList reply={reply} name={name} />
          </Tabs.Panel>
        ))}
      </Tabs>
    </Stack>
  );
}
