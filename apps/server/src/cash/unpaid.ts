import type { Reader } from '../db/database.ts';
import type { DetailColumns, TaskRow } from '../tasks/tables.ts';
import type { CashEntryRow } from './tables.ts';

export async function collectedFor(db: Reader, taskIds: string[]): Promise<CashEntryRow[]> {
  if (taskIds.length === 0) return [];
  return db.query.selectFrom('cashEntries').selectAll().where(db.isAnyOf('taskId', taskIds)).execute();
}

/** The task with only the cash that these entries leave to collect. */
export function lessCollected(task: TaskRow, entries: CashEntryRow[]): TaskRow {
  if (task.cashToCollect === null) return task;
  const left = entries
    .filter(({ taskId, currency }) => taskId === task.id && currency === task.cashCurrency)
    .reduce((due, { amount }) => due - amount, task.cashToCollect);
  return left > 0 ? { ...task, cashToCollect: left } : { ...task, cashToCollect: null, cashCurrency: null };
}

export function asksSameCash(a: DetailColumns, b: DetailColumns): boolean {
  return a.cashToCollect === b.cashToCollect && a.cashCurrency === b.cashCurrency;
}
