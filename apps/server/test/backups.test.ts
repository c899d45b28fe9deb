import { randomBytes } from 'node:crypto';
import fs, { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE, SECOND } from '@field-agent/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { backUpIfDue, startNightlyBackups } from '../src/backups/nightly.ts';
import { openPlace } from '../src/backups/places.ts';
import { restore } from '../src/backups/restore.ts';
import { readConfig } from '../src/config.ts';
import { listTables, readSnapshot } from '../src/db/snapshot.ts';
import { CHECKS } from '../src/operations/checks.ts';
import { openAsItIs } from '../src/operations/stored-data.ts';
import { PART_BYTES } from '../src/uploads/bucket.ts';
import { givenArchive, NEVER_STOPPED, restoredInstallation } from './support/backups.ts';
import { agentAt, succeeded } from './support/fleet.ts';
import { runCommand } from './support/process.ts';
import { emptyInstallation, givenServer } from './support/server.ts';
import { startWebhookReceiver } from './support/webhook-receiver.ts';

const statusOf = ({ office }) => succeeded(office.get('/office/backups'));

async function statusAfter(server, time) {
  await server.passTime(time);
  await backUpIfDue(server.services(), NEVER_STOPPED);
  return statusOf(server);
}

async function rowsByTable(env, but) {
  await using engine = await openAsItIs(readConfig(env));
  const rows = {};
  for (const table of (await listTables(engine)).filter((name) => !but.includes(name)))
    rows[table] = new Set(await engine.query.selectFrom(table).selectAll().execute());
  return rows;
}

test('the commands move a serving fleet from SQLite and disk to a new installation, and overwrite nothing', async () => {
  const old = await givenServer({ DATABASE_URL: '', S3_URL: '' });
  const agent = await old.givenAgent();
  const dispatchNotes = 'Ring "twice"\n\\ \u2028 🚲';
  const task = await old.givenTask({ agent, status: 'successful', dispatchNotes, dropLat: 0.1 + 0.2 });
  const [photoKey] = (await agent.get(`/tasks/${task.id}`)).body.proof.photoKeys;
  await old.passTime(10 * SECOND);
  const archive = join(old.env.DATA_DIR, 'fleet.jsonl.gz');
  const env = await emptyInstallation();

  expect(await runCommand(old.env, ['backup', archive]).exited).toMatchObject({ code: 0, stderr: '' });
  expect((await runCommand(env, ['restore', archive]).exited).stdout).toContain('(tasks: 1, files: 1)');

  const changedByRestore = ['settings', 'counters', 'backups'];
  expect(await rowsByTable(env, changedByRestore)).toEqual(await rowsByTable(old.env, changedByRestore));
  expect(statSync(archive).mode & 0o077).toBe(0);
  expect(await runCommand(env, ['restore', archive]).exited).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^field-agent: This database holds data.*\n$/),
  });
  const moved = await givenServer(env);
  const photo = async (caller) => succeeded(caller.get(`/uploads/${photoKey}`));
  expect(await photo(agentAt(moved.url, agent.login))).toEqual(await photo(agent));
  expect((await moved.givenTask()).serviceCode).not.toBe((await old.givenTask()).serviceCode);
});

test('a snapshot holds nothing of a delivery that is made while it is read', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await using engine = await openAsItIs(readConfig(server.env));
  const seen = {};

  for await (const { table, rows } of readSnapshot(engine)) {
    seen[table] = rows;
    await agent.workUntil(task, 'successful');
  }

  expect(seen).toMatchObject({ tasks: [{ status: 'accepted' }], assignments: [{ status: 'accepted' }] });
  expect([seen.payLines, seen.uploads]).toEqual([undefined, undefined]);
});

