// A phone that was offline may report cash after its task went to another agent, or was tried again.
import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';
import { detailsOf } from '../tasks/details.ts';
import type { Change, Door } from '../tasks/door.ts';
import { applyEdit, showEdits } from '../tasks/office/edit.ts';
import type { TaskRow } from '../tasks/tables.ts';
import { asksSameCash, collectedFor, lessCollected } from './unpaid.ts';

// A job, since the step that brings the cash holds no lock on the later attempts.
const LATE_CASH: JobKind<{ taskId: string }> = { name: 'deduct_late_cash' };

export function deductLater(tx: Transaction, jobId: string, taskId: string): Promise<void> {
  return scheduleJobs(tx, [newJob(LATE_CASH, jobId, { taskId }, tx.now)]);
}

export const lateCashHandler: JobHandler<{ taskId: string }> = {
  kind: LATE_CASH,
  concurrency: 8,
  async run({ db, door }, { taskId }) {
    await door.submit(tellPresentAgent(taskId));
    let attemptId: string | undefined = taskId;
    while (attemptId) {
      const id: string = attemptId;
      attemptId = await db.write((tx) => carryOver(tx, door, id));
    }
  },
};

/** Gives the id of the next attempt. The lock keeps an older report's sum from landing after a newer one's. */
async function carryOver(tx: Transaction, door: Door, id: string): Promise<string | undefined> {
  const attempt = await tx.lockRows(tx.query.selectFrom('tasks').selectAll().where('id', '=', id)).executeTakeFirst();
  if (!attempt?.retriedAsId) return undefined;
  await door.within(tx, [askFor(lessCollected(attempt, await collectedFor(tx, [id])), attempt.retriedAsId)]);
  return attempt.retriedAsId;
}

function tellPresentAgent(taskId: string): Change<void> {
  return {
    taskId,
    decide(ledger) {
      const [task, held] = [ledger.task(taskId), ledger.openAssignment(taskId)];
      if (!task || !held || detailsOf(ledger.leftFor(held.agentId, task)).cashToCollect === held.cashToCollect) return;
      ledger.happenings.push({ kind: 'edited', task, edits: [], assignment: showEdits(ledger, task, held) });
    },
  };
}

/** An amount that the office set may allow for this cash already. It stands, and `cashWarning` tells the office. */
function askFor(unpaid: TaskRow, taskId: string): Change<void> {
  return {
    taskId,
    decide(ledger) {
      const task = ledger.task(taskId);
      if (!task?.cashFollows || task.status === 'successful' || asksSameCash(task, unpaid)) return;
      applyEdit(ledger, task, { ...task, cashToCollect: unpaid.cashToCollect, cashCurrency: unpaid.cashCurrency });
    },
  };
}
