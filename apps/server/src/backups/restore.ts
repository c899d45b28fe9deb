import { randomUUID } from 'node:crypto';
import { DAY } from '@field-agent/domain';
import type { Config } from '../config.ts';
import type { Engine, Query } from '../db/engine.ts';
import { migrate, MIGRATIONS } from '../db/migrate.ts';
import { listTables } from '../db/snapshot.ts';
import { prepareDataDir } from '../operations/data-dir.ts';
import { openAsItIs } from '../operations/stored-data.ts';
import { OperatorError } from '../operator-error.ts';
import { openFiles } from '../uploads/open-files.ts';
import { FORMAT, FROM_NEWER_VERSION, type Heading, unpack } from './archive.ts';
import { markInUse, requireUnused } from './store-mark.ts';

const FILES_AT_ONCE = 8;

/** Opens the archive anew at each call. */
export type Source = () => AsyncIterable<Uint8Array>;

export type Contents = Pick<Heading, 'schema' | 'at'> & { tasks: number; files: number };

/** `leftOut` names tables that are not this program's, such as one that an extension of PostgreSQL kept beside ours. */
type Restored = Contents & { leftOut: string[] };

/** Reads the whole archive, and writes nothing. */
export async function verify(source: Source): Promise<Contents> {
  const contents = { schema: '', at: 0, tasks: 0, files: 0 };
  for await (const entry of unpack(source())) {
    if (entry.kind === 'file') contents.files++;
    if (entry.kind === 'rows' && entry.table === 'tasks') contents.tasks += entry.rows.length;
    if (entry.kind !== FORMAT) continue;
    if (!Object.hasOwn(MIGRATIONS, entry.schema)) throw new OperatorError(FROM_NEWER_VERSION);
    Object.assign(contents, { schema: entry.schema, at: entry.at });
  }
  return contents;
}

/** The rows commit last and at once, so a restore that fails can simply be run again. */
export async function restore(config: Config, source: Source, now: number): Promise<Restored> {
  const contents = await verify(source);
  await prepareDataDir(config.dataDir);
  await using engine = await openAsItIs(config);
  await requireEmpty(engine);
  const files = await openFiles(config);
  await requireUnused(files, config.bucket ? 'S3_URL' : 'DATA_DIR');
  // The rows fit the tables of their own time. The server's next start runs the later migrations.
  await migrate(engine, Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name <= contents.schema)));
  const ownTables = new Set<string>(await listTables(engine));
  const leftOut = new Set<string>();

  await engine.query.transaction().execute(async (query) => {
    const waiting: { key: string; bytes: Buffer }[] = [];
    const storeWaiting = (): Promise<unknown> =>
      Promise.all(waiting.splice(0).map(({ key, bytes }) => files.put(key, bytes)));
    for await (const entry of unpack(source())) {
      if (entry.kind === 'rows') {
        if (ownTables.has(entry.table)) await engine.writeRows(query, [{ ...entry, kind: 'insert' }]);
        else leftOut.add(entry.table);
      }
      if (entry.kind === 'file' && waiting.push(entry) === FILES_AT_ONCE) await storeWaiting();
      if (entry.kind === 'no-file') await query.deleteFrom('uploads').where('key', '=', entry.key).execute();
    }
    await storeWaiting();
    await query
      .updateTable('settings')
      .set({ epoch: randomUUID(), restoredAt: now, restoredFrom: contents.at })
      .execute();
    await skipServiceCodes(query, contents.at);
    await markInUse(files);
  });
  return { ...contents, leftOut: [...leftOut] };
}

/** A server that has only been started counts too: if it still runs, it would not know to pause. */
async function requireEmpty(engine: Engine): Promise<void> {
  for (const table of await listTables(engine)) {
    if (await engine.query.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      const remedy = engine.name === 'sqlite' ? 'DATA_DIR to a new folder' : 'DATABASE_URL to a new database';
      throw new OperatorError(
        `This database holds data, and a restore overwrites nothing. Set ${remedy}, and restore before a server starts on it.`,
      );
    }
  }
}

/** Codes given out since the backup are on parcels and phones. This leaves out a week's worth, and a thousand more. */
async function skipServiceCodes(query: Query, backedUpAt: number): Promise<void> {
  const { count } = await query
    .selectFrom('tasks')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('createdAt', '>', backedUpAt - 7 * DAY)
    .executeTakeFirstOrThrow();
  await query
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', count + 1000) }))
    .where('name', '=', 'serviceCode')
    .execute();
}
