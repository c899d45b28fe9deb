import { expect, test } from 'vitest';
import { readTypedAmount } from '../src/typed-amount.ts';

test.each([
  ['7,50', 'EUR', '7.50'],
  ['€ 7.5', 'EUR', '7.50'],
  [',5', 'EUR', '0.50'],
  ['-2,5', 'EUR', '-2.50'],
  ['1.234,50', 'EUR', '1234.50'],
  ['1,234.50', 'USD', '1234.50'],
  ["1'234.50", 'CHF', '1234.50'],
  ['1,20,000.00', 'INR', '120000.00'],
  ['1.500.000', 'IDR', '1500000.00'],
  ['1,500', 'JPY', '1500'],
  ['15.000', 'CLP', '15000'],
  ['1,500', 'KWD', '1.500'],
  [' ', 'EUR', ''],
])('%s in %s is %s', (typed, currency, amount) => {
  expect(readTypedAmount(typed, currency)).toEqual({ amount });
});

test.each([
  ['15.000', 'IDR', 'Write 15000 for thousands'],
  ['7,505', 'EUR', 'at most 2 decimals'],
  ['5,000', 'IQD', 'Write 5000 for thousands'],
  ['0.505', 'EUR', 'EUR has 2 decimals'],
  ['5,5', 'JPY', 'JPY has no decimals'],
  ['1.2.3', 'EUR', 'in figures'],
  ['seven', 'EUR', 'in figures'],
])('%s in %s is never guessed at', (typed, currency, fault) => {
  expect(readTypedAmount(typed, currency)).toEqual({ fault: expect.stringContaining(fault) });
});
