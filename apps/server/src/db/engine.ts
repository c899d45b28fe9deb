import type { Expression, Kysely, RawBuilder, SqlBool } from 'kysely';
import type { Signal } from './signals.ts';
import type { Tables } from './tables.ts';

export type Query = Kysely<Tables>;
export type Row = Record<string, string | number | null | undefined>;

/** Rows with the same columns. An update goes by id. `onConflict` is that clause, in SQL that both engines read. */
export type Write<Table = string, Columns = Row> = { table: Table } & (
  | { kind: 'insert'; rows: Columns[]; onConflict?: string }
  | { kind: 'update'; rows: (Partial<Columns> & { id: string })[] }
);

type Lockable<Select> = { forNoKeyUpdate(): Select; skipLocked(): Select };

/** All that differs between SQLite and PostgreSQL. */
export type Engine = {
  name: 'sqlite' | 'postgres';
  /** How many batches of changes are worth working on at once. */
  parallelCommits: number;
  query: Query;
  /** Text that compares byte by byte, for ids and other keys. */
  keyType: RawBuilder<unknown>;
  isAnyOf(column: string, values: readonly string[]): Expression<SqlBool>;
  lockRows<Select extends Lockable<Select>>(select: Select, options?: { skipLocked: boolean }): Select;
  /** In one round trip and in no certain order, so no two of them may touch the same row. */
  writeRows(query: Query, writes: Write[]): Promise<void>;
  /** Skips `work` while another node holds the lock of that name. */
  onOneNode(name: string, work: () => Promise<void>): Promise<void>;
  tellOtherNodes(signals: Signal[]): void;
  close(): Promise<void>;
};

/** Those that it sets. */
export function columnsOf({ kind, rows }: Write): string[] {
  return Object.keys(rows[0] ?? {}).filter((column) => kind === 'insert' || column !== 'id');
}

/** Names come from this code, never from a request. */
export function quoted(name: string): string {
  return `"${name}"`;
}
