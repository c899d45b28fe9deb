import { TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Amount, ById, Currency, Input, Maybe, Next, Nullable, OneOf, Paging, Text, Time } from './fields.ts';
import { ActionId } from './tasks.ts';

export const cashProblems = { cash_held: [409, 'This agent still holds cash. Record its hand-in first'] } as const;

export const CashEntry = Type.Object(
  {
    id: Type.String(),
    kind: OneOf(['collected', 'handed_in']),
    amount: Type.String({ ...Amount, description: 'What it adds to the balance, so a hand-in is negative.' }),
    currency: Currency,
    balance: Type.String({ ...Amount, description: 'What the agent holds in this currency afterwards.' }),
    taskId: Nullable(Type.String()),
    serviceCode: Nullable(Type.String()),
    byName: Nullable(Type.String({ description: 'Who in the office recorded it.' })),
    note: Type.String(),
    at: Time,
    version: Type.Integer(),
  },
  { description: 'It never changes. A mistake is put right by another entry.' },
);
export type CashEntry = Static<typeof CashEntry>;

export const CashHolder = Type.Object({
  agentId: Type.String(),
  agentName: Type.String(),
  totals: Type.Array(Type.Object({ currency: Currency, amount: Amount })),
});
export type CashHolder = Static<typeof CashHolder>;

export const cashEndpoints = {
  'GET /office/cash': {
    summary: 'The cash that each agent holds',
    description: 'Lists everybody who has ever collected any.',
    access: OFFICE,
    reply: Type.Object({ agents: Type.Array(CashHolder) }),
  },
  'GET /office/agents/{id}/cash': {
    summary: 'What an agent collected and handed in, newest first',
    access: OFFICE,
    params: ById,
    query: Paging,
    reply: Type.Object({ entries: Type.Array(CashEntry), next: Next }),
  },
  'POST /office/agents/{id}/cash': {
    summary: 'Record cash that an agent handed in',
    description: 'A negative amount takes a mistaken hand-in back.',
    access: OFFICE,
    params: ById,
    body: Input({
      amount: Amount,
      currency: Type.Optional(Currency),
      note: Maybe(Text(TEXT_LIMITS.line)),
      actionId: Type.Optional(ActionId),
    }),
    reply: CashEntry,
    statuses: [201],
    problems: ['action_id_reused'],
  },
} as const satisfies Endpoints;
