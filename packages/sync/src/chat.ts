import type { ChatMessage } from '@field-agent/contract';
import { recordId } from '@field-agent/domain';
import type { PendingAction } from './queue.ts';

export type ShownMessage = Omit<ChatMessage, 'position' | 'version' | 'readAt'> & { isRead: boolean; unsent?: boolean };

export function isUnread({ by, isRead }: ShownMessage): boolean {
  return by === 'office' && !isRead;
}

/** The thread from its oldest message, with the queued ones at its end. */
export function withQueuedChat(
  cached: readonly ChatMessage[],
  queued: readonly PendingAction[],
  agentId = '',
): ShownMessage[] {
  const read = new Set(queued.flatMap((action) => (action.kind === 'read' ? action.payload.ids : [])));
  const known = new Set(cached.map(({ id }) => id));
  const unsent = queued.flatMap((action): ShownMessage[] => {
    const id = recordId(agentId, action.id);
    if (action.kind !== 'chat' || known.has(id)) return [];
    return [{ ...action.payload, id, by: 'agent', byName: null, announcement: false, isRead: false, unsent: true }];
  });
  const thread = [...cached].sort((a, b) => a.position - b.position);
  return [
    ...thread.map((message) => ({ ...message, isRead: message.readAt !== null || read.has(message.id) })),
    ...unsent,
  ];
}
