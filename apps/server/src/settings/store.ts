import type { Settings } from '@field-agent/contract';
import { USUAL_SPEEDS } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import type { Needs } from '../services.ts';

const DEFAULTS: Settings = {
  name: '',
  timeZone: 'UTC',
  region: 'US',
  currency: 'USD',
  offerSeconds: 60,
  dispatchMode: 'automatic',
  support: { phone: '', email: '', address: '', website: '' },
  signupTemplate: { id: null, name: '', fields: [] },
  vehicleSpeeds: USUAL_SPEEDS,
  sendTrackingLinks: false,
  retentionDays: null,
  chatEnabled: false,
  taskTemplates: [],
  teams: [],
  failureReasons: [
    'Customer not there',
    'Wrong address',
    'Customer refused',
    'Order not available',
    'Goods damaged',
    'Vehicle problem',
  ],
};

type Snapshot = { current: Settings; version: number; epoch: string; restoredAt: number | null; isPaused: boolean };

/** This node's copy of the settings, so that reading one costs no query. */
export type SettingsStore = Snapshot & { reload(): Promise<void> };

export async function loadSettings({
  db,
  log,
  newId,
  clock,
}: Needs<'db' | 'log' | 'newId' | 'clock'>): Promise<SettingsStore> {
  await db.query
    .insertInto('settings')
    .values({ id: 1, epoch: newId(), createdAt: clock(), version: 1, values: '{}' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  async function read(): Promise<Snapshot> {
    const { epoch, version, values, restoredAt, restoredFrom } = await db.query
      .selectFrom('settings')
      .selectAll()
      .executeTakeFirstOrThrow();
    return { epoch, version, current: withDefaults(values), restoredAt, isPaused: restoredFrom !== null };
  }

  const store: SettingsStore = {
    ...(await read()),
    async reload() {
      const latest = await read();
      if (latest.version >= store.version) Object.assign(store, latest);
    },
  };
  const reload = (): void =>
    void store.reload().catch((err: unknown) => log.error({ err }, 'Could not reload settings'));
  db.signals.on('settings', reload).on('missed', reload);
  return store;
}

/** The caller reloads the store after the commit, so that its own next request sees the change. */
export async function writeSettings(tx: Transaction, change: (current: Settings) => Partial<Settings>): Promise<void> {
  const row = await tx.lockRows(tx.query.selectFrom('settings').selectAll()).executeTakeFirstOrThrow();
  const current = withDefaults(row.values);
  const values = JSON.stringify({ ...current, ...change(current) });
  await tx.query
    .updateTable('settings')
    .set({ values, version: row.version + 1 })
    .execute();
  tx.announce({ kind: 'settings' });
  tx.announce({ kind: 'office', topic: 'settings', id: '' });
}

function withDefaults(values: string): Settings {
  return { ...DEFAULTS, ...(JSON.parse(values) as Partial<Settings>) };
}
