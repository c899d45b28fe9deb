import type { Task } from '@field-agent/contract';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { StepButton } from '../../ui/StepButton';
import { useStep } from '../tasks/useStep';

export function AcceptAllButton({ tasks, kind }: { tasks: Task[]; kind: 'main' | 'plain' }): ReactNode {
  const { t } = useTranslation();
  const step = useStep();
  const readOnly = useIsReadOnly();
  const [accepting, startAccepting] = useTransition();

  async function acceptAll(): Promise<void> {
    await Promise.all(tasks.map((task) => step(task, 'accepted'))).catch(reportError);
  }

  return (
    <StepButton
      kind={kind}
      label={tasks.length === 1 ? t('Accept the task') : t('Accept all {{number}}', { number: tasks.length })}
      busy={accepting}
      disabled={readOnly}
      onPress={() => startAccepting(acceptAll)}
    />
  );
}
