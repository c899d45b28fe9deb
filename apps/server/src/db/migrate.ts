import { type Migration, Migrator } from 'kysely/migration';
import type { Engine, Query } from './engine.ts';
import { createTables } from './tables.ts';

export async function migrate(engine: Engine): Promise<void> {
  const migrations: Record<string, Migration> = {
    '0001-initial': { up: ({ schema }: Query) => createTables({ schema, key: engine.keyType }) },
  };
  const migrator = new Migrator({ db: engine.query, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('A migration failed, and the database was left as it was', { cause: error });
}
