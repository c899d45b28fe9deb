import type { OfficeTask } from '@field-agent/contract';
import { Alert } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { type ApiError, call } from '../../../api/client.ts';
import { useSettings } from '../../../api/office.ts';
import { useWrite } from '../../../api/queries.ts';
import { changedValues } from '../../../ui/changed-values.ts';
import { Facts } from '../../../ui/Facts.tsx';
import { FormDialog } from './FormDialog.tsx';
import { StopFields, useTaskForm, WorkFields } from './TaskFields.tsx';
import { LABELS, type TaskValues, toTaskEdit, valuesOf } from './values.ts';

export function EditTaskDialog({ task, onClose }: { task: OfficeTask; onClose: () => void }): ReactNode {
  const { timeZone } = useSettings();
  // The task as the form was filled from it. Live updates must not move this, or a stale edit would pass as fresh.
  const [seen, setSeen] = useState(task);
  const [theirChanges, setTheirChanges] = useState<Partial<TaskValues>>();
  const seenValues = valuesOf(seen, timeZone);
  const form = useTaskForm(seenValues);
  const edit = useWrite('PATCH /office/tasks/{id}', { form, onSuccess: onClose });
  const params = { id: task.id };

  async function catchUp({ problem }: ApiError): Promise<void> {
    if (problem?.code !== 'stale_edit') return;
    // If this fails too, the next save is refused as stale again, and comes back here.
    const fresh = await call('GET /office/tasks/{id}', { params }).catch(() => undefined);
    if (!fresh) return;
    const freshValues = valuesOf(fresh, timeZone);
    form.setValues({ ...freshValues, ...changedValues(seenValues, form.getValues()) });
    setTheirChanges(changedValues(seenValues, freshValues));
    setSeen(fresh);
  }

  function save(values: TaskValues): void {
    const body = { ...toTaskEdit(changedValues(seenValues, values), timeZone), revision: seen.revision };
    edit.mutate({ params, body }, { onError: (error) => void catchUp(error) });
  }

  return (
    <FormDialog
      title={`Edit ${task.serviceCode}`}
      submitLabel="Save"
      form={form}
      pending={edit.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <StopFields form={form} />
      <WorkFields
        form={form}
        isNew={false}
        currency={seen.currency}
        cashCurrency={seen.cashCurrency}
        isFeeFixed={task.status !== 'unassigned' && task.status !== 'assigned'}
      />
      {theirChanges && (
        <Alert color="yellow" icon={<TriangleAlert />} title="Not saved: somebody else edited this task first">
          The form now holds your changes on top of theirs. Check it and save again. They set:
          <Facts facts={spellOut(theirChanges)} />
        </Alert>
      )}
    </FormDialog>
  );
}

function spellOut(values: Partial<TaskValues>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      LABELS[field as keyof TaskValues],
      (typeof value === 'object' ? value?.address : value.replace(/(?<=^\d{4}-\d\d-\d\d)T/, ' ')) || 'Nothing',
    ]),
  );
}
