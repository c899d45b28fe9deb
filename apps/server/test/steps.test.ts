import { randomUUID } from 'node:crypto';
import { DAY, HOUR, STATUS_ORDER, toIso } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { callerAt } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function givenWork(status, fields = {}) {
  const server = await givenServer();
  const agent = await server.givenAgent();
  return { server, agent, task: await server.givenTask({ agent, status, ...fields }) };
}

const history = (task) => task.events.map((event) => event.status);
const earnings = async (server, agent) =>
  (await server.office.get(`/office/agents/${agent.id}/earnings?from=2000-01-01&to=2100-01-01`)).body.totals;

test('each step adds an event, and success pays the fee', async () => {
  const { server, agent, task } = await givenWork('successful');

  expect(history(task)).toEqual(STATUS_ORDER);
  expect(task.proof.photoKeys).toHaveLength(1);
  expect(await earnings(server, agent)).toEqual([{ currency: 'EUR', amount: '7.50' }]);
});

test.each(['picked_up', 'accepted', 'declined', 'cancelled'])('a started task cannot become %s', async (status) => {
  const { server, agent, task } = await givenWork('started');

  const reply = await agent.step(task, status);

  expect(reply).toMatchObject({ status: 409, body: { code: 'invalid_step' } });
  expect(await server.officeTask(task)).toMatchObject({ status: 'started', lateEvidence: [] });
});

test('a step sent again after later ones is recorded once', async () => {
  const { server, agent, task } = await givenWork('accepted');
  const first = { actionId: randomUUID() };
  await agent.step(task, 'started', first);
  await agent.workUntil(task, 'delivered');

  const again = await agent.step(task, 'started', first);

  expect(again).toMatchObject({
    status: 200,
    body: { status: 'delivered', receipt: { ...first, outcome: 'applied' } },
  });
  expect(history(await server.officeTask(task))).toEqual(STATUS_ORDER.slice(0, -1));
});

test('twenty copies of a completion at once pay one fee', async () => {
  const { server, agent, task } = await givenWork('delivered');
  const completion = { actionId: randomUUID(), proof: { signatureKey: await agent.upload() } };

  const replies = await Promise.all(Array.from({ length: 20 }, () => agent.step(task, 'successful', completion)));

  expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([200]));
  expect(await earnings(server, agent)).toEqual([{ currency: 'EUR', amount: '7.50' }]);
});

test('a refusal is repeated even once the step has become possible', async () => {
  const { agent, task } = await givenWork('accepted');
  const early = { actionId: randomUUID() };
  await agent.step(task, 'arrived_merchant', early);
  await agent.step(task, 'started');

  expect(await agent.step(task, 'arrived_merchant', early)).toMatchObject({
    status: 409,
    body: { receipt: { outcome: 'refused' } },
  });
});

test('an action id cannot be used for another body', async () => {
  const { agent, task } = await givenWork('accepted');
  const actionId = randomUUID();
  await agent.step(task, 'started', { actionId });

  expect(await agent.step(task, 'arrived_merchant', { actionId })).toMatchObject({
    status: 422,
    body: { code: 'action_id_reused' },
  });
});

test("success needs the agent's own photo or signature, and failure a reason", async () => {
  const { server, agent, task } = await givenWork('delivered');
  const othersKey = await (await server.givenAgent()).upload();
  const codeOf = async (status, proof) => (await agent.step(task, status, { proof })).body.code;

  expect(await codeOf('successful', { notes: 'Left at the door' })).toBe('proof_required');
  expect(await codeOf('successful', { photoKeys: [othersKey] })).toBe('upload_missing');
  expect(await codeOf('failed', { failureReason: ' ' })).toBe('reason_required');
  expect((await agent.step(task, 'failed', { proof: { failureReason: 'Refused' } })).body).toMatchObject({
    status: 'failed',
    goodsDestination: task.pickupAddress,
  });
  expect(await earnings(server, agent)).toEqual([]);
});

