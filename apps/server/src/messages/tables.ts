import type { BodyOf, Channel, MessagePurpose, PushPlatform } from '@field-agent/contract';
import { primary, required, type SchemaTools } from '../db/schema.ts';

/** How the latest message went. `cause` is null when it was accepted. */
export type LastTry = { lastTriedAt: number | null; cause: string | null };

export type PushTokenRow = LastTry & {
  /** A hash of the phone's address, so that one phone has one row, whoever logs in on it. */
  id: string;
  agentId: string;
  loginId: string;
  platform: PushPlatform;
  token: string;
  registeredAt: number;
};

type MessageFailureRow = {
  /** The job's, so that its tries share a row. */
  id: string;
  at: number;
  channel: Channel;
  purpose: MessagePurpose;
  /** An agent's id, a service code or a masked address: nothing that an erasure has to find. */
  recipient: string;
  cause: string;
  retryAt: number | null;
};

export type MessageTables = {
  pushTokens: PushTokenRow;
  devicePermissions: BodyOf<'PUT /me/device'> & { agentId: string };
  /** One row. */
  webPushKeys: { id: number; publicKey: string; privateKey: string };
  channelStates: LastTry & { channel: Channel };
  messageFailures: MessageFailureRow;
};

export async function createMessageTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('pushTokens')
    .addColumn('id', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('loginId', key, required)
    .addColumn('platform', 'text', required)
    .addColumn('token', 'text', required)
    .addColumn('registeredAt', 'bigint', required)
    .addColumn('lastTriedAt', 'bigint')
    .addColumn('cause', 'text')
    .execute();
  await schema.createIndex('pushTokensByAgent').on('pushTokens').column('agentId').execute();
  await schema
    .createTable('devicePermissions')
    .addColumn('agentId', key, primary)
    .addColumn('notifications', 'text', required)
    .addColumn('location', 'text', required)
    .execute();
  await schema
    .createTable('webPushKeys')
    .addColumn('id', 'integer', primary)
    .addColumn('publicKey', 'text', required)
    .addColumn('privateKey', 'text', required)
    .execute();
  await schema
    .createTable('channelStates')
    .addColumn('channel', key, primary)
    .addColumn('lastTriedAt', 'bigint')
    .addColumn('cause', 'text')
    .execute();
  await schema
    .createTable('messageFailures')
    .addColumn('id', key, primary)
    .addColumn('at', 'bigint', required)
    .addColumn('channel', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('recipient', key, required)
    .addColumn('cause', 'text', required)
    .addColumn('retryAt', 'bigint')
    .execute();
  await schema.createIndex('messageFailuresByTime').on('messageFailures').column('at').execute();
}
