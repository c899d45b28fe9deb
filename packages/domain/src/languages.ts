export const LANGUAGES = ['en', 'es', 'fr', 'pt', 'hi', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  hi: 'हिन्दी',
  ar: 'العربية',
};

export function directionOf(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** The first that we have among tags such as `pt-BR`, or else English. */
export function pickLanguage(wanted: readonly string[]): Language {
  return wanted.flatMap((tag) => LANGUAGES.filter((language) => language === tag.split('-')[0]))[0] ?? 'en';
}

/**
 * For `Intl`: the language with the habits of the region in `phoneTag`, such as its clock.
 * Digits and calendar are fixed, to agree with service codes, phone numbers and the office's dates.
 */
export function localeOf(language: Language, phoneTag: string): string {
  return `${language}${/-(?:[A-Z]{2}|\d{3})\b/.exec(phoneTag)?.[0] ?? ''}-u-ca-gregory-nu-latn`;
}

/** Arabic and Hindi keypads may type digits of their own. */
export function toWesternDigits(typed: string): string {
  return typed.replace(/[٠-٩۰-۹०-९]/g, (digit) => String('٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९'.indexOf(digit) % 10));
}
