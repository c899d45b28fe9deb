import type { TemplateField } from '@field-agent/domain';
import { Box, Checkbox, Group, NativeSelect, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { useWrite } from '../../api/queries.ts';
import { Page } from '../../ui/Page.tsx';
import { ListEditor } from './ListEditor.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { SignUpPreview } from './SignUpPreview.tsx';

const TYPE_NAMES: Record<TemplateField['type'], string> = {
  text: 'Text',
  number: 'Number',
  phone: 'Phone number',
  dropdown: 'Dropdown',
  photo: 'Photo',
};
const TYPES = Object.entries(TYPE_NAMES).map(([value, label]) => ({ value, label }));

// Answers are stored by key, so a question keeps its answers when it is reworded or moved.
const newField = (): TemplateField => ({
  key: randomId('field-'),
  label: '',
  type: 'text',
  required: false,
  options: [],
});

function tidy(field: TemplateField): TemplateField {
  const options = field.type === 'dropdown' ? field.options?.map((option) => option.trim()).filter(Boolean) : [];
  return { ...field, options: [...new Set(options)] };
}

export function SignUpPage(): ReactNode {
  const { name, fields: storedFields } = useSettings().signupTemplate;
  const stored = { fields: storedFields };
  const form = useForm({ initialValues: stored });
  const write = useWrite('PUT /office/signup-template', { form });
  const { fields } = form.getValues();

  return (
    <Page
      title="Sign-up template"
      description="What you ask of agents when they sign up. You see their answers before you approve them."
    >
      <Group align="start" gap={48}>
        <Box flex="0 1 36rem" miw={0}>
          <SettingsForm
            form={form}
            stored={stored}
            save={(values) => write.mutateAsync({ body: { name: name || 'Sign-up', fields: values.fields.map(tidy) } })}
          >
            <ListEditor
              form={form}
              path="fields"
              noun="question"
              most={50}
              whenEmpty="Sign-up asks only for a name, an email or number, and a password."
              newItem={newField}
            >
              {(index) => (
                <Stack gap="sm" pb={8}>
                  <Group align="start" gap="sm">
                    <TextInput
                      flex="1 1 10rem"
                      label="Label"
                      required
                      {...form.getInputProps(`fields.${index}.label`)}
                    />
                    <NativeSelect label="Answer" data={TYPES} {...form.getInputProps(`fields.${index}.type`)} />
                  </Group>
                  {fields[index]?.type === 'dropdown' && (
                    <Textarea
                      label="Choices, one on each line"
                      required
                      autosize
                      minRows={2}
                      maxRows={10}
                      error={form.errors[`fields.${index}.options`]}
                      value={fields[index].options?.join('\n')}
                      onChange={({ currentTarget }) =>
                        form.setFieldValue(`fields.${index}.options`, currentTarget.value.split('\n'))
                      }
                    />
                  )}
                  <Checkbox
                    label="Required"
                    {...form.getInputProps(`fields.${index}.required`, { type: 'checkbox' })}
                  />
                </Stack>
              )}
            </ListEditor>
          </SettingsForm>
        </Box>
        <SignUpPreview fields={fields.map(tidy)} />
      </Group>
    </Page>
  );
}
