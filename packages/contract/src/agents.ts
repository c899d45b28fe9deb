import { VEHICLE_TYPES } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { AGENT, type Endpoints, OFFICE } from './endpoint.ts';
import {
  ById,
  Done,
  Input,
  Latitude,
  Longitude,
  Name,
  Nullable,
  OneOf,
  Text,
  Time,
  TimeZone,
  UploadKey,
} from './fields.ts';
import { ActionId, Receipt } from './tasks.ts';

export const TemplateAnswers = Type.Unsafe<Record<string, string>>({
  type: 'object',
  additionalProperties: Text(1000),
  maxProperties: 50,
  description: "By field key. A photo field's answer is an upload key.",
});

export const Agent = Type.Object({
  id: Type.String(),
  authUserId: Type.String(),
  state: OneOf(['pending', 'approved', 'deactivated', 'deleted']),
  name: Type.String(),
  email: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  photoUrl: Nullable(Type.String({ description: 'A path on this server. Fetch it with the same token.' })),
  vehicleType: OneOf(VEHICLE_TYPES),
  vehiclePlate: Type.String(),
  vehicleColour: Type.String(),
  available: Type.Boolean(),
  unavailableReason: OneOf(['missed_requests', null], 'Set when the server turned availability off.'),
  shiftEndsAt: Nullable(Time),
  timeZone: Type.String(),
  lastLat: Nullable(Type.Number()),
  lastLng: Nullable(Type.Number()),
  lastPositionAt: Nullable(Time),
  templateId: Nullable(Type.String()),
  templateAnswers: TemplateAnswers,
  createdAt: Time,
  version: Type.Integer({ description: 'Of two copies, the one with the higher version is newer.' }),
});
export type Agent = Static<typeof Agent>;

const ProfileEdit = Type.Partial(
  Type.Object({
    name: Name,
    photoKey: Nullable(UploadKey),
    vehicleType: OneOf(VEHICLE_TYPES),
    vehiclePlate: Text(40),
    vehicleColour: Text(40),
    templateAnswers: TemplateAnswers,
  }),
);
export type ProfileEdit = Static<typeof ProfileEdit>;

export const agentEndpoints = {
  'GET /me': { summary: 'The agent who is logged in', access: AGENT, reply: Agent },
  'PATCH /me': {
    summary: 'Change the profile or availability',
    description: 'With an `actionId`, a repeat changes nothing, so it cannot undo a later edit.',
    access: AGENT,
    body: Input({
      ...ProfileEdit.properties,
      available: Type.Optional(Type.Boolean()),
      shiftEndsAt: Type.Optional(Nullable(Time)),
      timeZone: Type.Optional(TimeZone),
      actionId: Type.Optional(ActionId),
    }),
    reply: Type.Object({ ...Agent.properties, receipt: Type.Optional(Receipt) }),
    problems: ['action_id_reused'],
  },
  'PUT /me/position': {
    summary: 'Report where the agent is',
    access: AGENT,
    body: Input({ lat: Latitude, lng: Longitude }),
    reply: Done,
  },
  'GET /office/agents': {
    summary: 'List the agents',
    access: OFFICE,
    reply: Type.Object({ agents: Type.Array(Agent) }),
  },
  'GET /office/agents/{id}': { summary: 'One agent', access: OFFICE, params: ById, reply: Agent },
  'POST /office/agents/{id}/approve': { summary: 'Let an agent get work', access: OFFICE, params: ById, reply: Agent },
} as const satisfies Endpoints;
