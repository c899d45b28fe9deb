import { applyAction, type Point, type StepRefusal, type TaskStatus, toIso } from '@field-agent/domain';
import { EMPTY_DRAFT } from './drafts.ts';
import type { RowChange } from './durable-store.ts';
import { currentLogin, type Stores } from './logins.ts';
import type { QueuedProfileEdit, QueueTables, SendingState, Work } from './queue.ts';
import { toAction, type View } from './view.ts';

export type Tap = { assignmentId: string; status: TaskStatus; position?: Point | null; note?: string };

export type Recorded = { kind: 'queued'; actionId: string } | { kind: 'refused'; code: StepRefusal | 'signed_out' };

/** Resolves once the step is on disk. A step that ends the task takes the assignment's draft as its proof. */
export async function recordStep(
  stores: Stores,
  view: View,
  { assignmentId, status, position, note }: Tap,
): Promise<Recorded> {
  const place = position && { lat: position.lat, lng: position.lng };
  const step = { assignmentId, status, at: toIso(view.serverNow()), ...place, ...(note && { note }) };
  let recorded: Recorded = { kind: 'refused', code: 'signed_out' };

  await stores.queue.commit(() => {
    const task = view.task(assignmentId);
    if (!task) return [];
    const payload = { taskId: task.id, serviceCode: task.serviceCode, step };
    const draft = stores.queue.get('drafts', assignmentId) ?? EMPTY_DRAFT;
    const proof = status === 'failed' ? draft : { ...draft, failureReason: null };
    const takesProof = status === 'successful' || status === 'failed';
    const action = newAction(
      stores,
      takesProof ? { kind: 'proof', payload: { ...payload, proof } } : { kind: 'status', payload },
    );
    if (!action) return [];

    const outcome = applyAction(task, toAction(action));
    recorded = outcome.kind === 'refused' ? outcome : { kind: 'queued', actionId: action.id };
    if (outcome.kind === 'refused') return [];
    const changes: RowChange<QueueTables>[] = [['actions', action.id, action]];
    return takesProof ? [...changes, ['drafts', assignmentId, null]] : changes;
  });
  return recorded;
}

export async function recordProfileEdit(stores: Stores, payload: QueuedProfileEdit): Promise<Recorded> {
  let recorded: Recorded = { kind: 'refused', code: 'signed_out' };
  await stores.queue.commit(() => {
    const action = newAction(stores, { kind: 'profile', payload });
    if (!action) return [];
    recorded = { kind: 'queued', actionId: action.id };
    return [['actions', action.id, action]];
  });
  return recorded;
}

function newAction<Kind extends Work>({ platform, queue }: Stores, work: Kind): (Kind & SendingState) | undefined {
  const login = currentLogin(queue);
  if (login?.state !== 'active') return undefined;
  const last = [...queue.rows('actions'), ...queue.rows('sent')].reduce(
    (most, { position }) => Math.max(most, position),
    0,
  );
  const state: SendingState = {
    id: platform.newId(),
    account: login.account,
    position: last + 1,
    attempts: 0,
    lastFailure: null,
    uploadKeys: {},
  };
  return { ...work, ...state };
}
