import { TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { AGENT, type Endpoints, OFFICE, OWNER } from './endpoint.ts';
import { ById, Done, Input, Nullable, OneOf, Text, Time } from './fields.ts';

export const messageProblems = {
  channel_not_set_up: [409, 'This way of sending is not set up'],
  no_push_token: [409, "This agent's phone has not registered for push"],
} as const;

const PLATFORMS = ['ios', 'android', 'web'] as const;
const Platform = OneOf(PLATFORMS);
export type PushPlatform = Static<typeof Platform>;

const Channel = OneOf(['mail', 'sms', ...PLATFORMS]);
export type Channel = Static<typeof Channel>;

const PUSH_KINDS = ['request', 'assigned', 'edited', 'cancelled', 'unavailable', 'chat', 'test'] as const;
const MessagePurpose = OneOf(['invite', 'code', 'tracking', ...PUSH_KINDS]);
export type MessagePurpose = Static<typeof MessagePurpose>;

/** What a push tells the app. It has no `taskId` when it is about several tasks, or none. */
export type PushData = { kind: (typeof PUSH_KINDS)[number]; agentId: string; taskId?: string };
export type WebPushPayload = { title: string; body: string; tag: string; data: PushData };

const Permission = OneOf(['granted', 'denied', 'undetermined']);
const Permissions = Input({ notifications: Permission, location: Permission });

const ChannelState = Type.Object({
  channel: Channel,
  state: OneOf(['not_set_up', 'untried', 'working', 'failing'], 'The last two go by the latest message.'),
  lastTriedAt: Nullable(Time),
  cause: Nullable(Type.String()),
});
export type ChannelState = Static<typeof ChannelState>;

const MessageFailure = Type.Object({
  id: Type.String(),
  at: Time,
  channel: Channel,
  purpose: MessagePurpose,
  recipient: Type.String({ description: "An agent's name, a service code, or part of an address." }),
  cause: Type.String(),
  retryAt: Nullable(Time),
});
export type MessageFailure = Static<typeof MessageFailure>;

export const messageEndpoints = {
  'PUT /me/push-token': {
    summary: 'Register this phone for push',
    description: 'The token belongs to this login alone, and is dropped when the login ends.',
    access: AGENT,
    body: Input({
      platform: Platform,
      token: Text(4096, "The APNs or FCM device token, or the JSON of a browser's push subscription."),
    }),
    reply: Done,
  },
  'GET /push/web-key': {
    summary: 'The key that a browser subscribes to push with',
    access: 'public',
    reply: Type.Object({ publicKey: Type.String() }),
  },
  'GET /app-links': {
    summary: 'Where the native app can be had',
    access: 'public',
    reply: Type.Object({ ios: Nullable(Type.String()), android: Nullable(Type.String()) }),
  },
  'PUT /me/device': { summary: 'Report what this phone permits', access: AGENT, body: Permissions, reply: Done },
  'GET /office/agents/{id}/device': {
    summary: 'Whether push and location work for an agent',
    access: OFFICE,
    params: ById,
    reply: Type.Object({
      ...Permissions.properties,
      push: Type.Array(ChannelState, { description: 'One for each registered phone.' }),
      lastPositionAt: Nullable(Time),
    }),
  },
  'POST /office/agents/{id}/device/test': {
    summary: "Send a test push to an agent's phones",
    access: OFFICE,
    params: ById,
    reply: Done,
    statuses: [202],
    problems: ['no_push_token', 'channel_not_set_up'],
  },
  'GET /office/channels': {
    summary: "Each channel's state, and the latest failures",
    access: OFFICE,
    reply: Type.Object({ channels: Type.Array(ChannelState), failures: Type.Array(MessageFailure) }),
  },
  'POST /office/channels/test': {
    summary: 'Send a test mail or SMS',
    description: "Its result shows as the channel's state.",
    access: OWNER,
    body: Input({ channel: OneOf(['mail', 'sms']), to: Text(TEXT_LIMITS.email) }),
    reply: Done,
    statuses: [202],
    problems: ['channel_not_set_up'],
  },
} as const satisfies Endpoints;
