import { IMPORT_LIMITS, type ImportReport, type QueryOf } from '@field-agent/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Caller } from '../accounts/callers.ts';
import { receiveFile, type Router } from '../http/router.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { officeActor } from '../tasks/office/change.ts';
import { offerAsCsv } from './csv-export.ts';
import { clearProgress, readProgress, saveProgress } from './progress.ts';
import { howToAnswer } from './questions.ts';
import { ReplyWriter } from './reply-writer.ts';

type Upload = { caller: Caller; request: FastifyRequest; reply: FastifyReply; query: QueryOf<'POST /office/imports'> };

const SHEETS_AT_ONCE = 4;
const TASKS_PREVIEWED = 50;
const PROGRESS_SAVED_EVERY = 200;

export function importRoutes(route: Router, services: Services): void {
  const { db } = services;
  const inTurn = pLimit(SHEETS_AT_ONCE);

  async function answer(
    { caller, request, reply, query }: Upload,
    check?: (report: ImportReport) => void,
  ): Promise<never> {
    const { dryRun = false, limit, progressId, ...options } = query;
    const { bytes } = await receiveFile(request, IMPORT_LIMITS.bytes);
    const { importSheet } = await import('./import-sheet.ts');
    const writer = new ReplyWriter(limit);
    let savedAt = -Infinity;
    const report = await inTurn(importSheet, services, {
      bytes,
      options,
      dryRun,
      actor: officeActor(caller),
      async onBatch(tasks, progress) {
        writer.add(tasks);
        if (!progressId || performance.now() - savedAt < PROGRESS_SAVED_EVERY) return;
        savedAt = performance.now();
        await db.write((tx) => saveProgress(tx, progressId, progress));
      },
    });
    if (progressId) await db.write((tx) => clearProgress(tx, progressId));
    check?.(report);
    void reply.type('application/json; charset=utf-8');
    // Fastify sends a stream as it is, past the serialiser that the contract's type is meant for.
    return writer.finish(report) as never;
  }

  route('POST /office/imports', (call) => answer(call, refuseOpenQuestions));
  route('POST /office/imports/preview', (call) =>
    answer({ ...call, query: { ...call.query, dryRun: true, limit: TASKS_PREVIEWED } }),
  );
  route('GET /office/imports/{id}/progress', ({ params }) => readProgress(db, params.id));
  route('GET /office/imports/sample', async ({ reply }) => {
    offerAsCsv(reply, 'sample-orders.csv');
    return (await import('./task-sheets.ts')).sampleSheet(services);
  });
  route('GET /office/tasks/export', async ({ query, reply }) => {
    const csv = (await import('./task-sheets.ts')).exportTasks(services, query);
    offerAsCsv(reply, `tasks-${query.from}-to-${query.to}.csv`);
    return csv;
  });
}

function refuseOpenQuestions({ questions }: ImportReport): void {
  if (questions.length === 0) return;
  throw new Refusal(
    'sheet_ambiguous',
    howToAnswer(questions, (option) => `${option}=`),
    { fields: questions },
  );
}
