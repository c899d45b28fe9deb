import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { Config } from '../config.ts';
import type { Engine } from '../db/engine.ts';
import { schemaVersion } from '../db/migrate.ts';
import { readSnapshot } from '../db/snapshot.ts';
import { openScratchFile } from '../operations/data-dir.ts';
import { databaseExists, NO_DATA, openAsItIs } from '../operations/stored-data.ts';
import { errorCode, OperatorError } from '../operator-error.ts';
import type { FileStore } from '../uploads/file-store.ts';
import { openFiles } from '../uploads/open-files.ts';
import { findUploads } from '../uploads/queries.ts';
import { type Entry, FORMAT, FORMAT_VERSION, pack } from './archive.ts';
import { addressOf, openPlace } from './places.ts';
import { markInUse } from './store-mark.ts';
import type { BackupRow } from './tables.ts';

export type BackupOrder = Pick<BackupRow, 'at' | 'kind' | 'name'> & { config: Config; to: Config['backups']['to'] };

/** Writes one archive over a connection of its own, so a server can go on serving, and records it. */
export async function backUp({ config, to, ...order }: BackupOrder, signal: AbortSignal): Promise<BackupRow> {
  if (!databaseExists(config)) throw new OperatorError(NO_DATA);
  await using engine = await openAsItIs(config);
  const schema = await schemaVersion(engine.query);
  if (!schema) throw new OperatorError(NO_DATA);
  const heading: Entry = { kind: FORMAT, version: FORMAT_VERSION, schema, at: order.at };
  const backup: BackupRow = { ...order, id: randomUUID(), place: addressOf(to), bytes: 0, lostFiles: 0, failure: null };

  async function* entries(): AsyncIterable<Entry> {
    yield heading;
    for await (const entry of readEverything(config, engine)) {
      signal.throwIfAborted();
      // A file that has lost its row too was erased on purpose, after the snapshot.
      if (entry.kind === 'no-file') backup.lostFiles += (await findUploads(engine, [entry.key])).size;
      yield entry;
    }
  }

  async function* archive(): AsyncIterable<Buffer> {
    for await (const chunk of pack(entries())) {
      backup.bytes += chunk.length;
      yield chunk;
    }
  }

  await (await openPlace(to)).putStream(order.name, archive());
  await markInUse(await openFiles(config));
  await engine.query.insertInto('backups').values(backup).execute();
  return backup;
}

/** The snapshot ends before the files are copied, which may take hours. A stored file never changes. */
async function* readEverything(config: Config, engine: Engine): AsyncIterable<Entry> {
  await using keys = await openScratchFile(config.dataDir);
  for await (const { table, rows } of readSnapshot(engine)) {
    // A restored copy must not prune the original's archives.
    if (table === 'backups') continue;
    if (table === 'uploads') await keys.appendFile(rows.map(({ key }) => `${key}\n`).join(''));
    yield { kind: 'rows', table, rows };
  }
  yield* readFiles(await openFiles(config), keys);
}

function readFiles(files: FileStore, keys: FileHandle): AsyncIterable<Entry> {
  async function read(key: string): Promise<Entry> {
    try {
      return { kind: 'file', key, bytes: await files.get(key) };
    } catch (error) {
      if (errorCode(error) === 'ENOENT') return { kind: 'no-file', key };
      throw error;
    }
  }
  return Readable.from(keys.readLines({ start: 0 })).map(read, { concurrency: 4 });
}
