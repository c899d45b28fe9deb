import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import { SERVER_MARK } from '@field-agent/contract/client';
import { SECOND } from '@field-agent/domain';
import { sql } from 'kysely';
import { addressOf, openPlace } from '../backups/places.ts';
import { backupStatus } from '../backups/status.ts';
import type { Config } from '../config.ts';
import type { Engine } from '../db/engine.ts';
import { schemaVersion } from '../db/migrate.ts';
import { apnsSender } from '../messages/channels/apns.ts';
import { fcmSender } from '../messages/channels/fcm.ts';
import type { Sender } from '../messages/channels/senders.ts';
import { smtpSender } from '../messages/channels/smtp.ts';
import { twilioSender } from '../messages/channels/twilio.ts';
import { errorCode } from '../operator-error.ts';
import { openFiles } from '../uploads/open-files.ts';
import { freeBytes, prepareDataDir } from './data-dir.ts';
import { databaseExists, NO_DATA, openAsItIs } from './stored-data.ts';

const GIGABYTE = 1e9;

/** A `note` is worth knowing, and stops nothing. */
export type Finding = [verdict: 'ok' | 'note' | 'FIX', text: string];

/** `advice` follows an error that does not itself say what to do. */
export type Check = { name: string; advice: string; run(config: Config): Promise<Finding> };

export const CHECKS: Check[] = [
  { name: 'Address', advice: 'Check PUBLIC_URL, and that the server and its proxy are running.', run: checkAddress },
  { name: 'Database', advice: 'Check DATA_DIR and DATABASE_URL.', run: checkDatabase },
  { name: 'Storage', advice: 'Check DATA_DIR and the S3_ settings.', run: checkStorage },
  { name: 'Backups', advice: 'Check BACKUP_TO.', run: checkBackups },
  channel('Mail', 'SMTP_URL', ({ mail }) => mail && smtpSender(mail)),
  channel('SMS', 'the TWILIO_ settings', ({ twilio }) => twilio && twilioSender(twilio, Date.now)),
  channel('iOS push', 'the APNS_ settings', ({ apns }) => apns && apnsSender(apns, Date.now)),
  channel('Android push', 'FCM_SERVICE_ACCOUNT_FILE', ({ fcm }) => fcm && fcmSender(fcm, Date.now)),
];

async function checkAddress({ publicUrl }: Config): Promise<Finding> {
  if (!publicUrl?.startsWith('https:'))
    return ['note', 'Phones and Web Push need HTTPS. Put a proxy in front, and set PUBLIC_URL to its address.'];
  const { ok, status, headers } = await fetch(`${publicUrl}/ready`, { signal: AbortSignal.timeout(10 * SECOND) });
  if (!ok || !headers.has(SERVER_MARK)) throw new Error(`${publicUrl} answered ${status}, and not as a ready server`);
  return ['ok', `${publicUrl} answers, with a valid certificate.`];
}

/** Nothing where no server has run yet. */
async function askDatabase<Answer>(
  config: Config,
  ask: (engine: Engine) => Promise<Answer>,
): Promise<Answer | undefined> {
  if (!databaseExists(config)) return undefined;
  await using engine = await openAsItIs(config);
  return (await schemaVersion(engine.query)) ? await ask(engine) : undefined;
}

/** For the checks that leave a fault of the database to its own line. */
const askIfPossible: typeof askDatabase = (config, ask) => askDatabase(config, ask).catch(() => undefined);

async function checkDatabase(config: Config): Promise<Finding> {
  return (await askDatabase(config, config.databaseUrl ? checkPostgres : checkSqlite)) ?? ['note', NO_DATA];
}

async function checkSqlite({ query }: Engine): Promise<Finding> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(query);
  return rows[0]?.quick_check === 'ok'
    ? ['ok', 'SQLite finds no damage.']
    : ['FIX', 'The SQLite file is damaged. Restore a backup into a new DATA_DIR.'];
}

