import { setImmediate } from 'node:timers/promises';
import type { Transaction } from '../db/database.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { followUp, type FollowUpNeeds } from './follow-ups.ts';
import { Ledger, type Reads } from './ledger.ts';

/**
 * One wish to change a task. `decide` may run twice, so it touches nothing but the ledger.
 * It returns a refusal instead of throwing it, which keeps what it wrote: a receipt, or late evidence.
 */
export type Change<Result> = Reads & { decide(ledger: Ledger): Result | Refusal };

/** The one way in which a task changes, whoever asks: agent, dispatcher or timer. */
export type Door = {
  /** Resolves once committed. Changes that wait at the same moment share the commit. */
  submit<Result>(change: Change<Result>): Promise<Result>;
  /** The same inside the caller's transaction, for work that writes more than the ledger holds. */
  within<Result>(tx: Transaction, changes: Change<Result>[]): Promise<(Result | Refusal)[]>;
};

type Waiting = { change: Change<unknown>; resolve(result: never): void; reject(error: unknown): void };

const LARGEST_BATCH = 200;

export function createDoor(needs: Needs<'db' | 'newId' | 'settings'> & FollowUpNeeds): Door {
  const waiting: Waiting[] = [];
  let draining = 0;

  async function within<Result>(tx: Transaction, changes: Change<Result>[]): Promise<(Result | Refusal)[]> {
    const ledger = await Ledger.open(tx, needs, changes);
    const results = changes.map((change) => change.decide(ledger));
    await ledger.save();
    await followUp(tx, ledger, needs);
    return results;
  }

  async function commit(batch: Waiting[]): Promise<void> {
    const changes = batch.map(({ change }) => change);
    let reachedDatabase = false;
    try {
      const results = await needs.db.write((tx) => {
        reachedDatabase = true;
        return within(tx, changes);
      });
      batch.forEach((each, index) => {
        const result = results[index];
        if (result instanceof Refusal) each.reject(result);
        else each.resolve(result as never);
      });
    } catch (error) {
      // One change must not fail its company. But nor should each wait in turn for a database that is down.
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

  return {
    within,
    submit: (change) =>
      new Promise((resolve, reject) => {
        waiting.push({ change, resolve, reject });
        if (draining < needs.db.parallelCommits) void drain();
      }),
  };
}
