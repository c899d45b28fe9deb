// A phone that was offline may report cash after its task went to another agent, or was tried again.
import type { Reader, Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, scheduleJobs } from '../jobs/job.ts';
import { detailsOf } from '../tasks/details.ts';
import type { Change } from '../tasks/door.ts';
import { applyEdit, showEdits } from '../tasks/office/edit.ts';
import type { TaskRow } from '../tasks/tables.ts';
import { collectedFor, lessCollected } from './unpaid.ts';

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
    const first = await findTask(db, taskId);
    let attempt = first;
    while (first && attempt?.retriedAsId) {
      const unpaid = lessCollected(attempt, await collectedFor(db, [attempt.id]));
      await door.submit(lowerTo(unpaid, attempt.retriedAsId, first));
      attempt = await findTask(db, attempt.retriedAsId);
    }
  },
};

function findTask(db: Reader, id: string): Promise<TaskRow | undefined> {
  return db.query.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();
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

/** An amount that the office has lowered further, or raised above the first, is its own word and stands. */
function lowerTo({ cashToCollect, cashCurrency }: TaskRow, taskId: string, first: TaskRow): Change<void> {
  return {
    taskId,
    decide(ledger) {
      const task = ledger.task(taskId);
      if (!task?.cashToCollect || task.status === 'successful' || task.cashCurrency !== first.cashCurrency) return;
      if (task.cashToCollect <= (cashToCollect ?? 0) || task.cashToCollect > (first.cashToCollect ?? 0)) return;
      applyEdit(ledger, task, { ...task, cashToCollect, cashCurrency });
    },
  };
}
