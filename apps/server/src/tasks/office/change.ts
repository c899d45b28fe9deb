import { isRequest } from '@field-agent/domain';
import { notFound, Refusal } from '../../refusal.ts';
import type { Change } from '../door.ts';
import { expireIfDue } from '../expiry.ts';
import type { Ledger, Reads } from '../ledger.ts';
import type { Actor } from '../moves.ts';
import type { TaskRow } from '../tables.ts';

/** The assignment that the dispatcher had before them, if they say. */
export type Seen = { assignmentId?: string | null };

export function officeActor({ name }: { name: string }): Actor {
  return { by: 'office', byName: name };
}

/** A change that only a task that has not ended can take. */
export function onOpenTask(
  { assignmentId, ...reads }: Reads & Seen,
  decide: (ledger: Ledger, task: TaskRow) => Refusal | undefined,
): Change<undefined> {
  return {
    ...reads,
    decide(ledger) {
      const task = ledger.task(reads.taskId);
      if (!task) return notFound('task');
      if (task.endedAt !== null) return new Refusal('task_ended', `${task.serviceCode} is already ${task.status}`);
      expireIfDue(ledger, task.id);
      return hasChangedHands(ledger, task, { assignmentId })
        ? new Refusal('stale_edit', `${task.serviceCode} has gone to another agent in the meantime`)
        : decide(ledger, task);
    },
  };
}

function hasChangedHands(ledger: Ledger, task: TaskRow, seen: Seen): boolean {
  const held = ledger.openAssignment(task.id);
  if (!held || seen.assignmentId === undefined || isRequest(held)) return false;
  return held.assignmentId !== seen.assignmentId;
}
