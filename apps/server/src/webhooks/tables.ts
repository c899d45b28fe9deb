import type { WebhookDelivery } from '@field-agent/contract';
import type { Flag } from '../db/schema.ts';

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
