import { resolve } from 'node:path';
import { OperatorError } from './operator-error.ts';

export type Env = Record<string, string | undefined>;

export type Config = {
  port: number;
  host: string;
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  mapStyleUrl: string;
  officeApiKey: string | undefined;
  /** Addresses and ranges of reverse proxies whose X-Forwarded-For is believed. */
  trustedProxies: string;
  geocoderUrl: string | undefined;
  geocoderKey: string | undefined;
  logLevel: string;
};

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export function readConfig(env: Env): Config {
  const isPort = (value: string): boolean => /^\d+$/.test(value) && Number(value) <= 65_535;
  const isOrigin = (value: string): boolean => isWebAddress(value) && new URL(value).pathname === '/';
  const publicUrl = setting(env, 'PUBLIC_URL', 'an address with no path, such as https://fleet.example.com', isOrigin);
  return {
    port: Number(setting(env, 'PORT', 'a whole number up to 65535', isPort) ?? 4000),
    trustedProxies: env.TRUSTED_PROXIES?.trim() || 'loopback',
    geocoderUrl: setting(env, 'GEOCODER_URL', 'an http(s) address', isWebAddress),
    geocoderKey: env.GEOCODER_KEY?.trim() || undefined,
    host: env.HOST?.trim() || '127.0.0.1',
    publicUrl: publicUrl && new URL(publicUrl).origin,
    dataDir: resolve(env.DATA_DIR?.trim() || 'data'),
    databaseUrl: setting(env, 'DATABASE_URL', 'a postgres:// address', hasProtocol('postgres', 'postgresql')),
    mapStyleUrl:
      setting(env, 'MAP_STYLE_URL', 'an http(s) address', isWebAddress) ??
      'https://tiles.openfreemap.org/styles/liberty',
    officeApiKey: setting(env, 'OFFICE_API_KEY', '32 characters or more, with no spaces', (key) =>
      /^[!-~]{32,}$/.test(key),
    ),
    logLevel:
      setting(env, 'LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`, (level) => LOG_LEVELS.includes(level)) ?? 'info',
  };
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
