import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import type { Config } from '../config.ts';
import { openEngine, SQLITE_FILE } from '../db/database.ts';
import type { Engine } from '../db/engine.ts';

export const NO_DATA =
  'No server has run on this database. Check DATA_DIR and DATABASE_URL, and the folder you are in.';

/** False where opening the database would make an empty one. */
export function databaseExists({ databaseUrl, dataDir }: Config): boolean {
  return Boolean(databaseUrl) || existsSync(join(dataDir, SQLITE_FILE));
}

/** The database without its migrations run, since a server of another version may be using it. */
export async function openAsItIs(config: Config): Promise<Engine & AsyncDisposable> {
  const engine = await openEngine(config, { log: pino({ level: 'silent' }) }, () => {});
  return { ...engine, [Symbol.asyncDispose]: engine.close };
}
