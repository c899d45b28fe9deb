import type { Channel, MessagePurpose } from '@field-agent/contract';
import { DAY, HOUR, SECOND } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import type { JobResult, RunningJob } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { type Outcome, unreachable } from './channels/outcome.ts';
import type { Sender } from './channels/senders.ts';
import type { LastTry } from './tables.ts';

export const FAILURES_KEPT_FOR: number = 7 * DAY;

/** All that is recorded of a message. */
type Envelope = { channel: Channel; purpose: MessagePurpose; recipient: string; expiresAt: number };

export async function trySending<Message extends { expiresAt: number }>(
  services: Services,
  sender: Sender<Message> | undefined,
  to: string,
  message: Message,
): Promise<Outcome> {
  if (!sender) return { kind: 'refused', cause: 'This channel is no longer set up' };
  if (message.expiresAt <= services.clock()) return { kind: 'refused', cause: 'It expired before it could be sent' };
  const outcome = await sender.send(to, message, services).catch(unreachable);
  // Vendors quote the address in their errors.
  return outcome.kind === 'accepted' ? outcome : { ...outcome, cause: outcome.cause.replaceAll(to, '…').slice(0, 500) };
}

export function lastTry(outcome: Outcome, now: number): LastTry {
  return { lastTriedAt: now, cause: outcome.kind === 'accepted' ? null : outcome.cause };
}

/** Records a try for the office to see, and says when the job is to try again. */
export async function settle(
  tx: Transaction,
  job: RunningJob,
  envelope: Envelope,
  outcome: Outcome,
): Promise<JobResult> {
  const { channel, purpose, recipient, expiresAt } = envelope;
  const next = outcome.kind === 'later' ? tx.now + Math.max(outcome.wait ?? 0, backoff(job.attempts)) : Infinity;
  const retryAt = next < expiresAt ? next : null;

  if (job.attempts > 1) await tx.query.deleteFrom('messageFailures').where('id', '=', job.id).execute();
  if (outcome.kind !== 'accepted') {
    const failure = { id: job.id, at: tx.now, channel, purpose, recipient, cause: outcome.cause, retryAt };
    await tx.query
      .deleteFrom('messageFailures')
      .where('at', '<', tx.now - FAILURES_KEPT_FOR)
      .execute();
    await tx.query
      .insertInto('messageFailures')
      .values(failure)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(failure))
      .execute();
  }
  // An app that was removed from its phone says nothing about the channel.
  if (outcome.kind !== 'gone') await recordState(tx, channel, lastTry(outcome, tx.now));
  tx.announce({ kind: 'office', topic: 'messages', id: channel });
  return retryAt === null ? undefined : { retryAt };
}

async function recordState(tx: Transaction, channel: Channel, state: LastTry): Promise<void> {
  const known = await tx.query
    .selectFrom('channelStates')
    .selectAll()
    .where('channel', '=', channel)
    .executeTakeFirst();
  // A burst of pushes must not queue for this one row's lock.
  if (known?.cause === state.cause && tx.now - (known.lastTriedAt ?? 0) < SECOND) return;
  await tx.query
    .insertInto('channelStates')
    .values({ channel, ...state })
    .onConflict((conflict) => conflict.column('channel').doUpdateSet(state))
    .execute();
}

function backoff(attempts: number): number {
  return Math.round(Math.min(10 * SECOND * 2 ** (attempts - 1), HOUR) * (1 + Math.random() / 4));
}
