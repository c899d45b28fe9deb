import type { Task } from '@field-agent/contract';
import { hasReached, toPoint, whereGoodsAre } from '@field-agent/domain';
import { isStep } from '@field-agent/sync';
import type { TFunction } from 'i18next';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDirections } from '../../device/links';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { LateProofButton } from './LateProofButton';

/** How a task ended, and where its goods go. */
export function EndBanner({ task, title, children }: { task: Task; title?: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  // Dispatch may have cancelled without knowing of a delivery made offline.
  const handedOver = useView(
    (view) =>
      task.status === 'cancelled' &&
      [...view.sent(), ...view.unsent()]
        .filter(isStep)
        .some(
          ({ payload: { step } }) => step.assignmentId === task.assignmentId && hasReached(step.status, 'delivered'),
        ),
  );
  const address = task.withheld || handedOver ? null : task.goodsDestination;
  const { pickupLat, pickupLng } = whereGoodsAre(task);
  const point = toPoint(pickupLat, pickupLng);
  return (
    <Banner tone={task.status === 'successful' ? 'good' : 'danger'} title={title} text={describeEnd(t, task)}>
      {address !== null && (
        <>
          <Text type="title">{t('Take the goods to {{address}}', { address })}</Text>
          <Button label={t('Show the way')} glyph={Navigation} onPress={() => openDirections({ address, point })} />
        </>
      )}
      <LateProofButton task={task} />
      {children}
    </Banner>
  );
}

export function describeEnd(t: TFunction, { status, endReason, events }: Task): string {
  const byOffice = events.at(-1)?.by === 'office';
  if (status === 'successful')
    return byOffice ? t('Dispatch completed this task for you.') : t('You completed this task.');
  if (status === 'failed')
    return byOffice ? t('Dispatch marked this task as failed.') : t('You marked this task as failed.');
  if (status === 'declined') return t('You declined this task.');
  return endReason === 'taken_back' ? t('Dispatch took this task back.') : t('Dispatch cancelled this task.');
}
