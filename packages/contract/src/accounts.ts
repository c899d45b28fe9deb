import { TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { Agent, TemplateAnswers } from './agents.ts';
import { AGENT, type Endpoints, OFFICE } from './endpoint.ts';
import { Currency, Done, Email, Input, Name, Nullable, OneOf, Password, Phone, Text, TimeZone } from './fields.ts';
import { Region } from './settings.ts';

export const accountProblems = {
  wrong_credentials: [401, 'Wrong email/number or password'],
  wrong_code: [401, 'The code is wrong or has expired'],
  invite_expired: [401, 'This invite has expired, ask for a new one'],
  wrong_password: [403, 'The current password is wrong'],
  password_change_required: [403, 'Choose a new password first'],
  login_ended: [401, 'This login has ended, log in again'],
  setup_link_invalid: [403, 'This set-up link is not valid, or was used already'],
  task_under_way: [409, 'Finish the task that is under way first, or ask dispatch to take it over'],
  account_exists: [409, 'Account already exists, log in instead'],
} as const;

const Tokens = Type.Object({ accessToken: Type.String(), refreshToken: Type.String() });
export type Tokens = Static<typeof Tokens>;

const AgentLogin = Type.Object({
  ...Tokens.properties,
  handInToken: Type.String({ description: 'Outlives the login. Reads nothing; hands in unsent work and logs out.' }),
  agent: Agent,
});
export type AgentLogin = Static<typeof AgentLogin>;

const Staff = Type.Object({ id: Type.String(), name: Type.String(), role: OneOf(OFFICE) });
export type Staff = Static<typeof Staff>;

const Identifier = Text(TEXT_LIMITS.email, 'An email address or a mobile number.');
const Code = Text(40, 'Works once. Spaces are ignored.');

export const accountEndpoints = {
  'POST /auth/signup': {
    summary: 'Sign up as an agent',
    description: 'Needs an email address or a mobile number. The agent gets no work until the office approves them.',
    access: 'public',
    body: Input({
      name: Name,
      email: Type.Optional(Nullable(Email)),
      phone: Type.Optional(Nullable(Phone)),
      password: Password,
      templateAnswers: Type.Optional(TemplateAnswers),
    }),
    reply: AgentLogin,
    statuses: [201],
    problems: ['account_exists', 'rate_limited'],
  },
  'POST /auth/login': {
    summary: 'Log in as an agent',
    description: "Takes a password or a sign-in code. Logging in by code voids an invite's password.",
    access: 'public',
    body: Input({ identifier: Identifier, password: Type.Optional(Password), code: Type.Optional(Code) }),
    reply: AgentLogin,
    problems: ['wrong_credentials', 'wrong_code', 'invite_expired', 'rate_limited'],
  },
  'POST /auth/code': {
    summary: 'Send an agent a sign-in code',
    description: 'The reply is the same whether or not the account exists.',
    access: 'public',
    body: Input({ identifier: Identifier }),
    reply: Type.Object({
      channelReady: Type.Boolean({ description: 'When false, nothing is sent, and the office can give a code.' }),
    }),
    statuses: [202],
    problems: ['rate_limited'],
  },
  'POST /auth/password': {
    summary: 'Change the password',
    description:
      "With an access token it takes `currentPassword` or `code`, or neither to replace an invite's password. Without one it takes `identifier` and `code`. All other logins end.",
    access: 'public',
    body: Input({
      identifier: Type.Optional(Identifier),
      currentPassword: Type.Optional(Password),
      code: Type.Optional(Code),
      newPassword: Password,
    }),
    reply: Done,
    problems: ['unauthenticated', 'wrong_password', 'wrong_code', 'invite_expired', 'rate_limited'],
  },
  'POST /me/identifier': {
    summary: 'Send a code to a new email address or number',
    access: AGENT,
    body: Input({ identifier: Identifier }),
    reply: Done,
    statuses: [202],
    problems: ['account_exists', 'channel_not_set_up', 'rate_limited'],
  },
  'POST /me/identifier/confirm': {
    summary: 'Take the new email address or number into use',
    access: AGENT,
    body: Input({ code: Code }),
    reply: Agent,
    problems: ['wrong_code', 'account_exists', 'rate_limited'],
  },
  'POST /auth/refresh': {
    summary: 'Get a new access token',
    description: 'The refresh token stays the same, so a lost reply costs nothing. Each use extends its life.',
    access: 'public',
    body: Input({ refreshToken: Text(200) }),
    reply: Tokens,
    problems: ['login_ended'],
  },
  'POST /auth/logout': {
    summary: 'End this login',
    description: 'An agent also becomes unavailable.',
    access: ['agent', 'hand_in', ...OFFICE],
    beforePasswordChange: true,
    reply: Done,
  },
  'POST /office/setup': {
    summary: "Name the business and make the owner's account",
    description: 'Works once, with the token of the set-up link that the server prints while it has no owner.',
    access: 'public',
    body: Input({
      token: Text(200),
      business: Input({ name: Name, timeZone: TimeZone, region: Region, currency: Currency }),
      name: Name,
      email: Email,
      password: Password,
    }),
    reply: Tokens,
    statuses: [201],
    problems: ['setup_link_invalid'],
  },
  'POST /office/login': {
    summary: 'Log in to the back office',
    access: 'public',
    body: Input({ identifier: Identifier, password: Password }),
    reply: Type.Object({ ...Tokens.properties, mustChangePassword: Type.Boolean() }),
    problems: ['wrong_credentials', 'invite_expired', 'rate_limited'],
  },
  'GET /office/me': { summary: 'Who is calling', access: OFFICE, reply: Staff },
} as const satisfies Endpoints;
