import type { Merchant, OfficeTask } from '@field-agent/contract';
import { randomId } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useSettings } from '../../../api/office.ts';
import { useWrite } from '../../../api/queries.ts';
import { changedValues } from '../../../ui/changed-values.ts';
import { FormDialog } from './FormDialog.tsx';
import { StopFields, useTaskForm, WorkFields } from './TaskFields.tsx';
import { retryValuesOf, type TaskValues, toNewTask, usualValues } from './values.ts';

type Props = {
  retryOf?: OfficeTask;
  merchants?: Merchant[];
  onCreated: (task: OfficeTask) => void;
  onClose: () => void;
};

export function NewTaskDialog({ retryOf, merchants = [], onCreated, onClose }: Props): ReactNode {
  const { timeZone, taskTemplates } = useSettings();
  const templateId = taskTemplates.find(({ id }) => id === retryOf?.templateId)?.id ?? null;
  const form = useTaskForm(
    retryOf ? { ...retryValuesOf(retryOf, timeZone), templateId } : usualValues(taskTemplates, merchants),
  );
  // So that pressing the button again after a lost reply makes no second task.
  const [actionId] = useState(() => randomId(`${Date.now()}-`));
  function onSuccess(task: OfficeTask): void {
    onClose();
    onCreated(task);
  }
  const create = useWrite('POST /office/tasks', { form, onSuccess });
  const retry = useWrite('POST /office/tasks/{id}/retry', { form, onSuccess });

  function submit(values: TaskValues): void {
    if (!retryOf) return create.mutate({ body: { ...toNewTask(values, timeZone), actionId } });
    // The server fills in the rest from what it knows by then, such as cash that an agent has just reported.
    const changes = { ...changedValues(form.getInitialValues(), values), kind: values.kind };
    retry.mutate({ params: { id: retryOf.id }, body: toNewTask(changes, timeZone) });
  }

  return (
    <FormDialog
      title={retryOf ? `Try ${retryOf.serviceCode} again` : 'New task'}
      submitLabel="Create task"
      form={form}
      pending={create.isPending || retry.isPending}
      onSubmit={submit}
      onClose={onClose}
    >
      <StopFields form={form} />
      <WorkFields form={form} isNew currency={retryOf?.currency} cashCurrency={retryOf?.cashCurrency} />
    </FormDialog>
  );
}
