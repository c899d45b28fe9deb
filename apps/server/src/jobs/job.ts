import type { Transaction } from '../db/database.ts';
import type { Services } from '../services.ts';
import type { JobRow } from './tables.ts';

/** Names a kind of job, and ties it to its payload's type. */
export type JobKind<Payload> = { name: string; payload?: Payload };

export type JobResult = { retryAt: number } | void;

/** `attempts` counts the present one. */
export type RunningJob = Pick<JobRow, 'id' | 'attempts'>;

export type JobHandler<Payload> = {
  kind: JobKind<Payload>;
  /** How many run at once on a node. Each kind has its own, so slow mail never delays an expiry. */
  concurrency: number;
  /** May run twice for one job after a crash. Throwing retries with a growing delay. */
  run(services: Services, payload: Payload, job: RunningJob): Promise<JobResult>;
};

export function newJob<Payload>(kind: JobKind<Payload>, id: string, payload: Payload, runAt: number): JobRow {
  return { id, kind: kind.name, payload: JSON.stringify(payload), runAt, attempts: 0 };
}

/** In the transaction of what caused them, so that neither happens without the other. */
export async function scheduleJobs(tx: Transaction, jobs: JobRow[]): Promise<void> {
  if (jobs.length === 0) return;
  await tx.insertRows('jobs', jobs);
  announceJobs(tx, jobs);
}

/** Each takes the place of any job with its id. Its payload must differ, which tells it from one still running. */
export async function replaceJobs(tx: Transaction, jobs: JobRow[]): Promise<void> {
  if (jobs.length === 0) return;
  for (const job of jobs) {
    await tx.query
      .insertInto('jobs')
      .values(job)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(job))
      .execute();
  }
  announceJobs(tx, jobs);
}

function announceJobs(tx: Transaction, jobs: JobRow[]): void {
  tx.announce({ kind: 'jobs', runAt: jobs.reduce((earliest, job) => Math.min(earliest, job.runAt), Infinity) });
}
