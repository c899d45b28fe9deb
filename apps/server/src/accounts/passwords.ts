import type { BodyOf } from '@field-agent/contract';
import { parseIdentifier } from '@field-agent/domain';
import { changeAgent } from '../agents/locks.ts';
import type { Transaction } from '../db/database.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { auditWithin } from '../staff/audit.ts';
import type { Caller } from './callers.ts';
import { matchCode, redeemCode, voidCodes } from './codes.ts';
import { isInvitePassword } from './invites.ts';
import { type Origin, userOfDevice } from './known-devices.ts';
import { countUse, refuseIfSpent, resetCount, spend } from './limits.ts';
import { endLogins } from './logins.ts';
import { hashNewPassword, isPassword } from './secrets.ts';
import type { UserRow } from './tables.ts';
import { changeUser, findUser, lockUser, mayLogIn } from './users.ts';

type PasswordNeeds = Needs<'db' | 'settings' | 'newId' | 'clock'>;
type PasswordChange = BodyOf<'POST /auth/password'>;

/** Somebody's claim to an account. An unknown account is counted like a known one, so limits give nothing away. */
type Claim = { user: UserRow | undefined; guesser: string; network: string; otherWays?: string };

/** A stranger on the same network can use up a new device's tries. */
const OTHER_WAYS_IN = {
  app: 'use another network, or log in with a code',
  office: 'use another network, or a browser that you have logged in with',
};

export async function claimTo(
  { db, settings, clock }: PasswordNeeds,
  side: UserRow['side'],
  typed: string,
  origin: Origin,
): Promise<Claim> {
  const identifier = parseIdentifier(typed, settings.current.region);
  const user = identifier && (await findUser(db, side, identifier));
  const knownAs = await userOfDevice(db, origin, clock());
  // The account's own devices count apart from the rest of their network, so nobody there can use up their tries.
  const network = knownAs && knownAs === user?.id ? `${origin.network} ${knownAs}` : origin.network;
  const guesser = `${side} ${identifier?.value} ${network}`;
  return { user: mayLogIn(user) ? user : undefined, guesser, network, otherWays: OTHER_WAYS_IN[side] };
}

/** Does `work` if the password is right, and else gives nothing. */
export async function withPassword<Result>(
  { db }: Needs<'db'>,
  { user, guesser, network, otherWays }: Claim,
  password: string,
  work: (tx: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result | undefined> {
  // Counted first, or guesses sent side by side would all be checked.
  await db.write(async (tx) => {
    await refuseIfSpent(tx, 'wrongGuessesFromNetwork', network, otherWays);
    await spend(tx, 'passwordGuesses', guesser, otherWays);
  });
  const chosenHash = user?.inviteExpiresAt === null ? user.passwordHash : undefined;
  const matches = (user && isInvitePassword(password, user)) || (await isPassword(password, chosenHash));

  return db.write(async (tx) => {
    if (!user || !matches || !(await lockIfUnchanged(tx, user))) {
      await countUse(tx, 'wrongGuessesFromNetwork', network);
      return undefined;
    }
    if ((user.inviteExpiresAt ?? Infinity) <= tx.now) throw new Refusal('invite_expired');
    await resetCount(tx, 'passwordGuesses', guesser);
    return work(tx, user);
  });
}

/** Hashing is slow and holds no lock, so the account may have been closed or its password changed meanwhile. */
async function lockIfUnchanged(tx: Transaction, { id, passwordHash }: UserRow): Promise<boolean> {
  const user = await lockUser(tx, id);
  return mayLogIn(user) && user.passwordHash === passwordHash;
}

export async function resetForgottenPassword(
  needs: PasswordNeeds,
  { identifier, code, newPassword }: { identifier: string; code: string; newPassword: string },
  origin: Origin,
): Promise<object> {
  const { user, guesser } = await claimTo(needs, 'app', identifier, origin);
  return setPasswordByCode(needs, { userId: user?.id, guesser, code }, newPassword);
}

export async function changePassword(
  needs: PasswordNeeds,
  { id, loginId }: Caller,
  { currentPassword, code, newPassword }: PasswordChange,
): Promise<object> {
  const user = await needs.db.query.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw new Refusal('forbidden', 'An API key has no password');
  if (newPassword.normalize() === currentPassword?.normalize() || isInvitePassword(newPassword, user))
    throw invalidField('newPassword', 'must differ from the current password');
  // Only the account's own logins can guess here, so they share one count wherever they are.
  if (code !== undefined) return setPasswordByCode(needs, { userId: id, guesser: id, code }, newPassword, loginId);
  if (currentPassword === undefined && user.inviteExpiresAt === null)
    throw invalidField('currentPassword', 'or code is required');

  await needs.db.write((tx) => spend(tx, 'passwordChanges', id));
  const passwordHash = await hashNewPassword('newPassword', newPassword);
  const save = (tx: Transaction): Promise<object> => savePassword(tx, needs, user, passwordHash, loginId);
  const saved = await (currentPassword === undefined
    ? needs.db.write(async (tx) => (await lockIfUnchanged(tx, user)) && save(tx))
    : withPassword(needs, { user, guesser: id, network: id }, currentPassword, save));
  if (saved) return saved;
  throw new Refusal('wrong_password', undefined, { fields: [{ field: 'currentPassword', message: 'is wrong' }] });
}

async function setPasswordByCode(
  needs: PasswordNeeds,
  typed: { userId: string | undefined; guesser: string; code: string },
  newPassword: string,
  keptLoginId = '',
): Promise<object> {
  const guess = { ...typed, kind: 'sent' } as const;
  // Before the slow hash, which a stranger could otherwise keep busy.
  if (!(await needs.db.write((tx) => matchCode(tx, guess)))) throw new Refusal('wrong_code');
  const passwordHash = await hashNewPassword('newPassword', newPassword);
  return redeemCode(needs, guess, (tx, user) => savePassword(tx, needs, user, passwordHash, keptLoginId));
}

async function savePassword(
  tx: Transaction,
  needs: PasswordNeeds,
  user: UserRow,
  passwordHash: string,
  keptLoginId: string,
): Promise<object> {
  await changeUser(tx, user.id, { passwordHash, inviteExpiresAt: null });
  await voidCodes(tx, user.id);
  await endLogins(tx, user.id, ['!=', keptLoginId]);
  await (user.side === 'app'
    ? changeAgent(tx, user.id, {})
    : auditWithin(tx, needs, user, 'POST /auth/password', user.id));
  return {};
}
