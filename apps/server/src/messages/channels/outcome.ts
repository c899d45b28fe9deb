import { SECOND } from '@field-agent/domain';
import { errorMessage } from '../../operator-error.ts';

/** What a vendor said to one message. `accepted` is all that any of them promises. */
export type Outcome =
  | { kind: 'accepted' }
  | { kind: 'refused'; cause: string }
  /** Worth another try, after at least `wait` milliseconds. */
  | { kind: 'later'; cause: string; wait?: number }
  /** The push token is dead. */
  | { kind: 'gone'; cause: string; since?: number };

export const ACCEPTED: Outcome = { kind: 'accepted' };

export const VENDOR_TIMEOUT: number = 15 * SECOND;

export function unreachable(error: unknown): Outcome {
  // `fetch` says only "fetch failed", and keeps the reason as the cause.
  return { kind: 'later', cause: errorMessage(error instanceof Error ? (error.cause ?? error) : error) };
}

/** The rule that HTTP services share: try again after a 429 or a 5xx, and after nothing else. */
export function failureByStatus(status: number, cause: string, wait?: number): Outcome {
  return status === 429 || status >= 500 ? { kind: 'later', cause, wait } : { kind: 'refused', cause };
}

/** A Retry-After header, which holds seconds or a date, as milliseconds. */
export function retryAfter(header: unknown, now: number): number | undefined {
  if (typeof header !== 'string') return undefined;
  return (/^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now) || undefined;
}

/** An error's JSON body. A gateway in between may answer with a page instead. */
export function errorBody<Body>(reading: Promise<unknown>): Promise<Partial<Body>> {
  return reading.catch(() => ({})) as Promise<Partial<Body>>;
}
