import { expect, test } from 'vitest';
import { normalisePhone } from '../src/index.ts';

test.each([
  ['0151', 'DE'],
  ['0151 2345678', 'DE'],
  ['0171 39200', 'DE'],
  ['07400 12345', 'GB'],
  ['+91 81234 567', 'DE'],
  ['0712 1234', 'KE'],
  ['11 96123-456', 'BR'],
])('%s is cut short in %s', (typed, region) => {
  expect(normalisePhone(typed, region)).toBeUndefined();
});

test.each([
  ['0171 3920001', 'DE', '+491713920001'],
  ['030 231250', 'DE', '+4930231250'],
  ['07700 900123', 'GB', '+447700900123'],
  ['(555) 555-0100', 'US', '+15555550100'],
])('%s is whole in %s, whether or not its range is known to be in use', (typed, region, number) => {
  expect(normalisePhone(typed, region)).toBe(number);
});
