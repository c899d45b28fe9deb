import type { Tokens } from '@field-agent/contract';
import { Alert, Anchor, Button, Code, PasswordInput, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call, storeTokens } from '../../api/client.ts';
import { useWrite } from '../../api/queries.ts';
import { Entrance } from './Entrance.tsx';
import { NewPasswordFields, usePasswordForm } from './new-password.tsx';

export function LogInPage(): ReactNode {
  const form = useForm({ initialValues: { identifier: '', password: '' } });
  const logIn = useMutation({
    mutationFn: (body: typeof form.values) => call('POST /office/login', { body }),
    onSuccess({ mustChangePassword, ...tokens }) {
      if (!mustChangePassword) storeTokens(tokens);
    },
  });
  if (logIn.data?.mustChangePassword) return <FirstPassword tokens={logIn.data} />;

  return (
    <Entrance
      title="Log in to the console"
      hint="For owners and dispatchers."
      onSubmit={form.onSubmit((body) => logIn.mutate(body))}
    >
      {logIn.error && <Alert color="red" title={logIn.error.message} />}
      <TextInput
        label="Email"
        type="email"
        autoComplete="username"
        required
        autoFocus
        {...form.getInputProps('identifier')}
      />
      <PasswordInput label="Password" autoComplete="current-password" required {...form.getInputProps('password')} />
      <Button type="submit" size="md" loading={logIn.isPending}>
        Log in
      </Button>
      <Text size="sm" c="dimmed">
        Forgot your password? An owner can invite you again, or run <Code>field-agent reset-password</Code> on the
        server.
      </Text>
      <Text size="sm" c="dimmed">
        First time here? Open the set-up link that the server printed when it started. Agents log in to{' '}
        <Anchor href="/install" inherit>
          the app
        </Anchor>
        .
      </Text>
    </Entrance>
  );
}

function FirstPassword({ tokens }: { tokens: Tokens }): ReactNode {
  const form = usePasswordForm();
  const change = useWrite('POST /auth/password', { form, onSuccess: () => storeTokens(tokens) });
  return (
    <Entrance
      title="Choose your password"
      hint="It replaces the one that you were given."
      onSubmit={form.onSubmit(({ newPassword }) => change.mutate({ body: { newPassword }, token: tokens.accessToken }))}
    >
      <NewPasswordFields form={form} />
      <Button type="submit" size="md" loading={change.isPending}>
        Open the console
      </Button>
    </Entrance>
  );
}
