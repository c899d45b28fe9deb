import type { StoredPayLine } from '@field-agent/contract';
import { formatAmount, minorUnits, type Money, type PayLine, toIso } from '@field-agent/domain';
import { type LockedAgent, nextVersion } from '../agents/locks.ts';
import { getAgent } from '../agents/queries.ts';
import type { Transaction } from '../db/database.ts';
import { invalidField } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { PayLineRow } from './tables.ts';

export function toPayLineRow(line: PayLine, agent: LockedAgent): PayLineRow {
  return { ...line, agentId: agent.id, amount: minorUnits(line), at: Date.parse(line.at), version: nextVersion(agent) };
}

export function toStoredPayLine(row: PayLineRow): StoredPayLine {
  return { ...row, amount: formatAmount(row.amount, row.currency), at: toIso(row.at) };
}

/** A fee that was paid already stays as it is. */
export async function insertPayLines(tx: Transaction, rows: PayLineRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.query
    .insertInto('payLines')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const { agentId } of rows) tx.announce({ kind: 'office', topic: 'pay', id: agentId });
}

export async function sumEarnings(
  { db }: Needs<'db'>,
  agentId: string,
  days: { from: string; to: string },
): Promise<Money[]> {
  if (days.to < days.from) throw invalidField('to', 'must not be before from');
  await getAgent(db, agentId);
  const totals = await db.query
    .selectFrom('payLines')
    .select((eb) => ['currency', eb.fn.sum<number>('amount').as('units')])
    .where('agentId', '=', agentId)
    .where('date', '>=', days.from)
    .where('date', '<=', days.to)
    .groupBy('currency')
    .orderBy('currency')
    .execute();
  return totals.map(({ currency, units }) => ({ currency, amount: formatAmount(units, currency) }));
}
