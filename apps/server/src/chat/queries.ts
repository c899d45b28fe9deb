import type { ChatMessage, ReplyOf, Thread } from '@field-agent/contract';
import { isMessageWithheld, toIso } from '@field-agent/domain';
import { getAgent } from '../agents/queries.ts';
import type { Reader } from '../db/database.ts';
import { type Paging, readNumberCursor, readPage } from '../http/paging.ts';
import type { ChatRow } from './tables.ts';

const LATEST_THREADS = 200;

export function toChatMessage({ agentId: _agentId, ...row }: ChatRow): ChatMessage {
  return { ...row, announcement: row.announcement === 1, at: toIso(row.at), readAt: toIso(row.readAt) };
}

export async function listThreads({ query }: Reader): Promise<Thread[]> {
  const latest = query.selectFrom('chatThreads').select('agentId').orderBy('lastAt', 'desc').limit(LATEST_THREADS);
  const rows = await query
    .selectFrom('chatThreads')
    .innerJoin('chatMessages', 'chatMessages.id', 'lastId')
    .innerJoin('users', 'users.id', 'chatThreads.agentId')
    .selectAll('chatMessages')
    .select(['name', 'unread'])
    .where((eb) => eb.or([eb('unread', '>', 0), eb('chatThreads.agentId', 'in', latest)]))
    .orderBy((eb) => eb('unread', '=', 0))
    .orderBy('lastAt', 'desc')
    .execute();
  return rows.map(({ name, unread, ...row }) => ({
    agentId: row.agentId,
    agentName: name,
    unread,
    last: toChatMessage(row),
  }));
}

export async function listChat(
  db: Reader,
  agentId: string,
  paging: Paging,
): Promise<ReplyOf<'GET /office/agents/{id}/chat'>> {
  await getAgent(db, agentId);
  const newestFirst = db.query
    .selectFrom('chatMessages')
    .selectAll()
    .where('agentId', '=', agentId)
    .where('position', '<', readNumberCursor(paging))
    .orderBy('position', 'desc');
  const { rows, next } = await readPage(newestFirst, paging, ({ position }) => position);
  return { messages: rows.map(toChatMessage), next };
}

/** A message about a task may name its customer, so the agent loses it with their details. */
export async function chatForAgent(
  db: Reader,
  agentId: string,
  messages: ChatMessage[],
  now: number,
): Promise<ChatMessage[]> {
  const taskIds = messages.flatMap(({ taskId }) => taskId ?? []);
  if (taskIds.length === 0) return messages;
  const rows = await db.query
    .selectFrom('assignments')
    .select(['taskId', 'agentId', 'status', 'endedAt'])
    .where(db.isAnyOf('taskId', taskIds))
    .execute();
  const own = rows.filter((row) => row.agentId === agentId).map((row) => ({ ...row, endedAt: toIso(row.endedAt) }));
  const byTask = Map.groupBy(own, ({ taskId }) => taskId);
  return messages.map((message) =>
    isMessageWithheld(message, byTask.get(message.taskId ?? '') ?? [], now) ? { ...message, text: '' } : message,
  );
}

/** For a page of `GET /sync`. */
export async function chatBetween(db: Reader, agentId: string, above: number, upTo: number): Promise<ChatMessage[]> {
  const own = db.query.selectFrom('chatMessages').selectAll().where('agentId', '=', agentId);
  return (await own.where('version', '>', above).where('version', '<=', upTo).execute()).map(toChatMessage);
}
