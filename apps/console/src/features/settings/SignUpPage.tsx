import { Box, Group } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { useWrite } from '../../api/queries.ts';
import { Page } from '../../ui/Page.tsx';
import { FieldsEditor, tidyField } from './FieldsEditor.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { SignUpPreview } from './SignUpPreview.tsx';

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
            save={(values) =>
              write.mutateAsync({ body: { name: name || 'Sign-up', fields: values.fields.map(tidyField) } })
            }
          >
            <FieldsEditor
              form={form}
              path="fields"
              whenEmpty="Sign-up asks only for a name, an email or number, and a password."
            />
          </SettingsForm>
        </Box>
        <SignUpPreview fields={fields.map(tidyField)} />
      </Group>
    </Page>
  );
}
