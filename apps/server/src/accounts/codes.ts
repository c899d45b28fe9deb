import type { ReplyOf } from '@field-agent/contract';
import { HOUR, type Identifier, MINUTE, toIso } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { readIdentifier } from '../http/typed-values.ts';
import { channelFor, queueMessage } from '../messages/outbox.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { countUse, resetCount, spend } from './limits.ts';
import { hashToken, newCode } from './secrets.ts';
import type { CodeRow, UserRow } from './tables.ts';
import { findUser, lockUser, mayLogIn } from './users.ts';
import { codeWording } from './wording.ts';

const SENT = { digits: 6, minutes: 10 };
/** Too long to guess, so no limit applies to it, and it lets an agent in whatever a stranger does. */
const FROM_OFFICE = { digits: 12, lifetime: HOUR };
/** From everybody together. One network has a third of them, so it cannot spoil somebody else's code. */
const MOST_WRONG_GUESSES = 15;

export type CodeNeeds = Needs<'db' | 'config' | 'newId' | 'settings'>;

export async function requestCode(
  needs: CodeNeeds,
  typed: string,
  network: string,
): Promise<ReplyOf<'POST /auth/code'>> {
  const to = readIdentifier(typed, needs.settings.current.region);
  await needs.db.write(async (tx) => {
    await spend(tx, 'codesFromNetwork', network);
    await spend(tx, 'codesToAddressFromNetwork', `${to.value} ${network}`);
    const user = await findUser(tx, 'app', to);
    // Passing on a refusal from here would tell who has an account.
    if (mayLogIn(user)) await sendCode(tx, needs, user, 'sent', to);
  });
  return { channelReady: channelFor(needs.config, { [to.kind]: to.value }) !== undefined };
}

export async function sendCode(
  tx: Transaction,
  needs: CodeNeeds,
  user: UserRow,
  kind: 'sent' | 'new_address',
  address: Identifier,
): Promise<Refusal | undefined> {
  const to = { [address.kind]: address.value };
  const channel = channelFor(needs.config, to);
  if (!channel) return new Refusal('channel_not_set_up', 'This server cannot send a code there. Ask the office');
  const refusal =
    (await countUse(tx, 'codesToAddress', `${kind} ${address.value}`)) ??
    // Anybody can sign up with any number, and each SMS costs money.
    (user.state === 'pending' ? await countUse(tx, `${channel}ToUnapproved`) : undefined);
  if (refusal) return refusal;

  const code = newCode(SENT.digits);
  const expiresAt = tx.now + SENT.minutes * MINUTE;
  await storeCode(tx, code, { userId: user.id, kind, address: address.value, expiresAt });
  const wording = codeWording(needs.settings.current, kind, code, SENT.minutes);
  await queueMessage(tx, needs, { to, purpose: 'code', expiresAt, ...wording });
  return undefined;
}

export async function issueOfficeCode(
  tx: Transaction,
  userId: string,
): Promise<ReplyOf<'POST /office/agents/{id}/code'>> {
  const code = newCode(FROM_OFFICE.digits);
  const expiresAt = tx.now + FROM_OFFICE.lifetime;
  await storeCode(tx, code, { userId, kind: 'from_office', address: '', expiresAt });
  return { code, expiresAt: toIso(expiresAt) };
}

export async function voidCodes(tx: Transaction, userId: string): Promise<void> {
  await tx.query.deleteFrom('codes').where('userId', '=', userId).execute();
}

/** `guesser` names the account as it was typed, and where the guess came from. */
type Guess = { userId: string | undefined; guesser: string; kind: 'sent' | 'new_address'; code: string };

/** Uses a code up and does `work` with it. If that fails, the code still holds. */
export async function redeemCode<Result>(
  { db }: Needs<'db'>,
  guess: Guess,
  work: (tx: Transaction, user: UserRow, code: CodeRow) => Promise<Result>,
): Promise<Result> {
  const outcome = await db.write(async (tx) => {
    const user = await lockUser(tx, guess.userId ?? '');
    const code = await matchCode(tx, guess);
    // Returned, since throwing would undo the count of this guess.
    if (!code || !mayLogIn(user)) return new Refusal('wrong_code');
    await tx.query.deleteFrom('codes').where('userId', '=', user.id).where('kind', '=', code.kind).execute();
    return work(tx, user, code);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Counts a wrong guess, and leaves a right code unused. */
export async function matchCode(
  tx: Transaction,
  { userId = '', guesser, kind, code }: Guess,
): Promise<CodeRow | undefined> {
  const match = await tx.query
    .selectFrom('codes')
    .selectAll()
    .where('userId', '=', userId)
    .where('kind', 'in', kind === 'sent' ? [kind, 'from_office'] : [kind])
    .where('hash', '=', hashCode(userId, code))
    .where('expiresAt', '>', tx.now)
    .where('wrongGuesses', '<', MOST_WRONG_GUESSES)
    .executeTakeFirst();
  if (match?.kind !== 'from_office') await spend(tx, 'codeGuesses', guesser);
  if (match) await resetCount(tx, 'codeGuesses', guesser);
  else {
    await tx.query
      .updateTable('codes')
      .set((eb) => ({ wrongGuesses: eb('wrongGuesses', '+', 1) }))
      .where((where) => where.and({ userId, kind }))
      .execute();
  }
  return match;
}

async function storeCode(tx: Transaction, code: string, about: Omit<CodeRow, 'hash' | 'wrongGuesses'>): Promise<void> {
  const row = { ...about, hash: hashCode(about.userId, code), wrongGuesses: 0 };
  await tx.query
    .insertInto('codes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(row))
    .execute();
}

function hashCode(userId: string, typed: string): string {
  return hashToken(`${userId} ${typed.replace(/[\s-]/g, '')}`);
}
