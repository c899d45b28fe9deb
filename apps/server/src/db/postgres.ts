import { CompiledQuery, Kysely, PostgresDialect, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { columnsOf, type Engine, quoted, type Write } from './engine.ts';
import { connectNodes } from './postgres-notify.ts';
import { statementName } from './prepared.ts';
import type { Signal } from './signals.ts';
import type { Tables } from './tables.ts';

// Times and money are bigints well within a double's exact range.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function sqlFor(write: Write, bind: (value: unknown) => string): string {
  const [table, columns] = [quoted(write.table), columnsOf(write).map(quoted)];
  const given = `json_populate_recordset(null::${table}, ${bind(JSON.stringify(write.rows))}) as given`;
  if (write.kind === 'insert')
    return `insert into ${table} (${columns.join()}) select ${columns.join()} from ${given} ${write.onConflict ?? ''}`;
  // The list of ids is redundant, but without it the planner may scan the whole table.
  return `update ${table} as stored set ${columns.map((column) => `${column} = given.${column}`).join()} from ${given}
    where stored.id = given.id and stored.id = any(${bind(write.rows.map((row) => row.id))})`;
}

/** PostgreSQL takes longer to plan a short query than to run it, and Kysely names no statements. */
function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown => client.query({ name: statementName(text), text, values });
  return { query: query as PostgresPoolClient['query'], release: (isBroken) => client.release(isBroken) };
}

export async function openPostgres(url: string, log: Logger, onSignal: (signal: Signal) => void): Promise<Engine> {
  const connection = { connectionString: url, connectionTimeoutMillis: 5000 };
  const nodes = await connectNodes(connection, log, onSignal);
  const pool = new pg.Pool(connection);
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', (error) => log.warn({ cause: error.message }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const naming = clients.get(client) ?? namingStatements(client);
    clients.set(client, naming);
    return naming;
  }
  const query = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end(), options: pool.options } }),
  });

  return {
    name: 'postgres',
    // This process decides one batch while PostgreSQL works on the other. A third gains nothing.
    parallelCommits: 2,
    query,
    keyType: sql`text collate "C"`,
    isAnyOf: (column, values) => sql`${sql.ref(column)} = any(${values})`,
    lockRows: (select, options) =>
      options?.skipLocked ? select.forNoKeyUpdate().skipLocked() : select.forNoKeyUpdate(),
    async writeRows(transaction, writes) {
      const values: unknown[] = [];
      const parts = writes.map((write, n) => `write${n} as (${sqlFor(write, (value) => `$${values.push(value)}`)})`);
      await transaction.executeQuery(CompiledQuery.raw(`with ${parts.join()} select`, values));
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
