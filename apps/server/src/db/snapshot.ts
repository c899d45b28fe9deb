import { sql } from 'kysely';
import type { Engine, Query, Row } from './engine.ts';
import type { Tables } from './tables.ts';

const ROWS_AT_ONCE = 200;

type Table = keyof Tables;

/** Asked of the database, so that a new table is never forgotten. */
export async function listTables({ name, query }: Pick<Engine, 'name' | 'query'>): Promise<Table[]> {
  const current = sql<{ schema: string }>`select current_schema() as schema`;
  const schema = name === 'postgres' ? (await current.execute(query)).rows[0]?.schema : undefined;
  const tables = await query.introspection.getTables();
  return tables.filter((table) => !table.isView && table.schema === schema).map((table) => table.name as Table);
}

/** Every row as it was at one moment, without holding up any writer. On SQLite it takes the engine's one connection. */
export async function* readSnapshot({ name, query }: Engine): AsyncIterable<{ table: Table; rows: Row[] }> {
  const released = Promise.withResolvers<void>();
  const connection = await new Promise<Query>((resolve, reject) => {
    const hold = (held: Query): Promise<void> => {
      resolve(held);
      return released.promise;
    };
    query.connection().execute(hold).catch(reject);
  });
  const { begin, readTable } = READERS[name];
  try {
    await sql.raw(begin).execute(connection);
    for (const table of await listTables({ name, query: connection })) {
      for await (const rows of readTable(connection, table)) yield { table, rows };
    }
  } finally {
    await sql`rollback`.execute(connection).finally(released.resolve);
  }
}

type Reader = { begin: string; readTable: (connection: Query, table: Table) => AsyncIterable<Row[]> };

const READERS: Record<Engine['name'], Reader> = {
  sqlite: {
    begin: 'begin deferred',
    async *readTable(connection, table) {
      const rows: Row[] = [];
      for await (const row of connection.selectFrom(table).selectAll().stream()) {
        if (rows.push(row) === ROWS_AT_ONCE) yield rows.splice(0);
      }
      if (rows.length > 0) yield rows;
    },
  },
  postgres: {
    begin: 'begin isolation level repeatable read read only',
    async *readTable(connection, table) {
      const cursor = sql.id(table);
      await sql`declare ${cursor} no scroll cursor for select * from ${sql.table(table)}`.execute(connection);
      for (;;) {
        const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from ${cursor}`.execute(connection);
        if (rows.length === 0) return;
        yield rows;
      }
    },
  },
};
