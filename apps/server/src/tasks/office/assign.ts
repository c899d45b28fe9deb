import type { BodyOf } from '@field-agent/contract';
import { carriesGoods, originOf, toIso } from '@field-agent/domain';
import { invalidField, orRefusal, Refusal } from '../../refusal.ts';
import type { Membership } from '../../teams/membership.ts';
import { firstPickupOf, readDetails } from '../details.ts';
import type { Change } from '../door.ts';
import { actionNow, type Actor, agentForOffer, offer, step } from '../moves.ts';
import { onOpenTask, type Seen } from './change.ts';

export function assignTask(
  taskId: string,
  { agentId, handover, assignmentId }: BodyOf<'POST /office/tasks/{id}/assign'>,
  actor: Actor,
  isInTeam: Membership,
): Change<undefined> {
  return onOpenTask({ taskId, agentId, assignmentId }, (ledger, task) => {
    const held = ledger.openAssignment(taskId);
    if (held?.agentId === agentId) return undefined;
    const agent = agentForOffer(ledger, task, agentId, isInTeam);
    if (agent instanceof Refusal) return agent;

    if (held && carriesGoods(held)) {
      if (!handover) return invalidField('handover', 'is required: the goods have been picked up');
      const pickup = {
        pickupAddress: handover.address,
        pickupLat: handover.lat ?? null,
        pickupLng: handover.lng ?? null,
      };
      const details = orRefusal(() => readDetails(pickup, ledger.settings, ledger.now, task));
      if (details instanceof Refusal) return details;
      const firstPickup = JSON.stringify(originOf({ ...task, firstPickup: firstPickupOf(task) }));
      ledger.changeTask(task, { ...details, firstPickup, revision: task.revision + 1 });
    }
    if (held) {
      const ending = { endReason: 'taken_back', goodsDestination: handover?.address } as const;
      step(ledger, task, held, actionNow(ledger, 'cancelled', actor), ending);
    }
    offer(ledger, task, agent, actor, `Chosen by ${actor.byName}.`);
    return undefined;
  });
}

export function unassignTask(taskId: string, { assignmentId }: Seen, actor: Actor): Change<undefined> {
  return onOpenTask({ taskId, assignmentId }, (ledger, task) => {
    const held = ledger.openAssignment(taskId);
    if (!held) return undefined;
    if (carriesGoods(held)) return new Refusal('goods_picked_up');
    step(ledger, task, held, actionNow(ledger, 'cancelled', actor), { endReason: 'taken_back' });
    ledger.changeTask(task, { dispatchReason: `Unassigned by ${actor.byName}.` });
    return undefined;
  });
}

export function cancelTask(
  taskId: string,
  { reason: given, goodsDestination, assignmentId }: BodyOf<'POST /office/tasks/{id}/cancel'>,
  actor: Actor,
): Change<undefined> {
  const reason = given ?? '';
  return onOpenTask({ taskId, assignmentId }, (ledger, task) => {
    const held = ledger.openAssignment(taskId);
    if (held) step(ledger, task, held, actionNow(ledger, 'cancelled', actor, reason), { goodsDestination });
    const cancellation = JSON.stringify({ at: toIso(ledger.now), byName: actor.byName ?? '', reason });
    ledger.changeTask(task, { status: 'cancelled', endedAt: ledger.now, nobodyFoundAt: null, cancellation });
    ledger.happenings.push({ kind: 'cancelled', task });
    return undefined;
  });
}
