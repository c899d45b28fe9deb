import type { Task } from '@field-agent/contract';
import { readTypedAmount } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { formatMoney } from '../../ui/format';
import { TextField } from '../../ui/TextField';
import type { DraftEditor } from '../proof/useDraft';

/** For a task that fails after its cash was recorded: the agent may have given some or all of it back. */
export function CashKept({ task, editor }: { task: Task; editor: DraftEditor }): ReactNode {
  const { t } = useTranslation();
  const cash = useView((view) => view.draft(task.assignmentId).cash);
  const [typed, setTyped] = useState<string>();
  if (!cash) return null;

  const type = (text: string): void => {
    const { amount = '' } = readTypedAmount(text, cash.currency);
    setTyped(text);
    editor.set('cash', { ...cash, amount: amount.startsWith('-') ? '' : amount }, task.assignmentId);
  };
  return (
    <TextField
      label={t('Cash kept for {{code}}', { code: task.serviceCode })}
      hint={cash.amount ? formatMoney(cash) : undefined}
      error={cash.amount ? undefined : t('Enter an amount, or 0.')}
      inputMode="decimal"
      maxLength={20}
      value={typed ?? cash.amount}
      onChangeText={type}
    />
  );
}
