import { CURRENCIES, isTimeZone, REGIONS } from '@field-agent/domain';
import { Ajv, type ErrorObject } from 'ajv';
import formats from 'ajv-formats';
import type { FastifySchemaCompiler } from 'fastify';
import { invalidFields, type Refusal } from '../refusal.ts';

const dateTime = formats.default.get('date-time') as { validate: (value: string) => boolean };

const FORMATS: Record<string, { message: string; validate?: (value: string) => boolean }> = {
  'date-time': {
    message: 'must be an ISO 8601 time with its offset, such as 2027-03-02T09:00:00Z',
    // RFC 3339 allows leap seconds and offsets without minutes, which Date cannot read.
    validate: (value) => dateTime.validate(value) && !Number.isNaN(Date.parse(value)),
  },
  date: { message: 'must be a date such as 2027-03-02' },
  decimal: {
    message: 'must be a decimal string such as "7.50"',
    validate: (value) => /^-?\d{1,12}(\.\d{1,12})?$/.test(value),
  },
  currency: { message: 'must be an ISO 4217 code such as EUR', validate: (value) => CURRENCIES.includes(value) },
  region: { message: 'must be an ISO 3166 country code such as DE', validate: (value) => REGIONS.includes(value) },
  'time-zone': { message: 'must be a time zone such as Europe/Berlin', validate: isTimeZone },
  filled: { message: 'must not be empty', validate: (value) => value.trim() !== '' },
  'field-key': {
    message: 'must start with a letter, and hold only letters, digits, _ and -',
    validate: (value) => /^[a-z][\w-]*$/i.test(value) && !(value in Object.prototype),
  },
};

export function createValidatorCompiler(): FastifySchemaCompiler<object> {
  // Only a URL needs its text turned into numbers. In a body, `"fee": 7.5` is a mistake to report.
  const [forBody, forUrl] = [createAjv(false), createAjv(true)];
  return ({ schema, httpPart }) =>
    (input) => {
      // Ajv compiles a schema once, and so only those that are used.
      const validate = (httpPart === 'body' ? forBody : forUrl).compile(schema);
      return validate(input) || { error: validate.errors ?? [] };
    };
}

export function createAjv(coerceTypes: boolean): Ajv {
  const ajv = formats.default(
    new Ajv({ coerceTypes, allErrors: true, verbose: true, strict: false, validateSchema: false }),
    ['date'],
  );
  for (const [name, { validate }] of Object.entries(FORMATS)) if (validate) ajv.addFormat(name, validate);
  return ajv;
}

const MOST_FAULTS_SHOWN = 20;

export function refusalFor(
  errors: Pick<ErrorObject, 'instancePath' | 'keyword' | 'params' | 'message' | 'parentSchema'>[],
): Refusal {
  return invalidFields(
    errors
      .slice(0, MOST_FAULTS_SHOWN)
      .map(({ instancePath, keyword, params, parentSchema, message = 'is not valid' }) => {
        const { missingProperty, additionalProperty, type, limit, allowedValues } = params as Record<
          string,
          string | undefined
        >;
        const { format = '' } = (parentSchema ?? {}) as { format?: string };
        const plainer: Record<string, string | undefined> = {
          required: 'is required',
          additionalProperties: 'is not a field of this request',
          pattern: 'holds a character that cannot be stored',
          enum: `must be one of ${String(allowedValues).replaceAll(',', ', ')}`,
          format: FORMATS[format]?.message,
          // A time or an amount of the wrong type is best shown an example.
          type: (format !== 'filled' && FORMATS[format]?.message) || `must be ${typeInWords(type)}`,
          maxLength: `must be at most ${limit} characters long`,
          minLength: 'must not be empty',
          maxItems: `must hold at most ${limit} items`,
          minItems: 'must not be empty',
        };
        const path = [...instancePath.split('/'), missingProperty ?? additionalProperty].filter(Boolean);
        return { field: path.join('.') || 'body', message: plainer[keyword] ?? message };
      }),
  );
}

function typeInWords(types: string | string[] = []): string {
  return [types]
    .flat()
    .map((type) => (type === 'null' ? type : `${/^[aio]/.test(type) ? 'an' : 'a'} ${type}`))
    .join(' or ');
}
