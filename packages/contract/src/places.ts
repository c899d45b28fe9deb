import { TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { ById, Done, Input, Latitude, Longitude, Name, Nullable, OneOf, Phone, Text } from './fields.ts';

export const placeProblems = {
  look_up_failed: [502, 'The address look-up service did not answer'],
} as const;

const Address = Type.String({ ...Name, maxLength: TEXT_LIMITS.address });

const MerchantInput = Input({
  name: Name,
  address: Address,
  phone: Type.Optional(Phone),
  lat: Type.Optional(Nullable(Latitude)),
  lng: Type.Optional(Nullable(Longitude)),
});

const Merchant = Type.Object({
  id: Type.String(),
  name: Type.String(),
  address: Type.String(),
  phone: Type.String(),
  lat: Nullable(Latitude),
  lng: Nullable(Longitude),
});
export type Merchant = Static<typeof Merchant>;

const AddressPin = Input({ address: Address, lat: Latitude, lng: Longitude });
export type AddressPin = Static<typeof AddressPin>;

const PlaceMatch = Type.Object({
  label: Type.String(),
  lat: Latitude,
  lng: Longitude,
  source: OneOf(['link', 'remembered', 'look_up']),
});
export type PlaceMatch = Static<typeof PlaceMatch>;

export const placeEndpoints = {
  'GET /office/merchants': {
    summary: 'The saved merchants, by name',
    access: OFFICE,
    reply: Type.Object({ merchants: Type.Array(Merchant) }),
  },
  'POST /office/merchants': {
    summary: 'Save a merchant',
    access: OFFICE,
    body: MerchantInput,
    reply: Merchant,
    statuses: [201],
  },
  'PUT /office/merchants/{id}': {
    summary: 'Change a saved merchant',
    description: 'Existing tasks keep the details they have.',
    access: OFFICE,
    params: ById,
    body: MerchantInput,
    reply: Merchant,
  },
  'DELETE /office/merchants/{id}': { summary: 'Remove a saved merchant', access: OFFICE, params: ById, reply: Done },
  'GET /office/address-pins': {
    summary: 'The first 50 remembered pins, by address',
    access: OFFICE,
    query: Input({ startsWith: Type.Optional(Text(TEXT_LIMITS.address)) }),
    reply: Type.Object({
      pins: Type.Array(AddressPin),
      more: Type.Boolean(),
      canLookUp: Type.Boolean({ description: 'Whether a look-up service is set up.' }),
    }),
  },
  'PUT /office/address-pins': {
    summary: 'Remember the pin of an address',
    description: 'A task that later comes with this address and no coordinates gets this pin.',
    access: OFFICE,
    body: AddressPin,
    reply: Done,
  },
  'DELETE /office/address-pins': {
    summary: 'Forget the pin of an address',
    access: OFFICE,
    query: Input({ address: Address }),
    reply: Done,
  },
  'GET /office/places': {
    summary: 'Find where an address, a map link or a pair of coordinates is',
    description: 'A link is read, never opened. An address with no remembered pin goes to the look-up service, if any.',
    access: OFFICE,
    query: Input({ text: Type.String({ ...Name, maxLength: 4000 }) }),
    reply: Type.Object({ matches: Type.Array(PlaceMatch), canLookUp: Type.Boolean() }),
    problems: ['look_up_failed'],
  },
} as const satisfies Endpoints;
