import type { PayLine } from '@field-agent/domain';
import { type RawBuilder, sql } from 'kysely';
import { primary, required, type SchemaTools } from '../db/schema.ts';

export type PayLineRow = Omit<PayLine, 'amount' | 'at'> & {
  agentId: string;
  amount: number;
  at: number;
  version: number;
  paydayId: string | null;
};

export type PaydayRow = { id: string; lastDay: string; closedAt: number };

export type StatementRow = {
  id: string;
  paydayId: string;
  agentId: string;
  /** JSON. */
  totals: string;
  paidAt: number | null;
  version: number;
};

export type PayTables = { payLines: PayLineRow; paydays: PaydayRow; statements: StatementRow };

/** Spelt out, because a planner matches a partial index only against literal values. */
export const ENDED_WITHOUT_FEE: RawBuilder<boolean> = sql`status in ('failed', 'cancelled')`;

export async function createPayTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('payLines')
    .addColumn('id', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('taskId', key)
    .addColumn('serviceCode', 'text')
    .addColumn('amount', 'bigint', required)
    .addColumn('currency', key, required)
    .addColumn('date', key, required)
    .addColumn('at', 'bigint', required)
    .addColumn('reason', 'text')
    .addColumn('version', 'bigint', required)
    .addColumn('paydayId', key)
    .execute();
  await schema.createIndex('payLinesByVersion').on('payLines').columns(['agentId', 'version']).execute();
  await schema.createIndex('payLinesByDate').on('payLines').columns(['agentId', 'date']).execute();
  await schema.createIndex('payLinesByPayday').on('payLines').columns(['paydayId', 'agentId']).execute();
  await schema
    .createIndex('assignmentsWithoutFee')
    .on('assignments')
    .column('endedAt')
    .where(ENDED_WITHOUT_FEE)
    .execute();

  await schema
    .createTable('paydays')
    .addColumn('id', key, primary)
    .addColumn('lastDay', key, required)
    .addColumn('closedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('statements')
    .addColumn('id', key, primary)
    .addColumn('paydayId', key, required)
    .addColumn('agentId', key, required)
    .addColumn('totals', 'text', required)
    .addColumn('paidAt', 'bigint')
    .addColumn('version', 'bigint', required)
    .execute();
  await schema.createIndex('statementsByPayday').on('statements').column('paydayId').execute();
  await schema.createIndex('statementsByVersion').on('statements').columns(['agentId', 'version']).execute();
}
