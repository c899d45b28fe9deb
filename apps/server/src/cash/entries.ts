import type { BodyOf, CashEntry } from '@field-agent/contract';
import { minorUnits } from '@field-agent/domain';
import { lockAgent, type LockedAgent, nextVersion, saveAgents } from '../agents/locks.ts';
import type { Transaction } from '../db/database.ts';
import { readAmount } from '../http/typed-values.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { toCashEntry } from './queries.ts';
import type { CashEntryRow } from './tables.ts';

export async function addCashEntry(
  tx: Transaction,
  agent: LockedAgent,
  entry: Omit<CashEntryRow, 'agentId' | 'balance' | 'version'>,
): Promise<CashEntryRow> {
  const { currency, amount } = entry;
  const held = await tx.query
    .insertInto('cashBalances')
    .values({ agentId: agent.id, currency, amount })
    .onConflict((conflict) =>
      conflict
        .columns(['agentId', 'currency'])
        .doUpdateSet((eb) => ({ amount: eb('cashBalances.amount', '+', amount) })),
    )
    .returning('amount')
    .executeTakeFirstOrThrow();
  const row = { ...entry, agentId: agent.id, balance: held.amount, version: nextVersion(agent) };
  await tx.insertRows('cashEntries', [row]);
  await saveAgents(tx, [agent]);
  tx.announce({ kind: 'agent', agentId: agent.id });
  tx.announce({ kind: 'office', topic: 'cash', id: agent.id });
  return row;
}

/** It may be more than the balance, since the agent's phone may not have sent its last doors yet. */
export function recordHandIn(
  { db, settings, newId }: Needs<'db' | 'settings' | 'newId'>,
  agentId: string,
  { amount, currency = settings.current.currency, note, actionId = newId() }: BodyOf<'POST /office/agents/{id}/cash'>,
  byName: string,
): Promise<CashEntry> {
  if (readAmount('amount', amount.replace('-', ''), currency) === 0) throw invalidField('amount', 'must not be zero');
  const handIn = { id: `hand-in:${agentId}:${actionId}`, amount: -minorUnits({ amount, currency }), currency };
  return db.write(async (tx) => {
    const agent = await lockAgent(tx, agentId);
    const known = await tx.query.selectFrom('cashEntries').selectAll().where('id', '=', handIn.id).executeTakeFirst();
    if (known && (known.amount !== handIn.amount || known.currency !== currency)) throw new Refusal('action_id_reused');
    const details = {
      kind: 'handed_in',
      taskId: null,
      serviceCode: null,
      byName,
      note: note?.trim() ?? '',
      at: tx.now,
    } as const;
    return toCashEntry(known ?? (await addCashEntry(tx, agent, { ...handIn, ...details })));
  });
}
