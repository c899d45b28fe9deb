import { DAY, HOUR, MINUTE, STATUS_ORDER } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { keyOfPicture } from '../../../simulation/pictures.ts';
import { NewerQueueError, StorageError } from '../src/index.ts';
import { givenRoad, history } from './support/road.ts';

test('on a full phone a step fails at once, and neither shows nor goes out', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  road.failStorage('queue', { isWrite: true });

  await expect(road.workUntil(task, 'started')).rejects.toThrow(StorageError);
  await road.settle();

  expect([road.shown(task).status, (await road.officeTask(task)).status]).toEqual(['accepted', 'accepted']);
});

test('a queue that fails to load, or that a newer app wrote, is left as it is', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  road.link.isOnline = false;
  await road.workUntil(task, 'successful');
  const { tables } = road.device.queue;
  const stored = structuredClone(tables);

  const mend = road.failStorage('queue', { isWrite: false });
  await expect(road.restartApp()).rejects.toThrow(StorageError);
  mend();
  tables.set('format', new Map([['queue', '{"version":2}']]));
  tables.set('drafts', new Map([['new', 'rows that this version cannot read']]));
  await expect(road.restartApp()).rejects.toThrow(NewerQueueError);
  tables.set('drafts', stored.get('drafts'));
  tables.set('format', stored.get('format'));

  expect(tables).toEqual(stored);
  await road.restartApp();
  await road.goOnline();
  await road.settle();
  expect(history(await road.officeTask(task))).toEqual(STATUS_ORDER);
});

test('every write to the queue carries its format', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  const { tables } = road.device.queue;
  tables.delete('format');
  await road.restartApp();

  await road.addPicture(task);

  expect(tables.get('format')).toEqual(new Map([['queue', '{"version":1}']]));
});

test('a tab that is still open writes nothing once a newer app has taken over the queue', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  await road.device.openApp();
  await road.settle();
  const { tables } = road.device.queue;
  tables.set('format', new Map([['queue', '{"version":2}']]));
  const stored = structuredClone(tables);

  await expect(road.workUntil(task, 'started')).rejects.toThrow(NewerQueueError);
  await expect(road.signIn(road.agent)).rejects.toThrow(NewerQueueError);

  expect(tables).toEqual(stored);
});

test.each(['openTasks', 'endedTasks'])('a cache with damaged %s is fetched again', async (table) => {
  const road = await givenRoad();
  await road.givenTask();
  await road.givenTask('successful');
  road.device.cache.tables.get(table).set('damaged', '{"id":');

  await road.restartApp();
  await road.settle();

  expect(road.app.view.allTasks().map(({ status }) => status)).toEqual(['accepted', 'successful']);
  expect(road.device.errors).toEqual([]);
});

test('a draft reopens with its photos and signature after the app is killed', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('delivered');
  const [photo, signature] = [await road.addPicture(task), await road.addPicture(task, { isSignature: true })];
  await road.app.keepFile('never-added.png', Buffer.from('stray'));

  await road.restartApp();
  await road.time.pass(HOUR + MINUTE);

  expect(road.app.view.draft(task.assignmentId)).toMatchObject({ photos: [photo], signature });
  expect([...road.device.files.keys()]).toEqual([photo, signature]);
});

test("a cancelled task's draft is deleted after two days, and an open task's is kept", async () => {
  const road = await givenRoad();
  const [cancelled, open] = [await road.givenTask(), await road.givenTask()];
  const [dropped, kept] = [await road.addPicture(cancelled), await road.addPicture(open)];
  await road.server.call('POST /office/tasks/{id}/cancel', { params: { id: cancelled.id }, body: {} });

  await road.time.pass(2 * HOUR);
  expect([...road.device.files.keys()]).toEqual([dropped, kept]);
  road.time.skip(2 * DAY);
  await road.settle();
  expect([...road.device.files.keys()]).toEqual([kept]);
});

test('a missing file, a broken one and half an emoji do not hold up the rest of a proof', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('delivered');
  road.device.files.delete(await road.addPicture(task));
  await road.addPicture(task, { bytes: Buffer.from('no picture') });
  const good = await road.addPicture(task);
  await road.app.changeDraft(task.assignmentId, () => ({ notes: 'At the door 👍👍'.slice(0, -1) }));

  await road.workUntil(task, 'successful');
  await road.settle();

  expect(await road.officeTask(task)).toMatchObject({
    status: 'successful',
    proof: { photoKeys: [keyOfPicture(road.agent.id, good)], notes: 'At the door 👍' },
  });
});

test('a proof that has lost its only file is kept as late evidence, and can be taken again', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('delivered');
  road.device.files.delete(await road.addPicture(task));

  await road.workUntil(task, 'successful');
  await road.settle();
  expect(road.app.view.sent().at(-1)).toMatchObject({ outcome: 'late_evidence', refusal: 'proof_required' });

  await road.workUntil(task, 'successful');
  await road.settle();
  expect((await road.officeTask(task)).status).toBe('successful');
});

test('a profile edit that can never be valid does not hold up the next', async () => {
  const road = await givenRoad();

  await road.app.editProfile({ edit: { vehiclePlate: 'X'.repeat(41) } });
  await road.app.editProfile({ edit: { vehicleColour: 'Red' } });
  await road.settle();

  expect(road.app.view.sent().map(({ outcome }) => outcome)).toEqual(['refused', 'applied']);
  expect(road.app.view.agent()).toMatchObject({ vehiclePlate: '', vehicleColour: 'Red' });
});

test("two tabs that have not yet heard from each other keep each other's steps and photos", async () => {
  const road = await givenRoad();
  const tasks = [await road.givenTask(), await road.givenTask()];
  const tabs = [road.app, await road.device.openApp()];
  road.link.isOnline = false;

  for (const [index, tab] of tabs.entries()) {
    road.app = tab;
    await road.workUntil(tasks[index], 'delivered');
    await road.addPicture(tasks[1]);
  }
  await road.workUntil(tasks[1], 'successful');
  await road.goOnline();
  await road.time.pass(MINUTE);

  expect(await Promise.all(tasks.map(road.officeTask))).toMatchObject([
    { status: 'delivered', lateEvidence: [] },
    { status: 'successful', lateEvidence: [], proof: { photoKeys: [expect.any(String), expect.any(String)] } },
  ]);
  for (const { view } of tabs) expect(view.allTasks().map(({ status }) => status)).toEqual(['delivered', 'successful']);
});

test('history that could be neither read nor cleared is back within a minute', async () => {
  const road = await givenRoad();
  await road.givenTask('successful');
  road.device.cache.tables.get('endedTasks').set('damaged', '{"id":');
  const mendStorage = road.failStorage('cache', { isWrite: true });
  await road.restartApp();
  await road.time.pass(MINUTE);
  expect(road.app.view.hasHistory()).toBe(false);

  mendStorage();
  await road.time.pass(MINUTE);

  expect(road.app.view.hasHistory()).toBe(true);
  expect(road.app.view.allTasks()).toMatchObject([{ status: 'successful' }]);
});
