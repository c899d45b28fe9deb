import { type Static, Type } from 'typebox';
import { type Endpoints, OWNER } from './endpoint.ts';
import { Id, Input, Name, Nullable, Time } from './fields.ts';

export const privacyProblems = {
  task_open: [409, 'A task that is still open cannot be erased'],
} as const;

export const MOST_TASKS_PER_ERASURE = 2000;

const CustomerTask = Type.Object({
  id: Type.String(),
  serviceCode: Type.String(),
  customerName: Type.String(),
  customerAddress: Type.String(),
  endedAt: Nullable(Time),
});
export type CustomerTask = Static<typeof CustomerTask>;

export const privacyEndpoints = {
  'GET /office/erasures/matches': {
    summary: "Find a customer's tasks",
    description: `By their whole name, phone number or email address, or by a service code. At most ${MOST_TASKS_PER_ERASURE} at a time.`,
    access: OWNER,
    query: Input({ customer: Name }),
    reply: Type.Object({ tasks: Type.Array(CustomerTask) }),
  },
  'POST /office/erasures': {
    summary: 'Erase the customer from tasks, for good',
    description:
      "Removes name, contacts, address, positions, notes and proof, here and on agents' phones. Fees and dates stay.",
    access: OWNER,
    body: Input({ taskIds: Type.Array(Id, { minItems: 1, maxItems: MOST_TASKS_PER_ERASURE }) }),
    reply: Type.Object({ erased: Type.Integer() }),
    problems: ['not_found', 'task_open'],
  },
} as const satisfies Endpoints;
