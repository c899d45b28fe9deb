import { cashDue, hasReached, isOpen, nextStop, stopsOf } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../phone/context';
import { formatMoment, formatMoney, formatWindow } from '../../ui/format';
import { ListRow, Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useHasChat } from '../chat/useChat';
import { StopsMap } from '../map/StopsMap';
import { RecordedProof } from '../proof/RecordedProof';
import { listRequirements } from '../proof/wording';
import { reasonLabel } from '../tasks/reasons';
import { statusLabel } from '../tasks/wording';
import { TaskStops } from './TaskStops';

export const TaskDetails = memo(function TaskDetails({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // On the way to the drop it is on the sign, and afterwards in the proof.
  const due = (!isOpen(task.status) || nextStop(task).kind === 'pickup') && !task.proof?.cash && cashDue(task);
  const needed = task.requires && isOpen(task.status) ? listRequirements(t, task.requires) : '';
  return (
    <Rows>
      {due && <ListRow glyph={Banknote} caption={t('Cash to collect')} text={formatMoney(due)} />}
      <ListRow glyph={Clock} caption={t('Time window')} text={formatWindow(task, today)} />
      {task.readyAt !== null && !hasReached(task.status, 'picked_up') && (
        <ListRow glyph={Package} caption={t('Ready for pickup')} text={formatMoment(task.readyAt, today)} />
      )}
      {task.templateName !== null && <ListRow glyph={ClipboardList} caption={t('Template')} text={task.templateName} />}
      {needed !== '' && <ListRow glyph={Camera} caption={t('Proof needed')} text={needed} />}
    </Rows>
  );
});

export const TaskRoute = memo(function TaskRoute({ task }: { task: ShownTask }): ReactNode {
  return (
    <>
      <StopsMap stops={stopsOf(task)} />
      <TaskStops task={task} />
    </>
  );
});

type ActionProps = { assignmentId: string; canFail: boolean; canAddProof: boolean };

export const TaskActions = memo(function TaskActions({ assignmentId, canFail, canAddProof }: ActionProps): ReactNode {
  const { t } = useTranslation();
  const chatEnabled = useHasChat();
  const open = (page: string): void => router.push(`/task/${assignmentId}/${page}`);
  return (
    <Rows>
      <ListRow glyph={UserRound} text={t('Customer contact')} onPress={() => open('contact')} />
      {chatEnabled && (
        <ListRow
          glyph={MessagesSquare}
          text={t('Write to dispatch')}
          onPress={() => router.push(`/chat?about=${assignmentId}`)}
        />
      )}
      {canAddProof && <ListRow glyph={Camera} text={t('Add proof')} onPress={() => open('proof')} />}
      {canFail && (
        <ListRow glyph={TriangleAlert} colour="danger" text={t('Mark failed')} onPress={() => open('fail')} />
      )}
    </Rows>
  );
});

export const TaskRecord = memo(function TaskRecord({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      {task.proof && <RecordedProof proof={task.proof} fields={task.requires?.fields} />}
      <Rows title={t('Timeline')}>
        <RuledRow>
          {task.events.map((event) => (
            <Row key={event.id} spread>
              <Text>{`${formatMoment(event.at, today)}   ${statusLabel(t, event.status, task.serviceVisit)}`}</Text>
              {event.note !== undefined && <Text colour="quiet">{reasonLabel(t, event.note)}</Text>}
            </Row>
          ))}
        </RuledRow>
      </Rows>
    </>
  );
});
