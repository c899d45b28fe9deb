import type { Business } from '@field-agent/contract';
import { type AnswerFault, checkAnswer, type TemplateField, TEXT_LIMITS } from '@field-agent/domain';
import type { TFunction } from 'i18next';
import { type ComponentProps, type ReactNode, use } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoPurpose } from '../../device/photos';
import { Dropdown } from '../../ui/Dropdown';
import { TextField } from '../../ui/TextField';
import { answerName } from './answers';
import { RevealField } from './FormScreen';
import { PhotoField } from './PhotoField';

const KEYPADS = { text: 'text', number: 'decimal', phone: 'tel' } as const;

/** What the owner's sign-up template asks for. */
export function TemplateFields({ business: { signupTemplate, region } }: { business: Business }): ReactNode {
  return signupTemplate.fields.map((field) => <Answer key={field.key} field={field} region={region} />);
}

export function describeFault(t: TFunction, fault: AnswerFault): string {
  return {
    required: t('Required'),
    not_a_number: t('Enter a number'),
    not_a_phone: t('Enter a valid phone number'),
    not_an_option: t('Choose one of the options'),
  }[fault];
}

function Answer({ field, region }: { field: TemplateField; region: string }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<{ answers: Record<string, string> }, `answers.${string}`>({
    name: `answers.${answerName(field)}`,
    defaultValue: '',
    rules: {
      validate(typed) {
        const answer = checkAnswer(field, typed, region);
        return answer.kind === 'valid' || describeFault(t, answer.fault);
      },
    },
  });
  const reveal = use(RevealField);
  const shared = { field, error: fieldState.error?.message, value, onChange, onBlur };
  if (field.type in KEYPADS) return <AnswerInput {...shared} ref={ref} />;
  // The form focuses its first faulty field. These take no focus, so they are scrolled to.
  return (
    <View collapsable={false} ref={(view) => ref(view && { focus: () => reveal(view) })}>
      <AnswerInput {...shared} />
    </View>
  );
}

type InputProps = Pick<ComponentProps<typeof TextField>, 'error' | 'ref' | 'onBlur'> & {
  field: TemplateField;
  value: string;
  /** Set in a draft, where a photo's value is always a file on the phone. */
  purpose?: PhotoPurpose;
  onChange: (value: string) => void;
};

export function AnswerInput({ field, error, value, purpose, ref, onChange, onBlur }: InputProps): ReactNode {
  const { t } = useTranslation();
  const shared = { label: field.label, hint: field.required ? undefined : t('Optional'), error, value };

  if (field.type === 'photo') return <PhotoField {...shared} purpose={purpose} onChange={onChange} />;
  if (field.type === 'dropdown') {
    const options = (field.options ?? []).map((option) => ({ value: option, label: option }));
    return (
      <Dropdown
        {...shared}
        options={field.required || !value ? options : [...options, { value: '', label: t('No answer') }]}
        onChange={onChange}
      />
    );
  }
  return (
    <TextField
      {...shared}
      ref={ref}
      inputMode={KEYPADS[field.type]}
      maxLength={TEXT_LIMITS.note}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
