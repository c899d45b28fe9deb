import type { QueryOf, ReplyOf } from '@field-agent/contract';
import { DAY, toIso } from '@field-agent/domain';
import type { Reader, Transaction } from '../db/database.ts';
import { readPage } from '../http/paging.ts';
import { type JobKind, newJob, replaceJobs, scheduleJobs } from '../jobs/job.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { DeliveryRow } from './tables.ts';
import { getWebhook } from './webhooks.ts';

const KEPT_FOR = 14 * DAY;

export type WebhookEvent = Pick<DeliveryRow, 'type' | 'taskId' | 'serviceCode'> & { facts: object; personal: object };

/** The job has its delivery's id. */
export const DELIVERY: JobKind<{ queuedAt: number }> = { name: 'deliver_webhook' };

export async function queueDeliveries(
  tx: Transaction,
  { newId }: Needs<'newId'>,
  webhookIds: string[],
  events: WebhookEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const rows = events.flatMap((event) =>
    webhookIds.map((webhookId): DeliveryRow => ({
      ...event,
      id: newId(),
      webhookId,
      facts: JSON.stringify(event.facts),
      personal: JSON.stringify(event.personal),
      state: 'pending',
      attempts: 0,
      answer: null,
      createdAt: tx.now,
      retryAt: null,
    })),
  );
  await tx.insertRows('webhookDeliveries', rows);
  await scheduleJobs(
    tx,
    rows.map(({ id }) => newJob(DELIVERY, id, { queuedAt: tx.now }, tx.now)),
  );
  for (const id of webhookIds) announceDeliveries(tx, id);
}

export function bodyOf({ type, createdAt, facts, personal }: DeliveryRow): string {
  const data = { ...(JSON.parse(facts) as object), ...(JSON.parse(personal) as object) };
  return JSON.stringify({ type, timestamp: toIso(createdAt), data });
}

export async function listDeliveries(
  db: Reader,
  webhookId: string,
  { state, limit, after }: QueryOf<'GET /office/webhooks/{id}/deliveries'>,
): Promise<ReplyOf<'GET /office/webhooks/{id}/deliveries'>> {
  await getWebhook(db, webhookId);
  const newestFirst = db.query
    .selectFrom('webhookDeliveries')
    .selectAll()
    .where((where) => where.and({ webhookId, state }))
    .orderBy('id', 'desc');
  const older = after ? newestFirst.where('id', '<', after) : newestFirst;
  const { rows, next } = await readPage(older, { limit }, ({ id }) => id);
  const deliveries = rows

    .map((row) => ({ ...row, createdAt: toIso(row.createdAt), retryAt: toIso(row.retryAt), body: bodyOf(row) }));
  return { deliveries, next };
}

export function sendTestEvent(needs: Needs<'db' | 'newId'>, webhookId: string): Promise<object> {
  const event: WebhookEvent = {
    type: 'webhook.test',
    taskId: null,
    serviceCode: null,
    facts: { webhookId },
    personal: {},
  };
  return needs.db.write(async (tx) => {
    await requireOn(tx, webhookId);
    await queueDeliveries(tx, needs, [webhookId], [event]);
    return {};
  });
}

export function resendDelivery({ db }: Needs<'db'>, id: string): Promise<object> {
  return db.write(async (tx) => {
    const delivery = await tx.query
      .updateTable('webhookDeliveries')
      .set({ state: 'pending', answer: null, retryAt: null })
      .where('id', '=', id)
      .returning('webhookId')
      .executeTakeFirst();
    if (!delivery) throw notFound('delivery');
    await requireOn(tx, delivery.webhookId);
    await replaceJobs(tx, [newJob(DELIVERY, id, { queuedAt: tx.now }, tx.now)]);
    announceDeliveries(tx, delivery.webhookId);
    return {};
  });
}

async function requireOn(db: Reader, webhookId: string): Promise<void> {
  if (!(await getWebhook(db, webhookId)).enabled) throw new Refusal('webhook_off');
}

/** The log keeps that each event happened, and one still to be sent goes out with ids and status alone. */
export async function eraseFromDeliveries(tx: Transaction, taskIds: string[]): Promise<void> {
  await tx.query
    .updateTable('webhookDeliveries')
    .set({ personal: '{}' })
    .where(tx.isAnyOf('taskId', taskIds))
    .execute();
}

/** A few with each try, which outpaces the log's growth and never makes one long transaction. */
export async function dropOldDeliveries(tx: Transaction, most = 10): Promise<void> {
  const old = tx.query
    .selectFrom('webhookDeliveries')
    .select('id')
    .where('createdAt', '<', tx.now - KEPT_FOR);
  const few = old.where('state', '!=', 'pending').orderBy('createdAt').limit(most);
  await tx.query
    .deleteFrom('webhookDeliveries')
    .where('id', 'in', tx.lockRows(few, { skipLocked: true }))
    .execute();
}

export function announceDeliveries(tx: Transaction, webhookId: string): void {
  tx.announce({ kind: 'office', topic: 'deliveries', id: webhookId });
}
