import { Temporal } from 'temporal-polyfill';

/** A local date's first moment, and the next day's. */
export function dayBounds(day: string, timeZone: string): { from: number; until: number } {
  const date = Temporal.PlainDate.from(day);
  return {
    from: date.toZonedDateTime(timeZone).epochMilliseconds,
    until: date.add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds,
  };
}
