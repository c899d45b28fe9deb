import type { Tracking } from '@field-agent/contract';
import { directionOf, type Language, LANGUAGE_NAMES, LANGUAGES, localeOf, pickLanguage } from '@field-agent/domain';
import { el } from '../page.ts';
import { ar } from './locales/ar.ts';
import { en } from './locales/en.ts';
import { es } from './locales/es.ts';
import { fr } from './locales/fr.ts';
import { hi } from './locales/hi.ts';
import { pt } from './locales/pt.ts';

type Stages = Record<Tracking['stage'], { title: string; detail: string }>;

const TRANSLATIONS: Record<Language, typeof en> = { en, es, fr, pt, hi, ar };

const language = pickLanguage([new URLSearchParams(location.search).get('lang') ?? '', ...navigator.languages]);
const { delivery, visit, ...texts } = TRANSLATIONS[language];
document.documentElement.lang = language;
document.documentElement.dir = directionOf(language);

export const LOCALE: string = localeOf(language, navigator.language);

export const TEXTS = {
  ...texts,
  stages: (serviceVisit: boolean): Stages => (serviceVisit ? { ...delivery, ...visit } : delivery),
};

export function otherLanguages(): HTMLElement {
  const links = LANGUAGES.filter((other) => other !== language).map((lang) =>
    el('a', { href: `?lang=${lang}`, lang }, LANGUAGE_NAMES[lang]),
  );
  return el('nav', { class: 'languages', 'aria-label': TEXTS.language }, ...links);
}
