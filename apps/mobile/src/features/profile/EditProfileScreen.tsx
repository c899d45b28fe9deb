import type { Agent, ProfileEdit } from '@field-agent/contract';
import { TEXT_LIMITS, VEHICLE_TYPES } from '@field-agent/domain';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhone, useView } from '../../phone/context';
import { showDone } from '../../phone/errors';
import { Dropdown } from '../../ui/Dropdown';
import { goBack } from '../../ui/Screen';
import { FormField } from '../../ui/TextField';
import { changedAnswers, toFormAnswers } from '../forms/answers';
import { NameField } from '../forms/fields';
import { FormScreen } from '../forms/FormScreen';
import { PhotoField } from '../forms/PhotoField';
import { TemplateFields } from '../forms/TemplateFields';
import { pictureOf } from './Avatar';
import { vehicleLabel } from './wording';

export function EditProfileScreen(): ReactNode {
  const [opened] = useState(usePhone().view.agent);
  return opened ? <ProfileForm before={opened} /> : <Redirect href="/profile" />;
}

/** Saves only what differs from `before`, so an edit that waits offline never undoes one by the office. */
function ProfileForm({ before }: { before: Agent }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const [business] = useState(useView((view) => view.business()));
  const fields = business?.signupTemplate.fields ?? [];
  const { name, vehicleType, vehiclePlate, vehicleColour } = before;
  const defaultValues = {
    name,
    vehicleType,
    vehiclePlate,
    vehicleColour,
    picture: pictureOf(before),
    answers: toFormAnswers(fields, before.templateAnswers),
  };
  const form = useForm({ defaultValues });

  async function save({ picture, answers, ...plain }: typeof defaultValues): Promise<string | void> {
    const { templateAnswers, answerPhotos } = changedAnswers(fields, answers, before.templateAnswers);
    const changed = Object.entries(plain).filter(([key, value]) => value !== before[key as keyof typeof plain]);
    const edit: ProfileEdit = { ...Object.fromEntries(changed), templateAnswers };
    const photo = picture === defaultValues.picture ? undefined : picture;
    if (photo === '') edit.photoKey = null;

    const recorded = await phone.editProfile({ edit, photo: photo || undefined, answerPhotos });
    if (recorded.kind === 'refused') return t('Log in again to change your profile.');
    showDone(t('Profile saved.'));
    goBack();
  }

  return (
    <FormScreen form={form} title={t('Edit profile')} submitLabel={t('Save')} onSubmit={save} askBeforeLeaving>
      <Controller
        control={form.control}
        name="picture"
        render={({ field }) => (
          <PhotoField label={t('Profile picture')} value={field.value} onChange={field.onChange} />
        )}
      />
      <NameField />
      <Controller
        control={form.control}
        name="vehicleType"
        render={({ field }) => (
          <Dropdown
            label={t('Vehicle type')}
            options={VEHICLE_TYPES.map((value) => ({ value, label: vehicleLabel(t, value) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        name="vehiclePlate"
        label={t('Plate')}
        maxLength={TEXT_LIMITS.short}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField name="vehicleColour" label={t('Colour')} maxLength={TEXT_LIMITS.short} />
      {business && <TemplateFields business={business} />}
    </FormScreen>
  );
}
