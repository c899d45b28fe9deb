import { STATUS_CODES } from 'node:http';
import { DAY, HOUR, MINUTE, SECOND } from '@field-agent/domain';
import { Webhook } from 'standardwebhooks';
import type { JobHandler } from '../jobs/job.ts';
import { retryAfter } from '../messages/channels/outcome.ts';
import { errorMessage } from '../operator-error.ts';
import type { Services } from '../services.ts';
import { announceDeliveries, bodyOf, DELIVERY, dropOldDeliveries } from './deliveries.ts';
import type { DeliveryRow, WebhookRow } from './tables.ts';
import { editWebhook } from './webhooks.ts';

/** After each failed try: a little over three days in all. */
const RETRY_DELAYS = [5 * SECOND, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 5 * HOUR, 10 * HOUR, 14 * HOUR, 20 * HOUR, DAY];

type Addressed = DeliveryRow & Omit<WebhookRow, 'id'>;
type Try = Pick<DeliveryRow, 'state' | 'answer'> & { wait?: number };

export const deliveryHandler: JobHandler<unknown> = {
  kind: DELIVERY,
  concurrency: 32,
  async run(services, _, { id, attempts }) {
    const delivery = await services.db.query
      .selectFrom('webhookDeliveries')
      .innerJoin('webhooks', 'webhooks.id', 'webhookId')
      .selectAll('webhookDeliveries')
      .select(['url', 'enabled', 'secret', 'oldSecret', 'oldSecretExpiresAt'])
      .where('webhookDeliveries.id', '=', id)
      .executeTakeFirst();
    if (!delivery) return undefined;

    const { answer, wait = 0, ...tried } = await post(services, delivery);
    const delay = RETRY_DELAYS[attempts - 1];
    const state = tried.state === 'pending' && !delay ? 'failed' : tried.state;
    return services.db.write(async (tx) => {
      const jittered = Math.round((delay ?? 0) * (1 + Math.random() / 10));
      const retryAt = state === 'pending' ? tx.now + Math.max(jittered, Math.min(wait, DAY)) : null;
      await dropOldDeliveries(tx);
      await tx.updateRows('webhookDeliveries', [{ id, state, answer, retryAt, attempts: delivery.attempts + 1 }]);
      announceDeliveries(tx, delivery.webhookId);
      return retryAt === null ? undefined : { retryAt };
    });
  },
};

async function post(services: Services, delivery: Addressed): Promise<Try> {
  if (!delivery.enabled) return { state: 'failed', answer: 'The webhook was turned off' };
  const body = bodyOf(delivery);
  try {
    const { status, headers } = await services.channels.outside.post(
      delivery.url,
      signed(delivery, body, services.clock()),
      body,
    );
    const answer = `${status} ${STATUS_CODES[status] ?? ''}`.trim();
    if (status < 300) return { state: 'delivered', answer };
    if (status !== 410) return { state: 'pending', answer, wait: retryAfter(headers['retry-after'], services.clock()) };
    await editWebhook(services, delivery.webhookId, { enabled: false });
    return { state: 'failed', answer: `${answer}, so the webhook was turned off` };
  } catch (error) {
    return { state: 'pending', answer: errorMessage(error) };
  }
}

function signed(
  { id, secret, oldSecret, oldSecretExpiresAt }: Addressed,
  body: string,
  now: number,
): Record<string, string> {
  const secrets = oldSecretExpiresAt > now ? [secret, oldSecret] : [secret];
  return {
    'content-type': 'application/json',
    'user-agent': 'field-agent-delivery',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now / SECOND)),
    'webhook-signature': secrets.map((each) => new Webhook(each).sign(id, new Date(now), body)).join(' '),
  };
}
