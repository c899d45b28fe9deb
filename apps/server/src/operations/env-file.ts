import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { errorCode, OperatorError } from '../operator-error.ts';

/** Node would end such a value at the `#`, and a shell or Docker would not. */
const HASH_INSIDE_VALUE = /^ *(?:export +)?(\w+) *= *(?![ '"`])[^#\n]*[^\s#]#/m;

/** Node's own `loadEnvFile` takes a byte order mark for part of the first setting's name. */
export function loadEnvFile(): void {
  const text = readText(resolve('.env'));
  const cutShort = HASH_INSIDE_VALUE.exec(text)?.[1];
  if (cutShort) throw new OperatorError(`${cutShort} in .env holds a #. Put its value in single quotes.`);
  for (const [name, value] of Object.entries(parseEnv(text))) process.env[name] ??= value;
}

function readText(path: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    if (errorCode(error) === 'ENOENT') return '';
    if (error instanceof TypeError) throw new OperatorError(`Save ${path} as UTF-8.`);
    throw new OperatorError(`Cannot read ${path} (${errorCode(error)}).`);
  }
}
