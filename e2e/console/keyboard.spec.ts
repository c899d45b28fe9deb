import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { button } from '../support/app.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

const dialog = (desk, name) => desk.getByRole('dialog', { name });

/** Presses a key, and waits for the focus to arrive where it should. */
async function pressTo(desk, key, target) {
  await desk.keyboard.press(key);
  await expect(target).toBeFocused();
}

test('Escape closes one thing at a time, and asks before it loses typed text', async ({ server, desk }) => {
  const task = await server.givenTask();
  await openConsole(desk, server, `?task=${task.id}`);
  const question = dialog(desk, 'Discard what you typed?');
  const reason = desk.getByLabel('Reason');
  await button(desk, 'Cancel').focus();
  await pressTo(desk, 'Enter', reason);
  await pressTo(desk, 'Escape', button(desk, 'Cancel'));

  await pressTo(desk, 'Enter', reason);
  await desk.keyboard.type('Shop shut');
  await pressTo(desk, 'Escape', button(question, 'Close'));
  await pressTo(desk, 'Escape', reason);
  await expect(reason).toHaveValue('Shop shut');

  await pressTo(desk, 'Escape', button(question, 'Close'));
  await button(question, 'Discard').focus();
  await pressTo(desk, 'Enter', button(desk, 'Cancel'));
});

test('the focus outlasts a refusal, a second dialog, and an opener that has gone', async ({ server, desk }) => {
  await openConsole(desk, server, 'settings/keys');
  await button(desk, 'New key').focus();
  await pressTo(desk, 'Enter', desk.getByLabel('Name'));
  await desk.keyboard.type('Shop');
  const request = Promise.withResolvers();
  await desk.route('**/office/keys', request.resolve, { times: 1 });
  await button(desk, 'Make key').press('Enter');
  await expect(desk.locator(':focus')).toHaveCount(0);
  await (await request.promise).abort();
  await expect(button(desk, 'Make key')).toBeFocused();
  await pressTo(desk, 'Enter', button(dialog(desk, 'The key for Shop'), 'Close'));
  await pressTo(desk, 'Escape', button(desk, 'New key'));

  await button(desk, 'Revoke Shop').focus();
  await pressTo(desk, 'Enter', button(dialog(desk, 'Revoke Shop?'), 'Close'));
  await button(desk, 'Revoke').focus();
  await pressTo(desk, 'Enter', button(desk, 'New key'));
});

test('keys alone clear a choice, start a form in its first field, and move an item far', async ({ server, desk }) => {
  const taskTemplates = [{ id: 'parcel', name: 'Parcel', serviceVisit: false }];
  await openConsole(desk, server);
  await succeeded(server.office.patch('/office/settings', { taskTemplates, failureReasons: ['A', 'B', 'C'] }));
  await desk.reload();
  await button(desk, 'New task').focus();
  await pressTo(desk, 'Enter', desk.getByLabel('Pickup address'));
  const template = dialog(desk, 'New task').getByRole('combobox', { name: 'Template' });
  await expect(template).toHaveValue('Parcel');
  await template.focus();
  await pressTo(desk, 'Tab', button(desk, 'Clear'));
  await desk.keyboard.press('Enter');
  await expect(template).toHaveValue('');

  await desk.goto(`${server.url}/console/settings/staff`);
  await button(desk, 'Edit: Sample Owner').focus();
  await pressTo(desk, 'Enter', desk.getByLabel('Name'));

  await desk.goto(`${server.url}/console/settings/reasons`);
  await button(desk, 'Move reason 1 down').focus();
  await pressTo(desk, 'Enter', button(desk, 'Move reason 2 down'));
  await pressTo(desk, 'Enter', button(desk, 'Move reason 3 up'));
  await expect(desk.getByRole('textbox').last()).toHaveValue('A');
});
