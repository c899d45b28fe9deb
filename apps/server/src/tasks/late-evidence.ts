import { isDeepStrictEqual } from 'node:util';
import type { Step, Task } from '@field-agent/contract';
import { type Action, eventTime, toProof, uploadKeysOf } from '@field-agent/domain';
import type { Refusal } from '../refusal.ts';
import type { Ledger } from './ledger.ts';
import type { LateEvidenceRow } from './tables.ts';

/** Recorded work is kept. A slip on a task that can still be worked, or a step that is there already, is not. */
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
  if (uploadKeysOf(proof).length > 0 || problem.code === 'agent_deactivated') return true;
  if (assignment.events.some((event) => event.status === status && event.by === 'agent')) return false;
  return assignment.endedAt !== null || follows !== undefined;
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
  action: Action,
): void {
  const previous = assignment?.events.findLast(({ by, status }) => by === 'agent' || status === 'assigned');
  const kept = { ...action, at: eventTime(action, previous) };
  ledger.lateEvidence.push({ id: ledger.newId(), ...whose, action: JSON.stringify(kept), resolution: null });
}
