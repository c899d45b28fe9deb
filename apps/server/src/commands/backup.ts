import { statSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { SECOND } from '@field-agent/domain';
import { backUp, type BackupOrder } from '../backups/back-up.ts';
import { archiveName } from '../backups/status.ts';
import { errorMessage, OperatorError } from '../operator-error.ts';
import { readSettings } from './settings.ts';
import { typedPath } from './typed-path.ts';

const TIME_TO_CLEAN_UP = 5 * SECOND;

export async function run([typed, ...rest]: string[]): Promise<void> {
  if (rest.length > 0 || typed?.startsWith('-')) throw new OperatorError('Usage: field-agent backup [FILE or FOLDER]');
  const config = readSettings();
  const at = Date.now();
  const usual: BackupOrder = { config, at, kind: 'manual', to: config.backups.to, name: archiveName('manual', at) };
  const stopping = new AbortController();
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopping.abort());
  // A disk or bucket that hangs would never come to see the signal.
  stopping.signal.onabort = () => void setTimeout(() => process.exit(1), TIME_TO_CLEAN_UP).unref();

  const order = { ...usual, ...(typed && destination(typed)) };
  const { place, name, bytes, lostFiles } = await backUp(order, stopping.signal).catch((error: unknown) => {
    throw error instanceof OperatorError ? error : new OperatorError(`The backup failed: ${errorMessage(error)}.`);
  });
  console.log(`Wrote ${place}/${name} (${Math.ceil(bytes / 1e5) / 10} MB).`);
  if (lostFiles > 0) {
    throw new OperatorError(
      `The storage lacks ${lostFiles} of the files that the database names, and so does the archive. Check DATA_DIR and S3_URL.`,
    );
  }
}

function destination(typed: string): Partial<BackupOrder> {
  if (typed.includes('://')) throw new OperatorError('To back up to a bucket, set BACKUP_TO and name no file.');
  const path = typedPath(typed);
  const isFolder = /[/\\]$/.test(typed) || statSync(path, { throwIfNoEntry: false })?.isDirectory();
  return isFolder ? { to: path } : { to: dirname(path), name: basename(path) };
}
