import { canFail, isOpen, needsScan, nextStatus, nextStop } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { dial, openDirections, sendSms } from '../../device/links';
import { useIsReadOnly } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Tile } from '../../ui/Button';
import { formatFee } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { CallDispatchButton } from '../chat/CallDispatchButton';
import { useHasChat } from '../chat/useChat';
import { EndBanner } from '../notices/EndBanner';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { TaskNotices } from '../notices/Notices';
import { countedLabel, TogetherList } from '../parcels/TogetherList';
import { useTogether } from '../parcels/useTogether';
import { useServerClock } from '../requests/useServerClock';
import { hasExpired, isRequest } from '../tasks/facts';
import { StatusChips } from '../tasks/StatusChips';
import { StopSign } from '../tasks/StopSign';
import { useStep } from '../tasks/useStep';
import { WithTask } from '../tasks/WithTask';
import { stepLabel } from '../tasks/wording';
import { StuckBanner } from '../unsent/StuckBanner';
import { DeclineButton } from './DeclineButton';
import { TaskActions, TaskDetails, TaskRecord } from './TaskDetails';

export function TaskScreen(): ReactNode {
  return <WithTask screen={Task} />;
}

function Task({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const readOnly = useIsReadOnly();
  const hasChat = useHasChat();
  const together = useTogether(task);
  const expired = useServerClock((now) => hasExpired(task, now), task.status === 'assigned');
  // The sign and the button answer a tap first. The long part below them follows.
  const settled = useDeferredValue<ShownTask | null>(task, null);
  const open = isOpen(task.status) && !expired;
  const workable = canFail(task.status) && !readOnly;
  const stop = nextStop(task);
  return (
    <Screen
      title={task.serviceCode}
      action={!hasChat && <CallDispatchButton />}
      footer={open && !readOnly && !isRequest(task) && <NextStep task={task} alongWith={together.chosen} />}
    >
      <LoginEndedBanner />
      {expired ? <Banner tone="warning" text={t('This request has expired.')} /> : !open && <EndBanner task={task} />}
      <TaskNotices task={task} />
      {task.unsent === 'stuck' && <StuckBanner />}
      {open && (
        <>
          <StopSign task={task} />
          <Row wrap>
            <Tile label={t('Directions')} glyph={Navigation} onPress={() => openDirections(stop)} />
            {stop.phone !== '' && (
              <>
                <Tile label={t('Call')} glyph={Phone} onPress={() => dial(stop.phone)} />
                <Tile label={t('Message')} glyph={MessageSquare} onPress={() => sendSms(stop.phone)} />
              </>
            )}
          </Row>
          {workable && <TogetherList together={together} />}
        </>
      )}
      <Row spread>
        <StatusChips task={task} />
        <Text type="figure">{formatFee(task)}</Text>
      </Row>
      {settled && (
        <>
          <TaskDetails task={settled} />
          {!task.withheld && (
            <TaskActions
              assignmentId={task.assignmentId}
              canFail={workable}
              canAddProof={workable && task.status !== 'delivered'}
            />
          )}
          <TaskRecord task={settled} />
        </>
      )}
    </Screen>
  );
}

function NextStep({ task, alongWith }: { task: ShownTask; alongWith: ShownTask[] }): ReactNode {
  const { t } = useTranslation();
  const step = useStep();
  const next = nextStatus(task.status);
  if (!next) return null;
  const { assignmentId } = task;
  const page = next === 'successful' ? 'proof' : needsScan(task, next) && 'scan';
  return (
    <>
      {next === 'accepted' && <DeclineButton task={task} />}
      <StepButton
        label={countedLabel(t, page === 'scan' ? t('Scan parcels') : stepLabel(t, next, task), alongWith)}
        onPress={() =>
          page
            ? router.push(`/task/${assignmentId}/${page}`)
            : void step({ assignmentId, alongWith }, next).catch(reportError)
        }
      />
    </>
  );
}
