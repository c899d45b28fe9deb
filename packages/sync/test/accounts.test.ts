import { HOUR, MINUTE, SECOND } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { DELIVERED } from '../../../simulation/link.ts';
import { ADDRESS } from '../../../simulation/server.ts';
import { EMPTY_DRAFT } from '../src/index.ts';
import { givenRoad } from './support/road.ts';

test("work left at sign-out arrives under its agent, and the phone's next agent sees none of it", async () => {
  const road = await givenRoad();
  const { app, link, time } = road;
  const second = await road.server.addAgent(2);
  const tasks = [await road.givenTask('delivered'), await road.givenTask('delivered')];
  const drafted = await road.givenTask();
  await road.addPicture(drafted);
  link.fateOf = ({ path }) => (path === '/auth/refresh' ? { ...DELIVERED, back: 5 * SECOND } : DELIVERED);
  time.skip(2 * HOUR);
  await time.pass(SECOND);

  link.isOnline = false;
  for (const task of tasks) await road.workUntil(task, 'successful');
  await app.signOut();
  expect([road.device.cache.tables.size, road.device.secrets.has('tokens')]).toEqual([0, false]);
  link.isOnline = true;
  await app.signIn(ADDRESS, second);
  expect([app.view.unsent(), app.view.draft(drafted.assignmentId)]).toEqual([[], EMPTY_DRAFT]);
  await time.pass(MINUTE);
  await road.restartApp();
  await road.settle();

  const { view } = road.app;
  expect([view.login().state, view.agent().id]).toEqual(['active', second.agent.id]);
  expect([view.allTasks(), view.payLines(), view.sent()]).toEqual([[], [], []]);
  for (const task of tasks)
    expect(await road.officeTask(task)).toMatchObject({ status: 'successful', agentId: road.agent.id });
});

test('renewed tokens that are slow to be stored do not outlast a sign-out', async () => {
  const road = await givenRoad();
  const { device, time } = road;
  let writes = 0;
  device.beforeAccess = ({ store, isWrite }) =>
    store === 'secrets' && isWrite && ++writes === 1 ? time.wait(5 * SECOND) : undefined;
  time.skip(2 * HOUR);
  await time.pass(SECOND);
  expect(writes).toBe(1);

  void road.app.signOut();
  await road.settle();

  expect([...device.secrets.keys()]).toEqual([]);
});

test('a sign-out that is reported late leaves an agent who has logged in again on duty', async () => {
  const road = await givenRoad();
  road.link.fateOf = ({ path }) => (path === '/auth/logout' ? { ...DELIVERED, arrivals: [5 * SECOND] } : DELIVERED);

  await road.app.signOut();
  await road.signIn(road.agent);
  void road.app.setDuty({ available: true });
  await road.settle();

  expect(road.app.view.agent().available).toBe(true);
});
