import type { Task } from '@field-agent/contract';
import { DAY, SECOND } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { type JobHandler, type JobKind, newJob, replaceJobs, scheduleJobs } from '../jobs/job.ts';
import type { JobRow } from '../jobs/tables.ts';
import type { Happening, Ledger } from '../tasks/ledger.ts';
import type { Push } from './channels/senders.ts';
import { PUSH_TEXTS } from './push-texts.ts';
import { type Phone, phonesOf, PUSH, sendPush } from './push.ts';

/** How long a push about scheduled tasks waits for more of them, so that a round rings once. */
const GATHERS_FOR = 3 * SECOND;

type News = { kind: Exclude<Push['data']['kind'], 'chat' | 'test'>; assignment: Task };
type Timing = Pick<Push, 'collapseId' | 'expiresAt'>;

const ROUND_PUSH: JobKind<{ phone: Phone; timing: Timing }> = { name: 'send_round_push' };

/** One push per phone and kind of news, however many tasks it is about. */
export async function queuePushes(tx: Transaction, ledger: Ledger): Promise<void> {
  const newsByAgent = Map.groupBy(ledger.happenings.flatMap(newsIn), ({ assignment }) => assignment.agentId);
  if (newsByAgent.size === 0) return;

  const jobs = (await phonesOf(tx, [...newsByAgent.keys()])).flatMap((phone) => {
    const byKind = Map.groupBy(newsByAgent.get(phone.agentId) ?? [], ({ kind }) => kind);
    return [...byKind].map(([kind, news]) =>
      jobFor(
        ledger,
        phone,
        kind,
        news.map(({ assignment }) => assignment),
      ),
    );
  });
  const { rounds = [], others = [] } = Object.groupBy(jobs, ({ kind }) =>
    kind === ROUND_PUSH.name ? 'rounds' : 'others',
  );
  await scheduleJobs(tx, others);
  await replaceJobs(tx, rounds);
}

function newsIn(happening: Happening): News | [] {
  if (!('assignment' in happening) || !happening.assignment) return [];
  const { kind, assignment } = happening;
  if (kind === 'offered') return { kind: assignment.kind === 'on_demand' ? 'request' : 'assigned', assignment };
  if (kind === 'set_unavailable') return { kind: 'unavailable', assignment };
  if (kind === 'edited') return { kind, assignment };
  return assignment.status === 'cancelled' ? { kind: 'cancelled', assignment } : [];
}

function jobFor({ now, newId }: Ledger, phone: Phone, kind: News['kind'], assignments: Task[]): JobRow {
  const isOffer = kind === 'request' || kind === 'assigned';
  const timing = {
    collapseId: newId(),
    expiresAt: Math.min(isOffer ? lastDeadline(assignments) : Infinity, now + DAY),
  };
  if (kind === 'assigned') return newJob(ROUND_PUSH, `round:${phone.id}`, { phone, timing }, now + GATHERS_FOR);

  const push = toPush(phone, kind, assignments, timing);
  const requestIds = isOffer ? assignments.map(({ assignmentId }) => assignmentId) : undefined;
  return newJob(PUSH, timing.collapseId, { phone, push, requestIds }, now);
}

function lastDeadline(offers: Task[]): number {
  return offers.reduce(
    (last, { requestExpiresAt }) => Math.max(last, requestExpiresAt ? Date.parse(requestExpiresAt) : Infinity),
    0,
  );
}

function toPush(
  { agentId, language }: Phone,
  kind: News['kind'],
  tasks: Pick<Task, 'id' | 'serviceCode'>[],
  timing: Timing,
): Push {
  const count = new Set(tasks.map(({ id }) => id)).size;
  const only = count === 1 && kind !== 'unavailable' ? tasks[0] : undefined;
  return {
    ...PUSH_TEXTS[language][kind](count, only?.serviceCode ?? ''),
    ...timing,
    data: { kind, agentId, taskId: only?.id },
  };
}

export const roundPushHandler: JobHandler<{ phone: Phone; timing: Timing }> = {
  kind: ROUND_PUSH,
  concurrency: 50,
  async run(services, { phone, timing }, job) {
    const unanswered = await services.db.query
      .selectFrom('tasks')
      .select(['id', 'serviceCode'])
      .where('endedAt', 'is', null)
      .where((where) => where.and({ kind: 'scheduled', agentId: phone.agentId, status: 'assigned' }))
      .execute();
    if (unanswered.length === 0) return undefined;
    return sendPush(services, phone, toPush(phone, 'assigned', unanswered, timing), job);
  },
};
