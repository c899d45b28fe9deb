import { TEXT_LIMITS } from '@field-agent/domain';
import {
  type Static,
  type TObject,
  type TOptional,
  type TProperties,
  type TSchema,
  type TString,
  type TUnsafe,
  Type,
} from 'typebox';

/** PostgreSQL can store neither a NUL nor half a surrogate pair. */
const STORABLE_TEXT = '^[^\\u0000\\p{Cs}]*$';

export function Text(maxLength: number, description?: string): TString {
  return Type.String({ maxLength, pattern: STORABLE_TEXT, ...(description && { description }) });
}

// These two avoid `anyOf`, which serialises slowly and gives one error for each branch.
export function Nullable<Schema extends TSchema & { type: string }>(schema: Schema): TUnsafe<Static<Schema> | null> {
  return Type.Unsafe({ ...schema, type: [schema.type, 'null'] });
}

/** A field of a request that may be left out, or be null for none. */
export function Maybe<Schema extends TSchema & { type: string }>(
  schema: Schema,
): TOptional<TUnsafe<Static<Schema> | null>> {
  return Type.Optional(Nullable(schema));
}

export function OneOf<const Value extends string | null>(
  values: readonly Value[],
  description?: string,
): TUnsafe<Value> {
  const type = values.some((value) => value === null) ? ['string', 'null'] : 'string';
  return Type.Unsafe({ type, enum: values, ...(description && { description }) });
}

/** An object in a request. A misspelt field is refused, since ignoring it would lose its value. */
export function Input<Properties extends TProperties>(properties: Properties): TObject<Properties> {
  return Type.Object(properties, { additionalProperties: false });
}

export const Id = Type.String({ minLength: 1, maxLength: 100, pattern: STORABLE_TEXT });
export const Name = Type.String({ maxLength: TEXT_LIMITS.line, pattern: STORABLE_TEXT, format: 'filled' });
export const Time = Type.String({ format: 'date-time', examples: ['2027-03-02T09:00:00Z'] });
export const LocalDate = Type.String({ format: 'date', examples: ['2027-03-02'] });
export const TimeZone = Type.String({ maxLength: 64, format: 'time-zone', examples: ['Europe/Berlin'] });
export const Currency = Type.String({ format: 'currency', description: 'ISO 4217 code.', examples: ['EUR'] });
export const Amount = Type.String({ maxLength: 25, format: 'decimal', examples: ['7.50'] });
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const Email = Text(TEXT_LIMITS.email, 'Letter case and outer spaces are ignored.');
export const Phone = Text(TEXT_LIMITS.short, "E.164, or typed the local way for the business's region.");
export const Password = Text(200, 'At least 8 characters, with a letter and a digit.');
export const UploadKey = Type.String({ ...Id, description: 'From `POST /uploads`.' });

export const ById = Input({ id: Id });
export const USUAL_PAGE_SIZE = 100;
export const Paging = Input({
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 1000, description: `${USUAL_PAGE_SIZE} when left out.` })),
  after: Type.Optional(Text(100, 'The `next` of the page before.')),
});
export const Next = Nullable(Type.String({ description: 'Null on the last page.' }));
export const Done = Type.Object({});
