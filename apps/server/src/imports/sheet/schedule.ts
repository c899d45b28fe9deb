import type { NewTask, SheetField } from '@field-agent/contract';
import { addDays, localDate, MINUTE, SECOND, toIso } from '@field-agent/domain';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { dayBounds } from '../../days.ts';
import { keyword } from './cells.ts';
import type { Moment } from './dates.ts';
import { readAll } from './faults.ts';
import type { Row } from './row.ts';

export type Schedule = Pick<NewTask, 'scheduledEnd' | 'readyAt'> & { scheduledStart: string; day: string };

type Calendar = { timeZone: string; defaultDay: string; readMoments: (text: string) => Moment[] };

const HOURS = 3600;

/** Reads a stop's window. With no time of day it is the whole day. */
export function scheduleReader({ timeZone, defaultDay, readMoments }: Calendar): (drop: Row, pickup?: Row) => Schedule {
  // A sheet repeats a few dates and times on every row, and a time zone's rules are slow to apply.
  const moments = new LRUCache<string, Moment[]>({ max: 20_000, memoMethod: (text) => readMoments(text) });
  const days = new LRUCache<string, ReturnType<typeof dayBounds>>({
    max: 1000,
    memoMethod: (date) => dayBounds(date, timeZone),
  });

  function momentsIn(row: Row | undefined, field: SheetField): Moment[] {
    // Route4Me counts seconds from midnight.
    const read = (text: string): Moment[] =>
      /^\d{1,5}$/.test(text) && keyword(row?.columnName(field) ?? '').startsWith('localtimewindow')
        ? [{ seconds: Number(text) }]
        : moments.memo(text);
    return row?.read(field, read) ?? [];
  }

  function datesIn(row: Row): Moment[] {
    const dates = momentsIn(row, 'date');
    if (dates[0] && !dates[0].date) throw row.fault('date', 'is not a date such as 2027-03-02');
    return dates;
  }

  function instant(row: Row, field: SheetField, date: string, { seconds = 0, offset }: Moment): number {
    const onTheClock = Date.parse(date) + seconds * SECOND;
    if (offset !== undefined) return onTheClock - offset * MINUTE;
    const dayStart = days.memo(date).from;
    if (seconds === 0 || days.memo(date).until - dayStart === 24 * HOURS * SECOND) return dayStart + seconds * SECOND;
    try {
      const local = Temporal.PlainDateTime.from(toIso(onTheClock).slice(0, -1));
      return local.toZonedDateTime(timeZone, { disambiguation: 'reject' }).epochMilliseconds;
    } catch {
      throw row.fault(field, `falls in the hour that ${timeZone} skips or repeats when the clocks change on ${date}`);
    }
  }

  return (drop, pickup) => {
    const [[dated, datedEnd], [ownStart, startEnd], ownEnd, [ready]] = readAll(
      () => datesIn(drop),
      () => momentsIn(drop, 'start'),
      () => momentsIn(drop, 'end').at(-1),
      () => (pickup ? momentsIn(pickup, 'start') : momentsIn(drop, 'readyAt')),
    );
    // Exports write a plain day as its midnight.
    const from = ownStart ?? (dated?.seconds ? dated : {});
    const to = ownEnd ?? startEnd ?? datedEnd;
    const startField = ownStart ? 'start' : 'date';
    const endField = ownEnd ? 'end' : startField;
    const date = from.date ?? dated?.date ?? to?.date ?? ready?.date ?? defaultDay;

    const start = instant(drop, startField, date, from);
    let end: number | undefined;
    if (to?.seconds !== undefined) {
      const isOvernight = to.seconds === 0 || ((from.seconds ?? 0) >= 18 * HOURS && to.seconds <= 6 * HOURS);
      end = instant(drop, endField, to.date ?? (isOvernight ? addDays(date, 1) : date), to);
    } else if (to || from.seconds === undefined) {
      end = days.memo(to?.date ?? date).until - MINUTE;
    }
    if (end !== undefined && end < start) throw drop.fault(endField, 'ends the window before it starts');

    const readyDate = ready?.date ?? momentsIn(pickup, 'date')[0]?.date ?? date;
    return {
      day: from.offset === undefined ? date : localDate(start, timeZone),
      scheduledStart: toIso(start),
      scheduledEnd: end === undefined ? undefined : toIso(end),
      readyAt: ready && toIso(instant(pickup ?? drop, pickup ? 'start' : 'readyAt', readyDate, ready)),
    };
  };
}
