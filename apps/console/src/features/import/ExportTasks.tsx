import { addDays, MINUTE } from '@field-agent/domain';
import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { call } from '../../api/client.ts';
import { download } from '../../api/download.ts';
import { useFormat } from '../../ui/format.ts';
import { Section } from '../../ui/Page.tsx';

async function exportTasks(query: { from: string; to: string }): Promise<void> {
  const reply = call('GET /office/tasks/export', { query, timeout: 10 * MINUTE });
  download(`tasks-${query.from}-to-${query.to}.csv`, reply);
  await Promise.allSettled([reply]);
}

export function ExportTasks(): ReactNode {
  const today = useFormat().today();
  const form = useForm({ initialValues: { from: addDays(today, -6), to: today } });
  return (
    <Section title="Export tasks" description="The tasks scheduled on these days, as a CSV file for a spreadsheet.">
      <form onSubmit={form.onSubmit(exportTasks)}>
        <Group align="end">
          <TextInput label="First day" type="date" required {...form.getInputProps('from')} />
          <TextInput label="Last day" type="date" required min={form.values.from} {...form.getInputProps('to')} />
          <Button type="submit" variant="default" loading={form.submitting} leftSection={<Download size={16} />}>
            Export CSV
          </Button>
        </Group>
      </form>
    </Section>
  );
}
