import { readdirSync } from 'node:fs';
import { DAY } from '@field-agent/domain';
import { expect, onTestFinished, test } from 'vitest';
import { callerAt, succeeded } from './support/fleet.ts';
import { runCommand } from './support/process.ts';
import { emptyInstallation } from './support/server.ts';

test('the demo has a week of history and riders at work, prints its logins, and leaves real data alone', async () => {
  const real = await emptyInstallation();
  const { DATA_DIR: TMPDIR } = await emptyInstallation();
  const demo = runCommand({ ...real, DATABASE_URL: 'postgres://127.0.0.1:1/real', TMPDIR }, ['demo']);
  onTestFinished(() => demo.stop('SIGKILL'));
  const { url } = await demo.serving();
  async function logIn(label, path) {
    const [, identifier, password] = new RegExp(`${label} +\\S+ +(\\S+) +(\\S+)`).exec(demo.output.stdout);
    return callerAt(url, (await succeeded(callerAt(url).post(path, { identifier, password }))).accessToken);
  }

  const [owner, agent] = [await logIn('Console', '/office/login'), await logIn('App', '/auth/login')];
  const tasks = async () => (await owner.get('/office/tasks?limit=1000')).body.tasks;

  expect(Date.parse((await tasks()).at(-1).createdAt)).toBeLessThan(Date.now() - 7 * DAY);
  expect(new Set((await agent.get('/sync')).body.payLines.map((line) => line.date)).size).toBeGreaterThanOrEqual(7);
  await expect.poll(async () => (await tasks()).map((task) => task.status), { interval: 500 }).toContain('started');
  expect((await demo.stop()).code).toBe(0);
  expect([...readdirSync(real.DATA_DIR), ...readdirSync(TMPDIR)]).toEqual([]);
});
