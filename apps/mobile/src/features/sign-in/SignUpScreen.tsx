import type { Business } from '@field-agent/contract';
import { parseIdentifier } from '@field-agent/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhone } from '../../phone/context';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';
import { changedAnswers, toFormAnswers } from '../forms/answers';
import { IdentifierField, NameField, NewPasswordFields } from '../forms/fields';
import { FormScreen } from '../forms/FormScreen';
import { TemplateFields } from '../forms/TemplateFields';
import { useBusiness, useSignIn } from './useSignIn';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { business, failure, retry } = useBusiness();
  if (business) return <SignUpForm business={business} />;
  return (
    <Screen title={t('Sign up')} footer={failure && <Button kind="main" label={t('Try again')} onPress={retry} />}>
      {failure ? <Empty glyph={CloudOff} text={failure} /> : <Empty text={t('Loading the form…')} />}
    </Screen>
  );
}

function SignUpForm({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const { client, enter } = useSignIn();
  const { fields } = business.signupTemplate;
  const blank = { name: '', identifier: '', newPassword: '', confirmation: '', answers: toFormAnswers(fields, {}) };
  const form = useForm({ defaultValues: blank });

  async function signUp({ name, identifier, newPassword, answers }: typeof blank): Promise<string | void> {
    const { templateAnswers, answerPhotos } = changedAnswers(fields, answers);
    const kind = parseIdentifier(identifier, business.region)?.kind ?? 'email';
    const failure = await enter(
      await client('POST /auth/signup', { body: { name, [kind]: identifier, password: newPassword, templateAnswers } }),
    );
    // An upload needs an account, so the photos follow.
    if (!failure && Object.keys(answerPhotos).length > 0) await phone.editProfile({ edit: {}, answerPhotos });
    return failure;
  }

  return (
    <FormScreen form={form} title={t('Sign up')} submitLabel={t('Create account')} onSubmit={signUp} askBeforeLeaving>
      <NameField />
      <IdentifierField region={business.region} />
      <NewPasswordFields label={t('Password')} />
      <TemplateFields business={business} />
    </FormScreen>
  );
}
