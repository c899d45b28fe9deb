import type { Agent } from '@field-agent/contract';
import { isUnderWay } from '@field-agent/domain';
import { voidCodes } from '../accounts/codes.ts';
import { endLogins } from '../accounts/logins.ts';
import type { UserRow } from '../accounts/tables.ts';
import { changeUser, lockUser } from '../accounts/users.ts';
import type { Transaction } from '../db/database.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Change } from '../tasks/door.ts';
import { actionNow, type Actor, step } from '../tasks/moves.ts';
import type { AssignmentRow } from '../tasks/tables.ts';
import { changeAgent } from './locks.ts';
import { getAgentForOffice } from './queries.ts';

export async function lockAgentUser(tx: Transaction, id: string): Promise<UserRow> {
  const user = await lockUser(tx, id);
  if (user?.side !== 'app') throw notFound('agent');
  if (user.state === 'deleted') throw new Refusal('not_found', 'This agent has deleted their account');
  return user;
}

export function approveAgent({ db }: Needs<'db'>, agentId: string): Promise<Agent> {
  return db.write(async (tx) => {
    await lockAgentUser(tx, agentId);
    await changeUser(tx, agentId, { state: 'approved', wasApproved: 1 });
    await changeAgent(tx, agentId, {});
    return getAgentForOffice(tx, agentId);
  });
}

export function deactivateAgent(needs: Needs<'db' | 'door'>, agentId: string, actor: Actor): Promise<Agent> {
  return afterReleasingTasks(needs, agentId, actor, async (tx, startedTaskIds) => {
    await shutOut(tx, agentId, 'deactivated');
    for (const id of startedTaskIds) tx.announce({ kind: 'office', topic: 'tasks', id });
    return getAgentForOffice(tx, agentId);
  });
}

/** The caller holds the agent's lock. */
export async function shutOut(tx: Transaction, agentId: string, state: 'deactivated' | 'deleted'): Promise<void> {
  await changeUser(tx, agentId, { state });
  await changeAgent(tx, agentId, { available: 0, shiftEndsAt: null });
  await voidCodes(tx, agentId);
  await endLogins(tx, agentId);
}

/** Returns an agent's unstarted tasks to dispatch, and does `work` in the same transaction, with the agent locked. */
export async function afterReleasingTasks<Result extends object>(
  needs: Needs<'db' | 'door'>,
  agentId: string,
  actor: Actor,
  work: (tx: Transaction, startedTaskIds: string[]) => Promise<Result>,
): Promise<Result> {
  const result = await needs.db.write(async (tx) => {
    const held = await openAssignments(tx, agentId);
    await needs.door.within(
      tx,
      held.map(({ taskId }) => releaseUnlessStarted(taskId, agentId, actor)),
    );
    await lockAgentUser(tx, agentId);
    const left = await openAssignments(tx, agentId);
    // An offer slipped in before the lock. Tasks are locked before agents, so that takes another turn.
    if (left.some(({ status }) => !isUnderWay(status))) return undefined;
    return work(
      tx,
      left.map(({ taskId }) => taskId),
    );
  });
  return result ?? afterReleasingTasks(needs, agentId, actor, work);
}

function openAssignments(tx: Transaction, agentId: string): Promise<Pick<AssignmentRow, 'taskId' | 'status'>[]> {
  return tx.query
    .selectFrom('assignments')
    .select(['taskId', 'status'])
    .where('agentId', '=', agentId)
    .where('endedAt', 'is', null)
    .execute();
}

function releaseUnlessStarted(taskId: string, agentId: string, actor: Actor): Change<void> {
  return {
    taskId,
    agentId,
    decide(ledger) {
      const task = ledger.task(taskId);
      const held = ledger.openAssignment(taskId);
      if (!task || held?.agentId !== agentId || isUnderWay(held.status)) return;
      step(ledger, task, held, actionNow(ledger, 'cancelled', actor, 'The account was closed'), {
        endReason: 'taken_back',
      });
    },
  };
}
