import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { DAY } from '@field-agent/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkCrashes } from '../../../simulation/crashes.ts';
import { fileForm, sampleImage } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const uploadedFiles = ({ env }) =>
  fs
    .globSync('*uploads/**', { cwd: env.DATA_DIR, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

test('what the server acknowledged before kill -9 is there afterwards', async () => {
  const { steps, uploads } = await checkCrashes(2);

  expect(Math.min(steps, uploads)).toBeGreaterThan(1);
});

test('a full database answers 507 and writes nothing, and the same step succeeds later', async () => {
  const server = await givenServer({ DATABASE_URL: '' });
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'delivered' });
  const long = '🚲'.repeat(1000);
  const completion = { actionId: randomUUID(), note: long, proof: { photoKeys: [await agent.upload()], notes: long } };
  const limitPages = (pages) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.services().db.query);

  await limitPages(1);
  const refused = await agent.step(task, 'successful', completion);

  expect(refused).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect((await agent.get('/sync')).body).toMatchObject({ tasks: [{ status: 'delivered' }], payLines: [] });
  await limitPages(1_000_000);
  expect((await agent.step(task, 'successful', completion)).body.receipt.outcome).toBe('applied');
});

test('a disk that fills up in mid-file answers 507 and keeps no part of it', async () => {
  const server = await givenServer({ S3_URL: '' });
  const agent = await server.givenAgent();
  const photo = await sampleImage().jpeg().toBuffer();
  const writing = vi.spyOn(fs.promises, 'writeFile').mockImplementationOnce(async (path, bytes) => {
    fs.writeFileSync(path, bytes.subarray(0, 100));
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  syncBuiltinESMExports();
  onTestFinished(() => {
    writing.mockRestore();
    syncBuiltinESMExports();
  });

  expect(await agent.post('/uploads', fileForm(photo))).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect(uploadedFiles(server)).toEqual([]);
  expect((await agent.get(`/uploads/${await agent.upload(photo)}`)).status).toBe(200);
});

test('a partial file that a killed server left is removed', async () => {
  const server = await givenServer({ S3_URL: '' });
  const folder = join(server.env.DATA_DIR, 'partial-uploads');
  fs.mkdirSync(folder);
  fs.writeFileSync(join(folder, 'left'), 'half');
  fs.utimesSync(join(folder, 'left'), 0, 0);

  const key = await (await server.givenAgent()).upload();

  expect(uploadedFiles(server)).toEqual([key]);
});

test('an upload is still there when its proof comes weeks later', async () => {
  const server = await givenServer();
  await server.office.patch('/office/settings', { retentionDays: 30 });
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'delivered' });
  const key = await agent.upload();

  await server.passTime(60 * DAY);

  expect((await agent.step(task, 'successful', { proof: { photoKeys: [key] } })).status).toBe(200);
  expect((await server.office.get(`/uploads/${key}`)).status).toBe(200);
});
