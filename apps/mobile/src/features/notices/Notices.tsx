import type { Task } from '@field-agent/contract';
import { isStep } from '@field-agent/sync';
import type { TFunction } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { nameOfTask } from '../tasks/wording';
import { EditList } from './EditList';
import { EndBanner } from './EndBanner';
import { editNotices, endNotices, type Mishap, type Notice, mishapNotices } from './news';
import { markSeen, useIsNew } from './seen';

export function AllNotices(): ReactNode {
  const isNew = useIsNew();
  const current = useView((view) => view.currentTasks());
  const all = useView((view) => view.allTasks());
  const sent = useView((view) => view.sent());
  const ends = useMemo(() => endNotices(all, isNew), [all, isNew]);
  return draw([...ends, ...mishapNotices(sent, isNew), ...current.flatMap((task) => editNotices(task, isNew))]);
}

export function TaskNotices({ task }: { task: Task }): ReactNode {
  const isNew = useIsNew();
  const sent = useView((view) => view.sent()).filter(
    (action) => isStep(action) && action.payload.step.assignmentId === task.assignmentId,
  );
  return draw([...mishapNotices(sent, isNew), ...editNotices(task, isNew)]);
}

function draw(notices: Notice[]): ReactNode {
  return notices.map((notice) => <NoticeBanner key={notice.ids[0]} notice={notice} />);
}

function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const gotIt = <Button label={t('Got it')} onPress={() => markSeen(notice.ids)} />;
  switch (notice.kind) {
    case 'edited':
      return (
        <Banner tone="warning" title={notice.task.serviceCode} text={t('Dispatch changed this task.')}>
          <EditList edits={notice.edits} />
          {gotIt}
        </Banner>
      );
    case 'ended':
      return (
        <EndBanner task={notice.task} title={nameOfTask(notice.task)}>
          {gotIt}
        </EndBanner>
      );
    case 'many_cancelled':
      return (
        <Banner
          tone="danger"
          title={t('These tasks are no longer yours')}
          text={notice.tasks.map((task) => task.serviceCode).join(', ')}
        >
          {gotIt}
        </Banner>
      );
    case 'mishap':
      return (
        <Banner tone="warning" text={describeMishap(t, notice.mishap, notice.code)}>
          {gotIt}
        </Banner>
      );
  }
}

function describeMishap(t: TFunction, mishap: Mishap, code: string): string {
  switch (mishap) {
    case 'late_evidence':
      return t(
        '{{code}}: your work arrived after the task had ended. The office has it as late evidence and can still pay you.',
        { code },
      );
    case 'agent_deactivated':
      return t(
        '{{code}}: your work arrived after your account was deactivated. The office has it and can still pay you.',
        { code },
      );
    case 'wrong_pin':
      return t('{{code}}: the PIN was wrong. The office has your proof. Enter the right PIN, or ask dispatch.', {
        code,
      });
    case 'pin_locked':
      return t('{{code}}: too many wrong PINs. The office has your proof. Ask dispatch to close the task.', { code });
    case 'proof_incomplete':
      return t('{{code}} needs more proof than was sent. Open the task to add it.', { code });
    case 'not_accepted':
      return t('{{code}} was not accepted: the offer had changed or ended before your answer arrived.', { code });
    case 'proof_unreadable':
      return t('{{code}}: the proof could not be read. Add a new photo or signature to complete the task.', { code });
    case 'file_left_out':
      return t('{{code}}: a picture could not be read, so the proof was sent without it.', { code });
    case 'profile_refused':
      return t('A change to your profile was not saved. Check it under Profile.');
  }
}
