import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState, useTransition } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { explainSignInFailure } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CodeField, IdentifierField, NewPasswordFields } from '../forms/fields';
import { FormScreen } from '../forms/FormScreen';
import { useSignIn } from './useSignIn';

type Values = { identifier: string; code: string; newPassword: string; confirmation: string };

export function CodeLogInScreen(): ReactNode {
  const { t } = useTranslation();
  const { client, enter } = useSignIn();
  return (
    <CodeForm
      title={t('Log in with a code')}
      submitLabel={t('Log in')}
      onCode={({ identifier, code }) => client('POST /auth/login', { body: { identifier, code } }).then(enter)}
    />
  );
}

export function ForgottenPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { client, enter } = useSignIn();

  async function setPassword({ identifier, code, newPassword }: Values): Promise<string | void> {
    const changed = await client('POST /auth/password', { body: { identifier, code, newPassword } });
    // Tried either way: an earlier reply may have been lost after the code was spent.
    const login = await client('POST /auth/login', { body: { identifier, password: newPassword } });
    return login.kind !== 'ok' && changed.kind !== 'ok' ? explainSignInFailure(changed) : enter(login);
  }

  return (
    <CodeForm title={t('Forgotten password')} submitLabel={t('Save and log in')} onCode={setPassword}>
      <NewPasswordFields label={t('New password')} />
    </CodeForm>
  );
}

type Props = {
  title: string;
  submitLabel: string;
  onCode: (values: Values) => Promise<string | void>;
  children?: ReactNode;
};

/** Asks for a code to be sent, and then for that code. */
function CodeForm({ title, submitLabel, onCode, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { client } = useSignIn();
  const { identifier = '' } = useLocalSearchParams<{ identifier?: string }>();
  const form = useForm<Values>({ defaultValues: { identifier, code: '', newPassword: '', confirmation: '' } });
  const [source, setSource] = useState<'sent' | 'cannot_send' | 'at_hand'>();
  const [resending, startResending] = useTransition();

  async function send(): Promise<void> {
    const result = await client('POST /auth/code', { body: { identifier: form.getValues('identifier') } });
    if (result.kind !== 'ok') return form.setError('root', { message: explainSignInFailure(result) });
    form.clearErrors('root');
    setSource(result.value.channelReady ? 'sent' : 'cannot_send');
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={source ? submitLabel : t('Send me a code')}
      onSubmit={source ? onCode : send}
    >
      <IdentifierField />
      {source === 'sent' && <Banner tone="info" text={t('If that account exists, a code is on its way.')} />}
      {source === 'cannot_send' && (
        <Banner tone="warning" text={t('No code can be sent there. Ask your dispatcher for a sign-in code.')} />
      )}
      {source ? (
        <>
          <CodeField />
          {children}
          <Button kind="quiet" label={t('Send a new code')} busy={resending} onPress={() => startResending(send)} />
        </>
      ) : (
        <Button kind="quiet" label={t('I have a code')} onPress={() => setSource('at_hand')} />
      )}
    </FormScreen>
  );
}
