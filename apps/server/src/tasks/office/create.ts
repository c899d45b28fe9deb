import type { NewTask } from '@field-agent/contract';
import type { Transaction } from '../../db/database.ts';
import { Refusal } from '../../refusal.ts';
import type { Needs } from '../../services.ts';
import { type Membership, readMembership } from '../../teams/membership.ts';
import { readDetails } from '../details.ts';
import type { Change } from '../door.ts';
import type { Ledger } from '../ledger.ts';
import { type Actor, agentForOffer, offer } from '../moves.ts';
import type { TaskRow } from '../tables.ts';
import { onOpenTask } from './change.ts';
import { lockServiceNumber, withServiceCodes } from './service-codes.ts';

/** A checked task that lacks at most its service code. */
export type TaskDraft = {
  row: Omit<TaskRow, 'serviceCode' | 'serviceKey'> & { serviceCode: string | undefined };
  agentId: string | undefined;
};
export type Creation = { id: string; isNew: boolean };

export function draftTask(
  { settings, clock, newId }: Needs<'settings' | 'clock' | 'newId'>,
  given: NewTask,
): TaskDraft {
  const now = clock();
  return {
    agentId: given.agentId ?? undefined,
    row: {
      id: newId(),
      serviceCode: given.serviceCode?.trim(),
      externalId: given.externalId?.trim() ?? null,
      kind: given.kind,
      status: 'unassigned',
      agentId: null,
      assignmentId: null,
      ...readDetails(given, settings.current, now),
      firstPickup: null,
      pin: null,
      wrongPins: null,
      nobodyFoundAt: null,
      missesForgivenAt: 0,
      dispatchReason: '',
      cancellation: null,
      failureOpen: 0,
      retryOfId: null,
      retriedAsId: null,
      cashFollows: 0,
      erasedAt: null,
      revision: 1,
      createdAt: now,
      updatedAt: now,
      endedAt: null,
    },
  };
}

/** All or none. A draft whose `externalId` is known gives the existing task. */
export async function createTasks(
  tx: Transaction,
  { door }: Needs<'door'>,
  drafts: TaskDraft[],
  actor: Actor,
): Promise<Creation[]> {
  // The counter's lock also keeps two creations with one externalId apart.
  const serviceNumber = await lockServiceNumber(tx);
  const externalIds = drafts.flatMap(({ row }) => row.externalId ?? []);
  const existing = await tx.query
    .selectFrom('tasks')
    .select(['id', 'externalId'])
    .where(tx.isAnyOf('externalId', externalIds))
    .execute();
  const idsByExternalId = new Map(existing.map(({ id, externalId }) => [externalId, id]));

  const fresh: TaskDraft[] = [];
  const creations = drafts.map((draft): Creation => {
    const { id, externalId } = draft.row;
    const knownId = idsByExternalId.get(externalId);
    if (knownId) return { id: knownId, isNew: false };
    if (externalId) idsByExternalId.set(externalId, id);
    fresh.push(draft);
    return { id, isNew: true };
  });

  await tx.insertRows(
    'tasks',
    await withServiceCodes(
      tx,
      fresh.map(({ row }) => row),
      serviceNumber,
    ),
  );
  const isInTeam = await readMembership(
    tx,
    'agentId',
    fresh.flatMap(({ row, agentId }) => (row.teamId && agentId) || []),
  );
  const results = await door.within(
    tx,
    fresh.flatMap((draft) => [introduce(draft, actor, isInTeam), ...linkEarlierAttempt(draft)]),
  );
  const refusal = results.find((result) => result instanceof Refusal);
  if (refusal) throw refusal;
  return creations;
}

function introduce({ row, agentId }: TaskDraft, actor: Actor, isInTeam: Membership): Change<undefined> {
  return onOpenTask({ taskId: row.id, agentId }, (ledger, task) => {
    ledger.moveTask(task, task);
    ledger.happenings.push({ kind: 'created', task });
    const agent = agentId === undefined ? undefined : agentForOffer(ledger, task, agentId, isInTeam);
    if (agent instanceof Refusal) return agent;
    if (agent) offer(ledger, task, agent, actor, `Chosen by ${actor.byName}.`);
    return undefined;
  });
}

function linkEarlierAttempt({ row: { id, retryOfId: taskId } }: TaskDraft): Change<undefined>[] {
  if (!taskId) return [];
  const decide = (ledger: Ledger): undefined => {
    const earlier = ledger.task(taskId);
    if (earlier) ledger.changeTask(earlier, { retriedAsId: id, failureOpen: 0 });
  };
  return [{ taskId, decide }];
}