test('an archive that is cut short, changed or foreign is refused before anything is written', async () => {
  const server = await givenServer();
  await server.givenTask({ agent: await server.givenAgent(), status: 'successful' });
  const whole = readFileSync(await givenArchive(server.env));
  const edited = (from, to) => gzipSync(gunzipSync(whole).toString().replace(from, to));
  const env = await emptyInstallation();

  for (const [bytes, message] of [
    [whole.subarray(0, -200), 'damaged'],
    [edited(/.*\n$/, ''), 'its end is missing'],
    [edited('"fee":750', '"fee":950'), 'it does not match its checksum'],
    [edited('"base64":"/', '"base64":"A'), /the file \w+ does not match/],
    [edited('"file","key":"', '"file","key":"../'), 'not a key'],
    [edited('"schema":"0', '"schema":"9'), 'from a newer version'],
    [edited('"version":1', '"version":2'), 'from a newer version'],
    [edited('"kind":"rows"', '"kind":"columns"'), 'of no known kind'],
    [Buffer.from('name,address\n'), 'not a backup'],
    [gzipSync('{"orders":[]}\n'), 'not a backup'],
    [Buffer.alloc(0), 'not a backup'],
  ]) {
    await expect(restore(readConfig(env), () => Readable.from(bytes), 0)).rejects.toThrow(message);
  }

  expect(readdirSync(env.DATA_DIR)).toEqual([]);
  expect(await rowsByTable(env, [])).toEqual({});
});

test('a restore names the table of another program that it leaves out', async () => {
  const server = await givenServer();
  const { query } = server.services().db;
  await query.schema.createTable('other').addColumn('id', 'integer').execute();
  await query.insertInto('other').values({ id: 1 }).execute();

  const restoring = runCommand(await emptyInstallation(), ['restore', await givenArchive(server.env)]);

  expect(await restoring.exited).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Left out the table other'),
  });
});

test('an installation with no data gives no backup', async () => {
  await expect(givenArchive(await emptyInstallation())).rejects.toThrow('No server has run on this database');
});

test('a file that the storage has lost is counted, and its phone can send it again after the restore', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const key = await agent.upload();
  await server.services().files.remove(key);

  const restored = await givenServer(await restoredInstallation(await givenArchive(server.env)));

  expect((await statusOf(server)).backups).toMatchObject([{ lostFiles: 1 }]);
  const check = CHECKS.find(({ name }) => name === 'Backups');
  expect(await check.run(readConfig(server.env))).toEqual(['FIX', expect.stringContaining('lacks 1')]);
  await agentAt(restored.url, agent.login).upload();
  expect((await restored.office.get(`/uploads/${key}`)).status).toBe(200);
});

test('after a restore, offers and messages wait for the owner, across restarts too', async () => {
  const receiver = await startWebhookReceiver();
  onTestFinished(() => receiver.stop());
  const old = await givenServer(receiver.env);
  await succeeded(old.office.post('/office/webhooks', { url: receiver.url }));
  const server = await givenServer({ ...(await restoredInstallation(await givenArchive(old.env))), ...receiver.env });
  const agent = await server.givenAgent({ available: true, position: { lat: 52.52, lng: 13.4 } });
  const task = await server.givenTask({ kind: 'on_demand' });

  await server.restart();
  await server.passTime(10 * SECOND);

  expect(await server.officeTask(task)).toMatchObject({ status: 'unassigned' });
  expect(receiver.received).toEqual([]);
  expect((await statusOf(server)).restoredFrom).toBe((await statusOf(old)).lastAt);

  await succeeded(server.office.post('/office/resume'));

  await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'assigned', agentId: agent.id });
  await expect.poll(() => JSON.stringify(receiver.received)).toContain(task.id);
  expect((await statusOf(server)).restoredFrom).toBeNull();
});

test('a backup is made once a night, and only its own old ones are pruned', async () => {
  const { DATA_DIR, S3_URL: BACKUP_TO = DATA_DIR } = await emptyInstallation();
  const server = await givenServer({ BACKUP_TO, BACKUP_NIGHTS: '1' });
  const place = await openPlace(readConfig(server.env).backups.to);
  await place.putStream('another-fleet-nightly.jsonl.gz', Readable.from(Buffer.from('theirs')));
  await server.givenTask();
  async function nextNight() {
    await server.passTime(2 * DAY);
    expect((await statusOf(server)).overdue).toBe(true);
    await backUpIfDue(server.services(), NEVER_STOPPED);
    return (await statusOf(server)).backups[0];
  }

  const [first, second] = [await nextNight(), await nextNight()];
  await backUpIfDue(server.services(), NEVER_STOPPED);

  expect(await statusOf(server)).toMatchObject({ overdue: false, backups: [{ ...second, failure: null }] });
  await expect(buffer(place.getStream(first.name))).rejects.toMatchObject({ code: 'ENOENT' });
  expect(String(await buffer(place.getStream('another-fleet-nightly.jsonl.gz')))).toBe('theirs');
  const { stdout } = await runCommand(server.env, ['restore', '--check', second.name]).exited;
  expect(stdout).toContain('(tasks: 1, files: 0) is whole');
});

