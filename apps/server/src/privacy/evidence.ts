import type { Action } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import type { Ledger } from '../tasks/ledger.ts';
import { removeProofFiles } from './proof-files.ts';

/** Leaves of the tasks' late evidence only which step was taken and when, and removes their pictures. */
export async function eraseEvidence(tx: Transaction, taskIds: string[], newId: () => string): Promise<void> {
  const rows = await tx.query
    .selectFrom('lateEvidence')
    .select(['id', 'action'])
    .where(tx.isAnyOf('taskId', taskIds))
    .execute();
  const bare = rows.map((row) => {
    const { id, status, at, receivedAt, by } = JSON.parse(row.action) as Action;
    return { id: row.id, action: JSON.stringify({ id, status, at, receivedAt, by }) };
  });
  await tx.updateRows('lateEvidence', bare);
  await removeProofFiles(tx, taskIds, newId);
}

/** A phone that was offline may hand in work for a customer who has been erased since. */
export async function eraseLatecomers(tx: Transaction, ledger: Ledger): Promise<void> {
  const erased = ledger.lateEvidence.map(({ taskId }) => taskId).filter((id) => ledger.task(id)?.erasedAt);
  if (erased.length > 0) await eraseEvidence(tx, erased, ledger.newId);
}
