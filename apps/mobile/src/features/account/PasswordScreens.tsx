import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhone } from '../../phone/context';
import { explainSignInFailure, reportError, showDone } from '../../phone/errors';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NewPasswordFields, PasswordField } from '../forms/fields';
import { FormScreen } from '../forms/FormScreen';

const BLANK = { password: '', newPassword: '', confirmation: '' };

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const form = useForm({ defaultValues: BLANK });

  async function change({ password, newPassword }: typeof BLANK): Promise<string | void> {
    const result = await phone.call('POST /auth/password', { body: { currentPassword: password, newPassword } });
    if (result.kind === 'refused' && result.problem.code === 'wrong_password') {
      return form.setError('password', { message: t('This is not your current password') }, { shouldFocus: true });
    }
    if (result.kind !== 'ok') return explainSignInFailure(result);
    showDone(t('Password changed.'));
    goBack();
  }

  return (
    <FormScreen form={form} title={t('Change password')} submitLabel={t('Save')} onSubmit={change}>
      <PasswordField label={t('Current password')} />
      <NewPasswordFields label={t('New password')} />
      <Text colour="quiet">{t('Any other phone that uses your account is signed out.')}</Text>
    </FormScreen>
  );
}

/** An invite's password has passed through other hands, so it opens nothing but this screen. */
export function FirstPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const form = useForm({ defaultValues: BLANK });

  async function choose({ newPassword }: typeof BLANK): Promise<string | void> {
    const result = await phone.call('POST /auth/password', { body: { newPassword } });
    // The sync brings the news that lets the agent in, also when the reply above was lost.
    phone.resume();
    await phone.sync();
    if (result.kind !== 'ok') return explainSignInFailure(result);
  }

  return (
    <FormScreen form={form} title={t('Choose your password')} leading="none" submitLabel={t('Save')} onSubmit={choose}>
      <Text>{t('The password in your invite was only for getting in. Choose one that only you know.')}</Text>
      <NewPasswordFields label={t('New password')} />
      <Button kind="quiet" label={t('Sign out')} onPress={() => void phone.signOut().catch(reportError)} />
    </FormScreen>
  );
}
