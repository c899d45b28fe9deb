import { MINUTE } from '@field-agent/domain';
import { Refusal } from '../refusal.ts';
import { startWorker, WorkerEnded } from '../workers/start.ts';
import type { SheetFault } from './sheet/faults.ts';
import type { OrderBatch } from './sheet/read-order.ts';
import type { SheetRequest, SheetSummary } from './sheet/read-sheet.ts';

export type SheetReader = AsyncDisposable & {
  summary(): Promise<SheetSummary>;
  /** Each batch comes with the number of orders read so far. The next one is read while the caller stores this one. */
  batches(orderCount: number, size: number): AsyncGenerator<OrderBatch & { done: number }>;
};

const TIME_TO_PARSE = 2 * MINUTE;

/** In MB. A small file that asks for more than its share is refused before it crowds a small machine. */
function heapFor(file: Uint8Array): number {
  return Math.round(Math.min(1024, Math.max(256, (file.length / 1e6) * 40)));
}

/** Reads a sheet in a process of its own. Hold it with `await using`. */
export async function openSheet(request: SheetRequest): Promise<SheetReader> {
  const worker = await startWorker(new URL('sheet-worker.ts', import.meta.url), request, heapFor(request.bytes));
  let tookTooLong = false;

  async function receive<Message>(): Promise<Message> {
    try {
      return await worker.receive<Message>();
    } catch (error) {
      if (!(error instanceof WorkerEnded && (error.ranOutOfHeap || tookTooLong))) throw error;
      throw new Refusal('too_large', 'The sheet has too many cells to read. Split it into several files');
    }
  }

  return {
    async summary() {
      const deadline = setTimeout(() => {
        tookTooLong = true;
        worker.kill();
      }, TIME_TO_PARSE);
      const first = await receive<SheetSummary | Pick<SheetFault, 'code' | 'message'>>().finally(() =>
        clearTimeout(deadline),
      );
      if ('code' in first) throw new Refusal(first.code, first.message);
      return first;
    },
    async *batches(orderCount, size) {
      worker.send(size);
      for (let to = size; to - size < orderCount; to += size) {
        const batch = await receive<OrderBatch>();
        worker.send(size);
        yield { ...batch, done: Math.min(to, orderCount) };
      }
    },
    [Symbol.asyncDispose]: () => worker[Symbol.asyncDispose](),
  };
}
