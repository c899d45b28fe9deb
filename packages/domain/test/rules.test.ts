import { expect, test } from 'vitest';
import {
  checkAnswer,
  distanceMetres,
  formatAmount,
  localDate,
  nextStop,
  parseAmount,
  totalsByCurrency,
} from '../src/index.ts';

test.each([
  ['7.5', 'EUR', 750, '7.50'],
  ['0.05', 'IDR', 5, '0.05'],
  ['500', 'JPY', 500, '500'],
  ['-1.250', 'KWD', -1250, '-1.250'],
])('%s %s is %i minor units', (text, currency, units, written) => {
  expect(parseAmount(text, currency)).toBe(units);
  expect(formatAmount(units, currency)).toBe(written);
});

test('totals are exact, and kept apart by currency', () => {
  const amounts = [
    { amount: '500', currency: 'JPY' },
    { amount: '0.10', currency: 'EUR' },
    { amount: '0.20', currency: 'EUR' },
  ];

  expect(totalsByCurrency(amounts)).toEqual([
    { currency: 'EUR', amount: '0.30' },
    { currency: 'JPY', amount: '500' },
  ]);
});

test('a moment falls on the date of its time zone', () => {
  const moment = Date.parse('2026-10-24T22:10:00Z');

  expect(localDate(moment, 'Europe/Berlin')).toBe('2026-10-25');
  expect(localDate(moment, 'America/Chicago')).toBe('2026-10-24');
});

test('distance is the straight line over the globe', () => {
  expect(Math.round(distanceMetres({ lat: 52.52, lng: 13.4 }, { lat: 52.51, lng: 13.43 }))).toBe(2315);
});

test('the next stop is the pickup until the goods are picked up, if there is one', () => {
  const task = {
    pickupAddress: 'Shop',
    pickupLat: null,
    pickupLng: null,
    customerAddress: 'Door',
    dropLat: null,
    dropLng: null,
  };

  expect(nextStop({ ...task, status: 'arrived_merchant' })).toMatchObject({ address: 'Shop', point: null });
  expect(nextStop({ ...task, status: 'picked_up' }).address).toBe('Door');
  expect(nextStop({ ...task, pickupAddress: '', status: 'accepted' }).address).toBe('Door');
});

test.each([
  ['number', '12,5', { kind: 'valid', value: '12,5' }],
  ['number', 'twelve', { kind: 'invalid', fault: 'not_a_number' }],
  ['phone', '030 23125001', { kind: 'valid', value: '+493023125001' }],
  ['dropdown', ' north ', { kind: 'valid', value: 'North' }],
  ['dropdown', 'West', { kind: 'invalid', fault: 'not_an_option' }],
  ['text', '  ', { kind: 'invalid', fault: 'required' }],
])('a %s field reads "%s"', (type, typed, expected) => {
  expect(checkAnswer({ key: 'a', label: 'A', type, required: true, options: ['North'] }, typed, 'DE')).toEqual(
    expected,
  );
});
