export const SECOND = 1000;
export const MINUTE: number = 60 * SECOND;
export const HOUR: number = 60 * MINUTE;
export const DAY: number = 24 * HOUR;

/** Milliseconds since 1970. */
export type Clock = () => number;

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar date, as YYYY-MM-DD, that a moment falls on in a time zone. */
export function localDate(time: number, timeZone: string): string {
  const format =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormats.set(timeZone, format);
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}
