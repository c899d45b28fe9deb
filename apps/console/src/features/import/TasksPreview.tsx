import { cashDue, type CashTask } from '@field-agent/domain';
import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Empty } from '../../ui/Empty.tsx';
import { counted, useFormat } from '../../ui/format.ts';
import type { ImportReply } from './use-import.ts';

function twoLines(main: string, quiet: (string | null)[]): ReactNode {
  return (
    <>
      {main}
      <Text size="xs" c="dimmed" lineClamp={3} style={{ whiteSpace: 'pre-line' }}>
        {quiet.filter(Boolean).join('\n')}
      </Text>
    </>
  );
}

export function TasksPreview({ reply: { tasks, counts } }: { reply: ImportReply }): ReactNode {
  const format = useFormat();
  function cashOf(task: CashTask): string {
    const due = cashDue(task);
    return due ? format.money(due) : 'None';
  }
  if (tasks.length === 0) return <Empty title="No new tasks">The other tabs say what became of each row.</Empty>;
  const hasCash = tasks.some(cashDue);
  return (
    <Table
      style={{ overflowWrap: 'anywhere' }}
      styles={{ td: { verticalAlign: 'top' }, th: { whiteSpace: 'nowrap' } }}
      data={{
        caption:
          counts.tasks > tasks.length ? `The first ${tasks.length} of ${counted(counts.tasks, 'task')}` : undefined,
        head: ['Row', 'Customer', 'Address', 'Time window', "Agent's fee", ...(hasCash ? ['Cash to collect'] : [])],
        body: tasks.map((task) => [
          task.row,
          twoLines(task.customerName, [task.customerPhone, task.externalId]),
          twoLines(task.customerAddress || `${task.dropLat}, ${task.dropLng}`, [
            task.pickupAddress && `From ${task.pickupAddress}`,
            task.dispatchNotes,
          ]),
          format.window(task.scheduledStart, task.scheduledEnd),
          format.money({ amount: task.fee, currency: task.currency }),
          ...(hasCash ? [cashOf(task)] : []),
        ]),
      }}
    />
  );
}
