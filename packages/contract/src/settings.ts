import { FIELD_TYPES, TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE, OWNER } from './endpoint.ts';
import { Amount, Currency, Email, Id, Input, Name, Nullable, OneOf, Phone, Text, TimeZone } from './fields.ts';

export const Region = Type.String({
  format: 'region',
  description: 'ISO 3166 country code. Numbers typed the local way are read as numbers of this country.',
  examples: ['DE'],
});

const TemplateFields = Type.Array(
  Input({
    key: Type.String({ maxLength: 60, format: 'field-key' }),
    label: Name,
    type: OneOf(FIELD_TYPES),
    required: Type.Boolean(),
    options: Type.Optional(Type.Array(Name, { maxItems: 300 })),
  }),
  { maxItems: 50 },
);

const SignupTemplate = Type.Object({ id: Nullable(Type.String()), name: Type.String(), fields: TemplateFields });
export type SignupTemplate = Static<typeof SignupTemplate>;

export const ProofRules = Input(
  Type.Partial(
    Type.Object({
      photo: Type.Boolean(),
      signature: Type.Boolean(),
      recipientName: Type.Boolean(),
      pin: Type.Boolean({ description: "The PIN on the customer's tracking page." }),
      scan: Type.Boolean({ description: "Each parcel's barcode, at `picked_up` and at `delivered`." }),
      fields: TemplateFields,
    }),
  ).properties,
);
export type ProofRules = Static<typeof ProofRules>;

const TaskTemplate = Input({
  id: Id,
  name: Name,
  serviceVisit: Type.Boolean({ description: "Work at the customer's place, with steps worded to fit." }),
  baseFee: Type.Optional(Amount),
  feePerKm: Type.Optional(Amount),
  requires: Type.Optional(ProofRules),
});
export type TaskTemplate = Static<typeof TaskTemplate>;

const SupportInfo = Type.Object({
  phone: Phone,
  email: Email,
  address: Text(TEXT_LIMITS.address),
  website: Text(TEXT_LIMITS.address),
});
export type SupportInfo = Static<typeof SupportInfo>;

const Speed = Type.Number({ minimum: 1, maximum: 120 });

/** What the app knows of the business, also before anybody logs in. */
export const Business = Type.Object({
  name: Text(TEXT_LIMITS.line),
  timeZone: TimeZone,
  region: Region,
  currency: Currency,
  support: SupportInfo,
  signupTemplate: SignupTemplate,
  failureReasons: Type.Array(Name, { maxItems: 30 }),
  chatEnabled: Type.Boolean({ description: 'Whether agents and dispatch can write to each other.' }),
  vehicleSpeeds: Type.Object(
    { bike: Speed, scooter: Speed, car: Speed, van: Speed },
    { additionalProperties: false, description: 'Kilometres an hour through town, along the straight line.' },
  ),
  mapStyleUrl: Type.String(),
});
export type Business = Static<typeof Business>;

const Settings = Type.Object({
  ...Type.Omit(Business, ['mapStyleUrl']).properties,
  offerSeconds: Type.Integer({ minimum: 1, maximum: 3600, description: 'How long an on-demand request waits.' }),
  dispatchMode: OneOf(['automatic', 'manual'], 'Whether on-demand tasks are offered without a dispatcher.'),
  sendTrackingLinks: Type.Boolean({ description: 'Whether customers get their tracking link by SMS or mail.' }),
  retentionDays: Nullable(
    Type.Integer({ minimum: 3, maximum: 3650, description: "Days after a task's end until its customer is erased." }),
  ),
  taskTemplates: Type.Array(TaskTemplate, { maxItems: 100 }),
  teams: Type.Array(Type.Object({ id: Id, name: Name }), { description: 'Changed at `/office/teams`.' }),
});
export type Settings = Static<typeof Settings>;

export const settingsEndpoints = {
  'GET /business': { summary: 'The business that this server belongs to', access: 'public', reply: Business },
  'GET /signup-template': { summary: 'The fields that sign-up asks for', access: 'public', reply: SignupTemplate },
  'GET /support': { summary: 'How to reach support', access: 'public', reply: SupportInfo },
  'GET /office/settings': { summary: 'The settings', access: OFFICE, reply: Settings },
  'PATCH /office/settings': {
    summary: 'Change settings',
    access: OWNER,
    body: Input({
      ...Type.Partial(Type.Omit(Settings, ['signupTemplate', 'support', 'teams'])).properties,
      support: Type.Optional(Input(Type.Partial(SupportInfo).properties)),
    }),
    reply: Settings,
  },
  'PUT /office/signup-template': {
    summary: 'Set the fields that sign-up asks for',
    access: OWNER,
    body: Input({ name: Name, fields: TemplateFields }),
    reply: SignupTemplate,
  },
} as const satisfies Endpoints;
