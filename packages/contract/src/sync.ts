import { type Static, Type } from 'typebox';
import { Agent } from './agents.ts';
import { CashEntry } from './cash.ts';
import { ChatMessage } from './chat.ts';
import { AGENT, type Endpoints } from './endpoint.ts';
import { Input, Text, Time } from './fields.ts';
import { Statement, StoredPayLine } from './pay.ts';
import { Business } from './settings.ts';
import { Task } from './tasks.ts';

const SyncPage = Type.Object({
  tasks: Type.Array(Task),
  payLines: Type.Array(StoredPayLine),
  statements: Type.Array(Statement),
  cash: Type.Optional(Type.Array(CashEntry)),
  chat: Type.Optional(Type.Array(ChatMessage)),
  agent: Type.Optional(Agent),
  business: Type.Optional(Business),
  cursor: Type.String(),
  more: Type.Boolean(),
  restored: Type.Boolean({ description: 'The server went back to a backup: drop the cache and resend recent work.' }),
  epoch: Type.String({ description: 'Changes when the server goes back to a backup.' }),
  serverTime: Time,
});
export type SyncPage = Static<typeof SyncPage>;

export type OfficeTopic =
  | 'agents'
  | 'backups'
  | 'cash'
  | 'chat'
  | 'deliveries'
  | 'devices'
  | 'keys'
  | 'messages'
  | 'pay'
  | 'paydays'
  | 'places'
  | 'positions'
  | 'settings'
  | 'staff'
  | 'tasks'
  | 'teams'
  | 'webhooks';

/** The ids that changed, by topic. */
export type OfficeChanges = Partial<Record<OfficeTopic, string[]>>;

/** What the server sends on the `/events` WebSocket. A message only says what to fetch, so losing one loses nothing. */
export type SocketMessage =
  | { title: 'Ready' | 'Pong'; data: Record<string, never> }
  /** With a `version`, that task alone changed, and whoever holds it in that version need not fetch. */
  | { title: 'New task' | 'Changed'; data: { taskId?: string; version?: number } }
  | { title: 'Office changed'; data: OfficeChanges };

export const syncEndpoints = {
  'GET /sync': {
    summary: 'What changed for this agent',
    description:
      'Without a cursor it gives the open tasks first, then history from the newest. Call again while `more` is true.',
    access: AGENT,
    query: Input({ after: Type.Optional(Text(200, 'The `cursor` of the last reply.')) }),
    reply: SyncPage,
  },
  'GET /time': {
    summary: "The server's clock and epoch",
    access: 'public',
    reply: Type.Object({ serverTime: Time, epoch: SyncPage.properties.epoch }),
  },
} as const satisfies Endpoints;
