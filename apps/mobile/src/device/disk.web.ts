import type { DiskRow, DiskWrite } from '@field-agent/sync';
import { openDB } from 'idb';
import type * as Native from './disk';

export const openDisk: typeof Native.openDisk = async (name) => {
  const database = await openDB<{ rows: { key: [string, string]; value: DiskRow } }>(`field-agent-${name}`, 1, {
    upgrade: (fresh) => void fresh.createObjectStore('rows', { keyPath: ['table', 'id'] }),
  });
  const otherTabs = new BroadcastChannel(`field-agent-${name}`);
  return {
    read: (table, afterId, limit) =>
      database.getAll('rows', IDBKeyRange.bound([table, afterId], [table, []], true), limit),
    async write(write) {
      const { store, done } = database.transaction('rows', 'readwrite', { durability: 'strict' });

      async function changedByAnotherTab(): Promise<DiskRow[]> {
        const expected = write.clearFirst ? [] : write.rows.filter((row) => row.was !== undefined);
        const stored = await Promise.all(
          expected.map(async ({ table, id }) => (await store.get([table, id])) ?? { table, id, json: null }),
        );
        return stored.filter(({ json }, index) => json !== expected[index]?.was);
      }

      async function compareAndSwap(): Promise<DiskRow[] | undefined> {
        const changed = await changedByAnotherTab();
        if (changed.length > 0) return changed;
        if (write.clearFirst) await store.clear();
        await Promise.all(
          write.rows.map(({ table, id, json }) =>
            json === null ? store.delete([table, id]) : store.put({ table, id, json }),
          ),
        );
        return undefined;
      }

      const [changed] = await Promise.all([compareAndSwap(), done]);
      if (!changed) otherTabs.postMessage(write);
      return changed;
    },
    onOtherWrite: (listener) =>
      otherTabs.addEventListener('message', (event: MessageEvent<DiskWrite>) => listener(event.data)),
  };
};
