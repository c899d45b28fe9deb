import { primary, required, type SchemaTools } from '../db/schema.ts';

export type SettingsTables = {
  /** One row. */
  settings: {
    id: number;
    /** Random. A restore changes it, so that phones notice. */
    epoch: string;
    createdAt: number;
    restoredAt: number | null;
    /** When the restored backup was made. While it is set, offers and outgoing messages are paused. */
    restoredFrom: number | null;
    version: number;
    values: string;
  };
};

export async function createSettingsTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('settings')
    .addColumn('id', 'integer', primary)
    .addColumn('epoch', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('restoredAt', 'bigint')
    .addColumn('restoredFrom', 'bigint')
    .addColumn('version', 'integer', required)
    .addColumn('values', 'text', required)
    .execute();
}
