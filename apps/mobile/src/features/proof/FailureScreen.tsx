import type { Task } from '@field-agent/contract';
import { carriesGoods, nextStop, originOf } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { CashKept } from '../cash/CashKept';
import { useTogether } from '../parcels/useTogether';
import { ReasonPicker } from '../tasks/ReasonPicker';
import { WithTask } from '../tasks/WithTask';
import { ClosingScreen } from './ClosingScreen';
import { useDraft } from './useDraft';

export function FailureScreen(): ReactNode {
  return <WithTask screen={Failure} />;
}

function Failure({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const editor = useDraft(task.assignmentId);
  const reasons = useView((view) => view.business()?.failureReasons) ?? [];
  const { failureReason } = editor.draft;
  const atStop = useTogether(task);
  // At a pickup it is one order that is missing. At a door, nobody is there for any of them.
  const together = nextStop(task).kind === 'drop' ? atStop : undefined;
  const address = carriesGoods(task) ? originOf(task).pickupAddress : '';
  const tasks = [task, ...(together?.chosen ?? [])];
  const lacksAmount = useView((view) => tasks.some((each) => view.draft(each.assignmentId).cash?.amount === ''));
  const lackOfReason = failureReason ? undefined : t('Give a reason.');
  const message = lacksAmount ? t('Check the marked fields.') : lackOfReason;
  return (
    <ClosingScreen
      task={task}
      editor={editor}
      together={together}
      title={t('What went wrong?')}
      ending={{
        status: 'failed',
        label: t('Mark failed'),
        lack: message === undefined ? undefined : { message, part: 'beforePhotos' },
      }}
      beforePhotos={
        <>
          {tasks.map((each) => (
            <CashKept key={each.assignmentId} task={each} editor={editor} />
          ))}
          <ReasonPicker
            label={t('Reason')}
            reasons={reasons}
            initial={failureReason ?? ''}
            onChange={(reason) => editor.set('failureReason', reason)}
          />
        </>
      }
      afterPhotos={
        address !== '' && <Banner tone="info" text={t('The goods then go back to {{address}}.', { address })} />
      }
    />
  );
}
