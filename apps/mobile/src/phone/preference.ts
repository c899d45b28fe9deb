import { preferences } from '../device/preferences';
import { createReading, type Reading } from '../device/reading';
import { reportError } from './errors';

/** One of the phone's preferences, which screens can follow. */
export function storedPreference(key: string): Reading<string | null> {
  const changes = createReading<string | null>(null);
  return {
    subscribe: changes.subscribe,
    get: () => preferences.get(key),
    set(value) {
      try {
        if (value === null) preferences.remove(key);
        else preferences.set(key, value);
        changes.set(value);
      } catch (error) {
        reportError(error);
      }
    },
  };
}
