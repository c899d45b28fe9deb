import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { FormField } from '../../ui/TextField';
import { useServer } from './useServer';

export function LogInScreen(): ReactNode {
  const { t } = useTranslation();
  const server = useServer();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { identifier: '', password: '' } });
  const submit = handleSubmit(async (body) => {
    const message = await server.signIn((client) => client('POST /auth/login', { body }));
    if (message) setError('root', { message });
  });

  return (
    <Screen
      title={t('Log in')}
      footer={
        <Button
          kind="main"
          label={t('Log in')}
          busy={formState.isSubmitting}
          onPress={() => void submit().catch(reportError)}
        />
      }
    >
      {formState.errors.root?.message && <Banner tone="danger" text={formState.errors.root.message} />}
      <FormField
        control={control}
        name="identifier"
        rules={{ required: t('Required') }}
        label={t('Email or mobile number')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
      />
      <FormField
        control={control}
        name="password"
        rules={{ required: t('Required') }}
        label={t('Password')}
        secureTextEntry
        autoComplete="current-password"
      />
    </Screen>
  );
}
