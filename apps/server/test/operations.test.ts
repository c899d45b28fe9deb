import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../src/config.ts';
import { migrate, MIGRATIONS, schemaVersion } from '../src/db/migrate.ts';
import { listTables } from '../src/db/snapshot.ts';
import { checkStoredData, openAsItIs } from '../src/operations/stored-data.ts';
import { callerAt } from './support/fleet.ts';
import { startStandIn } from './support/inbox.ts';
import { runCommand } from './support/process.ts';
import { givenApns, givenFcm } from './support/push-services.ts';
import { emptyInstallation, givenServer } from './support/server.ts';
import { startMailServer } from './support/smtp.ts';

const addTable = ({ schema }) => schema.createTable('later').addColumn('id', 'text').execute();

test('migrations run whole or not at all', async () => {
  await using engine = await openAsItIs(readConfig(await emptyInstallation()));
  await migrate(engine);
  const before = [await schemaVersion(engine.query), await listTables(engine)];

  const migrating = migrate(engine, { ...MIGRATIONS, '9998-works': addTable, '9999-fails': addTable });

  await expect(migrating).rejects.toThrow(/the database is as it was: .*already exists/);
  expect([await schemaVersion(engine.query), await listTables(engine)]).toEqual(before);
});

test('a database that is newer than the program is refused with one line', async () => {
  const env = await emptyInstallation();
  await using engine = await openAsItIs(readConfig(env));
  await migrate(engine, { ...MIGRATIONS, '9999-later': addTable });

  expect(await runCommand(env).exited).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^field-agent: The database is newer than this program.*9999-later.*\n$/),
  });
});

test('metrics need their own key, which opens nothing else, and name routes and not addresses', async () => {
  const METRICS_KEY = 'a-metrics-key-that-is-only-for-tests';
  const server = await givenServer({ METRICS_KEY });
  const task = await server.givenTask({ agent: await server.givenAgent(), status: 'started' });
  await server.givenTask();
  const prometheus = callerAt(server.url, METRICS_KEY);

  const text = (await prometheus.get('/metrics')).body.toString();

  expect(text).toContain('field_agent_request_seconds_count{route="POST /tasks/:id/status",status="200"} 2\n');
  expect(text).toContain('field_agent_open_tasks 2\n');
  expect(text).toContain('field_agent_unassigned_tasks 1\n');
  expect(text).not.toMatch(new RegExp(`${task.id}|field_agent_\\w+ nan`, 'i'));
  for (const caller of [server.stranger, server.office]) expect((await caller.get('/metrics')).status).toBe(401);
  expect((await prometheus.get('/office/settings')).status).toBe(401);
  expect((await (await givenServer()).stranger.get('/metrics')).status).toBe(404);
});

test('a proxy, a bucket or a place for backups that is set wrongly is named', () => {
  const S3_URL = 'https://files.example.com/fleet/';
  const keys = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

  expect(() => readConfig({ TRUSTED_PROXIES: 'caddy' })).toThrow('TRUSTED_PROXIES must be IP addresses');
  expect(() => readConfig({ TRUSTED_PROXIES: 'uniquelocal, 192.0.2.0/24,::1' })).not.toThrow();
  expect(() => readConfig({ S3_URL })).toThrow('S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set');
  expect(() => readConfig({ ...keys, S3_URL: 's3://fleet' })).toThrow("S3_URL must be a bucket's http(s) address");
  expect(() => readConfig({ BACKUP_TO: 's3://fleet' })).toThrow("BACKUP_TO must be a folder or a bucket's");
  expect(() => readConfig({ BACKUP_TO: S3_URL, BACKUP_S3_ACCESS_KEY_ID: 'id' })).toThrow('BACKUP_S3_SECRET_ACCESS_KEY');
  expect(readConfig({ ...keys, BACKUP_TO: S3_URL })).toMatchObject({
    bucket: undefined,
    backups: { to: { url: 'https://files.example.com/fleet', accessKeyId: 'id' }, nightsKept: 7 },
  });
  const regions = { S3_REGION: 'one', BACKUP_S3_REGION: 'another' };
  expect(readConfig({ ...keys, ...regions, S3_URL, BACKUP_TO: S3_URL })).toMatchObject({
    bucket: { region: 'one' },
    backups: { to: { region: 'another' } },
  });
});

