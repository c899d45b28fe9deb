import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '../../src/backups/back-up.ts';
import { restore } from '../../src/backups/restore.ts';
import { readConfig } from '../../src/config.ts';
import { emptyInstallation } from './server.ts';

export const NEVER_STOPPED = new AbortController().signal;

/** The path of a new archive of that installation. */
export async function givenArchive(env, at = Date.now()) {
  const order = { config: readConfig(env), to: env.DATA_DIR, name: `${at}.jsonl.gz`, kind: 'manual', at };
  return join(order.to, (await backUp(order, NEVER_STOPPED)).name);
}

/** Settings for a new installation, restored from the archive. */
export async function restoredInstallation(archive, now = Date.now()) {
  const env = await emptyInstallation();
  await restore(readConfig(env), () => createReadStream(archive), now);
  return env;
}
