import { primary, required, type SchemaTools } from '../db/schema.ts';

export type ImportTables = {
  /** What makes a second import of an order harmless. */
  importedOrders: { key: string; taskId: string; addressHash: string };
  /** `fields` is JSON. */
  importMappings: { signature: string; fields: string; savedAt: number };
  importProgress: { id: string; done: number; total: number; updatedAt: number };
};

export async function createImportTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('importedOrders')
    .addColumn('key', key, primary)
    .addColumn('taskId', key, required)
    .addColumn('addressHash', 'text', required)
    .execute();

  await schema
    .createTable('importMappings')
    .addColumn('signature', key, primary)
    .addColumn('fields', 'text', required)
    .addColumn('savedAt', 'bigint', required)
    .execute();

  await schema
    .createTable('importProgress')
    .addColumn('id', key, primary)
    .addColumn('done', 'integer', required)
    .addColumn('total', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();

  // For exports. Open tasks have an index of their own.
  await schema
    .createIndex('endedTasksByStart')
    .on('tasks')
    .columns(['scheduledStart', 'id', 'endedAt'])
    .where('endedAt', 'is not', null)
    .execute();
}
