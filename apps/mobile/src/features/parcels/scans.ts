import type { Task } from '@field-agent/contract';
import { hasBarcode, needsScan, ownersOfScan, parcelsOf, type TaskStatus } from '@field-agent/domain';
import type { Phone, View } from '@field-agent/sync';

export function needsAnyScan(tasks: Task[], step: TaskStatus): boolean {
  return tasks.some((task) => needsScan(task, step));
}

/** Those that the office listed or the pickup recorded, or else whatever has been scanned. */
export function expectedParcels(task: Task, scanned: string[]): string[] {
  return parcelsOf(task).length > 0 ? parcelsOf(task) : scanned;
}

/** A task that lists no parcel still needs one. */
export function countScans(view: View, tasks: Task[]): { done: number; all: number } {
  const count = { done: 0, all: 0 };
  for (const task of tasks) {
    const { scanned = [] } = view.draft(task.assignmentId);
    const codes = expectedParcels(task, scanned);
    count.done += codes.filter((code) => hasBarcode(scanned, code)).length;
    count.all += Math.max(1, codes.length);
  }
  return count;
}

/** Keeps a barcode with the task that it belongs to, and resolves with that task. */
export async function keepScan(
  { view, changeDraft }: Phone,
  tasks: Task[],
  code: string,
  named?: Task,
): Promise<Task | undefined> {
  const scansOf = (task: Task): string[] => view.draft(task.assignmentId).scanned ?? [];
  const owners = ownersOfScan(code, tasks, scansOf, named);
  for (const { assignmentId } of owners) {
    await changeDraft(assignmentId, ({ scanned = [] }) => ({
      scanned: hasBarcode(scanned, code) ? scanned : [...scanned, code],
    }));
  }
  return owners[0];
}

export function dropScan({ changeDraft }: Phone, { assignmentId }: Task, code: string): Promise<void> {
  return changeDraft(assignmentId, ({ scanned }) => ({ scanned: scanned?.filter((other) => other !== code) }));
}
