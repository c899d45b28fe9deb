import { createPrivateKey } from 'node:crypto';
import { type Clock, DAY, HOUR, MINUTE, SECOND } from '@field-agent/domain';
import type { Config } from '../../config.ts';
import { cachedBearer, readKeyFile } from './credentials.ts';
import { ACCEPTED, errorBody, failureByStatus, retryAfter, VENDOR_TIMEOUT } from './outcome.ts';
import { type Push, ringOf, type Sender } from './senders.ts';

type ServiceAccount = { project_id: string; client_email: string; private_key: string; token_uri: string };
type Grant = { access_token: string; error_description: string };
type Failure = { error: { status: string; message: string; details?: { '@type': string; errorCode?: string }[] } };

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const LONGEST_TTL = 28 * DAY;

export function fcmSender({ serviceAccountFile, url }: NonNullable<Config['fcm']>, clock: Clock): Sender<Push> {
  const account = readKeyFile(
    'FCM_SERVICE_ACCOUNT_FILE',
    serviceAccountFile,
    "a service account's JSON key",
    (text) => {
      const parsed = JSON.parse(text) as ServiceAccount;
      return { ...parsed, key: createPrivateKey(parsed.private_key) };
    },
  );

  // Google's access tokens last an hour.
  const bearer = cachedBearer(clock, 50 * MINUTE, async () => {
    const { SignJWT } = await import('jose');
    const iat = Math.floor(clock() / SECOND);
    const claims = { iss: account.client_email, aud: account.token_uri, scope: SCOPE, iat, exp: iat + HOUR / SECOND };
    const assertion = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', typ: 'JWT' }).sign(account.key);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(VENDOR_TIMEOUT),
    });
    const grant = await errorBody<Grant>(response.json());
    if (grant.access_token) return grant.access_token;
    throw new Error(`Google refused the service account: ${grant.error_description ?? response.status}`);
  });

  return {
    check: bearer.get,
    async send(deviceToken, push) {
      const token = bearer.get();
      const response = await fetch(`${url}/v1/projects/${account.project_id}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: toMessage(deviceToken, push, clock()) }),
        signal: AbortSignal.timeout(VENDOR_TIMEOUT),
      });
      const { status, headers } = response;
      const { error } = await errorBody<Failure>(response.json());
      if (response.ok) return ACCEPTED;

      const code = error?.details?.find((detail) => detail['@type'].endsWith('FcmError'))?.errorCode;
      const cause = error ? `FCM ${status} ${code ?? error.status}: ${error.message}` : `FCM ${status}`;
      if (code === 'UNREGISTERED') return { kind: 'gone', cause };
      if (status === 401) bearer.discard(token);
      const wait = retryAfter(headers.get('retry-after'), clock()) ?? (status === 429 ? MINUTE : 0);
      return failureByStatus(status, cause, wait);
    },
  };
}

function toMessage(token: string, push: Push, now: number): object {
  const { title, body, data, collapseId, expiresAt } = push;
  const { channelId, sound } = ringOf(push);
  const ttl = `${Math.max(0, Math.floor(Math.min(expiresAt - now, LONGEST_TTL) / SECOND))}s`;
  return {
    token,
    notification: { title, body },
    data,
    android: { priority: 'high', ttl, notification: { channel_id: channelId, sound, tag: collapseId } },
  };
}
