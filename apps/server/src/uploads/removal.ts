import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';
import { findUploads } from './queries.ts';

const REMOVE_FILE: JobKind<{ key: string }> = { name: 'remove_file' };

/** For uploads whose rows this transaction deleted. The files go by jobs, which outlast a crash or a storage error. */
export function removeFromStorage(tx: Transaction, files: { key: string }[], newId: () => string): Promise<void> {
  return scheduleJobs(
    tx,
    files.map((file) => newJob(REMOVE_FILE, newId(), file, tx.now)),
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
