import type { ColumnDefinitionBuilder, Kysely, RawBuilder, SchemaModule } from 'kysely';

/** Both engines store the same values: times as milliseconds, money as minor units, flags as 0 or 1, JSON as text. */
export type Flag = 0 | 1;

export type SchemaTools = {
  schema: SchemaModule;
  /** For changing rows. It knows no tables, since today's types do not describe what an old migration meets. */
  query: Kysely<unknown>;
  key: RawBuilder<unknown>;
};

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
export const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
