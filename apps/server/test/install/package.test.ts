import { execFile, spawn } from 'node:child_process';
import { globSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE } from '@field-agent/domain';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../../../scripts/programs.ts';
import { fileForm, fleetAt, OFFICE_API_KEY, succeeded } from '../support/fleet.ts';
import { watchCommand } from '../support/process.ts';
import { givenFcm } from '../support/push-services.ts';
import { emptyFolder } from '../support/server.ts';
import { startMailServer } from '../support/smtp.ts';
import { startWebhookReceiver } from '../support/webhook-receiver.ts';

const BUILD_TOOLS = /^@?(expo|react|metro|vite|esbuild|typescript|babel|jest|playwright|oxlint|workbox)/;

/** As in the shell that npm was started from: with its Node, however old, and without the checkout's tools. */
const PATH = [dirname(process.env.npm_node_execpath), ...process.env.PATH.split(delimiter)]
  .filter((folder) => !folder.startsWith(ROOT))
  .join(delimiter);

const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env: { ...process.env, PATH }, maxBuffer: 1e8 })).stdout.trim();

async function install(source) {
  const folder = emptyFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  return folder;
}

async function expectWorkingProduct(folder) {
  const installed = globSync('**/node_modules/*', { cwd: folder, withFileTypes: true }).map(({ name }) => name);
  expect(installed).toContain('better-sqlite3');
  expect(installed.filter((name) => BUILD_TOOLS.test(name))).toEqual([]);

  const [mail, receiver, fcm] = [await startMailServer(), await startWebhookReceiver(), await givenFcm()];
  onTestFinished(() => Promise.all([mail.stop(), receiver.stop()]));
  const keys = { OFFICE_API_KEY, METRICS_KEY: OFFICE_API_KEY };
  const { HOME, XDG_CACHE_HOME } = process.env;
  const env = { PATH, HOME, XDG_CACHE_HOME, PORT: '0', ...keys, ...mail.env, ...receiver.env, ...fcm.env };
  const fieldAgent = (args, settings) =>
    watchCommand(
      spawn(join(folder, 'node_modules/.bin/field-agent'), args, { cwd: folder, env: { ...env, ...settings } }),
    );
  const server = fieldAgent([]);
  onTestFinished(() => server.stop());
  const { stranger, office, givenAgent, givenTask } = fleetAt((await server.serving()).url);

  await expectPages(stranger);
  await succeeded(office.post('/office/webhooks', { url: receiver.url }));
  const agent = await givenAgent();
  const { id, status, proof } = await givenTask({ agent, status: 'successful' });
  expect(status).toBe('successful');
  await succeeded(office.get(`/uploads/${proof.photoKeys[0]}`));

  // What bundling could break unseen: workers, and libraries that load at first use.
  const sheet = fileForm('Address,Date\n1 Example Street,2040-03-02', 'orders.csv');
  expect((await succeeded(office.post('/office/imports', sheet))).counts.tasks).toBe(1);
  await succeeded(office.post('/office/plan/preview', { day: '2040-03-02', agentIds: [agent.id] }));
  await expect.poll(() => JSON.stringify(receiver.received)).toContain(id);
  for (const path of ['/push/web-key', '/metrics']) await succeeded(office.get(path));
  expect(await fieldAgent(['doctor']).exited).toMatchObject({ code: 0, stdout: expect.stringMatching(/^ok +Mail/m) });
  expect(await fieldAgent(['backup', 'fleet.gz']).exited).toMatchObject({ code: 0 });
  expect(await fieldAgent(['restore', 'fleet.gz'], { DATA_DIR: 'restored' }).exited).toMatchObject({ code: 0 });
  expect(await server.stop()).toMatchObject({ code: 0 });
}

/** Each page with its scripts, and every file that the web app keeps for offline use. */
async function expectPages(stranger) {
  const named = async (path, pattern) => {
    const paths = [...String(await succeeded(stranger.get(path))).matchAll(pattern)].map(([, each]) => each);
    expect(paths, path).not.toEqual([]);
    return paths.map((each) => new URL(each, `http://server${path}`).pathname);
  };
  const files = await named('/app/sw.js', /url:"([^"]+)"/g);
  for (const page of ['/app/', '/console/', '/install', '/docs'])
    files.push(...(await named(page, /src="([^"]+\.js)"/g)));
  for (const file of files) expect((await stranger.get(file)).status, file).toBe(200);
}

test(
  "installed from npm pack's archive, it serves everything and completes a delivery",
  { timeout: 15 * MINUTE },
  async () => {
    const folder = emptyFolder();
    await run(ROOT, 'npm', 'pack', '--pack-destination', folder);

    await expectWorkingProduct(await install(globSync(join(folder, '*.tgz'))[0]));
  },
);

test('installed from the last commit by a git URL, it does the same', { timeout: 20 * MINUTE }, async () => {
  const commit = await run(ROOT, 'git', 'rev-parse', 'HEAD');

  await expectWorkingProduct(await install(`git+${pathToFileURL(ROOT).href}#${commit}`));
});
