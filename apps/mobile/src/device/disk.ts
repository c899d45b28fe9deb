import type { Disk, DiskRow } from '@field-agent/sync';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDisk(name: 'queue' | 'cache'): Promise<Disk> {
  const database = await openDatabaseAsync(`${name}.db`);
  await database.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists rows_v1 ("table" text, id text, json text not null, primary key ("table", id));
  `);
  return {
    read: (table, afterId, limit) =>
      database.getAllAsync<DiskRow>('select * from rows_v1 where "table" = ? and id > ? order by id limit ?', [
        table,
        afterId,
        limit,
      ]),
    write: ({ clearFirst, rows }) =>
      database.withTransactionAsync(async () => {
        if (clearFirst) await database.runAsync('delete from rows_v1', []);
        for (const { table, id, json } of rows) {
          if (json === null) await database.runAsync('delete from rows_v1 where "table" = ? and id = ?', [table, id]);
          else await database.runAsync('insert or replace into rows_v1 values (?, ?, ?)', [table, id, json]);
        }
      }),
  };
}
