import { expect, test } from 'vitest';
import { succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function givenChat() {
  const server = await givenServer();
  await succeeded(server.office.patch('/office/settings', { chatEnabled: true }));
  const agent = await server.givenAgent();
  return { ...server, agent, thread: `/office/agents/${agent.id}/chat` };
}

const chatOf = async (agent) => (await agent.get('/sync')).body.chat?.sort((a, b) => a.position - b.position);

test("a thread holds each message once, keeps both sides' unread marks, and is nobody else's", async () => {
  const { office, agent, thread, givenAgent, givenTask } = await givenChat();
  const [task, other] = [await givenTask({ agent }), await givenAgent()];
  const asked = await succeeded(office.post(thread, { text: 'Ring twice', taskId: task.id }));
  await Promise.all([1, 2].map(() => succeeded(agent.post('/chat', { text: 'OK', actionId: 'once' }))));
  expect((await agent.post('/chat', { text: 'No', actionId: 'once' })).body.code).toBe('action_id_reused');
  expect((await other.post('/chat/read', { ids: [asked.id] })).body.chat).toEqual([]);
  expect((await (await givenAgent({ approved: false })).post('/chat', { text: 'Hello' })).status).toBe(409);

  const [{ unread, last }] = (await office.get('/office/chat')).body.threads;
  expect(unread).toBe(1);
  expect(await chatOf(agent)).toMatchObject([
    { serviceCode: task.serviceCode, readAt: null },
    { text: 'OK', readAt: null },
  ]);
  await agent.post('/chat/read', { ids: [asked.id] });
  await Promise.all([1, 2].map(() => office.post(`${thread}/read`, { ids: [last.id] })));

  expect((await office.get('/office/chat')).body.threads).toMatchObject([{ unread: 0 }]);
  expect((await chatOf(agent)).map(({ readAt }) => readAt)).not.toContain(null);
  expect((await other.post('/chat', { text: 'Mine?', taskId: task.id })).body.serviceCode).toBeNull();
});

test('an announcement reaches those on duty, once', async () => {
  const { office, agent: offDuty, givenAgent, givenTask } = await givenChat();
  const [available, working] = [await givenAgent({ available: true }), await givenAgent()];
  await givenTask({ agent: working, status: 'accepted' });
  await givenTask({ agent: offDuty, status: 'accepted', scheduledStart: '2100-01-01T00:00:00Z' });
  const team = await succeeded(office.post('/office/teams', { name: 'North', agentIds: [working.id, offDuty.id] }));

  await office.post('/office/announcements', { text: 'Ice', actionId: 'once' });
  expect((await office.post('/office/announcements', { text: 'Ice', actionId: 'once' })).body).toEqual({
    recipients: 2,
  });
  await office.post('/office/announcements', { text: 'Bridge', teamId: team.id });

  expect(await chatOf(available)).toMatchObject([{ text: 'Ice', announcement: true }]);
  expect(await chatOf(working)).toMatchObject([{ text: 'Ice' }, { text: 'Bridge' }]);
  expect(await chatOf(offDuty)).toBeUndefined();
});

test('erasing a customer empties the messages about their task, and deleting an account removes its thread', async () => {
  const { office, agent, thread, givenTask } = await givenChat();
  const task = await givenTask({ agent, status: 'successful' });
  await office.post(thread, { text: 'Door code 42', taskId: task.id });
  const { cursor } = (await agent.get('/sync')).body;

  await succeeded(office.post('/office/erasures', { taskIds: [task.id] }));
  await succeeded(agent.post('/chat', { text: 'Written offline', taskId: task.id }));
  expect((await agent.get(`/sync?after=${cursor}`)).body.chat).toMatchObject([{ text: '' }, { text: '' }]);

  await succeeded(agent.delete('/me'));
  expect((await office.get(thread)).body.messages).toEqual([]);
});

test("a task's messages and barcodes are withheld with its customer, and its barcodes erased", async () => {
  const { office, agent, thread, givenTask } = await givenChat();
  const task = await givenTask({ agent, barcodes: ['RX-SECRET'] });
  const { id } = await succeeded(office.post(thread, { text: 'Door code SECRET', taskId: task.id }));
  await succeeded(agent.step(task, 'declined', { barcodes: ['RX-SECRET'] }));

  const replies = [await succeeded(agent.get('/sync')), await succeeded(agent.post('/chat/read', { ids: [id] }))];
  expect(JSON.stringify(replies)).not.toContain('SECRET');
  await succeeded(office.post(`/office/tasks/${task.id}/cancel`));
  await succeeded(office.post('/office/erasures', { taskIds: [task.id] }));
  expect(JSON.stringify(await succeeded(office.get(`/office/tasks/${task.id}`)))).not.toContain('SECRET');
});

test('repeating a message does not bring back its withheld text', async () => {
  const { agent, givenTask } = await givenChat();
  const task = await givenTask({ agent });
  const write = () => succeeded(agent.post('/chat', { text: 'Door code 42?', taskId: task.id, actionId: 'once' }));
  await write();
  await succeeded(agent.step(task, 'declined'));

  expect(await write()).toMatchObject({ text: '', receipt: { outcome: 'applied' } });
});
