import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { ById, Done, Id, Input, Name } from './fields.ts';

export const teamProblems = {
  agent_not_in_team: [409, "This agent is not in the task's team"],
  team_in_use: [409, 'Open tasks still name this team'],
} as const;

const Team = Type.Object({ id: Type.String(), name: Type.String(), agentIds: Type.Array(Type.String()) });
export type Team = Static<typeof Team>;

const agentIds = Type.Optional(
  Type.Array(Id, { maxItems: 20_000, description: 'All of its members. An agent can be in several teams.' }),
);

export const teamEndpoints = {
  'GET /office/teams': { summary: 'The teams', access: OFFICE, reply: Type.Object({ teams: Type.Array(Team) }) },
  'POST /office/teams': {
    summary: 'Add a team',
    access: OFFICE,
    body: Input({ name: Name, agentIds }),
    reply: Team,
    statuses: [201],
  },
  'PATCH /office/teams/{id}': {
    summary: "Change a team's name or members",
    description: 'An agent who leaves keeps the tasks they have.',
    access: OFFICE,
    params: ById,
    body: Input({ name: Type.Optional(Name), agentIds }),
    reply: Team,
  },
  'DELETE /office/teams/{id}': {
    summary: 'Remove a team',
    access: OFFICE,
    params: ById,
    reply: Done,
    problems: ['team_in_use'],
  },
} as const satisfies Endpoints;
