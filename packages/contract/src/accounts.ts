import { type Static, Type } from 'typebox';
import { Agent, TemplateAnswers } from './agents.ts';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Currency, Done, Email, Input, Name, Nullable, OneOf, Password, Phone, Text, TimeZone } from './fields.ts';
import { Region } from './settings.ts';

export const accountProblems = {
  wrong_credentials: [401, 'Wrong email/number or password'],
  login_ended: [401, 'This login has ended, log in again'],
  setup_link_invalid: [403, 'This set-up link is not valid, or was used already'],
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

const Credentials = Input({ identifier: Text(254, 'An email address or a mobile number.'), password: Password });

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
    problems: ['account_exists'],
  },
  'POST /auth/login': {
    summary: 'Log in as an agent',
    access: 'public',
    body: Credentials,
    reply: AgentLogin,
    problems: ['wrong_credentials'],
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
    body: Credentials,
    reply: Tokens,
    problems: ['wrong_credentials'],
  },
  'GET /office/me': { summary: 'Who is calling', access: OFFICE, reply: Staff },
} as const satisfies Endpoints;
