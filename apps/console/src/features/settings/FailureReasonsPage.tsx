import { TEXT_LIMITS } from '@field-agent/domain';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { Page } from '../../ui/Page.tsx';
import { ListEditor } from './ListEditor.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { useSettingsForm } from './useSettingsForm.ts';

export function FailureReasonsPage(): ReactNode {
  const editing = useSettingsForm({ failureReasons: useSettings().failureReasons }, ({ failureReasons }) => ({
    failureReasons: [...new Set(failureReasons.map((reason) => reason.trim()).filter(Boolean))],
  }));
  const { form } = editing;
  return (
    <Page
      title="Failure reasons"
      description="An agent who marks a task failed picks one of these, or writes their own."
    >
      <SettingsForm {...editing}>
        <ListEditor
          form={form}
          path="failureReasons"
          noun="reason"
          most={30}
          whenEmpty="With none listed, agents write their own."
          newItem={() => ''}
        >
          {(index) => (
            <TextInput
              aria-label="Reason"
              maxLength={TEXT_LIMITS.line}
              {...form.getInputProps(`failureReasons.${index}`)}
            />
          )}
        </ListEditor>
      </SettingsForm>
    </Page>
  );
}
