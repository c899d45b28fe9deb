import type { Phone } from '@field-agent/sync';
import { createContext, use, useSyncExternalStore } from 'react';

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('There is no phone outside AppRoot');
  return phone;
}

/** Draws again when the selected value changes. It must be one of the view's own answers, or a primitive. */
export function useView<Value>(select: (view: Phone['view']) => Value): Value {
  const { subscribe, view } = usePhone();
  return useSyncExternalStore(subscribe, () => select(view));
}
