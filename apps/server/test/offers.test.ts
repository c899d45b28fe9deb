import { DAY, MINUTE, SECOND, toIso } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { givenServer } from './support/server.ts';

const NEAR = { lat: 52.521, lng: 13.401 };
const FAR = { lat: 52.55, lng: 13.45 };

async function givenTwoAgents() {
  const server = await givenServer();
  const far = await server.givenAgent({ available: true, position: FAR });
  const near = await server.givenAgent({ available: true, position: NEAR });
  const holder = (task) => expect.poll(async () => (await server.officeTask(task)).agentId);
  return { server, far, near, holder };
}

test("an on-demand task reaches the nearest available agent's socket, with 60 s to answer", async () => {
  const { server, near } = await givenTwoAgents();
  await server.givenAgent({ available: false, position: { lat: 52.52, lng: 13.4 } });
  await server.givenAgent({ available: true, approved: false, position: { lat: 52.52, lng: 13.4 } });
  const { messages } = await near.listen();

  const task = await server.givenTask({ kind: 'on_demand' });

  await expect.poll(() => messages).toContainEqual({ title: 'New task', data: { taskId: task.id } });
  const request = (await near.get(`/tasks/${task.id}`)).body;
  expect(Date.parse(request.requestExpiresAt) - Date.parse(request.events[0].at)).toBe(60 * SECOND);
});

test('a declined task goes to the next agent, and stays declined for the first', async () => {
  const { server, near, far, holder } = await givenTwoAgents();
  const task = await server.givenTask({ kind: 'on_demand' });
  await holder(task).toBe(near.id);

  await near.step(task, 'declined', { note: 'Too far' });

  await holder(task).toBe(far.id);
  expect((await near.get(`/tasks/${task.id}`)).body).toMatchObject({ status: 'declined', customerAddress: '' });
  expect((await far.get(`/tasks/${task.id}`)).body).toMatchObject({
    status: 'assigned',
    serviceCode: task.serviceCode,
  });
});

test('a request expires across a restart, and a late answer is told so', async () => {
  const { server, near, far, holder } = await givenTwoAgents();
  const task = await server.givenTask({ kind: 'on_demand' });
  await holder(task).toBe(near.id);

  await server.restart({ downFor: 5 * MINUTE });

  await holder(task).toBe(far.id);
  expect(await near.step(task, 'accepted')).toMatchObject({ status: 409, body: { code: 'request_expired' } });
  expect(await server.officeTask(task)).toMatchObject({
    assignments: [{ status: 'declined', endReason: 'expired' }, {}],
    lateEvidence: [],
  });
});

test('when nobody is left the office is told, and two minutes later those who only missed it are asked again', async () => {
  const { server, near, far, holder } = await givenTwoAgents();
  const task = await server.givenTask({ kind: 'on_demand' });
  await holder(task).toBe(near.id);
  await near.step(task, 'declined');
  await holder(task).toBe(far.id);

  await server.passTime(MINUTE);
  await expect
    .poll(() => server.officeTask(task))
    .toMatchObject({ status: 'unassigned', nobodyFoundAt: expect.any(String) });
  await server.passTime(2 * MINUTE);

  await holder(task).toBe(far.id);
});

test('three missed requests in a row set an agent unavailable', async () => {
  const server = await givenServer();
  await server.office.patch('/office/settings', { dispatchMode: 'manual' });
  const agent = await server.givenAgent({ available: true });
  const missOne = async () => {
    const task = await server.givenTask({ kind: 'on_demand', agent });
    await server.passTime(MINUTE);
    await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'unassigned' });
    return (await agent.get('/me')).body;
  };

  await missOne();
  expect(await missOne()).toMatchObject({ available: true });
  expect(await missOne()).toMatchObject({ available: false, unavailableReason: 'missed_requests' });
});

test('the office is told why an agent was chosen, and what the next task is waiting for', async () => {
  const server = await givenServer();
  const reasonOf = (task) => expect.poll(async () => (await server.officeTask(task)).dispatchReason);
  const first = await server.givenTask({ kind: 'on_demand' });
  await reasonOf(first).toBe('No agent is available.');

  const agent = await server.givenAgent({ name: 'Sample Rider 1', available: true, position: NEAR });
  await reasonOf(first).toBe('Sample Rider 1 was free and could be there in about 1 min.');
  await agent.workUntil(first, 'picked_up');
  const second = await server.givenTask({ kind: 'on_demand' });
  await reasonOf(second).toMatch(/^Waiting for Sample Rider 1, who is busy and should be free within \d+ min\.$/);
  expect(await server.officeTask(second)).toMatchObject({ status: 'unassigned', nobodyFoundAt: null });

  await agent.workUntil(first, 'successful');
  await expect.poll(() => server.officeTask(second)).toMatchObject({ agentId: agent.id });
});

test("tomorrow's round does not keep an agent from a request, with or without coordinates", async () => {
  const server = await givenServer();
  const agent = await server.givenAgent({ available: true });
  await server.givenTask({ agent, status: 'accepted', scheduledStart: toIso(server.now() + DAY) });

  const task = await server.givenTask({
    kind: 'on_demand',
    pickupLat: null,
    pickupLng: null,
    dropLat: null,
    dropLng: null,
  });

  await expect.poll(() => server.officeTask(task)).toMatchObject({ agentId: agent.id });
});

test('an agent who missed a request is asked again while the only other one stays busy', async () => {
  const { server, near, far, holder } = await givenTwoAgents();
  await server.givenTask({ kind: 'on_demand', agent: far, status: 'picked_up' });
  const task = await server.givenTask({ kind: 'on_demand' });
  await holder(task).toBe(near.id);

  await server.passTime(MINUTE);
  await holder(task).toBeNull();
  await server.passTime(2 * MINUTE);

  await holder(task).toBe(near.id);
});

test('manual dispatch offers nothing, and going back to automatic takes up what waits', async () => {
  const { server, near, holder } = await givenTwoAgents();
  await server.office.patch('/office/settings', { dispatchMode: 'manual' });
  const task = await server.givenTask({ kind: 'on_demand' });
  await server.passTime(MINUTE);
  await holder(task).toBeNull();

  await server.office.patch('/office/settings', { dispatchMode: 'automatic' });

  await holder(task).toBe(near.id);
});

test('a node that did not hear of an assignment does not take its agent for free', async () => {
  const { server, near, far, holder } = await givenTwoAgents();
  await server.givenTask({ kind: 'on_demand', readyAt: toIso(server.now() + DAY) });
  await server.passTime(0);
  server.services().db.signals.removeAllListeners('agent');
  await server.givenTask({ kind: 'on_demand', agent: near, status: 'picked_up', dropLat: 52.3 });

  await holder(await server.givenTask({ kind: 'on_demand' })).toBe(far.id);
});
