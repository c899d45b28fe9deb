import { createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { type Clock, MINUTE, SECOND } from '@field-agent/domain';
import type { Config } from '../../config.ts';
import { cachedBearer, readKeyFile } from './credentials.ts';
import { ACCEPTED, errorBody, failureByStatus, type Outcome, VENDOR_TIMEOUT } from './outcome.ts';
import { type Push, ringOf, type Sender } from './senders.ts';

type Reply = { status: number; reason?: string; timestamp?: number };

const KEY_OF_OTHER_ENVIRONMENT = '. The key in APNS_KEY_FILE was made for the other of sandbox and production';
const HINTS: Record<string, string> = {
  BadDeviceToken:
    '. Development builds need APNS_URL=https://api.sandbox.push.apple.com, and store builds must not have it',
  // Apple documents the first spelling, and has been seen to send the second.
  BadEnvironmentKeyIdInToken: KEY_OF_OTHER_ENVIRONMENT,
  BadEnvironmentKeyInToken: KEY_OF_OTHER_ENVIRONMENT,
  DeviceTokenNotForTopic: ". APNS_BUNDLE_ID is not this app's",
  InvalidProviderToken: '. Check APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID',
};

function connectTo(url: string): ClientHttp2Session {
  // Routers forget a connection that is idle for a few minutes, and the next request would ring a timeout late.
  const session = connect(url, (_, socket) => socket.setKeepAlive(true, MINUTE));
  // A connection's error also reaches each of its requests.
  return session.on('error', () => {});
}

export function apnsSender(
  { keyFile, keyId, teamId, bundleId, url }: NonNullable<Config['apns']>,
  clock: Clock,
): Sender<Push> {
  const key = readKeyFile('APNS_KEY_FILE', keyFile, "Apple's .p8 key file", createPrivateKey);
  // Apple refuses a token older than an hour, and a new one within 20 minutes.
  const bearer = cachedBearer(clock, 40 * MINUTE, async () => {
    const { SignJWT } = await import('jose');
    return new SignJWT({ iss: teamId, iat: Math.floor(clock() / SECOND) })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(key);
  });
  let session: ClientHttp2Session | undefined;

  async function post(headers: OutgoingHttpHeaders, body: object): Promise<Reply> {
    if (!session || session.closed || session.destroyed) session = connectTo(url);
    const used = session;
    const signal = AbortSignal.timeout(VENDOR_TIMEOUT);
    try {
      const stream = used.request({ ':method': 'POST', ...headers }, { signal }).end(JSON.stringify(body));
      const [reply] = (await once(stream, 'response', { signal })) as [{ ':status': number }];
      return { ...(await errorBody<Reply>(json(stream))), status: reply[':status'] };
    } catch (error) {
      // A connection that a router dropped in silence would swallow every later push.
      if (signal.aborted) used.destroy();
      throw error;
    }
  }

  async function send(deviceToken: string, push: Push): Promise<Outcome> {
    const { title, body, data, collapseId, expiresAt } = push;
    const token = bearer.get();
    const level = data.kind === 'request' ? 'time-sensitive' : 'active';
    const {
      status,
      reason = '',
      timestamp,
    } = await post(
      {
        ':path': `/3/device/${encodeURIComponent(deviceToken)}`,
        authorization: `bearer ${await token}`,
        'apns-topic': bundleId,
        'apns-push-type': 'alert',
        'apns-priority': 10,
        'apns-expiration': Math.floor(expiresAt / SECOND),
        'apns-collapse-id': collapseId,
      },
      { aps: { alert: { title, body }, sound: ringOf(push).sound, 'interruption-level': level }, body: data },
    );
    if (status === 200) return ACCEPTED;

    const cause = `APNs ${status} ${reason}${HINTS[reason] ?? ''}`;
    if (status === 410) return { kind: 'gone', cause, since: timestamp };
    if (reason === 'ExpiredProviderToken') bearer.discard(token);
    if (reason === 'ExpiredProviderToken' || reason === 'IdleTimeout') return { kind: 'later', cause };
    return failureByStatus(status, cause, status >= 500 ? 15 * MINUTE : 0);
  }

  return {
    send,
    // Apple has no call that only checks a key, so this pushes to a token that no phone has.
    async check() {
      const push: Push = {
        title: '',
        body: '',
        data: { kind: 'test', agentId: '' },
        collapseId: 'check',
        expiresAt: 0,
      };
      const outcome = await send('0'.repeat(64), push);
      if (outcome.kind !== 'accepted' && !outcome.cause.includes('BadDeviceToken')) throw new Error(outcome.cause);
    },
    close: () => session?.destroy(),
  };
}
