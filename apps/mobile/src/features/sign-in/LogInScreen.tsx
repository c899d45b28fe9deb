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
  return (
    <FormScreen
      form={form}
      title={t('Log in')}
      submitLabel={t('Log in')}
      onSubmit={(body) => client('POST /auth/login', { body }).then(enter)}
    >
      <IdentifierField />
      <PasswordField label={t('Password')} />
      <View>
        <Button kind="quiet" label={t('Use a code instead')} onPress={() => goTo('/code')} />
        <Button kind="quiet" label={t('Forgot your password?')} onPress={() => goTo('/forgotten-password')} />
      </View>
    </FormScreen>
  );
}
