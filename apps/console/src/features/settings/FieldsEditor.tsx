import type { TemplateField } from '@field-agent/domain';
import { Checkbox, Group, NativeSelect, Stack, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ListEditor } from './ListEditor.tsx';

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

export function tidyField(field: TemplateField): TemplateField {
  const options = field.type === 'dropdown' ? field.options?.map((option) => option.trim()).filter(Boolean) : [];
  return { ...field, options: [...new Set(options)] };
}

type Props<Values> = { form: UseFormReturnType<Values>; path: string; whenEmpty: string };

/** The owner's own questions, at sign-up or at a door. */
export function FieldsEditor<Values>({ form, path, whenEmpty }: Props<Values>): ReactNode {
  const fields = form.getInputProps(path).value as TemplateField[];
  return (
    <ListEditor form={form} path={path} noun="question" most={50} whenEmpty={whenEmpty} newItem={newField}>
      {(index) => (
        <Stack gap="sm" pb={8}>
          <Group align="start" gap="sm">
            <TextInput flex="1 1 10rem" label="Label" required {...form.getInputProps(`${path}.${index}.label`)} />
            <NativeSelect label="Answer" data={TYPES} {...form.getInputProps(`${path}.${index}.type`)} />
          </Group>
          {fields[index]?.type === 'dropdown' && (
            <Textarea
              label="Choices, one on each line"
              required
              autosize
              minRows={2}
              maxRows={10}
              error={form.errors[`${path}.${index}.options`]}
              value={fields[index].options?.join('\n')}
              onChange={({ currentTarget }) =>
                form.getInputProps(`${path}.${index}.options`).onChange(currentTarget.value.split('\n'))
              }
            />
          )}
          <Checkbox label="Required" {...form.getInputProps(`${path}.${index}.required`, { type: 'checkbox' })} />
        </Stack>
      )}
    </ListEditor>
  );
}
