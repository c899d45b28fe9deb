import { expect, test } from 'vitest';
import { simulate } from '../../../simulation/run.ts';

test('eight shifts of faults lose nothing', async () => {
  const counts = await simulate(1, 8);

  expect(counts['Taps that the screen confirmed']).toBeGreaterThan(300);
  expect(counts['App killed just before a write']).toBeGreaterThan(0);
});

test('a seed gives the same run each time', async () => {
  expect(await simulate(3, 4)).toEqual(await simulate(3, 4));
});
