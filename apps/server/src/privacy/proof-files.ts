import { type Action, uploadKeysOf } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';
import type { Ledger } from '../tasks/ledger.ts';
import { findUploads } from '../uploads/queries.ts';

const REMOVE_FILE: JobKind<{ key: string }> = { name: 'remove_file' };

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

/** The files stop being served with this commit, and leave the storage by jobs, which outlast a crash. */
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
  await scheduleJobs(
    tx,
    unused.map((file) => newJob(REMOVE_FILE, newId(), file, tx.now)),
  );
}

export const removeFileHandler: JobHandler<{ key: string }> = {
  kind: REMOVE_FILE,
  concurrency: 8,
  async run({ db, files }, { key }) {
    const cameBack = (await findUploads(db, [key])).has(key);
    if (!cameBack) await files.remove(key);
  },
};
