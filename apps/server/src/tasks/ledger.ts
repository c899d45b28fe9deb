import type { Settings, Task } from '@field-agent/contract';
import type { StatusEvent } from '@field-agent/domain';
import { agentsUpdate, announceAgent, lockAgents, type LockedAgent, nextVersion } from '../agents/locks.ts';
import type { CashEntryRow } from '../cash/tables.ts';
import { collectedFor, lessCollected } from '../cash/unpaid.ts';
import type { Transaction } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { insertPayLines } from '../pay/lines.ts';
import type { PayLineRow } from '../pay/tables.ts';
import type { Needs } from '../services.ts';
import { findUploads, type UploadOwners } from '../uploads/queries.ts';
import { assignmentsOf } from './assignments.ts';
import { findReceipts } from './receipts.ts';
import type { AssignmentRow, LateEvidenceRow, ReceiptRow, TaskRow, TaskState } from './tables.ts';

/** What a change needs loaded besides its task, that task's assignments and its present agent. */
export type Reads = { taskId: string; agentId?: string; receiptIds?: string[]; uploadKeys?: string[] };

export type Happening = { task: TaskRow } & (
  | { kind: 'created' | 'cancelled' }
  | { kind: 'offered' | 'set_unavailable'; assignment: Task }
  | { kind: 'stepped'; assignment: Task; event: StatusEvent }
  | { kind: 'edited'; assignment: Task | undefined; edits: Task['edits'] }
);

type Loaded = {
  tasks: Map<string, TaskRow>;
  assignments: Map<string, Task[]>;
  agents: Map<string, LockedAgent>;
  receipts: Map<string, ReceiptRow>;
  uploads: UploadOwners;
  cash: CashEntryRow[];
};

const lockTasks = prepared((tx: Transaction, ids: string[]) =>
  tx.lockRows(tx.query.selectFrom('tasks').selectAll().where(tx.isAnyOf('id', ids)).orderBy('id')),
);

/** The rows that one transaction holds. Changes decide in memory, each seeing the one before, and are saved together. */
export class Ledger {
  readonly now: number;
  readonly settings: Settings;
  readonly newId: () => string;
  readonly uploads: UploadOwners;
  readonly happenings: Happening[] = [];
  readonly payLines: PayLineRow[] = [];
  readonly lateEvidence: LateEvidenceRow[] = [];

  readonly #tx: Transaction;
  readonly #loaded: Loaded;
  readonly #countersBefore: Map<LockedAgent, number>;
  readonly #newReceipts: ReceiptRow[] = [];
  readonly #movedTasks = new Set<TaskRow>();
  readonly #rewrittenTasks = new Set<TaskRow>();
  readonly #changedAssignments = new Map<string, Task>();
  readonly #newAssignmentIds = new Set<string>();

  static async open(tx: Transaction, needs: Needs<'settings' | 'newId'>, reads: Reads[]): Promise<Ledger> {
    const taskIds = reads.map((read) => read.taskId);
    const tasks = await lockTasks(tx, taskIds);
    const loaded = {
      tasks: new Map(tasks.map((task) => [task.id, task])),
      agents: await lockAgents(
        tx,
        [...reads, ...tasks].flatMap(({ agentId }) => agentId ?? []),
      ),
      assignments: await assignmentsOf(tx, taskIds),
      receipts: await findReceipts(
        tx,
        reads.flatMap((read) => read.receiptIds ?? []),
      ),
      uploads: await findUploads(
        tx,
        reads.flatMap((read) => read.uploadKeys ?? []),
      ),
    };
    // Only for a task that changes hands or has done so, which spares the usual step a query.
    const handedOn = reads.filter(
      ({ taskId, agentId }) =>
        loaded.tasks.get(taskId)?.cashToCollect &&
        loaded.assignments.get(taskId)?.some((each) => each.endedAt !== null || (agentId && each.agentId !== agentId)),
    );
    const cash = await collectedFor(
      tx,
      handedOn.map((read) => read.taskId),
    );
    return new Ledger(tx, needs, { ...loaded, cash });
  }

  private constructor(tx: Transaction, { settings, newId }: Needs<'settings' | 'newId'>, loaded: Loaded) {
    this.now = tx.now;
    this.settings = settings.current;
    this.newId = newId;
    this.uploads = loaded.uploads;
    this.#tx = tx;
    this.#loaded = loaded;
    this.#countersBefore = new Map([...loaded.agents.values()].map((agent) => [agent, agent.changeCounter]));
  }

  task(id: string): TaskRow | undefined {
    return this.#loaded.tasks.get(id);
  }

  /** The task without the cash that its customer has paid to other agents. */
  leftFor(agentId: string, task: TaskRow): TaskRow {
    return lessCollected(
      task,
      this.#loaded.cash.filter((entry) => entry.agentId !== agentId),
    );
  }

  agent(id: string): LockedAgent | undefined {
    return this.#loaded.agents.get(id);
  }