test('a running server makes the backup by itself, some minutes after its start', async () => {
  const server = await givenServer({ DATABASE_URL: '', S3_URL: '' });
  await server.passTime(2 * DAY);

  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const nightly = startNightlyBackups(server.services());
  onTestFinished(() => nightly.stop());
  await vi.advanceTimersByTimeAsync(6 * MINUTE).finally(() => vi.useRealTimers());

  await expect.poll(async () => (await statusOf(server)).backups).toMatchObject([{ kind: 'nightly', failure: null }]);
});

test('a nightly backup that the server stops leaves no archive and no failure', async () => {
  const server = await givenServer({ S3_URL: '' });
  await server.passTime(2 * DAY);

  await backUpIfDue(server.services(), AbortSignal.abort());

  expect((await statusOf(server)).backups).toEqual([]);
  expect(fs.globSync('backups/*', { cwd: server.env.DATA_DIR })).toEqual([]);
});

test('the last archive that holds a file which the storage has lost since is not pruned', async () => {
  const server = await givenServer({ BACKUP_NIGHTS: '1' });
  const key = await (await server.givenAgent()).upload();

  await statusAfter(server, 2 * DAY);
  await server.services().files.remove(key);

  expect((await statusAfter(server, 2 * DAY)).backups).toMatchObject([{ lostFiles: 1 }, { lostFiles: 0 }]);
});

test('a failed nightly backup is shown with its cause, and tried again an hour later', async () => {
  const server = await givenServer({ S3_URL: '' });
  const obstacle = join(server.env.DATA_DIR, 'backups');
  writeFileSync(obstacle, '');
  expect(await statusOf(server)).toMatchObject({ overdue: false, nightsKept: 2, sharesDiskWithData: true });

  const failed = { overdue: true, backups: [{ failure: expect.stringContaining(obstacle) }] };
  expect(await statusAfter(server, 2 * DAY)).toMatchObject(failed);
  rmSync(obstacle);
  expect(await statusAfter(server, HOUR / 2)).toMatchObject(failed);
  expect(await statusAfter(server, HOUR / 2)).toMatchObject({ overdue: false, backups: [{ failure: null }] });
});

test('a backup gives up before it fills the disk, and leaves nothing', async () => {
  const server = await givenServer();
  const before = readdirSync(server.env.DATA_DIR);
  const space = vi.spyOn(fs.promises, 'statfs').mockResolvedValue({ bavail: 1000, bsize: 4096 });
  syncBuiltinESMExports();
  onTestFinished(() => {
    space.mockRestore();
    syncBuiltinESMExports();
  });

  await expect(givenArchive(server.env)).rejects.toThrow('less than 500 MB free');

  expect(readdirSync(server.env.DATA_DIR)).toEqual(before);
});

test('a large archive arrives whole, and one that breaks off not at all', async () => {
  const { bucket, dataDir } = readConfig(await emptyInstallation());
  const place = await openPlace(bucket ?? dataDir);
  const bytes = randomBytes(PART_BYTES + 1000);
  async function* brokenOff() {
    yield bytes.subarray(0, 10);
    throw new Error('Broken off');
  }

  await place.putStream('large', Readable.from([bytes.subarray(0, 7), bytes.subarray(7)]));
  await expect(place.putStream('broken', brokenOff())).rejects.toThrow('Broken off');

  expect(bytes.equals(await buffer(place.getStream('large')))).toBe(true);
  await expect(buffer(place.getStream('broken'))).rejects.toMatchObject({ code: 'ENOENT' });
});

test('a restore refuses the photo store of another installation', async () => {
  const server = await givenServer();
  const archive = await givenArchive(server.env);
  const env = { ...(await emptyInstallation()), S3_URL: server.env.S3_URL };
  if (!env.S3_URL) fs.symlinkSync(join(server.env.DATA_DIR, 'uploads'), join(env.DATA_DIR, 'uploads'));

  await expect(restore(readConfig(env), () => fs.createReadStream(archive), 0)).rejects.toThrow(
    "another installation's photos",
  );
});
