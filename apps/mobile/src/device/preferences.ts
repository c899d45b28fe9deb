import Storage from 'expo-sqlite/kv-store';

type Preferences = {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
};

/** Small values that belong to the phone, not to an account: they outlast a sign-out. */
export const preferences: Preferences = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => void Storage.removeItemSync(key),
};
