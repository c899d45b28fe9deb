import type { SchemaTools } from '../db/schema.ts';

export type WebhookTables = {};

export async function createWebhookTables(_: SchemaTools): Promise<void> {}
