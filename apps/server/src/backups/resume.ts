import type { Needs } from '../services.ts';
import { writeSettings } from '../settings/store.ts';

/** Ends the pause that a restore began, on every node. */
export async function resume({ db, settings }: Needs<'db' | 'settings'>): Promise<object> {
  await db.write(async (tx) => {
    // Raises the version, by which the other nodes learn of it.
    await writeSettings(tx, () => ({}));
    await tx.query.updateTable('settings').set({ restoredFrom: null }).execute();
    tx.announce({ kind: 'office', topic: 'backups', id: '' });
  });
  await settings.reload();
  return {};
}
