import { expect, test } from 'vitest';
import { succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('a profile can be read, edited and sent back whole, by its agent and by the office', async () => {
  const { office, givenAgent } = await givenServer();
  const licence = { key: 'licence', label: 'Licence', type: 'dropdown', required: true };
  const setOptions = (options) =>
    succeeded(office.put('/office/signup-template', { name: 'Riders', fields: [{ ...licence, options }] }));
  await setOptions(['A']);
  const agent = await givenAgent({ available: true, templateAnswers: { licence: 'A' }, position: { lat: 1, lng: 2 } });
  await setOptions(['B']);
  const photoUrl = `/uploads/${await agent.upload()}`;
  await succeeded(agent.patch('/me', { photoUrl }));

  for (const [caller, path] of [
    [agent, '/me'],
    [office, `/office/agents/${agent.id}`],
  ]) {
    const read = await succeeded(caller.get(path));
    const edited = { ...read, vehicleColour: path.slice(0, 7), email: read.email.toUpperCase(), lastLat: 5 };
    expect(await succeeded(caller.patch(path, edited))).toMatchObject({
      vehicleColour: edited.vehicleColour,
      email: agent.email,
      available: true,
      photoUrl,
    });
  }
});

test.for([
  ['email', 'other@example.com', '/me/identifier'],
  ['phone', '+493023125009', '/me/identifier'],
  ['state', 'approved', 'cannot be changed'],
  ['pushToken', 'a-token', 'cannot be changed'],
  ['photoUrl', 'https://example.com/me.jpg', '/uploads/'],
])('a changed %s is refused, not dropped', async ([field, value, hint]) => {
  const agent = await (await givenServer()).givenAgent({ approved: false });

  const { body } = await agent.patch('/me', { [field]: value });

  expect(body.fields).toEqual([{ field, message: expect.stringContaining(hint) }]);
});

test("an agent's pushToken is the one that was registered last", async () => {
  const agent = await (await givenServer()).givenAgent();
  expect((await agent.get('/me')).body.pushToken).toBeNull();

  await succeeded(agent.put('/me/push-token', { platform: 'android', token: 'a-token' }));

  expect((await agent.get('/me')).body.pushToken).toBe('a-token');
});

test("the office sees an agent's position only while they are on duty", async () => {
  const { office, givenAgent, givenTask, services } = await givenServer();
  const agent = await givenAgent({ position: { lat: 1, lng: 2 } });
  await services().positions.flush();
  const path = `/office/agents/${agent.id}`;
  const seen = async () =>
    [
      (await office.get(path)).body,
      (await office.patch(path, {})).body,
      (await office.get('/office/roster')).body.agents[0],
    ].map(({ lastLat }) => lastLat);

  expect(await seen()).toEqual([null, null, null]);
  expect((await agent.get('/me')).body.lastLat).toBe(1);
  await givenTask({ agent, status: 'started' });
  expect(await seen()).toEqual([1, 1, 1]);
});
