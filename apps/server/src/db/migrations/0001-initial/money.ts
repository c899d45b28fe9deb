import { sql } from 'kysely';
import { primary, required, type SchemaTools } from '../../schema.ts';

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
    .column('updatedAt')
    .where(sql<boolean>`status in ('failed', 'cancelled')`)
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
