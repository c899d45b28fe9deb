import { expect, test } from 'vitest';
import { fileForm, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('an import lists each bad cell, and counts rows', async () => {
  const { office } = await givenServer();
  const long = 'x'.repeat(600);
  const sheet = ['Address,Name,Phone,Fee', '1 Example Street,Sample,12,free', `${long},${long},,`].join('\n');

  const { rejected, counts } = await succeeded(office.post('/office/imports', fileForm(sheet, 'orders.csv')));

  expect(rejected.map(({ row, column }) => `${row} ${column}`)).toEqual(['2 Phone', '2 Fee', '3 Name', '3 Address']);
  expect(counts.rejected).toBe(2);
});
