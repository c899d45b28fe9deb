import type { CashEntry } from '@field-agent/contract';
import { primary, required, type SchemaTools } from '../db/schema.ts';

export type CashEntryRow = Omit<CashEntry, 'amount' | 'balance' | 'at'> & {
  agentId: string;
  amount: number;
  balance: number;
  at: number;
};

export type CashTables = {
  cashEntries: CashEntryRow;
  cashBalances: { agentId: string; currency: string; amount: number };
};

export async function createCashTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('cashEntries')
    .addColumn('id', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('amount', 'bigint', required)
    .addColumn('currency', key, required)
    .addColumn('balance', 'bigint', required)
    .addColumn('taskId', key)
    .addColumn('serviceCode', 'text')
    .addColumn('byName', 'text')
    .addColumn('note', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await schema.createIndex('cashByVersion').on('cashEntries').columns(['agentId', 'version']).execute();
  await schema.createIndex('cashByTask').on('cashEntries').columns(['taskId', 'agentId']).execute();
  await schema
    .createTable('cashBalances')
    .addColumn('agentId', key, required)
    .addColumn('currency', key, required)
    .addColumn('amount', 'bigint', required)
    .addPrimaryKeyConstraint('balancesByAgent', ['agentId', 'currency'])
    .execute();
}
