import type { AgentLogin, Tokens } from '@field-agent/contract';
import { createClient } from '@field-agent/contract/client';
import type { LimitFunction } from 'p-limit';
import { absorb, type Cache } from './cache.ts';
import { failWith, type RowChange } from './durable-store.ts';
import type { Platform } from './platform.ts';
import type { Login, Queue, QueueTables } from './queue.ts';

export type Stores = {
  platform: Platform;
  queue: Queue;
  cache: Cache;
  /** Whatever changes the tokens takes its turn, so a slow write cannot outlast a sign-out or undo the next login. */
  tokensInTurn: LimitFunction;
};

const TOKENS_KEY = 'tokens';
const handInKey = (login: Login): string => `hand-in.${login.id}`;

/** The login whose data the screens show. */
export function currentLogin(queue: Queue): Login | undefined {
  return queue.rows('logins').find((login) => login.state !== 'ended');
}

/** The login's row is written last, so a kill part-way leaves the phone signed out and not half signed in. */
export function beginLogin(
  { platform, queue, cache, tokensInTurn }: Stores,
  server: string,
  { agent, handInToken, ...tokens }: AgentLogin,
): Promise<void> {
  const login: Login = { id: platform.newId(), server, account: `${server} ${agent.id}`, state: 'active' };
  return tokensInTurn(async () => {
    await platform.secrets.set(handInKey(login), handInToken).catch(failWith('Could not store the login'));
    await storeTokens(platform, login, tokens);
    await cache.commit(() => absorb(cache, login.account, { agent }));
    await queue.commit(() => [...markCurrentLogin(queue, 'ended'), ['logins', login.id, login]]);
  });
}

export function markCurrentLogin(queue: Queue, state: Login['state']): RowChange<QueueTables>[] {
  const login = currentLogin(queue);
  return login ? [['logins', login.id, { ...login, state }]] : [];
}

/** Also runs at each start, to finish an interrupted sign-out and to erase tokens that outlived a reinstall. */
export function eraseIfSignedOut({ platform, queue, cache, tokensInTurn }: Stores): Promise<void> {
  return tokensInTurn(async () => {
    if (currentLogin(queue)) return;
    await Promise.all([
      platform.secrets.remove(TOKENS_KEY).catch(failWith('Could not erase the login')),
      cache.commit(() => (currentLogin(queue) ? [] : { replaceAllWith: [] })),
    ]);
  });
}

export function renewTokens({ platform, queue, tokensInTurn }: Stores, login: Login, tokens: Tokens): Promise<void> {
  return tokensInTurn(async () => {
    if (currentLogin(queue)?.id === login.id) await storeTokens(platform, login, tokens);
  });
}

function storeTokens({ secrets }: Platform, login: Login, tokens: Tokens): Promise<void> {
  const stored = JSON.stringify({ ...tokens, loginId: login.id });
  return secrets.set(TOKENS_KEY, stored).catch(failWith('Could not store the login'));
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
