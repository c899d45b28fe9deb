import { canFail, isOpen, isRequest, nextStatus, nextStop, toPoint } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactNode, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { dial, openDirections, sendSms } from '../../device/links';
import { useIsReadOnly } from '../../phone/context';
import { reportError } from '../../phone/errors';
import type { Scroller } from '../../ui/AboveKeyboard';
import { Banner } from '../../ui/Banner';
import { Tile } from '../../ui/Button';
import { formatFee } from '../../ui/format';
import { Row } from '../../ui/Row';
import { HeaderStatus, Screen } from '../../ui/Screen';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { useOnChange } from '../../ui/useOnChange';
import { CallDispatchButton } from '../chat/CallDispatchButton';
import { UnreadBanner } from '../chat/UnreadBanner';
import { EndBanner } from '../notices/EndBanner';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { TaskNotices } from '../notices/Notices';
import { needsAnyScan } from '../parcels/scans';
import { countedLabel, TogetherList } from '../parcels/TogetherList';
import { useTogether } from '../parcels/useTogether';
import { useServerClock } from '../requests/useServerClock';
import { hasExpired } from '../tasks/facts';
import { StatusChips } from '../tasks/StatusChips';
import { StopSign } from '../tasks/StopSign';
import { useStep } from '../tasks/useStep';
import { WithTask } from '../tasks/WithTask';
import { stepLabel } from '../tasks/wording';
import { StuckBanner } from '../unsent/StuckBanner';
import { UnsentCount } from '../unsent/UnsentCount';
import { DeclineButton } from './DeclineButton';
import { TaskActions, TaskDetails, TaskRecord, TaskRoute } from './TaskDetails';

// The call to dispatch takes the chat's place in the header, which has no room for both.
const UNSENT_COUNT = <UnsentCount />;

export function TaskScreen(): ReactNode {
  return (
    <HeaderStatus value={UNSENT_COUNT}>
      <WithTask screen={Task} />
    </HeaderStatus>
  );
}

function Task({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const readOnly = useIsReadOnly();
  const together = useTogether(task);
  const expired = useServerClock((now) => hasExpired(task, now), task.status === 'assigned');
  // The sign and the button answer a tap first. The long part below them follows.
  const settled = useDeferredValue<ShownTask | null>(task, null);
  const open = isOpen(task.status) && !expired;
  const workable = canFail(task.status) && !readOnly;
  const stop = nextStop(task);
  const scrollRef = useRef<Scroller>(null);
  // A new stop, an edit and a cancellation all show at the top.
  useOnChange([stop.kind, task.edits.length, open].join(), () => scrollRef.current?.scrollTo({ y: 0 }));
  return (
    <Screen
      title={task.serviceCode}
      action={<CallDispatchButton />}
      scrollRef={scrollRef}
      footer={open && !readOnly && !isRequest(task) && <NextStep task={task} alongWith={together.chosen} />}
    >
      <LoginEndedBanner />
      {expired ? <Banner tone="warning" text={t('This request has expired.')} /> : !open && <EndBanner task={task} />}
      <TaskNotices task={task} />
      <UnreadBanner />
      {task.unsent === 'stuck' && <StuckBanner />}
      {open && (
        <>
          <StopSign task={task} named={task.status === 'assigned'} />
          <StopTiles
            address={stop.address}
            phone={stop.phone}
            lat={stop.point?.lat ?? null}
            lng={stop.point?.lng ?? null}
          />
          {workable && <TogetherList together={together} />}
        </>
      )}
      <Row spread>
        <StatusChips task={task} />
        {/* At a cash door, a large fee would read as the amount to collect. */}
        {task.cashToCollect ? (
          <Text type="strong">{t('{{label}}: {{value}}', { label: t('Fee'), value: formatFee(task) })}</Text>
        ) : (
          <Text type="figure">{formatFee(task)}</Text>
        )}
      </Row>
      {settled && (
        <>
          {task.dispatchNotes !== '' && (
            <Banner tone="info" title={t('Notes from dispatch')} text={task.dispatchNotes} />
          )}
          <TaskDetails task={settled} />
          {!task.withheld && (
            <TaskActions
              assignmentId={task.assignmentId}
              canFail={workable}
              canAddProof={workable && task.status !== 'delivered'}
            />
          )}
          <TaskRoute task={settled} />
          <TaskRecord task={settled} />
        </>
      )}
    </Screen>
  );
}

type TileProps = { address: string; phone: string; lat: number | null; lng: number | null };

const StopTiles = memo(function StopTiles({ address, phone, lat, lng }: TileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Tile
        label={t('Directions')}
        glyph={Navigation}
        onPress={() => openDirections({ address, point: toPoint(lat, lng) })}
      />
      {phone !== '' && (
        <>
          <Tile label={t('Call')} glyph={Phone} onPress={() => dial(phone)} />
          <Tile label={t('Message')} glyph={MessageSquare} onPress={() => sendSms(phone)} />
        </>
      )}
    </Row>
  );
});

function NextStep({ task, alongWith }: { task: ShownTask; alongWith: ShownTask[] }): ReactNode {
  const { t } = useTranslation();
  const step = useStep();
  const next = nextStatus(task.status);
  if (!next) return null;
  const { assignmentId } = task;
  const page = next === 'successful' ? 'proof' : needsAnyScan([task, ...alongWith], next) && 'scan';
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
