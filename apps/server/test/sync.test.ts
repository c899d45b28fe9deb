import { expect, test } from 'vitest';
import { createTasks, draftTask } from '../src/tasks/office/create.ts';
import { callerAt, SAMPLE_TASK } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const sync = async (agent, cursor) => (await agent.get(cursor ? `/sync?after=${cursor}` : '/sync')).body;

test("a cursor gives only what changed since, and only the agent's own", async () => {
  const { givenAgent, givenTask } = await givenServer();
  const [agent, other] = [await givenAgent(), await givenAgent()];
  const [worked] = [await givenTask({ agent }), await givenTask({ agent })];
  const first = await sync(agent);

  await givenTask({ agent: other });
  await agent.workUntil(worked, 'successful');
  const second = await sync(agent, first.cursor);

  expect(first).toMatchObject({ tasks: [{}, {}], agent: { id: agent.id }, more: false, restored: false });
  expect(second).toMatchObject({ tasks: [{ id: worked.id, status: 'successful' }], payLines: [{ amount: '7.50' }] });
  expect(await sync(agent, second.cursor)).toMatchObject({ tasks: [], payLines: [], cursor: second.cursor });
});

test('the business is sent when it has changed, in the console or in the environment', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const { cursor } = await sync(agent);

  await server.office.patch('/office/settings', { offerSeconds: 30 });
  expect((await sync(agent, cursor)).business).toBeUndefined();

  server.env.MAP_STYLE_URL = 'http://127.0.0.1:1/other.json';
  await server.restart();
  const restyled = await sync(agent, cursor);
  expect(restyled.business.mapStyleUrl).toBe(server.env.MAP_STYLE_URL);

  await server.office.patch('/office/settings', { name: 'Sample Couriers' });
  expect((await sync(agent, restyled.cursor)).business.name).toBe('Sample Couriers');
});

test('a first sync leads with the oldest open task, then pages through all history', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const open = await server.givenTask({ agent });
  const services = server.services();
  const soon = new Date(server.now() + 600_000).toISOString();
  const drafts = Array.from({ length: 1200 }, () =>
    draftTask(services, { ...SAMPLE_TASK, agentId: agent.id, requestExpiresAt: soon }),
  );
  await services.db.write((tx) => createTasks(tx, services, drafts, { by: 'system' }));
  await server.passTime(600_000);
  await expect.poll(async () => (await sync(agent)).tasks.filter((task) => !task.endedAt).length).toBe(1);

  const pages = [await sync(agent)];
  while (pages.at(-1).more) pages.push(await sync(agent, pages.at(-1).cursor));

  expect(pages[0].tasks[0].id).toBe(open.id);
  expect(pages.length).toBeGreaterThan(1);
  expect(new Set(pages.flatMap((page) => page.tasks.map((task) => task.id))).size).toBe(1201);
});

test('a reader that syncs during a burst of steps misses none', async () => {
  const { givenAgent, givenTask } = await givenServer();
  const agent = await givenAgent();
  const tasks = await Promise.all(Array.from({ length: 20 }, () => givenTask({ agent })));
  const statuses = new Map();
  let cursor;
  const pull = async () => {
    const page = await sync(agent, cursor);
    for (const task of page.tasks) statuses.set(task.id, task.status);
    cursor = page.cursor;
  };

  const unfinished = new Set(tasks);
  for (const task of tasks) void agent.workUntil(task, 'delivered').finally(() => unfinished.delete(task));
  while (unfinished.size > 0) await pull();
  await pull();

  expect([...statuses.values()]).toEqual(tasks.map(() => 'delivered'));
});

test('the socket turns away a wrong token, and closes when its login ends', async () => {
  const { url, givenAgent } = await givenServer();
  const agent = await givenAgent();
  const own = await agent.listen();

  await agent.post('/auth/logout');

  expect(await own.closed).toBe(4401);
  expect(await (await callerAt(url, 'wrong').listen()).closed).toBe(4401);
});
