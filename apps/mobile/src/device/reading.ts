import { useSyncExternalStore } from 'react';

/** Something that the device reports outside React, and that screens follow. */
export type Reading<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createReading<Value>(first: Value): Reading<Value> {
  let current = first;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useReading<Value>({ subscribe, get }: Reading<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
