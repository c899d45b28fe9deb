import { notFound, Refusal } from '../../refusal.ts';
import type { Change } from '../door.ts';
import { expireIfDue } from '../expiry.ts';
import type { Ledger, Reads } from '../ledger.ts';
import type { Actor } from '../moves.ts';
import type { TaskRow } from '../tables.ts';

export function officeActor({ name }: { name: string }): Actor {
  return { by: 'office', byName: name };
}

/** A change that only a task that has not ended can take. */
export function onOpenTask(
  reads: Reads,
  decide: (ledger: Ledger, task: TaskRow) => Refusal | undefined,
): Change<undefined> {
  return {
    ...reads,
    decide(ledger) {
      const task = ledger.task(reads.taskId);
      if (!task) return notFound('task');
      if (task.endedAt !== null) return new Refusal('task_closed', `${task.serviceCode} is already ${task.status}`);
      expireIfDue(ledger, task.id);
      return decide(ledger, task);
    },
  };
}
