import { applyAction, type Point, PROOF_LIMITS, type StepRefusal, type TaskStatus, toIso } from '@field-agent/domain';
import { EMPTY_DRAFT } from './drafts.ts';
import type { RowChange } from './durable-store.ts';
import { currentLogin, type Stores } from './logins.ts';
import {
  type Draft,
  inOrder,
  laneOf,
  type QueuedProfileEdit,
  type QueueTables,
  type SendingState,
  type Work,
} from './queue.ts';
import { toAction, type View } from './view.ts';

const LONGEST = { note: 1000, failureReason: 200 };

export type Tap = { assignmentId: string; status: TaskStatus; position?: Point | null; note?: string };

export type Recorded = { kind: 'queued'; actionId: string } | { kind: 'refused'; code: StepRefusal | 'signed_out' };

/** Resolves once the step is on disk. A step that ends the task takes the assignment's draft as its proof. */
export async function recordStep(
  stores: Stores,
  view: View,
  { assignmentId, status, position, note }: Tap,
): Promise<Recorded> {
  const place = position && { lat: position.lat, lng: position.lng };
  const tapped = {
    assignmentId,
    status,
    at: toIso(view.serverNow()),
    ...place,
    ...(note && { note: storable(note, LONGEST.note) }),
  };
  let recorded: Recorded = { kind: 'refused', code: 'signed_out' };

  await stores.queue.commit(() => {
    const task = view.task(assignmentId);
    if (!task) return [];
    const earlier = [...view.sent(), ...view.unsent()].filter((each) => laneOf(each) === assignmentId);
    const step = {
      ...tapped,
      follows: inOrder(earlier).at(-1)?.id ?? null,
      ...(status === 'accepted' && { shownFee: { amount: task.fee, currency: task.currency } }),
    };
    const payload = { taskId: task.id, serviceCode: task.serviceCode, step };
    const proof = toProof(stores.queue.get('drafts', assignmentId) ?? EMPTY_DRAFT, status);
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

function toProof({ photos, signature, notes, failureReason }: Draft, status: TaskStatus): Draft {
  return {
    photos: photos.slice(0, PROOF_LIMITS.photos),
    signature,
    notes: storable(notes, PROOF_LIMITS.notesLength),
    failureReason: status === 'failed' && failureReason ? storable(failureReason, LONGEST.failureReason) : null,
  };
}

/** A queued body never changes, so half an emoji left by a field's length limit would have it turned away for good. */
function storable(text: string, longest: number): string {
  const isStorable = (character: string): boolean => character !== '\0' && !/^[\ud800-\udfff]$/.test(character);
  return Array.from(text).filter(isStorable).slice(0, longest).join('');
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
