import type { Task } from '@field-agent/contract';
import { isStep, type SentAction } from '@field-agent/sync';
import { codeOf } from '../unsent/wording';

/** Something that happened to the agent's work. It shows until they have acknowledged its `ids`. */
export type Notice = { ids: string[] } & (
  | { kind: 'edited'; task: Task; edits: Task['edits'] }
  | { kind: 'ended'; task: Task }
  | { kind: 'many_cancelled'; tasks: Task[] }
  | { kind: 'mishap'; mishap: Mishap; code: string }
);

export type Mishap =
  | 'late_evidence'
  | 'agent_deactivated'
  | 'not_accepted'
  | 'proof_unreadable'
  | 'file_left_out'
  | 'profile_refused'
  | 'wrong_pin'
  | 'pin_locked'
  | 'proof_incomplete';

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

/** Work that reached the server, but not as the agent recorded it. A task's steps share one notice. */
export function mishapNotices(sent: readonly SentAction[], isNew: IsNew): Notice[] {
  const notices = new Map<string, Notice>();
  for (const action of sent) {
    const mishap = mishapOf(action);
    if (!mishap || !isNew(action.id)) continue;
    const code = codeOf(action);
    const key = `${mishap} ${code}`;
    notices.set(key, { kind: 'mishap', mishap, code, ids: [...(notices.get(key)?.ids ?? []), action.id] });
  }
  return [...notices.values()];
}

function mishapOf(action: SentAction): Mishap | undefined {
  const lostFile = Object.values(action.uploadKeys).includes(null);
  if (action.kind === 'profile') return lostFile || action.outcome !== 'applied' ? 'profile_refused' : undefined;
  if (!isStep(action)) return undefined;
  if (action.outcome === 'applied') return lostFile ? 'file_left_out' : undefined;
  if (action.refusal === 'proof_required') return 'proof_unreadable';
  if (action.refusal === 'wrong_pin' || action.refusal === 'pin_locked') return action.refusal;
  if (action.refusal === 'proof_incomplete' || action.refusal === 'scan_required') return 'proof_incomplete';
  if (action.outcome === 'late_evidence')
    return action.refusal === 'agent_deactivated' ? action.refusal : 'late_evidence';
  return action.payload.step.status === 'accepted' ? 'not_accepted' : undefined;
}
