import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import {
  ACTORS,
  addDays,
  applyAction,
  CURRENCIES,
  currencyDigits,
  formatAmount,
  localDate,
  parseAmount,
  TASK_STATUSES,
  toIso,
  totalsByCurrency,
} from '../src/index.ts';

const moment = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
const currency = fc.oneof(fc.constantFrom('EUR', 'JPY', 'KWD'), fc.constantFrom(...CURRENCIES));
const units = fc.integer({ min: -999_999_999_999, max: 999_999_999_999 });
const holds = (...property) => fc.assert(fc.asyncProperty(...property), { numRuns: 300 });

const LEGAL_HISTORY =
  /^assigned( declined| cancelled| accepted( started( arrived_merchant( picked_up( delivered( successful$)?)?)?)?)?( failed| cancelled)?)?$/;

test('no run of actions skips or reverses a status, turns time back, or goes on after the end', () => {
  const action = fc.record({
    id: fc.constant('action'),
    status: fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(...TASK_STATUSES.slice(0, 7)) },
      fc.constantFrom(...TASK_STATUSES),
    ),
    by: fc.constantFrom(...ACTORS),
    at: moment.map(toIso),
    note: fc.constantFrom(undefined, 'The phone died'),
    proof: fc.constantFrom(undefined, { photoKeys: ['key'] }, { failureReason: 'Refused' }),
  });
  return holds(fc.array(action, { maxLength: 120, size: 'max' }), async (actions) => {
    const offered = { status: 'assigned', events: [{ status: 'assigned', at: toIso(0) }], proof: null, endedAt: null };
    const { status, events, proof } = actions.reduce((task, each) => applyAction(task, each).task ?? task, offered);
    const times = events.map(({ at }) => Date.parse(at));
    const last = events.at(-1);

    expect(events.map((event) => event.status).join(' ')).toMatch(LEGAL_HISTORY);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(status).toBe(last.status);
    if (status === 'successful' && last.by !== 'office') expect(proof.photoKeys).toEqual(['key']);
  });
});

test('an amount is read back as it was written', () =>
  holds(units, currency, async (amount, code) => {
    expect(parseAmount(formatAmount(amount, code), code)).toBe(amount);
  }));

test('one decimal too many is refused unless it is a zero', () =>
  holds(units, currency, fc.integer({ min: 0, max: 9 }), async (amount, code, digit) => {
    const text = `${formatAmount(amount, code)}${currencyDigits(code) === 0 ? '.' : ''}${digit}`;
    expect(parseAmount(text, code)).toBe(digit === 0 ? amount : undefined);
  }));

test('totals are exact for each currency, in any order', () =>
  holds(fc.array(fc.tuple(units, currency), { maxLength: 60, size: 'max' }), async (lines) => {
    const amounts = lines.map(([amount, code]) => ({ amount: formatAmount(amount, code), currency: code }));
    const expected = new Map();
    for (const [amount, code] of lines) expected.set(code, (expected.get(code) ?? 0n) + BigInt(amount));

    const totals = totalsByCurrency(amounts);
    expect(new Map(totals.map((total) => [total.currency, BigInt(total.amount.replace('.', ''))]))).toEqual(expected);
    expect(totalsByCurrency(amounts.toReversed())).toEqual(totals);
  }));

test('in every zone the date turns at local midnight, also on the day of a clock change', () =>
  holds(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), moment, async (zone, time) => {
    const there = Temporal.Instant.fromEpochMilliseconds(time).toZonedDateTimeISO(zone);
    const day = (there.getTimeZoneTransition('next') ?? there).toPlainDate();
    const [start, end] = [day, day.add({ days: 1 })].map((each) => each.toZonedDateTime(zone).epochMilliseconds);

    expect([start - 1, start, end - 1, end].map((each) => localDate(each, zone))).toEqual(
      [-1, 0, 0, 1].map((days) => addDays(day.toString(), days)),
    );
  }));
