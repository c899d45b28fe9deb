import type { ImportOptions, ImportReport, SheetField } from '@field-agent/contract';
import { type DecimalMark, decimalMarkIn } from './amounts.ts';
import { shortened } from './cells.ts';
import { countryName, localeOf } from './countries.ts';
import { type DateOrder, dateOrderIn } from './dates.ts';
import type { Row } from './row.ts';

/** How a sheet spells something: by the caller's answer, the file's own evidence, or the region's custom. */
export type Convention<Value> = { value: Value; note?: string; question?: ImportReport['questions'][number] };

type Sighting = { count: number; text: string; where: string };

function gather<Kind extends string>(
  rows: Row[],
  fields: SheetField[],
  kindOf: (text: string) => Kind | undefined,
): Partial<Record<Kind, Sighting>> {
  const seen: Partial<Record<Kind, Sighting>> = {};
  for (const row of rows) {
    for (const field of fields) {
      const text = shortened(row.text(field));
      const kind = text && kindOf(text);
      if (!kind || row.isNumber(field)) continue;
      (seen[kind] ??= { count: 0, text, where: `"${text}" (row ${row.number}, ${row.columnName(field)})` }).count++;
    }
  }
  return seen;
}

export function settleDateOrder(rows: Row[], region: string, { dateOrder }: ImportOptions): Convention<DateOrder> {
  if (dateOrder) return { value: dateOrder };
  const { dmy, mdy, either } = gather(rows, ['date', 'start', 'end', 'readyAt'], dateOrderIn);
  const shown = (mdy?.count ?? 0) > (dmy?.count ?? 0) ? 'mdy' : 'dmy';
  if (!either) return { value: shown };

  const settled = (value: DateOrder, reason: string): Convention<DateOrder> => ({
    value,
    note: `Dates such as ${either.text} are read with the ${value === 'dmy' ? 'day' : 'month'} first, as ${reason}.`,
  });
  const ask = (cause: string): Convention<DateOrder> => ({
    value: shown,
    question: { field: 'dateOrder', message: `The date ${either.where} is ambiguous: ${cause}.` },
  });
  if (dmy && mdy) return ask(`${dmy.where} has the day first, and ${mdy.where} the month`);
  const proof = dmy ?? mdy;
  if (proof) return settled(shown, `in ${proof.where}`);

  const parts = new Intl.DateTimeFormat(localeOf(region)).formatToParts(0);
  const first = parts.find(({ type }) => type !== 'literal')?.type;
  if (first === 'day') return settled('dmy', `is usual in ${countryName(region)}`);
  // Where the month comes first, dates are not written with full stops.
  if (first === 'month' && !/\d\.\d+\.\d/.test(either.text))
    return settled('mdy', `is usual in ${countryName(region)}`);
  return ask('the day or the month may come first');
}

export function settleDecimalMark(
  rows: Row[],
  region: string,
  { decimalMark }: ImportOptions,
): Convention<DecimalMark> {
  if (decimalMark) return { value: decimalMark };
  const { point, comma, either } = gather(rows, ['fee', 'collect', 'orderTotal'], decimalMarkIn);
  if (!either) return { value: 'point' };
  if (point && comma) {
    const message = `The amount ${either.where} is ambiguous: ${point.where} has a decimal point, and ${comma.where} a decimal comma.`;
    return { value: 'point', question: { field: 'decimalMark', message } };
  }
  const proof = point ?? comma;
  const usesComma = proof ? proof === comma : (0.5).toLocaleString(localeOf(region)).includes(',');
  const value = usesComma ? 'comma' : 'point';
  const reason = proof ? `in ${proof.where}` : `is usual in ${countryName(region)}`;
  return { value, note: `Amounts such as ${either.text} are read with a decimal ${value}, as ${reason}.` };
}
