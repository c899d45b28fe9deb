import { expect, test } from 'vitest';
import { givenRoad } from './support/road.ts';

test('history waits for the first screen, and then shows whole', async () => {
  const road = await givenRoad();
  await road.givenTask('successful');
  await road.givenTask();
  await road.settle();
  const stored = road.device.cache.tables.get('endedTasks');
  const ended = JSON.parse([...stored.values()][0]);
  for (let copy = 0; copy < 600; copy++) stored.set(`${copy}`, JSON.stringify({ ...ended, assignmentId: `${copy}` }));
  road.device.kill();
  const firstScreen = Promise.withResolvers();
  const { view, subscribe } = await road.device.openApp(firstScreen.promise);
  const counts = new Set();
  subscribe(() => counts.add(view.allTasks().length));
  await road.settle();
  expect(view.allTasks()).toMatchObject([{ status: 'accepted' }]);

  firstScreen.resolve();
  await road.settle();

  expect([...counts]).toEqual([1, 602]);
});
