import type { Statement } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { PaydayRow, StatementRow } from './tables.ts';

export function toStatement(row: StatementRow, { lastDay, closedAt }: Omit<PaydayRow, 'id'>): Statement {
  const totals = JSON.parse(row.totals) as Statement['totals'];
  return { id: row.id, lastDay, totals, closedAt: toIso(closedAt), paidAt: toIso(row.paidAt), version: row.version };
}

const selectBetween = prepared(({ query }, agentId: string, above: number, upTo: number) =>
  query
    .selectFrom('statements')
    .innerJoin('paydays', 'paydays.id', 'statements.paydayId')
    .selectAll('statements')
    .select(['lastDay', 'closedAt'])
    .where('agentId', '=', agentId)
    .where('version', '>', above)
    .where('version', '<=', upTo),
);

/** For a page of `GET /sync`. */
export async function statementsBetween(
  db: Reader,
  agentId: string,
  above: number,
  upTo: number,
): Promise<Statement[]> {
  const rows = await selectBetween(db, agentId, above, upTo);
  return rows.map((row) => toStatement(row, row));
}
