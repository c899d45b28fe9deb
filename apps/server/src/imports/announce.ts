// On SQLite the command's signals stay in its own process. The server finds this job, and tells the open consoles.
import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';

const ANNOUNCEMENT: JobKind<string[]> = { name: 'announce_imported' };

export async function announceThroughServer(tx: Transaction, taskIds: string[]): Promise<void> {
  await scheduleJobs(tx, [newJob(ANNOUNCEMENT, `imported:${taskIds[0]}`, taskIds, tx.now)]);
}

export const importedTasksHandler: JobHandler<string[]> = {
  kind: ANNOUNCEMENT,
  concurrency: 4,
  run: ({ db }, taskIds) =>
    db.write(async (tx) => taskIds.forEach((id) => tx.announce({ kind: 'office', topic: 'tasks', id }))),
};
