import { ACTORS, BARCODE_LIMITS, PIN_LIMITS, PROOF_LIMITS, TASK_STATUSES, TEXT_LIMITS } from '@field-agent/domain';
import { type Static, type TString, type TUnsafe, Type } from 'typebox';
import { AGENT, type Endpoints } from './endpoint.ts';
import {
  Amount,
  ById,
  Currency,
  Id,
  Input,
  Latitude,
  Longitude,
  Maybe,
  Nullable,
  OneOf,
  Phone,
  Text,
  Time,
  UploadKey,
} from './fields.ts';
import { ProofRules } from './settings.ts';

export const taskProblems = {
  invalid_step: [409, 'That step is not possible now'],
  request_expired: [409, 'The request has expired'],
  agent_deactivated: [409, 'This agent has been deactivated'],
  earlier_step_missing: [409, 'The step before this one has not arrived'],
  proof_required: [422, 'Add a photo or a signature'],
  proof_too_early: [422, 'Send the proof with the step that ends the task: successful or failed'],
  proof_incomplete: [422, 'The proof lacks something that this task requires'],
  scan_required: [422, "Send each of the task's barcodes with this step"],
  wrong_pin: [409, 'The PIN is wrong'],
  pin_locked: [409, 'Too many wrong PINs. Only dispatch can close this task now'],
  reason_required: [422, 'Give a reason'],
  upload_missing: [422, 'This agent has uploaded no such file'],
  action_id_reused: [422, 'This actionId was used for another action'],
} as const;

export const ActionId = Type.String({ ...Id, description: 'A UUID that makes the request safe to repeat.' });

export const Receipt = Type.Object(
  {
    actionId: Type.String(),
    outcome: OneOf(['applied', 'refused', 'late_evidence'], '`late_evidence`: refused, but kept for the office.'),
  },
  { description: 'The stored outcome of an action. A repeat of the action gets the same one.' },
);
export type Receipt = Static<typeof Receipt>;

export const StatusEvent = Type.Object({
  id: Type.String(),
  taskId: Type.String(),
  status: OneOf(TASK_STATUSES),
  at: Time,
  receivedAt: Type.Optional(Time),
  by: OneOf(ACTORS),
  byName: Type.Optional(Type.String({ description: 'Who in the office did it.' })),
  lat: Type.Optional(Type.Number()),
  lng: Type.Optional(Type.Number()),
  note: Type.Optional(Type.String()),
  barcodes: Type.Optional(Type.Array(Type.String(), { description: 'Those scanned with this step.' })),
});

export const Barcodes = Type.Array(Type.String({ ...Text(BARCODE_LIMITS.length), format: 'filled' }), {
  maxItems: BARCODE_LIMITS.perTask,
});

const Pin = Text(PIN_LIMITS.digits, 'As the customer reads it from their tracking page.');

const byFieldKey = (value: TString): TUnsafe<Record<string, string>> =>
  Type.Unsafe({ type: 'object', propertyNames: Text(60), additionalProperties: value, maxProperties: 50 });

const ProofContent = Type.Object({
  photoKeys: Type.Array(UploadKey, { maxItems: PROOF_LIMITS.photos }),
  signatureKey: Nullable(UploadKey),
  notes: Text(PROOF_LIMITS.notesLength),
  failureReason: Nullable(Text(TEXT_LIMITS.line)),
  recipientName: Type.Optional(Text(TEXT_LIMITS.line)),
  cash: Type.Optional(
    Input({
      amount: Amount,
      currency: Currency,
      reason: Type.Optional(Text(TEXT_LIMITS.line, 'Why it is not the amount that was due.')),
    }),
  ),
  answers: Type.Optional(byFieldKey(Text(TEXT_LIMITS.note))),
  answerPhotos: Type.Optional(byFieldKey(UploadKey)),
});

export const Proof = Type.Object({
  id: Type.String(),
  taskId: Type.String(),
  ...ProofContent.properties,
  createdAt: Time,
});

const ProofInput = Input({
  ...Type.Partial(ProofContent).properties,
  photoKeys: Maybe(ProofContent.properties.photoKeys),
  notes: Maybe(ProofContent.properties.notes),
  pin: Type.Optional(Pin),
});

/** What the office says about a task, and may edit while it is open. */
export const TaskDetails = Type.Object({
  templateId: Nullable(Id),
  customerName: Text(TEXT_LIMITS.line),
  customerPhone: Phone,
  customerAddress: Text(TEXT_LIMITS.address),
  dropLat: Nullable(Latitude),
  dropLng: Nullable(Longitude),
  merchantName: Text(TEXT_LIMITS.line),
  merchantPhone: Phone,
  pickupAddress: Text(TEXT_LIMITS.address),
  pickupLat: Nullable(Latitude),
  pickupLng: Nullable(Longitude),
  scheduledStart: Time,
  scheduledEnd: Time,
  readyAt: Nullable(Type.String({ ...Time, description: 'When the goods can be picked up.' })),
  fee: Amount,
  currency: Currency,
  dispatchNotes: Text(TEXT_LIMITS.dispatchNotes),
  cashToCollect: Type.Optional(Amount),
  cashCurrency: Type.Optional(Currency),
  barcodes: Type.Optional(Barcodes),
});
export type TaskDetails = Static<typeof TaskDetails>;

