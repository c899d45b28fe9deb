import { LANGUAGES, TEXT_LIMITS, VEHICLE_TYPES } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { AGENT, type Endpoints, OFFICE, OWNER } from './endpoint.ts';
import {
  ById,
  Done,
  Email,
  Input,
  Latitude,
  Longitude,
  Maybe,
  Name,
  Next,
  Nullable,
  OneOf,
  Paging,
  Phone,
  Text,
  Time,
  TimeZone,
  UploadKey,
} from './fields.ts';
import { ActionId, Receipt } from './tasks.ts';

export const TemplateAnswers = Type.Unsafe<Record<string, string>>({
  type: 'object',
  additionalProperties: Text(TEXT_LIMITS.note),
  maxProperties: 50,
  description: "By field key. A photo field's answer is an upload key.",
});

export const Agent = Type.Object({
  id: Type.String(),
  authUserId: Type.String(),
  state: OneOf(['pending', 'approved', 'deactivated', 'deleted']),
  name: Type.String(),
  email: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  mustChangePassword: Type.Boolean({ description: "They still have an invite's password, and can only replace it." }),
  inviteExpiresAt: Nullable(Time),
  photoUrl: Nullable(Type.String({ description: 'A path on this server. Fetch it with the same token.' })),
  vehicleType: OneOf(VEHICLE_TYPES),
  vehiclePlate: Type.String(),
  vehicleColour: Type.String(),
  available: Type.Boolean(),
  unavailableReason: OneOf(['missed_requests', null], 'Set when the server turned availability off.'),
  shiftEndsAt: Nullable(Time),
  timeZone: Type.String(),
  language: OneOf(LANGUAGES, 'Pushes are written in it.'),
  lastLat: Nullable(Type.Number({ description: 'The office sees the position only while the agent is on duty.' })),
  lastLng: Nullable(Type.Number()),
  lastPositionAt: Nullable(Time),
  pushToken: Nullable(
    Type.String({ description: "The latest from `PUT /me/push-token`. Of a browser's, only the endpoint." }),
  ),
  templateId: Nullable(Type.String()),
  templateAnswers: TemplateAnswers,
  createdAt: Time,
  version: Type.Integer({ description: 'Of two copies, the one with the higher version is newer.' }),
});
export type Agent = Static<typeof Agent>;

const ProfileEdit = Type.Partial(
  Type.Object({
    name: Name,
    photoKey: Nullable(UploadKey),
    vehicleType: OneOf(VEHICLE_TYPES),
    vehiclePlate: Text(TEXT_LIMITS.short),
    vehicleColour: Text(TEXT_LIMITS.short),
    templateAnswers: TemplateAnswers,
  }),
);
export type ProfileEdit = Static<typeof ProfileEdit>;

export const Invite = Type.Object({
  channel: OneOf(['mail', 'sms', null], 'How it is being sent. Null when no channel that reaches them is set up.'),
  expiresAt: Time,
  password: Nullable(Type.String({ description: 'Only when it is not being sent.' })),
  text: Nullable(Type.String({ description: 'The whole invite to pass on by hand, when it is not being sent.' })),
});
export type Invite = Static<typeof Invite>;

const AGENT_GROUPS = ['pending', 'invited', 'active', 'deactivated'] as const;
export type AgentGroup = (typeof AGENT_GROUPS)[number];

const Addresses = { email: Type.Optional(Nullable(Email)), phone: Type.Optional(Nullable(Phone)) };
const SERVERS_OWN = [
  'id',
  'authUserId',
  'state',
  'mustChangePassword',
  'inviteExpiresAt',
  'unavailableReason',
  'lastLat',
  'lastLng',
  'lastPositionAt',
  'pushToken',
  'templateId',
  'createdAt',
  'version',
] as const;

/** Every field of an agent, so that one that was read can be edited and sent back whole. */
const AgentEdit = Input({
  ...Type.Partial(Type.Pick(Agent, SERVERS_OWN)).properties,
  ...ProfileEdit.properties,
  ...Addresses,
  photoUrl: Maybe(Text(TEXT_LIMITS.line, '`/uploads/` and a key. A `photoKey` goes before it.')),
  available: Type.Optional(Type.Boolean()),
  shiftEndsAt: Maybe(Time),
  timeZone: Type.Optional(TimeZone),
  language: Type.Optional(OneOf(LANGUAGES)),
});
export type AgentEdit = Static<typeof AgentEdit>;

const SENT_BACK_WHOLE = 'Send the fields that change, or the whole agent as you read it.';

const InvitedAgent = Type.Object({ ...Agent.properties, invite: Invite });
export type InvitedAgent = Static<typeof InvitedAgent>;

