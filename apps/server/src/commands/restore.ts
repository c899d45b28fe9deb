import { createReadStream, existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { toIso } from '@field-agent/domain';
import { addressOf, openPlace } from '../backups/places.ts';
import { type Contents, restore, type Source, verify } from '../backups/restore.ts';
import type { Config } from '../config.ts';
import { errorMessage, OperatorError } from '../operator-error.ts';
import { readSettings } from './settings.ts';
import { typedPath } from './typed-path.ts';

export async function run(args: string[]): Promise<void> {
  const onlyChecks = args.includes('--check');
  const [typed, ...rest] = args.filter((arg) => arg !== '--check');
  if (!typed || typed.startsWith('-') || rest.length > 0)
    throw new OperatorError('Usage: field-agent restore [--check] ARCHIVE');
  const config = readSettings();
  const source = await findArchive(config, typed);

  const reading: Promise<Contents & { leftOut?: string[] }> = onlyChecks
    ? verify(source)
    : restore(config, source, Date.now());
  const {
    at,
    tasks,
    files,
    leftOut = [],
  } = await reading.catch((error: unknown) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `${onlyChecks ? 'The archive cannot be read' : 'Nothing was restored'}: ${errorMessage(error)}.`,
    );
  });
  for (const table of leftOut) console.log(`Left out the table ${table}, which is not this program's.`);
  const contents = `backup of ${toIso(at)} (tasks: ${tasks}, files: ${files})`;
  console.log(
    onlyChecks
      ? `The ${contents} is whole.`
      : `Restored the ${contents}.\nStart the server. Offers and messages are paused until the owner resumes them in the console.`,
  );
}

/** A file, or else the name or address of an archive in the place for backups. */
async function findArchive({ backups }: Config, typed: string): Promise<Source> {
  const [path, name] = [typedPath(typed), basename(typed)];
  const namesStoredArchive = [name, `${addressOf(backups.to)}/${name}`].includes(typed);
  if (existsSync(path)) return () => createReadStream(path);
  if (!namesStoredArchive) throw new OperatorError(`There is no file ${path}.`);
  if (typeof backups.to === 'string' && !existsSync(join(backups.to, name)))
    throw new OperatorError(`There is no ${name} here or in ${backups.to}. Give the archive's path.`);
  const place = await openPlace(backups.to);
  return () => place.getStream(name);
}
