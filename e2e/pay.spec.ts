import { readFileSync } from 'node:fs';
import { button } from './support/app.ts';
import { expectAccessible } from './support/axe.ts';
import { openConsole } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';

test('on payday the owner pays a failed trip, closes and exports the statements, and marks them paid', async ({
  server,
  desk,
}) => {
  await openConsole(desk, server, 'pay');
  await expect(desk.getByText('No earnings on these days')).toBeVisible();
  const agent = await server.givenAgent({ name: '=Sample Rider' });
  await server.givenTask({ agent, status: 'successful' });
  await agent.step(await server.givenTask({ agent, status: 'started', fee: '5.00' }), 'failed', {
    proof: { failureReason: 'Wrong address' },
  });

  await button(desk, 'Adjust pay').click();
  await desk.getByRole('combobox', { name: 'Agent' }).click();
  await desk.getByRole('option').click();
  await desk.getByText('Take from pay').click();
  await desk.getByLabel('Amount').fill('2,25');
  await desk.getByLabel('Reason').fill('Advance');
  await button(desk, 'Add adjustment').click();
  await expect(desk.getByRole('row', { name: 'Everybody' })).toContainText('€5.25');

  await button(desk, 'Payday').click();
  await expect(desk.getByRole('region', { name: 'Unpaid trips' })).toContainText('Wrong address');
  await expectAccessible(desk);
  await button(desk, 'Pay anyway').click();
  await expect(desk.getByRole('region', { name: 'To close' })).toContainText('€10.25');
  const saving = desk.waitForEvent('download');
  await button(desk, 'Close and export 1 statement').click();

  expect(readFileSync(await (await saving).path(), 'utf8')).toMatch(/\r\n'=Sample Rider,.*,10\.25,EUR,no/);
  await button(desk, 'Mark all paid').click();
  await expect(desk.getByRole('checkbox', { name: 'Paid on' })).toBeChecked();
  const savingLines = desk.waitForEvent('download');
  await button(desk, 'Every line').click();
  expect(readFileSync(await (await savingLines).path(), 'utf8')).toContain(',adjustment,,Advance,-2.25,EUR');
  expect((await agent.get('/sync')).body.statements).toMatchObject([
    { totals: [{ amount: '10.25' }], paidAt: expect.any(String) },
  ]);
  await expectAccessible(desk);
});

test('the owner finds a customer by phone and erases them, and sets a retention period', async ({ server, desk }) => {
  await openConsole(desk, server, 'settings/privacy');
  const task = await server.givenTask({ agent: await server.givenAgent(), status: 'successful' });
  await server.givenTask();

  await desk.getByLabel('Whole name, phone').fill('030 23125002');
  await button(desk, 'Find tasks').click();
  await expect(desk.getByText('Still open')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Erase from 1 task').click();
  await button(desk, 'Erase for good').click();
  await desk.getByRole('combobox', { name: 'Erase customers automatically' }).click();
  await desk.getByRole('option', { name: '90 days' }).click();
  await button(desk, 'Start erasing').click();

  await expect(desk.getByRole('dialog')).toBeHidden();
  expect(await server.officeTask(task)).toMatchObject({ customerPhone: '', proof: null });
  expect((await server.office.get('/office/settings')).body.retentionDays).toBe(90);
});
