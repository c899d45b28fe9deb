import type { BodyOf, NewTask } from '@field-agent/contract';
import { type FirstPickup, whereGoodsAre } from '@field-agent/domain';
import { asksSameCash, collectedFor, lessCollected } from '../../cash/unpaid.ts';
import type { Reader } from '../../db/database.ts';
import { fillRememberedPins } from '../../places/pins.ts';
import { notFound, Refusal } from '../../refusal.ts';
import type { Needs } from '../../services.ts';
import { assignmentsOf } from '../assignments.ts';
import { findTemplate, firstPickupOf, whatStillHolds } from '../details.ts';
import type { Change } from '../door.ts';
import type { Actor } from '../moves.ts';
import type { TaskRow } from '../tables.ts';
import { createTasks, type Creation, draftTask } from './create.ts';

export type RetryNeeds = Needs<'db' | 'door' | 'settings' | 'clock' | 'newId'>;

/** A task has one next attempt, so two dispatchers who both press Retry send one agent. */
export function retryTask(
  needs: RetryNeeds,
  id: string,
  changes: BodyOf<'POST /office/tasks/{id}/retry'>,
  actor: Actor,
): Promise<Creation> {
  return needs.db.write(async (tx) => {
    const first = await tx.lockRows(tx.query.selectFrom('tasks').selectAll().where('id', '=', id)).executeTakeFirst();
    if (!first) throw notFound('task');
    if (first.retriedAsId) return { id: first.retriedAsId, isNew: false };
    if (first.status !== 'failed' && first.status !== 'cancelled') throw new Refusal('not_retriable');

    const unpaid = lessCollected(first, await collectedFor(tx, [id]));
    const given: NewTask = {
      ...whatStillHolds({ ...unpaid, ...(await nextPickup(tx, first)) }, changes),
      kind: first.kind,
      templateId: findTemplate(needs.settings.current, first.templateId)?.id,
      teamId: needs.settings.current.teams.find(({ id }) => id === first.teamId)?.id,
      scheduledStart: undefined,
      scheduledEnd: undefined,
      readyAt: null,
      ...changes,
    };
    await fillRememberedPins(tx, [given]);
    const draft = draftTask(needs, given);
    draft.row.retryOfId = id;
    draft.row.cashFollows = asksSameCash(draft.row, unpaid) ? 1 : 0;
    await createTasks(tx, needs, [draft], actor);
    return { id: draft.row.id, isNew: true };
  });
}

export function dismissFailure(taskId: string): Change<undefined> {
  return {
    taskId,
    decide(ledger) {
      const task = ledger.task(taskId);
      if (!task) return notFound('task');
      if (task.failureOpen) ledger.changeTask(task, { failureOpen: 0 });
      return undefined;
    },
  };
}

async function nextPickup(db: Reader, task: TaskRow): Promise<FirstPickup> {
  const assignments = (await assignmentsOf(db, [task.id])).get(task.id);
  const last = assignments?.find(({ assignmentId }) => assignmentId === task.assignmentId);
  return whereGoodsAre({ ...task, firstPickup: firstPickupOf(task), goodsDestination: last?.goodsDestination ?? null });
}
