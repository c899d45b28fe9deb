import type { PayLine } from '@field-agent/domain';
import { primary, required, type SchemaTools } from '../db/schema.ts';

export type PayLineRow = Omit<PayLine, 'amount' | 'at'> & {
  agentId: string;
  amount: number;
  at: number;
  version: number;
};

export type PayTables = { payLines: PayLineRow };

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
    .execute();
  await schema.createIndex('payLinesByVersion').on('payLines').columns(['agentId', 'version']).execute();
  await schema.createIndex('payLinesByDate').on('payLines').columns(['agentId', 'date']).execute();
}
