import type { Task } from '@field-agent/contract';
import { cashDue } from '@field-agent/domain';
import { gapsInDraft } from '@field-agent/sync';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';
import { CashFields } from '../cash/CashFields';
import { AnswerInput, describeFault } from '../forms/TemplateFields';
import { PinField } from './PinField';
import type { DraftEditor } from './useDraft';

type Props = { task: Task; editor: DraftEditor; isNamed: boolean; showsGaps: boolean };

/** The parts of a proof that tasks at one door cannot share: cash, PIN and the template's fields. */
export function TaskQuestions({ task, editor, isNamed, showsGaps }: Props): ReactNode {
  const { t } = useTranslation();
  const { assignmentId, requires } = task;
  const path = usePathname();
  const draft = useView((view) => view.draft(assignmentId));
  // The draft lags behind the keyboard, and a field that followed it would drop letters.
  const [answers, setAnswers] = useState(draft.answers);
  const gaps = showsGaps ? gapsInDraft(task, draft, editor.draft) : {};
  // Money that was taken stays on the form, even if the office has since withdrawn the amount.
  const due = cashDue(task) ?? (draft.cash && { amount: '0', currency: draft.cash.currency });
  if (!due && !requires?.pin && !requires?.fields) return null;

  function answer(key: string, value: string): void {
    setAnswers({ ...answers, [key]: value });
    editor.set('answers', { ...answers, [key]: value }, assignmentId);
  }

  function attach(key: string, name: string): void {
    const { [key]: _replaced, ...others } = draft.answerPhotos ?? {};
    editor.set('answerPhotos', name ? { ...others, [key]: name } : others, assignmentId);
  }

  return (
    <>
      {isNamed && (
        <Row wrap>
          <Shield code={task.serviceCode} />
          <Text>{task.customerName}</Text>
        </Row>
      )}
      {due && (
        <CashFields
          due={due}
          paid={draft.cash}
          gaps={gaps}
          onChange={(cash) => editor.set('cash', cash, assignmentId)}
        />
      )}
      {requires?.pin && (
        <PinField
          task={task}
          initial={draft.pin}
          isMissing={gaps.pin !== undefined}
          onChange={(pin) => editor.set('pin', pin, assignmentId)}
        />
      )}
      {requires?.fields?.map((field) => {
        const { key, type } = field;
        const fault = gaps[`answers.${key}`];
        return (
          <AnswerInput
            key={key}
            purpose={{ assignmentId, path, question: key }}
            field={field}
            error={fault && describeFault(t, fault)}
            value={(type === 'photo' ? draft.answerPhotos : answers)?.[key] ?? ''}
            onChange={(value) => (type === 'photo' ? attach : answer)(key, value)}
          />
        );
      })}
    </>
  );
}
