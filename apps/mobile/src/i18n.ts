import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

/** A message's English text is its key. None has plural forms, because Hermes has no `Intl.PluralRules`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: {} } },
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
