// A large sheet takes seconds to parse, and its memory goes back with this thread.
import { parentPort, workerData } from 'node:worker_threads';
import { SheetFault } from './sheet/faults.ts';
import { readSheet, type SheetRequest } from './sheet/read-sheet.ts';

try {
  const sheet = await readSheet(workerData as SheetRequest);
  parentPort?.on('message', (count: number) => parentPort?.postMessage(sheet.nextOrders(count)));
  parentPort?.postMessage(sheet.summary);
} catch (error) {
  if (!(error instanceof SheetFault)) throw error;
  parentPort?.postMessage({ code: error.code, message: error.message });
}
