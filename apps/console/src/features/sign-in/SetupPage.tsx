import { Button, Fieldset, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { storeTokens } from '../../api/client.ts';
import { useWrite } from '../../api/queries.ts';
import { BusinessFields } from '../settings/BusinessFields.tsx';
import { Entrance } from './Entrance.tsx';
import { PASSWORD_RULE } from './new-password.tsx';
import classes from './sign-in.module.css';

const browserTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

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

  return (
    <Entrance
      title="Set up your business"
      hint="The details of the business can be changed later, under Settings."
      onSubmit={form.onSubmit((values) => setUp.mutate({ body: { ...values, token } }))}
    >
      <Fieldset variant="unstyled" classNames={{ legend: classes.legend }} legend="The business">
        <Stack gap="sm">
          <BusinessFields inputOf={(field) => form.getInputProps(`business.${field}`)} />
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
