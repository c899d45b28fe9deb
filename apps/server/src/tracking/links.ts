import { randomBytes } from 'node:crypto';
import { DAY, HOUR } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { channelFor, dropMessages, queueMessage } from '../messages/outbox.ts';
import { LETTER_TEXTS } from '../messages/texts.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Ledger } from '../tasks/ledger.ts';
import type { TaskRow } from '../tasks/tables.ts';
import type { TrackingLinkRow } from './tables.ts';

/** From the agent's tap. A start that a phone hands in later than this is old news. */
const WORTH_SENDING_FOR = HOUR;

/** A task that nobody closes must not keep its link alive. */
export function refuseIfExpired({ endedAt, scheduledEnd, updatedAt }: TaskRow, now: number): void {
  const expiresAt = endedAt === null ? Math.max(scheduledEnd, updatedAt) + 7 * DAY : endedAt + DAY;
  if (expiresAt <= now) throw new Refusal('link_expired');
}

export function trackingLink(needs: Needs<'db' | 'publicUrl'>, taskId: string): Promise<{ url: string }> {
  return needs.db.write(async (tx) => {
    const task = await tx.query.selectFrom('tasks').selectAll().where('id', '=', taskId).executeTakeFirst();
    if (!task) throw notFound('task');
    refuseIfExpired(task, tx.now);
    return { url: urlOf(needs, await linkOf(tx, taskId)) };
  });
}

/** A customer gets the link once, when the first agent starts their task. */
export async function sendTrackingLinks(
  tx: Transaction,
  { happenings, settings }: Ledger,
  needs: Needs<'config' | 'newId' | 'publicUrl'>,
): Promise<void> {
  if (!settings.sendTrackingLinks) return;
  for (const happening of happenings) {
    if (happening.kind !== 'stepped' || happening.event.status !== 'started') continue;
    const { task, assignment, event } = happening;
    const to = recipientOf(needs, task);
    const expiresAt = Date.parse(event.at) + WORTH_SENDING_FOR;
    if (!to || task.endedAt !== null || expiresAt <= tx.now) continue;
    const link = await linkOf(tx, task.id);
    if (link.sentAt !== null) continue;

    const letter = LETTER_TEXTS.tracking(settings.name, assignment.serviceVisit, urlOf(needs, link));
    await queueMessage(tx, needs, {
      ...letter,
      id: messageId(task.id),
      shownAs: task.serviceCode,
      to,
      purpose: 'tracking',
      expiresAt,
    });
    await tx.query.updateTable('trackingLinks').set({ sentAt: tx.now }).where('taskId', '=', task.id).execute();
  }
}

/** Ends the links of tasks whose customer is being erased, and any message still waiting to carry one. */
export async function eraseTrackingLinks(tx: Transaction, taskIds: string[]): Promise<void> {
  await tx.query.deleteFrom('trackingLinks').where(tx.isAnyOf('taskId', taskIds)).execute();
  await dropMessages(tx, taskIds.map(messageId));
}

/** SMS first: somebody waiting for the doorbell reads it sooner. */
function recipientOf({ config }: Needs<'config'>, task: TaskRow): { phone?: string; email?: string } | undefined {
  return [{ phone: task.customerPhone }, { email: task.customerEmail }].find((to) => channelFor(config, to));
}

function linkOf(tx: Transaction, taskId: string): Promise<TrackingLinkRow> {
  // Hexadecimal, because messaging apps leave a closing "-" or "_" out of a link.
  const token = randomBytes(16).toString('hex');
  return tx.query
    .insertInto('trackingLinks')
    .values({ taskId, token })
    .onConflict((conflict) => conflict.column('taskId').doUpdateSet({ taskId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

function urlOf({ publicUrl }: Needs<'publicUrl'>, { token }: TrackingLinkRow): string {
  return `${publicUrl()}/track/${token}`;
}

function messageId(taskId: string): string {
  return `tracking:${taskId}`;
}
