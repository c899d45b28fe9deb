import type { Tokens } from '../accounts.ts';
import { type Client, NO_REPLY, type Result } from './http.ts';

export type TokenKeeper = {
  /** Nothing while the tokens cannot be read, which is no reason to end the login. */
  read(): Promise<Tokens | undefined>;
  renewed(tokens: Tokens): Promise<void>;
  /** The server itself refused the refresh token. Nothing else ends a login. */
  rejected(): Promise<void>;
};

/** Runs a request with the access token, and once more with a new one if that had expired. */
export type WithToken = <Value>(send: (token: string) => Promise<Result<Value>>) => Promise<Result<Value>>;

export function createRefresher(client: Client, keeper: TokenKeeper): WithToken {
  let refreshing: Promise<Result<Tokens>> | undefined;

  async function refresh({ refreshToken }: Tokens): Promise<Result<Tokens>> {
    const result = await client('POST /auth/refresh', { body: { refreshToken } });
    if (result.kind === 'ok') await keeper.renewed(result.value);
    if (result.kind === 'refused' && result.problem.code === 'login_ended') await keeper.rejected();
    return result;
  }

  return async (send) => {
    const tokens = await keeper.read();
    if (!tokens) return NO_REPLY;
    const result = await send(tokens.accessToken);
    if (result.kind !== 'refused' || result.problem.code !== 'unauthenticated') return result;

    refreshing ??= refresh(tokens).finally(() => (refreshing = undefined));
    const refreshed = await refreshing;
    return refreshed.kind === 'ok' ? send(refreshed.value.accessToken) : refreshed;
  };
}
