import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhone } from '../../phone/context';
import { Button } from '../../ui/Button';
import { IdentifierField, PasswordField } from '../forms/fields';
import { FormScreen } from '../forms/FormScreen';
import { useSignIn } from './useSignIn';

export function LogInScreen(): ReactNode {
  const { t } = useTranslation();
  const { client, enter } = useSignIn();
  const known = usePhone().view.agent();
  const form = useForm({ defaultValues: { identifier: known?.email ?? known?.phone ?? '', password: '' } });
  const goTo = (pathname: string): void =>
    router.push({ pathname, params: { identifier: form.getValues('identifier') } });

  async function logIn(body: { identifier: string; password: string }): Promise<string | void> {
    const result = await client('POST /auth/login', { body });
    // Someone else on the same Wi-Fi can have used up the tries.
    if (result.kind === 'refused' && result.problem.code === 'rate_limited')
      return t('Too many tries. Log in with a code, or use another network.');
    return enter(result);
  }

  return (
    <FormScreen form={form} title={t('Log in')} submitLabel={t('Log in')} onSubmit={logIn}>
      <IdentifierField />
      <PasswordField label={t('Password')} />
      <View>
        <Button kind="quiet" label={t('Use a code instead')} onPress={() => goTo('/code')} />
        <Button kind="quiet" label={t('Forgot your password?')} onPress={() => goTo('/forgotten-password')} />
      </View>
    </FormScreen>
  );
}
