import type { AgentEarnings, BodyOf, Payday, ReplyOf } from '@field-agent/contract';
import { localDate, toIso } from '@field-agent/domain';
import { lockAgents, nextVersion, saveAgents } from '../agents/locks.ts';
import { listCashHolders } from '../cash/queries.ts';
import type { Reader, Transaction } from '../db/database.ts';
import { invalidField, notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { agentNames } from '../tasks/office/view.ts';
import { byAgentName, sumByAgent } from './earnings.ts';
import { toStatement } from './statements.ts';

export function unclaimedEarnings(db: Reader, lastDay: string): Promise<AgentEarnings[]> {
  return sumByAgent(db, db.query.selectFrom('payLines').where('paydayId', 'is', null).where('date', '<=', lastDay));
}

export function closePayday(
  { db, newId, settings }: Needs<'db' | 'newId' | 'settings'>,
  lastDay: string,
): Promise<Payday> {
  return db.write(async (tx) => {
    if (lastDay > localDate(tx.now, settings.current.timeZone))
      throw invalidField('lastDay', 'must not be in the future');
    const paydayId = newId();
    const agentIds = (await unclaimedEarnings(tx, lastDay)).map(({ agentId }) => agentId);
    const versions = await takeVersions(tx, agentIds);
    await tx.query
      .updateTable('payLines')
      .set({ paydayId })
      .where('paydayId', 'is', null)
      .where('date', '<=', lastDay)
      .where(tx.isAnyOf('agentId', agentIds))
      .execute();
    // Summed from what was claimed, since another payday or a new fee may have come between.
    const claimed = await sumByAgent(tx, tx.query.selectFrom('payLines').where('paydayId', '=', paydayId));
    if (claimed.length === 0)
      throw new Refusal('nothing_to_pay', `Everything up to ${lastDay} is on a statement already`);

    await tx.insertRows('paydays', [{ id: paydayId, lastDay, closedAt: tx.now }]);
    await tx.insertRows(
      'statements',
      claimed.map(({ agentId, totals }) => ({
        id: newId(),
        paydayId,
        agentId,
        totals: JSON.stringify(totals),
        paidAt: null,
        version: versions(agentId),
      })),
    );
    return getPayday(tx, paydayId);
  });
}

export function markPaid(
  { db }: Needs<'db'>,
  paydayId: string,
  { paid, agentId }: BodyOf<'POST /office/paydays/{id}/paid'>,
): Promise<Payday> {
  return db.write(async (tx) => {
    const named = (await getPayday(tx, paydayId)).statements.filter(
      (statement) => !agentId || statement.agentId === agentId,
    );
    if (named.length === 0) throw notFound('statement');
    const changing = named.filter(({ paidAt }) => (paidAt !== null) !== paid);
    const versions = await takeVersions(
      tx,
      changing.map((statement) => statement.agentId),
    );
    await tx.updateRows(
      'statements',
      changing.map((statement) => ({
        id: statement.id,
        paidAt: paid ? tx.now : null,
        version: versions(statement.agentId),
      })),
    );
    return getPayday(tx, paydayId);
  });
}

/** Locks the agents, and gives each the version for one changed statement. */
async function takeVersions(tx: Transaction, agentIds: string[]): Promise<(agentId: string) => number> {
  const agents = [...(await lockAgents(tx, agentIds)).values()];
  const versions = new Map(agents.map((agent) => [agent.id, nextVersion(agent)]));
  await saveAgents(tx, agents);
  for (const agentId of agentIds) tx.announce({ kind: 'agent', agentId });
  for (const topic of ['pay', 'paydays'] as const) tx.announce({ kind: 'office', topic, id: '' });
  return (agentId) => versions.get(agentId) ?? 0;
}

export async function listPaydays(db: Reader): Promise<ReplyOf<'GET /office/paydays'>> {
  const rows = await db.query.selectFrom('paydays').selectAll().orderBy('id', 'desc').execute();
  return { paydays: rows.map((row) => ({ ...row, closedAt: toIso(row.closedAt) })) };
}

export async function getPayday(db: Reader, id: string): Promise<Payday> {
  const payday = await db.query.selectFrom('paydays').selectAll().where('id', '=', id).executeTakeFirst();
  if (!payday) throw notFound('payday');
  const rows = await db.query.selectFrom('statements').selectAll().where('paydayId', '=', id).execute();
  const nameOf = await agentNames(db, rows);
  const statements = rows.map((row) => ({
    ...toStatement(row, payday),
    agentId: row.agentId,
    agentName: nameOf(row.agentId),
  }));
  return {
    ...payday,
    closedAt: toIso(payday.closedAt),
    statements: statements.sort(byAgentName),
    cashHeld: await listCashHolders(db),
  };
}
