import { Migrator } from 'kysely/migration';
import { errorMessage, OperatorError } from '../operator-error.ts';
import type { Engine, Query } from './engine.ts';
import { createTables } from './migrations/0001-initial/index.ts';
import type { SchemaTools } from './schema.ts';

type Migrations = Record<string, (tools: SchemaTools) => Promise<void>>;

/** They run in the order of their names. */
export const MIGRATIONS: Migrations = { '0001-initial': createTables };

/** Runs all that are due in one transaction, under a lock that nodes starting together wait for. */
export async function migrate(engine: Engine, migrations: Migrations = MIGRATIONS): Promise<void> {
  await schemaVersion(engine.query, migrations);
  const toolsFor = (query: SchemaTools['query']): SchemaTools => ({ query, schema: query.schema, key: engine.keyType });
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (query: SchemaTools['query']) => up(toolsFor(query)) }] as const,
  );
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db: engine.query, provider }).migrateToLatest();
  if (error) throw new OperatorError(`A migration failed, and the database is as it was: ${errorMessage(error)}.`);
}

/** The name of the last migration that ran, if any has. A database that is newer than this program is refused. */
export async function schemaVersion(query: Query, migrations: Migrations = MIGRATIONS): Promise<string | undefined> {
  const tables = await query.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return undefined;
  const last = await query
    .$extendTables<{ kysely_migration: { name: string } }>()
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirst();
  if (last && !Object.hasOwn(migrations, last.name)) {
    throw new OperatorError(
      `The database is newer than this program (it has migration ${last.name}). Install the newer version, or restore a backup made before the upgrade.`,
    );
  }
  return last?.name;
}
