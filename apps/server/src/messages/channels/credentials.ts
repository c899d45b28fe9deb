import { readFileSync } from 'node:fs';
import type { Clock } from '@field-agent/domain';
import { errorCode, OperatorError } from '../../operator-error.ts';

/** Reads a vendor's key at start. The message leaves out the parser's own, which may quote the key. */
export function readKeyFile<Key>(setting: string, path: string, expected: string, parse: (text: string) => Key): Key {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch (error) {
    throw new OperatorError(`${setting} must name ${expected} (${errorCode(error) ?? 'not readable as one'}).`);
  }
}

export type Bearer = { get(): Promise<string>; discard(refused: Promise<string>): void };

/** One token for all sends, made anew when it is old or has been refused. */
export function cachedBearer(clock: Clock, lifetime: number, make: () => Promise<string>): Bearer {
  let cached: { token: Promise<string>; until: number } | undefined;

  function discard(refused: Promise<string>): void {
    if (cached?.token === refused) cached = undefined;
  }

  return {
    discard,
    get() {
      if (cached && cached.until > clock()) return cached.token;
      const token = make();
      cached = { token, until: clock() + lifetime };
      token.catch(() => discard(token));
      return token;
    },
  };
}
