import { expect, test } from 'vitest';
import { reachOf } from '../src/features/first-run/reach.ts';

test.each([
  ['http://127.0.0.1:4000', 'http://localhost:4000', 'only_this_computer'],
  ['https://localhost', 'https://localhost', 'only_this_computer'],
  ['http://fleet.example.com', 'http://fleet.example.com', 'plain_http'],
  ['http://127.0.0.1:4000', 'https://fleet.example.com', 'address_not_set'],
  ['https://fleet.example.com', 'http://127.0.0.1:4000', 'https'],
])('a server at %s, seen from %s, is %s', (publicUrl, consoleUrl, reach) => {
  expect(reachOf(publicUrl, consoleUrl)).toBe(reach);
});
