import type { LateEvidence, OfficeTask, ProblemCode, Receipt, Task, TaskDetails } from '@field-agent/contract';
import type { TaskStatus } from '@field-agent/domain';
import type { Flag } from '../db/schema.ts';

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
  /** The `addressKey` of the customer's address. */
  addressKey: string;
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
    /** The code's `nameKey`. */
    serviceKey: string;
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
    /** Its cash is what the attempt before it left unpaid, and no amount of the office's own. */
    cashFollows: Flag;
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
  updatedAt: number;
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
  receivedAt: number;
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
