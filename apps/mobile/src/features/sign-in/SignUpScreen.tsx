import { isAcceptablePassword, parseIdentifier } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { FormField } from '../../ui/TextField';
import { useServer } from './useServer';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const server = useServer();
  const region = server.business?.region ?? '';
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: '', identifier: '', password: '', confirmation: '' },
  });
  const submit = handleSubmit(async ({ name, identifier, password }) => {
    const body = { name, password, [parseIdentifier(identifier, region)?.kind ?? 'email']: identifier };
    const message = await server.signIn((client) => client('POST /auth/signup', { body }));
    if (message) setError('root', { message });
  });

  return (
    <Screen
      title={t('Sign up')}
      footer={
        <Button
          kind="main"
          label={t('Create account')}
          busy={formState.isSubmitting}
          onPress={() => void submit().catch(reportError)}
        />
      }
    >
      {formState.errors.root?.message && <Banner tone="danger" text={formState.errors.root.message} />}
      <FormField
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== '' || t('Required') }}
        label={t('Name')}
        autoComplete="name"
      />
      <FormField
        control={control}
        name="identifier"
        rules={{
          validate: (typed) => Boolean(parseIdentifier(typed, region)) || t('Enter a valid email or mobile number'),
        }}
        label={t('Email or mobile number')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
      />
      <FormField
        control={control}
        name="password"
        rules={{
          validate: (typed) => isAcceptablePassword(typed) || t('At least 8 characters, with a letter and a digit'),
        }}
        label={t('Password')}
        hint={t('At least 8 characters, with a letter and a digit')}
        secureTextEntry
        autoComplete="new-password"
      />
      <FormField
        control={control}
        name="confirmation"
        rules={{ validate: (typed, { password }) => typed === password || t('The passwords do not match') }}
        label={t('Confirm password')}
        secureTextEntry
        autoComplete="new-password"
      />
    </Screen>
  );
}
