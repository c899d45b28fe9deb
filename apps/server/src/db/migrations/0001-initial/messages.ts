import { primary, required, type SchemaTools } from '../../schema.ts';

export async function createChatTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('chatMessages')
    .addColumn('id', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('by', 'text', required)
    .addColumn('byName', 'text')
    .addColumn('text', 'text', required)
    .addColumn('taskId', key)
    .addColumn('serviceCode', 'text')
    .addColumn('announcement', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addColumn('position', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await schema.createIndex('chatByPosition').on('chatMessages').columns(['agentId', 'position']).execute();
  await schema.createIndex('chatByVersion').on('chatMessages').columns(['agentId', 'version']).execute();
  await schema.createIndex('chatByTask').on('chatMessages').column('taskId').execute();
  await schema
    .createTable('chatThreads')
    .addColumn('agentId', key, primary)
    .addColumn('lastId', key, required)
    .addColumn('lastAt', 'bigint', required)
    .addColumn('unread', 'integer', required)
    .execute();
}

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

export async function createWebhookTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('webhooks')
    .addColumn('id', key, primary)
    .addColumn('url', 'text', required)
    .addColumn('enabled', 'integer', required)
    .addColumn('secret', 'text', required)
    .addColumn('oldSecret', 'text', required)
    .addColumn('oldSecretExpiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('webhookDeliveries')
    .addColumn('id', key, primary)
    .addColumn('webhookId', key, required)
    .addColumn('type', 'text', required)
    .addColumn('taskId', key)
    .addColumn('serviceCode', 'text')
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('answer', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('retryAt', 'bigint')
    .addColumn('facts', 'text', required)
    .addColumn('personal', 'text', required)
    .execute();
  await schema.createIndex('deliveriesByWebhook').on('webhookDeliveries').columns(['webhookId', 'id']).execute();
  await schema.createIndex('deliveriesByState').on('webhookDeliveries').columns(['webhookId', 'state', 'id']).execute();
  await schema.createIndex('deliveriesByTask').on('webhookDeliveries').column('taskId').execute();
  await schema.createIndex('deliveriesByTime').on('webhookDeliveries').column('createdAt').execute();
}
