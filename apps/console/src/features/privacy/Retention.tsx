import { Select, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useSettings } from '../../api/office.ts';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { counted } from '../../ui/format.ts';
import { Section } from '../../ui/Page.tsx';

const USUAL_PERIODS = [7, 30, 90, 180, 365, 730];

export function Retention(): ReactNode {
  const { retentionDays } = useSettings();
  const [wanted, setWanted] = useState<number>();
  const save = useWrite('PATCH /office/settings', { onSuccess: () => setWanted(undefined) });
  const periods = [...new Set([...USUAL_PERIODS, ...(retentionDays ? [retentionDays] : [])])].sort((a, b) => a - b);
  return (
    <Section title="Retention">
      <Select
        label="Erase customers automatically"
        maw={360}
        allowDeselect={false}
        data={[
          { value: 'never', label: 'Never' },
          ...periods.map((days) => ({ value: String(days), label: `${counted(days, 'day')} after a task ends` })),
        ]}
        value={String(retentionDays ?? 'never')}
        onChange={(value) =>
          value === 'never' ? save.mutate({ body: { retentionDays: null } }) : setWanted(Number(value))
        }
      />
      {wanted !== undefined && (
        <ConfirmDialog
          danger
          title={`Erase customers after ${counted(wanted, 'day')}?`}
          confirmLabel="Start erasing"
          pending={save.isPending}
          onConfirm={() => save.mutate({ body: { retentionDays: wanted } })}
          onClose={() => setWanted(undefined)}
        >
          <Text>Tasks that ended longer ago lose their customer and their proof at once. This cannot be undone.</Text>
        </ConfirmDialog>
      )}
    </Section>
  );
}
