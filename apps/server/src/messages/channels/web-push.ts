import { ECDH, hash } from 'node:crypto';
import type { WebPushPayload } from '@field-agent/contract';
import { type Clock, SECOND } from '@field-agent/domain';
import type { PushSubscription, VapidKeys } from 'web-push';
import type { Reader } from '../../db/database.ts';
import { ACCEPTED, failureByStatus, retryAfter } from './outcome.ts';
import type { Outside } from './outside.ts';
import type { Push, Sender } from './senders.ts';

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
  return {
    async send(token, { title, body, data, collapseId, expiresAt }, { db, settings, publicUrl }) {
      const payload: WebPushPayload = { title, body, tag: collapseId, data };
      const { email } = settings.current.support;
      const subject = email ? `mailto:${email}` : `https://${new URL(publicUrl()).host}`;
      const { generateRequestDetails } = await import('web-push');
      const request = generateRequestDetails(JSON.parse(token) as PushSubscription, JSON.stringify(payload), {
        vapidDetails: { subject, ...(await webPushKeys(db)) },
        TTL: Math.max(0, Math.floor((expiresAt - clock()) / SECOND)),
        urgency: 'high',
        topic: hash('sha256', collapseId, 'base64url').slice(0, 32),
      });
      const { status, headers } = await outside.post(request.endpoint, request.headers, request.body);
      if (status < 300) return ACCEPTED;

      const cause = `The browser's push service answered ${status}`;
      if (status === 404 || status === 410) return { kind: 'gone', cause };
      return failureByStatus(status, cause, retryAfter(headers['retry-after'], clock()));
    },
  };
}
