import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import type { Caller } from '../accounts/callers.ts';
import { notFound } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Image } from './images.ts';
import { findUploads } from './queries.ts';
import { requireRoom } from './quotas.ts';

// A burst of photos must leave threads, cores and memory for status steps.
const inTurn = pLimit(2);

/** An original is in memory only during its turn. */
export async function storeUpload(
  needs: Needs<'db' | 'files' | 'clock' | 'settings'>,
  agentId: string,
  readOriginal: () => Promise<Buffer>,
): Promise<{ key: string }> {
  const { db, files, clock } = needs;
  const { key, image } = await inTurn(async () => {
    const original = await readOriginal();
    const key = createHash('sha256').update(agentId).update(original).digest('hex');
    if ((await findUploads(db, [key])).has(key)) return { key };
    await requireRoom(needs, agentId);
    // The image library is large, so it loads with the first photo.
    const { normaliseImage } = await import('./images.ts');
    return { key, image: await normaliseImage(original) };
  });
  if (!image) return { key };

  const { bytes, contentType } = image;
  await files.put(key, bytes);
  await db.query
    .insertInto('uploads')
    .values({ key, agentId, contentType, bytes: bytes.length, createdAt: clock() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { key };
}

export async function readUpload({ db, files }: Needs<'db' | 'files'>, caller: Caller, key: string): Promise<Image> {
  const upload = await db.query
    .selectFrom('uploads')
    .select(['agentId', 'contentType'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!upload || (caller.role === 'agent' && upload.agentId !== caller.id)) throw notFound('file');
  return { bytes: await files.get(key), contentType: upload.contentType };
}
