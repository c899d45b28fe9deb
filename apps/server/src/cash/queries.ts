import type { CashEntry, CashHolder, ReplyOf } from '@field-agent/contract';
import { formatAmount, toIso } from '@field-agent/domain';
import { getAgent } from '../agents/queries.ts';
import type { Reader } from '../db/database.ts';
import { type Paging, readNumberCursor, readPage } from '../http/paging.ts';
import { byAgentName } from '../pay/earnings.ts';
import { agentNames } from '../tasks/office/view.ts';
import type { CashEntryRow } from './tables.ts';

export function toCashEntry({ agentId: _agentId, ...row }: CashEntryRow): CashEntry {
  const { amount, balance, currency, at } = row;
  return { ...row, amount: formatAmount(amount, currency), balance: formatAmount(balance, currency), at: toIso(at) };
}

export async function listCashHolders(db: Reader, { withSettled = false } = {}): Promise<CashHolder[]> {
  const all = db.query.selectFrom('cashBalances').selectAll().orderBy('currency');
  const rows = await (withSettled ? all : all.where('amount', '!=', 0)).execute();
  const nameOf = await agentNames(db, rows);
  return [...Map.groupBy(rows, ({ agentId }) => agentId)]
    .map(([agentId, own]) => ({
      agentId,
      agentName: nameOf(agentId),
      totals: own.map(({ currency, amount }) => ({ currency, amount: formatAmount(amount, currency) })),
    }))
    .sort(byAgentName);
}

export async function listCashEntries(
  db: Reader,
  agentId: string,
  paging: Paging,
): Promise<ReplyOf<'GET /office/agents/{id}/cash'>> {
  await getAgent(db, agentId);
  const newestFirst = db.query
    .selectFrom('cashEntries')
    .selectAll()
    .where('agentId', '=', agentId)
    .where('version', '<', readNumberCursor(paging))
    .orderBy('version', 'desc');
  const { rows, next } = await readPage(newestFirst, paging, ({ version }) => version);
  return { entries: rows.map(toCashEntry), next };
}

/** For a page of `GET /sync`. */
export async function cashBetween(db: Reader, agentId: string, above: number, upTo: number): Promise<CashEntry[]> {
  const own = db.query.selectFrom('cashEntries').selectAll().where('agentId', '=', agentId);
  return (await own.where('version', '>', above).where('version', '<=', upTo).execute()).map(toCashEntry);
}
