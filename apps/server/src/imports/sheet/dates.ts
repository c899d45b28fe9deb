import type { ImportOptions } from '@field-agent/contract';
import { DAY } from '@field-agent/domain';
import { keyword, plainFigures } from './cells.ts';
import { ValueFault } from './faults.ts';
import { spellWorkbookTime } from './read-file.ts';

export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

/** As written: a date (YYYY-MM-DD), a time of day in seconds, or both, and perhaps an offset from UTC in minutes. */
export type Moment = { date?: string; seconds?: number; offset?: number };

const YEAR_LAST = /(?<![\d:./])(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?![\d:])/;
const YEAR_FIRST = /(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?|^(20\d\d)(\d\d)(\d\d)$/;
const DAY_THEN_NAME = /(\d{1,2})(?:st|nd|rd|th|\.)?[-/ ]?(?:de )?(\p{L}{3,})[-/., ]*(?:de )?(\d{4}|\d\d)(?![\d:])/iu;
const NAME_THEN_DAY = /(?<!\p{L})(\p{L}{3,})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})/iu;
const CLOCK = String.raw`(\d{1,2})(?:[:.h]?(\d\d)(?::(\d\d)(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?|h|uhr)?`;
const TIME = new RegExp(String.raw`^${CLOCK} ?(z|utc|gmt)?(?:([-+])(\d\d):?(\d\d)?)?$`, 'i');
const ENDS_WITH_OFFSET = /(?:T\d\d:\d\d(?::[\d.]+)?|\d \d\d:\d\d:[\d.]+ ?)-\d\d(?::?\d\d)?$/;
const BETWEEN_TWO_MOMENTS = / - | to | bis /i;
const WORKBOOK_DAY_OF_1970 = 25_569;

const UNREADABLE = 'is not a date or time such as 2027-03-02 or 14:30';

function calendarDate(year: string, month: string | number, day: string): string | undefined {
  const date = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date.startsWith('20') && new Date(date).toJSON()?.startsWith(date) ? date : undefined;
}

/** What a date's own figures show. 03/04/2027 can be read `either` way, and 2027-04-03 shows nothing. */
export function dateOrderIn(text: string): DateOrder | 'either' | undefined {
  const [, first, , second = '', year = ''] = YEAR_LAST.exec(plainFigures(text)) ?? [];
  if (!first || Number(first) === Number(second) || YEAR_FIRST.test(text)) return undefined;
  const [dmy, mdy] = [calendarDate(year, second, first), calendarDate(year, first, second)];
  if (dmy && mdy) return 'either';
  return dmy ? 'dmy' : mdy ? 'mdy' : undefined;
}

/** Reads one moment, or the two of a window in one cell. Months have their English names or those of `locale`. */
export function momentReader(order: DateOrder, locale: string): (text: string) => Moment[] {
  const months = monthNumbers([locale, 'en']);

  function findDate(text: string): [found: RegExpExecArray, date: string | undefined] | undefined {
    const month = (name = ''): number => months.get(keyword(name)) ?? 0;
    const spellings: [RegExp, (...parts: string[]) => string | undefined][] = [
      [YEAR_FIRST, calendarDate],
      [YEAR_LAST, (a, _, b, year) => (order === 'dmy' ? calendarDate(year, b, a) : calendarDate(year, a, b))],
      [DAY_THEN_NAME, (day, name, year) => calendarDate(year, month(name), day)],
      [NAME_THEN_DAY, (name, day, year) => calendarDate(year, month(name), day)],
    ];
    for (const [pattern, toDate] of spellings) {
      const found = pattern.exec(text);
      if (found) return [found, toDate(...found.slice(1).filter(Boolean))];
    }
    return undefined;
  }

  function readPart(text: string): { date?: string; clocks: string[] } {
    const [found, date] = findDate(text) ?? [];
    if (found && !date) {
      const hint = dateOrderIn(text) ? `: this sheet puts the ${order === 'dmy' ? 'day' : 'month'} first` : '';
      throw new ValueFault(`is not a date that exists${hint}`);
    }
    // Only a weekday may come before a date.
    if (found && /\d/.test(text.slice(0, found.index))) throw new ValueFault(UNREADABLE);
    const rest = found ? text.slice(found.index + found[0].length).replace(/^(T|,? (at )?)/, '') : text;
    return { date, clocks: ENDS_WITH_OFFSET.test(text) ? [rest] : rest.split('-') };
  }

  return (text) => {
    const parts = spellNumber(plainFigures(text)).split(BETWEEN_TWO_MOMENTS).map(readPart);
    const written = parts.flatMap(({ date, clocks }) =>
      clocks.map((clock, index) => ({ date: index === 0 ? date : undefined, clock: clock.trim() })),
    );
    if (written.length > 2 || written.some(({ date, clock }) => !date && !clock)) throw new ValueFault(UNREADABLE);
    const [from, to] = written;
    // In "2-4pm" the 2 is in the afternoon too, and in "11-1pm" the 11 is not.
    if (from && to && /^(?:[1-9]|1[0-2])(?:[:.]\d\d)?$/.test(from.clock) && /p\.?m/i.test(to.clock)) {
      from.clock += Number.parseInt(from.clock) % 12 <= Number.parseInt(to.clock) % 12 ? 'pm' : 'am';
    }
    return written.map(({ date, clock }) => ({ date, ...(clock && readClock(clock)) }));
  };
}

/** What is left of a date whose cell lost its format, and the milliseconds that some systems export. */
function spellNumber(text: string): string {
  if (/^\d{13}$/.test(text)) return new Date(Number(text)).toISOString();
  if (!/^(?:[45]\d{4}(?:[.,]\d+)?|0[.,](?:5|25|75|\d{3,}))$/.test(text)) return text;
  return spellWorkbookTime((Number(text.replace(',', '.')) - WORKBOOK_DAY_OF_1970) * DAY);
}

function readClock(text: string): Moment {
  const [, hours, minutes, seconds = 0, half, utc, sign, offsetHours = 0, offsetMinutes = 0] = TIME.exec(text) ?? [];
  if (!hours) throw new ValueFault(UNREADABLE);
  if (/^[1-6]$/.test(text)) throw new ValueFault('may be morning or afternoon. Add am or pm, or write it as 14:00');
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const total = (hour * 60 + Number(minutes ?? 0)) * 60 + Number(seconds);
  if (total > 24 * 3600 || Number(minutes) > 59 || Number(seconds) > 59 || Number(offsetHours) > 14) {
    throw new ValueFault('is not a time of day');
  }
  const offset = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return { seconds: total, offset: utc || sign ? offset : undefined };
}

function monthNumbers(locales: string[]): Map<string, number> {
  const months = new Map([['sept', 9]]);
  for (const locale of locales) {
    for (const month of ['short', 'long'] as const) {
      const format = new Intl.DateTimeFormat(locale, { month, calendar: 'gregory' });
      for (let index = 0; index < 12; index++) months.set(keyword(format.format(Date.UTC(2027, index, 15))), index + 1);
    }
  }
  return months;
}
