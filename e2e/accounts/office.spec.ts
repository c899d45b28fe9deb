import { callerAt, PASSWORD, sampleImage, succeeded } from '../../apps/server/test/support/fleet.ts';
import { button } from '../support/app.ts';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

test('the office invites a list, reviews a sign-up, edits, gives a code and deletes', async ({ server, desk }) => {
  const dialog = desk.getByRole('dialog');
  const row = (name) => desk.getByRole('row', { name });
  await openConsole(desk, server, 'agents');
  await expect(desk.getByText('No agents yet')).toBeVisible();

  await button(desk, 'Invite a list').click();
  await dialog
    .getByLabel('People')
    .fill('Sample Rider 1, rider1@example.com\nSample Rider 2\t030 23125004\nSample Rider 3');
  await button(dialog, 'Invite all').click();
  await expect(dialog).toContainText('Line 3, Sample Rider 3: No email address or number');
  await expect(dialog).toContainText('Log in as: +493023125004');
  await button(dialog, 'Done').click();

  const fields = [
    { key: 'licence', label: 'Licence no.', type: 'text', required: true },
    { key: 'scan', label: 'Licence photo', type: 'photo', required: true },
  ];
  await succeeded(server.office.put('/office/signup-template', { name: 'Riders', fields }));
  const newcomer = await server.givenAgent({
    name: 'Sample Newcomer',
    approved: false,
    position: { lat: 52.52, lng: 13.4 },
    templateAnswers: { licence: 'B-123' },
  });
  const scan = await newcomer.upload(await sampleImage({ width: 800, height: 500 }).jpeg().toBuffer());
  await succeeded(newcomer.patch('/me', { vehicleColour: 'Red', templateAnswers: { scan } }));
  await expect(row('Sample Newcomer')).toContainText('Bike, Red');
  await expectAccessible(desk);
  await button(desk, 'Review').click();
  await expect(dialog).toContainText('B-123');
  await expect(dialog.getByAltText('Licence photo')).toHaveJSProperty('naturalWidth', 800);
  await button(dialog, 'Approve').click();
  await expect(row('Sample Newcomer')).toContainText('Unavailable');

  await desk.getByLabel('Search agents').fill('newcomer');
  await expect(row('Sample Rider 1')).toBeHidden();
  await desk.getByRole('link', { name: 'Sample Newcomer' }).click();
  await button(desk, 'Edit').click();
  await dialog.getByLabel('Plate').fill('B-XX 1');
  await dialog.getByLabel('Shift ends').fill('2030-03-02T18:00');
  await dialog.getByLabel('Email').fill('rider1@example.com');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('This belongs to an agent already');
  await dialog.getByLabel('Email').fill(newcomer.email);
  await button(dialog, 'Save').click();
  await expect(row('Vehicle')).toContainText('Bike, Red, B-XX 1');
  await expectAccessible(desk);

  await button(desk, 'Sign-in code').click();
  await button(dialog, 'Show a code').click();
  const code = await dialog.locator('pre').textContent();
  const { agent } = await succeeded(server.stranger.post('/auth/login', { identifier: newcomer.email, code }));
  expect(agent.shiftEndsAt).toBe('2030-03-02T17:00:00.000Z');
  await button(dialog, 'Done').click();

  await button(desk, 'Deactivate').click();
  await button(dialog, 'Deactivate').click();
  await expect(button(desk, 'Reactivate')).toBeVisible();
  expect((await newcomer.get('/me')).status).toBe(401);
  await button(desk, 'Delete account').click();
  await button(dialog, 'Delete account').click();
  await expect(desk.getByRole('heading', { name: 'Deleted agent' })).toBeVisible();
});

test('an owner makes a key, reads the audit log, and invites a dispatcher who then logs in', async ({
  server,
  desk,
}) => {
  const dialog = desk.getByRole('dialog');
  await openConsole(desk, server, 'settings/keys');

  await button(desk, 'New key').click();
  await dialog.getByLabel('Name').fill('Sample shop');
  await button(dialog, 'Make key').click();
  const shop = callerAt(server.url, await dialog.locator('pre').textContent());
  await button(dialog, 'Done').click();
  await succeeded(shop.post('/office/agents', { name: 'Sample Rider', email: 'rider@example.com' }));
  await expectAccessible(desk);
  await button(desk, 'Revoke Sample shop').click();
  await button(dialog, 'Revoke').click();
  await expect(desk.getByText('No keys yet')).toBeVisible();

  await desk.getByRole('link', { name: 'Audit log' }).click();
  await expect(desk.getByRole('row', { name: 'Invite an agent' })).toContainText(/Sample shop.*Sample Rider/);
  await expectAccessible(desk);

  await desk.getByRole('link', { name: 'Staff' }).click();
  await button(desk, 'Invite staff').click();
  await dialog.getByLabel('Name').fill('Sample Dispatcher');
  await dialog.getByLabel('Email').fill('dispatcher@example.com');
  await button(dialog, 'Invite').click();
  const [, password] = /Password: (\S+)/.exec(await dialog.locator('pre').textContent());
  await button(dialog, 'Done').click();
  await expectAccessible(desk);
  await button(desk, 'Account of Sample Owner').click();
  await desk.getByRole('menuitem', { name: 'Log out' }).click();

  await desk.getByLabel('Email').fill('dispatcher@example.com');
  await desk.getByLabel(/^Password/).fill('not-the-password-1');
  await button(desk, 'Log in').click();
  await expect(desk.getByRole('alert')).toContainText('Wrong email/number or password');
  await expectAccessible(desk);
  await desk.getByLabel(/^Password/).fill(password);
  await button(desk, 'Log in').click();
  await desk.getByLabel('New password').fill(PASSWORD);
  await desk.getByLabel('Confirm password').fill(PASSWORD);
  await button(desk, 'Open the console').click();
  await expect(desk.getByText('Only an owner can open this page')).toBeVisible();
});