test("an event's time stays between the step before it and its receipt", async () => {
  const { server, agent, task } = await givenWork('accepted');
  const tap = toIso(server.now() + HOUR);
  await server.passTime(2 * HOUR);

  await agent.step(task, 'started', { at: tap });
  await agent.step(task, 'arrived_merchant', { at: toIso(server.now() - DAY) });
  const { events } = (await agent.step(task, 'picked_up', { at: toIso(server.now() + DAY) })).body;

  expect(events.slice(2).map((event) => event.at)).toEqual([tap, tap, events[4].receivedAt]);
});

test('work that meets a cancellation is kept as late evidence', async () => {
  const { server, agent, task } = await givenWork('delivered');
  await server.office.post(`/office/tasks/${task.id}/cancel`);
  const completion = { actionId: randomUUID(), proof: { photoKeys: [await agent.upload()] } };

  await agent.step(task, 'successful', completion);
  const again = await agent.step(task, 'successful', completion);

  expect(again).toMatchObject({ status: 409, body: { receipt: { outcome: 'late_evidence' } } });
  expect(await server.officeTask(task)).toMatchObject({
    status: 'cancelled',
    lateEvidence: [{ id: completion.actionId, status: 'successful', agentId: agent.id, proof: completion.proof }],
  });
});

test('late evidence is never dated before the step that it follows', async () => {
  const { server, agent, task } = await givenWork('accepted');
  await server.office.post(`/office/tasks/${task.id}/cancel`);

  await agent.step(task, 'started', { at: toIso(server.now() - DAY) });

  expect((await server.officeTask(task)).lateEvidence).toMatchObject([{ at: task.events[1].at }]);
});

test('a delayed step never lands on a newer offer of the same task', async () => {
  const { server, agent, task } = await givenWork('assigned');
  const other = await server.givenAgent();
  for (const { id } of [other, agent]) await server.office.post(`/office/tasks/${task.id}/assign`, { agentId: id });

  const delayed = await agent.step(task, 'accepted', { assignmentId: task.assignmentId });

  expect(delayed.status).toBe(409);
  expect((await server.officeTask(task)).assignments.map((each) => each.status)).toEqual([
    'cancelled',
    'cancelled',
    'assigned',
  ]);
});

test("another agent's task answers 404", async () => {
  const { server, task } = await givenWork('accepted');
  const other = await server.givenAgent();

  expect((await other.get(`/tasks/${task.id}`)).status).toBe(404);
  expect((await other.step(task, 'started', { assignmentId: task.assignmentId })).status).toBe(404);
  expect(await server.officeTask(task)).toMatchObject({ status: 'accepted', lateEvidence: [] });
});

test('an ended login can hand in a step, and reads nothing', async () => {
  const { server, agent, task } = await givenWork('accepted');
  await agent.post('/auth/logout');
  const ended = callerAt(server.url, agent.login.handInToken);
  const actionId = randomUUID();

  const reply = await ended.post(`/tasks/${task.id}/hand-in`, { status: 'started', actionId });

  expect(reply.body).toEqual({ receipt: { actionId, outcome: 'applied' } });
  expect((await ended.get('/sync')).status).toBe(403);
  expect((await agent.get('/sync')).status).toBe(401);
});

test("a customer's details are withheld 48 hours after the end", async () => {
  const { server, agent, task } = await givenWork('successful');
  await server.passTime(48 * HOUR);
  const { accessToken } = (await server.stranger.post('/auth/refresh', { refreshToken: agent.login.refreshToken }))
    .body;

  const { body } = await callerAt(server.url, accessToken).get(`/tasks/${task.id}`);

  expect(body).toMatchObject({
    withheld: true,
    customerPhone: '',
    customerAddress: '',
    dropLat: null,
    proof: null,
    fee: '7.50',
  });
});

test("the same step from an agent's second phone is kept, and asks nobody for a decision", async () => {
  const { server, agent, task } = await givenWork('started');

  await agent.step(task, 'started', { actionId: randomUUID(), follows: null, note: 'On the old phone' });

  expect((await server.officeTask(task)).lateEvidence).toMatchObject([{ note: 'On the old phone' }]);
  expect((await server.office.get('/office/late-evidence')).body.lateEvidence).toEqual([]);
});
