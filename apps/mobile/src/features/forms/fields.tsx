import { isAcceptablePassword, parseIdentifier, TEXT_LIMITS } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n';
import { FormField } from '../../ui/TextField';
import { useSubmitKey } from './FormScreen';

const FILLED = { validate: (typed: string) => typed.trim() !== '' || i18n.t('Required') };

export function NameField(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="name"
      rules={FILLED}
      label={t('Name')}
      maxLength={TEXT_LIMITS.line}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

/** With a `region`, what is typed must be a valid address or number there. */
export function IdentifierField({ label, region }: { label?: string; region?: string }): ReactNode {
  const { t } = useTranslation();
  const valid = {
    validate: (typed: string) =>
      Boolean(parseIdentifier(typed, region ?? '')) || t('Enter a valid email or mobile number'),
  };
  return (
    <FormField
      name="identifier"
      rules={region ? valid : FILLED}
      label={label ?? t('Email or mobile number')}
      maxLength={TEXT_LIMITS.email}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
    />
  );
}

export function PasswordField({ label }: { label: string }): ReactNode {
  return (
    <FormField
      {...useSubmitKey()}
      name="password"
      rules={FILLED}
      label={label}
      secureTextEntry
      autoComplete="current-password"
    />
  );
}

/** Fills `newPassword` and `confirmation`. The new one must differ from the form's `password`, if it has one. */
export function NewPasswordFields({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const rule = t('At least 8 characters, with a letter and a digit');
  return (
    <>
      <FormField
        name="newPassword"
        rules={{
          deps: 'confirmation',
          validate: {
            acceptable: (typed: string) => isAcceptablePassword(typed) || rule,
            changed: (typed, { password }) =>
              typed !== password || t('The new password must differ from the current one'),
          },
        }}
        label={label}
        hint={rule}
        secureTextEntry
        autoComplete="new-password"
      />
      <FormField
        name="confirmation"
        rules={{ validate: (typed, { newPassword }) => typed === newPassword || t('The passwords do not match') }}
        label={t('Confirm password')}
        secureTextEntry
        autoComplete="new-password"
      />
    </>
  );
}

export function CodeField(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      {...useSubmitKey()}
      name="code"
      rules={FILLED}
      label={t('Code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}
