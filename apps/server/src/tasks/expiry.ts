import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';
import type { Ledger } from './ledger.ts';
import { actionNow, step, SYSTEM } from './moves.ts';

const EXPIRY: JobKind<{ taskId: string }> = { name: 'expire_request' };

/** An answer checks this too, so the deadline holds even while the job is late. */
export function expireIfDue(ledger: Ledger, taskId: string): void {
  const task = ledger.task(taskId);
  const request = ledger.openAssignment(taskId);
  if (!task || request?.status !== 'assigned' || !request.requestExpiresAt) return;
  if (Date.parse(request.requestExpiresAt) > ledger.now) return;
  step(ledger, task, request, actionNow(ledger, 'declined', SYSTEM, 'expired'), { endReason: 'expired' });
}

export function scheduleExpiries(tx: Transaction, { happenings, newId }: Ledger): Promise<void> {
  const jobs = happenings.flatMap((happening) => {
    // An edit may have moved a scheduled task's window, and its deadline with it.
    const request = happening.kind === 'offered' || happening.kind === 'edited' ? happening.assignment : undefined;
    if (request?.status !== 'assigned' || !request.requestExpiresAt) return [];
    return newJob(EXPIRY, newId(), { taskId: request.id }, Date.parse(request.requestExpiresAt));
  });
  return scheduleJobs(tx, jobs);
}

export const expiryHandler: JobHandler<{ taskId: string }> = {
  kind: EXPIRY,
  concurrency: 200,
  run: ({ door }, { taskId }) => door.submit({ taskId, decide: (ledger) => expireIfDue(ledger, taskId) }),
};
