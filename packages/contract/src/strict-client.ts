import type { ReplyOf, RequestOf, Route } from './api.ts';
import { type CallOptions, createClient, setRealTimer } from './client/http.ts';

/** For scripts, where anything but success is an error. */
export type StrictClient = <R extends Route>(route: R, request: RequestOf<R> & CallOptions) => Promise<ReplyOf<R>>;

export function strictClient(server: string, token?: string): StrictClient {
  const client = createClient(server, { fetch, setTimer: setRealTimer });
  return async (route, request) => {
    const result = await client(route, { token, timeout: 120_000, ...request });
    if (result.kind === 'ok') return result.value;
    throw new Error(`${route}: ${result.kind === 'refused' ? result.problem.detail : result.cause}`);
  };
}
