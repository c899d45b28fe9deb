import type { Task } from '@field-agent/contract';
import { withholdWhenDue } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { notFound } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { AssignmentRow } from './tables.ts';

export type StoredAssignment = Pick<AssignmentRow, 'task' | 'endedAt'>;

const selectByTask = prepared((db, taskIds: string[]) =>
  db.query.selectFrom('assignments').select('task').where(db.isAnyOf('taskId', taskIds)),
);

export function parseAssignment(row: Pick<AssignmentRow, 'task'>): Task {
  return JSON.parse(row.task) as Task;
}

/** Nothing of an open assignment is withheld, so it goes out as it is stored. */
export function jsonForAgent(row: StoredAssignment, now: number): string {
  return row.endedAt === null ? row.task : JSON.stringify(withholdWhenDue(parseAssignment(row), now));
}

/** Each task's assignments, oldest first. */
export async function assignmentsOf(db: Reader, taskIds: string[]): Promise<Map<string, Task[]>> {
  const rows = await selectByTask(db, taskIds);
  const assignments = rows.map(parseAssignment).sort((a, b) => (a.assignmentId < b.assignmentId ? -1 : 1));
  return Map.groupBy(assignments, (assignment) => assignment.id);
}

/** Ids from two nodes may be a moment out of order, but one agent's versions never are. */
export function newestOf(agentId: string, assignments: Task[] = []): Task | undefined {
  return assignments.filter((assignment) => assignment.agentId === agentId).sort((a, b) => b.version - a.version)[0];
}

export async function getOwnTask({ db, clock }: Needs<'db' | 'clock'>, agentId: string, taskId: string): Promise<Task> {
  const assignment = newestOf(agentId, (await assignmentsOf(db, [taskId])).get(taskId));
  if (!assignment) throw notFound('task');
  return withholdWhenDue(assignment, clock());
}
