// The server's tests on PostgreSQL and S3, then those with several nodes and Caddy. Arguments go to Vitest instead.
import { startPostgres } from '../postgres.ts';
import { findOrFetch, run, withProgress } from '../programs.ts';
import { startSeaweedFs } from '../seaweedfs.ts';

const env = {
  TEST_CADDY: await findOrFetch('caddy', 'caddy'),
  TEST_BUCKET: JSON.stringify(await startSeaweedFs()),
  TEST_DATABASE_URL: (await startPostgres({ durable: false })).url,
};
const vitest = (...args: string[]): Promise<void> => run('vitest', ['run', ...args], { env });

if (process.argv.length > 2) await vitest('--mode', 'cluster', ...process.argv.slice(2));
else {
  await withProgress("Running the server's tests on PostgreSQL and S3", () => vitest('apps/server'));
  await withProgress('Testing several nodes, and Caddy', () => vitest('--mode', 'cluster', 'test/cluster/'));
}
