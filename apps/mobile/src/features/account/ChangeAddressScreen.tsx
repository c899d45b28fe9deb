import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhone, useView } from '../../phone/context';
import { explainFailure, showDone } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CodeField, IdentifierField } from '../forms/fields';
import { FormScreen } from '../forms/FormScreen';

const BLANK = { identifier: '', code: '' };

export function ChangeAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const region = useView((view) => view.business()?.region);
  const form = useForm({ defaultValues: BLANK });
  const [sentTo, setSentTo] = useState<string>();

  async function send({ identifier }: typeof BLANK): Promise<string | void> {
    const result = await phone.call('POST /me/identifier', { body: { identifier } });
    if (result.kind === 'ok') return setSentTo(identifier);
    return result.kind === 'refused' && result.problem.code === 'account_exists'
      ? t('An account already uses this email or number.')
      : explainFailure(result);
  }

  async function confirm({ code }: typeof BLANK): Promise<string | void> {
    const result = await phone.call('POST /me/identifier/confirm', { body: { code } });
    if (result.kind !== 'ok') return explainFailure(result);
    await phone.sync();
    showDone(t('Contact details changed.'));
    goBack();
  }

  function startAgain(): void {
    form.reset({ ...BLANK, identifier: sentTo });
    setSentTo(undefined);
  }

  return (
    <FormScreen
      form={form}
      title={t('Email or number')}
      submitLabel={sentTo ? t('Confirm') : t('Send me a code')}
      onSubmit={sentTo ? confirm : send}
    >
      {sentTo ? (
        <>
          <Banner tone="info" text={t('A code is on its way to {{address}}.', { address: sentTo })} />
          <CodeField />
          <Button kind="quiet" label={t('No code? Start again')} onPress={startAgain} />
        </>
      ) : (
        <>
          <IdentifierField label={t('New email or mobile number')} region={region} />
          <Text colour="quiet">{t('It changes once you have entered the code that is sent to it.')}</Text>
        </>
      )}
    </FormScreen>
  );
}
