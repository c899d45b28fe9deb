import type { Stores } from './logins.ts';
import { type Draft, filesOfDraft } from './queue.ts';

export const EMPTY_DRAFT: Draft = { photos: [], signature: null, notes: '', failureReason: null };

/** Saves a change to a proof in progress, then removes the files that it no longer names. */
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
  await Promise.allSettled(dropped.map((name) => platform.files.remove(name)));
}
