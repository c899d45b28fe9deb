import { type Action, uploadKeysOf } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import type { Ledger } from '../tasks/ledger.ts';
import { removeFromStorage } from '../uploads/removal.ts';

export function recordProofFiles(tx: Transaction, { happenings, lateEvidence }: Ledger): Promise<void> {
  const proofs = [
    ...happenings.flatMap((each) =>
      each.kind === 'stepped' ? { taskId: each.task.id, proof: each.assignment.proof } : [],
    ),
    ...lateEvidence.map(({ taskId, action }) => ({ taskId, proof: (JSON.parse(action) as Action).proof })),
  ];
  return tx.insertRows(
    'proofFiles',
    proofs.flatMap(({ taskId, proof }) => uploadKeysOf(proof).map((key) => ({ taskId, key }))),
  );
}

export async function removeProofFiles(tx: Transaction, taskIds: string[], newId: () => string): Promise<void> {
  const released = await tx.query
    .deleteFrom('proofFiles')
    .where(tx.isAnyOf('taskId', taskIds))
    .returning('key')
    .execute();
  const unused = await tx.query
    .deleteFrom('uploads')
    .where(
      tx.isAnyOf(
        'key',
        released.map(({ key }) => key),
      ),
    )
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('proofFiles').select('taskId').whereRef('proofFiles.key', '=', 'uploads.key'))),
    )
    .returning('key')
    .execute();
  await removeFromStorage(tx, unused, newId);
}
