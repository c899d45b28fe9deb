// What a `datetime-local` field holds: a time on the business's wall clock, with no offset.
import { toIso } from '@field-agent/domain';
import { Temporal } from 'temporal-polyfill';

export function wallClock(at: string | null, timeZone: string): string {
  if (!at) return '';
  return Temporal.Instant.from(at).toZonedDateTimeISO(timeZone).toPlainDateTime().toString({ smallestUnit: 'minute' });
}

export function fromWallClock(typed: string, timeZone: string): string {
  return toIso(Temporal.PlainDateTime.from(typed).toZonedDateTime(timeZone).epochMilliseconds);
}
