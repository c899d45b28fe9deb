import { type Action, cashDue, formatAmount, type Money, totalsByCurrency } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';
import { detailsOf } from '../tasks/details.ts';
import type { LateEvidenceRow, TaskRow } from '../tasks/tables.ts';
import { collectedFor, lessCollected } from './unpaid.ts';

/** While late cash waits for a decision: whether what was paid and what is still asked differ from what was due. */
export async function cashWarning(db: Reader, task: TaskRow, evidence: LateEvidenceRow[]): Promise<string | undefined> {
  if (!evidence.some(({ resolution, action }) => !resolution && (JSON.parse(action) as Action).proof?.cash))
    return undefined;
  const attemptIds = [task.id];
  let last = task;
  while (last.retriedAsId) {
    last = await db.query.selectFrom('tasks').selectAll().where('id', '=', last.retriedAsId).executeTakeFirstOrThrow();
    attemptIds.push(last.id);
  }
  const entries = await collectedFor(db, attemptIds);
  const paid = entries.map(({ amount, currency }) => ({ amount: formatAmount(amount, currency), currency }));
  const asked = last.status === 'successful' ? [] : cashOf(lessCollected(last, entries));
  const due = inWords(cashOf(task));
  if (inWords([...paid, ...asked]) === due) return undefined;
  const stillAsked = last.status === 'successful' ? '' : `, and ${last.serviceCode} asks for ${inWords(asked)}`;
  return `The order was for ${due}. The customer has paid ${inWords(paid)}${stillAsked}.`;
}

function cashOf(task: TaskRow): Money[] {
  const due = cashDue(detailsOf(task));
  return due ? [due] : [];
}

function inWords(amounts: Money[]): string {
  const totals = totalsByCurrency(amounts).filter(({ amount }) => Number(amount) !== 0);
  return totals.map(({ amount, currency }) => `${amount} ${currency}`).join(' and ') || 'no cash';
}
