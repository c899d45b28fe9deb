import type { ApiKey, BodyOf, ReplyOf } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import { hashToken, newApiKey } from '../accounts/secrets.ts';
import { notFound } from '../refusal.ts';
import type { Needs } from '../services.ts';

export async function listKeys({ db }: Needs<'db'>): Promise<ApiKey[]> {
  const rows = await db.query
    .selectFrom('apiKeys')
    .select(['id', 'name', 'role', 'ending', 'byName', 'createdAt'])
    .where('revokedAt', 'is', null)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));
}

export function makeKey(
  { db, newId }: Needs<'db' | 'newId'>,
  { name, role }: BodyOf<'POST /office/keys'>,
  byName: string,
): Promise<ReplyOf<'POST /office/keys'>> {
  const key = newApiKey();
  const about = { id: newId(), name: name.trim(), role, ending: key.slice(-4), byName };
  return db.write(async (tx) => {
    await tx.insertRows('apiKeys', [{ ...about, hash: hashToken(key), createdAt: tx.now, revokedAt: null }]);
    tx.announce({ kind: 'office', topic: 'keys', id: about.id });
    return { ...about, key, createdAt: toIso(tx.now) };
  });
}

export function revokeKey({ db }: Needs<'db'>, id: string): Promise<object> {
  return db.write(async (tx) => {
    const key = tx.query.updateTable('apiKeys').set({ revokedAt: tx.now }).where('id', '=', id);
    if (!(await key.returning('id').executeTakeFirst())) throw notFound('key');
    tx.announce({ kind: 'access', userId: id });
    tx.announce({ kind: 'office', topic: 'keys', id });
    return {};
  });
}
