import type { TaskTemplate } from '@field-agent/contract';
import { Checkbox, Group, TextInput } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { AmountInput } from '../../ui/AmountInput.tsx';
import { Page } from '../../ui/Page.tsx';
import { ListEditor } from './ListEditor.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { useSettingsForm } from './useSettingsForm.ts';

const newTemplate = (): TaskTemplate => ({ id: randomId('template-'), name: '', serviceVisit: false });

export function TaskTemplatesPage(): ReactNode {
  const editing = useSettingsForm({ taskTemplates: useSettings().taskTemplates }, ({ taskTemplates }) => ({
    taskTemplates: taskTemplates.map((each) => ({
      ...each,
      baseFee: each.baseFee || undefined,
      feePerKm: each.feePerKm || undefined,
    })),
  }));
  const { form } = editing;
  return (
    <Page
      title="Task templates"
      description="The kinds of work that you do. A task that comes without a fee pays the base, plus the rate for the straight line from pickup to drop. A service visit's steps read arrived, work started, work done."
    >
      <SettingsForm {...editing} maw="54rem">
        <ListEditor
          form={form}
          path="taskTemplates"
          noun="template"
          most={100}
          whenEmpty="There is none yet. Add one for each kind of work, such as parcels or repairs."
          newItem={newTemplate}
        >
          {(index) => (
            <Group align="start" gap="sm">
              <TextInput
                flex="1 1 11rem"
                label="Name"
                required
                {...form.getInputProps(`taskTemplates.${index}.name`)}
              />
              <AmountInput w="8.5rem" label="Base fee" {...form.getInputProps(`taskTemplates.${index}.baseFee`)} />
              <AmountInput w="8.5rem" label="Plus per km" {...form.getInputProps(`taskTemplates.${index}.feePerKm`)} />
              <Checkbox
                mt={{ sm: 33 }}
                label="Service visit"
                {...form.getInputProps(`taskTemplates.${index}.serviceVisit`, { type: 'checkbox' })}
              />
            </Group>
          )}
        </ListEditor>
      </SettingsForm>
    </Page>
  );
}
