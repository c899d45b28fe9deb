import { DAY, HOUR, SECOND, toIso } from '@field-agent/domain';
import { expect, test, vi } from 'vitest';
import { callerAt, PASSWORD, SAMPLE_TASK, sampleImage, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('an ended login hands in only tasks that were offered before it ended', async () => {
  const { url, stranger, givenAgent, givenTask, officeTask, passTime } = await givenServer();
  const agent = await givenAgent();
  const stolen = await succeeded(stranger.post('/auth/login', { identifier: agent.email, password: PASSWORD }));
  const before = await givenTask({ agent });
  await succeeded(agent.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another-password-2' }));
  await passTime(SECOND);
  const after = await givenTask({ agent });
  const thief = callerAt(url, stolen.handInToken);
  await succeeded(thief.post('/auth/logout'));

  expect((await thief.post(`/tasks/${before.id}/hand-in`, { status: 'accepted' })).status).toBe(200);
  expect((await thief.post(`/tasks/${after.id}/hand-in`, { status: 'declined' })).status).toBe(404);
  expect(await officeTask(after)).toMatchObject({ status: 'assigned', lateEvidence: [] });
});

test('a proof goes with the last step alone, and its repeat or an invented assignment leaves no evidence', async () => {
  const { givenAgent, givenTask, officeTask } = await givenServer();
  const [agent, other] = [await givenAgent(), await givenAgent()];
  const task = await givenTask({ agent, status: 'picked_up' });
  const proof = { photoKeys: [await agent.upload()], notes: 'At the door' };

  expect((await agent.step(task, 'delivered', { proof })).body.code).toBe('proof_too_early');
  await succeeded(agent.step(task, 'delivered', { proof: null, note: null }));
  const done = await succeeded(agent.step(task, 'successful', { proof }));
  expect((await agent.step(task, 'successful', { proof })).status).toBe(409);
  expect((await other.step(task, 'started', { assignmentId: 'invented' })).status).toBe(404);

  expect((await officeTask(task)).lateEvidence).toEqual([]);
  expect(new Set([...done.events, done.proof].map(({ taskId }) => taskId))).toEqual(new Set([task.id]));
});

test('a customer is found however their name is cased, and work that arrives after the erasure keeps nothing of them', async () => {
  const { office, givenAgent, givenTask, officeTask } = await givenServer();
  const agent = await givenAgent();
  const task = await givenTask({ agent, status: 'delivered', customerName: 'Özlem  MÜLLER' });
  await succeeded(office.post(`/office/tasks/${task.id}/cancel`, { reason: null }));
  expect((await office.get('/office/erasures/matches?customer=özlem müller')).body.tasks).toHaveLength(1);
  await succeeded(office.post('/office/erasures', { taskIds: [task.id] }));
  expect((await office.get('/office/erasures/matches?customer=özlem müller')).body.tasks).toEqual([]);

  const key = await agent.upload(await sampleImage({ background: 'red' }).jpeg().toBuffer());
  await agent.step(task, 'successful', { lat: 52.51, lng: 13.43, note: 'Özlem', proof: { photoKeys: [key] } });

  const { lateEvidence } = await officeTask(task);
  expect(lateEvidence).toMatchObject([{ status: 'successful', proof: null }]);
  expect(JSON.stringify(lateEvidence)).not.toMatch(/Özlem|"lat"/);
  expect((await office.get(`/uploads/${key}`)).status).toBe(404);
});

test('goods go back to the merchant after a handover, and a retry starts there', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const [first, second] = [await givenAgent(), await givenAgent()];
  const task = await givenTask({ agent: first, status: 'picked_up' });
  const handover = { address: '3 Sample Corner', lat: 52.5, lng: 13.5 };
  await succeeded(office.post(`/office/tasks/${task.id}/assign`, { agentId: second.id, handover }));
  await second.workUntil(task, 'picked_up');

  const failed = await succeeded(second.step(task, 'failed', { proof: { failureReason: 'Nobody there' } }));

  const { pickupAddress, pickupLat } = SAMPLE_TASK;
  expect(failed.goodsDestination).toBe(pickupAddress);
  expect((await office.post(`/office/tasks/${task.id}/retry`, {})).body).toMatchObject({ pickupAddress, pickupLat });
});

test('the deadline for an answer is for scheduled tasks, can be edited, and goes with its window', async () => {
  const { office, givenAgent, givenTask, officeTask, now, passTime } = await givenServer();
  const [soon, later, tomorrow] = [60 * SECOND, HOUR / 2, DAY].map((wait) => toIso(now() + wait));
  const onDemand = await office.post('/office/tasks', { ...SAMPLE_TASK, kind: 'on_demand', requestExpiresAt: soon });
  expect(onDemand.body.fields).toMatchObject([{ field: 'requestExpiresAt' }]);
  const task = await givenTask({ agent: await givenAgent(), requestExpiresAt: later });
  const edit = async (body) => (await succeeded(office.patch(`/office/tasks/${task.id}`, body))).requestExpiresAt;

  expect(await edit({ dispatchNotes: 'Ring' })).toBe(later);
  expect(await edit({ scheduledEnd: tomorrow })).toBe(tomorrow);
  expect(await edit({ requestExpiresAt: soon })).toBe(soon);
  await passTime(61 * SECOND);
  expect((await officeTask(task)).status).toBe('unassigned');
});

test('null is an empty text, a repeated creation makes one task, and a bad edit costs its batch no second run', async () => {
  const { office, givenTask, services } = await givenServer();
  const body = { merchantName: null, pickupAddress: null, customerPhone: null, dispatchNotes: null, actionId: 'once' };
  const [task, repeat] = await Promise.all([givenTask(body), givenTask(body)]);
  expect(repeat).toMatchObject({ id: task.id, merchantName: '', pickupAddress: '', customerPhone: '' });
  const changed = await office.post('/office/tasks', { ...SAMPLE_TASK, actionId: 'once' });
  expect(changed.body.detail).toContain(task.serviceCode);

  const late = await givenTask({ scheduledStart: '2100-01-01T00:00:00Z' });
  const write = vi.spyOn(services().db, 'write');
  const tasks = [{ id: task.id }, { id: late.id }];
  const bulk = await office.post('/office/tasks/bulk', { tasks, edit: { scheduledEnd: '2099-01-01T00:00:00Z' } });
  expect(bulk.body.refused).toMatchObject([{ id: late.id }]);
  expect(write.mock.settledResults.filter(({ type }) => type === 'rejected')).toEqual([]);
});

test('the map shows an unavailable agent only once they have set out', async () => {
  const { office, givenAgent, givenTask, services } = await givenServer();
  const agent = await givenAgent({ position: { lat: 52.5, lng: 13.4 } });
  const task = await givenTask({ agent, status: 'accepted' });
  await services().positions.flush();
  expect((await office.get('/office/board/positions')).body.positions).toEqual([]);
  await agent.step(task, 'started');
  expect((await office.get('/office/board/positions')).body.positions).toHaveLength(1);
});

test('a completion that was turned away waits for no decision once it is redone and paid', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const [agent, earlier] = [await givenAgent(), await givenAgent()];
  const task = await givenTask({ agent: earlier, status: 'accepted' });
  await office.post(`/office/tasks/${task.id}/assign`, { agentId: agent.id });
  await earlier.step(task, 'started', { follows: null });
  await agent.workUntil(task, 'delivered');
  await agent.step(task, 'successful', { follows: null, proof: { notes: 'No photo' } });
  const waiting = async () => (await office.get('/office/late-evidence')).body.lateEvidence.map((each) => each.agentId);
  expect(await waiting()).toEqual([earlier.id, agent.id]);

  await agent.workUntil(task, 'successful');

  expect(await waiting()).toEqual([earlier.id]);
});
