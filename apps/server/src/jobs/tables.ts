import { primary, required, type SchemaTools } from '../db/schema.ts';

/** A timer or an outgoing message. A node claims one by moving `runAt` ahead, and deletes it when done. */
export type JobRow = { id: string; kind: string; payload: string; runAt: number; attempts: number };

export type JobTables = { jobs: JobRow };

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
