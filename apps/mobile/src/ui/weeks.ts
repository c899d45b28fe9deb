import { addDays } from '@field-agent/domain';
import { getCalendars } from 'expo-localization';

// Expo counts from Sunday as 1, and `Date` from Sunday as 0.
const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? 2) - 1;

/** The seven dates of a day's week, starting where this phone's calendar does. */
export function weekOf(day: string): string[] {
  const daysIn = (new Date(day).getUTCDay() - FIRST_WEEKDAY + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(day, index - daysIn));
}

/** A month goes by its first day. */
export function monthOf(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

export function weeksOf(month: string): string[][] {
  return Array.from({ length: 6 }, (_, index) => weekOf(addDays(month, index * 7))).filter((week) =>
    week.some((day) => monthOf(day) === month),
  );
}
