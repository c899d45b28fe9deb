import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, readConfig } from '../config.ts';
import { SQLITE_FILE } from '../db/database.ts';
import { OperatorError } from '../operator-error.ts';

/** Under a stray `sudo`, a command would make folders in which the server cannot store photos or backups. */
export function readSettings(): Config {
  const config = readConfig(process.env);
  if (process.getuid?.() === 0 && [SQLITE_FILE, 'uploads'].some((name) => ownerOf(join(config.dataDir, name))))
    throw new OperatorError(`${config.dataDir} belongs to another user. Run this as that user, not as root.`);
  return config;
}

function ownerOf(path: string): number | undefined {
  return existsSync(path) ? statSync(path).uid : undefined;
}
