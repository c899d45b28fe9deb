import { startPostgres } from '../postgres.ts';
import { run, withProgress } from '../programs.ts';

const postgres = await startPostgres({ durable: false });
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server'];
await withProgress("Running the server's tests on PostgreSQL", () =>
  run('vitest', ['run', ...filters], { env: { TEST_DATABASE_URL: postgres.url } }),
);
