import type { Backup } from '@field-agent/contract';
import { primary, required, type SchemaTools } from '../db/schema.ts';

export type BackupRow = Omit<Backup, 'at'> & { id: string; at: number };

export type BackupTables = { backups: BackupRow };

export async function createBackupTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('backups')
    .addColumn('id', key, primary)
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('bytes', 'bigint', required)
    .addColumn('lostFiles', 'integer', required)
    .addColumn('failure', 'text')
    .execute();
}
