import type { AgentLogin, Tokens } from '@field-agent/contract';
import { createClient } from '@field-agent/contract/client';
import { absorb, type Cache } from './cache.ts';
import { failWith, type RowChange } from './durable-store.ts';
import type { Platform } from './platform.ts';
import type { Login, Queue, QueueTables } from './queue.ts';

export type Stores = { platform: Platform; queue: Queue; cache: Cache };

const TOKENS_KEY = 'tokens';
const handInKey = (login: Login): string => `hand-in.${login.id}`;

/** The login whose data the screens show. */
export function currentLogin(queue: Queue): Login | undefined {
  return queue.rows('logins').find((login) => login.state !== 'ended');
}

/** The login's row is written last, so a kill part-way leaves the phone signed out and not half signed in. */
export async function beginLogin(
  stores: Stores,
  server: string,
  { agent, handInToken, ...tokens }: AgentLogin,
): Promise<void> {
  const { platform, queue, cache } = stores;
  const login: Login = { id: platform.newId(), server, account: `${server} ${agent.id}`, state: 'active' };
  await platform.secrets.set(handInKey(login), handInToken).catch(failWith('Could not store the login'));
  await storeTokens(platform, login, tokens).catch(failWith('Could not store the login'));
  await cache.commit(() => absorb(cache, login.account, { agent }));
  await queue.commit(() => [...markCurrentLogin(queue, 'ended'), ['logins', login.id, login]]);
}

export function markCurrentLogin(queue: Queue, state: Login['state']): RowChange<QueueTables>[] {
  const login = currentLogin(queue);
  return login ? [['logins', login.id, { ...login, state }]] : [];
}

/** Also runs at each start, to finish an interrupted sign-out and to erase tokens that outlived a reinstall. */
export async function eraseIfSignedOut({ platform, queue, cache }: Stores): Promise<void> {
  if (currentLogin(queue)) return;
  await platform.secrets.remove(TOKENS_KEY).catch(failWith('Could not erase the login'));
  await cache.commit(() => (!currentLogin(queue) && cache.rows('progress').length > 0 ? { replaceAllWith: [] } : []));
}

export function storeTokens({ secrets }: Platform, login: Login, tokens: Tokens): Promise<void> {
  return secrets.set(TOKENS_KEY, JSON.stringify({ ...tokens, loginId: login.id }));
}

export async function readTokens({ secrets }: Platform, login: Login): Promise<Tokens | undefined> {
  const stored = JSON.parse((await secrets.get(TOKENS_KEY)) ?? '{}') as Tokens & { loginId?: string };
  return stored.loginId === login.id ? stored : undefined;
}

export function readHandInToken({ secrets }: Platform, login: Login): Promise<string | null> {
  return secrets.get(handInKey(login));
}

/** Tells the server of a sign-out, and says whether it heard. */
export async function reportSignOut(platform: Platform, login: Login): Promise<boolean> {
  const token = await readHandInToken(platform, login);
  if (!token) return true;
  const result = await createClient(login.server, platform)('POST /auth/logout', { token });
  return result.kind === 'ok' || (result.kind === 'refused' && result.problem.code === 'unauthenticated');
}

export async function forgetLogin({ platform, queue }: Stores, login: Login): Promise<void> {
  await queue.commit(() => [['logins', login.id, null]]);
  await platform.secrets.remove(handInKey(login));
}
