import { TASK_STATUSES } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OWNER } from './endpoint.ts';
import { ById, Done, Input, Next, Nullable, OneOf, Paging, Text, Time } from './fields.ts';

export const webhookProblems = {
  too_many_webhooks: [409, 'There are too many webhooks'],
  webhook_off: [409, 'This webhook is turned off'],
} as const;

const EventType = OneOf([
  ...(['created', 'edited', 'taken_back', ...TASK_STATUSES] as const).map((name) => `task.${name}` as const),
  'webhook.test',
]);

const Webhook = Type.Object({
  id: Type.String(),
  url: Type.String(),
  enabled: Type.Boolean({ description: 'An answer of 410 turns it off.' }),
  secret: Type.String({ description: 'Verifies signatures, with any Standard Webhooks library.' }),
});
export type Webhook = Static<typeof Webhook>;

const DeliveryState = OneOf(['pending', 'delivered', 'failed']);

const WebhookDelivery = Type.Object({
  id: Type.String({ description: 'The `webhook-id` header.' }),
  type: EventType,
  taskId: Nullable(Type.String()),
  serviceCode: Nullable(Type.String()),
  state: DeliveryState,
  attempts: Type.Integer(),
  answer: Nullable(Type.String({ description: "The latest try's HTTP status, or why there was none." })),
  createdAt: Time,
  retryAt: Nullable(Time),
  body: Type.String(),
});
export type WebhookDelivery = Static<typeof WebhookDelivery>;

const Url = Text(2000, 'An https address on the public internet, or a host in `ALLOWED_PRIVATE_HOSTS`.');

export const webhookEndpoints = {
  'GET /office/webhooks': {
    summary: 'The webhooks',
    access: OWNER,
    reply: Type.Object({ webhooks: Type.Array(Webhook) }),
  },
  'POST /office/webhooks': {
    summary: 'Add a webhook, which gets every task event',
    access: OWNER,
    body: Input({ url: Url }),
    reply: Webhook,
    statuses: [201],
    problems: ['too_many_webhooks'],
  },
  'PATCH /office/webhooks/{id}': {
    summary: "Change a webhook's address, or turn it on or off",
    access: OWNER,
    params: ById,
    body: Input({ url: Type.Optional(Url), enabled: Type.Optional(Type.Boolean()) }),
    reply: Webhook,
  },
  'DELETE /office/webhooks/{id}': { summary: 'Remove a webhook and its log', access: OWNER, params: ById, reply: Done },
  'POST /office/webhooks/{id}/secret': {
    summary: "Replace a webhook's secret",
    description: 'For 24 hours deliveries are signed with the old one too.',
    access: OWNER,
    params: ById,
    reply: Webhook,
  },
  'POST /office/webhooks/{id}/test': {
    summary: 'Send a webhook a test event',
    access: OWNER,
    params: ById,
    reply: Done,
    statuses: [202],
    problems: ['webhook_off'],
  },
  'GET /office/webhooks/{id}/deliveries': {
    summary: "A webhook's deliveries, newest first",
    access: OWNER,
    params: ById,
    query: Input({ state: Type.Optional(DeliveryState), ...Paging.properties }),
    reply: Type.Object({ deliveries: Type.Array(WebhookDelivery), next: Next }),
  },
  'POST /office/webhook-deliveries/{id}/resend': {
    summary: 'Send a delivery again',
    access: OWNER,
    params: ById,
    reply: Done,
    statuses: [202],
    problems: ['webhook_off'],
  },
} as const satisfies Endpoints;
