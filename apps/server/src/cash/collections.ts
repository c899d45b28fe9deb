import type { Task } from '@field-agent/contract';
import {
  type Action,
  cashDue,
  isSameMoney,
  minorUnits,
  type Money,
  type ProofInput,
  recordId,
} from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import type { Ledger } from '../tasks/ledger.ts';
import { addCashEntry } from './entries.ts';
import { deductLater } from './late-cash.ts';

type Collection = { taskId: string; agentId: string; step: Action; paid: Money };

/** Late evidence counts too: the money is in the agent's pocket, whatever became of the task. */
export async function recordCollections(tx: Transaction, ledger: Ledger): Promise<void> {
  for (const happening of ledger.happenings) {
    if (happening.kind !== 'stepped' || happening.assignment.endedAt === null) continue;
    const { assignment, event: step } = happening;
    const paid = assignment.proof?.cash ?? (step.status === 'successful' ? cashDue(assignment) : undefined);
    if (paid) await collect(tx, ledger, { taskId: assignment.id, agentId: assignment.agentId, step, paid });
  }
  for (const { taskId, agentId, action } of ledger.lateEvidence) {
    const step = JSON.parse(action) as Action;
    const paid = step.proof?.cash;
    if (!paid) continue;
    await collect(tx, ledger, { taskId, agentId, step, paid });
    await deductLater(tx, ledger.newId(), taskId);
  }
}

/** A door pays once. The agent's last word on it stands, also against the amount that the office assumed. */
async function collect(tx: Transaction, ledger: Ledger, { taskId, agentId, step, paid }: Collection): Promise<void> {
  const agent = ledger.agent(agentId);
  if (!agent) return;
  const { currency } = paid;
  const earlier = await tx.query
    .selectFrom('cashEntries')
    .select('amount')
    .where((where) => where.and({ taskId, agentId, currency }))
    .execute();
  const amount = earlier.reduce((left, entry) => left - entry.amount, minorUnits(paid));
  if (earlier.length > 0 && (amount === 0 || step.by !== 'agent')) return;
  await addCashEntry(tx, agent, {
    id: recordId(agentId, step.id),
    kind: 'collected',
    amount,
    currency,
    taskId,
    serviceCode: ledger.task(taskId)?.serviceCode ?? null,
    byName: step.byName ?? null,
    note: '',
    at: Date.parse(step.at),
  });
}

/** A queued proof cannot give a reason for differing from an amount that its phone had not heard of. */
export function excuseEarlierAmount(proof: ProofInput, assignment: Task): ProofInput {
  const due = cashDue(assignment);
  if (!due) return proof;
  const paid = proof.cash ?? { ...due, amount: '0' };
  const wasDue = assignment.edits.some(
    ({ field, from }) =>
      (field === 'cashToCollect' && Number(from) === Number(paid.amount)) ||
      (field === 'cashCurrency' && from === paid.currency),
  );
  if (!wasDue || proof.cash?.reason || isSameMoney(due, paid)) return proof;
  return { ...proof, cash: { ...paid, reason: 'The new amount had not reached the phone' } };
}
