import { PASSWORD, succeeded } from '../../apps/server/test/support/fleet.ts';
import { startMailServer } from '../../apps/server/test/support/smtp.ts';
import {
  addPhoto,
  button,
  fillIn,
  heading,
  logIn,
  openMenuItem,
  openTask,
  radio,
  samplePhoto,
  shown,
} from '../support/app.ts';
import { expectAccessible } from '../support/axe.ts';
import { expect, test } from '../support/fixtures.ts';
import { givenBusiness, givenSignupTemplate } from './sample-day.ts';

const NEW_PASSWORD = 'another-password-2';
const twice = (password) => ({ 'New password': password, 'Confirm password': password });
const logsIn = async ({ stranger }, identifier, password) =>
  (await stranger.post('/auth/login', { identifier, password })).status === 200;

test('sign-up takes all five kinds of field, and the profile edits them', async ({ server, phone }) => {
  await givenBusiness(server);
  const earlier = await server.givenAgent();
  await givenSignupTemplate(server);
  await phone.goto(`${server.url}/app/sign-up`);
  await fillIn(phone, {
    Name: 'Sample Rider 2',
    'Email or mobile number': earlier.email,
    Password: PASSWORD,
    'Confirm password': PASSWORD,
    'Licence no.': 'L-0042',
    'Years riding': 'three',
    'Emergency contact': '030 23125009',
  });
  await button(phone, 'Zone: Choose').click();
  await radio(phone, 'South').click();
  await addPhoto(phone, await samplePhoto(), 'Permit: Gallery');
  await button(phone, 'Permit: Remove').waitFor();
  await button(phone, 'Create account').click();
  await expect(shown(phone, 'Enter a number')).toBeVisible();
  await fillIn(phone, { 'Years riding': '3' });
  await button(phone, 'Create account').click();
  await expect(shown(phone, 'Account already exists, log in instead')).toBeVisible();
  await fillIn(phone, { 'Email or mobile number': '0171 3920001' });
  await button(phone, 'Create account').click();
  await expect(shown(phone, 'waiting for approval')).toBeVisible();

  const stored = async () =>
    (await server.office.get('/office/agents')).body.agents.find((agent) => agent.phone === '+491713920001');
  const answers = {
    licence: 'L-0042',
    years: '3',
    emergency: '+493023125009',
    zone: 'South',
    permit: expect.stringMatching(/./),
  };
  await expect.poll(stored).toMatchObject({ templateAnswers: answers });

  await openMenuItem(phone, 'Profile');
  await button(phone, 'Edit profile').click();
  await addPhoto(phone, await samplePhoto(), 'Profile picture: Gallery');
  await button(phone, 'Profile picture: Remove').waitFor();
  await fillIn(phone, { Plate: 'B-SR 2', 'Licence no.': 'L-0043' });
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await button(phone, 'Save').click();
  await expect(shown(phone, 'L-0043')).toBeVisible();
  await expect.poll(stored).toMatchObject({
    vehiclePlate: 'B-SR 2',
    photoUrl: expect.any(String),
    templateAnswers: { ...answers, licence: 'L-0043' },
  });
});

test("an invite's password opens nothing until it is replaced", async ({ server, phone }) => {
  const { email, invite } = await succeeded(
    server.office.post('/office/agents', { name: 'Sample Rider', email: 'rider@example.com' }),
  );
  await phone.goto(`${server.url}/app/log-in`);
  await fillIn(phone, { 'Email or mobile number': email, Password: PASSWORD });
  await button(phone, 'Log in').click();
  await expect(shown(phone, 'Wrong email/number or password')).toBeVisible();
  await fillIn(phone, { Password: invite.password });
  await phone.context().setOffline(true);
  await button(phone, 'Log in').click();
  await expect(shown(phone, "Can't reach sign-in, try again")).toBeVisible();
  await phone.context().setOffline(false);
  await button(phone, 'Log in').click();

  await fillIn(phone, twice(NEW_PASSWORD));
  await expectAccessible(phone);
  await button(phone, 'Save').click();
  await expect(shown(phone, 'No tasks yet')).toBeVisible();
  expect(await logsIn(server, email, NEW_PASSWORD)).toBe(true);
});

