import { expect, test } from 'vitest';
import { parseServerAddress } from '../src/index.ts';

test.each([
  [' Fleet.Example.com ', 'https://fleet.example.com'],
  ['fleet.example.com:8443/', 'https://fleet.example.com:8443'],
  ['https://fleet.example.com/install', 'https://fleet.example.com'],
  ['HTTP://127.0.0.1:3000/app/welcome', 'http://127.0.0.1:3000'],
  ['fieldagent://join?server=https%3A%2F%2Ffleet.example.com', 'https://fleet.example.com'],
  ['fieldagent://join?server=https://fleet.example.com', 'https://fleet.example.com'],
  ['', undefined],
  ['Sample Couriers', undefined],
  ['fieldagent://join?other=1', undefined],
  ['rider@example.com', undefined],
  ['https://fleet.example.com@other.example.com', undefined],
  ['ftp://fleet.example.com', undefined],
  ['javascript:alert(1)', undefined],
])('%j names the server %s', (typed, server) => {
  expect(parseServerAddress(typed)).toBe(server);
});
