// A backup reads every row. In a thread of its own it holds up no request, and its memory goes back afterwards.
import { parentPort, workerData } from 'node:worker_threads';
import { errorMessage } from '../operator-error.ts';
import { backUp, type BackupOrder } from './back-up.ts';

const stopping = new AbortController();
parentPort?.once('message', () => stopping.abort()).unref();
await backUp(workerData as BackupOrder, stopping.signal).catch((error: unknown) => {
  // SQLite's own errors would lose their message on the way out of the thread.
  throw new Error(errorMessage(error));
});
