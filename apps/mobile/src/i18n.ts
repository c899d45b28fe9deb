import { directionOf, type Language, localeOf, pickLanguage } from '@field-agent/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { preferences } from './device/preferences';
import { createReading, type Reading } from './device/reading';
import ar from './locales/ar.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import pt from './locales/pt.json';

const MESSAGES: Record<Language, Record<string, string>> = { en: {}, es, fr, pt, hi, ar };
const CHOICE = 'language';

/** Null follows the phone. */
export function chosenLanguage(): string | null {
  try {
    return preferences.get(CHOICE);
  } catch {
    // The screen that reports unreadable storage needs a language too.
    return null;
  }
}

function wantedLanguage(): Language {
  return pickLanguage([chosenLanguage() ?? '', ...getLocales().map(({ languageTag }) => languageTag)]);
}

export const language: Reading<Language> = createReading(wantedLanguage());

const phoneTag = getLocales()[0].languageTag;

export const currentLocale = (): string => localeOf(language.get(), phoneTag);
export const isRightToLeft = (): boolean => directionOf(language.get()) === 'rtl';

/** A message's English text is its key. None has plural forms, because Hermes has no `Intl.PluralRules`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: language.get(),
  resources: Object.fromEntries(Object.entries(MESSAGES).map(([name, translation]) => [name, { translation }])),
  keySeparator: false,
  nsSeparator: false,
  // An address or a code keeps its own direction inside a right-to-left sentence.
  interpolation: { escape: (value) => (isRightToLeft() ? `\u2068${value}\u2069` : value) },
});

export function updateLanguage(): void {
  const wanted = wantedLanguage();
  if (wanted === language.get()) return;
  void i18n.changeLanguage(wanted);
  language.set(wanted);
}

export function chooseLanguage(choice: string | null): void {
  if (choice === null) preferences.remove(CHOICE);
  else preferences.set(CHOICE, choice);
  updateLanguage();
}
