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
      await Promise.all([
        write.clearFirst ? store.clear() : done,
        ...write.rows.map((row) => (row.json === null ? store.delete([row.table, row.id]) : store.put(row))),
        done,
      ]);
      otherTabs.postMessage(write);
    },
    onOtherWrite: (listener) =>
      otherTabs.addEventListener('message', (event: MessageEvent<DiskWrite>) => listener(event.data)),
  };
};
