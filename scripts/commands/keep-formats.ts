// `npm run keep-formats` writes formats/VERSION: a database, a backup, a phone and a browser, as this version stores them.
import { cpSync, existsSync, mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backUp } from '../../apps/server/src/backups/back-up.ts';
import { readConfig } from '../../apps/server/src/config.ts';
import { saveBrowser } from '../../formats/browser.ts';
import { runBusiness } from '../../formats/business.ts';
import { askOffice, sendQueue } from '../../formats/observe.ts';
import { savePhone } from '../../formats/phone.ts';
import manifest from '../../package.json' with { type: 'json' };
import { Device } from '../../simulation/device.ts';
import { SimulatedServer } from '../../simulation/server.ts';
import { Timeline } from '../../simulation/timeline.ts';
import { installBrowserIfMissing } from '../browser.ts';
import { fail, ROOT } from '../programs.ts';

const DAYS = 'from=2027-01-01&to=2027-01-31';
const LISTS = ['settings', 'agents', 'staff', 'keys', 'teams', 'merchants', 'address-pins', 'webhooks', 'audit'];
const BOOKS = ['tasks', 'late-evidence', 'paydays', 'cash', 'chat', `earnings?${DAYS}`];

const folder = join(ROOT, 'formats', manifest.version);
if (existsSync(folder)) fail(`${folder} exists, and what a release stored never changes. Raise the version first.`);

using scratch = mkdtempDisposableSync(join(tmpdir(), 'field-agent-formats-'));
const env = { DATA_DIR: scratch.path, ALLOWED_PRIVATE_HOSTS: '127.0.0.1:9' };
const time = new Timeline(Date.parse('2027-01-04T08:00:00Z'));
const server = new SimulatedServer(env, () => time.now);
const stage = { time, server, device: new Device('phone', time, server, () => 0.5) };
await server.start();
const { agent } = await runBusiness(stage);
stage.device.kill();

const { tasks } = await server.call('GET /office/tasks', { query: {} });
const { paydays } = await server.call('GET /office/paydays', {});
const { webhooks } = await server.call('GET /office/webhooks', {});
const uploads = (await server.services?.db.query.selectFrom('uploads').select('key').execute()) ?? [];
const replies = await askOffice(server, [
  ...[...LISTS, ...BOOKS].map((name) => `/office/${name}`),
  ...['chat', 'cash', `pay-lines?${DAYS}`].map((name) => `/office/agents/${agent.id}/${name}`),
  ...tasks.map(({ id }) => `/office/tasks/${id}`),
  ...paydays.map(({ id }) => `/office/paydays/${id}`),
  ...webhooks.map(({ id }) => `/office/webhooks/${id}/deliveries`),
  ...uploads.map(({ key }) => `/uploads/${key}`),
]);
await server.stop();

const at = time.now;
cpSync(scratch.path, join(folder, 'server'), { recursive: true });
savePhone(stage.device, join(folder, 'phone'));
await installBrowserIfMissing();
await saveBrowser(stage.device, join(folder, 'browser.json'));
const order = { config: readConfig(env), to: folder, name: 'backup.jsonl.gz', kind: 'manual', at } as const;
await backUp(order, new AbortController().signal);

await server.start();
const { sent } = await sendQueue(stage);
await server.stop();
writeFileSync(join(folder, 'expected.json'), `${JSON.stringify({ at, replies, sent }, null, 2)}\n`);
console.log(`Wrote ${folder}.`);
