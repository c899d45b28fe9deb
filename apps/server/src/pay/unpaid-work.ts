import type { ReplyOf, StoredPayLine, Task, UnpaidTrip } from '@field-agent/contract';
import { type Action, feeLineId, localDate } from '@field-agent/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader, Transaction } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { newestOf, parseAssignment } from '../tasks/assignments.ts';
import type { Change } from '../tasks/door.ts';
import { payFee } from '../tasks/moves.ts';
import { agentNames, toLateEvidence } from '../tasks/office/view.ts';
import type { LateEvidenceRow } from '../tasks/tables.ts';
import { getPayLine } from './lines.ts';
import { ENDED_WITHOUT_FEE } from './tables.ts';

const MOST_EVIDENCE_LISTED = 1000;

type Work = { taskId: string; agentId: string };

export function payAnyway({ db, door }: Needs<'db' | 'door'>, work: Work): Promise<StoredPayLine> {
  return db.write(async (tx) => {
    const evidence = await tx.query
      .selectFrom('lateEvidence')
      .selectAll()
      .where((eb) => eb.and(work))
      .orderBy('id')
      .execute();
    const [refusal] = await door.within(tx, [payForTrip(work, evidence)]);
    if (refusal) throw refusal;
    await settleEvidence(tx, work, 'paid');
    tx.announce({ kind: 'agent', agentId: work.agentId });
    return getPayLine(tx, feeLineId({ id: work.taskId, agentId: work.agentId }));
  });
}

/** The line is dated by the work, so that it shows on the day that the agent remembers. */
function payForTrip(work: Work, evidence: LateEvidenceRow[]): Change<undefined> {
  const lastEvidenceOf = ({ assignmentId }: Task): LateEvidenceRow | undefined =>
    evidence.findLast((row) => row.assignmentId === assignmentId);
  const wasWorked = (assignment: Task): boolean =>
    lastEvidenceOf(assignment) !== undefined || hasEvent(assignment, 'accepted');

  return {
    ...work,
    decide(ledger) {
      if (!ledger.task(work.taskId)) return notFound('task');
      const trip = newestOf(work.agentId, ledger.assignments(work.taskId).filter(wasWorked));
      // One that can still succeed would then be owed a fee that was already written.
      if (!trip || (trip.endedAt === null && ledger.agentOf(trip).state === 'approved'))
        return new Refusal('nothing_to_pay', 'This agent has no ended trip on this task. Add an adjustment instead');
      const late = lastEvidenceOf(trip);
      payFee(ledger, trip, late ? (JSON.parse(late.action) as Action).at : (trip.endedAt ?? trip.updatedAt));
      return undefined;
    },
  };
}

export function dismissEvidence({ db }: Needs<'db'>, work: Work): Promise<object> {
  return db.write(async (tx) => {
    if ((await settleEvidence(tx, work, 'dismissed')) === 0) throw notFound('unpaid late evidence');
    return {};
  });
}

async function settleEvidence(tx: Transaction, work: Work, resolution: 'paid' | 'dismissed'): Promise<number> {
  const { numUpdatedRows } = await tx.query
    .updateTable('lateEvidence')
    .set({ resolution })
    .where((eb) => eb.and(work))
    .where('resolution', 'is distinct from', 'paid')
    .executeTakeFirstOrThrow();
  tx.announce({ kind: 'office', topic: 'tasks', id: work.taskId });
  return Number(numUpdatedRows);
}

export async function listUnsettledEvidence(db: Reader): Promise<ReplyOf<'GET /office/late-evidence'>> {
  const rows = await db.query
    .selectFrom('lateEvidence')
    .leftJoin('tasks', 'tasks.id', 'lateEvidence.taskId')
    .selectAll('lateEvidence')
    .select('serviceCode')
    .where('resolution', 'is', null)
    .orderBy('lateEvidence.id')
    .limit(MOST_EVIDENCE_LISTED)
    .execute();
  const nameOf = await agentNames(db, rows);
  return { lateEvidence: rows.map((row) => ({ ...toLateEvidence(row, nameOf), serviceCode: row.serviceCode })) };
}

/** Failed and cancelled tasks that an agent set out for, that paid nothing, and that no earlier payday listed. */
export async function listUnpaidTrips(db: Reader, lastDay: string): Promise<UnpaidTrip[]> {
  const previous = await db.query
    .selectFrom('paydays')
    .selectAll()
    .orderBy('lastDay', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const newsSince = previous ? Math.min(previous.closedAt, Date.parse(previous.lastDay)) : 0;
  const rows = await db.query
    .selectFrom('assignments')
    .innerJoin('agents', 'agents.id', 'assignments.agentId')
    .select(['task', 'timeZone', 'agentId'])
    .select((eb) =>
      eb
        .selectFrom('lateEvidence')
        .select('action')
        .whereRef('lateEvidence.taskId', '=', 'assignments.taskId')
        .whereRef('lateEvidence.assignmentId', '=', 'assignments.id')
        .orderBy('lateEvidence.id', 'desc')
        .limit(1)
        .as('lastEvidence'),
    )
    .where(ENDED_WITHOUT_FEE)
    .where('assignments.id', 'in', assignmentsWithNews(db, newsSince))
    .orderBy('endedAt')
    .execute();

  const nameOf = await agentNames(db, rows);
  const trips = new Map<string, UnpaidTrip>();
  for (const row of rows) {
    const trip = parseAssignment(row);
    const { id, agentId, serviceCode, status, fee, currency, endedAt, events, proof } = trip;
    const date = localDate(Date.parse(endedAt ?? ''), row.timeZone);
    const news = [...events.slice(-1), ...(row.lastEvidence ? [JSON.parse(row.lastEvidence) as Action] : [])];
    const heardAt = Math.max(...news.map(({ receivedAt }) => Date.parse(receivedAt ?? '')));
    const wasListed = previous && date <= previous.lastDay && heardAt <= previous.closedAt;
    const setOut = status === 'failed' || hasEvent(trip, 'started') || row.lastEvidence !== null;
    if (date > lastDay || wasListed || !setOut) continue;
    const reason = proof?.failureReason ?? events.at(-1)?.note ?? '';
    trips.set(feeLineId(trip), {
      taskId: id,
      agentId,
      agentName: nameOf(agentId),
      serviceCode,
      status,
      date,
      reason,
      fee,
      currency,
    });
  }
  const paid = await db.query
    .selectFrom('payLines')
    .select('id')
    .where(db.isAnyOf('id', [...trips.keys()]))
    .execute();
  for (const { id } of paid) trips.delete(id);
  return [...trips.values()];
}

/** By when the server heard of it, however long the phone was offline before. */
function assignmentsWithNews(
  { query }: Reader,
  since: number,
): SelectQueryBuilder<Tables, 'assignments', { id: string }> {
  return query
    .selectFrom('assignments')
    .select('id')
    .where(ENDED_WITHOUT_FEE)
    .where('updatedAt', '>', since)
    .unionAll(query.selectFrom('lateEvidence').select('assignmentId as id').where('receivedAt', '>', since));
}

function hasEvent({ events }: Task, status: Task['status']): boolean {
  return events.some((event) => event.status === status);
}
