import type { Tokens } from '@field-agent/contract';
import { DAY, HOUR } from '@field-agent/domain';
import { changeAgent } from '../agents/locks.ts';
import type { Reader, Transaction } from '../db/database.ts';
import { dropPushTokens } from '../messages/devices.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Caller } from './callers.ts';
import { spend } from './limits.ts';
import { hashToken, newToken } from './secrets.ts';
import type { TokenRow } from './tables.ts';
import { lockUser } from './users.ts';

export const LIFETIMES: Record<TokenRow['kind'], number> = {
  access: HOUR,
  refresh: 90 * DAY,
  hand_in: 365 * DAY,
  device: 365 * DAY,
};

export type NewLogin = Tokens & { deviceToken: string };

type Login = Pick<TokenRow, 'userId' | 'loginId'>;

export async function issueToken(tx: Transaction, login: Login, kind: TokenRow['kind']): Promise<string> {
  const token = newToken();
  await tx.insertRows('tokens', [{ ...login, kind, hash: hashToken(token), expiresAt: tx.now + LIFETIMES[kind] }]);
  return token;
}

async function issueAccess(tx: Transaction, login: Login): Promise<string> {
  const user = await tx.query
    .selectFrom('users')
    .select('wasApproved')
    .where('id', '=', login.userId)
    .executeTakeFirst();
  if (!user?.wasApproved) await spend(tx, 'writesByUnapproved', login.userId);
  return issueToken(tx, login, 'access');
}

export async function startLogin(tx: Transaction, login: Login): Promise<NewLogin> {
  return {
    accessToken: await issueAccess(tx, login),
    refreshToken: await issueToken(tx, login, 'refresh'),
    deviceToken: await issueToken(tx, login, 'device'),
  };
}

/** Earlier access tokens stay valid, so requests that refresh side by side do not undo each other. */
export function refreshLogin({ db }: Needs<'db'>, refreshToken: string): Promise<Tokens> {
  return db.write(async (tx) => {
    const login = await tx.query
      .updateTable('tokens')
      .set({ expiresAt: tx.now + LIFETIMES.refresh })
      .where('hash', '=', hashToken(refreshToken))
      .where('kind', '=', 'refresh')
      .where('expiresAt', '>', tx.now)
      .returning(['userId', 'loginId'])
      .executeTakeFirst();
    if (!login) throw new Refusal('login_ended');

    await tx.query
      .updateTable('tokens')
      .set({ expiresAt: tx.now + LIFETIMES.hand_in })
      .where((where) => where.and({ ...login, kind: 'hand_in' }))
      .execute();
    await tx.query.deleteFrom('tokens').where('userId', '=', login.userId).where('expiresAt', '<=', tx.now).execute();
    return { accessToken: await issueAccess(tx, login), refreshToken };
  });
}

/** Ends a user's logins, all of them or those picked, and says how many were live. Hand-in and device tokens stay. */
export async function endLogins(
  tx: Transaction,
  userId: string,
  [comparison, loginId]: ['=' | '!=', string] = ['!=', ''],
): Promise<number> {
  const tokens = tx.query.deleteFrom('tokens').where('userId', '=', userId).where('loginId', comparison, loginId);
  // Refresh tokens go first: that waits for a refresh under way, whose new access token the second delete then sees.
  const { numDeletedRows } = await tokens.where('kind', '=', 'refresh').executeTakeFirstOrThrow();
  await tokens.where('kind', '=', 'access').execute();
  await tx.query
    .updateTable('tokens')
    .set({ loginEndedAt: tx.now })
    .where('userId', '=', userId)
    .where('loginId', comparison, loginId)
    .where('loginEndedAt', 'is', null)
    .execute();
  await dropPushTokens(tx, userId, [comparison, loginId]);
  tx.announce({ kind: 'access', userId });
  return Number(numDeletedRows);
}

/** When a hand-in token's login was ended or ran out. For one that is still live, when it would run out. */
export async function endOfLogin(db: Reader, { id: userId, loginId }: Caller): Promise<number> {
  const token = await db.query
    .selectFrom('tokens')
    .select(['expiresAt', 'loginEndedAt'])
    .where((where) => where.and({ userId, loginId, kind: 'hand_in' }))
    .executeTakeFirst();
  if (!token) throw new Refusal('unauthenticated');
  // It is renewed together with the refresh token.
  return Math.min(token.loginEndedAt ?? Infinity, token.expiresAt - LIFETIMES.hand_in + LIFETIMES.refresh);
}

export function logOut({ db }: Needs<'db'>, caller: Caller): Promise<object> {
  return db.write(async (tx) => {
    const user = await lockUser(tx, caller.id);
    const ended = await endLogins(tx, caller.id, ['=', caller.loginId]);
    if (ended === 0 || user?.side !== 'app') return {};
    // A sign-out made offline may arrive after the agent has logged in again and gone on duty.
    const isBack = [...(await liveLoginIds(tx, [caller.id]))].some((loginId) => loginId > caller.loginId);
    if (!isBack) await changeAgent(tx, caller.id, { available: 0 });
    return {};
  });
}

export async function liveLoginIds(db: Reader, userIds: string[]): Promise<Set<string>> {
  const rows = await db.query
    .selectFrom('tokens')
    .select('loginId')
    .where(db.isAnyOf('userId', userIds))
    .where('kind', '=', 'refresh')
    .unionAll(
      db.query
        .selectFrom('apiKeys')
        .select('id as loginId')
        .where(db.isAnyOf('id', userIds))
        .where('revokedAt', 'is', null),
    )
    .execute();
  return new Set(rows.map((row) => row.loginId));
}
