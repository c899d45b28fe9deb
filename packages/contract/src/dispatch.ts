import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Id, Input, LocalDate, Nullable, OneOf, Time } from './fields.ts';

export const PLAN_LIMITS = { tasks: 2000, agents: 200 } as const;

export const dispatchProblems = {
  plan_too_large: [422, 'There are too many tasks for one plan'],
  planner_busy: [429, 'Other plans are being made. Try again in a few seconds'],
} as const;

const PlannedStop = Type.Object({
  taskId: Type.String(),
  serviceCode: Type.String(),
  kind: OneOf(['pickup', 'drop']),
  name: Type.String(),
  address: Type.String(),
  point: Nullable(Type.Object({ lat: Type.Number(), lng: Type.Number() })),
  expectedAt: Time,
  late: Type.Boolean({ description: "It is expected after the end of the task's window." }),
  held: Type.Boolean({ description: 'The agent has this task already.' }),
});

const PlannedRound = Type.Object({
  agentId: Type.String(),
  taskIds: Type.Array(Type.String(), { description: 'The tasks that the plan adds for this agent.' }),
  metres: Type.Integer({ description: 'Along straight lines.' }),
  stops: Type.Array(PlannedStop),
});
export type PlannedRound = Static<typeof PlannedRound>;

export const dispatchEndpoints = {
  'POST /office/plan/preview': {
    summary: "Spread a day's unassigned scheduled tasks over some agents",
    description: `Assigns nothing. The agents keep the tasks they have. A plan holds up to ${PLAN_LIMITS.tasks} tasks.`,
    access: OFFICE,
    changesNothing: true,
    body: Input({
      day: LocalDate,
      agentIds: Type.Array(Id, { minItems: 1, maxItems: PLAN_LIMITS.agents, uniqueItems: true }),
    }),
    reply: Type.Object({ rounds: Type.Array(PlannedRound) }),
    problems: ['plan_too_large', 'planner_busy', 'agent_not_approved'],
  },
  'POST /office/plan/assign': {
    summary: 'Assign the rounds of a plan',
    description: 'All or none. It is refused if a task has since ended or gone to another agent, and safe to repeat.',
    access: OFFICE,
    body: Input({
      rounds: Type.Array(Input({ agentId: Id, taskIds: Type.Array(Id, { maxItems: PLAN_LIMITS.tasks }) }), {
        maxItems: PLAN_LIMITS.agents,
      }),
    }),
    reply: Type.Object({ assigned: Type.Integer() }),
    problems: [
      'plan_too_large',
      'stale_edit',
      'task_ended',
      'agent_not_approved',
      'agent_unavailable',
      'agent_not_in_team',
    ],
  },
} as const satisfies Endpoints;