async function checkPostgres({ query }: Engine): Promise<Finding> {
  const { rows } = await sql<{ name: string }>`select name from pg_settings
    where name in ('fsync', 'synchronous_commit') and setting = 'off'`.execute(query);
  const turnedOff = rows.map(({ name }) => name).join(' and ');
  return turnedOff
    ? ['FIX', `A power cut could lose confirmed work. Turn on ${turnedOff} in PostgreSQL.`]
    : ['ok', 'PostgreSQL answers, and commits durably.'];
}

/** Most likely the wrong folder, where the doctor should leave nothing behind. */
function hasNeverRun({ dataDir, databaseUrl, bucket }: Config): boolean {
  return !databaseUrl && !bucket && !existsSync(dataDir);
}

async function checkStorage(config: Config): Promise<Finding> {
  if (hasNeverRun(config)) return ['note', `${config.dataDir} does not exist. The server makes it at its first start.`];
  await prepareDataDir(config.dataDir);
  const place = config.bucket?.url ?? config.dataDir;
  const files = await openFiles(config);
  const probe = `doctor-${randomUUID()}`;
  await files.put(probe, Buffer.from(probe));
  const readBack = await files.get(probe).finally(() => files.remove(probe));
  if (readBack.toString() !== probe) throw new Error(`${place} does not give back what it was given`);

  const stored = await askIfPossible(config, ({ query }) =>
    query.selectFrom('uploads').select('key').limit(5).execute(),
  );
  try {
    for (const { key } of stored ?? []) await files.get(key);
  } catch (error) {
    if (errorCode(error) !== 'ENOENT') throw error;
    return ['FIX', `${place} lacks photos that the database names. Move between stores with backup and restore.`];
  }
  const free = await freeBytes(config.dataDir);
  return free < GIGABYTE
    ? ['FIX', `${config.dataDir} has less than 1 GB free. Make room.`]
    : ['ok', `${place} takes files. The disk has ${Math.floor(free / GIGABYTE)} GB free.`];
}

async function checkBackups(config: Config): Promise<Finding> {
  const { to, nightsKept } = config.backups;
  if (hasNeverRun(config) && addressOf(to).startsWith(config.dataDir))
    return ['note', 'There is nothing to back up yet.'];
  const place = await openPlace(to);
  const probe = `doctor-${randomUUID()}`;
  await place.putStream(probe, Readable.from(Buffer.from(probe)));
  await place.remove(probe);

  const status = await askIfPossible(config, ({ query }) => backupStatus(query, config, Date.now()));
  const { failure, lostFiles } = status?.backups[0] ?? {};
  if (status?.restoredFrom)
    return ['FIX', 'Offers and messages are paused after a restore. Resume them under Settings, Backups.'];
  if (failure) return ['FIX', `The last backup failed: ${failure}. Mend that, and run field-agent backup.`];
  if (lostFiles)
    return [
      'FIX',
      `The last backup lacks ${lostFiles} of the files that the database names. Check DATA_DIR and S3_URL.`,
    ];
  if (status?.overdue) return ['FIX', 'There is no recent backup. Run field-agent backup.'];
  if (nightsKept === 0) return ['note', 'Nightly backups are off, since BACKUP_NIGHTS is 0.'];
  return status?.sharesDiskWithData
    ? ['note', `${addressOf(to)} is on the same disk as the data. Set BACKUP_TO to another disk or a bucket.`]
    : ['ok', `${addressOf(to)} takes archives.`];
}

function channel(name: string, settings: string, open: (config: Config) => Sender<never> | undefined): Check {
  return {
    name,
    advice: `Check ${settings}.`,
    async run(config) {
      const sender = open(config);
      if (!sender) return ['note', `Not set up. It needs ${settings}.`];
      await sender.check?.().finally(() => sender.close?.());
      return ['ok', 'The service answers, and does not refuse the credentials.'];
    },
  };
}
