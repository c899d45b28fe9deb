import type { SchemaTools } from '../db/schema.ts';

export type TrackingTables = {};

export async function createTrackingTables(_: SchemaTools): Promise<void> {}