test('an agent resets a forgotten password, changes it and their email, and deletes the account', async ({
  server,
  phone,
}) => {
  const mail = await startMailServer();
  const mailedCode = async () => /\b\d{6}\b/.exec((await mail.next()).text)[0];
  try {
    await server.kill();
    await server.startAgain(mail.env);
    const agent = await server.givenAgent();
    await phone.goto(`${server.url}/app/log-in`);
    await fillIn(phone, { 'Email or mobile number': agent.email });
    await button(phone, 'Forgot your password?').click();
    await button(phone, 'Send me a code').click();
    await fillIn(phone, { Code: await mailedCode(), ...twice(NEW_PASSWORD) });
    await button(phone, 'Save and log in').click();

    await openMenuItem(phone, 'Profile');
    await button(phone, 'Change password').click();
    for (const [current, next, answer] of [
      [NEW_PASSWORD, NEW_PASSWORD, 'must differ'],
      [PASSWORD, 'third-password-3', 'not your current password'],
      [NEW_PASSWORD, 'third-password-3', 'Password changed.'],
    ]) {
      await fillIn(phone, { 'Current password': current, ...twice(next) });
      await button(phone, 'Save').click();
      await expect(shown(phone, answer)).toBeVisible();
    }

    await button(phone, 'Change email or number').click();
    await fillIn(phone, { 'New email or mobile number': 'moved@example.com' });
    await button(phone, 'Send me a code').click();
    await fillIn(phone, { Code: await mailedCode() });
    await button(phone, 'Confirm').click();
    await expect(shown(phone, /^moved@example\.com$/)).toBeVisible();
    expect(await logsIn(server, 'moved@example.com', 'third-password-3')).toBe(true);

    for (const label of ['Delete account', 'Delete my account', 'Delete for good']) await button(phone, label).click();
    await expect(heading(phone, 'Welcome')).toBeVisible();
    expect(await logsIn(server, 'moved@example.com', 'third-password-3')).toBe(false);
  } finally {
    await mail.stop();
  }
});

test('an ended login leaves tasks read-only, and a code from the office logs in again', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(phone, server, agent);
  await openTask(phone, task);
  await succeeded(agent.post('/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }));
  await expect(shown(phone, 'Your login has ended.')).toBeVisible();
  await expect(button(phone, 'Start')).toBeHidden();

  for (const label of ['Log in again', 'Use a code instead', 'Send me a code']) await button(phone, label).click();
  await expect(shown(phone, 'Ask your dispatcher for a sign-in code.')).toBeVisible();
  await fillIn(phone, { Code: (await succeeded(server.office.post(`/office/agents/${agent.id}/code`))).code });
  await button(phone, 'Log in').click();
  await expect(button(phone, 'Start').or(phone.getByRole('switch'))).toBeVisible();
});

test('a link leads to another server only once the agent confirms', async ({ server, phone }) => {
  const other = server.url.includes('localhost')
    ? server.url.replace('localhost', '127.0.0.1')
    : server.url.replace('127.0.0.1', 'localhost');
  const asked = [];
  phone.on('request', (request) => request.url().startsWith(other) && asked.push(request.url()));
  await phone.goto(`${server.url}/app/join?server=${encodeURIComponent(`${other}/install`)}`);
  await expect(phone.getByLabel('Server address')).toHaveValue(other);
  expect(asked).toEqual([]);
  await button(phone, 'Connect').click();
  await expect(phone).toHaveURL(`${other}/app/welcome`);
});

test('Earnings shows an adjustment on its own line, and a statement as closed and then paid', async ({
  server,
  phone,
}) => {
  await givenBusiness(server);
  const agent = await server.givenAgent();
  await server.givenTask({ agent, status: 'successful' });
  const { date } = await succeeded(
    server.office.post(`/office/agents/${agent.id}/adjustments`, { amount: '2.00', reason: 'Waiting time' }),
  );
  const payday = await succeeded(server.office.post('/office/paydays', { lastDay: date }));
  await logIn(phone, server, agent);
  await openMenuItem(phone, 'Earnings');

  await expect(phone.getByTestId('total')).toHaveText('€9.50');
  await expect(phone.getByTestId('pay-line')).toHaveText([/Adjustment€2\.00Waiting time/, /€7\.50/]);
  await expect(phone.getByTestId('statement')).toContainText('€9.50Closed, not paid yet');
  await server.office.post(`/office/paydays/${payday.id}/paid`, { paid: true });
  await expect(phone.getByTestId('statement')).toContainText('Paid on');
});

test("when a stranger's guesses block passwords on this network, Log in names the other ways in", async ({
  server,
  phone,
}) => {
  const { email } = await server.givenAgent();
  const guess = async () =>
    (await server.stranger.post('/auth/login', { identifier: email, password: 'guess-1234' })).status;
  await expect.poll(guess, { intervals: [0] }).toBe(429);

  await phone.goto(`${server.url}/app/log-in`);
  await fillIn(phone, { 'Email or mobile number': email, Password: PASSWORD });
  await button(phone, 'Log in').click();

  await expect(shown(phone, 'Too many tries. Log in with a code, or use another network.')).toBeVisible();
});
