import type { Task } from '@field-agent/contract';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EditList } from './EditList';
import { EndBanner } from './EndBanner';
import { editNotices, endNotices, type Notice, refusalNotices } from './news';
import { markSeen, useIsNew } from './seen';

export function AllNotices(): ReactNode {
  const isNew = useIsNew();
  const current = useView((view) => view.currentTasks());
  const all = useView((view) => view.allTasks());
  const sent = useView((view) => view.sent());
  const ends = useMemo(() => endNotices(all, isNew), [all, isNew]);
  return draw([...ends, ...refusalNotices(sent, isNew), ...current.flatMap((task) => editNotices(task, isNew))]);
}

export function TaskNotices({ task }: { task: Task }): ReactNode {
  const isNew = useIsNew();
  const sent = useView((view) => view.sent()).filter(
    (action) => action.kind !== 'profile' && action.payload.step.assignmentId === task.assignmentId,
  );
  return draw([...refusalNotices(sent, isNew), ...editNotices(task, isNew)]);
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
        <EndBanner
          task={notice.task}
          title={[notice.task.serviceCode, notice.task.customerName].filter(Boolean).join(', ')}
        >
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
    case 'late_evidence':
      return (
        <Banner
          tone="warning"
          text={t(
            '{{code}}: your work arrived after the task had ended. The office has it as late evidence and can still pay you.',
            { code: notice.serviceCode },
          )}
        >
          {gotIt}
        </Banner>
      );
    case 'accepted_too_late':
      return (
        <Banner
          tone="warning"
          text={t('{{code}} was not accepted: the offer had changed or ended before your answer arrived.', {
            code: notice.serviceCode,
          })}
        >
          {gotIt}
        </Banner>
      );
    case 'profile_refused':
      return (
        <Banner tone="warning" text={t('A change to your profile was not accepted. Check it under Profile.')}>
          {gotIt}
        </Banner>
      );
  }
}
