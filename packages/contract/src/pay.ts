import { PAY_LINE_KINDS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Amount, ById, Currency, Input, LocalDate, Nullable, OneOf, Time } from './fields.ts';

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

export const payEndpoints = {
  'GET /office/agents/{id}/earnings': {
    summary: 'What an agent earned',
    description: "Both days are included. Dates are the agent's own.",
    access: OFFICE,
    params: ById,
    query: Input({ from: LocalDate, to: LocalDate }),
    reply: Type.Object({ totals: Type.Array(Type.Object({ currency: Currency, amount: Amount })) }),
  },
} as const satisfies Endpoints;
