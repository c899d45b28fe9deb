import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { LANGUAGES, localeOf, pickLanguage } from '../src/index.ts';

const APP = join(import.meta.dirname, '../../../apps/mobile/src');
const read = (file) => readFileSync(join(APP, file), 'utf8');

const source = globSync('**/*.{ts,tsx}', { cwd: APP }).map(read).join('\n');
const messages = new Set(source.matchAll(/\bt\(\s*(['"])(.+?)\1\s*[,)]/g).map((call) => call[2]));
const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort().join();

test("each of the app's messages is a literal, which these tests can find", () => {
  expect(messages).toContain("Can't reach sign-in, try again");
  expect(source.match(/\bt\((?!\s*(['"]).+?\1\s*[,)]).*/g)).toBeNull();
});

test.each(LANGUAGES.filter((language) => language !== 'en'))("%s has exactly the app's messages", (language) => {
  const translations = JSON.parse(read(`locales/${language}.json`));
  const keys = Object.keys(translations);
  expect({
    missing: [...messages].filter((message) => !translations[message]?.trim()),
    stale: keys.filter((message) => !messages.has(message)),
    otherPlaceholders: keys.filter((message) => placeholders(message) !== placeholders(translations[message])),
  }).toEqual({ missing: [], stale: [], otherPlaceholders: [] });
});

test('each language has every permission prompt of iOS', () => {
  const prompts = JSON.parse(read('locales/ios-permissions.json'));
  expect(Object.keys(prompts)).toEqual(LANGUAGES);
  for (const language of LANGUAGES) expect(Object.keys(prompts[language])).toEqual(Object.keys(prompts.en));
});

test("the first of a phone's languages that we have is used", () => {
  expect(pickLanguage(['de-CH', 'pt-BR', 'fr'])).toBe('pt');
  expect(pickLanguage(['he-IL', 'arn'])).toBe('en');
});

test("formats keep the region's habits, with the office's digits and calendar", () => {
  const write = (locale, options) =>
    new Date('2027-03-02T15:04Z').toLocaleString(locale, { timeZone: 'UTC', ...options });
  expect(write(localeOf('en', 'de-DE'), { timeStyle: 'short' })).toBe('15:04');
  expect(write(localeOf('ar', 'ar-SA-u-ca-islamic'), { dateStyle: 'long' })).toBe('2 مارس 2027');
  expect((7.5).toLocaleString(localeOf('es', 'es-419'))).toBe('7.5');
  expect((7.5).toLocaleString(localeOf('es', 'ca-Latn-ES'))).toBe('7,5');
});
