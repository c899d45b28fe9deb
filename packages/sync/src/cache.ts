import type {
  Agent,
  Business,
  CashEntry,
  ChatMessage,
  Statement,
  StoredPayLine,
  SyncPage,
  Task,
} from '@field-agent/contract';
import { isMessageWithheld, withholdWhenDue } from '@field-agent/domain';
import { DurableStore, type RowChange } from './durable-store.ts';
import type { Disk } from './platform.ts';
import type { Account } from './queue.ts';

/** Tables of one row keep it under this id. */
export const ONLY = 'only';

/** A page of the sync and the cache call these the same, and keep their rows by id. */
const LISTS = ['chat', 'cash', 'payLines', 'statements'] as const;

type CacheTables = {
  progress: { account: Account; cursor?: string };
  agent: Agent;
  business: Business;
  /** These two are by assignment. They are apart so that the home screen never waits for history. */
  openTasks: Task;
  endedTasks: Task;
  payLines: StoredPayLine;
  statements: Statement;
  cash: CashEntry;
  chat: ChatMessage;
};

export type Cache = DurableStore<CacheTables>;
type CacheChange = RowChange<CacheTables>;

export type News = Partial<
  Pick<SyncPage, 'tasks' | 'payLines' | 'statements' | 'cash' | 'chat' | 'agent' | 'business' | 'cursor' | 'restored'>
>;

export async function loadCache(disk: Disk): Promise<Cache> {
  const cache = new DurableStore<CacheTables>(disk);
  // `progress` comes last: without it nothing shows and the next news replaces all, even if the clearing fails too.
  await loadOrClear(cache, ['agent', 'business', 'openTasks', 'progress']).catch(() => {});
  return cache;
}

export function loadHistory(cache: Cache): Promise<void> {
  return loadOrClear(cache, [...LISTS, 'endedTasks']);
}

/** The server has all of it, so a cache that cannot be read is thrown away. */
async function loadOrClear(cache: Cache, tables: (keyof CacheTables)[]): Promise<void> {
  try {
    for (const table of tables) await cache.load(table);
  } catch {
    await cache.commit(() => ({ replaceAllWith: [] }));
  }
}

export function cursorOf(cache: Cache, account: Account): string | undefined {
  const progress = cache.get('progress', ONLY);
  return progress?.account === account ? progress.cursor : undefined;
}

export function cachedTask(cache: Cache, assignmentId: string): Task | undefined {
  return cache.get('openTasks', assignmentId) ?? cache.get('endedTasks', assignmentId);
}

/** What to write for news from the server. An older version of a row is ignored, so replies may come in any order. */
export function absorb(cache: Cache, account: Account, news: News): CacheChange[] | { replaceAllWith: CacheChange[] } {
  const afresh = news.restored === true || cache.get('progress', ONLY)?.account !== account;
  const isNewer = (row: { version: number }, known?: { version: number }): boolean =>
    afresh || !known || row.version > known.version;

  const changes: CacheChange[] = [];
  if (afresh || news.cursor) changes.push(['progress', ONLY, { account, cursor: news.cursor }]);
  if (news.business) changes.push(['business', ONLY, news.business]);
  if (news.agent && isNewer(news.agent, cache.get('agent', ONLY))) changes.push(['agent', ONLY, news.agent]);
  for (const list of LISTS) {
    for (const row of news[list] ?? []) {
      if (isNewer(row, cache.get(list, row.id))) changes.push([list, row.id, row] as CacheChange);
    }
  }
  for (const task of news.tasks ?? []) {
    const id = task.assignmentId;
    if (!isNewer(task, cachedTask(cache, id))) continue;
    // Both rows, so that the disk notices if another tab has just moved the task from one to the other.
    changes.push(['openTasks', id, task.endedAt ? null : task], ['endedTasks', id, task.endedAt ? task : null]);
  }
  return afresh ? { replaceAllWith: changes } : changes;
}

/** The server's deadline for customers' details holds on a phone that never syncs again, too. */
export function forgetCustomers(cache: Cache, now: number): Promise<void> {
  return cache.commit(() => [
    ...cache.rows('endedTasks').flatMap((task): CacheChange[] => {
      const withheld = withholdWhenDue(task, now);
      return withheld === task ? [] : [['endedTasks', task.assignmentId, withheld]];
    }),
    ...cache.rows('chat').flatMap((message): CacheChange[] => {
      if (!message.taskId || !message.text) return [];
      const isAbout = ({ id }: Task): boolean => id === message.taskId;
      const assignments = [...cache.rows('openTasks').filter(isAbout), ...cache.rows('endedTasks').filter(isAbout)];
      return isMessageWithheld(message, assignments, now) ? [['chat', message.id, { ...message, text: '' }]] : [];
    }),
  ]);
}
