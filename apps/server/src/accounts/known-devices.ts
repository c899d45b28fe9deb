// Behind one address, such as a depot's Wi-Fi or a mobile carrier's, only a cookie tells a device that has logged in
// before from a stranger who is guessing. Browsers and the phones' own HTTP clients keep it by themselves.
import { SECOND } from '@field-agent/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Reader } from '../db/database.ts';
import type { Needs } from '../services.ts';
import { networkOf } from './limits.ts';
import { LIFETIMES, type NewLogin } from './logins.ts';
import { hashToken } from './secrets.ts';

/** Where a guess comes from. */
export type Origin = { network: string; deviceToken: string | undefined };

export function originOf({ ip, headers }: FastifyRequest): Origin {
  return { network: networkOf(ip), deviceToken: /(?:^|; *)device=([\w-]+)/.exec(headers.cookie ?? '')?.[1] };
}

/** The cookie goes only to `path`, so no other request carries it. */
export function rememberDevice<Login extends NewLogin>(
  { publicUrl }: Needs<'publicUrl'>,
  reply: FastifyReply,
  path: '/auth' | '/office/login',
  login: Login,
): Login {
  const secure = publicUrl().startsWith('https:') ? '; Secure' : '';
  const attributes = `Path=${path}; Max-Age=${LIFETIMES.device / SECOND}; HttpOnly; SameSite=Strict${secure}`;
  void reply.header('set-cookie', `device=${login.deviceToken}; ${attributes}`);
  return login;
}

export async function userOfDevice(db: Reader, { deviceToken }: Origin, now: number): Promise<string | undefined> {
  if (!deviceToken) return undefined;
  const token = await db.query
    .selectFrom('tokens')
    .select('userId')
    .where((where) => where.and({ hash: hashToken(deviceToken), kind: 'device' }))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return token?.userId;
}
