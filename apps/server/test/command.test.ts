import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@field-agent/contract';
import { expect, test } from 'vitest';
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
