// The few moves that every change to a task is made of.
import type { Task } from '@field-agent/contract';
import {
  type Action,
  applyAction,
  carriesGoods,
  feeLine,
  HOUR,
  isRequest,
  originOf,
  type Outcome,
  SECOND,
  toIso,
} from '@field-agent/domain';
import { type LockedAgent, MISSES_BEFORE_UNAVAILABLE, nextVersion } from '../agents/locks.ts';
import { toPayLineRow } from '../pay/lines.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Membership } from '../teams/membership.ts';
import { drawPinIfNeeded } from '../tracking/pin.ts';
import { detailsForAgent, firstPickupOf, requirementsOf } from './details.ts';
import type { Ledger } from './ledger.ts';
import type { TaskRow } from './tables.ts';

export type Actor = Pick<Action, 'by' | 'byName'>;

export const SYSTEM: Actor = { by: 'system' };

export function actionNow(ledger: Ledger, status: Action['status'], actor: Actor, note?: string): Action {
  const at = toIso(ledger.now);
  return { id: ledger.newId(), status, at, receivedAt: at, ...actor, ...(note && { note }) };
}

/** The agent, if the task may be offered to them. */
export function agentForOffer(
  ledger: Ledger,
  task: TaskRow,
  agentId: string,
  isInTeam: Membership,
): LockedAgent | Refusal {
  const agent = ledger.agent(agentId);
  if (!agent) return invalidField('agentId', 'names no agent');
  if (agent.state !== 'approved') return new Refusal('agent_not_approved');
  if (task.kind === 'on_demand' && !agent.available) return new Refusal('agent_unavailable');
  if (!isInTeam(task, agentId)) return new Refusal('agent_not_in_team');
  return agent;
}

export function offer(ledger: Ledger, task: TaskRow, agent: LockedAgent, actor: Actor, dispatchReason: string): Task {
  if (task.status !== 'unassigned') throw new Error(`Task ${task.id} is ${task.status}, and cannot be offered`);
  const assignment = ledger.putAssignment({
    id: task.id,
    assignmentId: ledger.newId(),
    agentId: agent.id,
    serviceCode: task.serviceCode,
    kind: task.kind,
    status: 'assigned',
    ...detailsForAgent(ledger.leftFor(agent.id, task), ledger.settings),
    requires: requirementsOf(task, ledger.settings),
    requestExpiresAt: toIso(requestDeadline(ledger, task)),
    events: [{ ...actionNow(ledger, 'assigned', actor), taskId: task.id }],
    proof: null,
    edits: [],
    firstPickup: firstPickupOf(task),
    goodsDestination: null,
    endedAt: null,
    endReason: null,
    withheld: false,
    updatedAt: toIso(ledger.now),
    version: 0,
  });
  const { assignmentId, agentId } = assignment;
  ledger.changeTask(task, { status: 'assigned', agentId, assignmentId, nobodyFoundAt: null, dispatchReason });
  drawPinIfNeeded(ledger, task, assignment);
  ledger.happenings.push({ kind: 'offered', task, assignment });
  return assignment;
}

export function requestDeadline({ now, settings }: Ledger, task: TaskRow): number {
  if (task.kind === 'on_demand') return now + settings.offerSeconds * SECOND;
  // A task handed out after its deadline or its window still needs time for an answer.
  return [task.requestExpiresAt ?? 0, task.scheduledEnd].find((deadline) => deadline > now) ?? now + HOUR;
}

type Ending = Partial<Pick<Task, 'endReason' | 'goodsDestination'>>;

/** Applies an action to an assignment, with all that follows for its task, its agent and their pay. */
export function step(ledger: Ledger, task: TaskRow, before: Task, action: Action, ending: Ending = {}): Outcome<Task> {
  const outcome = applyAction(before, action);
  if (outcome.kind === 'refused') return outcome;

  const { status, events, endedAt } = outcome.task;
  const leavesGoods = carriesGoods(before) && (status === 'failed' || status === 'cancelled');
  const goodsDestination = (leavesGoods && (ending.goodsDestination || originOf(before).pickupAddress)) || null;
  const assignment = ledger.putAssignment({ ...outcome.task, endReason: ending.endReason ?? null, goodsDestination });
  const { agentId, assignmentId } = assignment;

  if (status === 'declined' || ending.endReason === 'taken_back') {
    ledger.moveTask(task, { status: 'unassigned', agentId: null, assignmentId: null, endedAt: null });
  } else {
    ledger.moveTask(task, { status, agentId, assignmentId, endedAt: endedAt === null ? null : Date.parse(endedAt) });
  }
  if (status === 'failed') ledger.changeTask(task, { failureOpen: 1 });

  const agent = ledger.agentOf(assignment);
  if (isRequest(before) && countAnswer(agent, action, ending) === 'too_many_missed') {
    ledger.happenings.push({ kind: 'set_unavailable', task, assignment });
  }
  if (endedAt && before.status !== 'assigned') agent.idleSince = ledger.now;
  if (endedAt && status === 'successful') payFee(ledger, assignment, endedAt);
  for (const event of events.slice(-1)) ledger.happenings.push({ kind: 'stepped', task, assignment, event });
  return { kind: 'applied', task: assignment };
}

export function payFee(ledger: Ledger, assignment: Task, at: string): void {
  const agent = ledger.agentOf(assignment);
  ledger.payLines.push(toPayLineRow(feeLine(assignment, at, agent.timeZone), agent));
}

function countAnswer(agent: LockedAgent, { by }: Action, { endReason }: Ending): 'too_many_missed' | undefined {
  if (by === 'agent' && agent.available) agent.missedRequests = 0;
  if (endReason !== 'expired' || !agent.available || ++agent.missedRequests < MISSES_BEFORE_UNAVAILABLE)
    return undefined;
  agent.available = 0;
  agent.version = nextVersion(agent);
  return 'too_many_missed';
}
