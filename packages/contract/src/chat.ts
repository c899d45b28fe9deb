import { CHAT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { AGENT, type Endpoints, OFFICE } from './endpoint.ts';
import { ById, Done, Id, Input, Maybe, Next, Nullable, OneOf, Paging, Text, Time } from './fields.ts';
import { ActionId, Receipt } from './tasks.ts';

export const chatProblems = { chat_off: [409, 'Chat is turned off in the settings'] } as const;

export const ChatMessage = Type.Object({
  id: Type.String(),
  by: OneOf(['agent', 'office']),
  byName: Nullable(Type.String({ description: 'Who in the office wrote it.' })),
  text: Type.String({ description: "Empty once its task's customer is erased or, for the agent, withheld." }),
  taskId: Nullable(Type.String()),
  serviceCode: Nullable(Type.String()),
  announcement: Type.Boolean(),
  at: Time,
  readAt: Nullable(Type.String({ ...Time, description: 'When the other side read it.' })),
  position: Type.Integer({ description: 'Rises along the thread.' }),
  version: Type.Integer(),
});
export type ChatMessage = Static<typeof ChatMessage>;

const Thread = Type.Object({
  agentId: Type.String(),
  agentName: Type.String(),
  unread: Type.Integer(),
  last: ChatMessage,
});
export type Thread = Static<typeof Thread>;

const Written = {
  text: Type.String({ ...Text(CHAT_LIMITS.textLength), format: 'filled' }),
  actionId: Type.Optional(ActionId),
};
const taskId = Maybe(Type.String({ ...Id, description: 'A task that this agent has or had.' }));
const Read = Input({ ids: Type.Array(Text(250), { maxItems: CHAT_LIMITS.readAtOnce }) });

export const chatEndpoints = {
  'POST /chat': {
    summary: 'Write to dispatch',
    description: 'The thread itself comes with `GET /sync`.',
    access: AGENT,
    body: Input({ ...Written, taskId, at: Type.Optional(Time) }),
    reply: Type.Object({ ...ChatMessage.properties, receipt: Type.Optional(Receipt) }),
    statuses: [201],
    problems: ['action_id_reused', 'agent_not_approved'],
  },
  'POST /chat/read': {
    summary: 'Mark messages from dispatch as read',
    access: AGENT,
    body: Read,
    reply: Type.Object({ chat: Type.Array(ChatMessage) }),
  },
  'GET /office/chat': {
    summary: 'The threads: those with unread messages, and the 200 latest',
    access: OFFICE,
    reply: Type.Object({ threads: Type.Array(Thread) }),
  },
  'GET /office/agents/{id}/chat': {
    summary: "An agent's thread, newest first",
    access: OFFICE,
    params: ById,
    query: Paging,
    reply: Type.Object({ messages: Type.Array(ChatMessage), next: Next }),
  },
  'POST /office/agents/{id}/chat': {
    summary: 'Write to an agent',
    access: OFFICE,
    params: ById,
    body: Input({ ...Written, taskId }),
    reply: ChatMessage,
    statuses: [201],
    problems: ['chat_off', 'action_id_reused', 'agent_not_approved'],
  },
  'POST /office/agents/{id}/chat/read': {
    summary: "Mark an agent's messages as read",
    access: OFFICE,
    changesNothing: true,
    params: ById,
    body: Read,
    reply: Done,
  },
  'POST /office/announcements': {
    summary: 'Write to everyone on duty',
    description:
      'It goes into the thread of each agent who is available, or has a task under way or accepted for today.',
    access: OFFICE,
    body: Input({ ...Written, teamId: Maybe(Id) }),
    reply: Type.Object({ recipients: Type.Integer() }),
    statuses: [201],
    problems: ['chat_off', 'action_id_reused'],
  },
} as const satisfies Endpoints;
