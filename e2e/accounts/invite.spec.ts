import { PASSWORD } from '../../apps/server/test/support/fleet.ts';
import { startMailServer } from '../../apps/server/test/support/smtp.ts';
import { button, fillIn } from '../support/app.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test as base } from '../support/fixtures.ts';

const test = base.extend({
  async inbox({ server }, use) {
    const inbox = await startMailServer();
    await server.kill();
    await server.startAgain(inbox.env);
    await use(inbox);
    await inbox.stop();
  },
});

test('an invite leads from the console, through the mail, to a first login and a new password', async ({
  server,
  inbox,
  desk,
  phone,
}) => {
  const dialog = desk.getByRole('dialog');
  const row = desk.getByRole('row', { name: 'Sample Rider' });
  await openConsole(desk, server, 'agents');
  await button(desk, 'Invite agent').click();
  await dialog.getByLabel('Name').fill('Sample Rider');
  await dialog.getByLabel('Email').fill('rider@example.com');
  await button(dialog, 'Invite').click();
  await expect(dialog).toContainText('by mail');
  await button(dialog, 'Done').click();
  await expect(row).toContainText('Invited');

  const { text } = await inbox.next();
  const [, link, identifier, password] = /Install the app: (\S+)\s+Log in as: (\S+)\s+Password: (\S+)/.exec(text);
  await phone.goto(link);
  await phone.getByRole('link', { name: 'Open the web app' }).click();
  await button(phone, 'Log in').click();
  await fillIn(phone, { 'Email or mobile number': identifier, Password: password });
  await button(phone, 'Log in').click();
  await expect(phone.getByRole('heading', { name: 'Choose your password' })).toBeVisible();
  await fillIn(phone, { 'New password': PASSWORD, 'Confirm password': PASSWORD });
  await button(phone, 'Save').click();
  await phone.getByRole('switch', { name: 'Available' }).click();

  await expect(row).toContainText('Available');
  expect((await server.stranger.post('/auth/login', { identifier, password })).status).toBe(401);
  expect((await server.stranger.post('/auth/login', { identifier, password: PASSWORD })).status).toBe(200);
});
