import type * as Native from './preferences';

// The console shares this origin.
const PREFIX = 'field-agent-app:';

export const preferences: typeof Native.preferences = {
  get: (key) => localStorage.getItem(PREFIX + key),
  set: (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: (key) => localStorage.removeItem(PREFIX + key),
};
