import type { MessagePurpose } from '@field-agent/contract';
import type { Config } from '../config.ts';
import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';
import type { Needs } from '../services.ts';
import { settle, trySending } from './attempt.ts';
import { isSetUp, type LetterChannel } from './channels/channels.ts';
import type { Letter } from './channels/senders.ts';

type Recipient = { email?: string | null; phone?: string | null };

type Message = Letter & {
  to: Recipient;
  purpose: MessagePurpose;
  /** A shorter `text`, should it go by SMS. */
  smsText?: string;
  /** To drop it by. */
  id?: string;
  /** Stands for the recipient in the list of failures. Part of their address when left out. */
  shownAs?: string;
};

type Queued = Letter & { channel: LetterChannel; address: string; recipient: string; purpose: MessagePurpose };

const LETTER: JobKind<Queued> = { name: 'send_letter' };

/** Mail where it can be, else SMS. Nothing when no channel that reaches them is set up. */
export function channelFor(config: Config, { email, phone }: Recipient): LetterChannel | undefined {
  if (email && isSetUp(config, 'mail')) return 'mail';
  return phone && isSetUp(config, 'sms') ? 'sms' : undefined;
}

/**
 * Queues a mail or an SMS and says which, or queues nothing and says nothing.
 * The text may hold a code, so it is stored only in the job, which ends by `expiresAt`.
 */
export async function queueMessage(
  tx: Transaction,
  { config, newId }: Needs<'config' | 'newId'>,
  { id = newId(), to, shownAs, text, smsText = text, ...rest }: Message,
): Promise<LetterChannel | undefined> {
  const channel = channelFor(config, to);
  const address = channel === 'mail' ? to.email : to.phone;
  if (!channel || !address) return undefined;
  const recipient = shownAs ?? masked(address);
  const queued = { ...rest, channel, address, recipient, text: channel === 'sms' ? smsText : text };
  await scheduleJobs(tx, [newJob(LETTER, id, queued, tx.now)]);
  return channel;
}

export async function dropMessages(tx: Transaction, ids: string[]): Promise<void> {
  await tx.query.deleteFrom('jobs').where(tx.isAnyOf('id', ids)).execute();
}

export const letterHandler: JobHandler<Queued> = {
  kind: LETTER,
  concurrency: 8,
  async run(services, letter, job) {
    const outcome = await trySending(services, services.channels[letter.channel], letter.address, letter);
    return services.db.write((tx) => settle(tx, job, letter, outcome));
  },
};

/** Enough for a dispatcher to recognise an address that they know. */
function masked(address: string): string {
  const at = address.lastIndexOf('@');
  return at < 0
    ? `${address.slice(0, 3)}…${address.slice(-3)}`
    : `${address.slice(0, Math.min(2, at - 1))}…${address.slice(at)}`;
}
