import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { askWorker, startWorker } from '../src/workers/start.ts';

const ECHO = new URL('support/echo-worker.ts', import.meta.url);

/** An orphan that has ended stays a zombie where nothing reaps it, as in some containers. */
function isRunning(pid) {
  try {
    process.kill(pid, 0);
    return !existsSync('/proc') || !readFileSync(`/proc/${pid}/status`, 'utf8').includes('zombie');
  } catch {
    return false;
  }
}

test('a worker is gone once it has answered', async () => {
  const order = new Map([['bytes', Buffer.from('sample')]]);
  const reply = await askWorker(ECHO, order);

  expect(reply.order).toEqual(order);
  expect(isRunning(reply.pid)).toBe(false);
});

test('a worker gives its own answer when the server runs under node --watch', async () => {
  vi.stubEnv('WATCH_REPORT_DEPENDENCIES', '1');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(await askWorker(ECHO, 'first')).toMatchObject({ order: 'first' });
});

test('a worker that is killed or throws fails its own job, with the cause', async () => {
  await using worker = await startWorker(ECHO, 'first');
  process.kill((await worker.receive()).pid, 'SIGKILL');
  worker.send('second');

  await expect(worker.receive()).rejects.toThrow('SIGKILL');
  await expect(askWorker(ECHO, 'throw')).rejects.toThrow('Told to throw');
});

test.each(['SIGINT', 'SIGTERM'])('a worker goes on through the %s that stops the server', async (signal) => {
  await using worker = await startWorker(ECHO, 'first');
  process.kill((await worker.receive()).pid, signal);
  worker.send('second');

  expect(await worker.receive()).toMatchObject({ order: 'second' });
});

test('a worker ends when its server is killed', async () => {
  const program = `
    const { startWorker } = await import('${new URL('../src/workers/start.ts', import.meta.url).href}');
    const worker = await startWorker(new URL('${ECHO.href}'), 'first');
    process.stdout.write(String((await worker.receive()).pid));`;
  const server = spawn(process.execPath, ['--input-type=module', '--eval', program]);
  const pid = Number((await once(server.stdout, 'data'))[0]);
  expect(isRunning(pid)).toBe(true);

  server.kill('SIGKILL');

  await expect.poll(() => isRunning(pid)).toBe(false);
});
