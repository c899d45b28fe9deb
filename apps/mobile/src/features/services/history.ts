import type { Point, TaskStatus } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { distanceToNextStop, earliestFirst } from '../tasks/facts';

export function newestFirst(tasks: readonly ShownTask[]): ShownTask[] {
  return [...tasks].sort((a, b) => earliestFirst(b, a));
}

/** Tasks with no distance come last, in the order that they had. */
export function nearestFirst(tasks: readonly ShownTask[], position: Point): ShownTask[] {
  const located: { task: ShownTask; metres: number }[] = [];
  const others: ShownTask[] = [];
  for (const task of tasks) {
    const metres = distanceToNextStop(task, position);
    if (metres === null) others.push(task);
    else located.push({ task, metres });
  }
  return located
    .sort((a, b) => a.metres - b.metres)
    .map(({ task }) => task)
    .concat(others);
}

/** Null lets all through. */
export function filtered(
  tasks: readonly ShownTask[],
  status: TaskStatus | null,
  template: string | null,
): readonly ShownTask[] {
  if (status === null && template === null) return tasks;
  return tasks.filter(
    (task) => (status === null || task.status === status) && (template === null || task.templateName === template),
  );
}

export function templateNames(tasks: readonly ShownTask[]): string[] {
  return [...new Set(tasks.map((task) => task.templateName))]
    .filter((name) => name !== null)
    .sort((a, b) => a.localeCompare(b));
}
