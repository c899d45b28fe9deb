import type { BoardTask, BodyOf } from '@field-agent/contract';
import { MINUTE } from '@field-agent/domain';
import { notifications } from '@mantine/notifications';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { inParts } from '../../../api/board.ts';
import { call } from '../../../api/client.ts';
import { counted } from '../../../ui/format.ts';

type Action = Omit<BodyOf<'POST /office/tasks/bulk'>, 'tasks'>;

/** `tasks` are as they were when the dialog opened. `onDone` gets the ids of those that took the action. */
export type ActionProps = { tasks: BoardTask[]; onDone: (ids: string[]) => void; onClose: () => void };

const TASKS_PER_REQUEST = 500;
const MOST_CODES_NAMED = 5;

export function nameOf(tasks: BoardTask[]): string {
  const [first, second] = tasks;
  return first && !second ? first.serviceCode : counted(tasks.length, 'task');
}

/** Acts on one task or many, and says which refused and why. If all refuse, the dialog stays with what was typed. */
export function useBulk({ tasks, onDone }: ActionProps, doneVerb: string): UseMutationResult<void, Error, Action> {
  return useMutation({
    async mutationFn(action) {
      const refusals = await send(tasks, action);
      const { done, refused } = Object.groupBy(tasks, ({ id }) => (refusals.has(id) ? 'refused' : 'done'));
      if (refused) reportRefused(refused, refusals);
      if (!done) return;
      notifications.show({ message: `${doneVerb} ${nameOf(done)}` });
      onDone(done.map(({ id }) => id));
    },
    onError: ({ message }) => notifications.show({ color: 'red', message }),
  });
}

async function send(tasks: BoardTask[], action: Action): Promise<Map<string, string>> {
  const refusals = new Map<string, string>();
  for (const part of inParts(tasks, TASKS_PER_REQUEST)) {
    const body = { ...action, tasks: part.map(({ id, revision, assignmentId }) => ({ id, revision, assignmentId })) };
    const { refused } = await call('POST /office/tasks/bulk', { body, timeout: MINUTE });
    for (const { id, detail } of refused) refusals.set(id, detail);
  }
  return refusals;
}

function reportRefused(tasks: BoardTask[], refusals: Map<string, string>): void {
  const lines = tasks.slice(0, MOST_CODES_NAMED).map(({ id, serviceCode }) => `${serviceCode}: ${refusals.get(id)}`);
  if (tasks.length > lines.length) lines.push('All that were not changed stay ticked.');
  notifications.show({
    color: 'red',
    autoClose: false,
    title: `${counted(tasks.length, 'task')} not changed`,
    message: lines.map((line) => <div key={line}>{line}</div>),
  });
}
