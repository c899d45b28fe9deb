import { fork, type Serializable } from 'node:child_process';
import { on, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { FEW_ARENAS, HEAP_FLAGS } from '../heap.ts';

/** Hold it with `await using`. */
export type Worker = AsyncDisposable & {
  send(message: Serializable): void;
  receive<Message>(): Promise<Message>;
  kill(): void;
};

/** A worker ended while a message was awaited. The text has what it wrote to standard error. */
export class WorkerEnded extends Error {
  readonly ranOutOfHeap: boolean;

  constructor(ending: string, lastWords: string) {
    super(`A worker process ended (${ending}). ${lastWords}`.trim());
    this.ranOutOfHeap = lastWords.includes('JavaScript heap out of memory');
  }
}

/** Runs a `*-worker.ts` file on an order. In a process, since a thread's native crash would end the server too. */
export async function startWorker(file: URL, order: Serializable, heapMegabytes = 1024): Promise<Worker> {
  const child = fork(file, {
    execArgv: [...HEAP_FLAGS, `--max-old-space-size=${heapMegabytes}`],
    // Under `node --watch` the child's loader would send messages of its own, which would pass for answers.
    env: { ...FEW_ARENAS, ...process.env, WATCH_REPORT_DEPENDENCIES: undefined },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  await once(child, 'spawn');
  const messages = on(child, 'message', { close: ['close'] });
  const lastWords = child.stderr ? text(child.stderr) : '';
  const closed = new Promise((resolve) => child.once('close', resolve));

  const worker: Worker = {
    // A message to a worker that has ended is lost, and the next `receive` says why.
    send: (message) => void child.send(message, () => {}),
    async receive<Message>() {
      const { done, value } = await messages.next();
      if (done) throw new WorkerEnded(child.signalCode ?? `exit code ${child.exitCode}`, await lastWords);
      return value[0] as Message;
    },
    kill: () => void child.kill('SIGKILL'),
    async [Symbol.asyncDispose]() {
      worker.kill();
      await closed;
    },
  };
  worker.send(order);
  return worker;
}

/** For a worker that has one thing to say. */
export async function askWorker<Answer>(file: URL, order: Serializable): Promise<Answer> {
  await using worker = await startWorker(file, order);
  return await worker.receive<Answer>();
}
