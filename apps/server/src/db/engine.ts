import type { Expression, Kysely, RawBuilder, SqlBool } from 'kysely';
import type { Signal } from './signals.ts';
import type { Tables } from './tables.ts';

export type Query = Kysely<Tables>;
export type Row = Record<string, string | number | null | undefined>;

type Lockable<Select> = { forNoKeyUpdate(): Select; skipLocked(): Select };

/** All that differs between SQLite and PostgreSQL. */
export type Engine = {
  name: 'sqlite' | 'postgres';
  query: Query;
  /** Text that compares byte by byte, for ids and other keys. */
  keyType: RawBuilder<unknown>;
  isAnyOf(column: string, values: readonly string[]): Expression<SqlBool>;
  lockRows<Select extends Lockable<Select>>(select: Select, options?: { skipLocked: boolean }): Select;
  /** Rows of one call have the same columns. `onConflict` is that clause, in SQL that both engines read. */
  insertRows(query: Query, table: string, rows: Row[], onConflict?: string): Promise<void>;
  updateRows(query: Query, table: string, rows: Row[]): Promise<void>;
  /** Skips `work` while another node holds the lock of that name. */
  onOneNode(name: string, work: () => Promise<void>): Promise<void>;
  tellOtherNodes(signals: Signal[]): void;
  close(): Promise<void>;
};

export function columnsOf(rows: Row[]): string[] {
  return Object.keys(rows[0] ?? {});
}

/** Names come from this code, never from a request. */
export function quoted(name: string): string {
  return `"${name}"`;
}
