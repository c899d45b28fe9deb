import { DAY, HOUR, MINUTE, SECOND } from '@field-agent/domain';
import ipaddr from 'ipaddr.js';
import type { Reader, Transaction } from '../db/database.ts';
import { Refusal } from '../refusal.ts';
import { hashToken } from './secrets.ts';

/** No limit on guesses counts by account alone, or a stranger could use it up and lock its owner out. */
const LIMITS = {
  signUpsFromNetwork: { most: 500, within: HOUR },
  wrongGuessesFromNetwork: { most: 1000, within: 15 * MINUTE },
  passwordGuesses: { most: 10, within: 15 * MINUTE },
  codeGuesses: { most: 5, within: 15 * MINUTE },
  codesFromNetwork: { most: 300, within: HOUR },
  codesToAddressFromNetwork: { most: 5, within: 8 * HOUR },
  codesToAddress: { most: 20, within: DAY },
  addressChanges: { most: 5, within: DAY },
  passwordChanges: { most: 20, within: HOUR },
  chatByAgent: { most: 600, within: HOUR },
  writesByUnapproved: { most: 500, within: DAY },
  smsToUnapproved: { most: 50, within: DAY },
  mailToUnapproved: { most: 500, within: DAY },
};

type LimitName = keyof typeof LIMITS;

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(wait: number, otherWays?: string) {
    const inWords = wait > HOUR ? `${Math.ceil(wait / HOUR)} hours` : `${Math.ceil(wait / MINUTE)} min`;
    super('rate_limited', `Too many tries. Try again in ${inWords}${otherWays ? `, ${otherWays}` : ''}`);
    this.retryAfterSeconds = Math.ceil(wait / SECOND);
  }
}

/** What a caller is counted as. One IPv6 subscriber has a whole /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function keyOf(name: LimitName, subject: string): string {
  return hashToken(`${name} ${subject}`);
}

/** Counts one use, and gives the refusal if that was one too many. */
export async function countUse(
  tx: Transaction,
  name: LimitName,
  subject = '',
  otherWays?: string,
): Promise<RateLimited | undefined> {
  const { most, within } = LIMITS[name];
  const { used, resetsAt } = await tx.query
    .insertInto('rateLimits')
    .values({ key: keyOf(name, subject), used: 1, resetsAt: tx.now + within })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const ifOver = eb.case().when('rateLimits.resetsAt', '<=', tx.now);
        return {
          used: ifOver
            .then(1)
            .else(eb('rateLimits.used', '+', 1))
            .end(),
          resetsAt: ifOver.then(eb.ref('excluded.resetsAt')).else(eb.ref('rateLimits.resetsAt')).end(),
        };
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used === 1) await forgetEndedCounts(tx);
  return used > most ? new RateLimited(resetsAt - tx.now, otherWays) : undefined;
}

export async function spend(tx: Transaction, name: LimitName, subject: string, otherWays?: string): Promise<void> {
  const refusal = await countUse(tx, name, subject, otherWays);
  if (refusal) throw refusal;
}

export async function refuseIfSpent(
  tx: Transaction,
  name: LimitName,
  subject: string,
  otherWays?: string,
): Promise<void> {
  const count = await tx.query
    .selectFrom('rateLimits')
    .selectAll()
    .where('key', '=', keyOf(name, subject))
    .executeTakeFirst();
  if (count && count.used >= LIMITS[name].most && count.resetsAt > tx.now)
    throw new RateLimited(count.resetsAt - tx.now, otherWays);
}

export async function resetCount(db: Reader, name: LimitName, subject: string): Promise<void> {
  await db.query.deleteFrom('rateLimits').where('key', '=', keyOf(name, subject)).execute();
}

/** Each new count clears a few old ones, so the table needs no timer. */
async function forgetEndedCounts(tx: Transaction): Promise<void> {
  const ended = tx.query.selectFrom('rateLimits').select('key').where('resetsAt', '<=', tx.now).limit(10);
  await tx.query
    .deleteFrom('rateLimits')
    .where('key', 'in', tx.lockRows(ended, { skipLocked: true }))
    .execute();
}
