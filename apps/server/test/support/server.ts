import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { readConfig } from '../../src/config.ts';
import { runRound } from '../../src/dispatch/rounds.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { startServer } from '../../src/server.ts';
import { fleetAt, OFFICE_API_KEY } from './fleet.ts';

/** Settings for an empty installation that lasts for one test. `npm run test:cluster` puts it on PostgreSQL and S3. */
export async function emptyInstallation() {
  return {
    DATA_DIR: emptyFolder(),
    PORT: '0',
    OFFICE_API_KEY,
    DATABASE_URL: process.env.TEST_DATABASE_URL ? await emptyDatabase() : '',
    ...(process.env.TEST_BUCKET && emptyFolderIn(JSON.parse(process.env.TEST_BUCKET))),
  };
}

export function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'field-agent-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function emptyFolderIn(bucket) {
  return { ...bucket, S3_URL: `${bucket.S3_URL}/${randomUUID()}` };
}

async function emptyDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  onTestFinished(async () => {
    await admin.query(`drop database ${name} with (force)`);
    await admin.end();
  });
  return new URL(name, process.env.TEST_DATABASE_URL).href;
}

/** The real server on a loopback port, with a clock that the test can move ahead. */
export async function givenServer(settings = {}, clock = Date.now) {
  const env = { ...(await emptyInstallation()), ...settings };
  const logs = [];
  let ahead = 0;
  const surroundings = {
    clock: () => clock() + ahead,
    log: pino({ level: 'debug' }, { write: (line) => logs.push(line) }),
  };
  let server = await startServer(readConfig(env), surroundings);
  onTestFinished(() => server.stop());

  return {
    ...fleetAt(server.url),
    env,
    logs,
    now: surroundings.clock,
    services: () => server.services,
    /** Moves the clock, then runs the timers and the dispatch round that fall due. */
    async passTime(milliseconds) {
      ahead += milliseconds;
      await runDueJobs(server.services);
      await runRound(server.services);
    },
    async restart({ downFor = 0 } = {}) {
      await server.stop();
      ahead += downFor;
      server = await startServer(readConfig({ ...env, PORT: new URL(server.url).port }), surroundings);
    },
  };
}
