import type { Business } from '@field-agent/contract';
import { checkAnswer, type TemplateField } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dropdown } from '../../ui/Dropdown';
import { TextField } from '../../ui/TextField';
import { answerName } from './answers';
import { PhotoField } from './PhotoField';

const KEYPADS = { text: 'text', number: 'decimal', phone: 'tel' } as const;

/** What the owner's sign-up template asks for. */
export function TemplateFields({ business: { signupTemplate, region } }: { business: Business }): ReactNode {
  return signupTemplate.fields.map((field) => <Answer key={field.key} field={field} region={region} />);
}

function Answer({ field, region }: { field: TemplateField; region: string }): ReactNode {
  const { t } = useTranslation();
  const messages = {
    required: t('Required'),
    not_a_number: t('Enter a number'),
    not_a_phone: t('Enter a valid phone number'),
    not_an_option: t('Choose one of the options'),
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<{ answers: Record<string, string> }, `answers.${string}`>({
    name: `answers.${answerName(field)}`,
    defaultValue: '',
    rules: {
      validate(typed) {
        const answer = checkAnswer(field, typed, region);
        return answer.kind === 'valid' || messages[answer.fault];
      },
    },
  });
  const shared = {
    label: field.label,
    hint: field.required ? undefined : t('Optional'),
    error: fieldState.error?.message,
    value,
  };

  if (field.type === 'photo') return <PhotoField {...shared} onChange={onChange} />;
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
      maxLength={1000}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
