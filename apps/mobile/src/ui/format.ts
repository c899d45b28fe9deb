import { getLocales } from 'expo-localization';

const locale = getLocales()[0].languageTag;
const time = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
const day = new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' });

export function formatTime(iso: string): string {
  return time.format(Date.parse(iso));
}

/** `date` is a local date, such as 2027-03-02. */
export function formatDay(date: string): string {
  return day.format(Date.parse(date));
}
