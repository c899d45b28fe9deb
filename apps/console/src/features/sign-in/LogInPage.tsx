import { Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { storeTokens } from '../../api/client.ts';
import { useWrite } from '../../api/queries.ts';
import { Entrance } from './Entrance.tsx';

export function LogInPage(): ReactNode {
  const form = useForm({ initialValues: { identifier: '', password: '' } });
  const logIn = useWrite('POST /office/login', { form, onSuccess: storeTokens });
  return (
    <Entrance title="Log in to the console" onSubmit={form.onSubmit((body) => logIn.mutate({ body }))}>
      <TextInput label="Email" type="email" autoComplete="username" required {...form.getInputProps('identifier')} />
      <PasswordInput label="Password" autoComplete="current-password" required {...form.getInputProps('password')} />
      <Button type="submit" size="md" loading={logIn.isPending}>
        Log in
      </Button>
      <Text size="sm" c="dimmed">
        First time here? Open the set-up link that the server printed when it started.
      </Text>
    </Entrance>
  );
}
