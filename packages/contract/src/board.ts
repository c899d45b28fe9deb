import { type Static, Type } from 'typebox';
import { Agent } from './agents.ts';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Input, LocalDate, Next, Paging, Text, Time } from './fields.ts';
import { OfficeTask } from './office-tasks.ts';

export const BoardTask = Type.Pick(OfficeTask, [
  'id',
  'serviceCode',
  'kind',
  'status',
  'agentId',
  'assignmentId',
  'templateId',
  'teamId',
  'merchantName',
  'customerName',
  'customerAddress',
  'dropLat',
  'dropLng',
  'scheduledStart',
  'scheduledEnd',
  'nobodyFoundAt',
  'failureOpen',
  'retriedAsId',
  'revision',
  'updatedAt',
  'endedAt',
  'erasedAt',
]);
export type BoardTask = Static<typeof BoardTask>;

const BoardAgent = Type.Pick(Agent, ['id', 'name', 'state', 'mustChangePassword', 'available', 'vehicleType', 'phone']);
export type BoardAgent = Static<typeof BoardAgent>;

const AgentPosition = Type.Object({ agentId: Type.String(), lat: Type.Number(), lng: Type.Number(), at: Time });
export type AgentPosition = Static<typeof AgentPosition>;

const OnlyIds = Type.Optional(Text(4000, 'Task ids with commas between them. Only these tasks are considered.'));

export const boardEndpoints = {
  'GET /office/board/tasks': {
    summary: "A day's tasks, in brief",
    description:
      'With a `day`: the open tasks that start on it, and those that ended on it. ' +
      'Without: every open task, every failure that awaits a decision, and what ended today.',
    access: OFFICE,
    query: Input({ day: Type.Optional(LocalDate), ids: OnlyIds }),
    reply: Type.Object({
      tasks: Type.Array(BoardTask),
      more: Type.Boolean({ description: 'Only the first 10,000 open and the last 10,000 ended tasks are given.' }),
    }),
  },
  'GET /office/board/search': {
    summary: 'Find tasks by code, external id, name, address, email or phone number',
    description:
      'A page looks through up to 10,000 tasks from the newest, and gives up to 200, so an empty page may have a `next`. ' +
      'A whole service code or external id is found on the first page however old it is.',
    access: OFFICE,
    query: Input({ text: Text(200), after: Paging.properties.after, ids: OnlyIds }),
    reply: Type.Object({ tasks: Type.Array(BoardTask), next: Next }),
  },
  'GET /office/board/agents': {
    summary: 'Every agent, in brief',
    access: OFFICE,
    reply: Type.Object({ agents: Type.Array(BoardAgent) }),
  },
  'GET /office/board/positions': {
    summary: 'Where the agents are who are available or have a task under way',
    access: OFFICE,
    reply: Type.Object({ positions: Type.Array(AgentPosition), serverTime: Time }),
  },
  'GET /office/first-run': {
    summary: 'The address that phones are given, and whether work has begun',
    access: OFFICE,
    reply: Type.Object({ publicUrl: Type.String(), hasTasks: Type.Boolean() }),
  },
} as const satisfies Endpoints;
