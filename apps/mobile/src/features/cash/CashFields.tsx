import { type CashPaid, isSameMoney, type Money, type ProofGaps, readTypedAmount } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { formatMoney } from '../../ui/format';
import { TextField } from '../../ui/TextField';

type Props = { due: Money; paid: CashPaid | undefined; gaps: ProofGaps; onChange: (paid: CashPaid) => void };

export function CashFields({ due, paid, gaps, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const isOther = paid !== undefined && (paid.reason !== undefined || !isSameMoney(paid, due));
  const [typed, setTyped] = useState({ amount: isOther ? paid.amount : '', reason: paid?.reason ?? '' });

  function type(change: Partial<typeof typed>): void {
    const next = { ...typed, ...change };
    const { amount = '' } = readTypedAmount(next.amount, due.currency);
    setTyped(next);
    onChange({ ...due, amount: amount.startsWith('-') ? '' : amount, reason: next.reason });
  }

  const label = t('Collect {{amount}}', { amount: formatMoney(due) });
  return (
    <>
      <Field label={label} error={gaps.cash && !isOther ? t('Say what the customer paid.') : undefined}>
        <Choices
          label={label}
          options={[
            { value: 'full', label: t('Paid in full') },
            { value: 'other', label: t('Another amount') },
          ]}
          value={paid && (isOther ? 'other' : 'full')}
          onChange={(choice) => (choice === 'full' ? onChange(due) : type({}))}
        />
      </Field>
      {isOther && (
        <>
          <TextField
            label={t('Amount paid')}
            hint={paid.amount ? formatMoney(paid) : undefined}
            error={gaps.cash && t('Enter an amount, or 0.')}
            inputMode="decimal"
            maxLength={20}
            value={typed.amount}
            onChangeText={(amount) => type({ amount })}
          />
          <TextField
            label={t('Why it differs')}
            error={gaps['cash.reason'] && t('Give a reason.')}
            maxLength={200}
            value={typed.reason}
            onChangeText={(reason) => type({ reason })}
          />
        </>
      )}
    </>
  );
}
