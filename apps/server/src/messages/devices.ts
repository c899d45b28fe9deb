import { hash } from 'node:crypto';
import type { BodyOf } from '@field-agent/contract';
import type { Caller } from '../accounts/callers.ts';
import type { Config } from '../config.ts';
import type { Transaction } from '../db/database.ts';
import { invalidField } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { addressFault } from './channels/outside.ts';
import { readSubscription } from './channels/web-push.ts';

const MOST_PHONES = 5;

type Registration = BodyOf<'PUT /me/push-token'>;

export function registerPushToken(
  { db, config }: Needs<'db' | 'config'>,
  { id: agentId, loginId }: Caller,
  given: Registration,
): Promise<object> {
  const { address, token } = readToken(config, given);
  const id = hash('sha256', address, 'base64url');
  return db.write(async (tx) => {
    const row = { id, agentId, loginId, platform: given.platform, token, registeredAt: tx.now };
    await tx.query
      .insertInto('pushTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    const otherPhones = tx.query
      .selectFrom('pushTokens')
      .select('id')
      .where('agentId', '=', agentId)
      .where('loginId', '!=', loginId)
      .orderBy('registeredAt', 'desc')
      .limit(MOST_PHONES - 1);
    await tx.query
      .deleteFrom('pushTokens')
      .where('agentId', '=', agentId)
      .where('id', '!=', id)
      .where('id', 'not in', otherPhones)
      .execute();
    announceDevice(tx, agentId);
    return {};
  });
}

function readToken(
  { allowedPrivateHosts }: Config,
  { platform, token }: Registration,
): { address: string; token: string } {
  if (platform !== 'web') {
    if (!/^[!-~]+$/.test(token)) throw invalidField('token', 'is not a device token');
    return { address: token, token };
  }
  const subscription = readSubscription(token);
  if (!subscription) throw invalidField('token', 'is not the JSON of a push subscription');
  const fault = addressFault(subscription.endpoint, allowedPrivateHosts);
  if (fault) throw invalidField('token', `has an endpoint that ${fault}`);
  return { address: subscription.endpoint, token: JSON.stringify(subscription) };
}

/** Stops pushes to an agent's logins: all of them, or those picked. */
export async function dropPushTokens(
  tx: Transaction,
  agentId: string,
  [comparison, loginId]: ['=' | '!=', string] = ['!=', ''],
): Promise<void> {
  await tx.query
    .deleteFrom('pushTokens')
    .where('agentId', '=', agentId)
    .where('loginId', comparison, loginId)
    .execute();
  announceDevice(tx, agentId);
}

export async function forgetDevices(tx: Transaction, agentId: string): Promise<void> {
  await dropPushTokens(tx, agentId);
  await tx.query.deleteFrom('devicePermissions').where('agentId', '=', agentId).execute();
}

export function reportPermissions(
  { db }: Needs<'db'>,
  agentId: string,
  permissions: BodyOf<'PUT /me/device'>,
): Promise<object> {
  return db.write(async (tx) => {
    await tx.query
      .insertInto('devicePermissions')
      .values({ agentId, ...permissions })
      .onConflict((conflict) => conflict.column('agentId').doUpdateSet(permissions))
      .execute();
    announceDevice(tx, agentId);
    return {};
  });
}

export function announceDevice(tx: Transaction, agentId: string): void {
  tx.announce({ kind: 'office', topic: 'devices', id: agentId });
}
