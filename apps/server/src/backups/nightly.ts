import { addAbortListener } from 'node:events';
import { HOUR, localDate, MINUTE } from '@field-agent/domain';
import { type Loop, startLoop } from '../jobs/loop.ts';
import { errorMessage } from '../operator-error.ts';
import type { Needs } from '../services.ts';
import { startWorker } from '../workers/start.ts';
import type { BackupOrder } from './back-up.ts';
import type { BackupOutcome } from './backup-worker.ts';
import { addressOf, openPlace } from './places.ts';
import { archiveName, readHistory } from './status.ts';

const NIGHT_BEGINS = 3 * HOUR;
const LOOK_EVERY = 5 * MINUTE;
const RETRY_AFTER = HOUR;

type BackupNeeds = Needs<'config' | 'db' | 'settings' | 'clock' | 'newId' | 'log'>;

export function startNightlyBackups(needs: BackupNeeds): Pick<Loop, 'stop'> {
  const stopping = new AbortController();
  let hasJustStarted = true;
  const loop = startLoop(needs.log, 'The nightly backup', async () => {
    // Phones that are reconnecting go first.
    if (!hasJustStarted) await backUpIfDue(needs, stopping.signal);
    hasJustStarted = false;
    return LOOK_EVERY;
  });
  return {
    stop() {
      stopping.abort();
      return loop.stop();
    },
  };
}

/** Once a night, on one node. A server that was off at night catches up. */
export async function backUpIfDue(needs: BackupNeeds, signal: AbortSignal): Promise<void> {
  const { config, db, clock, newId, log } = needs;
  if (config.backups.nightsKept === 0) return;
  await db.onOneNode('backup', async () => {
    if (!(await isDue(needs))) return;
    const { to } = config.backups;
    const at = clock();
    const backup = { at, kind: 'nightly', name: archiveName('nightly', at) } as const;
    try {
      await inWorker({ ...backup, config, to }, signal);
      log.info({ name: backup.name }, 'Backed up');
    } catch (err) {
      if (signal.aborted) return;
      log.error({ err }, 'The nightly backup failed');
      const failure = { id: newId(), place: addressOf(to), bytes: 0, lostFiles: 0, failure: errorMessage(err) };
      await db.write((tx) => tx.insertRows('backups', [{ ...backup, ...failure }]));
    }
    await prune(needs);
    await db.write(async (tx) => tx.announce({ kind: 'office', topic: 'backups', id: '' }));
  });
}

async function isDue({ db, settings, clock }: BackupNeeds): Promise<boolean> {
  const nightOf = (time: number): string => localDate(time - NIGHT_BEGINS, settings.current.timeZone);
  const { backups, installedAt } = await readHistory(db.query);
  const last = backups.find(({ kind }) => kind === 'nightly');
  return last?.failure ? clock() - last.at >= RETRY_AFTER : nightOf(clock()) > nightOf(last?.at ?? installedAt);
}

async function inWorker(order: BackupOrder, signal: AbortSignal): Promise<void> {
  await using worker = await startWorker(new URL('backup-worker.ts', import.meta.url), order);
  // It is asked, not killed, so that it removes its half-written archive.
  const listening = addAbortListener(signal, () => worker.send('stop'));
  const { failure } = await worker.receive<BackupOutcome>().finally(() => listening[Symbol.dispose]());
  if (failure) throw new Error(failure);
}

/** Goes by this installation's own record, so it removes nothing that it did not write. Failures never count as kept. */
async function prune({ db, config }: BackupNeeds): Promise<void> {
  const { to, nightsKept } = config.backups;
  const nightly = (await readHistory(db.query)).backups.filter(({ kind }) => kind === 'nightly');
  const good = nightly.filter(({ failure, place }) => !failure && place === addressOf(to));
  // The last archive from before the storage lost some files is their only copy.
  const surplus = good.filter(
    ({ lostFiles }, age) => age >= nightsKept && lostFiles >= (good[age - 1]?.lostFiles ?? 0),
  );
  const earlierFailures = nightly.slice(1).filter(({ failure }) => failure);
  for (const { id, name, failure } of [...earlierFailures, ...surplus]) {
    if (!failure) await (await openPlace(to)).remove(name);
    await db.query.deleteFrom('backups').where('id', '=', id).execute();
  }
}
