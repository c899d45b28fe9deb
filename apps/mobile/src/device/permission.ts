import type { PermissionResponse } from 'expo';
import { createReading, type Reading } from './reading';

/** `unavailable`: no prompt would help, because the service is switched off or the browser lacks it. */
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** Undefined until it has been checked. */
export type Permission = Reading<PermissionState | undefined> & { check(): Promise<void>; ask(): Promise<void> };

type Prompt = { check(): Promise<PermissionState>; ask(): Promise<PermissionState> };

export function createPermission(prompt: Prompt): Permission {
  const state = createReading<PermissionState | undefined>(undefined);
  const keep = (answer: Promise<PermissionState>): Promise<void> =>
    answer.then(state.set, () => state.set('unavailable'));
  return { ...state, check: () => keep(prompt.check()), ask: () => keep(prompt.ask()) };
}

/** Not by `status`: Android 13 calls notifications denied before it has ever asked. */
export function stateOf({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
