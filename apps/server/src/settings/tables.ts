import { primary, required, type SchemaTools } from '../db/schema.ts';

export type SettingsTables = {
  /** One row. `epoch` is random, and a restore changes it so that phones notice. */
  settings: { id: number; epoch: string; version: number; values: string };
};

export async function createSettingsTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('settings')
    .addColumn('id', 'integer', primary)
    .addColumn('epoch', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('values', 'text', required)
    .execute();
}
