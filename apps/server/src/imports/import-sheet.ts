import { setImmediate } from 'node:timers/promises';
import { IMPORT_LIMITS, type ImportedTask, type ImportOptions, type ImportReport } from '@field-agent/contract';
import { localDate, toIso } from '@field-agent/domain';
import { listMerchants } from '../places/merchants.ts';
import { invalidField } from '../refusal.ts';
import type { Services } from '../services.ts';
import { readDetails } from '../tasks/details.ts';
import type { Actor } from '../tasks/moves.ts';
import { Findings } from './findings.ts';
import { newOrderFilter } from './known-orders.ts';
import { orderLocator } from './locate.ts';
import { readCorrections, rememberedMappings, rememberMapping } from './mappings.ts';
import { openSheet, type SheetReader } from './open-sheet.ts';
import type { Progress } from './progress.ts';
import { draftOrders, storeOrders, toImportedTask } from './store-orders.ts';

export type ImportJob = {
  bytes: Uint8Array;
  options: ImportOptions;
  dryRun: boolean;
  actor: Actor;
  /** Tasks are handed over as they are made, so that none has to be kept. */
  onBatch(tasks: ImportedTask[], progress: Progress): Promise<void> | void;
};

/** An agent's step waits for at most one batch. */
const ORDERS_PER_BATCH = 200;
/** A look-up may take a second, and progress should move all the same. */
const ORDERS_PER_BATCH_WITH_LOOK_UP = 25;

/** The one way in for a sheet. While the report has `questions`, nothing was stored. */
export async function importSheet(services: Services, job: ImportJob): Promise<ImportReport> {
  const { db, clock } = services;
  const { bytes, options } = job;
  const settings = services.settings.current;
  // A fault in what is given for all rows is the request's, not each row's.
  readDetails({ ...options, customerAddress: 'any' }, settings, clock());
  const corrections = readCorrections(options.columns);
  await using sheet = await openSheet({
    bytes,
    options: { ...options },
    settings,
    corrections,
    limits: IMPORT_LIMITS,
    today: localDate(clock(), settings.timeZone),
    merchants: await listMerchants(db),
    remembered: await rememberedMappings(db),
  });
  const summary = await sheet.summary();
  const stray = [...corrections.keys()].find((letter) => !summary.columns.some((each) => each.letter === letter));
  if (stray) throw invalidField('columns', `names column ${stray}, which the sheet does not have`);
  const findings = new Findings(summary);
  await importOrders(services, job, sheet, summary.orderCount, findings);
  if (!job.dryRun && corrections.size > 0 && findings.rejectedRows < summary.orderCount) {
    await db.write((tx) => rememberMapping(tx, summary.mapping));
  }
  return findings.report();
}

async function importOrders(
  services: Services,
  job: ImportJob,
  sheet: SheetReader,
  total: number,
  findings: Findings,
): Promise<void> {
  const { dryRun, actor } = job;
  const keepNew = newOrderFilter(services.db, services.settings.current.timeZone, findings);
  const locate = orderLocator(services, findings, dryRun);
  const size = services.config.geocoderUrl && !dryRun ? ORDERS_PER_BATCH_WITH_LOOK_UP : ORDERS_PER_BATCH;
  const now = toIso(services.clock());

  for await (const { orders, skipped, rejected, done } of sheet.batches(total, size)) {
    findings.skipped.push(...skipped);
    findings.rejected.push(...rejected);
    const fresh = await keepNew(orders);
    await locate(fresh);
    const drafted = draftOrders(services, fresh, findings);
    // SQLite answers without a turn of the event loop, so waiting requests need to be let in.
    await setImmediate();
    const tasks = dryRun
      ? drafted.map((each) => toImportedTask(each, null))
      : await storeOrders(services, drafted, actor, findings);
    findings.taskCount += tasks.length;
    findings.pastCount += tasks.filter(({ scheduledEnd }) => scheduledEnd < now).length;
    await job.onBatch(tasks, { done, total });
    await setImmediate();
  }
}
