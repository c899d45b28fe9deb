import type { LateEvidence, OfficeTask, QueryOf, ReplyOf, Task } from '@field-agent/contract';
import { type Action, toIso, toProof } from '@field-agent/domain';
import { collectedFor, lessCollected } from '../../cash/unpaid.ts';
import { cashWarning } from '../../cash/warning.ts';
import type { Reader } from '../../db/database.ts';
import { readPage, unknownCursor } from '../../http/paging.ts';
import { nameKey } from '../../plain-text.ts';
import { notFound } from '../../refusal.ts';
import { assignmentsOf } from '../assignments.ts';
import { detailsOf, firstPickupOf } from '../details.ts';
import type { LateEvidenceRow, TaskRow } from '../tables.ts';

type NameOf = (agentId: string) => string;

export async function getOfficeTask(db: Reader, id: string): Promise<OfficeTask> {
  const [task] = await toOfficeTasks(db, await db.query.selectFrom('tasks').selectAll().where('id', '=', id).execute());
  if (!task) throw notFound('task');
  return task;
}

export async function listOfficeTasks(
  db: Reader,
  { limit, after, externalId, serviceCode }: QueryOf<'GET /office/tasks'>,
): Promise<ReplyOf<'GET /office/tasks'>> {
  const tasks = db.query.selectFrom('tasks').selectAll();
  if (after && !(await tasks.where('id', '=', after).executeTakeFirst())) throw unknownCursor();
  const named = { externalId, serviceKey: serviceCode && nameKey(serviceCode) };
  const newestFirst = tasks.where((where) => where.and(named)).orderBy('id', 'desc');
  const older = after ? newestFirst.where('id', '<', after) : newestFirst;
  const { rows, next } = await readPage(older, { limit }, ({ id }) => id);
  return { tasks: await toOfficeTasks(db, rows), next };
}

async function toOfficeTasks(db: Reader, rows: TaskRow[]): Promise<OfficeTask[]> {
  const ids = rows.map((row) => row.id);
  const assignments = await assignmentsOf(db, ids);
  const evidence = await db.query
    .selectFrom('lateEvidence')
    .selectAll()
    .where(db.isAnyOf('taskId', ids))
    .orderBy('id')
    .execute();
  const nameOf = await agentNames(db, [...[...assignments.values()].flat(), ...evidence]);
  const evidenceByTask = Map.groupBy(evidence, (row) => row.taskId);
  const collected = await collectedFor(
    db,
    rows.flatMap((row) => (row.cashToCollect === null ? [] : row.id)),
  );
  const tasks: OfficeTask[] = [];
  for (const row of rows) {
    const ownEvidence = evidenceByTask.get(row.id) ?? [];
    tasks.push({
      ...toOfficeTask(row, assignments.get(row.id) ?? [], ownEvidence, nameOf),
      cashStillDue: detailsOf(lessCollected(row, collected)).cashToCollect,
      cashWarning: await cashWarning(db, row, ownEvidence),
    });
  }
  return tasks;
}

export async function agentNames(db: Reader, rows: { agentId: string }[]): Promise<NameOf> {
  const ids = [...new Set(rows.map((row) => row.agentId))];
  const users = await db.query.selectFrom('users').select(['id', 'name']).where(db.isAnyOf('id', ids)).execute();
  const names = new Map(users.map(({ id, name }) => [id, name]));
  return (agentId) => names.get(agentId) ?? '';
}

function toOfficeTask(row: TaskRow, assignments: Task[], evidence: LateEvidenceRow[], nameOf: NameOf): OfficeTask {
  const current = assignments.find(({ assignmentId }) => assignmentId === row.assignmentId);
  const { pin: _pin, wrongPins: _tries, cashToCollect: _cash, cashCurrency: _unit, barcodes: _codes, ...columns } = row;
  return {
    ...columns,
    ...detailsOf(row),
    requires: current?.requires,
    pinConfirmed: current?.pinConfirmed,
    agentName: row.agentId && nameOf(row.agentId),
    requestExpiresAt: current?.requestExpiresAt ?? toIso(row.requestExpiresAt),
    firstPickup: firstPickupOf(row),
    nobodyFoundAt: toIso(row.nobodyFoundAt),
    events: current?.events ?? [],
    proof: current?.proof ?? null,
    goodsDestination: current?.goodsDestination ?? null,
    failureOpen: row.failureOpen === 1,
    cancellation: JSON.parse(row.cancellation ?? 'null') as OfficeTask['cancellation'],
    assignments: assignments.map(({ assignmentId, agentId, status, events, endedAt, endReason, updatedAt }) => ({
      id: assignmentId,
      agentId,
      agentName: nameOf(agentId),
      status,
      offeredAt: events[0]?.at ?? updatedAt,
      endedAt,
      endReason,
      events,
    })),
    lateEvidence: evidence.map((each) => toLateEvidence(each, nameOf)),
    erasedAt: toIso(row.erasedAt),
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
    endedAt: toIso(row.endedAt),
  };
}

export function toLateEvidence({ action: json, ...row }: LateEvidenceRow, nameOf: NameOf): LateEvidence {
  const { proof, ...action } = JSON.parse(json) as Action;
  return {
    ...row,
    ...action,
    receivedAt: toIso(row.receivedAt),
    id: action.id,
    agentName: nameOf(row.agentId),
    proof: proof ? toProof(proof, { id: action.id, taskId: row.taskId, createdAt: action.at }) : null,
  };
}