test('every setting that the server reads is in the manual', () => {
  const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');
  const manual = read('../../../docs/settings.md') + read('../../../docs/messages.md');
  const asked = new Set<string>();
  const given = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret', BACKUP_TO: 'https://files.example.com' };

  readConfig(new Proxy(given, { get: (env, name) => asked.add(name) && env[name] }));

  expect([...asked].filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

async function givenVendors() {
  const mail = await startMailServer();
  const twilio = await startStandIn(({ method, headers }) => {
    const isRight = method === 'GET' && headers.authorization === `Basic ${btoa('ACsample:right')}`;
    return {
      reply: isRight ? { status: 200, body: { messages: [] } } : { status: 401, body: { message: 'Authenticate' } },
    };
  });
  onTestFinished(() => Promise.all([mail.stop(), twilio.stop()]));
  const [apns, fcm] = [await givenApns(), await givenFcm()];
  const sms = {
    TWILIO_URL: twilio.url,
    TWILIO_ACCOUNT_SID: 'ACsample',
    TWILIO_AUTH_TOKEN: 'right',
    TWILIO_FROM: 'Sample',
  };
  return { mail, apns, env: { ...mail.env, ...sms, ...apns.env, ...fcm.env } };
}

test('the doctor passes a sound installation, and mails nobody', async () => {
  const { mail, apns, env } = await givenVendors();
  const server = await givenServer({ DATABASE_URL: '' });
  await (await server.givenAgent()).upload();
  apns.answerNext({ status: 400, body: { reason: 'BadDeviceToken' } });

  const { code, stdout } = await runCommand({ ...server.env, ...env }, ['doctor']).exited;

  for (const name of ['Settings', 'Database', 'Storage', 'Mail', 'SMS', 'iOS push', 'Android push'])
    expect(stdout).toMatch(new RegExp(`^ok +${name} `, 'm'));
  expect(stdout).toMatch(/^note +Backups .*same disk.*BACKUP_TO/m);
  expect([code, mail.mails]).toEqual([0, []]);
});

test('the doctor names each fault with the setting to fix, and shows no password', async () => {
  const { apns, env } = await givenVendors();
  const server = await givenServer();
  await server.services().files.remove(await (await server.givenAgent()).upload());
  apns.answerNext({ status: 403, body: { reason: 'InvalidProviderToken' } });
  const faults = {
    BACKUP_TO: env.APNS_KEY_FILE,
    SMTP_URL: env.SMTP_URL.replace(/:[^:]*@/, ':mistyped@'),
    TWILIO_AUTH_TOKEN: 'mistyped',
    FCM_SERVICE_ACCOUNT_FILE: env.APNS_KEY_FILE,
  };

  const { code, stdout } = await runCommand({ ...server.env, ...env, ...faults }, ['doctor']).exited;

  expect(stdout).toMatch(/^FIX +Storage .*lacks photos/m);
  expect(stdout).toMatch(/^FIX +Backups .*Check BACKUP_TO/m);
  expect(stdout).toMatch(/^FIX +Mail .*Wrong user or password.*SMTP_URL/m);
  expect(stdout).toMatch(/^FIX +SMS .*401.*TWILIO_/m);
  expect(stdout).toMatch(/^FIX +iOS push .*InvalidProviderToken.*APNS_/m);
  expect(stdout).toMatch(/^FIX +Android push +FCM_SERVICE_ACCOUNT_FILE must name/m);
  expect(stdout).not.toContain('mistyped');
  expect(code).toBe(1);
});

test('the doctor leaves nothing in a folder where no server has run', async () => {
  const { DATA_DIR: folder } = await emptyInstallation();

  const { code, stdout } = await runCommand({}, ['doctor'], folder).exited;

  expect(stdout).toMatch(/^note +Storage .*data does not exist/m);
  expect([code, readdirSync(folder)]).toEqual([0, []]);
});

test('a command beside the server neither makes nor migrates its database', async () => {
  const env = await emptyInstallation();
  const reset = () => runCommand(env, ['reset-password', 'owner@example.com']).exited;

  expect(await reset()).toMatchObject({ code: 1, stderr: expect.stringContaining('No server has run') });
  await using engine = await openAsItIs(readConfig(env));
  expect(await schemaVersion(engine.query)).toBeUndefined();

  await migrate(engine);
  onTestFinished(() => void Reflect.deleteProperty(MIGRATIONS, '9999-later'));
  MIGRATIONS['9999-later'] = addTable;
  await expect(checkStoredData(readConfig(env))).rejects.toThrow('Restart the server');
});
