import { addDays, displayMoney, type Language, type Money } from '@field-agent/domain';
import { currentLocale, i18n, isRightToLeft, language } from '../i18n';

/** Made on first use, because making one takes milliseconds. */
function perLanguage<Format>(make: (locale: string) => Format): () => Format {
  const made: Partial<Record<Language, Format>> = {};
  return () => (made[language.get()] ??= make(currentLocale()));
}

function formatter(options: Intl.DateTimeFormatOptions): (iso: string) => string {
  const format = perLanguage((locale) => new Intl.DateTimeFormat(locale, options));
  return (iso) => format().format(Date.parse(iso));
}

export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });

// These take a local date, such as 2027-03-02.
export const formatDay = formatter({ weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' });
export const formatFullDay = formatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
export const formatMonth = formatter({ month: 'long', year: 'numeric', timeZone: 'UTC' });
export const formatWeekday = formatter({ weekday: 'narrow', timeZone: 'UTC' });
const formatDayAndYear = formatter({ day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' });

/** The date on this phone's calendar. It avoids Intl, which is too slow for a whole history. */
export function dayOf(time: string | number): string {
  const at = new Date(time);
  return `${at.getFullYear()}-${String(at.getMonth() + 1).padStart(2, '0')}-${String(at.getDate()).padStart(2, '0')}`;
}

/** With the year, unless it is this one. */
export function formatDate(day: string, today: string): string {
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day) : formatDayAndYear(day);
}

export function nameDay(day: string, today: string): string {
  if (day === today) return i18n.t('Today');
  if (day === addDays(today, 1)) return i18n.t('Tomorrow');
  if (day === addDays(today, -1)) return i18n.t('Yesterday');
  return formatDate(day, today);
}

function withDay(iso: string, today: string): string {
  return `${nameDay(dayOf(iso), today)}${isRightToLeft() ? '،' : ','} ${formatTime(iso)}`;
}

/** Today's times go without their day. */
export function formatMoment(iso: string, today: string): string {
  return dayOf(iso) === today ? formatTime(iso) : withDay(iso, today);
}

export function formatWindow(
  { scheduledStart: from, scheduledEnd: to }: { scheduledStart: string; scheduledEnd: string },
  today: string,
): string {
  return `${withDay(from, today)} – ${dayOf(to) === dayOf(from) ? formatTime(to) : withDay(to, today)}`;
}

const kilometres = perLanguage((locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }));

export function formatDistance(metres: number): string {
  return metres < 995
    ? i18n.t('{{distance}} m', { distance: Math.round(metres / 10) * 10 })
    : i18n.t('{{distance}} km', { distance: kilometres().format(metres / 1000) });
}

export function formatMoney(money: Money): string {
  return displayMoney(money, currentLocale());
}

export function formatFee({ fee, currency }: { fee: string; currency: string }): string {
  return formatMoney({ amount: fee, currency });
}

/** Currencies are never added together. */
export function formatTotals(totals: readonly Money[]): string {
  return totals.map(formatMoney).join(' + ');
}
