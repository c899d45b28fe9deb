import type { Task } from '@field-agent/contract';
import { hasBarcode, ownersOfScan } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';

/** Keeps a barcode with the task that it belongs to, and says whether there is one. */
export async function keepScan(
  { view, changeDraft }: Phone,
  tasks: Task[],
  code: string,
  named?: Task,
): Promise<boolean> {
  const scansOf = (task: Task): string[] => view.draft(task.assignmentId).scanned ?? [];
  const owners = ownersOfScan(code, tasks, scansOf, named);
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
