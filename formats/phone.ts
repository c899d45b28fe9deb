// A phone's storage as files: the queue as the native app's SQLite file, its photos, and what its keychain holds.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Device } from '../simulation/device.ts';

export function savePhone({ queue, files, secrets }: Device, folder: string): void {
  mkdirSync(join(folder, 'files'), { recursive: true });
  for (const [name, bytes] of files) writeFileSync(join(folder, 'files', name), bytes);
  writeFileSync(join(folder, 'secrets.json'), JSON.stringify(Object.fromEntries(secrets), null, 2));
  using database = new DatabaseSync(join(folder, 'queue.db'));
  database.exec('create table rows_v1 ("table" text, id text, json text not null, primary key ("table", id))');
  const insert = database.prepare('insert into rows_v1 values (?, ?, ?)');
  for (const [table, rows] of queue.tables) for (const [id, json] of rows) insert.run(table, id, json);
}

export function loadPhone({ queue, files, secrets }: Device, folder: string): void {
  for (const name of readdirSync(join(folder, 'files'))) files.set(name, readFileSync(join(folder, 'files', name)));
  const stored = JSON.parse(readFileSync(join(folder, 'secrets.json'), 'utf8')) as Record<string, string>;
  for (const [key, value] of Object.entries(stored)) secrets.set(key, value);
  using database = new DatabaseSync(join(folder, 'queue.db'), { readOnly: true });
  const rows = database.prepare('select * from rows_v1').all() as Record<'table' | 'id' | 'json', string>[];
  for (const { table, id, json } of rows)
    queue.tables.set(table, (queue.tables.get(table) ?? new Map<string, string>()).set(id, json));
}
