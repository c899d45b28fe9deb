import { isRequest, SECOND } from '@field-agent/domain';
import type { ShownTask, View } from '@field-agent/sync';
import { useEffect } from 'react';
import { chime } from '../../device/sound';
import { i18n } from '../../i18n';
import { usePhone, useView } from '../../phone/context';
import { formatFee } from '../../ui/format';
import { useFirstRequest } from '../requests/open-requests';
import { hasExpired } from '../tasks/facts';
import { announce } from './announce';

/** Long enough for two addresses to be read out between chimes. */
const RING_EVERY = 12 * SECOND;

function describeRequest({ fee, currency, pickupAddress, customerAddress }: ShownTask): string {
  const values = { fee: formatFee({ fee, currency }), pickup: pickupAddress, drop: customerAddress };
  return pickupAddress
    ? i18n.t('New task for {{fee}}. From {{pickup}} to {{drop}}.', values)
    : i18n.t('New task for {{fee}}, at {{drop}}.', values);
}

function describeChanges(before: ShownTask, after: ShownTask | undefined, now: number): string[] {
  const name = before.customerName || before.serviceCode;
  if (after?.status === 'cancelled' && before.status !== 'cancelled')
    return [i18n.t('The task for {{name}} is cancelled.', { name })];
  if (!after || after.endedAt) return [];
  // The reply to Accept was lost, and the sheet has closed as if the request had been missed.
  if (isRequest(before) && hasExpired(before, now) && after.status === 'accepted')
    return [i18n.t('Your answer arrived in time. The task for {{name}} is yours.', { name })];
  return [
    after.pickupAddress !== before.pickupAddress &&
      i18n.t('New pickup address for {{name}}: {{address}}.', { name, address: after.pickupAddress }),
    after.customerAddress !== before.customerAddress &&
      i18n.t('New address for {{name}}: {{address}}.', { name, address: after.customerAddress }),
  ].filter((words) => words !== false);
}

function describeNews(before: readonly ShownTask[], view: View): string[] {
  const known = new Set(before.map((task) => task.assignmentId));
  const scheduled = view
    .currentTasks()
    .some((task) => task.kind === 'scheduled' && task.status === 'assigned' && !known.has(task.assignmentId));
  return [
    ...before.flatMap((task) => describeChanges(task, view.task(task.assignmentId), view.serverNow())),
    ...(scheduled ? [i18n.t('You have new scheduled work.')] : []),
  ];
}

/** Sounds follow the cache, so news is heard once whether socket, push or a later sync brought it. */
export function useAlerts(): void {
  const { view, subscribe } = usePhone();
  const requestId = useFirstRequest().request?.assignmentId;
  // What the first sync brings is no news.
  const syncedLogin = useView((current) => current.hasSynced() && current.login()?.id);

  useEffect(() => {
    const request = requestId && view.task(requestId);
    if (!request) return undefined;
    const stop = announce('request', describeRequest(request));
    const ringing = setInterval(() => void chime('request').catch(console.warn), RING_EVERY);
    return () => {
      clearInterval(ringing);
      stop();
    };
  }, [requestId, view]);

  useEffect(() => {
    if (!syncedLogin) return undefined;
    let before = view.currentTasks();
    return subscribe(() => {
      if (view.currentTasks() === before) return;
      const news = describeNews(before, view);
      before = view.currentTasks();
      if (news.length > 0) announce('update', news.join(' '));
    });
  }, [syncedLogin, view, subscribe]);
}
