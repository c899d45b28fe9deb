import { once } from 'node:events';
import { chownSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { api } from '@field-agent/contract';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../src/config.ts';
import { SQLITE_FILE } from '../src/db/database.ts';
import { startServer } from '../src/server.ts';
import { runCommand } from './support/process.ts';
import { emptyFolder, emptyInstallation, givenServer } from './support/server.ts';

test('the server prints its addresses, logs JSON without the set-up token, and stops cleanly', async () => {
  const command = runCommand(await emptyInstallation());
  const { url, setupLink } = await command.serving();

  const { code, stdout, stderr } = await command.stop('SIGTERM');

  expect(code).toBe(0);
  expect(stdout).toContain(`${url}/app`);
  expect(stderr).not.toContain(new URL(setupLink).hash.slice(1));
  expect(
    stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).msg),
  ).toContain('Server stopped');
});

test('a request under way at a stop is answered, and its kept-alive connection does not hold the stop up', async () => {
  const server = await startServer(readConfig({ ...(await emptyInstallation()), LOG_LEVEL: 'silent' }));
  const proxy = connect(Number(new URL(server.url).port), '127.0.0.1');
  const headers = 'host: fleet\r\ncontent-type: application/json\r\ncontent-length: 2\r\nexpect: 100-continue';
  proxy.write(`POST /auth/refresh HTTP/1.1\r\n${headers}\r\n\r\n`);
  await once(proxy, 'data');

  const stopping = server.stop();
  await expect.poll(() => fetch(server.url + '/health').catch(() => 'refused')).toBe('refused');
  proxy.write('{}');

  expect(String(await once(proxy, 'data'))).toContain('invalid_fields');
  await expect.poll(() => proxy.closed).toBe(true);
  await stopping;
});

test('a taken port, an unwritable folder and a bad setting each get one line', async () => {
  const env = await emptyInstallation();
  const { port } = new URL((await givenServer()).url);
  writeFileSync(join(env.DATA_DIR, 'a-file'), '');
  const failure = (change) => runCommand({ ...env, ...change }).exited;
  const oneLine = (text) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^field-agent: ${text}.*\n$`)) });

  expect(await failure({ PORT: port })).toMatchObject(oneLine(`Port ${port} is taken`));
  expect(await failure({ DATA_DIR: join(env.DATA_DIR, 'a-file', 'data') })).toMatchObject(oneLine('Cannot write to'));
  expect(await failure({ OFFICE_API_KEY: 'short' })).toMatchObject(oneLine('OFFICE_API_KEY must be 32 characters'));
});

test('a second server on the same SQLite data is refused, until the first is gone', async () => {
  const env = { DATA_DIR: emptyFolder(), PORT: '0' };
  const first = runCommand(env);
  onTestFinished(() => first.stop());
  await first.serving();

  const second = runCommand(env);
  onTestFinished(() => second.stop());
  await expect(second.serving()).rejects.toThrow(`A server is already running on ${env.DATA_DIR}.`);

  await first.stop('SIGKILL');
  const next = runCommand(env);
  await next.serving();
  expect(await next.stop()).toMatchObject({ code: 0 });
});

test("the database is for the server's user alone, whoever made its folder", async () => {
  const DATA_DIR = emptyFolder();
  const command = runCommand({ DATA_DIR, PORT: '0' });
  onTestFinished(() => command.stop());
  await command.serving();

  expect(statSync(join(DATA_DIR, SQLITE_FILE)).mode & 0o077).toBe(0);
});

test('.env counts however an editor saved it, the environment wins, and a value is never cut at a #', async () => {
  const folder = emptyFolder();
  async function complaint(content, env = {}) {
    writeFileSync(join(folder, '.env'), content);
    return (await runCommand(env, ['restore', 'missing.gz'], folder).exited).stderr;
  }
  const fromWindows = "\uFEFFBACKUP_TO='from#file' # a note\r\nPORT=1 # a#note\r\nHOST= # a#note\r\n";

  expect(await complaint(fromWindows)).toContain('/from#file.');
  expect(await complaint(Buffer.from(fromWindows, 'utf16le'))).toMatch(/Save .* as UTF-8/);
  expect(await complaint(fromWindows, { BACKUP_TO: 'from-shell' })).toContain('/from-shell.');
  expect(await complaint('PORT=1\nBACKUP_TO=from#file\n')).toMatch(/^field-agent: BACKUP_TO in .env holds a #/);
});

test.runIf(process.getuid?.() === 0)("root leaves nothing of its own among another user's data", async () => {
  const DATA_DIR = emptyFolder();
  writeFileSync(join(DATA_DIR, SQLITE_FILE), '');
  chownSync(join(DATA_DIR, SQLITE_FILE), 1000, 1000);

  expect((await runCommand({ DATA_DIR }, ['doctor']).exited).stderr).toContain('Run this as that user');
  expect(readdirSync(DATA_DIR)).toEqual([SQLITE_FILE]);
});

test('--help starts nothing, and --version gives the version', async () => {
  const printed = async (...args) => (await runCommand({ PORT: 'none' }, args).exited).stdout;

  expect(await printed('demo', '--help')).toContain('restore [--check] ARCHIVE');
  expect(await printed('--version')).toMatch(/^\d+\.\d+\.\d+\n$/);
});

test('Ctrl-C ends a backup whose bucket does not answer', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silent.close());
  await once(silent, 'listening');
  const keys = { BACKUP_S3_ACCESS_KEY_ID: 'id', BACKUP_S3_SECRET_ACCESS_KEY: 'secret' };
  const BACKUP_TO = `http://127.0.0.1:${silent.address().port}/fleet`;
  const backup = runCommand({ ...(await givenServer()).env, ...keys, BACKUP_TO }, ['backup']);
  onTestFinished(() => backup.stop('SIGKILL'));
  await once(silent, 'connection');

  expect(await backup.stop('SIGINT')).toMatchObject({ code: 1 });
});

test('every endpoint of the contract is served, and is in the API reference', async () => {
  const { stranger } = await givenServer();
  const { paths } = (await stranger.get('/openapi.json')).body;

  for (const [route, { summary }] of Object.entries(api)) {
    const [method, path] = route.split(' ');
    expect(paths[path][method.toLowerCase()].summary).toBe(summary);
    expect((await stranger.send(method, path)).body.detail, route).not.toBe('There is no such endpoint');
  }
  expect((await stranger.get('/docs')).body.toString()).toContain('Field Agent Delivery API');
});
