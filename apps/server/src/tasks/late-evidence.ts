import { isDeepStrictEqual } from 'node:util';
import type { Step, Task } from '@field-agent/contract';
import { type Action, eventTime, toProof, uploadKeysOf } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Refusal } from '../refusal.ts';
import type { Ledger } from './ledger.ts';
import type { LateEvidenceRow } from './tables.ts';

/** Work from a phone's queue is kept. A direct caller's slip on an open task, or their repeat of a step, is not. */
export function isWorthKeeping(
  { status, proof, follows }: Step,
  assignment: Task | undefined,
  { problem }: Refusal,
): boolean {
  if (status === 'assigned' || status === 'declined' || status === 'cancelled') return false;
  // A request is accepted only once the server says so, so nobody rode on this answer.
  if (status === 'accepted' && assignment?.kind === 'on_demand') return false;
  if (!assignment) return true;
  if (proof && assignment.status === status && isRecorded(proof, assignment)) return false;
  // Whoever waits for the answer can mend the step and send it again.
  if (problem.status === 422 && follows === undefined) return false;
  if (follows !== undefined || uploadKeysOf(proof).length > 0 || problem.code === 'agent_deactivated') return true;
  return assignment.endedAt !== null && !hasTaken(assignment, status);
}

function hasTaken({ events }: Task, status: Step['status']): boolean {
  return events.some((event) => event.status === status && event.by === 'agent');
}

function isRecorded(sent: NonNullable<Step['proof']>, { proof }: Task): boolean {
  if (!proof) return false;
  const { id, taskId, createdAt } = proof;
  return isDeepStrictEqual(toProof(sent, { id, taskId, createdAt }), proof);
}

export function keepAsEvidence(
  ledger: Ledger,
  whose: Pick<LateEvidenceRow, 'taskId' | 'assignmentId' | 'agentId'>,
  assignment: Task | undefined,
  action: Action & { cause: string },
): void {
  const previous = assignment?.events.findLast(({ by, status }) => by === 'agent' || status === 'assigned');
  const kept = {
    ...action,
    at: eventTime(action, previous),
    proof: action.proof && { ...action.proof, pin: undefined },
  };
  // The same step from the agent's other phone is kept too, but asks nobody for a decision.
  const resolution = assignment && !action.proof && hasTaken(assignment, action.status) ? 'dismissed' : null;
  ledger.lateEvidence.push({
    id: ledger.newId(),
    ...whose,
    action: JSON.stringify(kept),
    resolution,
    receivedAt: ledger.now,
  });
}

const settleOwnEvidence = prepared((db, taskIds: string[]) =>
  db.query
    .updateTable('lateEvidence')
    .set({ resolution: 'paid' })
    .where(db.isAnyOf('taskId', taskIds))
    .where('agentId', '=', (eb) =>
      eb.selectFrom('tasks').select('tasks.agentId').whereRef('tasks.id', '=', 'lateEvidence.taskId'),
    ),
);

/** What was turned away from an agent needs no decision once they have been paid for that task. */
export async function settleMendedProofs(tx: Transaction, { happenings }: Ledger): Promise<void> {
  const paid = happenings.flatMap((each) =>
    each.kind === 'stepped' && each.event.status === 'successful' ? each.task.id : [],
  );
  if (paid.length > 0) await settleOwnEvidence(tx, paid);
}
