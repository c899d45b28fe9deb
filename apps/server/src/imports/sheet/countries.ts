import { REGIONS } from '@field-agent/domain';
import { commonest, keyword } from './cells.ts';
import type { Row } from './row.ts';

const ENDS_WITH_US_STATE =
  /[ ,](A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]),?( \d{4,5}(-\d{4})?)?$/;
const US_PHONE = /^\(\d{3}\) ?\d{3}-\d{4}$/;

export function localeOf(region: string): string {
  return `${new Intl.Locale(`und-${region}`).maximize().language}-${region}`;
}

export function countryName(region: string): string {
  return new Intl.DisplayNames('en', { type: 'region' }).of(region) ?? region;
}

/** Knows a country by its code, or by its name in English or in the language of `home`. */
export function countryFinder(home: string): (text: string) => string | undefined {
  const regions = new Map(Object.entries({ usa: 'US', unitedstatesofamerica: 'US', uk: 'GB', uae: 'AE' }));
  for (const locale of [localeOf(home), 'en']) {
    const names = new Intl.DisplayNames(locale, { type: 'region' });
    for (const region of REGIONS) regions.set(keyword(names.of(region) ?? region), region).set(keyword(region), region);
  }
  return (text) => (text ? regions.get(keyword(text)) : undefined);
}

/** The country that most stops are in, if the sheet shows it. Sheets from the United States rarely name theirs. */
export function countryOfSheet(rows: Row[], findCountry: (text: string) => string | undefined): string | undefined {
  const stops = rows.slice(0, 1000).filter((row) => row.text('address'));
  return commonest(
    stops.map((row) => {
      const address = `${row.text('address')} ${row.text('state')} ${row.text('postcode')}`.trim();
      const looksAmerican = US_PHONE.test(row.text('customerPhone')) && ENDS_WITH_US_STATE.test(address);
      return findCountry(row.text('country')) ?? (looksAmerican ? 'US' : undefined);
    }),
  );
}
