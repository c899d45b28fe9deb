import { openDB } from 'idb';
import type * as Native from './secrets';

// A browser has no keychain. IndexedDB, unlike localStorage, says when a write is on disk.
// Where site data is blocked, opening throws. That must not happen as the module loads.
const opening = (async () =>
  openDB<{ secrets: { key: string; value: string } }>('field-agent-secrets', 1, {
    upgrade: (fresh) => void fresh.createObjectStore('secrets'),
  }))();

export const secrets: typeof Native.secrets = {
  get: async (key) => (await (await opening).get('secrets', key)) ?? null,
  async set(key, value) {
    await (await opening).put('secrets', value, key);
  },
  remove: async (key) => (await opening).delete('secrets', key),
};
