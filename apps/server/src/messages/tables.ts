import type { SchemaTools } from '../db/schema.ts';

export type MessageTables = {};

export async function createMessageTables(_: SchemaTools): Promise<void> {}
