import { setImmediate } from 'node:timers/promises';
import type { BodyOf, ReplyOf } from '@field-agent/contract';
import { editWithRememberedPins } from '../../places/pins.ts';
import { invalidField, Refusal } from '../../refusal.ts';
import { type Membership, readMembership } from '../../teams/membership.ts';
import type { Actor } from '../moves.ts';
import { assignTask, cancelTask, unassignTask } from './assign.ts';
import { closeTask } from './close.ts';
import { editTask } from './edit.ts';
import { dismissFailure, type RetryNeeds, retryTask } from './retry.ts';

type Bulk = BodyOf<'POST /office/tasks/bulk'>;
type Reply = ReplyOf<'POST /office/tasks/bulk'>;
type Target = Bulk['tasks'][number];

export async function actOnMany(needs: RetryNeeds, { tasks, ...action }: Bulk, actor: Actor): Promise<Reply> {
  if (Object.keys(action).length !== 1) throw invalidField('body', 'must hold exactly one action');
  const isInTeam = await readMembership(needs.db, 'agentId', action.assign ? [action.assign.agentId] : []);

  async function attempt(task: Target): Promise<Reply['refused']> {
    try {
      await actOnOne(needs, task, action, actor, isInTeam);
      return [];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return [{ id: task.id, code: error.problem.code, detail: error.problem.detail }];
    }
  }

  // The door puts changes that wait together into one commit. Each retry is a commit of its own, so they take turns.
  if (!action.retry) return { refused: (await Promise.all(tasks.map(attempt))).flat() };
  const refused: Reply['refused'] = [];
  for (const task of tasks) {
    refused.push(...(await attempt(task)));
    await setImmediate();
  }
  return { refused };
}

async function actOnOne(
  needs: RetryNeeds,
  { id, revision, assignmentId }: Target,
  { edit, assign, unassign, cancel, close, retry }: Omit<Bulk, 'tasks'>,
  actor: Actor,
  isInTeam: Membership,
): Promise<unknown> {
  const { db, door } = needs;
  if (retry) return retryTask(needs, id, retry, actor);
  if (edit) return door.submit(editTask(id, { ...(await editWithRememberedPins(db, id, edit)), revision }));
  if (assign) return door.submit(assignTask(id, { ...assign, assignmentId }, actor, isInTeam));
  if (unassign) return door.submit(unassignTask(id, { assignmentId }, actor));
  if (cancel) return door.submit(cancelTask(id, { ...cancel, assignmentId }, actor));
  if (close) return door.submit(closeTask(id, { ...close, assignmentId }, actor));
  return door.submit(dismissFailure(id));
}
