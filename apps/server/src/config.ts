import { join, resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { OperatorError } from './operator-error.ts';

export type Env = Record<string, string | undefined>;

export type BucketConfig = { url: string; region: string | undefined; accessKeyId: string; secretAccessKey: string };

export type Config = {
  port: number;
  host: string;
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Where files are kept, if not under `dataDir`. */
  bucket: BucketConfig | undefined;
  /** `to` is a folder or a bucket. With `nightsKept` at 0 there are no nightly backups. */
  backups: { to: string | BucketConfig; nightsKept: number };
  metricsKey: string | undefined;
  mapStyleUrl: string;
  officeApiKey: string | undefined;
  /** Addresses and ranges of reverse proxies whose X-Forwarded-For is believed. */
  trustedProxies: string;
  geocoderUrl: string | undefined;
  geocoderKey: string | undefined;
  logLevel: string;
  mail: { url: string; from: string | undefined } | undefined;
  twilio: { accountSid: string; authToken: string; from: string; url: string } | undefined;
  apns: { keyFile: string; keyId: string; teamId: string; bundleId: string; url: string } | undefined;
  fcm: { serviceAccountFile: string; url: string } | undefined;
  /** Hosts on a private network that webhooks and push subscriptions may name, each with or without a port. */
  allowedPrivateHosts: string[];
  iosAppUrl: string | undefined;
  androidAppUrl: string | undefined;
};

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const BUCKET_ADDRESS = "a bucket's http(s) address, such as https://BUCKET.s3.eu-central-1.amazonaws.com";

export function readConfig(env: Env): Config {
  const isPort = (value: string): boolean => /^\d+$/.test(value) && Number(value) <= 65_535;
  const isOrigin = (value: string): boolean => isWebAddress(value) && new URL(value).pathname === '/';
  const isHostList = (value: string): boolean => /^[\w.:[\]\s,-]+$/.test(value);
  const publicUrl = setting(env, 'PUBLIC_URL', 'an address with no path, such as https://fleet.example.com', isOrigin);
  const dataDir = resolve(env.DATA_DIR?.trim() || 'data');
  const bucketUrl = setting(env, 'S3_URL', BUCKET_ADDRESS, isBucketAddress);
  const key = (name: string): string | undefined =>
    setting(env, name, '32 characters or more, with no spaces', (value) => /^[!-~]{32,}$/.test(value));
  return {
    port: Number(setting(env, 'PORT', 'a whole number up to 65535', isPort) ?? 4000),
    trustedProxies:
      setting(
        env,
        'TRUSTED_PROXIES',
        'IP addresses or ranges with commas between, loopback or uniquelocal',
        isProxyList,
      ) ?? 'loopback',
    geocoderUrl: setting(env, 'GEOCODER_URL', 'an http(s) address', isWebAddress),
    geocoderKey: env.GEOCODER_KEY?.trim() || undefined,
    host: env.HOST?.trim() || '127.0.0.1',
    publicUrl: publicUrl && new URL(publicUrl).origin,
    dataDir,
    bucket: bucketUrl ? readBucket(env, bucketUrl, 'S3') : undefined,
    backups: readBackups(env, dataDir),
    databaseUrl: setting(env, 'DATABASE_URL', 'a postgres:// address', hasProtocol('postgres', 'postgresql')),
    mapStyleUrl:
      setting(env, 'MAP_STYLE_URL', 'an http(s) address', isWebAddress) ??
      'https://tiles.openfreemap.org/styles/liberty',
    officeApiKey: key('OFFICE_API_KEY'),
    metricsKey: key('METRICS_KEY'),
    logLevel:
      setting(env, 'LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`, (level) => LOG_LEVELS.includes(level)) ?? 'info',
    ...readChannels(env),
    allowedPrivateHosts:
      setting(env, 'ALLOWED_PRIVATE_HOSTS', 'hosts with commas between, such as erp.lan,10.0.0.5:8080', isHostList)
        ?.toLowerCase()
        .split(/[\s,]+/) ?? [],
    iosAppUrl: setting(env, 'IOS_APP_URL', 'an http(s) address', isWebAddress),
    androidAppUrl: setting(env, 'ANDROID_APP_URL', 'an http(s) address', isWebAddress),
  };
}

function readBucket(env: Env, url: string, prefix: string): BucketConfig {
  const names = { accessKeyId: `${prefix}_ACCESS_KEY_ID`, secretAccessKey: `${prefix}_SECRET_ACCESS_KEY` };
  const keys = together(env, names);
  if (!keys) throw new OperatorError(`${Object.values(names).join(' and ')} must be set for the bucket ${url}.`);
  return { ...keys, url: url.replace(/\/+$/, ''), region: env[`${prefix}_REGION`]?.trim() || undefined };
}

function readBackups(env: Env, dataDir: string): Config['backups'] {
  const isPlace = (value: string): boolean => isBucketAddress(value) || !value.includes('://');
  const place = setting(env, 'BACKUP_TO', `a folder or ${BUCKET_ADDRESS}`, isPlace);
  const nights = setting(env, 'BACKUP_NIGHTS', 'a whole number up to 999', (value) => /^\d{1,3}$/.test(value));
  // Each backup holds every photo, so few are kept on the data's own disk.
  const nightsKept = Number(nights ?? (place ? 7 : 2));
  if (!place) return { to: join(dataDir, 'backups'), nightsKept };
  if (!isBucketAddress(place)) return { to: resolve(place), nightsKept };
  const prefix = env.BACKUP_S3_ACCESS_KEY_ID || env.BACKUP_S3_SECRET_ACCESS_KEY ? 'BACKUP_S3' : 'S3';
  const bucket = readBucket(env, place, prefix);
  return { to: { ...bucket, region: env.BACKUP_S3_REGION?.trim() || bucket.region }, nightsKept };
}

function isProxyList(value: string): boolean {
  const isProxy = (each: string): boolean =>
    /^(loopback|linklocal|uniquelocal)$/.test(each) ||
    ipaddr.isValid(each) ||
    (ipaddr.isValidCIDR(each) && !each.endsWith('/0'));
  return value.split(/\s*,\s*/).every(isProxy);
}

function isBucketAddress(value: string): boolean {
  return isWebAddress(value) && !/[@?#]/.test(value);
}

function readChannels(env: Env): Pick<Config, 'mail' | 'twilio' | 'apns' | 'fcm'> {
  const vendorUrl = (name: string, usual: string): string =>
    new URL(setting(env, name, 'an http(s) address', isWebAddress) ?? usual).origin;
  const isSmtpAddress = (value: string): boolean =>
    hasProtocol('smtp', 'smtps')(value) && /^\w+:\/\/[^/?#]+\/?(\?[^@]*)?$/.test(value);
  const smtpUrl = setting(env, 'SMTP_URL', 'smtp(s)://user:password@host:port, percent-encoded', isSmtpAddress);
  const from = setting(env, 'MAIL_FROM', 'an email address', (value) => value.includes('@'));
  const twilio = together(env, {
    accountSid: 'TWILIO_ACCOUNT_SID',
    authToken: 'TWILIO_AUTH_TOKEN',
    from: 'TWILIO_FROM',
  });
  const apns = together(env, {
    keyFile: 'APNS_KEY_FILE',
    keyId: 'APNS_KEY_ID',
    teamId: 'APNS_TEAM_ID',
    bundleId: 'APNS_BUNDLE_ID',
  });
  const fcm = together(env, { serviceAccountFile: 'FCM_SERVICE_ACCOUNT_FILE' });
  return {
    mail: smtpUrl ? { url: smtpUrl, from } : undefined,
    twilio: twilio && { ...twilio, url: vendorUrl('TWILIO_URL', 'https://api.twilio.com') },
    apns: apns && { ...apns, url: vendorUrl('APNS_URL', 'https://api.push.apple.com') },
    fcm: fcm && { ...fcm, url: vendorUrl('FCM_URL', 'https://fcm.googleapis.com') },
  };
}

/** Settings that make sense only as a whole: all of them, or none. */
function together<Key extends string>(env: Env, names: Record<Key, string>): Record<Key, string> | undefined {
  const { given, missing } = Object.groupBy(Object.values<string>(names), (name) =>
    env[name]?.trim() ? 'given' : 'missing',
  );
  if (!given) return undefined;
  if (missing) throw new OperatorError(`${missing.join(', ')} must be set along with ${given.join(', ')}.`);
  const values = Object.entries<string>(names).map(([key, name]) => [key, env[name]?.trim()]);
  return Object.fromEntries(values) as Record<Key, string>;
}

/** A setting's value, or nothing when it is empty. The message leaves the value out, since it may hold a password. */
export function setting(
  env: Env,
  name: string,
  expected: string,
  isValid: (value: string) => boolean,
): string | undefined {
  const value = env[name]?.trim();
  if (value && !isValid(value)) throw new OperatorError(`${name} must be ${expected}.`);
  return value || undefined;
}

export function hasProtocol(...protocols: string[]): (value: string) => boolean {
  return (value) => protocols.includes(URL.parse(value)?.protocol.slice(0, -1) ?? '');
}

export const isWebAddress: (value: string) => boolean = hasProtocol('http', 'https');
