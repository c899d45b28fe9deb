import type { SheetField } from '@field-agent/contract';
import { normalisePhone, type Point } from '@field-agent/domain';
import { isLink, readMapPoint } from '../../places/map-links.ts';
import { plainFigures } from './cells.ts';
import { type Axes, readPoint } from './coordinates.ts';
import { countryName } from './countries.ts';
import { readAll, ValueFault } from './faults.ts';
import type { Row } from './row.ts';

export type SheetStop = { name: string; phone: string; address: string; point?: Point | null };

export type Geography = {
  /** The sheet's country, or else the business's. */
  region: string;
  findCountry: (text: string) => string | undefined;
  dropAxes: Axes;
  pickupAxes: Axes;
};

const NUMBER_BEFORE_STREET = new Set('US CA GB IE AU NZ FR LU IN PK LK ZA NG GH KE SG MY PH TH VN'.split(' '));
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!)$/;

export function joined(parts: string[], separator: string): string {
  return [...new Set(parts)].filter(Boolean).join(separator);
}

/** The stop that a row's main columns describe. */
export function readStop(row: Row, geography: Geography): SheetStop {
  const region = geography.findCountry(row.text('country')) ?? geography.region;
  const person = row.text('customerName') || `${row.text('firstName')} ${row.text('lastName')}`.trim();
  // Beside a column of first names, "Name" holds the last name.
  const firstName = person.includes(row.text('firstName')) ? '' : `${row.text('firstName')} `;
  const lastName = person.includes(row.text('lastName')) ? '' : ` ${row.text('lastName')}`;
  const [address, point, phone] = readAll(
    () => readAddress(row, region),
    () => readPlace(row, geography),
    () => readPhone(row, 'customerPhone', region),
  );
  return { name: joined([firstName + person + lastName, row.text('company')], ', '), phone, address, point };
}

/** The pickup of a row that holds both stops. */
export function readPickup(row: Row, { region, pickupAxes }: Geography): SheetStop {
  const [phone, point] = readAll(
    () => readPhone(row, 'merchantPhone', region),
    () => readPoint(row, pickupAxes),
  );
  return { name: row.text('merchantName'), phone, address: onOneLine(joined(row.texts('pickupAddress'), ', ')), point };
}

function readPlace(row: Row, { dropAxes }: Geography): Point | undefined {
  const point = readPoint(row, dropAxes) ?? row.read('mapLink', readLinkedPoint);
  if (point || row.text('address')) return point;
  throw row.fault(row.columnName('address') ? 'address' : 'dropLat', 'The address is missing');
}

/** A shortened link holds no point, which is no fault of its row. */
function readLinkedPoint(text: string): Point | undefined {
  const point = readMapPoint(text);
  if (!point && !isLink(text)) throw new ValueFault('is neither a map link nor a latitude and longitude');
  return point;
}

function onOneLine(address: string): string {
  return address.replace(/,? ?\n\s*/g, ', ');
}

function readAddress(row: Row, region: string): string {
  const [street, number] = [onOneLine(row.text('address')), row.text('houseNumber')];
  if (SPREADSHEET_ERROR.test(street)) throw row.fault('address', "is a formula's error, not an address");
  const line = (NUMBER_BEFORE_STREET.has(region) ? `${number} ${street}` : `${street} ${number}`).trim();
  const [city, state, postcode] = [row.text('city'), row.text('state'), readPostcode(row, region)];
  const isPostcodeLast = state !== '' || (NUMBER_BEFORE_STREET.has(region) && region !== 'FR');
  const town = isPostcodeLast ? [city, `${state} ${postcode}`] : [`${postcode} ${city}`];
  const inLine = line.split(', ');
  const rest = [row.text('address2'), ...town, row.text('country')].map((part) => part.trim());
  return [line, ...rest.filter((part) => !inLine.includes(part))].filter(Boolean).join(', ');
}

/** A spreadsheet takes a postcode for a number, and drops its leading zero. */
function readPostcode(row: Row, region: string): string {
  const postcode = row.text('postcode').replace(/\.0$/, '');
  return /^\d{4}$/.test(postcode) && ['US', 'DE', 'FR', 'IT', 'ES', 'FI', 'MX'].includes(region)
    ? `0${postcode}`
    : postcode;
}

function readPhone(row: Row, field: SheetField, region: string): string {
  const read = (text: string): string => {
    if (/^\(?(none|none (listed|given)|no (phone|number)|not (listed|given|provided)|unknown|na|0)\)?$/i.test(text))
      return '';
    if (/\de\+?\d+$/i.test(text)) throw new ValueFault('lost digits in a spreadsheet. Format the column as text');
    const phone = normalisePhone(plainFigures(text).replace(/^(\d+)\.0$/, '$1'), region);
    if (phone) return phone;
    throw new ValueFault(
      `is not a phone number in ${countryName(region)}. Start a foreign one with + and its country code`,
    );
  };
  return row.read(field, read) ?? '';
}