export const TaskKind = OneOf(['on_demand', 'scheduled']);

export const EndReason = OneOf(
  ['expired', 'taken_back', null],
  'Tells a missed request from a declined one, and a task taken from this agent from a cancelled one.',
);

const DetailValue = Type.Unsafe<string | number | null>({});

export const Task = Type.Object(
  {
    id: Type.String(),
    assignmentId: Type.String(),
    agentId: Type.String(),
    serviceCode: Type.String(),
    kind: TaskKind,
    status: OneOf(TASK_STATUSES),
    ...TaskDetails.properties,
    templateName: Nullable(Type.String()),
    serviceVisit: Type.Boolean(),
    requires: Type.Optional(
      Type.Object(
        { ...ProofRules.properties, region: Type.Optional(Type.String()) },
        { description: 'What the template required when the task was offered. Fixed once it is accepted.' },
      ),
    ),
    pinConfirmed: Type.Optional(Type.Boolean()),
    requestExpiresAt: Nullable(Time),
    events: Type.Array(StatusEvent),
    proof: Nullable(Proof),
    edits: Type.Array(
      Type.Object({
        at: Time,
        field: Type.Unsafe<keyof TaskDetails>(Type.String()),
        from: DetailValue,
        to: DetailValue,
      }),
      { description: 'What the office changed since the offer.' },
    ),
    firstPickup: Type.Optional(
      Type.Pick(TaskDetails, ['pickupAddress', 'pickupLat', 'pickupLng'], {
        description: 'Where the goods came from, once a handover point has become the pickup.',
      }),
    ),
    goodsDestination: Nullable(Type.String({ description: 'Where the goods go when the task ends after pickup.' })),
    endedAt: Nullable(Time),
    endReason: EndReason,
    withheld: Type.Boolean({ description: "The customer's details are no longer shown to this agent." }),
    updatedAt: Time,
    version: Type.Integer({ description: 'Of two copies of an assignment, the one with the higher version is newer.' }),
  },
  { description: 'One assignment of a task, as its agent sees it.' },
);
export type Task = Static<typeof Task>;

const Step = Input({
  status: OneOf(TASK_STATUSES),
  actionId: Type.Optional(ActionId),
  assignmentId: Type.Optional(Type.String({ ...Id, description: "The caller's newest when left out." })),
  follows: Type.Optional(
    Nullable(
      Type.String({
        ...Id,
        description:
          'For a step that waited in a queue: the `actionId` of the one before it on this assignment, or null. ' +
          'Such a step waits for that one, and is kept as late evidence if it cannot be applied.',
      }),
    ),
  ),
  shownFee: Type.Optional(Input({ amount: Amount, currency: Currency })),
  at: Type.Optional(Time),
  lat: Type.Optional(Nullable(Latitude)),
  lng: Type.Optional(Nullable(Longitude)),
  note: Maybe(Text(TEXT_LIMITS.note)),
  barcodes: Maybe(Barcodes),
  proof: Maybe(ProofInput),
});
export type Step = Static<typeof Step>;

const stepProblems = [
  'invalid_step',
  'request_expired',
  'earlier_step_missing',
  'proof_required',
  'proof_too_early',
  'proof_incomplete',
  'scan_required',
  'wrong_pin',
  'pin_locked',
  'reason_required',
  'upload_missing',
  'action_id_reused',
] as const;

export const taskEndpoints = {
  'GET /tasks/{id}': { summary: "One of the agent's tasks", access: AGENT, params: ById, reply: Task },
  'POST /tasks/{id}/status': {
    summary: 'Take a step',
    description: '`successful` needs a photo or a signature, and `failed` needs `proof.failureReason`.',
    access: AGENT,
    params: ById,
    body: Step,
    reply: Type.Object({ ...Task.properties, receipt: Type.Optional(Receipt) }),
    problems: stepProblems,
  },
  'POST /tasks/{id}/pin': {
    summary: "Check the customer's PIN",
    description: `After a right one the proof needs none. A task allows ${PIN_LIMITS.wrongTries} wrong ones, here and in proofs together.`,
    access: AGENT,
    params: ById,
    body: Input({ pin: Pin }),
    reply: Task,
    problems: ['wrong_pin', 'pin_locked', 'invalid_step'],
  },
  'POST /tasks/{id}/hand-in': {
    summary: 'Hand in a step after the login has ended',
    description:
      'The same as taking the step, for tasks offered before the login ended. The reply says nothing about the task.',
    access: ['hand_in'],
    params: ById,
    body: Step,
    reply: Type.Object({ receipt: Type.Optional(Receipt) }),
    problems: [...stepProblems, 'agent_deactivated'],
  },
} as const satisfies Endpoints;
