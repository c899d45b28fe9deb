import type { Point } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import { createContext, use, useSyncExternalStore } from 'react';

export const PhoneContext = createContext<Phone | null>(null);

/** When a screen hears that the view has changed, which is later while another covers it. */
export const ScreenChanges = createContext<Phone['subscribe'] | null>(null);

/** One watch on the position serves every row and sign. */
export const Here = createContext<Point | null>(null);

/** The date on this phone's calendar, by the server's clock. */
export const Today = createContext('');

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('There is no phone outside AppRoot');
  return phone;
}

/** Draws again when the selected value changes. It must be one of the view's own answers, or a primitive. */
export function useView<Value>(select: (view: Phone['view']) => Value): Value {
  const { subscribe, view } = usePhone();
  return useSyncExternalStore(use(ScreenChanges) ?? subscribe, () => select(view));
}

export function useHere(): Point | null {
  return use(Here);
}

export function useToday(): string {
  return use(Today);
}

/** After the server has ended a login, what the phone holds can still be read. */
export function useIsReadOnly(): boolean {
  return useView((view) => view.login()?.state !== 'active');
}
