import type { Task } from '@field-agent/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../phone/errors';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { StepButton } from '../../ui/StepButton';
import { DeclineReasons } from '../tasks/ReasonPicker';
import { useStep } from '../tasks/useStep';

export function DeclineButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const step = useStep();
  const [declining, setDeclining] = useState<{ reason: string }>();
  return (
    <>
      <Button label={t('Decline')} onPress={() => setDeclining({ reason: '' })} />
      {declining && (
        <Sheet
          title={t('Decline {{code}}?', { code: task.serviceCode })}
          onClose={() => setDeclining(undefined)}
          footer={
            <StepButton
              label={t('Decline task')}
              onPress={() => void step(task, 'declined', declining.reason).then(goBack, reportError)}
            />
          }
        >
          <DeclineReasons onChange={(reason) => setDeclining({ reason })} />
        </Sheet>
      )}
    </>
  );
}
