// A thread changes under its agent's lock, and each change takes a version, so it reaches the phone like a task's.
import type { ChatMessage } from '@field-agent/contract';
import { lockAgent, lockAgents, type LockedAgent, nextVersion, saveAgents } from '../agents/locks.ts';
import type { Transaction } from '../db/database.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { toChatMessage } from './queries.ts';
import type { ChatRow } from './tables.ts';

export type Content = Omit<ChatRow, 'id' | 'agentId' | 'readAt' | 'position' | 'version'>;

/** Adds a message to each agent's thread, unless it is there already. */
export async function post(
  tx: Transaction,
  agents: LockedAgent[],
  idOf: (agentId: string) => string,
  content: Content,
): Promise<{ added: ChatRow[]; known: ChatRow[] }> {
  const ids = agents.map(({ id }) => idOf(id));
  const known = await tx.query.selectFrom('chatMessages').selectAll().where(tx.isAnyOf('id', ids)).execute();
  if (known.some(({ text }) => text !== '' && text !== content.text)) throw new Refusal('action_id_reused');
  const reached = new Set(known.map(({ agentId }) => agentId));
  const others = agents.filter(({ id }) => !reached.has(id));
  if (others.length === 0) return { added: [], known };

  const added = others.map((agent) => {
    const version = nextVersion(agent);
    return { ...content, id: idOf(agent.id), agentId: agent.id, readAt: null, position: version, version };
  });
  const unread = content.by === 'agent' ? 1 : 0;
  await tx.insertRows('chatMessages', added);
  await tx.query
    .insertInto('chatThreads')
    .values(added.map(({ id, agentId }) => ({ agentId, lastId: id, lastAt: tx.now, unread })))
    .onConflict((conflict) =>
      conflict.column('agentId').doUpdateSet((eb) => ({
        lastId: eb.ref('excluded.lastId'),
        lastAt: tx.now,
        unread: eb('chatThreads.unread', '+', unread),
      })),
    )
    .execute();
  await publish(tx, others);
  return { added, known };
}

export function markRead(
  { db }: Needs<'db'>,
  agentId: string,
  writer: ChatRow['by'],
  ids: string[],
): Promise<ChatMessage[]> {
  return db.write(async (tx) => {
    const agent = await lockAgent(tx, agentId);
    const named = await tx.query.selectFrom('chatMessages').selectAll().where(tx.isAnyOf('id', ids)).execute();
    const rows = named.filter((row) => row.agentId === agentId && row.by === writer);
    const unread = rows.filter(({ readAt }) => readAt === null);
    if (unread.length === 0) return rows.map(toChatMessage);

    for (const row of unread) Object.assign(row, { readAt: tx.now, version: nextVersion(agent) });
    await tx.updateRows('chatMessages', unread);
    if (writer === 'agent') {
      await tx.query
        .updateTable('chatThreads')
        .set((eb) => ({ unread: eb('unread', '-', unread.length) }))
        .where('agentId', '=', agentId)
        .execute();
    }
    await publish(tx, [agent]);
    return rows.map(toChatMessage);
  });
}

/** Empties the messages that point at tasks whose customer is being erased. */
export async function eraseFromChat(tx: Transaction, taskIds: string[]): Promise<void> {
  const rows = await tx.query
    .selectFrom('chatMessages')
    .select(['id', 'agentId'])
    .where(tx.isAnyOf('taskId', taskIds))
    .execute();
  const byAgent = Map.groupBy(rows, ({ agentId }) => agentId);
  const agents = [...(await lockAgents(tx, [...byAgent.keys()])).values()];
  await tx.updateRows(
    'chatMessages',
    agents.flatMap(
      (agent) => byAgent.get(agent.id)?.map(({ id }) => ({ id, text: '', version: nextVersion(agent) })) ?? [],
    ),
  );
  await publish(tx, agents);
}

export async function deleteThread(tx: Transaction, agentId: string): Promise<void> {
  await tx.query.deleteFrom('chatMessages').where('agentId', '=', agentId).execute();
  await tx.query.deleteFrom('chatThreads').where('agentId', '=', agentId).execute();
  tx.announce({ kind: 'office', topic: 'chat', id: agentId });
}

async function publish(tx: Transaction, agents: LockedAgent[]): Promise<void> {
  await saveAgents(tx, agents);
  for (const { id } of agents) {
    tx.announce({ kind: 'agent', agentId: id });
    tx.announce({ kind: 'office', topic: 'chat', id });
  }
}
