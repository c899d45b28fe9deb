import type { WebhookDelivery } from '@field-agent/contract';
import { type Flag, primary, required, type SchemaTools } from '../db/schema.ts';

export type WebhookRow = {
  id: string;
  url: string;
  enabled: Flag;
  secret: string;
  oldSecret: string;
  oldSecretExpiresAt: number;
};

export type DeliveryRow = Pick<
  WebhookDelivery,
  'id' | 'type' | 'taskId' | 'serviceCode' | 'state' | 'attempts' | 'answer'
> & {
  webhookId: string;
  /** The event's data, as JSON, in two parts: what an erasure leaves, and what it empties. */
  facts: string;
  personal: string;
  createdAt: number;
  retryAt: number | null;
};

export type WebhookTables = { webhooks: WebhookRow; webhookDeliveries: DeliveryRow };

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
