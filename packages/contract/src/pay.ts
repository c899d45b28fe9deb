import { PAY_LINE_KINDS, TASK_STATUSES } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { CashHolder } from './cash.ts';
import { type Endpoints, OFFICE, OWNER } from './endpoint.ts';
import { Amount, ById, Currency, Done, Id, Input, LocalDate, Name, Nullable, OneOf, Time } from './fields.ts';
import { LateEvidence } from './office-tasks.ts';
import { ActionId } from './tasks.ts';

export const payProblems = {
  nothing_to_pay: [409, 'There is nothing to pay'],
} as const;

const Totals = Type.Array(Type.Object({ currency: Currency, amount: Amount }));
const OfAgent = { agentId: Type.String(), agentName: Type.String() };

export const StoredPayLine = Type.Object({
  id: Type.String(),
  kind: OneOf(PAY_LINE_KINDS),
  taskId: Nullable(Type.String()),
  serviceCode: Nullable(Type.String()),
  amount: Amount,
  currency: Currency,
  date: LocalDate,
  at: Time,
  reason: Nullable(Type.String()),
  version: Type.Integer(),
});
export type StoredPayLine = Static<typeof StoredPayLine>;

export const Statement = Type.Object(
  {
    id: Type.String(),
    lastDay: LocalDate,
    totals: Totals,
    closedAt: Time,
    paidAt: Nullable(Time),
    version: Type.Integer(),
  },
  { description: "Every line of an agent's up to `lastDay` that no earlier statement took. Its lines never change." },
);
export type Statement = Static<typeof Statement>;

const AgentEarnings = Type.Object({ ...OfAgent, paidTasks: Type.Integer(), totals: Totals });
export type AgentEarnings = Static<typeof AgentEarnings>;

const UnpaidTrip = Type.Object({
  ...OfAgent,
  taskId: Type.String(),
  serviceCode: Type.String(),
  status: OneOf(TASK_STATUSES),
  date: LocalDate,
  reason: Type.String(),
  fee: Amount,
  currency: Currency,
});
export type UnpaidTrip = Static<typeof UnpaidTrip>;

const cashHeld = Type.Array(CashHolder, { description: 'What agents hold now. It is not taken from their pay.' });

const PaydaySummary = Type.Object({ id: Type.String(), lastDay: LocalDate, closedAt: Time });
const Payday = Type.Object({
  ...PaydaySummary.properties,
  cashHeld,
  statements: Type.Array(Type.Object({ ...Statement.properties, ...OfAgent })),
});
export type Payday = Static<typeof Payday>;

const Days = Input({ from: LocalDate, to: LocalDate });
const BOTH_DAYS = "Both days are included. Dates are the agent's own.";

export const payEndpoints = {
  'GET /office/earnings': {
    summary: 'What each agent earned',
    description: BOTH_DAYS,
    access: OFFICE,
    query: Days,
    reply: Type.Object({ agents: Type.Array(AgentEarnings) }),
  },
  'GET /office/agents/{id}/earnings': {
    summary: 'What an agent earned',
    description: BOTH_DAYS,
    access: OFFICE,
    params: ById,
    query: Days,
    reply: Type.Object({ totals: Totals }),
  },
  'GET /office/agents/{id}/pay-lines': {
    summary: "An agent's fees and adjustments",
    description: BOTH_DAYS,
    access: OFFICE,
    params: ById,
    query: Days,
    reply: Type.Object({ payLines: Type.Array(StoredPayLine) }),
  },
  'POST /office/agents/{id}/adjustments': {
    summary: "Add to an agent's pay, or take from it",
    description:
      'The agent sees it on a line of its own, with the reason. A mistake is put right by another adjustment.',
    access: OFFICE,
    params: ById,
    body: Input({
      amount: Amount,
      currency: Type.Optional(Currency),
      reason: Name,
      date: Type.Optional(LocalDate),
      actionId: Type.Optional(ActionId),
    }),
    reply: StoredPayLine,
    statuses: [201],
    problems: ['action_id_reused'],
  },
  'GET /office/late-evidence': {
    summary: 'Recorded work that waits for a decision',
    access: OFFICE,
    reply: Type.Object({
      lateEvidence: Type.Array(
        Type.Object({
          ...LateEvidence.properties,
          serviceCode: Nullable(
            Type.String({ description: 'Null for a task that a restore lost. Pay it by adjustment.' }),
          ),
        }),
      ),
    }),
  },
  'POST /office/tasks/{id}/pay-anyway': {
    summary: 'Pay the fee for a task that did not succeed',
    description: "It also settles that agent's late evidence. A repeat pays nothing more.",
    access: OFFICE,
    params: ById,
    body: Input({ agentId: Id }),
    reply: StoredPayLine,
    problems: ['nothing_to_pay'],
  },
  'POST /office/tasks/{id}/dismiss-evidence': {
    summary: "Settle an agent's late evidence without paying",
    description: 'The evidence stays with the task.',
    access: OFFICE,
    params: ById,
    body: Input({ agentId: Id }),
    reply: Done,
  },
  'GET /office/paydays/next': {
    summary: 'What a payday would close, and the trips that it would leave unpaid',
    access: OWNER,
    query: Input({ lastDay: LocalDate }),
    reply: Type.Object({ agents: Type.Array(AgentEarnings), unpaidTrips: Type.Array(UnpaidTrip), cashHeld }),
  },
  'POST /office/paydays': {
    summary: "Close everybody's statement",
    access: OWNER,
    body: Input({ lastDay: LocalDate }),
    reply: Payday,
    statuses: [201],
    problems: ['nothing_to_pay'],
  },
  'GET /office/paydays': {
    summary: 'List paydays, newest first',
    access: OWNER,
    reply: Type.Object({ paydays: Type.Array(PaydaySummary) }),
  },
  'GET /office/paydays/{id}': { summary: "A payday's statements", access: OWNER, params: ById, reply: Payday },
  'GET /office/paydays/{id}/export': {
    summary: "A payday's statements as CSV",
    access: OWNER,
    params: ById,
    query: Input({
      rows: Type.Optional(OneOf(['totals', 'lines'], 'One row per agent and currency, unless `lines`.')),
    }),
    reply: 'bytes',
  },
  'POST /office/paydays/{id}/paid': {
    summary: 'Mark statements as paid, or as not paid after all',
    access: OWNER,
    params: ById,
    body: Input({
      paid: Type.Boolean(),
      agentId: Type.Optional(Type.String({ ...Id, description: "Everybody's when left out." })),
    }),
    reply: Payday,
  },
} as const satisfies Endpoints;
