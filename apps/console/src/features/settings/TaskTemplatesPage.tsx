import type { TaskTemplate } from '@field-agent/contract';
import { Checkbox, Fieldset, Group, Stack, Text, TextInput } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { AmountInput } from '../../ui/AmountInput.tsx';
import { Page } from '../../ui/Page.tsx';
import { FieldsEditor, tidyField } from './FieldsEditor.tsx';
import { ListEditor } from './ListEditor.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { useSettingsForm } from './useSettingsForm.ts';

const RULES = {
  photo: 'A photo',
  signature: 'A signature',
  recipientName: 'Who received it',
  pin: "The customer's PIN",
  scan: 'Barcode scans',
};
const NO_RULES = { photo: false, signature: false, recipientName: false, pin: false, scan: false, fields: [] };

const withRules = (template: TaskTemplate): TaskTemplate => ({
  ...template,
  requires: { ...NO_RULES, ...template.requires },
});
const newTemplate = (): TaskTemplate => withRules({ id: randomId('template-'), name: '', serviceVisit: false });

export function TaskTemplatesPage(): ReactNode {
  const { taskTemplates: stored, sendTrackingLinks } = useSettings();
  const editing = useSettingsForm({ taskTemplates: stored.map(withRules) }, ({ taskTemplates }) => ({
    taskTemplates: taskTemplates.map((each) => ({
      ...each,
      baseFee: each.baseFee || undefined,
      feePerKm: each.feePerKm || undefined,
      requires: { ...each.requires, fields: each.requires?.fields?.map(tidyField) },
    })),
  }));
  const { form } = editing;
  return (
    <Page
      title="Task templates"
      description="The kinds of work that you do. A task that comes without a fee pays the base, plus the rate for the straight line from pickup to drop. A service visit's steps read arrived, work started, work done. A change applies to tasks that are offered from then on."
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
            <Stack gap="sm">
              <Group align="start" gap="sm">
                <TextInput
                  flex="1 1 11rem"
                  label="Name"
                  required
                  {...form.getInputProps(`taskTemplates.${index}.name`)}
                />
                <AmountInput w="8.5rem" label="Base fee" {...form.getInputProps(`taskTemplates.${index}.baseFee`)} />
                <AmountInput
                  w="8.5rem"
                  label="Plus per km"
                  {...form.getInputProps(`taskTemplates.${index}.feePerKm`)}
                />
                <Checkbox
                  mt={{ sm: 33 }}
                  label="Service visit"
                  {...form.getInputProps(`taskTemplates.${index}.serviceVisit`, { type: 'checkbox' })}
                />
              </Group>
              <Fieldset legend="Proof that it requires">
                <Stack gap="sm">
                  <Group gap="0.5rem 1.25rem">
                    {Object.entries(RULES).map(([rule, label]) => (
                      <Checkbox
                        key={rule}
                        label={label}
                        {...form.getInputProps(`taskTemplates.${index}.requires.${rule}`, { type: 'checkbox' })}
                      />
                    ))}
                  </Group>
                  {form.getValues().taskTemplates[index]?.requires?.pin && !sendTrackingLinks && (
                    <Text size="sm">
                      The PIN is on the customer's tracking page. Turn on tracking links under Dispatch, or pass each
                      link on yourself.
                    </Text>
                  )}
                  <FieldsEditor
                    form={form}
                    path={`taskTemplates.${index}.requires.fields`}
                    whenEmpty="It asks no questions of your own."
                  />
                </Stack>
              </Fieldset>
            </Stack>
          )}
        </ListEditor>
      </SettingsForm>
    </Page>
  );
}
