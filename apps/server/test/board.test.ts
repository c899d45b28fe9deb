import { DAY, localDate } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { draftTask } from '../src/tasks/office/create.ts';
import { SAMPLE_TASK, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function namesAt(office, path) {
  const { tasks } = await succeeded(office.get(`/office/board/${path}`));
  return tasks.map((task) => task.customerName).sort();
}

test('the board holds every open task and what ended today, and earlier days keep the rest', async () => {
  const { office, givenTask, passTime } = await givenServer();
  const cancel = (task) => succeeded(office.post(`/office/tasks/${task.id}/cancel`));
  const open = await givenTask({ customerName: 'Open' });
  const old = await cancel(await givenTask({ customerName: 'Old' }));
  await passTime(2 * DAY);
  await cancel(await givenTask({ customerName: 'Fresh' }));

  expect(await namesAt(office, 'tasks')).toEqual(['Fresh', 'Open']);
  expect(await namesAt(office, `tasks?ids=${open.id},${old.id}`)).toEqual(['Open']);
  expect(await namesAt(office, `tasks?day=${localDate(Date.parse(old.endedAt), 'UTC')}`)).toContain('Old');
});

test("a day is the business's, also one of 25 hours", async () => {
  const { office, givenTask } = await givenServer();
  await office.patch('/office/settings', { timeZone: 'Europe/Berlin' });
  const starts = {
    Before: '24T23:59:00+02:00',
    First: '25T00:00:00+02:00',
    Last: '25T23:59:00+01:00',
    After: '26T00:00:00+01:00',
  };
  for (const [customerName, start] of Object.entries(starts)) {
    await givenTask({ customerName, scheduledStart: `2026-10-${start}` });
  }

  expect(await namesAt(office, 'tasks?day=2026-10-25')).toEqual(['First', 'Last']);
  expect((await office.get('/office/board/tasks?day=2026-02-30')).status).toBe(422);
});

test('search finds a task however its name, address, number or code is typed', async () => {
  const { office, givenTask } = await givenServer();
  const customerName = 'Sample Müller';
  await givenTask({
    customerName,
    customerAddress: 'Große Straße 5',
    customerPhone: '+493023125999',
    externalId: 'A-7',
  });
  await givenTask({ customerName: 'Other' });
  const search = (text) => namesAt(office, `search?text=${encodeURIComponent(text)}`);

  for (const text of [
    'MÜLLER',
    ' muller, sample',
    'grosse strasse',
    '030 231 25 999',
    '+49 (0)30 23125999',
    'srv 10001',
    '10001',
    'a-7',
  ]) {
    expect(await search(text), text).toEqual([customerName]);
  }
  for (const text of ['%', '_', "' or 1=1 --", '------']) expect(await search(text), text).toEqual([]);
});

test('search and board stay bounded, yet an old task is found by its code at once and by name a page later', async () => {
  const { office, givenTask, services } = await givenServer();
  await givenTask({ customerName: 'Oldest' });
  await givenTask({ customerName: 'Own code', serviceCode: 'RX-7' });
  const { db, newId } = services();
  const { row } = draftTask(services(), SAMPLE_TASK);
  const rows = Array.from({ length: 10_000 }, (_, index) => ({
    ...row,
    id: newId(),
    serviceCode: `X-${index}`,
    serviceKey: `X-${index}`,
  }));
  await db.write((tx) => tx.insertRows('tasks', rows));

  const byName = (await office.get('/office/board/search?text=oldest')).body;
  const board = (await office.get('/office/board/tasks')).body;

  expect(byName.tasks).toEqual([]);
  expect(await namesAt(office, `search?text=oldest&after=${byName.next}`)).toEqual(['Oldest']);
  expect(await namesAt(office, 'search?text=SRV-10001')).toEqual(['Oldest']);
  expect(await namesAt(office, 'search?text=rx-7')).toEqual(['Own code']);
  expect(await namesAt(office, 'search?text=sample')).toHaveLength(200);
  expect([board.tasks.length, board.more]).toEqual([10_000, true]);
});

test('the map shows those who are available or hold a task, and nobody off duty', async () => {
  const { office, givenAgent, givenTask, services } = await givenServer();
  const onDuty = () => givenAgent({ available: true });
  const [available, riding, home] = [await onDuty(), await onDuty(), await onDuty()];
  await givenTask({ agent: riding, status: 'started' });
  for (const agent of [available, riding, home]) await agent.put('/me/position', { lat: 52.5, lng: 13.4 });
  await services().positions.flush();
  for (const agent of [riding, home]) await agent.patch('/me', { available: false });

  const { positions } = (await office.get('/office/board/positions')).body;
  const { agents } = (await office.get('/office/board/agents')).body;

  expect(positions).toMatchObject([{ agentId: available.id, lat: 52.5 }, { agentId: riding.id }]);
  expect(agents.map((agent) => agent.available)).toEqual([true, false, false]);
  expect((await home.get('/office/board/positions')).status).toBe(403);
});

test('a failure stays on the board for days, until it is retried or dismissed', async () => {
  const { office, givenAgent, givenTask, passTime } = await givenServer();
  const agent = await givenAgent();
  const [retried, dismissed] = [
    await givenTask({ agent, status: 'started' }),
    await givenTask({ agent, status: 'started' }),
  ];
  for (const task of [retried, dismissed]) await agent.step(task, 'failed', { proof: { failureReason: 'Nobody in' } });
  await passTime(5 * DAY);
  const board = async () => (await office.get('/office/board/tasks')).body.tasks;
  expect(await board()).toMatchObject([{ failureOpen: true }, { failureOpen: true }]);

  await office.post('/office/tasks/bulk', { tasks: [{ id: retried.id }], retry: {} });
  await office.post(`/office/tasks/${dismissed.id}/dismiss-failure`);

  expect(await board()).toMatchObject([{ serviceCode: 'SRV-10003', status: 'unassigned' }]);
});
