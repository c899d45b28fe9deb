import type { Identifier } from '@field-agent/domain';
import { lockAgents } from '../agents/locks.ts';
import type { Reader, Transaction } from '../db/database.ts';
import { Refusal } from '../refusal.ts';
import type { UserRow } from './tables.ts';

export async function insertUser(
  tx: Transaction,
  user: Omit<UserRow, 'createdAt' | 'stateSince' | 'wasApproved' | 'inviteExpiresAt'>,
): Promise<UserRow> {
  const inserted = await tx.query
    .insertInto('users')
    .values({ ...user, createdAt: tx.now, stateSince: tx.now, wasApproved: user.state === 'approved' ? 1 : 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!inserted) throw new Refusal('account_exists');
  return inserted;
}

export function findUser(db: Reader, side: UserRow['side'], { kind, value }: Identifier): Promise<UserRow | undefined> {
  return db.query.selectFrom('users').selectAll().where(kind, '=', value).where('side', '=', side).executeTakeFirst();
}

export function mayLogIn(user: UserRow | undefined): user is UserRow & { state: 'pending' | 'approved' } {
  return user?.state === 'pending' || user?.state === 'approved';
}

/** An agent's own row is locked first, as the door does it. Codes and tokens come after both. */
export async function lockUser(tx: Transaction, id: string): Promise<UserRow | undefined> {
  await lockAgents(tx, [id]);
  return tx.lockRows(tx.query.selectFrom('users').selectAll().where('id', '=', id)).executeTakeFirst();
}

/** Every node then forgets what it remembers of this caller. */
export async function changeUser(tx: Transaction, id: string, change: Partial<UserRow>): Promise<void> {
  await tx.query
    .updateTable('users')
    .set({ ...change, ...(change.state && { stateSince: tx.now }) })
    .where('id', '=', id)
    .execute();
  tx.announce({ kind: 'access', userId: id });
}
