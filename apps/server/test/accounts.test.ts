import { HOUR } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { issueSetupToken } from '../src/accounts/setup.ts';
import { callerAt, PASSWORD } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('the set-up link makes the owner, once', async () => {
  const { url, stranger, services } = await givenServer();
  const business = { name: 'Sample Couriers', timeZone: 'Europe/Berlin', region: 'DE', currency: 'EUR' };
  const form = {
    token: await issueSetupToken(services()),
    business,
    name: 'Sample Owner',
    email: 'owner@example.com',
    password: PASSWORD,
  };

  expect((await stranger.post('/office/setup', { ...form, token: 'a-guess' })).status).toBe(403);
  const { body } = await stranger.post('/office/setup', form);

  expect((await callerAt(url, body.accessToken).get('/office/settings')).body).toMatchObject(business);
  expect((await stranger.post('/office/setup', { ...form, email: 'second@example.com' })).status).toBe(403);
  expect(await issueSetupToken(services())).toBeUndefined();
});

test('an address is the same in any case or local spelling', async () => {
  const { office, stranger } = await givenServer();
  await office.patch('/office/settings', { region: 'DE' });
  const form = { name: 'Sample Rider', email: ' Rider@Example.com ', phone: '0151 23456789', password: PASSWORD };

  const { body } = await stranger.post('/auth/signup', form);

  expect(body.agent).toMatchObject({ email: 'rider@example.com', phone: '+4915123456789', state: 'pending' });
  for (const identifier of ['RIDER@example.com', '+49 151 2345-6789', '015123456789']) {
    expect((await stranger.post('/auth/login', { identifier, password: PASSWORD })).status).toBe(200);
  }
  expect((await stranger.post('/auth/signup', { ...form, email: null })).body.detail).toBe(
    'Account already exists, log in instead',
  );
});

test('a wrong password and an unknown account get the same answer', async () => {
  const { stranger, givenAgent } = await givenServer();
  const { email } = await givenAgent();

  const wrong = await stranger.post('/auth/login', { identifier: email, password: 'not-the-password-1' });
  const unknown = await stranger.post('/auth/login', { identifier: 'nobody@example.com', password: PASSWORD });

  expect(wrong.body).toMatchObject({ status: 401, detail: 'Wrong email/number or password' });
  expect(unknown.body).toEqual(wrong.body);
  expect((await stranger.post('/office/login', { identifier: email, password: PASSWORD })).status).toBe(401);
});

test('sign-up names a weak password and a missing required answer', async () => {
  const { office, stranger } = await givenServer();
  await office.put('/office/signup-template', {
    name: 'Riders',
    fields: [{ key: 'licence', label: 'Licence no.', type: 'text', required: true }],
  });
  const form = {
    name: 'Sample Rider',
    email: 'rider@example.com',
    password: PASSWORD,
    templateAnswers: { licence: 'B-1' },
  };
  const faultOf = async (change) => (await stranger.post('/auth/signup', { ...form, ...change })).body.fields[0].field;

  expect(await faultOf({ password: 'lettersonly' })).toBe('password');
  expect(await faultOf({ templateAnswers: { licence: ' ' } })).toBe('templateAnswers.licence');
});

test('an expired access token is renewed, and refreshes side by side all hold', async () => {
  const { url, stranger, givenAgent, passTime } = await givenServer();
  const agent = await givenAgent();
  await passTime(2 * HOUR);

  const renewals = await Promise.all(
    [1, 2, 3].map(() => stranger.post('/auth/refresh', { refreshToken: agent.login.refreshToken })),
  );

  expect((await callerAt(url, agent.login.accessToken).get('/me')).status).toBe(401);
  for (const { body } of renewals) expect((await callerAt(url, body.accessToken).get('/me')).status).toBe(200);
});

test('a repeated profile edit does not undo a later one', async () => {
  const agent = await (await givenServer()).givenAgent();
  await agent.patch('/me', { actionId: 'first', vehicleColour: 'Red' });
  await agent.patch('/me', { actionId: 'second', vehicleColour: 'Blue' });

  const { body } = await agent.patch('/me', { actionId: 'first', vehicleColour: 'Red' });

  expect(body).toMatchObject({ vehicleColour: 'Blue', receipt: { actionId: 'first', outcome: 'applied' } });
});

test("going on duty keeps the end that the office set for this shift, and drops the last shift's", async () => {
  const { office, givenAgent, passTime, now } = await givenServer();
  const agent = await givenAgent();
  const shiftEndsAt = new Date(now() + HOUR).toISOString();
  await office.patch(`/office/agents/${agent.id}`, { shiftEndsAt });

  expect((await agent.patch('/me', { available: true })).body.shiftEndsAt).toBe(shiftEndsAt);
  await passTime(2 * HOUR);
  expect((await agent.patch('/me', { available: true })).body.shiftEndsAt).toBeNull();
});
