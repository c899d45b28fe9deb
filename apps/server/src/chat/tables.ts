import type { ChatMessage } from '@field-agent/contract';
import type { Flag } from '../db/schema.ts';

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
