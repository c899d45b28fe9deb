import type { Task } from '@field-agent/contract';
import { PIN_LIMITS } from '@field-agent/domain';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhone } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { TextField } from '../../ui/TextField';

type Props = { task: Task; initial?: string; isMissing: boolean; onChange: (pin: string | undefined) => void };
type Verdict = 'typing' | 'checking' | 'unchecked' | 'wrong_pin' | 'pin_locked';

/** The draft holds the PIN that was typed, unless the server has found it wrong. */
export function PinField({ task, initial = '', isMissing, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const [pin, setPin] = useState(initial);
  const [verdict, setVerdict] = useState<Verdict>(initial ? 'unchecked' : 'typing');
  const latest = useRef(initial);

  async function type(text: string): Promise<void> {
    const digits = text.replace(/\D/g, '');
    const isWhole = digits.length === PIN_LIMITS.digits;
    latest.current = digits;
    setPin(digits);
    setVerdict(isWhole ? 'checking' : 'typing');
    onChange(isWhole ? digits : undefined);
    if (!isWhole) return;

    const result = await phone.checkPin(task, digits);
    if (latest.current !== digits) return;
    const code = result.kind === 'refused' && result.problem.code;
    setVerdict(code === 'wrong_pin' || code === 'pin_locked' ? code : 'unchecked');
    if (code === 'wrong_pin') onChange(undefined);
  }

  if (task.pinConfirmed) return <Banner tone="good" text={t('The PIN is right.')} />;
  const advice = t('Ask the customer for the PIN on their tracking page.');
  const words = {
    typing: isMissing ? { error: advice } : { hint: advice },
    checking: { hint: t('Checking…') },
    unchecked: { hint: t('Not checked yet. It is checked when your proof is sent.') },
    wrong_pin: { error: t('Wrong PIN. Only a few tries are allowed.') },
    pin_locked: { error: t('Too many wrong PINs. Your proof will go to the office, who decide.') },
  };
  return (
    <TextField
      {...words[verdict]}
      label={t("Customer's PIN")}
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LIMITS.digits}
      value={pin}
      onChangeText={(text) => void type(text).catch(reportError)}
    />
  );
}
