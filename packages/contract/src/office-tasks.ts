import { STATUS_ORDER, TASK_STATUSES, TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import {
  Amount,
  ById,
  Currency,
  Email,
  Id,
  Input,
  Latitude,
  Longitude,
  Maybe,
  Name,
  Next,
  Nullable,
  OneOf,
  Paging,
  Text,
  Time,
} from './fields.ts';
import { ActionId, Barcodes, EndReason, Proof, StatusEvent, Task, TaskDetails, TaskKind } from './tasks.ts';

export const officeTaskProblems = {
  task_ended: [409, 'This task has ended'],
  stale_edit: [409, 'Somebody else changed this in the meantime'],
  fee_fixed: [409, 'The fee is fixed once the task is accepted'],
  not_accepted: [409, 'No agent has accepted this task'],
  goods_picked_up: [409, 'The goods have been picked up. Reassign the task with a handover point'],
  not_retriable: [409, 'Only a failed or cancelled task can be tried again'],
  service_code_taken: [409, 'Another task has this service code'],
  agent_not_approved: [409, 'This agent is not approved'],
  agent_unavailable: [409, 'This agent is not available for on-demand requests'],
} as const;

const Assignment = Type.Object({
  id: Type.String(),
  agentId: Type.String(),
  agentName: Type.String(),
  status: OneOf(TASK_STATUSES),
  offeredAt: Time,
  endedAt: Nullable(Time),
  endReason: EndReason,
  events: Type.Array(StatusEvent),
});

export const LateEvidence = Type.Object(
  {
    ...Type.Pick(StatusEvent, ['id', 'status', 'at', 'receivedAt', 'lat', 'lng', 'note', 'barcodes']).properties,
    cause: Type.Optional(Type.String({ description: 'The code of the refusal, such as `wrong_pin`.' })),
    taskId: Type.String(),
    assignmentId: Type.String(),
    agentId: Type.String(),
    agentName: Type.String(),
    proof: Nullable(Proof),
    resolution: OneOf(['paid', 'dismissed', null]),
  },
  { description: 'A step that an agent recorded, but that could no longer be applied.' },
);
export type LateEvidence = Static<typeof LateEvidence>;

export const OfficeTask = Type.Object({
  id: Type.String(),
  serviceCode: Type.String(),
  externalId: Nullable(Type.String()),
  kind: TaskKind,
  status: OneOf(['unassigned', ...STATUS_ORDER, 'failed', 'cancelled']),
  agentId: Nullable(Type.String()),
  agentName: Nullable(Type.String()),
  assignmentId: Nullable(Type.String()),
  ...TaskDetails.properties,
  customerEmail: Type.String(),
  teamId: Nullable(Type.String()),
  requires: Task.properties.requires,
  pinConfirmed: Task.properties.pinConfirmed,
  requestExpiresAt: Nullable(Time),
  nobodyFoundAt: Nullable(Type.String({ ...Time, description: 'Since when no agent has been left to ask.' })),
  dispatchReason: Type.String({ description: 'Why this agent was chosen, or what the task is waiting for.' }),
  events: Type.Array(StatusEvent, { description: 'Those of the current assignment.' }),
  proof: Nullable(Proof),
  cancellation: Nullable(Type.Object({ at: Time, byName: Type.String(), reason: Type.String() })),
  firstPickup: Task.properties.firstPickup,
  goodsDestination: Task.properties.goodsDestination,
  cashStillDue: Type.Optional(
    Type.String({ ...Amount, description: 'What is left of `cashToCollect` to collect. A retry asks for this.' }),
  ),
  cashWarning: Type.Optional(
    Type.String({ description: 'While late evidence waits: its cash leaves the customer paying too much or little.' }),
  ),
  failureOpen: Type.Boolean({ description: 'It failed, and nobody has retried or dismissed it yet.' }),
  retryOfId: Nullable(Type.String({ description: 'The attempt before this one.' })),
  retriedAsId: Nullable(Type.String({ description: 'The attempt after this one.' })),
  assignments: Type.Array(Assignment, { description: 'Each offer and its answer, oldest first.' }),
  lateEvidence: Type.Array(LateEvidence),
  revision: Type.Integer({ description: 'Rises with each edit.' }),
  erasedAt: Nullable(Type.String({ ...Time, description: "When the customer's details were erased." })),
  createdAt: Time,
  updatedAt: Time,
  endedAt: Nullable(Time),
});
export type OfficeTask = Static<typeof OfficeTask>;

const details = TaskDetails.properties;

const TaskEdit = Type.Object({
  ...Type.Partial(TaskDetails).properties,
  customerName: Maybe(details.customerName),
  customerPhone: Maybe(details.customerPhone),
  customerEmail: Maybe(Email),
  customerAddress: Maybe(details.customerAddress),
  merchantName: Maybe(details.merchantName),
  merchantPhone: Maybe(details.merchantPhone),
  pickupAddress: Maybe(details.pickupAddress),
  dispatchNotes: Maybe(details.dispatchNotes),
  cashToCollect: Maybe(Type.String({ ...Amount, description: 'What the customer pays the agent at the door.' })),
  cashCurrency: Maybe(Type.String({ ...Currency, description: "The task's currency when left out." })),
  barcodes: Maybe(Barcodes),
  teamId: Maybe(Type.String({ ...Id, description: 'Only its members are offered the task.' })),
  requestExpiresAt: Maybe(
    Type.String({
      ...Time,
      description:
        'Only for a scheduled task. The end of its window when left out, and again when the window is moved.',
    }),
  ),
});
export type TaskEdit = Static<typeof TaskEdit>;

const NewTask = Input({
  ...TaskEdit.properties,
  kind: TaskKind,
  serviceCode: Maybe(
    Type.String({
      ...Name,
      maxLength: TEXT_LIMITS.short,
      description: 'One that no task has, letter case and accents aside. The next of `SRV-10001` and on when left out.',
    }),
  ),
  agentId: Type.Optional(Nullable(Id)),
  externalId: Type.Optional(Nullable(Type.String({ ...Name, description: 'Your own id. Makes a repeat harmless.' }))),
  actionId: Type.Optional(ActionId),
});
export type NewTask = Static<typeof NewTask>;

const revision = Type.Optional(Type.Integer());
const assignmentId = Type.Optional(
  Nullable(Type.String({ ...Id, description: 'As you last saw it. Refused if another agent has the task by now.' })),
);

const Assigning = Input({
  agentId: Id,
  handover: Type.Optional(Input({ address: Name, lat: Type.Optional(Latitude), lng: Type.Optional(Longitude) })),
});
const goodsDestination = Maybe(
  Text(TEXT_LIMITS.address, 'Where goods already picked up go. The pickup when left out.'),
);
const Cancelling = Input({ reason: Maybe(Text(TEXT_LIMITS.note)), goodsDestination });
const Closing = Input({ status: OneOf(['successful', 'failed']), reason: Name, goodsDestination });
const Retrying = Input(Type.Partial(Type.Omit(NewTask, ['externalId', 'serviceCode', 'actionId'])).properties);

export const officeTaskEndpoints = {
  'POST /office/tasks': {
    summary: 'Create a task',
    description:
      'Needs a `customerAddress` or drop coordinates. An on-demand task with no `agentId` is offered automatically. ' +
      'A known `externalId` gives 200 and the existing task.',
    access: OFFICE,
    body: NewTask,
    reply: OfficeTask,
    statuses: [201, 200],
    problems: [
      'agent_not_approved',
      'agent_unavailable',
      'agent_not_in_team',
      'service_code_taken',
      'action_id_reused',
    ],
  },
  'GET /office/tasks': {
    summary: 'List tasks, newest first',
    description: 'With an `externalId` or a `serviceCode`, only the task that has it.',
    access: OFFICE,
    query: Input({ externalId: Type.Optional(Name), serviceCode: Type.Optional(Name), ...Paging.properties }),
    reply: Type.Object({ tasks: Type.Array(OfficeTask), next: Next }),
  },
  'GET /office/tasks/{id}': { summary: 'One task', access: OFFICE, params: ById, reply: OfficeTask },
  'PATCH /office/tasks/{id}': {
    summary: 'Edit an open task',
    description: 'Its agent sees what changed. With `revision`, the edit is refused if another came first.',
    access: OFFICE,
    params: ById,
    body: Input({ ...TaskEdit.properties, revision }),
    reply: OfficeTask,
    problems: ['task_ended', 'stale_edit', 'fee_fixed'],
  },
  'POST /office/tasks/{id}/assign': {
    summary: 'Offer a task to an agent',
    description: 'Takes it from the agent who has it. After pickup it needs a `handover`, which becomes the pickup.',
    access: OFFICE,
    params: ById,
    body: Input({ ...Assigning.properties, assignmentId }),
    reply: OfficeTask,
    problems: ['task_ended', 'stale_edit', 'agent_not_approved', 'agent_unavailable', 'agent_not_in_team'],
  },
  'POST /office/tasks/{id}/unassign': {
    summary: 'Take a task back from its agent, before pickup',
    access: OFFICE,
    params: ById,
    body: Input({ assignmentId }),
    reply: OfficeTask,
    problems: ['task_ended', 'stale_edit', 'goods_picked_up'],
  },
  'POST /office/tasks/{id}/cancel': {
    summary: 'Cancel a task',
    access: OFFICE,
    params: ById,
    body: Input({ ...Cancelling.properties, assignmentId }),
    reply: OfficeTask,
    problems: ['task_ended', 'stale_edit'],
  },
  'POST /office/tasks/{id}/close': {
    summary: 'Close a task for its agent',
    description:
      'For a dead phone. Fails the task, or records its remaining steps with your reason in place of proof. ' +
      'Cash counts as collected in full, unless the agent recorded another amount.',
    access: OFFICE,
    params: ById,
    body: Input({ ...Closing.properties, assignmentId }),
    reply: OfficeTask,
    problems: ['task_ended', 'stale_edit', 'not_accepted'],
  },
  'POST /office/tasks/{id}/retry': {
    summary: 'Try a failed or cancelled task again',
    description:
      'Makes a new task that is linked to this one and has its details, but for those you send. ' +
      'Its window starts now unless you give one. A repeat gives 200 and the same new task.',
    access: OFFICE,
    params: ById,
    body: Retrying,
    reply: OfficeTask,
    statuses: [201, 200],
    problems: ['not_retriable', 'agent_not_approved', 'agent_unavailable', 'agent_not_in_team'],
  },
  'POST /office/tasks/{id}/dismiss-failure': {
    summary: 'Say that a failed task needs nothing more',
    access: OFFICE,
    params: ById,
    reply: OfficeTask,
  },
  'POST /office/tasks/bulk': {
    summary: 'Do one thing to many tasks',
    description: 'Send exactly one of the actions. A task that refuses it holds up no other.',
    access: OFFICE,
    body: Input({
      tasks: Type.Array(Input({ id: Id, revision, assignmentId }), { minItems: 1, maxItems: 500 }),
      edit: Type.Optional(Input(TaskEdit.properties)),
      assign: Type.Optional(Assigning),
      unassign: Type.Optional(Input({})),
      cancel: Type.Optional(Cancelling),
      close: Type.Optional(Closing),
      retry: Type.Optional(Retrying),
      dismissFailure: Type.Optional(Input({})),
    }),
    reply: Type.Object({
      refused: Type.Array(Type.Object({ id: Type.String(), code: Type.String(), detail: Type.String() })),
    }),
  },
} as const satisfies Endpoints;
