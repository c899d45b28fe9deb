import { SECOND } from '@field-agent/domain';
import { useSyncExternalStore } from 'react';
import { usePhone } from '../../phone/context';
import { dayOf } from '../../ui/format';

/** One timer set for midnight would miss it on a phone that sleeps, or whose clock or time zone changes. */
function everyFewSeconds(look: () => void): () => void {
  const timer = setInterval(look, 5 * SECOND);
  return () => clearInterval(timer);
}

export function useDate(): string {
  const { view, subscribe } = usePhone();
  const read = (): string => dayOf(view.serverNow());
  // A sync may correct the clock.
  useSyncExternalStore(subscribe, read);
  return useSyncExternalStore(everyFewSeconds, read);
}
