import type { ReplyOf, RequestOf, Route } from '../api.ts';
import type { Problem } from '../problems.ts';

/** On every reply of the server. A reply without it comes from a proxy or a Wi-Fi portal. */
export const SERVER_MARK = 'field-agent';
/** That header's value. It rises when a request may hold something that older servers would refuse. */
export const API_VERSION = '1';

export const REQUEST_TIMEOUT = 10_000;

export type Failure =
  | { kind: 'refused'; problem: Problem; retryAfterSeconds?: number }
  | { kind: 'unreachable'; cause: 'no_reply' | 'gateway' | 'portal' };

export type Result<Value> = { kind: 'ok'; value: Value } | Failure;

export const NO_REPLY: Failure = { kind: 'unreachable', cause: 'no_reply' };

export type CallOptions = { token?: string; timeout?: number };

/** Never rejects: every outcome is a `Result`. */
export type Client = <R extends Route>(route: R, request: RequestOf<R> & CallOptions) => Promise<Result<ReplyOf<R>>>;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Runs `callback` after `delay` milliseconds, and returns a function that cancels it. */
export type SetTimer = (callback: () => void, delay: number) => () => void;

export const setRealTimer: SetTimer = (callback, delay) => {
  const timer = setTimeout(callback, delay);
  return () => clearTimeout(timer);
};

type AnyRequest = CallOptions & {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
};

export function createClient(server: string, network: { fetch: Fetch; setTimer: SetTimer }): Client {
  return async <R extends Route>(route: R, request: AnyRequest): Promise<Result<ReplyOf<R>>> => {
    const [method, path = ''] = route.split(' ');
    const abort = new AbortController();
    const cancelTimeout = network.setTimer(() => abort.abort(), request.timeout ?? REQUEST_TIMEOUT);
    try {
      const init = { method, signal: abort.signal, ...contentOf(request) };
      const response = await network.fetch(server + fillPath(path, request), init);
      const header = (name: string): string | null => response.headers.get(name);
      if (response.ok && header(SERVER_MARK) && !header('content-type')?.includes('json')) {
        return { kind: 'ok', value: (await response.blob()) as ReplyOf<R> };
      }
      return readReply({ status: response.status, header, text: await response.text() });
    } catch {
      return NO_REPLY;
    } finally {
      cancelTimeout();
    }
  };
}

export type RawReply = { status: number; header: (name: string) => string | null; text: string };

/** Also serves uploads, which go through the device's own transfer to report their progress. */
export function readReply<Value>({ status, header, text }: RawReply): Result<Value> {
  if (!header(SERVER_MARK)) {
    const NETWORK_LOGIN_REQUIRED = 511;
    return { kind: 'unreachable', cause: status >= 400 && status !== NETWORK_LOGIN_REQUIRED ? 'gateway' : 'portal' };
  }
  if (status < 300) return { kind: 'ok', value: JSON.parse(text) as Value };
  const retryAfterSeconds = Number(header('retry-after')) || undefined;
  return { kind: 'refused', problem: JSON.parse(text) as Problem, retryAfterSeconds };
}

function fillPath(path: string, { params = {}, query = {} }: AnyRequest): string {
  const filled = path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

function contentOf({ token, body }: AnyRequest): Pick<RequestInit, 'headers' | 'body'> {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (body === undefined || body instanceof FormData) return { headers, body };
  return { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}
