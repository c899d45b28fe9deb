import type { LateEvidence, OfficeTask, ProblemCode, Receipt, Task, TaskDetails } from '@field-agent/contract';
import type { TaskStatus } from '@field-agent/domain';
import { sql } from 'kysely';
import { type Flag, primary, required, type SchemaTools } from '../db/schema.ts';

export type DetailColumns = Omit<
  TaskDetails,
  'scheduledStart' | 'scheduledEnd' | 'readyAt' | 'fee' | 'cashToCollect' | 'cashCurrency' | 'barcodes'
> & {
  cashToCollect: number | null;
  cashCurrency: string | null;
  /** JSON. */
  barcodes: string | null;
  teamId: string | null;
  scheduledStart: number;
  scheduledEnd: number;
  readyAt: number | null;
  fee: number;
  customerEmail: string;
  /** The name's `nameKey`. */
  customerKey: string;
  /** The office's own deadline for answering a scheduled task. */
  requestExpiresAt: number | null;
};

/** What changes as a task is offered and worked. */
export type TaskState = {
  id: string;
  status: OfficeTask['status'];
  /** Of the current assignment, or of the one that ended the task. */
  agentId: string | null;
  assignmentId: string | null;
  updatedAt: number;
  endedAt: number | null;
};

export type TaskRow = TaskState &
  DetailColumns & {
    serviceCode: string;
    externalId: string | null;
    kind: Task['kind'];
    /** JSON. Set by the first handover. */
    firstPickup: string | null;
    pin: string | null;
    /** JSON. */
    wrongPins: string | null;
    nobodyFoundAt: number | null;
    /** Agents who only missed a request up to this time may be asked again. */
    missesForgivenAt: number;
    dispatchReason: string;
    /** JSON. */
    cancellation: string | null;
    /** It failed, and nobody has retried or dismissed it yet. */
    failureOpen: Flag;
    retryOfId: string | null;
    retriedAsId: string | null;
    erasedAt: number | null;
    revision: number;
    createdAt: number;
  };

export type AssignmentRow = {
  id: string;
  taskId: string;
  agentId: string;
  status: TaskStatus;
  endedAt: number | null;
  endReason: Task['endReason'];
  version: number;
  /** The `Task` that the agent sees, as JSON: the details as they were offered or edited, the events and the proof. */
  task: string;
};

export type ReceiptRow = {
  /** The agent's id and the action's, so one agent's ids say nothing about another's. */
  id: string;
  bodyHash: string;
  outcome: Receipt['outcome'];
  code: ProblemCode | null;
  detail: string | null;
  createdAt: number;
};

export type LateEvidenceRow = {
  id: string;
  /** After a restore, these two may name what the server no longer has. */
  taskId: string;
  assignmentId: string;
  agentId: string;
  /** The refused `Action`, as JSON. */
  action: string;
  resolution: LateEvidence['resolution'];
};

export type TaskTables = {
  tasks: TaskRow;
  assignments: AssignmentRow;
  receipts: ReceiptRow;
  lateEvidence: LateEvidenceRow;
  /** By the `actionId` of the request that made the task. */
  taskCreations: { id: string; bodyHash: string; taskId: string };
  counters: { name: string; value: number };
};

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
    .addColumn('serviceCode', key, (column) => column.notNull().unique())
    .addColumn('externalId', key, (column) => column.unique())
    .addColumn('kind', 'text', required)
    .addColumn('templateId', key)
    .addColumn('customerName', 'text', required)
    .addColumn('customerKey', key, required)
    .addColumn('customerPhone', 'text', required)
    .addColumn('customerEmail', 'text', required)
    .addColumn('customerAddress', 'text', required)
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
    .execute();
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
