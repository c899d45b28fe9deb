import type { BoardAgent, BoardTask } from '@field-agent/contract';
import { HOUR, isUnderWay, MINUTE } from '@field-agent/domain';

/** Why a task needs a person, the most pressing first. */
export const CONCERNS = ['nobody_found', 'agent_gone', 'failed', 'silent', 'late', 'unanswered', 'no_agent'] as const;
export type Concern = (typeof CONCERNS)[number];

export const SILENT_AFTER: number = 15 * MINUTE;
const DUE_SOON = HOUR;
const TIME_TO_ANSWER = 5 * MINUTE;

export type Situation = {
  now: number;
  agents: Map<string, BoardAgent>;
  silentAgentIds: Set<string>;
  isDispatchManual: boolean;
};

export function concernOf(
  task: BoardTask,
  { now, agents, silentAgentIds, isDispatchManual }: Situation,
): Concern | undefined {
  const { status, kind, agentId } = task;
  if (task.endedAt) return task.failureOpen ? 'failed' : undefined;
  if (status === 'unassigned' && task.nobodyFoundAt) return 'nobody_found';

  const state = agents.get(agentId ?? '')?.state;
  if (state === 'deactivated' || state === 'deleted') return 'agent_gone';
  if (isBeingWorked(task) && silentAgentIds.has(agentId ?? '')) return 'silent';
  if (status !== 'delivered' && Date.parse(task.scheduledEnd) < now) return 'late';

  if (kind === 'on_demand') return status === 'unassigned' && isDispatchManual ? 'no_agent' : undefined;
  if (Date.parse(task.scheduledStart) - now > DUE_SOON) return undefined;
  if (status === 'unassigned') return 'no_agent';
  return status === 'assigned' && now - Date.parse(task.updatedAt) > TIME_TO_ANSWER ? 'unanswered' : undefined;
}

/** Those with a task under way from whom neither a position nor a step has come for a while. */
export function findSilentAgents(tasks: BoardTask[], locatedIds: string[], now: number): Set<string> {
  const riding = new Set<string>();
  const heard = new Set(locatedIds);
  for (const task of tasks) {
    // An offer or a cancellation is the office's doing, and no sign of life.
    if (!task.agentId || task.status === 'assigned' || task.status === 'cancelled') continue;
    if (isBeingWorked(task)) riding.add(task.agentId);
    if (now - Date.parse(task.updatedAt) < SILENT_AFTER) heard.add(task.agentId);
  }
  return riding.difference(heard);
}

function isBeingWorked({ status }: BoardTask): boolean {
  return status !== 'unassigned' && isUnderWay(status);
}
