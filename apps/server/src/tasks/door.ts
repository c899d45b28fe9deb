import type { Transaction } from '../db/database.ts';
import { sharingCommits } from '../db/shared-commits.ts';
import type { Refusal } from '../refusal.ts';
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

export function createDoor(needs: Needs<'db' | 'newId' | 'settings'> & FollowUpNeeds): Door {
  async function within<Result>(tx: Transaction, changes: Change<Result>[]): Promise<(Result | Refusal)[]> {
    const ledger = await Ledger.open(tx, needs, changes);
    const results = changes.map((change) => change.decide(ledger));
    await ledger.save();
    await followUp(tx, ledger, needs);
    return results;
  }

  const submit = sharingCommits<Change<unknown>, unknown>(needs.db, needs.db.parallelCommits, within);
  return { within, submit: submit as Door['submit'] };
}