export const agentEndpoints = {
  'GET /me': { summary: 'The agent who is logged in', access: AGENT, beforePasswordChange: true, reply: Agent },
  'DELETE /me': {
    summary: 'Delete the account',
    description: 'The profile is erased. Tasks, fees and dates stay for the books.',
    access: AGENT,
    reply: Agent,
    problems: ['task_under_way', 'cash_held'],
  },
  'PATCH /me': {
    summary: 'Change the profile or availability',
    description: `${SENT_BACK_WHOLE} The email address and number change at \`POST /me/identifier\`. With an \`actionId\`, a repeat changes nothing, so it cannot undo a later edit.`,
    access: AGENT,
    body: Input({ ...AgentEdit.properties, actionId: Type.Optional(ActionId) }),
    reply: Type.Object({ ...Agent.properties, receipt: Type.Optional(Receipt) }),
    problems: ['action_id_reused', 'upload_missing', 'stale_edit'],
  },
  'PUT /me/position': {
    summary: 'Report where the agent is',
    access: AGENT,
    body: Input({ lat: Latitude, lng: Longitude }),
    reply: Done,
  },
  'GET /office/agents': {
    summary: 'List the agents, oldest first',
    access: OFFICE,
    query: Paging,
    reply: Type.Object({ agents: Type.Array(Agent), next: Next }),
  },
  'GET /office/roster': {
    summary: 'Search the agents, a page at a time',
    description: 'Those who wait for approval come first, then the others by name.',
    access: OFFICE,
    query: Input({
      text: Type.Optional(Text(TEXT_LIMITS.line, 'Parts of a name, an email address, a number or a plate.')),
      group: Type.Optional(OneOf(AGENT_GROUPS, 'Without it, all but the deactivated.')),
      page: Type.Optional(Type.Integer({ minimum: 1, maximum: 100_000 })),
    }),
    reply: Type.Object({
      agents: Type.Array(Agent),
      page: Type.Integer(),
      pages: Type.Integer(),
      counts: Type.Record(Type.Enum(AGENT_GROUPS), Type.Integer(), { description: 'Of those that match the search.' }),
    }),
  },
  'GET /office/agents/{id}': { summary: 'One agent', access: OFFICE, params: ById, reply: Agent },
  'POST /office/agents': {
    summary: 'Invite an agent',
    description: 'They are approved already. A sign-up that is waiting for approval loses the address to them.',
    access: OFFICE,
    body: Input({ name: Name, ...Addresses }),
    reply: InvitedAgent,
    statuses: [201],
    problems: ['account_exists'],
  },
  'POST /office/invites': {
    summary: 'Invite a list of agents',
    access: OFFICE,
    body: Input({
      list: Text(
        200_000,
        'Up to 1,000 lines, each with a name and an email address, a number or both, in any order. A name in two columns needs the headings "First name" and "Last name".',
      ),
    }),
    reply: Type.Object({
      agents: Type.Array(InvitedAgent),
      rejected: Type.Array(Type.Object({ line: Type.Integer(), text: Type.String(), message: Type.String() })),
    }),
  },
  'PATCH /office/agents/{id}': {
    summary: 'Edit an agent',
    description: `${SENT_BACK_WHOLE} Only the agent changes their availability, time zone and language. A changed address voids the codes and the invite's password that went to the old one.`,
    access: OFFICE,
    params: ById,
    body: AgentEdit,
    reply: Agent,
    problems: ['account_exists', 'upload_missing', 'stale_edit'],
  },
  'DELETE /office/agents/{id}': {
    summary: "Delete an agent's account",
    description: 'The same as `DELETE /me`, for an agent who can no longer log in.',
    access: OWNER,
    params: ById,
    reply: Agent,
    problems: ['task_under_way', 'cash_held'],
  },
  'POST /office/agents/{id}/invite': {
    summary: 'Invite an agent again',
    description: 'Their password is replaced, and their logins end.',
    access: OFFICE,
    params: ById,
    reply: InvitedAgent,
    problems: ['agent_not_approved'],
  },
  'POST /office/agents/{id}/code': {
    summary: 'Make a sign-in code for an agent',
    description: 'To pass on by hand. It works once, also while guesses at that account are being refused.',
    access: OFFICE,
    params: ById,
    reply: Type.Object({ code: Type.String(), expiresAt: Time }),
    statuses: [201],
    problems: ['agent_deactivated'],
  },
  'POST /office/agents/{id}/approve': {
    summary: 'Approve an agent',
    description: 'Lets a new or deactivated agent get work.',
    access: OFFICE,
    params: ById,
    reply: Agent,
  },
  'POST /office/agents/{id}/deactivate': {
    summary: 'Deactivate an agent',
    description: 'Their logins end. Tasks not yet started return to dispatch, and started ones wait for a dispatcher.',
    access: OFFICE,
    params: ById,
    reply: Agent,
  },
} as const satisfies Endpoints;
