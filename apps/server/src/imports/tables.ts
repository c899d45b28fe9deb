import type { SchemaTools } from '../db/schema.ts';

export type ImportTables = {};

export async function createImportTables(_: SchemaTools): Promise<void> {}
