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
    const bytes = readFileSync(path);
    // Windows PowerShell's `>` writes UTF-16.
    return new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(bytes);
  } catch (error) {
    if (errorCode(error) === 'ENOENT') return '';
    throw new OperatorError(`Cannot read ${path} (${errorCode(error)}).`);
  }
}
