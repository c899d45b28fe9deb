import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../refusal.ts';
import type { Database, Transaction } from './database.ts';

const LARGEST_BATCH = 200;

/** Gives a result for each wish, in their order. It may run again for the same wishes, one by one. */
type Work<Wish, Result> = (tx: Transaction, wishes: Wish[]) => Promise<(Result | Refusal)[]>;

type Waiting<Wish, Result> = { wish: Wish; resolve(result: Result): void; reject(error: unknown): void };

/** Wishes that wait at the same moment share a transaction, of which `atOnce` run. A lone one waits for no company. */
export function sharingCommits<Wish, Result>(
  db: Database,
  atOnce: number,
  work: Work<Wish, Result>,
): (wish: Wish) => Promise<Result> {
  const waiting: Waiting<Wish, Result>[] = [];
  let draining = 0;

  async function commit(batch: Waiting<Wish, Result>[]): Promise<void> {
    const wishes = batch.map(({ wish }) => wish);
    let reachedDatabase = false;
    try {
      const results = await db.write((tx) => {
        reachedDatabase = true;
        return work(tx, wishes);
      });
      batch.forEach((each, index) => {
        const result = results[index];
        if (result instanceof Refusal) each.reject(result);
        else each.resolve(result as Result);
      });
    } catch (error) {
      // One wish must not fail its company. But nor should each wait in turn for a database that is down.
      if (batch.length === 1 || !reachedDatabase) for (const each of batch) each.reject(error);
      else for (const each of batch) await commit([each]);
    }
  }

  async function drain(): Promise<void> {
    draining++;
    while (waiting.length > 0) {
      // Lets in the requests that have already arrived, and waits for no others.
      await setImmediate();
      if (waiting.length > 0) await commit(waiting.splice(0, LARGEST_BATCH));
    }
    draining--;
  }

  return (wish) =>
    new Promise((resolve, reject) => {
      waiting.push({ wish, resolve, reject });
      if (draining < atOnce) void drain();
    });
}
