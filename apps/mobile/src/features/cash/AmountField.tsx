import { formatAmount, type Money, readTypedAmount, TEXT_LIMITS } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../ui/format';
import { TextField } from '../../ui/TextField';

const EXAMPLE_UNITS = 125_000;

type Props = {
  label: string;
  initial: Money;
  showsError: boolean;
  /** The amount is empty while what was typed is none. */
  onChange: (amount: string) => void;
};

function readCash(typed: string, currency: string): string {
  const { amount = '' } = readTypedAmount(typed, currency);
  return amount.startsWith('-') ? '' : amount;
}

/** Cash as the agent types it, read back beneath as it was understood. */
export function AmountField({ label, initial, showsError, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = initial;
  const [typed, setTyped] = useState(initial.amount);
  const amount = readCash(typed, currency);
  const fault = typed.trim()
    ? t('Write the amount like {{example}}', { example: formatAmount(EXAMPLE_UNITS, currency) })
    : t('Enter an amount, or 0.');
  return (
    <TextField
      label={label}
      hint={amount ? formatMoney({ amount, currency }) : undefined}
      error={showsError && !amount ? fault : undefined}
      inputMode="decimal"
      maxLength={TEXT_LIMITS.short}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readCash(text, currency));
      }}
    />
  );
}
