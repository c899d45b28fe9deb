import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  sql,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { columnsOf, type Engine, quoted, type Write } from './engine.ts';
import type { Tables } from './tables.ts';

class ImmediateDriver extends SqliteDriver {
  readonly #file: Sqlite.Database;

  constructor(database: SqliteDatabase, file: Sqlite.Database) {
    super({ database });
    this.#file = file;
  }

  // A plain BEGIN fails at its first write if another process, such as an import, wrote in between.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // On a full disk SQLite has rolled back by itself, and the failure of a second rollback would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.#file.inTransaction) await super.rollbackTransaction(connection);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // SQLite can undo schema changes. Told otherwise, Kysely leaves a failed migration half-applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** SQLite has no arrays, so a list is bound as JSON. */
function takingLists(statement: Sqlite.Statement): SqliteStatement {
  const bound = (values: readonly unknown[]): unknown[] =>
    values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
  return {
    reader: statement.reader,
    all: (values) => statement.all(bound(values)),
    run: (values) => statement.run(bound(values)),
    iterate: (values) => statement.iterate(bound(values)),
  };
}

function sqlFor(write: Write): string {
  const [table, columns] = [quoted(write.table), columnsOf(write).map(quoted)];
  return write.kind === 'insert'
    ? `insert into ${table} (${columns.join()}) values (${columns.map(() => '?').join()}) ${write.onConflict ?? ''}`
    : `update ${table} set ${columns.map((column) => `${column} = ?`).join()} where id = ?`;
}

export function openSqlite(path: string): Engine {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  // Erased customers and sent codes are zeroed in their pages.
  file.pragma('secure_delete = FAST');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => takingLists(file.prepare(text)),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => void file.close() };
  const dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver(database, file),
    createAdapter: () => new TransactionalAdapter(),
  });
  const query = new Kysely<Tables>({ dialect });

  return {
    name: 'sqlite',
    parallelCommits: 1,
    query,
    keyType: sql`text`,
    isAnyOf: (column, values) => sql`${sql.ref(column)} in (select value from json_each(${values}))`,
    lockRows: (select) => select,
    // There is one connection, so this runs inside the caller's transaction.
    async writeRows(_, writes) {
      for (const write of writes) {
        const statement = database.prepare(sqlFor(write));
        const bound = write.kind === 'insert' ? columnsOf(write) : [...columnsOf(write), 'id'];
        for (const row of write.rows) statement.run(bound.map((column) => row[column]));
      }
    },
    onOneNode: (_, work) => work(),
    tellOtherNodes() {},
    close: () => query.destroy(),
  };
}
