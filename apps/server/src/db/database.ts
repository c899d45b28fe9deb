import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import type { Config } from '../config.ts';
import { errorMessage, OperatorError } from '../operator-error.ts';
import type { Needs } from '../services.ts';
import type { Engine, Query, Write } from './engine.ts';
import { migrate } from './migrate.ts';
import type { Signal, SignalEvents } from './signals.ts';
import type { Tables } from './tables.ts';

export const SQLITE_FILE = 'field-agent.db';

export type TableWrite = { [Table in keyof Tables]: Write<Table, Tables[Table]> }[keyof Tables];

/**
 * Every writer locks tasks, then agents, each in id order.
 * On SQLite a transaction holds the only connection: use its `query`, and wait for nothing else inside it.
 */
export type Transaction = Pick<Engine, 'isAnyOf' | 'lockRows'> & {
  query: Query;
  now: number;
  insertRows<Table extends keyof Tables>(table: Table, rows: Tables[Table][], onConflict?: string): Promise<void>;
  /** Sets the given columns, the same ones in each row, by id. */
  updateRows<Table extends keyof Tables>(
    table: Table,
    rows: (Partial<Tables[Table]> & { id: string })[],
  ): Promise<void>;
  /** Several of those two in one round trip. No two of them may touch the same row. */
  writeRows(writes: TableWrite[]): Promise<void>;
  /** Goes to every node once the transaction has committed. */
  announce(signal: Signal): void;
};

/** What a query needs, inside a transaction or not. */
export type Reader = Pick<Engine, 'query' | 'isAnyOf'>;

export type Database = Pick<Engine, 'name' | 'parallelCommits' | 'query' | 'isAnyOf' | 'onOneNode' | 'close'> & {
  signals: EventEmitter<SignalEvents>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
};

export async function openDatabase(config: Config, { clock, log }: Needs<'clock' | 'log'>): Promise<Database> {
  const signals = new EventEmitter<SignalEvents>();
  const emit = (signal: Signal): void => void (signals as EventEmitter).emit(signal.kind, signal);
  const engine = await openEngine(config, { log }, emit);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }

  async function writeRows(query: Query, writes: Write[]): Promise<void> {
    const filled = writes.filter(({ rows }) => rows.length > 0);
    if (filled.length > 0) await engine.writeRows(query, filled);
  }

  return {
    ...engine,
    signals,
    async write(work) {
      const announced: Signal[] = [];
      const result = await engine.query.transaction().execute((query) =>
        work({
          query,
          now: clock(),
          isAnyOf: engine.isAnyOf,
          lockRows: engine.lockRows,
          insertRows: (table, rows, onConflict) => writeRows(query, [{ kind: 'insert', table, rows, onConflict }]),
          updateRows: (table, rows) => writeRows(query, [{ kind: 'update', table, rows }]),
          writeRows: (writes) => writeRows(query, writes),
          announce: (signal) => void announced.push(signal),
        }),
      );
      announced.forEach(emit);
      engine.tellOtherNodes(announced);
      return result;
    },
  };
}

export async function openEngine(
  config: Config,
  { log }: Needs<'log'>,
  emit: (signal: Signal) => void,
): Promise<Engine> {
  const file = join(config.dataDir, SQLITE_FILE);
  try {
    return config.databaseUrl
      ? await (await import('./postgres.ts')).openPostgres(config.databaseUrl, log, emit)
      : (await import('./sqlite.ts')).openSqlite(file);
  } catch (error) {
    const database = config.databaseUrl ? 'the database at DATABASE_URL' : file;
    throw new OperatorError(`Cannot open ${database}: ${errorMessage(error)}.`);
  }
}
