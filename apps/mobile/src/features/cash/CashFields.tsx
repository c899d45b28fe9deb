import { type CashPaid, isSameMoney, type Money, type ProofGaps, TEXT_LIMITS } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { formatMoney } from '../../ui/format';
import { TextField } from '../../ui/TextField';
import { AmountField } from './AmountField';

type Props = { due: Money; paid: CashPaid | undefined; gaps: ProofGaps; onChange: (paid: CashPaid) => void };

export function CashFields({ due, paid, gaps, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const isOther = paid !== undefined && (paid.reason !== undefined || !isSameMoney(paid, due));
  const [other, setOther] = useState({ amount: isOther ? paid.amount : '', reason: paid?.reason ?? '' });

  function type(change: Partial<typeof other>): void {
    setOther({ ...other, ...change });
    onChange({ ...due, ...other, ...change });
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
          <AmountField
            label={t('Amount paid')}
            initial={{ ...due, amount: other.amount }}
            showsError={gaps.cash !== undefined}
            onChange={(amount) => type({ amount })}
          />
          <TextField
            label={t('Why it differs')}
            error={gaps['cash.reason'] && t('Give a reason.')}
            maxLength={TEXT_LIMITS.line}
            value={other.reason}
            onChangeText={(reason) => type({ reason })}
          />
        </>
      )}
    </>
  );
}