  agentOf({ agentId }: Task): LockedAgent {
    const agent = this.agent(agentId);
    if (!agent) throw new Error(`The change did not lock agent ${agentId}`);
    return agent;
  }

  assignments(taskId: string): Task[] {
    return this.#loaded.assignments.get(taskId) ?? [];
  }

  openAssignment(taskId: string): Task | undefined {
    return this.assignments(taskId).find((assignment) => assignment.endedAt === null);
  }

  receipt(id: string): ReceiptRow | undefined {
    return this.#loaded.receipts.get(id);
  }

  addReceipt(receipt: ReceiptRow): void {
    this.#loaded.receipts.set(receipt.id, receipt);
    this.#newReceipts.push(receipt);
  }

  /** The frequent change, which writes only a few columns. */
  moveTask(task: TaskRow, state: Omit<TaskState, 'id' | 'updatedAt'>): void {
    this.#movedTasks.add(Object.assign(task, state, { updatedAt: this.now }));
  }

  changeTask(task: TaskRow, change: Partial<TaskRow>): void {
    this.#rewrittenTasks.add(Object.assign(task, change, { updatedAt: this.now }));
  }

  /** Stores a new or changed assignment under its agent's next version. */
  putAssignment(changed: Task): Task {
    const assignment = {
      ...changed,
      version: nextVersion(this.agentOf(changed)),
      updatedAt: new Date(this.now).toISOString(),
    };
    const { id, assignmentId } = assignment;
    const siblings = this.assignments(id);
    const index = siblings.findIndex((sibling) => sibling.assignmentId === assignmentId);
    if (index < 0) this.#newAssignmentIds.add(assignmentId);
    this.#loaded.assignments.set(id, index < 0 ? [...siblings, assignment] : siblings.with(index, assignment));
    this.#changedAssignments.set(assignmentId, assignment);
    return assignment;
  }

  async save(): Promise<void> {
    const tx = this.#tx;
    const onlyMoved = [...this.#movedTasks.difference(this.#rewrittenTasks)];
    const rows = [...this.#changedAssignments.values()].map((assignment) => toAssignmentRow(assignment, this.now));
    const { added = [], changed = [] } = Object.groupBy(rows, ({ id }) =>
      this.#newAssignmentIds.has(id) ? 'added' : 'changed',
    );
    const agents = [...this.#countersBefore].filter(([agent, before]) => agent.changeCounter > before);

    await tx.writeRows([
      { kind: 'update', table: 'tasks', rows: onlyMoved.map(stateOf) },
      { kind: 'update', table: 'tasks', rows: [...this.#rewrittenTasks] },
      { kind: 'update', table: 'assignments', rows: changed.map(({ taskId: _task, agentId: _agent, ...row }) => row) },
      { kind: 'insert', table: 'assignments', rows: added },
      { kind: 'insert', table: 'receipts', rows: this.#newReceipts },
      { kind: 'insert', table: 'lateEvidence', rows: this.lateEvidence },
      agentsUpdate(agents.map(([agent]) => agent)),
    ]);
    await insertPayLines(tx, this.payLines);

    for (const { id } of this.#movedTasks.union(this.#rewrittenTasks))
      tx.announce({ kind: 'office', topic: 'tasks', id });
    for (const { taskId } of this.lateEvidence) tx.announce({ kind: 'office', topic: 'tasks', id: taskId });
    for (const assignment of this.#changedAssignments.values()) this.#announce(assignment);
    for (const [agent, before] of agents) if (agent.version > before) announceAgent(tx, agent.id);
    if (this.happenings.some(concernsDispatch)) tx.announce({ kind: 'dispatch' });
  }

  #announce(assignment: Task): void {
    const { id: taskId, assignmentId, agentId, version } = assignment;
    const agent = this.agentOf(assignment);
    const isRequest = this.#newAssignmentIds.has(assignmentId);
    const isOnlyChange = this.#countersBefore.get(agent) === agent.changeCounter - 1;
    this.#tx.announce({ kind: 'agent', agentId, taskId, isRequest, ...(isOnlyChange && !isRequest && { version }) });
  }
}

function stateOf({ id, status, agentId, assignmentId, updatedAt, endedAt }: TaskRow): TaskState {
  return { id, status, agentId, assignmentId, updatedAt, endedAt };
}

function toAssignmentRow(assignment: Task, updatedAt: number): AssignmentRow {
  const { assignmentId, id, agentId, status, endedAt, endReason, version } = assignment;
  const ended = endedAt === null ? null : Date.parse(endedAt);
  return {
    id: assignmentId,
    taskId: id,
    agentId,
    status,
    endedAt: ended,
    endReason,
    updatedAt,
    version,
    task: JSON.stringify(assignment),
  };
}

/** A task is waiting, or an agent has room for one. */
function concernsDispatch(happening: Happening): boolean {
  const { kind, status } = happening.task;
  return (
    (kind === 'on_demand' && status === 'unassigned') ||
    (happening.kind === 'stepped' && happening.assignment.endedAt !== null)
  );
}
