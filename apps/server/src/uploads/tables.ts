import { primary, required, type SchemaTools } from '../db/schema.ts';

/** Written once the file is safely stored. Never removed for being unused: its proof may be weeks behind. */
type UploadRow = { key: string; agentId: string; contentType: string; bytes: number; createdAt: number };

export type UploadTables = { uploads: UploadRow };

export async function createUploadTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('uploads')
    .addColumn('key', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('contentType', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('uploadsByAgent').on('uploads').columns(['agentId', 'createdAt']).execute();
}
