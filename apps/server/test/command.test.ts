import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { api } from '@field-agent/contract';
import { expect, test } from 'vitest';
import { readConfig } from '../src/config.ts';
import { startServer } from '../src/server.ts';
import { runCommand } from './support/process.ts';
import { emptyInstallation, givenServer } from './support/server.ts';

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
