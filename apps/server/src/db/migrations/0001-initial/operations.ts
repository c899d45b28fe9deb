import { primary, required, type SchemaTools } from '../../schema.ts';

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

export async function createJobTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('jobs')
    .addColumn('id', key, primary)
    .addColumn('kind', key, required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await schema.createIndex('jobsByTime').on('jobs').columns(['kind', 'runAt']).execute();
}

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
