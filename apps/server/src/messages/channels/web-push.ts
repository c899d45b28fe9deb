import { ECDH } from 'node:crypto';
import type { WebPushPayload } from '@field-agent/contract';
import { type Clock, HOUR, SECOND } from '@field-agent/domain';
import type { PushSubscription, VapidKeys } from 'web-push';
import type { Reader } from '../../db/database.ts';
import { type Bearer, cachedBearer } from './credentials.ts';
import { ACCEPTED, failureByStatus, retryAfter } from './outcome.ts';
import type { Outside } from './outside.ts';
import type { Push, Sender } from './senders.ts';

/** There are only a few push services, but a subscription may name any. */
const MOST_SIGNATURES = 100;

/** Made at first use and kept, since every subscription is tied to them. */
export async function webPushKeys(db: Reader): Promise<VapidKeys> {
  const stored = db.query.selectFrom('webPushKeys').select(['publicKey', 'privateKey']);
  const keys = await stored.executeTakeFirst();
  if (keys) return keys;
  const { generateVAPIDKeys } = await import('web-push');
  await db.query
    .insertInto('webPushKeys')
    .values({ id: 1, ...generateVAPIDKeys() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return stored.executeTakeFirstOrThrow();
}

/** The subscription in a token, if it is one that a push can be encrypted for. */
export function readSubscription(token: string): PushSubscription | undefined {
  try {
    const { endpoint, keys } = JSON.parse(token) as PushSubscription;
    const p256dh = ECDH.convertKey(keys.p256dh, 'prime256v1', 'base64url', 'base64url') as string;
    const auth = Buffer.from(keys.auth.trim(), 'base64url');
    if (!p256dh || auth.length !== 16) return undefined;
    return { endpoint: new URL(endpoint).href, keys: { p256dh, auth: auth.toString('base64url') } };
  } catch {
    return undefined;
  }
}

export function webPushSender(outside: Outside, clock: Clock): Sender<Push> {
  const signatures = new Map<string, Bearer>();

  /** Apple asks for no more than one new signature an hour. Each is valid for 12. */
  function signature(db: Reader, service: string, subject: string): Promise<string> {
    if (signatures.size > MOST_SIGNATURES) signatures.clear();
    const key = `${service} ${subject}`;
    const bearer =
      signatures.get(key) ??
      cachedBearer(clock, 6 * HOUR, async () => {
        const { getVapidHeaders } = await import('web-push');
        const { publicKey, privateKey } = await webPushKeys(db);
        return getVapidHeaders(service, subject, publicKey, privateKey, 'aes128gcm').Authorization;
      });
    signatures.set(key, bearer);
    return bearer.get();
  }

  return {
    async send(token, { title, body, data, collapseId, expiresAt }, { db, settings, publicUrl }) {
      const subscription = JSON.parse(token) as PushSubscription;
      const payload: WebPushPayload = { title, body, tag: collapseId, data };
      const { email } = settings.current.support;
      const subject = email ? `mailto:${email}` : `https://${new URL(publicUrl()).host}`;
      const { generateRequestDetails } = await import('web-push');
      // No `topic`: Chrome's service would delay such pushes by minutes after a burst. The tag merges a repeat.
      const request = generateRequestDetails(subscription, JSON.stringify(payload), {
        headers: { Authorization: await signature(db, new URL(subscription.endpoint).origin, subject) },
        // Apple refuses 0.
        TTL: Math.max(1, Math.floor((expiresAt - clock()) / SECOND)),
        urgency: 'high',
      });
      const { status, headers } = await outside.post(request.endpoint, request.headers, request.body);
      if (status < 300) return ACCEPTED;

      const cause = `The browser's push service answered ${status}`;
      if (status === 404 || status === 410) return { kind: 'gone', cause };
      return failureByStatus(status, cause, retryAfter(headers['retry-after'], clock()));
    },
  };
}
