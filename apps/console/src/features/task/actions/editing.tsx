import type { OfficeTask } from '@field-agent/contract';
import { SimpleGrid, Text, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useSettings } from '../../../api/office.ts';
import { AmountInput } from '../../../ui/AmountInput.tsx';
import { changedValues } from '../../../ui/changed-values.ts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
import { Dialog } from '../../../ui/Dialog.tsx';
import { Loaded } from '../../../ui/Loaded.tsx';
import { AgentSelect } from '../form/AgentSelect.tsx';
import { EditTaskDialog } from '../form/EditTaskDialog.tsx';
import { NewTaskDialog } from '../form/NewTaskDialog.tsx';
import { fieldOf, type TaskForm, TimeField, useTaskForm } from '../form/TaskFields.tsx';
import { EMPTY_TASK, toTaskEdit } from '../form/values.ts';
import { useTask } from '../useTask.ts';
import { type ActionProps, nameOf, useBulk } from './useBulk.tsx';

export function EditDialog(props: ActionProps): ReactNode {
  const {
    tasks: [only, another],
    onClose,
  } = props;
  if (!only || another) return <EditManyDialog {...props} />;
  return (
    <WithWholeTask id={only.id} onClose={onClose}>
      {(task) => <EditTaskDialog task={task} onClose={onClose} />}
    </WithWholeTask>
  );
}

export function RetryDialog(props: ActionProps): ReactNode {
  const {
    tasks: [only, another],
    onClose,
  } = props;
  const navigate = useNavigate();
  if (!only || another) return <RetryManyDialog {...props} />;
  return (
    <WithWholeTask id={only.id} onClose={onClose}>
      {(task) => (
        <NewTaskDialog retryOf={task} onCreated={({ id }) => void navigate(`/tasks/${id}`)} onClose={onClose} />
      )}
    </WithWholeTask>
  );
}

type WholeTaskProps = { id: string; onClose: () => void; children: (task: OfficeTask) => ReactNode };

function WithWholeTask({ id, onClose, children }: WholeTaskProps): ReactNode {
  const query = useTask(id);
  if (query.data) return children(query.data);
  return (
    <Dialog title="Opening the task" onClose={onClose}>
      <Loaded query={query}>{children}</Loaded>
    </Dialog>
  );
}

function EditManyDialog(props: ActionProps): ReactNode {
  const { timeZone, currency } = useSettings();
  const form = useTaskForm(EMPTY_TASK, { hasStops: false });
  const bulk = useBulk(props, 'Edited');
  const save = form.onSubmit((values) => {
    const edit = toTaskEdit(changedValues(EMPTY_TASK, values), timeZone);
    bulk.mutate({ edit: edit.fee ? { ...edit, currency } : edit });
  });
  return (
    <ConfirmDialog
      title={`Edit ${nameOf(props.tasks)}`}
      confirmLabel="Save"
      pending={bulk.isPending}
      onConfirm={save}
      onClose={props.onClose}
    >
      <Text c="dimmed">What you leave empty stays as it is.</Text>
      <WindowFields form={form} />
      <AmountInput {...fieldOf(form, 'fee')} />
      <Textarea description="Replaces the notes that they have." {...fieldOf(form, 'dispatchNotes')} />
    </ConfirmDialog>
  );
}

function RetryManyDialog(props: ActionProps): ReactNode {
  const { timeZone } = useSettings();
  const form = useTaskForm(EMPTY_TASK, { hasStops: false });
  const bulk = useBulk(props, 'Retried');
  const retry = form.onSubmit(({ scheduledStart, scheduledEnd, agentId }) => {
    const kind = scheduledStart ? 'scheduled' : undefined;
    bulk.mutate({ retry: { ...toTaskEdit({ scheduledStart, scheduledEnd }, timeZone), kind, agentId } });
  });
  return (
    <ConfirmDialog
      title={`Try ${nameOf(props.tasks)} again`}
      confirmLabel="Create tasks"
      pending={bulk.isPending}
      onConfirm={retry}
      onClose={props.onClose}
    >
      <Text c="dimmed">Each becomes a new task with the same details. Without a window they start now.</Text>
      <WindowFields form={form} />
      <AgentSelect clearable onDemand={false} placeholder="Choose later" {...fieldOf(form, 'agentId')} />
    </ConfirmDialog>
  );
}

function WindowFields({ form }: { form: TaskForm }): ReactNode {
  const { scheduledStart, scheduledEnd } = form.getValues();
  const required = Boolean(scheduledStart || scheduledEnd);
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
      <TimeField form={form} field="scheduledStart" required={required} />
      <TimeField form={form} field="scheduledEnd" required={required} />
    </SimpleGrid>
  );
}
