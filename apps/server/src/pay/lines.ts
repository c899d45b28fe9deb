import type { BodyOf, StoredPayLine } from '@field-agent/contract';
import { formatAmount, localDate, minorUnits, type PayLine, toIso } from '@field-agent/domain';
import { lockAgent, type LockedAgent, nextVersion, saveAgents } from '../agents/locks.ts';
import type { Transaction } from '../db/database.ts';
import { readAmount } from '../http/typed-values.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { PayLineRow } from './tables.ts';

export function toPayLineRow(line: PayLine, agent: LockedAgent): PayLineRow {
  const version = nextVersion(agent);
  return { ...line, agentId: agent.id, amount: minorUnits(line), at: Date.parse(line.at), version, paydayId: null };
}

export function toStoredPayLine({ agentId: _agentId, paydayId: _paydayId, ...row }: PayLineRow): StoredPayLine {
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

export function addAdjustment(
  { db, settings, newId }: Needs<'db' | 'settings' | 'newId'>,
  agentId: string,
  {
    amount,
    currency = settings.current.currency,
    reason,
    date,
    actionId,
  }: BodyOf<'POST /office/agents/{id}/adjustments'>,
): Promise<StoredPayLine> {
  if (readAmount('amount', amount.replace('-', ''), currency) === 0) throw invalidField('amount', 'must not be zero');
  return db.write(async (tx) => {
    const agent = await lockAgent(tx, agentId);
    const line: PayLine = {
      id: `adjustment:${agentId}:${actionId ?? newId()}`,
      kind: 'adjustment',
      taskId: null,
      serviceCode: null,
      amount,
      currency,
      date: date ?? localDate(tx.now, agent.timeZone),
      at: toIso(tx.now),
      reason: reason.trim(),
    };
    const row = toPayLineRow(line, agent);
    await insertPayLines(tx, [row]);
    await saveAgents(tx, [agent]);
    tx.announce({ kind: 'agent', agentId });
    const stored = await getPayLine(tx, line.id);
    if (minorUnits(stored) !== row.amount || stored.reason !== line.reason) throw new Refusal('action_id_reused');
    return stored;
  });
}

export async function getPayLine(tx: Transaction, id: string): Promise<StoredPayLine> {
  return toStoredPayLine(
    await tx.query.selectFrom('payLines').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );
}
