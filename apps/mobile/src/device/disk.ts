import type { Disk, DiskRow, DiskWrite } from '@field-agent/sync';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const CACHE = 'cache.db';

export async function openDisk(name: 'queue' | 'cache'): Promise<Disk> {
  if (name === 'cache') return openCache();
  const queue = await open('queue.db');
  return { read: (...range) => read(queue, range), write: (change) => write(queue, change) };
}

/** The server has all of it, so a damaged file is replaced. The queue's never is. */
async function openCache(): Promise<Disk> {
  let database = await open(CACHE).catch(replaceIfDamaged);
  let hasLostRows = false;

  async function replaceIfDamaged(error: unknown, damaged?: SQLiteDatabase): Promise<SQLiteDatabase> {
    // SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB.
    if (!/malformed|not a database/.test(String(error))) throw error;
    await damaged?.closeAsync();
    await deleteDatabaseAsync(CACHE);
    return open(CACHE);
  }

  return {
    read: (...range) => read(database, range),
    async write(change) {
      // A file with only the later changes would pass for a whole cache. An empty one is filled at the next start.
      if (hasLostRows && !change.clearFirst) return;
      hasLostRows = false;
      await write(database, change).catch(async (error: unknown) => {
        database = await replaceIfDamaged(error, database);
        hasLostRows = !change.clearFirst;
        if (change.clearFirst) await write(database, change);
      });
    },
  };
}

async function open(file: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(file);
  try {
    await database.execAsync(`
      pragma journal_mode = wal;
      pragma synchronous = full;
      create table if not exists rows_v1 ("table" text, id text, json text not null, primary key ("table", id));
    `);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

function read(database: SQLiteDatabase, range: Parameters<Disk['read']>): Promise<DiskRow[]> {
  return database.getAllAsync('select * from rows_v1 where "table" = ? and id > ? order by id limit ?', range);
}

function write(database: SQLiteDatabase, { clearFirst, rows }: DiskWrite): Promise<void> {
  return database.withTransactionAsync(async () => {
    if (clearFirst) await database.runAsync('delete from rows_v1', []);
    for (const { table, id, json } of rows) {
      if (json === null) await database.runAsync('delete from rows_v1 where "table" = ? and id = ?', [table, id]);
      else await database.runAsync('insert or replace into rows_v1 values (?, ?, ?)', [table, id, json]);
    }
  });
}
