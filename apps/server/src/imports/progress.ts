// Progress is kept in the database, since the node that is asked may not be the one that imports.
import type { ReplyOf } from '@field-agent/contract';
import { DAY } from '@field-agent/domain';
import type { Reader, Transaction } from '../db/database.ts';

export type Progress = ReplyOf<'GET /office/imports/{id}/progress'>;

export async function saveProgress(tx: Transaction, id: string, progress: Progress): Promise<void> {
  const row = { ...progress, updatedAt: tx.now };
  await tx.query
    .insertInto('importProgress')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function readProgress(db: Reader, id: string): Promise<Progress> {
  const row = await db.query
    .selectFrom('importProgress')
    .select(['done', 'total'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row ?? { done: 0, total: 0 };
}

/** Also clears what an import left behind when its node died. */
export async function clearProgress(tx: Transaction, id: string): Promise<void> {
  await tx.query
    .deleteFrom('importProgress')
    .where((eb) => eb('id', '=', id).or('updatedAt', '<', tx.now - DAY))
    .execute();
}
