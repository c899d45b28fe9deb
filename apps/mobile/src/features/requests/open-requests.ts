import { isRequest } from '@field-agent/domain';
import type { ShownTask, View } from '@field-agent/sync';
import { usePhone, useView } from '../../phone/context';
import { hasExpired } from '../tasks/facts';
import { useServerClock } from './useServerClock';

/** The requests that can still be answered, the most pressing first. */
export function openRequests(view: View): ShownTask[] {
  if (view.login()?.state !== 'active') return [];
  return view
    .currentTasks()
    .filter((task) => isRequest(task) && !hasExpired(task, view.serverNow()))
    .sort((a, b) => Date.parse(a.requestExpiresAt ?? '') - Date.parse(b.requestExpiresAt ?? ''));
}

/** The request that the sheet shows and the helmet reads out, and how many wait behind it. */
export function useFirstRequest(): { request: ShownTask | undefined; waiting: number } {
  const { view } = usePhone();
  const request = useView((current) => openRequests(current)[0]);
  const open = useView((current) => openRequests(current).length);
  // Offline, nothing tells of an expiry but the clock.
  useServerClock(() => openRequests(view).length, open > 0);
  return { request, waiting: Math.max(0, open - 1) };
}
