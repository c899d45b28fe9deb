import type { Task } from '@field-agent/contract';
import {
  applyAction,
  BARCODE_LIMITS,
  CHAT_LIMITS,
  findProofGaps,
  needsScan,
  PIN_LIMITS,
  type Point,
  PROOF_LIMITS,
  type ProofGaps,
  type StepRefusal,
  takesProof,
  type TaskStatus,
  TEXT_LIMITS,
  toIso,
} from '@field-agent/domain';
import { isUnread } from './chat.ts';
import { proofInput } from './deliver.ts';
import { EMPTY_DRAFT, withSharedProof } from './drafts.ts';
import type { RowChange } from './durable-store.ts';
import { currentLogin, type Stores } from './logins.ts';
import { type Draft, inOrder, laneOf, type QueueTables, type SendingState, type StepWork, type Work } from './queue.ts';
import { toAction, type View } from './view.ts';

export type Tap = {
  assignmentId: string;
  /** Other assignments that take the same step, with this one's proof. */
  alongWith?: string[];
  status: TaskStatus;
  position?: Point | null;
  note?: string;
  /** For the draft of a task that has ended without it. The server keeps it as late evidence. */
  isLate?: boolean;
};

export type Recorded = { kind: 'queued'; actionId: string } | { kind: 'refused'; code: StepRefusal | 'signed_out' };

/** Resolves once the step is on disk, for all of its tasks or for none. A step that ends a task takes its draft as proof. */
export async function recordStep(stores: Stores, view: View, tap: Tap): Promise<Recorded> {
  const at = toIso(view.serverNow());
  let recorded: Recorded = { kind: 'refused', code: 'signed_out' };

  await stores.queue.commit(() => {
    const changes: RowChange<QueueTables>[] = [];
    for (const assignmentId of new Set([...(tap.alongWith ?? []), tap.assignmentId])) {
      recorded = { kind: 'refused', code: 'signed_out' };
      const task = view.task(assignmentId);
      const action = task && newAction(stores, toWork(view, task, tap, at));
      if (!action) return [];

      const outcome = applyAction(task, toAction(action));
      const isEvidence = tap.isLate && task.endedAt !== null && view.draft(assignmentId) !== EMPTY_DRAFT;
      recorded = outcome.kind === 'refused' && !isEvidence ? outcome : { kind: 'queued', actionId: action.id };
      if (tap.status === 'failed' && !isEvidence && view.draft(assignmentId).cash?.amount === '')
        recorded = { kind: 'refused', code: 'proof_incomplete' };
      if (recorded.kind === 'refused') return [];
      changes.push(['actions', action.id, action]);
      const { scanned, ...draft } = view.draft(assignmentId);
      if (action.kind === 'proof') changes.push(['drafts', assignmentId, null]);
      else if (scanned) changes.push(['drafts', assignmentId, { ...draft, assignmentId }]);
    }
    return changes;
  });
  return recorded;
}

function toWork(view: View, task: Task, tap: Tap, at: string): StepWork {
  const { status, position, note } = tap;
  const { assignmentId } = task;
  const draft = view.draft(assignmentId);
  const earlier = [...view.sent(), ...view.unsent()].filter((each) => laneOf(each) === assignmentId);
  const step = {
    assignmentId,
    status,
    at,
    ...(position && { lat: position.lat, lng: position.lng }),
    ...(note && { note: storable(note, TEXT_LIMITS.note) }),
    follows: inOrder(earlier).at(-1)?.id ?? null,
    ...(status === 'accepted' && { shownFee: { amount: task.fee, currency: task.currency } }),
    ...(needsScan(task, status) && { barcodes: toBarcodes(draft) }),
  };
  const payload = { taskId: task.id, serviceCode: task.serviceCode, step };
  if (!takesProof(status)) return { kind: 'status', payload };
  const proof = toProof(withSharedProof(draft, view.draft(tap.assignmentId)), status);
  return { kind: 'proof', payload: { ...payload, proof } };
}

function toBarcodes({ scanned = [] }: Draft): string[] {
  const codes = scanned.map((code) => storable(code, BARCODE_LIMITS.length).trim());
  return codes.filter(Boolean).slice(0, BARCODE_LIMITS.perTask);
}

function toProof(draft: Draft, status: TaskStatus): Draft {
  const { photos, signature, notes, failureReason, recipientName, cash, pin, answers, answerPhotos } = draft;
  const basics = {
    photos: photos.slice(0, PROOF_LIMITS.photos),
    signature,
    notes: storable(notes, PROOF_LIMITS.notesLength),
    cash: cash?.amount ? { ...cash, reason: cash.reason && storable(cash.reason, TEXT_LIMITS.line) } : undefined,
  };
  if (status === 'failed')
    return { ...basics, failureReason: failureReason ? storable(failureReason, TEXT_LIMITS.line) : null };
  return {
    ...basics,
    failureReason: null,
    recipientName: recipientName && storable(recipientName, TEXT_LIMITS.line).trim(),
    // Also once it is confirmed, since a restored server may have forgotten that.
    pin: pin ? storable(pin, PIN_LIMITS.digits) : undefined,
    answers:
      answers &&
      Object.fromEntries(Object.entries(answers).map(([key, text]) => [key, storable(text, TEXT_LIMITS.note).trim()])),
    answerPhotos,
  };
}

/** What a task's proof would still lack, were it completed now with the `shared` draft. */
export function gapsInDraft(task: Task, own: Draft, shared: Draft): ProofGaps {
  return findProofGaps(
    task,
    proofInput(withSharedProof(own, shared), (name) => name),
  );
}

/** A queued body never changes, so half an emoji left by a field's length limit would have it turned away for good. */
function storable(text: string, longest: number): string {
  const isStorable = (character: string): boolean => character !== '\0' && !/^[\ud800-\udfff]$/.test(character);
  return Array.from(text).filter(isStorable).slice(0, longest).join('');
}

export function recordMessage(stores: Stores, view: View, typed: string, about?: Task): Promise<Recorded> {
  const text = storable(typed, CHAT_LIMITS.textLength).trim();
  if (!text) return Promise.resolve({ kind: 'refused', code: 'reason_required' });
  const pointer = { taskId: about?.id ?? null, serviceCode: about?.serviceCode ?? null };
  return recordWork(stores, { kind: 'chat', payload: { text, at: toIso(view.serverNow()), ...pointer } });
}

export async function recordChatRead(stores: Stores, view: View): Promise<void> {
  await stores.queue.commit(() => {
    const ids = view
      .chat()
      .filter(isUnread)
      .slice(-CHAT_LIMITS.readAtOnce)
      .map(({ id }) => id);
    const action = ids.length > 0 && newAction(stores, { kind: 'read', payload: { ids } });
    return action ? [['actions', action.id, action]] : [];
  });
}

export async function recordWork(stores: Stores, work: Work): Promise<Recorded> {
  let recorded: Recorded = { kind: 'refused', code: 'signed_out' };
  await stores.queue.commit(() => {
    const action = newAction(stores, work);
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
