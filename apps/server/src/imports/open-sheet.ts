import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@field-agent/domain';
import { errorCode } from '../operator-error.ts';
import { Refusal } from '../refusal.ts';
import type { SheetFault } from './sheet/faults.ts';
import type { OrderBatch } from './sheet/read-order.ts';
import type { SheetRequest, SheetSummary } from './sheet/read-sheet.ts';

export type SheetReader = {
  summary(): Promise<SheetSummary>;
  /** Each batch comes with the number of orders read so far. The next one is read while the caller stores this one. */
  batches(orderCount: number, size: number): AsyncGenerator<OrderBatch & { done: number }>;
  close(): Promise<unknown>;
};

const TIME_TO_PARSE = 2 * MINUTE;

/** In MB. The more heap a thread may have, the longer its garbage stays, so it gets what its file may need. */
function heapFor(file: Uint8Array): number {
  return Math.min(1024, Math.max(256, (file.length / 1e6) * 40));
}

/** Reads a sheet in a thread of its own. */
export function openSheet(request: SheetRequest): SheetReader {
  const worker = new Worker(new URL('sheet-worker.ts', import.meta.url), {
    workerData: request,
    resourceLimits: { maxOldGenerationSizeMb: heapFor(request.bytes), maxYoungGenerationSizeMb: 8 },
  });
  const messages = on(worker, 'message', { close: ['exit'] });

  async function receive<Message>(): Promise<Message> {
    try {
      const { done, value } = await messages.next();
      if (!done) return value[0] as Message;
    } catch (error) {
      if (errorCode(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    }
    throw new Refusal('too_large', 'The sheet has too many cells to read. Split it into several files');
  }

  return {
    async summary() {
      const deadline = setTimeout(() => void worker.terminate(), TIME_TO_PARSE);
      const first = await receive<SheetSummary | Pick<SheetFault, 'code' | 'message'>>().finally(() =>
        clearTimeout(deadline),
      );
      if ('code' in first) throw new Refusal(first.code, first.message);
      return first;
    },
    async *batches(orderCount, size) {
      worker.postMessage(size);
      for (let to = size; to - size < orderCount; to += size) {
        const batch = await receive<OrderBatch>();
        worker.postMessage(size);
        yield { ...batch, done: Math.min(to, orderCount) };
      }
    },
    close: () => worker.terminate(),
  };
}
