import { Button, Stack, Table } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import type { ImportReply } from './use-import.ts';

const ROWS_AT_A_TIME = 100;

const LISTS = {
  rejected: { title: 'Rejected', head: ['Row', 'Column', 'Cause'] },
  skipped: { title: 'Skipped', head: ['Row', 'Reason'] },
  unlocated: { title: 'Without a pin', head: ['Row', 'Address', 'Reason'] },
};
type ListName = keyof typeof LISTS;

/** The lists that have something in them. */
export function rowListsOf({ counts }: ImportReply): { name: ListName; title: string }[] {
  return (Object.keys(LISTS) as ListName[])
    .filter((name) => counts[name] > 0)
    .map((name) => ({ name, title: `${LISTS[name].title} (${counts[name].toLocaleString()})` }));
}

export function RowList({ reply, name }: { reply: ImportReply; name: ListName }): ReactNode {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const rows: { row: number; column?: string; address?: string; message: string }[] = reply[name];
  const body = rows
    .slice(0, shown)
    .map(({ row, column, address, message }) => [row, column ?? address, message].filter((cell) => cell !== undefined));
  return (
    <Stack align="start">
      <Table data={{ head: LISTS[name].head, body }} />
      {rows.length > shown && (
        <Button variant="default" onClick={() => setShown(shown + ROWS_AT_A_TIME)}>
          Show more
        </Button>
      )}
    </Stack>
  );
}
