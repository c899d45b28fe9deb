import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { listDeliveries, resendDelivery, sendTestEvent } from './deliveries.ts';
import { addWebhook, editWebhook, listWebhooks, removeWebhook, replaceSecret } from './webhooks.ts';

export function webhookRoutes(route: Router, services: Services): void {
  route('GET /office/webhooks', async () => ({ webhooks: await listWebhooks(services.db) }));
  route('POST /office/webhooks', ({ body }) => addWebhook(services, body.url));
  route('PATCH /office/webhooks/{id}', ({ params, body }) => editWebhook(services, params.id, body));
  route('DELETE /office/webhooks/{id}', ({ params }) => removeWebhook(services, params.id));
  route('POST /office/webhooks/{id}/secret', ({ params }) => replaceSecret(services, params.id));
  route('POST /office/webhooks/{id}/test', ({ params }) => sendTestEvent(services, params.id));
  route('GET /office/webhooks/{id}/deliveries', ({ params, query }) => listDeliveries(services.db, params.id, query));
  route('POST /office/webhook-deliveries/{id}/resend', ({ params }) => resendDelivery(services, params.id));
}
