import { SECOND } from '@field-agent/domain';
import { useSyncExternalStore } from 'react';
import { usePhone } from '../../phone/context';

const NO_SUBSCRIPTION = (): (() => void) => () => {};

function tick(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND / 4);
  return () => clearInterval(timer);
}

/** Draws again when what is read from the server's time changes. */
export function useServerClock<Value extends number | boolean>(read: (now: number) => Value, running = true): Value {
  const { view } = usePhone();
  return useSyncExternalStore(running ? tick : NO_SUBSCRIPTION, () => read(view.serverNow()));
}
