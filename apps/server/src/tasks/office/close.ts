import type { BodyOf } from '@field-agent/contract';
import { hasReached, isRequest, STATUS_ORDER } from '@field-agent/domain';
import { Refusal } from '../../refusal.ts';
import type { Change } from '../door.ts';
import { actionNow, type Actor, step } from '../moves.ts';
import { onOpenTask } from './change.ts';

/** Takes the steps that the agent's phone no longer can. Each event names the dispatcher. */
export function closeTask(
  taskId: string,
  { status: outcome, reason, goodsDestination, assignmentId }: BodyOf<'POST /office/tasks/{id}/close'>,
  actor: Actor,
): Change<undefined> {
  return onOpenTask({ taskId, assignmentId }, (ledger, task) => {
    const held = ledger.openAssignment(taskId);
    if (!held || isRequest(held)) return new Refusal('not_accepted', `No agent has accepted ${task.serviceCode}`);

    // A scheduled task can be accepted offline, so even that step may have died with the phone.
    const way = outcome === 'successful' ? STATUS_ORDER.slice(0, -1) : (['accepted'] as const);
    const missing = way.filter((status) => !hasReached(held.status, status));
    const actions = [
      ...missing.map((status) => actionNow(ledger, status, actor)),
      outcome === 'successful'
        ? actionNow(ledger, outcome, actor, reason.trim())
        : { ...actionNow(ledger, outcome, actor), proof: { failureReason: reason.trim() } },
    ];

    let assignment = held;
    for (const action of actions) {
      const result = step(ledger, task, assignment, action, { goodsDestination });
      if (result.kind === 'refused') throw new Refusal(result.code);
      assignment = result.task;
    }
    return undefined;
  });
}
