import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import type { Config } from '../config.ts';
import { openEngine, SQLITE_FILE } from '../db/database.ts';
import type { Engine } from '../db/engine.ts';
import { MIGRATIONS, schemaVersion } from '../db/migrate.ts';
import { OperatorError } from '../operator-error.ts';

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

/** Whether a server has run here. A command must not migrate the database under an older server that is still running. */
export async function checkStoredData(config: Config): Promise<'none' | 'current'> {
  if (!databaseExists(config)) return 'none';
  await using engine = await openAsItIs(config);
  const schema = await schemaVersion(engine.query);
  if (!schema) return 'none';
  if (Object.keys(MIGRATIONS).every((name) => name <= schema)) return 'current';
  throw new OperatorError('The database is from an earlier version. Restart the server, which brings it up to date.');
}
