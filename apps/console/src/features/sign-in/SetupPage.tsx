import { CURRENCIES, REGIONS } from '@field-agent/domain';
import { Button, Fieldset, PasswordInput, Select, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { storeTokens } from '../../api/client.ts';
import { useWrite } from '../../api/queries.ts';
import { Entrance } from './Entrance.tsx';
import { PASSWORD_RULE } from './new-password.tsx';
import classes from './sign-in.module.css';

const browserTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const timeZones = [...new Set([browserTimeZone, ...Intl.supportedValuesOf('timeZone')])];
const regions = named(REGIONS, 'region');
const currencies = named(CURRENCIES, 'currency');

function named(codes: string[], type: 'region' | 'currency'): { value: string; label: string }[] {
  const names = new Intl.DisplayNames('en', { type });
  return codes
    .map((value) => ({ value, label: `${names.of(value)} (${value})` }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

export function SetupPage(): ReactNode {
  const token = useLocation().hash.slice(1);
  const navigate = useNavigate();
  const form = useForm({
    initialValues: {
      business: { name: '', timeZone: browserTimeZone, region: '', currency: '' },
      name: '',
      email: '',
      password: '',
    },
  });
  const setUp = useWrite('POST /office/setup', {
    form,
    onSuccess(tokens) {
      storeTokens(tokens);
      void navigate('/', { replace: true });
    },
  });

  const choice = { searchable: true, required: true, allowDeselect: false };
  return (
    <Entrance
      title="Set up your business"
      hint="You can change all of this later, under Settings."
      onSubmit={form.onSubmit((values) => setUp.mutate({ body: { ...values, token } }))}
    >
      <Fieldset variant="unstyled" classNames={{ legend: classes.legend }} legend="The business">
        <Stack gap="sm">
          <TextInput label="Business name" required {...form.getInputProps('business.name')} />
          <Select label="Time zone" data={timeZones} {...choice} {...form.getInputProps('business.timeZone')} />
          <Select
            label="Region"
            description="Phone numbers without a country code are read as this country's."
            data={regions}
            {...choice}
            {...form.getInputProps('business.region')}
          />
          <Select label="Currency" data={currencies} {...choice} {...form.getInputProps('business.currency')} />
        </Stack>
      </Fieldset>
      <Fieldset variant="unstyled" classNames={{ legend: classes.legend }} legend="Your owner's account">
        <Stack gap="sm">
          <TextInput label="Your name" autoComplete="name" required {...form.getInputProps('name')} />
          <TextInput label="Email" type="email" autoComplete="username" required {...form.getInputProps('email')} />
          <PasswordInput
            label="Password"
            description={PASSWORD_RULE}
            autoComplete="new-password"
            required
            {...form.getInputProps('password')}
          />
        </Stack>
      </Fieldset>
      <Button type="submit" size="md" loading={setUp.isPending}>
        Open the console
      </Button>
    </Entrance>
  );
}
