import type { Language } from '@field-agent/domain';
import { liveLoginIds } from '../accounts/logins.ts';
import type { Reader } from '../db/database.ts';
import type { JobHandler, JobKind, JobResult, RunningJob } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { lastTry, settle, trySending } from './attempt.ts';
import type { Push } from './channels/senders.ts';
import { announceDevice } from './devices.ts';
import type { PushTokenRow } from './tables.ts';

/** A job names the agent as well as the token, since the phone may have changed hands by the time it runs. */
export type Phone = Pick<PushTokenRow, 'id' | 'agentId' | 'platform'> & { language: Language };

type Queued = { phone: Phone; push: Push; requestIds?: string[] };

export const PUSH: JobKind<Queued> = { name: 'send_push' };

export function phonesOf(db: Reader, agentIds: string[]): Promise<Phone[]> {
  return db.query
    .selectFrom('pushTokens')
    .innerJoin('agents', 'agents.id', 'agentId')
    .select(['pushTokens.id', 'agentId', 'platform', 'language'])
    .where(db.isAnyOf('agentId', agentIds))
    .execute();
}

export const pushHandler: JobHandler<Queued> = {
  kind: PUSH,
  concurrency: 100,
  async run(services, { phone, push, requestIds }, job) {
    if (requestIds && !(await awaitsAnswer(services.db, requestIds))) return undefined;
    return sendPush(services, phone, push, job);
  },
};

async function awaitsAnswer(db: Reader, assignmentIds: string[]): Promise<boolean> {
  const requests = await db.query
    .selectFrom('assignments')
    .select('status')
    .where(db.isAnyOf('id', assignmentIds))
    .execute();
  return requests.some(({ status }) => status === 'assigned');
}

export async function sendPush(
  services: Services,
  { id, agentId }: Phone,
  push: Push,
  job: RunningJob,
): Promise<JobResult> {
  const { db, channels } = services;
  const row = await db.query.selectFrom('pushTokens').selectAll().where('id', '=', id).executeTakeFirst();
  const sender = row && channels[row.platform];
  if (!sender || !(await liveLoginIds(db, [agentId])).has(row.loginId)) return undefined;

  const outcome = await trySending(services, sender, row.token, push);
  return db.write(async (tx) => {
    await tx.updateRows('pushTokens', [{ id, ...lastTry(outcome, tx.now) }]);
    if (outcome.kind === 'gone') {
      const deadSince = outcome.since ?? row.registeredAt;
      await tx.query.deleteFrom('pushTokens').where('id', '=', id).where('registeredAt', '<=', deadSince).execute();
    }
    announceDevice(tx, agentId);
    const envelope = { channel: row.platform, purpose: push.data.kind, recipient: agentId, expiresAt: push.expiresAt };
    return settle(tx, job, envelope, outcome);
  });
}
