import type { AgentEarnings, StoredPayLine } from '@field-agent/contract';
import { formatAmount, type Money } from '@field-agent/domain';
import type { SelectQueryBuilder } from 'kysely';
import { getAgent } from '../agents/queries.ts';
import type { Reader } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { invalidField } from '../refusal.ts';
import { agentNames } from '../tasks/office/view.ts';
import { toStoredPayLine } from './lines.ts';

type Days = { from: string; to: string };
type Lines = SelectQueryBuilder<Tables, 'payLines', object>;

/** Every figure that the office sees is this sum, of the same lines that the phone adds up. */
export async function sumByAgent(db: Reader, lines: Lines): Promise<AgentEarnings[]> {
  const sums = await lines
    .select((eb) => [
      'agentId',
      'currency',
      eb.fn.sum<number>('amount').as('units'),
      eb.fn.count<number>('taskId').as('fees'),
    ])
    .groupBy(['agentId', 'currency'])
    .orderBy('currency')
    .execute();
  const nameOf = await agentNames(db, sums);
  return [...Map.groupBy(sums, (sum) => sum.agentId)]
    .map(([agentId, own]) => ({
      agentId,
      agentName: nameOf(agentId),
      paidTasks: own.reduce((count, { fees }) => count + fees, 0),
      totals: own.map(({ currency, units }) => ({ currency, amount: formatAmount(units, currency) })),
    }))
    .sort(byAgentName);
}

const names = new Intl.Collator('en', { numeric: true });

export function byAgentName(a: { agentName: string }, b: { agentName: string }): number {
  return names.compare(a.agentName, b.agentName);
}

export async function earningsOfFleet(db: Reader, days: Days): Promise<AgentEarnings[]> {
  // Naming the agents lets the index by agent and date skip all other days.
  const agentIds = (await db.query.selectFrom('agents').select('id').execute()).map(({ id }) => id);
  return sumByAgent(db, linesOn(db, days).where(db.isAnyOf('agentId', agentIds)));
}

export async function earningsOfAgent(db: Reader, agentId: string, days: Days): Promise<Money[]> {
  await getAgent(db, agentId);
  const [earnings] = await sumByAgent(db, linesOn(db, days).where('agentId', '=', agentId));
  return earnings?.totals ?? [];
}

export async function payLinesOfAgent(db: Reader, agentId: string, days: Days): Promise<StoredPayLine[]> {
  await getAgent(db, agentId);
  const rows = await linesOn(db, days)
    .where('agentId', '=', agentId)
    .selectAll()
    .orderBy('date')
    .orderBy('at')
    .execute();
  return rows.map(toStoredPayLine);
}

function linesOn(db: Reader, { from, to }: Days): Lines {
  if (to < from) throw invalidField('to', 'must not be before from');
  return db.query.selectFrom('payLines').where('date', '>=', from).where('date', '<=', to);
}
