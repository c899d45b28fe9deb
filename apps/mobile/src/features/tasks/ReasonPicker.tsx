import { TEXT_LIMITS } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { TextField } from '../../ui/TextField';
import { declineReasons, reasonLabel } from './reasons';

const OTHER = Symbol('other');

type Props = { label: string; reasons: string[]; initial?: string; onChange: (reason: string) => void };

/** A reason from a list, or in the agent's own words. */
export function ReasonPicker({ label, reasons, initial = '', onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [ownWords, setOwnWords] = useState(reasons.includes(initial) ? '' : initial);
  const [choice, setChoice] = useState<string | typeof OTHER>(ownWords ? OTHER : initial);
  return (
    <>
      <Field label={label}>
        <Choices<typeof choice>
          label={label}
          options={[
            ...reasons.map((reason) => ({ value: reason, label: reasonLabel(t, reason) })),
            { value: OTHER, label: t('Other') },
          ]}
          value={choice}
          onChange={(chosen) => {
            setChoice(chosen);
            onChange(chosen === OTHER ? ownWords.trim() : chosen);
          }}
        />
      </Field>
      {choice === OTHER && (
        <TextField
          label={t('In your own words')}
          autoFocus={ownWords === ''}
          maxLength={TEXT_LIMITS.line}
          value={ownWords}
          onChangeText={(typed) => {
            setOwnWords(typed);
            onChange(typed.trim());
          }}
        />
      )}
    </>
  );
}

export function DeclineReasons({ onChange }: Pick<Props, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const reasons = Object.keys(declineReasons(t));
  return <ReasonPicker label={t('Reason (optional)')} reasons={reasons} onChange={onChange} />;
}
