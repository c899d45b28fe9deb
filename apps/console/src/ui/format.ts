import { displayMoney, HOUR, localDate, MINUTE, type Money, SECOND } from '@field-agent/domain';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { useSettings } from '../api/office.ts';

/** An ISO time, or milliseconds since 1970. */
type Moment = string | number;

export type Format = {
  timeZone: string;
  /** The business's date, as YYYY-MM-DD. */
  today(): string;
  time(at: Moment): string;
  date(at: Moment): string;
  dateTime(at: Moment): string;
  /** The time alone for today, and with its day otherwise. */
  when(at: Moment): string;
  window(start: Moment, end: Moment): string;
  /** A calendar date given as YYYY-MM-DD, which no time zone shifts. */
  day(date: string): string;
  money(amount: Money): string;
};

const formats = new Map<string, Format>();

/** Times in the business's time zone, spelt the way of the reader's browser. */
export function useFormat(): Format {
  return formatIn(useSettings().timeZone);
}

function formatIn(timeZone: string): Format {
  const format = formats.get(timeZone) ?? createFormat(timeZone);
  formats.set(timeZone, format);
  return format;
}

function createFormat(timeZone: string): Format {
  function spell(options: Intl.DateTimeFormatOptions): (at: Moment) => string {
    const format = new Intl.DateTimeFormat(undefined, { timeZone, ...options });
    return (at) => format.format(new Date(at));
  }
  const dateOf = (at: Moment): string => localDate(new Date(at).getTime(), timeZone);
  const today = (): string => dateOf(Date.now());
  const time = spell({ timeStyle: 'short' });
  const dateTime = spell({ dateStyle: 'medium', timeStyle: 'short' });
  const thisYear = spell({ month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' });
  function when(at: Moment): string {
    const [date, now] = [dateOf(at), today()];
    if (date === now) return time(at);
    return date.slice(0, 4) === now.slice(0, 4) ? thisYear(at) : dateTime(at);
  }
  return {
    timeZone,
    today,
    time,
    dateTime,
    when,
    date: spell({ dateStyle: 'medium' }),
    window: (start, end) => `${when(start)} – ${dateOf(start) === dateOf(end) ? time(end) : thisYear(end)}`,
    day: spell({ dateStyle: 'medium', timeZone: 'UTC' }),
    money: (amount) => displayMoney(amount),
  };
}

/** Such as "5 min", "2 h 10 min" or "3 days". */
export function duration(milliseconds: number): string {
  const minutes = Math.max(1, Math.floor(milliseconds / MINUTE));
  const hours = Math.floor(milliseconds / HOUR);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return hours > 0 ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
}

/** Such as "1 task" or "1,200 tasks". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** The present, for what changes with time alone. */
export function useNow(every: number = 15 * SECOND): number {
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), every, { autoInvoke: true });
  return now;
}
