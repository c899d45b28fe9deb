import type { BoardAgent, BoardTask, ReplyOf } from '@field-agent/contract';
import { type Concern, CONCERNS } from './concerns.ts';

export const GROUPS = {
  attention: 'Needs a person',
  unassigned: 'Unassigned',
  assigned: 'Not started',
  under_way: 'Under way',
  successful: 'Successful',
  failed: 'Failed',
  cancelled: 'Cancelled',
} as const;
export type Group = keyof typeof GROUPS;
export const GROUP_ORDER = Object.keys(GROUPS) as Group[];

const STAGES: Record<BoardTask['status'], Group> = {
  unassigned: 'unassigned',
  assigned: 'assigned',
  accepted: 'assigned',
  started: 'under_way',
  arrived_merchant: 'under_way',
  picked_up: 'under_way',
  delivered: 'under_way',
  successful: 'successful',
  failed: 'failed',
  cancelled: 'cancelled',
};

export type TaskEntry = { kind: 'task'; key: string; task: BoardTask; stage: Group; concern: Concern | undefined };

/** What needs a person, but is not a task's own state. */
export type Notice =
  | { kind: 'evidence'; key: string; evidence: ReplyOf<'GET /office/late-evidence'>['lateEvidence'][number] }
  | { kind: 'sign_ups'; key: string; agents: BoardAgent[] };

export type Row = TaskEntry | Notice | { kind: 'heading'; key: Group; count: number };

export function toEntry(task: BoardTask, concern: Concern | undefined): TaskEntry {
  return { kind: 'task', key: task.id, task, stage: STAGES[task.status], concern };
}

/** A task that needs a person counts there, and in its stage too. */
export function countGroups(entries: TaskEntry[], notices: Notice[]): Record<Group, number> {
  const counts = Object.fromEntries(GROUP_ORDER.map((group) => [group, 0])) as Record<Group, number>;
  counts.attention = notices.length;
  for (const { stage, concern } of entries) {
    counts[stage]++;
    if (concern) counts.attention++;
  }
  return counts;
}

/** The list from top to bottom. Each task is in it at most once. */
export function arrange(entries: TaskEntry[], notices: Notice[], only: Group | undefined): Row[] {
  const liftsConcerns = !only || only === 'attention';
  const groups = Object.groupBy(entries, ({ stage, concern }): Group =>
    concern && liftsConcerns ? 'attention' : stage,
  );
  return (only ? [only] : GROUP_ORDER).flatMap((group): Row[] => {
    const rows = [...(group === 'attention' ? notices : []), ...(groups[group]?.sort(mostPressingFirst) ?? [])];
    return rows.length > 0 ? [{ kind: 'heading', key: group, count: rows.length }, ...rows] : [];
  });
}

function mostPressingFirst(a: TaskEntry, b: TaskEntry): number {
  return (
    (a.concern === b.concern ? 0 : rankOf(a.concern) - rankOf(b.concern)) ||
    ascending(b.task.endedAt ?? '', a.task.endedAt ?? '') ||
    ascending(a.task.scheduledEnd, b.task.scheduledEnd) ||
    ascending(a.key, b.key)
  );
}

function rankOf(concern: Concern | undefined): number {
  return concern ? CONCERNS.indexOf(concern) : CONCERNS.length;
}

function ascending(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}
