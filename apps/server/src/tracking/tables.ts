import { primary, type SchemaTools } from '../db/schema.ts';

/** The token is kept as it is, since the office asks for the same link again. */
export type TrackingLinkRow = { taskId: string; token: string; sentAt: number | null };

export type TrackingTables = { trackingLinks: TrackingLinkRow };

export async function createTrackingTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('trackingLinks')
    .addColumn('taskId', key, primary)
    .addColumn('token', key, (column) => column.notNull().unique())
    .addColumn('sentAt', 'bigint')
    .execute();
}
