import type { Task } from '@field-agent/contract';
import type { SentAction } from '@field-agent/sync';

/** Something that happened to the agent's work. It shows until they have acknowledged its `ids`. */
export type Notice = { ids: string[] } & (
  | { kind: 'edited'; task: Task; edits: Task['edits'] }
  | { kind: 'ended'; task: Task }
  | { kind: 'many_cancelled'; tasks: Task[] }
  | { kind: 'late_evidence'; serviceCode: string }
  | { kind: 'accepted_too_late'; serviceCode: string }
  | { kind: 'profile_refused' }
);

type IsNew = (id: string) => boolean;

export function editNotices(task: Task, isNew: IsNew): Notice[] {
  const idOf = ({ at }: { at: string }): string => `${task.assignmentId} ${at}`;
  const unseen = task.endedAt === null ? task.edits.filter((edit) => isNew(idOf(edit))) : [];
  // A field that was changed twice goes from the value that the agent knew to the present one.
  const byField = new Map<string, Task['edits'][number]>();
  for (const edit of unseen) byField.set(edit.field, { ...(byField.get(edit.field) ?? edit), to: edit.to });
  const edits = [...byField.values()].filter(({ from, to }) => from !== to);
  return edits.length > 0 ? [{ kind: 'edited', ids: unseen.map(idOf), task, edits }] : [];
}

/** Tasks that dispatch ended, and those that left the agent with goods. */
export function endNotices(tasks: readonly Task[], isNew: IsNew): Notice[] {
  const ended = tasks.filter((task) => !task.withheld && endIsNews(task) && isNew(task.assignmentId));
  const plain = ended.filter((task) => task.status === 'cancelled' && !task.goodsDestination);
  const together = plain.length > 2 ? plain : [];
  const notices = ended
    .filter((task) => !together.includes(task))
    .map((task): Notice => ({ kind: 'ended', ids: [task.assignmentId], task }));
  if (together.length > 0)
    notices.push({ kind: 'many_cancelled', ids: together.map((task) => task.assignmentId), tasks: together });
  return notices;
}

function endIsNews({ endedAt, kind, status, events, goodsDestination }: Task): boolean {
  if (endedAt === null) return false;
  const wasTheirs = kind === 'scheduled' || events.some((event) => event.status === 'accepted');
  return wasTheirs && (status === 'cancelled' || goodsDestination !== null || events.at(-1)?.by === 'office');
}

/** Work that reached the server and could not be applied, once for each assignment. */
export function refusalNotices(sent: readonly SentAction[], isNew: IsNew): Notice[] {
  const notices = new Map<string, Notice>();
  for (const action of sent.filter(({ outcome, id }) => outcome !== 'applied' && isNew(id))) {
    if (action.kind === 'profile') {
      notices.set(action.id, { kind: 'profile_refused', ids: [action.id] });
      continue;
    }
    const { serviceCode, step } = action.payload;
    const ids = [...(notices.get(step.assignmentId)?.ids ?? []), action.id];
    if (action.outcome === 'late_evidence') notices.set(step.assignmentId, { kind: 'late_evidence', ids, serviceCode });
    else if (step.status === 'accepted')
      notices.set(step.assignmentId, { kind: 'accepted_too_late', ids, serviceCode });
  }
  return [...notices.values()];
}
