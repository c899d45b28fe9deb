import type { Task } from '@field-agent/contract';
import { BARCODE_LIMITS, hasBarcode, parcelsOf } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';

/** Keeps a barcode with the task that it belongs to, and says whether there is one. */
export async function keepScan({ view, changeDraft }: Phone, tasks: Task[], code: string): Promise<boolean> {
  const scansOf = (task: Task): string[] => view.draft(task.assignmentId).scanned ?? [];
  const listing = tasks.filter((task) => hasBarcode([...parcelsOf(task), ...scansOf(task)], code));
  // Where the office listed none, the scans at the pickup say which parcels a task has: one each, in turn.
  const unlisted = tasks.filter((task) => parcelsOf(task).length === 0 && code.length <= BARCODE_LIMITS.length);
  const next = unlisted.find((task) => scansOf(task).length === 0) ?? unlisted[0];
  const owners = listing.length > 0 || !next ? listing : [next];
  for (const { assignmentId } of owners) {
    await changeDraft(assignmentId, ({ scanned = [] }) => ({
      scanned: hasBarcode(scanned, code) ? scanned : [...scanned, code],
    }));
  }
  return owners.length > 0;
}

export function dropScan({ changeDraft }: Phone, { assignmentId }: Task, code: string): Promise<void> {
  return changeDraft(assignmentId, ({ scanned }) => ({ scanned: scanned?.filter((other) => other !== code) }));
}
