import { SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { Page, Section } from '../../ui/Page.tsx';
import { BusinessFields } from './BusinessFields.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { useSettingsForm } from './useSettingsForm.ts';

export function BusinessPage(): ReactNode {
  const { name, timeZone, region, currency, support } = useSettings();
  const editing = useSettingsForm({ name, timeZone, region, currency, support }, (values) => values);
  const inputOf = editing.form.getInputProps;
  return (
    <Page title="Business">
      <SettingsForm {...editing}>
        <Section
          title="Basics"
          description="The console shows every time in this zone. A new currency applies to new tasks only."
        >
          <BusinessFields inputOf={inputOf} />
        </Section>
        <Section title="Support details" description="Agents find these under Contact us. An empty one is hidden.">
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <TextInput label="Support phone" type="tel" {...inputOf('support.phone')} />
            <TextInput label="Support email" type="email" {...inputOf('support.email')} />
          </SimpleGrid>
          <TextInput label="Address" {...inputOf('support.address')} />
          <TextInput label="Website" inputMode="url" {...inputOf('support.website')} />
        </Section>
      </SettingsForm>
    </Page>
  );
}
