import { displayMoney, nextStatus, nextStop } from '@field-agent/domain';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Empty } from '../../ui/Empty';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { StatusChips } from './StatusChips';
import { StopSign } from './StopSign';
import { useTask } from './useTask';
import { stepLabel } from './wording';

export function TaskScreen(): ReactNode {
  const { t } = useTranslation();
  const { assignmentId, task, step } = useTask();
  if (!task) {
    return (
      <Screen title={t('Task')}>
        <Empty glyph={SearchX} text={t('This task is not on this phone.')} />
      </Screen>
    );
  }

  const next = nextStatus(task.status);
  const mainAction = next && (
    <StepButton
      label={stepLabel(t, next)}
      onPress={() =>
        next === 'successful' ? router.push(`/task/${assignmentId}/proof`) : void step(next).catch(reportError)
      }
    />
  );
  return (
    <Screen title={task.serviceCode} footer={mainAction}>
      {task.status === 'cancelled' && <Banner tone="danger" text={t('Dispatch cancelled this task.')} />}
      <StopSign stop={nextStop(task)} />
      <Row spread>
        <StatusChips task={task} />
        <Text type="figure">{displayMoney({ amount: task.fee, currency: task.currency })}</Text>
      </Row>
      {task.dispatchNotes !== '' && <Banner tone="info" text={task.dispatchNotes} />}
    </Screen>
  );
}
