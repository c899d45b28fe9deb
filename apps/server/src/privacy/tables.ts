import { sql } from 'kysely';
import { required, type SchemaTools } from '../db/schema.ts';

export type PrivacyTables = {
  /** Which tasks a photo or signature proves. One file can prove several, and goes only with the last of them. */
  proofFiles: { taskId: string; key: string };
};

export async function createPrivacyTables({ schema, key }: SchemaTools): Promise<void> {
  await schema.createTable('proofFiles').addColumn('taskId', key, required).addColumn('key', key, required).execute();
  await schema.createIndex('proofFilesByTask').on('proofFiles').column('taskId').execute();
  await schema.createIndex('proofFilesByKey').on('proofFiles').column('key').execute();

  await schema.createIndex('tasksByCustomerName').on('tasks').column('customerKey').execute();
  await schema.createIndex('tasksByCustomerPhone').on('tasks').column('customerPhone').execute();
  await schema.createIndex('tasksByCustomerEmail').on('tasks').column('customerEmail').execute();
  const isKept = sql<boolean>`"endedAt" is not null and "erasedAt" is null`;
  await schema.createIndex('tasksToErase').on('tasks').columns(['erasedAt', 'endedAt']).where(isKept).execute();
}
