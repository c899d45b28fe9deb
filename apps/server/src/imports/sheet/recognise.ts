import type { SheetField } from '@field-agent/contract';
import { keyword } from './cells.ts';
import { type Meaning, meaningOf } from './column-names.ts';
import { isInhabitedLatitude, toDegrees } from './coordinates.ts';

/** A column's header, and its first values that are not empty. */
export type Sampled = { name: string; values: string[] };

/** Fields that are gathered from several columns, or taken from the first of them that is filled. */
export const FROM_SEVERAL: ReadonlySet<SheetField> = new Set<SheetField>([
  'customerName',
  'customerPhone',
  'customerEmail',
  'pickupAddress',
  'start',
  'notes',
  'item',
  'quantity',
  'status',
]);

const TIME = /\d:\d\d|\d\s*[ap]m$/i;

function most(values: string[], pattern: RegExp): boolean {
  return values.filter((value) => pattern.test(value)).length > values.length * 0.7;
}

export function recogniseByName(columns: Sampled[]): SheetField[] {
  const keys = columns.map(({ name }) => keyword(name));
  const has = (pattern: RegExp): boolean => keys.some((key) => pattern.test(key));
  const hasOwnAddress = keys.some((key) => !key.startsWith('billing') && meaningOf(key)?.field === 'address');

  const meanings = columns.map(({ name, values }, index): Meaning | undefined => {
    const key = keys[index] ?? '';
    const lastResort = (field: SheetField): Meaning => ({ field, rank: Number.MAX_SAFE_INTEGER });
    // In Shopify's export, "Name" is the order's.
    if (key === 'name' && has(/^(lineitemname|financialstatus)$/)) return { field: 'orderId', rank: -1 };
    if (key === 'pickup' && values.every((value) => /^(true|false|yes|no|[yn01])$/i.test(value))) {
      return lastResort('stopType');
    }
    if (key === 'from' && most(values, TIME)) return lastResort('start');
    if (key === 'to' && most(values, TIME)) return lastResort('end');
    // Whoever pays may live elsewhere, but theirs is often the only phone number.
    if (hasOwnAddress && /^billing(?!phone|email)/.test(key)) return undefined;
    // WooCommerce's record of the carrier and its charge.
    if (key === 'shippingitems' && has(/^shippingtotal$/)) return undefined;
    if (key.startsWith('productitem') && has(/^lineitem1$/)) return undefined;
    const meaning = meaningOf(name);
    // Of two columns called "Address", either may be the pickup's.
    return keys.indexOf(key) === keys.lastIndexOf(key) || meaning?.field === 'notes' ? meaning : undefined;
  });

  return meanings.map((meaning, index) => {
    if (!meaning) return 'ignore';
    const beats = (other: Meaning | undefined, at: number): boolean =>
      other?.field === meaning.field && (other.rank - meaning.rank || at - index) < 0;
    return FROM_SEVERAL.has(meaning.field) || !meanings.some(beats) ? meaning.field : 'ignore';
  });
}

const SHAPES: [SheetField, RegExp][] = [
  ['dropLat', /^[-−(]?\d{1,3}[.,]\d{4,}(e[-+]?\d+|[-)])?$/i],
  ['date', /^\d{1,4}([-/.])\d{1,2}\1\d{2,4}$/],
  ['start', /^\d{1,2}:\d\d/],
  ['customerEmail', /^[^\s@]+@\S+$/],
  ['postcode', /^\d{4,6}(-\d{3,4})?$/],
  ['customerPhone', /^[+(\d][\d\s()./-]{7,}$/],
  ['state', /^[A-Z]{2}$/],
  ['address', /^\d\S* .*\p{L}|\p{L}{2}\.? \d/u],
  ['customerName', /\p{L}{2}/u],
];

/** For a sheet with no header. A shape that two columns share says nothing about either, so both are left out. */
export function recogniseByContent(columns: Sampled[]): SheetField[] {
  const shapes = columns.map(({ values }) => SHAPES.find(([, shape]) => most(values, shape))?.[0] ?? 'ignore');
  const placesOf = (field: SheetField): number[] => shapes.flatMap((shape, index) => (shape === field ? index : []));
  const fields = shapes.map((shape): SheetField => {
    const needsNeighbours = ['customerName', 'state', 'postcode', 'dropLat'].includes(shape);
    return placesOf(shape).length === 1 && !needsNeighbours ? shape : 'ignore';
  });

  const street = fields.indexOf('address');
  if (street < 0) return fields;
  if (shapes[street - 1] === 'customerName') fields[street - 1] = 'customerName';
  for (let index = street + 1; index < shapes.length; index++) {
    const isBesideCode = [shapes[index - 1], shapes[index + 1]].some(
      (shape) => shape === 'state' || shape === 'postcode',
    );
    const part = shapes[index] === 'customerName' && isBesideCode ? 'city' : shapes[index];
    if ((part !== 'city' && part !== 'state' && part !== 'postcode') || fields.includes(part)) break;
    fields[index] = part;
  }

  const [start, end, thirdTime] = placesOf('start');
  if (start !== undefined && end && !thirdTime) [fields[start], fields[end]] = ['start', 'end'];

  const coordinates = placesOf('dropLat');
  const latitudes = coordinates.filter((index) =>
    columns[index]?.values.every((value) => isInhabitedLatitude(toDegrees(value))),
  );
  if (coordinates.length === 2 && latitudes.length === 1) {
    for (const index of coordinates) fields[index] = index === latitudes[0] ? 'dropLat' : 'dropLng';
  }
  return fields;
}
