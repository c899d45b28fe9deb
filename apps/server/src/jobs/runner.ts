import { HOUR, MINUTE, SECOND } from '@field-agent/domain';
import type { Services } from '../services.ts';
import { JOB_HANDLERS, OUTGOING } from './handlers.ts';
import type { JobHandler, JobResult } from './job.ts';
import { type Loop, startLoop } from './loop.ts';
import type { JobRow } from './tables.ts';

/** Longer than any handler takes. After it, a dead node's job is free again. */
const CLAIM_TIME = MINUTE;

export function startJobs(services: Services): Loop {
  const { db, clock, log, jobsUnderWay } = services;
  const lanes = JOB_HANDLERS.map((handler) => ({ handler, running: 0 }));

  function track<Result>(work: Promise<Result>): Promise<Result> {
    const ended: Promise<unknown> = Promise.allSettled([work]).then(() => jobsUnderWay.delete(ended));
    jobsUnderWay.add(ended);
    return work;
  }

  async function startDueJobs(): Promise<number> {
    let rest = SECOND;
    for (const lane of lanes) {
      const { handler } = lane;
      const room = handler.concurrency - lane.running;
      const wait = room > 0 ? (await nextRunAt(services, handler)) - clock() : Infinity;
      rest = Math.min(rest, Math.max(wait, 10));
      for (const job of wait <= 0 ? await claim(services, handler, room) : []) {
        lane.running++;
        void track(runJob(services, handler, job)).finally(() => {
          if (lane.running-- === handler.concurrency) loop.wake();
        });
      }
    }
    return rest;
  }

  const loop = startLoop(log, 'Claiming jobs', () => track(startDueJobs()));
  db.signals.on('jobs', ({ runAt }) => loop.wake(runAt - clock()));

  return {
    ...loop,
    async stop() {
      await loop.stop();
      await Promise.all(jobsUnderWay);
    },
  };
}

/** Runs what is due and waits for it, also where the loop took it first, for callers that move the clock themselves. */
export async function runDueJobs(services: Services): Promise<void> {
  for (const handler of JOB_HANDLERS) {
    while ((await nextRunAt(services, handler)) <= services.clock()) {
      const jobs = await claim(services, handler, handler.concurrency);
      await Promise.all(jobs.map((job) => runJob(services, handler, job)));
    }
    while (services.jobsUnderWay.size > 0) await Promise.all(services.jobsUnderWay);
  }
}

async function nextRunAt({ db, settings }: Services, handler: JobHandler<unknown>): Promise<number> {
  if (settings.isPaused && OUTGOING.includes(handler)) return Infinity;
  const { kind } = handler;
  const next = db.query.selectFrom('jobs').select('runAt').where('kind', '=', kind.name).orderBy('runAt').limit(1);
  return (await next.executeTakeFirst())?.runAt ?? Infinity;
}

function claim({ db }: Services, { kind }: JobHandler<unknown>, most: number): Promise<JobRow[]> {
  return db.write(async (tx) => {
    const due = tx.query.selectFrom('jobs').selectAll().where('kind', '=', kind.name).where('runAt', '<=', tx.now);
    const jobs = await tx.lockRows(due.orderBy('runAt').limit(most), { skipLocked: true }).execute();
    for (const job of jobs) job.attempts++;
    await tx.updateRows(
      'jobs',
      jobs.map(({ id, attempts }) => ({ id, attempts, runAt: tx.now + CLAIM_TIME })),
    );
    return jobs;
  });
}

async function runJob(services: Services, handler: JobHandler<unknown>, job: JobRow): Promise<void> {
  const { db, clock, log } = services;
  const result = await handler.run(services, JSON.parse(job.payload), job).catch((err: unknown): JobResult => {
    log.error({ err, kind: job.kind, attempts: job.attempts }, 'A job failed');
    return { retryAt: clock() + Math.min(SECOND * 2 ** job.attempts, HOUR) };
  });
  const unreplaced = { id: job.id, payload: job.payload };
  const finish = result
    ? db.query
        .updateTable('jobs')
        .set({ runAt: Math.round(result.retryAt) })
        .where((where) => where.and(unreplaced))
    : db.query.deleteFrom('jobs').where((where) => where.and(unreplaced));
  await finish.execute().catch((err: unknown) => log.error({ err, kind: job.kind }, 'Could not finish a job'));
}
