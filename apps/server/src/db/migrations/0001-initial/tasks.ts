import { sql } from 'kysely';
import { primary, required, type SchemaTools } from '../../schema.ts';

export async function createTaskTables({ schema, key }: SchemaTools): Promise<void> {
  const isOpen = sql<boolean>`"endedAt" is null`;
  await schema
    .createTable('tasks')
    .addColumn('id', key, primary)
    .addColumn('status', 'text', required)
    .addColumn('agentId', key)
    .addColumn('assignmentId', key)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('serviceCode', 'text', required)
    .addColumn('serviceKey', key, (column) => column.notNull().unique())
    .addColumn('externalId', key, (column) => column.unique())
    .addColumn('kind', 'text', required)
    .addColumn('templateId', key)
    .addColumn('customerName', 'text', required)
    .addColumn('customerKey', key, required)
    .addColumn('customerPhone', 'text', required)
    .addColumn('customerEmail', 'text', required)
    .addColumn('customerAddress', 'text', required)
    .addColumn('addressKey', key, required)
    .addColumn('dropLat', 'double precision')
    .addColumn('dropLng', 'double precision')
    .addColumn('merchantName', 'text', required)
    .addColumn('merchantPhone', 'text', required)
    .addColumn('pickupAddress', 'text', required)
    .addColumn('pickupLat', 'double precision')
    .addColumn('pickupLng', 'double precision')
    .addColumn('scheduledStart', 'bigint', required)
    .addColumn('scheduledEnd', 'bigint', required)
    .addColumn('readyAt', 'bigint')
    .addColumn('fee', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('dispatchNotes', 'text', required)
    .addColumn('requestExpiresAt', 'bigint')
    .addColumn('firstPickup', 'text')
    .addColumn('cashToCollect', 'bigint')
    .addColumn('cashCurrency', 'text')
    .addColumn('cashFollows', 'integer', required)
    .addColumn('barcodes', 'text')
    .addColumn('teamId', key)
    .addColumn('pin', 'text')
    .addColumn('wrongPins', 'text')
    .addColumn('nobodyFoundAt', 'bigint')
    .addColumn('missesForgivenAt', 'bigint', required)
    .addColumn('dispatchReason', 'text', required)
    .addColumn('cancellation', 'text')
    .addColumn('failureOpen', 'integer', required)
    .addColumn('retryOfId', key)
    .addColumn('retriedAsId', key)
    .addColumn('erasedAt', 'bigint')
    .addColumn('revision', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('openTasks').on('tasks').columns(['kind', 'agentId']).where(isOpen).execute();
  // Partial, so that no query for open tasks is tempted away from the index above.
  await schema.createIndex('tasksByEnd').on('tasks').column('endedAt').where('endedAt', 'is not', null).execute();
  await schema.createIndex('openFailures').on('tasks').column('failureOpen').where('failureOpen', '=', 1).execute();

  await schema
    .createTable('assignments')
    .addColumn('id', key, primary)
    .addColumn('taskId', key, required)
    .addColumn('agentId', key, required)
    .addColumn('status', 'text', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('endReason', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .addColumn('task', 'text', required)
    .execute();
  await schema.createIndex('assignmentsByTask').on('assignments').column('taskId').execute();
  await schema.createIndex('assignmentsByVersion').on('assignments').columns(['agentId', 'version']).execute();
  await schema.createIndex('openAssignments').on('assignments').column('agentId').where(isOpen).execute();

  await schema
    .createTable('receipts')
    .addColumn('id', key, primary)
    .addColumn('bodyHash', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('code', 'text')
    .addColumn('detail', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('lateEvidence')
    .addColumn('id', key, primary)
    .addColumn('taskId', key, required)
    .addColumn('assignmentId', key, required)
    .addColumn('agentId', key, required)
    .addColumn('action', 'text', required)
    .addColumn('resolution', 'text')
    .addColumn('receivedAt', 'bigint', required)
    .execute();
  await schema.createIndex('lateEvidenceByTime').on('lateEvidence').column('receivedAt').execute();
  await schema.createIndex('lateEvidenceByTask').on('lateEvidence').column('taskId').execute();
  await schema
    .createIndex('unresolvedLateEvidence')
    .on('lateEvidence')
    .column('id')
    .where(sql<boolean>`"resolution" is null`)
    .execute();

  await schema
    .createTable('taskCreations')
    .addColumn('id', key, primary)
    .addColumn('bodyHash', 'text', required)
    .addColumn('taskId', key, required)
    .execute();
  await schema.createTable('counters').addColumn('name', key, primary).addColumn('value', 'bigint', required).execute();
}

export async function createUploadTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('uploads')
    .addColumn('key', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('contentType', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('uploadsByAgent').on('uploads').columns(['agentId', 'createdAt']).execute();
}

export async function createPrivacyTables({ schema, key }: SchemaTools): Promise<void> {
  await schema.createTable('proofFiles').addColumn('taskId', key, required).addColumn('key', key, required).execute();
  await schema.createIndex('proofFilesByTask').on('proofFiles').column('taskId').execute();
  await schema.createIndex('proofFilesByKey').on('proofFiles').column('key').execute();

  await schema.createIndex('tasksByCustomerName').on('tasks').column('customerKey').execute();
  await schema.createIndex('tasksByAddress').on('tasks').column('addressKey').execute();
  await schema.createIndex('tasksByCustomerPhone').on('tasks').column('customerPhone').execute();
  await schema.createIndex('tasksByCustomerEmail').on('tasks').column('customerEmail').execute();
  const isKept = sql<boolean>`"endedAt" is not null and "erasedAt" is null`;
  await schema.createIndex('tasksToErase').on('tasks').columns(['erasedAt', 'endedAt']).where(isKept).execute();
}

export async function createPlaceTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('merchants')
    .addColumn('id', key, primary)
    .addColumn('name', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .execute();

  await schema
    .createTable('addressPins')
    .addColumn('key', key, primary)
    .addColumn('address', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('savedAt', 'bigint', required)
    .addColumn('formerTaskId', key)
    .execute();
  await schema.createIndex('pinsByFormerTask').on('addressPins').column('formerTaskId').execute();
}

export async function createImportTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('importedOrders')
    .addColumn('key', key, primary)
    .addColumn('taskId', key, required)
    .addColumn('addressHash', 'text', required)
    .execute();

  await schema
    .createTable('importMappings')
    .addColumn('signature', key, primary)
    .addColumn('fields', 'text', required)
    .addColumn('savedAt', 'bigint', required)
    .execute();

  await schema
    .createTable('importProgress')
    .addColumn('id', key, primary)
    .addColumn('done', 'integer', required)
    .addColumn('total', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();

  // For exports. Open tasks have an index of their own.
  await schema
    .createIndex('endedTasksByStart')
    .on('tasks')
    .columns(['scheduledStart', 'id', 'endedAt'])
    .where('endedAt', 'is not', null)
    .execute();
}

export async function createTrackingTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('trackingLinks')
    .addColumn('taskId', key, primary)
    .addColumn('token', key, (column) => column.notNull().unique())
    .addColumn('sentAt', 'bigint')
    .execute();
}
