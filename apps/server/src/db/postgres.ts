import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { columnsOf, type Engine, quoted } from './engine.ts';
import { connectNodes } from './postgres-notify.ts';
import type { Signal } from './signals.ts';
import type { Tables } from './tables.ts';

// Times and money are bigints well within a double's exact range.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export async function openPostgres(url: string, log: Logger, onSignal: (signal: Signal) => void): Promise<Engine> {
  const connection = { connectionString: url, connectionTimeoutMillis: 5000 };
  const nodes = await connectNodes(connection, log, onSignal);
  const pool = new pg.Pool(connection);
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', (error) => log.warn({ cause: error.message }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  const query = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const rowsOf = (table: string): string => `json_populate_recordset(null::${quoted(table)}, $1)`;

  return {
    name: 'postgres',
    query,
    keyType: sql`text collate "C"`,
    isAnyOf: (column, values) => sql`${sql.ref(column)} = any(${values})`,
    lockRows: (select, options) =>
      options?.skipLocked ? select.forNoKeyUpdate().skipLocked() : select.forNoKeyUpdate(),
    async insertRows(transaction, table, rows, onConflict = '') {
      const columns = columnsOf(rows).map(quoted).join();
      const text = `insert into ${quoted(table)} (${columns}) select ${columns} from ${rowsOf(table)} ${onConflict}`;
      await transaction.executeQuery(CompiledQuery.raw(text, [JSON.stringify(rows)]));
    },
    async updateRows(transaction, table, rows) {
      const columns = columnsOf(rows).filter((column) => column !== 'id');
      const changes = columns.map((column) => `${quoted(column)} = given.${quoted(column)}`).join();
      // The list of ids is redundant, but without it the planner may scan the whole table.
      const text = `update ${quoted(table)} as stored set ${changes} from ${rowsOf(table)} as given
        where stored.id = given.id and stored.id = any($2)`;
      await transaction.executeQuery(CompiledQuery.raw(text, [JSON.stringify(rows), rows.map((row) => row.id)]));
    },
    onOneNode: (name, work) =>
      query.transaction().execute(async (holder) => {
        const lock = sql<{ held: boolean }>`select pg_try_advisory_xact_lock(hashtext(${name})) as held`;
        if ((await lock.execute(holder)).rows[0]?.held) await work();
      }),
    tellOtherNodes: nodes.tell,
    async close() {
      await nodes.close();
      await query.destroy();
    },
  };
}
