import type { ImportOptions, ImportReport, Settings, SheetField } from '@field-agent/contract';
import { isPricedInThousandths } from '@field-agent/domain';
import { currencyIn, currencyInHeader, type DecimalMark, decimalMarkIn } from './amounts.ts';
import { plainFigures, shortened } from './cells.ts';
import { countryName, localeOf } from './countries.ts';
import { type DateOrder, dateOrderIn } from './dates.ts';
import type { Row } from './row.ts';

/** How a sheet spells something: by the caller's answer, the file's own evidence, or the region's custom. */
export type Convention<Value> = { value: Value; note?: string; question?: ImportReport['questions'][number] };

type Sighting = { count: number; text: string; where: string };

function gather<Kind extends string>(
  rows: Row[],
  fields: SheetField[],
  kindOf: (text: string, row: Row, field: SheetField) => Kind | undefined,
): Partial<Record<Kind, Sighting>> {
  const seen: Partial<Record<Kind, Sighting>> = {};
  for (const row of rows) {
    for (const field of fields) {
      const text = shortened(row.text(field));
      const kind = text && kindOf(text, row, field);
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
  { region, currency }: Pick<Settings, 'region' | 'currency'>,
  { decimalMark }: ImportOptions,
): Convention<DecimalMark> {
  if (decimalMark) return { value: decimalMark };
  const seen = gather(rows, ['fee', 'collect', 'orderTotal'], (text, row, field) => {
    const mark = decimalMarkIn(text);
    if (mark !== 'either') return mark;
    const usual = currencyInHeader(row.columnName(field)) ?? (row.text('currency').toUpperCase() || currency);
    if (!isPricedInThousandths(currencyIn(text, usual))) return mark;
    return /\d,\d/.test(plainFigures(text)) ? 'commaThousandths' : 'pointThousandths';
  });
  const { point, comma, pointThousandths, commaThousandths } = seen;
  const doubtful = seen.either ?? commaThousandths ?? pointThousandths;
  if (!doubtful) return { value: 'point' };

  const ask = ({ where }: Sighting, cause: string): Convention<DecimalMark> => ({
    value: 'point',
    question: { field: 'decimalMark', message: `The amount ${where} is ambiguous: ${cause}.` },
  });
  const settled = (value: DecimalMark, reason: string): Convention<DecimalMark> => {
    // Taken for thousands, a price with three decimals would be a thousand times too high.
    const atRisk = value === 'point' ? commaThousandths : pointThousandths;
    if (atRisk) return ask(atRisk, 'its last three figures may be decimals or thousands');
    return { value, note: `Amounts such as ${doubtful.text} are read with a decimal ${value}, as ${reason}.` };
  };

  if (point && comma) return ask(doubtful, `${point.where} has a decimal point, and ${comma.where} a decimal comma`);
  const proof = point ?? comma;
  if (proof) return settled(comma ? 'comma' : 'point', `in ${proof.where}`);
  if (doubtful === pointThousandths) return settled('point', 'their currency has three decimals');
  const usesComma = (0.5).toLocaleString(localeOf(region)).includes(',');
  return settled(usesComma ? 'comma' : 'point', `is usual in ${countryName(region)}`);
}
