import type { Task } from '@field-agent/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import type { DraftEditor } from '../proof/useDraft';
import { AmountField } from './AmountField';

/** For a task that fails after its cash was recorded: the agent may have given some or all of it back. */
export function CashKept({ task, editor }: { task: Task; editor: DraftEditor }): ReactNode {
  const { t } = useTranslation();
  const cash = useView((view) => view.draft(task.assignmentId).cash);
  if (!cash) return null;
  return (
    <Banner tone="warning" text={t('You recorded cash here. If you do not have it, enter 0.')}>
      <AmountField
        label={t('Cash kept for {{code}}', { code: task.serviceCode })}
        initial={cash}
        showsError
        onChange={(amount) => editor.set('cash', { ...cash, amount }, task.assignmentId)}
      />
    </Banner>
  );
}
