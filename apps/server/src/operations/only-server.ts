import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Config } from '../config.ts';
import { errorCode, OperatorError } from '../operator-error.ts';
import { prepareDataDir } from './data-dir.ts';

/**
 * Two servers on one SQLite file would not hear of each other's requests and revocations.
 * Node has no file locks, so this holds SQLite's on an empty file. It ends with the process, after a crash too.
 */
export async function beOnlyServer({ dataDir, databaseUrl }: Config): Promise<void> {
  if (databaseUrl) return;
  await prepareDataDir(dataDir);
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  process.once('exit', () => lock.close());
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if (errorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`A server is already running on ${dataDir}. Stop it, or set DATA_DIR to another folder.`);
  }
}
