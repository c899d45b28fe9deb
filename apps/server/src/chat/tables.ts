import type { ChatMessage } from '@field-agent/contract';
import { type Flag, primary, required, type SchemaTools } from '../db/schema.ts';

export type ChatRow = Omit<ChatMessage, 'announcement' | 'at' | 'readAt'> & {
  agentId: string;
  announcement: Flag;
  at: number;
  readAt: number | null;
};

export type ChatTables = {
  chatMessages: ChatRow;
  /** `unread` counts the agent's messages that nobody in the office has read. */
  chatThreads: { agentId: string; lastId: string; lastAt: number; unread: number };
};

export async function createChatTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('chatMessages')
    .addColumn('id', key, primary)
    .addColumn('agentId', key, required)
    .addColumn('by', 'text', required)
    .addColumn('byName', 'text')
    .addColumn('text', 'text', required)
    .addColumn('taskId', key)
    .addColumn('serviceCode', 'text')
    .addColumn('announcement', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addColumn('position', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await schema.createIndex('chatByPosition').on('chatMessages').columns(['agentId', 'position']).execute();
  await schema.createIndex('chatByVersion').on('chatMessages').columns(['agentId', 'version']).execute();
  await schema.createIndex('chatByTask').on('chatMessages').column('taskId').execute();
  await schema
    .createTable('chatThreads')
    .addColumn('agentId', key, primary)
    .addColumn('lastId', key, required)
    .addColumn('lastAt', 'bigint', required)
    .addColumn('unread', 'integer', required)
    .execute();
}
