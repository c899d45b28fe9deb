// Calls to addresses that users supply, which must never lead into the server's own network.
import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import type { Dispatcher } from 'undici';
import { VENDOR_TIMEOUT } from './outcome.ts';

type Reply = { status: number; headers: Record<string, string | string[] | undefined> };

export type Outside = {
  /** Follows no redirect, and discards the reply's body. */
  post(url: string, headers: Record<string, string>, body: string | Buffer): Promise<Reply>;
  close(): Promise<void>;
};

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
const PRIVATE = 'is on a private network, and ALLOWED_PRIVATE_HOSTS does not name it';

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

function isAllowed({ protocol, hostname, port }: URL, allowedHosts: string[]): boolean {
  const withPort = `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`;
  return allowedHosts.includes(hostname) || allowedHosts.includes(withPort);
}

/** What can be told against an address without resolving its name. The message continues "The address". */
export function addressFault(text: string, allowedHosts: string[]): string | undefined {
  const url = URL.parse(text);
  if (!url || !/^https?:$/.test(url.protocol)) return 'must start with https://';
  if (url.username || url.password) return 'must not hold a user name or password';
  if (isAllowed(url, allowedHosts)) return undefined;
  const host = url.hostname.replace(/[[\]]/g, '');
  if (isIP(host) && !isPublicAddress(host)) return PRIVATE;
  return url.protocol === 'https:'
    ? undefined
    : 'must start with https://, unless ALLOWED_PRIVATE_HOSTS names its host';
}

/** The socket connects to the very addresses checked here, so a name cannot change its answer in between. */
const lookUpPublic: LookupFunction = (hostname, options, done) => {
  lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error) done(error, []);
    else if (addresses.every(({ address }) => isPublicAddress(address))) done(null, addresses);
    else done(new Error(`${hostname} ${PRIVATE}`), []);
  });
};

export function openOutside(allowedHosts: string[]): Outside {
  let trusting: Dispatcher | undefined;
  let guarded: Dispatcher | undefined;
  return {
    async post(url, headers, body) {
      const fault = addressFault(url, allowedHosts);
      if (fault) throw new Error(`The address ${fault}`);
      const { Agent, request } = (await import('undici')).default;
      const dispatcher = isAllowed(new URL(url), allowedHosts)
        ? (trusting ??= new Agent())
        : (guarded ??= new Agent({ connect: { lookup: lookUpPublic, autoSelectFamily: true } }));
      const signal = AbortSignal.timeout(VENDOR_TIMEOUT);
      const reply = await request(url, { method: 'POST', headers, body, dispatcher, signal });
      await reply.body.dump();
      return { status: reply.statusCode, headers: reply.headers };
    },
    async close() {
      await Promise.all([trusting?.destroy(), guarded?.destroy()]);
    },
  };
}
