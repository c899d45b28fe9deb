import { MINUTE } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { refusal, times } from './support/accounts.ts';
import { agentAt, callerAt, fileForm, PASSWORD, SAMPLE_TASK, sampleImage, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const position = { lat: 52.52, lng: 13.4 };

test('a stranger who signs up and turns availability on gets nothing until approved', async () => {
  const { office, givenAgent, givenTask, officeTask, passTime } = await givenServer();
  const newcomer = await givenAgent({ approved: false, available: true, position });
  const { messages } = await newcomer.listen();
  const task = await givenTask({ kind: 'on_demand' });
  await passTime(MINUTE);

  expect((await office.post(`/office/tasks/${task.id}/assign`, { agentId: newcomer.id })).body.code).toBe(
    'agent_not_approved',
  );
  expect((await officeTask(task)).status).toBe('unassigned');
  expect((await newcomer.get('/sync')).body.tasks).toEqual([]);
  expect((await newcomer.get(`/tasks/${task.id}`)).status).toBe(404);
  expect(JSON.stringify(messages)).not.toContain(task.id);

  await office.post(`/office/agents/${newcomer.id}/approve`);
  await expect.poll(() => messages).toContainEqual({ title: 'New task', data: { taskId: task.id } });
});

test('deactivation shuts an agent out on every node, frees their unstarted tasks and keeps their proof', async () => {
  const { url, env, office, stranger, givenAgent, givenTask, officeTask } = await givenServer();
  const otherNode = env.DATABASE_URL ? (await givenServer(env)).office : office;
  const agent = await givenAgent({ available: true });
  const tasks = [
    await givenTask({ agent }),
    await givenTask({ agent, status: 'accepted' }),
    await givenTask({ agent, status: 'delivered' }),
  ];
  const { closed } = await agent.listen();
  const logIn = () => stranger.post('/auth/login', { identifier: agent.email, password: PASSWORD });

  expect((await otherNode.post(`/office/agents/${agent.id}/deactivate`)).body).toMatchObject({
    state: 'deactivated',
    available: false,
  });

  expect(await closed).toBe(4401);
  expect((await agent.get('/sync')).status).toBe(401);
  expect((await logIn()).status).toBe(401);
  expect(await Promise.all(tasks.map(officeTask))).toMatchObject([
    { status: 'unassigned', agentId: null },
    { status: 'unassigned', agentId: null },
    { status: 'delivered', agentId: agent.id },
  ]);

  const phone = callerAt(url, agent.login.handInToken);
  const { key } = await succeeded(phone.post('/uploads', fileForm(await sampleImage().jpeg().toBuffer())));
  await phone.post(`/tasks/${tasks[2].id}/hand-in`, {
    actionId: 'unsent',
    status: 'successful',
    proof: { photoKeys: [key] },
  });
  const { status, lateEvidence } = await officeTask(tasks[2]);
  expect(status).toBe('delivered');
  expect(JSON.stringify(lateEvidence)).toContain(key);

  await office.post(`/office/agents/${agent.id}/approve`);
  expect((await agent.get('/sync')).status).toBe(401);
  expect((await logIn()).status).toBe(200);
});

test('neither a task nor a login slips past a deactivation', async () => {
  const { url, office, stranger, givenAgent } = await givenServer();
  for (const agent of await times(4, () => givenAgent())) {
    const assign = () => office.post('/office/tasks', { ...SAMPLE_TASK, agentId: agent.id });

    const [login, ...others] = await Promise.all([
      stranger.post('/auth/login', { identifier: agent.email, password: PASSWORD }),
      times(4, assign),
      office.post(`/office/agents/${agent.id}/deactivate`),
      agent.post('/auth/logout'),
      times(4, assign),
    ]);

    expect([login, ...others.flat()].filter(({ status }) => status >= 500)).toEqual([]);
    expect((await callerAt(url, login.body.accessToken).get('/me')).status).toBe(401);
  }
  expect((await office.get('/office/tasks')).body.tasks.filter((task) => task.agentId)).toEqual([]);
});

test('deleting an account erases the person, and keeps the proof and the pay', async () => {
  const { office, stranger, givenAgent, givenTask, services } = await givenServer();
  const agent = await givenAgent({ position });
  const photoKey = await agent.upload(await sampleImage({ background: 'red' }).jpeg().toBuffer());
  await succeeded(agent.patch('/me', { photoKey, vehiclePlate: 'B-XX 1' }));
  const task = await givenTask({ agent, status: 'picked_up' });

  expect(await agent.delete('/me')).toMatchObject(refusal(409, 'task_under_way'));
  const { proof, endedAt } = await agent.workUntil(task, 'successful');
  await succeeded(agent.delete('/me'));

  expect((await agent.get('/me')).status).toBe(401);
  expect((await office.get(`/office/agents/${agent.id}`)).body).toMatchObject({
    state: 'deleted',
    name: 'Deleted agent',
    email: null,
    photoUrl: null,
    vehiclePlate: '',
    lastLat: null,
  });
  await expect(services().files.get(photoKey)).rejects.toThrow();
  expect((await office.get(`/uploads/${proof.photoKeys[0]}`)).status).toBe(200);
  const day = endedAt.slice(0, 10);
  expect((await office.get(`/office/agents/${agent.id}/earnings?from=${day}&to=${day}`)).body.totals).toEqual([
    { currency: 'EUR', amount: '7.50' },
  ]);
  expect((await office.post(`/office/agents/${agent.id}/approve`)).status).toBe(404);
  expect(
    (await stranger.post('/auth/signup', { name: 'Sample Rider', email: agent.email, password: PASSWORD })).status,
  ).toBe(201);
});

test('a sign-out that arrives after a newer login leaves the agent on duty', async () => {
  const { url, office, stranger, givenAgent } = await givenServer();
  const before = await givenAgent({ available: true });
  const after = agentAt(
    url,
    await succeeded(stranger.post('/auth/login', { identifier: before.email, password: PASSWORD })),
  );

  await succeeded(callerAt(url, before.login.handInToken).post('/auth/logout'));

  expect((await before.get('/me')).status).toBe(401);
  expect((await after.get('/me')).body.available).toBe(true);
  await after.post('/auth/logout');
  expect((await office.get(`/office/agents/${after.id}`)).body.available).toBe(false);
});

test('a heartbeat may carry a position, and a bad one is ignored', async () => {
  const { givenAgent, services } = await givenServer();
  const agent = await givenAgent();
  const { socket, messages } = await agent.listen();

  for (const data of [position, { lat: 91, lng: 0 }, null]) socket.send(JSON.stringify({ title: 'Ping', data }));
  socket.send('not JSON');

  await expect.poll(() => messages.filter(({ title }) => title === 'Pong')).toHaveLength(4);
  await services().positions.flush();
  await expect.poll(async () => (await agent.get('/me')).body.lastLat).toBe(position.lat);
});
