import type { Problem, ReplyOf, RequestOf, Route, Tokens } from '@field-agent/contract';
import {
  type CallOptions,
  createClient,
  createRefresher,
  type Result,
  setRealTimer,
} from '@field-agent/contract/client';
import { useSyncExternalStore } from 'react';

const TOKENS_KEY = 'field-agent-console';

export class ApiError extends Error {
  readonly problem: Problem | undefined;

  constructor(problem?: Problem) {
    super(problem?.detail ?? 'The server cannot be reached');
    this.problem = problem;
  }
}

export function storedTokens(): Tokens | undefined {
  return (JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null) ?? undefined;
}

export function storeTokens(tokens: Tokens | null): void {
  localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  // A browser tells only the other tabs.
  dispatchEvent(new Event('storage'));
}

function onStorage(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export function useIsLoggedIn(): boolean {
  return useSyncExternalStore(onStorage, () => storedTokens() !== undefined);
}

const client = createClient('', { fetch: (url, init) => fetch(url, init), setTimer: setRealTimer });

const withToken = createRefresher(client, {
  read: async () => storedTokens(),
  async renewed(tokens) {
    if (storedTokens()?.refreshToken === tokens.refreshToken) storeTokens(tokens);
  },
  rejected: async () => storeTokens(null),
});

/** The console's only way to the server. It rejects with an `ApiError`. */
export async function call<R extends Route>(route: R, request: RequestOf<R> & CallOptions): Promise<ReplyOf<R>> {
  const result: Result<ReplyOf<R>> = await (storedTokens()
    ? withToken((token) => client(route, { ...request, token }))
    : client(route, request));
  if (result.kind === 'ok') return result.value;
  throw new ApiError(result.kind === 'refused' ? result.problem : undefined);
}
