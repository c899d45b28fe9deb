import { type Static, Type } from 'typebox';
import { Invite } from './agents.ts';
import { type Endpoints, OFFICE, OWNER } from './endpoint.ts';
import { ById, Done, Email, Id, Input, Name, Next, Nullable, OneOf, Paging, Time } from './fields.ts';

export const staffProblems = {
  last_owner: [409, 'The business needs an owner who has logged in. Make somebody else an owner first'],
} as const;

const StaffRole = OneOf(OFFICE);

const StaffMember = Type.Object({
  id: Type.String(),
  name: Type.String(),
  email: Type.String(),
  role: StaffRole,
  inviteExpiresAt: Nullable(Time),
  createdAt: Time,
});
export type StaffMember = Static<typeof StaffMember>;

const InvitedStaff = Type.Object({ ...StaffMember.properties, invite: Invite });
export type InvitedStaff = Static<typeof InvitedStaff>;

const ApiKey = Type.Object({
  id: Type.String(),
  name: Type.String(),
  role: StaffRole,
  ending: Type.String({ description: "The key's last four characters." }),
  byName: Type.String(),
  createdAt: Time,
});
export type ApiKey = Static<typeof ApiKey>;

const AuditEntry = Type.Object({
  id: Type.String(),
  at: Time,
  actorId: Type.String(),
  actorName: Type.String(),
  action: Type.String({ description: 'The endpoint that was called.', examples: ['PATCH /office/settings'] }),
  summary: Type.String(),
  subjectId: Nullable(Type.String()),
  subjectName: Nullable(Type.String({ description: "A person's or key's name, or a task's service code." })),
  fields: Type.Array(Type.String(), {
    description: 'The fields that were sent. Only choices, amounts, times and ids come with their value.',
    examples: [['customerAddress', 'fee: 7.50']],
  }),
  finished: Type.Boolean({ description: 'False while it runs, or if it broke off: all, some or none of it was done.' }),
});
export type AuditEntry = Static<typeof AuditEntry>;

export const staffEndpoints = {
  'GET /office/staff': {
    summary: 'List the owners and dispatchers',
    access: OWNER,
    reply: Type.Object({ staff: Type.Array(StaffMember) }),
  },
  'POST /office/staff': {
    summary: 'Invite a member of staff',
    access: OWNER,
    body: Input({ name: Name, email: Email, role: StaffRole }),
    reply: InvitedStaff,
    statuses: [201],
    problems: ['account_exists'],
  },
  'PATCH /office/staff/{id}': {
    summary: 'Change a member of staff',
    access: OWNER,
    params: ById,
    body: Input({ name: Type.Optional(Name), role: Type.Optional(StaffRole) }),
    reply: StaffMember,
    problems: ['last_owner'],
  },
  'POST /office/staff/{id}/invite': {
    summary: 'Invite a member of staff again',
    description: 'Their password is replaced, and their logins end.',
    access: OWNER,
    params: ById,
    reply: InvitedStaff,
    problems: ['last_owner'],
  },
  'DELETE /office/staff/{id}': {
    summary: 'Remove a member of staff',
    access: OWNER,
    params: ById,
    reply: Done,
    problems: ['last_owner'],
  },
  'GET /office/keys': { summary: 'List the API keys', access: OWNER, reply: Type.Object({ keys: Type.Array(ApiKey) }) },
  'POST /office/keys': {
    summary: 'Make an API key',
    description: 'Only this reply holds the key itself.',
    access: OWNER,
    body: Input({ name: Name, role: StaffRole }),
    reply: Type.Object({ ...ApiKey.properties, key: Type.String() }),
    statuses: [201],
  },
  'DELETE /office/keys/{id}': { summary: 'Revoke an API key', access: OWNER, params: ById, reply: Done },
  'GET /office/audit': {
    summary: 'Who changed what, newest first',
    access: OWNER,
    query: Input({ actorId: Type.Optional(Id), subjectId: Type.Optional(Id), ...Paging.properties }),
    reply: Type.Object({ entries: Type.Array(AuditEntry), next: Next }),
  },
} as const satisfies Endpoints;
