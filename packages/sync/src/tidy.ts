import { createClient } from '@field-agent/contract/client';
import { DAY, HOUR } from '@field-agent/domain';
import type { RowChange } from './durable-store.ts';
import type { Stores } from './logins.ts';
import { laneOf, namedFiles, type Queue, type QueueTables } from './queue.ts';
import { reviveAfterRestore } from './restores.ts';
import type { View } from './view.ts';

const KEEP_FINISHED_FOR = 48 * HOUR;
/** A signed-out agent's task may still be open. */
const KEEP_OTHERS_DRAFTS_FOR = 30 * DAY;

type Change = RowChange<QueueTables>;

/** Goes by the server's clock alone, so no setting of the phone's clock deletes anything early. */
export async function deleteExpiredWork(stores: Stores, view: View, sync: () => Promise<void>): Promise<void> {
  const { platform, queue } = stores;
  const server = (view.login() ?? queue.rows('accounts').at(-1))?.server;
  if (!server || queue.rows('sent').length + queue.rows('drafts').length === 0) return;
  // If the server has gone back to a backup, what is about to be deleted is needed again.
  await sync();
  const time = await createClient(server, platform)('GET /time', {});
  if (time.kind !== 'ok') return;
  await queue.commit(() => reviveAfterRestore(queue, server, time.value.epoch));

  const now = Date.parse(time.value.serverTime);
  const namedBefore = namedFiles(queue);
  await queue.commit(() => [...expireSent(queue, now), ...expireDrafts(queue, view, now)]);
  await removeUnnamedFiles(stores, namedBefore);
}

/** Removes those of the files that no action and no draft names. */
export async function removeUnnamedFiles({ platform, queue }: Stores, names: string[]): Promise<void> {
  const named = new Set(namedFiles(queue));
  for (const name of names) if (!named.has(name)) await platform.files.remove(name);
}

/** A lane goes as a whole, because each step can only be sent again after the one that it follows. */
function expireSent(queue: Queue, now: number): Change[] {
  const sent = queue.rows('sent');
  const young = sent.filter(({ id }) => (queue.get('deadlines', id)?.at ?? Infinity) > now);
  const keptLanes = new Set([...young, ...queue.rows('actions')].map(laneOf));
  return sent.flatMap((action): Change[] => {
    const { id } = action;
    if (!keptLanes.has(laneOf(action))) return deletion('sent', id);
    return queue.get('deadlines', id) ? [] : [['deadlines', id, { at: now + KEEP_FINISHED_FOR }]];
  });
}

function expireDrafts(queue: Queue, view: View, now: number): Change[] {
  return queue.rows('drafts').flatMap(({ assignmentId: id }): Change[] => {
    const [task, deadline] = [view.task(id), queue.get('deadlines', id)];
    if (task?.endedAt === null) return deadline ? [['deadlines', id, null]] : [];
    if (deadline) return deadline.at <= now ? deletion('drafts', id) : [];
    return [['deadlines', id, { at: now + (task ? KEEP_FINISHED_FOR : KEEP_OTHERS_DRAFTS_FOR) }]];
  });
}

function deletion(table: 'sent' | 'drafts', id: string): Change[] {
  return [
    [table, id, null],
    ['deadlines', id, null],
  ];
}
