import type { RowChange } from './durable-store.ts';
import type { Stores } from './logins.ts';
import {
  type Draft,
  filesOfDraft,
  laneOf,
  namedFiles,
  type Queue,
  type QueueTables,
  type SentAction,
} from './queue.ts';

export const EMPTY_DRAFT: Draft = { photos: [], signature: null, notes: '', failureReason: null };

/** Saves a change to a proof in progress, then removes the files that nothing names any more. */
export async function changeDraft(
  { platform, queue }: Stores,
  assignmentId: string,
  change: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  let dropped: string[] = [];
  await queue.commit(() => {
    const before = queue.get('drafts', assignmentId) ?? EMPTY_DRAFT;
    const after = { ...before, ...change(before), assignmentId };
    dropped = filesOfDraft(before).filter((name) => !filesOfDraft(after).includes(name));
    return [['drafts', assignmentId, after]];
  });
  const named = dropped.length > 0 ? namedFiles(queue) : [];
  await Promise.allSettled(dropped.filter((name) => !named.includes(name)).map((name) => platform.files.remove(name)));
}

/** A task that is closed together with another shares what was taken at the door, and keeps its own cash, PIN and answers. */
export function withSharedProof(own: Draft, shared: Draft): Draft {
  if (own === shared) return own;
  return {
    ...own,
    photos: [...new Set([...own.photos, ...shared.photos])],
    signature: own.signature ?? shared.signature,
    notes: [...new Set([own.notes, shared.notes])].filter(Boolean).join('\n'),
    failureReason: shared.failureReason,
    recipientName: shared.recipientName || own.recipientName,
  };
}

/** A proof that the server turned away for its PIN or a missing part becomes a draft again, for the agent to mend. */
export function reopenDraft(queue: Queue, sent: SentAction): RowChange<QueueTables>[] {
  if (sent.kind !== 'proof' || (sent.refusal !== 'wrong_pin' && sent.refusal !== 'proof_incomplete')) return [];
  const { step, proof } = sent.payload;
  const draft = { ...proof, assignmentId: step.assignmentId, ...(sent.refusal === 'wrong_pin' && { pin: undefined }) };
  // After a restore it is turned away again, with the mended proof already waiting behind it.
  const isMended = queue.rows('actions').some((other) => other.id !== sent.id && laneOf(other) === laneOf(sent));
  return isMended || queue.get('drafts', step.assignmentId) ? [] : [['drafts', step.assignmentId, draft]];
}
