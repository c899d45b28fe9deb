import type { SchemaTools } from '../db/schema.ts';

export type PlaceTables = {};

export async function createPlaceTables(_: SchemaTools): Promise<void> {}
