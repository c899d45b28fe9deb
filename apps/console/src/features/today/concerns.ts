import type { BoardAgent, BoardTask } from '@field-agent/contract';
import { HOUR, isUnderWay, MINUTE, toIso } from '@field-agent/domain';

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

/** Times are compared as the ISO text that they come as, because parsing thousands at each update stalls the page. */
export function concernsIn({
  now,
  agents,
  silentAgentIds,
  isDispatchManual,
}: Situation): (task: BoardTask) => Concern | undefined {
  const present = toIso(now);
  const soon = toIso(now + DUE_SOON);
  const answerDue = toIso(now - TIME_TO_ANSWER);
  return (task) => {
    const { status, kind, agentId } = task;
    if (task.endedAt) return task.failureOpen ? 'failed' : undefined;
    if (status === 'unassigned' && task.nobodyFoundAt) return 'nobody_found';

    const state = agents.get(agentId ?? '')?.state;
    if (state === 'deactivated' || state === 'deleted') return 'agent_gone';
    if (isBeingWorked(task) && silentAgentIds.has(agentId ?? '')) return 'silent';
    if (status !== 'delivered' && task.scheduledEnd < present) return 'late';

    if (kind === 'on_demand') return status === 'unassigned' && isDispatchManual ? 'no_agent' : undefined;
    if (task.scheduledStart > soon) return undefined;
    if (status === 'unassigned') return 'no_agent';
    return status === 'assigned' && task.updatedAt < answerDue ? 'unanswered' : undefined;
  };
}

/** Those with a task under way from whom neither a position nor a step has come for a while. */
export function findSilentAgents(tasks: BoardTask[], locatedIds: string[], now: number): Set<string> {
  const riding = new Set<string>();
  const since = toIso(now - SILENT_AFTER);
  const heard = new Set(locatedIds);
  for (const task of tasks) {
    // An offer or a cancellation is the office's doing, and no sign of life.
    if (!task.agentId || task.status === 'assigned' || task.status === 'cancelled') continue;
    if (isBeingWorked(task)) riding.add(task.agentId);
    if (task.updatedAt > since) heard.add(task.agentId);
  }
  return riding.difference(heard);
}

function isBeingWorked({ status }: BoardTask): boolean {
  return status !== 'unassigned' && isUnderWay(status);
}
