import { api } from '@field-agent/contract';
import { expect, test } from 'vitest';
import { PASSWORD, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test.for([
  ['went off duty', (agent) => agent.patch('/me', { available: false })],
  ['registered for pushes', (agent) => agent.put('/me/push-token', { platform: 'android', token: 'a-token' })],
])('a copy read before the agent %s is refused as out of date, not as invalid', async ([, change]) => {
  const { office, givenAgent } = await givenServer();
  const agent = await givenAgent({ available: true });
  const path = `/office/agents/${agent.id}`;
  const read = await succeeded(office.get(path));
  await succeeded(change(agent));

  expect((await office.patch(path, { ...read, vehicleColour: 'Red' })).body.code).toBe('stale_edit');
  const fresh = await succeeded(office.get(path));
  expect((await office.patch(path, { ...fresh, available: !fresh.available })).status).toBe(422);
  await succeeded(office.patch(path, { ...fresh, vehicleColour: 'Red' }));
});

test("an agent's own copy from before their approval is out of date too", async () => {
  const { office, givenAgent } = await givenServer();
  const agent = await givenAgent({ approved: false });
  const read = await succeeded(agent.get('/me'));
  await succeeded(office.post(`/office/agents/${agent.id}/approve`));

  expect((await agent.patch('/me', read)).body.code).toBe('stale_edit');
});

test('a sign-up that lost its only address can be sent back whole', async () => {
  const { office, stranger } = await givenServer();
  const person = { name: 'Sample Rider', email: 'rider@example.com' };
  const { agent } = await succeeded(stranger.post('/auth/signup', { ...person, password: PASSWORD }));
  await succeeded(office.post('/office/agents', person));
  const path = `/office/agents/${agent.id}`;

  expect((await office.patch(path, await succeeded(office.get(path)))).body).toMatchObject({ email: null });
});

test('whatever can be edited takes its own values back, and names the fields that cannot be', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const agent = await givenAgent({ available: true });
  const add = (path, body) => succeeded(office.post(`/office/${path}`, body));
  const change = (method, path, body) => succeeded(office[method](`/office/${path}`, body));
  await change('patch', 'settings', { offerSeconds: 3600 });
  const { invite: _invite, ...member } = await add('staff', { name: 'Sample', email: 'a@example.com', role: 'owner' });
  const resources = [
    ['PATCH /office/tasks/{id}', await givenTask({ agent, kind: 'on_demand', cashToCollect: '5', barcodes: ['A'] })],
    ['PATCH /office/tasks/{id}', await givenTask({ agent, kind: 'scheduled' })],
    ['PATCH /office/staff/{id}', member],
    ['PATCH /office/teams/{id}', await add('teams', { name: 'North', agentIds: [agent.id] })],
    ['PUT /office/merchants/{id}', await add('merchants', { name: 'Sample Shop', address: '3 Sample Square' })],
    ['PUT /office/signup-template', await change('put', 'signup-template', { name: 'Riders', fields: [] })],
    ['PATCH /office/settings', await succeeded(office.get('/office/settings'))],
  ];

  for (const [route, read] of resources) {
    const [method, path] = route.replace('{id}', read.id).split(' ');
    const send = (body) => office[method.toLowerCase()](path, body);
    const isEditable = (field) => field in api[route].body.properties;
    const editable = Object.fromEntries(Object.entries(read).filter(([field]) => isEditable(field)));
    const { revision: _revision, ...values } = editable;

    expect((await send(read)).body.fields.filter(({ field }) => isEditable(field))).toEqual([]);
    expect((await send(editable)).body, route).toMatchObject(values);
  }
});
