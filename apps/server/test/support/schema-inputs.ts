// Inputs derived from a JSON schema. None of them is a web address, so none makes the server call anybody.
import * as fc from 'fast-check';

/** The first of each is ordinary, and the others are as odd as the schema allows. */
const BY_FORMAT = {
  'date-time': [
    '2030-03-02T09:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999-23:59',
    '1969-12-31t00:00:00z',
  ],
  date: ['2026-03-02', '0000-01-01', '9999-12-31'],
  decimal: ['7.50', '0', '-0.01', '999999999999.99', '0.000000000001'],
  currency: ['EUR', 'JPY', 'KWD'],
  region: ['DE', 'TA'],
  'time-zone': ['Europe/Berlin', 'pacific/kiritimati', '+05:45'],
  'field-key': ['licence', 'A-_'],
};
const ODD_TEXTS = [
  '',
  ' ',
  '-1',
  '0',
  'null',
  '{}',
  '[]',
  '__proto__',
  'constructor',
  `'"\\%_`,
  '=1+1',
  '<b>',
  'a\r\nb',
  'عنوان 🚲',
  '1.2.x',
  '%zz',
];

const typeOf = (schema) => [schema.type].flat()[0];
const takes = (schema, type) => [schema.type].flat().includes(type);

/** `known` gives a text that passes the server's own rules, such as a real id, by its field's name. */
export function ordinaryValue(schema, known, name = '') {
  if (schema.anyOf) return ordinaryValue(schema.anyOf[0], known, name);
  if (schema.enum) return schema.enum[0];
  switch (typeOf(schema)) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [key, ordinaryValue(schema.properties[key], known, key)]),
      );
    case 'array':
      return [ordinaryValue(schema.items, known, name)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return schema.const ?? BY_FORMAT[schema.format]?.[0] ?? known(name) ?? 'Sample text';
  }
}

/** Values that mostly pass the schema, and so reach the code behind it. */
export function oddValues(schema, known, name = '') {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((branch) => oddValues(branch, known, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (typeOf(schema) === 'array')
    return fc.array(oddValues(schema.items, known, name), { minLength: schema.minItems, maxLength: 3 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [key, oddValues(field, known, key)]);
    // Few optional fields at a time, or one of them would always be refused first.
    const optional = fields.filter(([key]) => !schema.required?.includes(key));
    return fc
      .subarray(optional, { maxLength: Math.min(3, optional.length) })
      .chain((chosen) =>
        fc.record(Object.fromEntries(fields.filter((field) => chosen.includes(field) || !optional.includes(field)))),
      );
  }
  const extremes = [schema.minimum ?? -1e300, schema.maximum ?? 1e300, 0];
  const odd = {
    object: [{ constructor: 'x' }, { '': '' }],
    boolean: [false],
    integer: extremes,
    number: [...extremes, 5e-324],
    string: BY_FORMAT[schema.format] ?? [...ODD_TEXTS, 'ß '.repeat(Math.min(schema.maxLength ?? 1000, 1000) / 2)],
  }[typeOf(schema) ?? 'string'];
  return fc.oneof(
    { weight: 2, arbitrary: fc.constant(ordinaryValue(schema, known, name)) },
    { weight: 1, arbitrary: fc.constantFrom(...odd, ...(takes(schema, 'null') ? [null] : [])) },
  );
}

/** Each way to break one rule of the schema, as `[value, name of the field at fault]`. In a URL all is text. */
export function* brokenValues(schema, known, inUrl, name = '') {
  if (!schema.type) return;
  const type = typeOf(schema);
  const wrong = [
    !inUrl && [type === 'string' ? 7.5 : 'text'],
    !inUrl && name && !takes(schema, 'null') && [null],
    inUrl && ['integer', 'number', 'boolean'].includes(type) && ['text'],
    (schema.enum ?? schema.format) && [' '],
    schema.pattern && ['a\0b'],
    schema.maxLength && ['x'.repeat(schema.maxLength + 1)],
    schema.minimum !== undefined && [schema.minimum - 1],
    schema.maximum !== undefined && [schema.maximum + 1],
    type === 'integer' && [1.5],
    schema.maxItems && [Array(schema.maxItems + 1).fill(ordinaryValue(schema.items, known, name))],
  ];
  for (const [value] of wrong.filter(Boolean)) yield [value, name];

  if (schema.items) for (const [item, field] of brokenValues(schema.items, known, inUrl, name)) yield [[item], field];
  if (!schema.properties) return;
  const ordinary = ordinaryValue(schema, known, name);
  if (!inUrl && schema.additionalProperties === false) yield [{ ...ordinary, misspelt: 1 }, 'misspelt'];
  for (const key of inUrl ? [] : (schema.required ?? [])) yield [{ ...ordinary, [key]: undefined }, key];
  for (const [key, property] of Object.entries(schema.properties))
    for (const [value, field] of brokenValues(property, known, inUrl, key))
      yield [{ ...ordinary, [key]: value }, field];
}
