import { DAY, HOUR, SECOND, toIso, totalsByCurrency, uploadKeysOf } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { givenRoad } from './support/road.ts';

const onPhone = ({ app }, day) => totalsByCurrency(app.view.payLines().filter(({ date }) => date === day));
const skipTo = ({ time }, moment) => time.skip(Date.parse(moment) - time.now);

test('thirty tasks done offline across midnight, through two kills, are paid on their own days', async () => {
  const road = await givenRoad('2026-10-20T20:00:00+02:00');
  const tasks = [];
  while (tasks.length < 30) tasks.push(await road.givenTask('accepted', { fee: '4.10' }));
  const days = ['2026-10-20', '2026-10-21'];
  const expected = ['90.20', '32.80'].map((amount) => [{ currency: 'EUR', amount }]);

  road.link.isOnline = false;
  for (const [index, task] of tasks.entries()) {
    if (index === 22) skipTo(road, '2026-10-21T00:01:00+02:00');
    await road.workUntil(task, 'delivered');
    for (const isSignature of [false, false, true]) await road.addPicture(task, { isSignature });
    if (index === 10 || index === 25) await road.restartApp();
    await road.workUntil(task, 'successful');
  }
  expect(days.map((day) => onPhone(road, day))).toEqual(expected);
  skipTo(road, '2026-10-21T08:00:00+02:00');
  await road.goOnline();
  await road.settle();

  const stored = await Promise.all(tasks.map(road.officeTask));
  expect(stored.map(({ status }) => status)).toEqual(Array(30).fill('successful'));
  expect(stored.flatMap(({ events }) => events)).toHaveLength(210);
  const keys = [...new Set(stored.flatMap(({ proof }) => uploadKeysOf(proof)))];
  expect(await Promise.all(keys.map((key) => road.server.services.files.get(key)))).toHaveLength(90);
  expect(days.map((day) => onPhone(road, day))).toEqual(expected);
  expect(await Promise.all(days.map(road.earnings))).toEqual(expected);
});

test('a 25-hour day holds its first and last hour, by currency, and no failed task', async () => {
  const road = await givenRoad('2026-10-25T00:10:00+02:00');
  await road.givenTask('successful', { fee: '3.90' });
  const [late, yen, failed] = [
    await road.givenTask('accepted', { fee: '3.90' }),
    await road.givenTask('accepted', { fee: '500', currency: 'JPY' }),
    await road.givenTask(),
  ];

  skipTo(road, '2026-10-25T12:00:00+01:00');
  await road.workUntil(yen, 'successful');
  await road.app.changeDraft(failed.assignmentId, () => ({ failureReason: 'Customer not there' }));
  await road.app.step({ assignmentId: failed.assignmentId, status: 'failed' });
  await road.settle();
  skipTo(road, '2026-10-25T23:50:00+01:00');
  await road.workUntil(late, 'successful');
  await road.settle();

  const days = ['2026-10-24', '2026-10-25', '2026-10-26'];
  const expected = [
    [],
    [
      { currency: 'EUR', amount: '7.80' },
      { currency: 'JPY', amount: '500' },
    ],
    [],
  ];
  expect((await road.officeTask(failed)).status).toBe('failed');
  expect(days.map((day) => onPhone(road, day))).toEqual(expected);
  expect(await Promise.all(days.map(road.earnings))).toEqual(expected);
});

test('on a clock that is three hours fast, a request counts 60 s and a step carries the true time', async () => {
  const road = await givenRoad();
  road.device.clockSkew = 3 * HOUR;
  void road.app.setDuty({ available: true });
  const task = await road.givenTask();
  const offeredAt = road.time.now;
  const request = await road.givenTask('assigned', { kind: 'on_demand' });

  const left = Date.parse(road.shown(request).requestExpiresAt) - road.app.view.serverNow();
  expect(left).toBe(60 * SECOND - (road.time.now - offeredAt));

  road.link.isOnline = false;
  await road.restartApp();
  const tappedAt = toIso(road.time.now);
  await road.workUntil(task, 'started');
  await road.settle();
  road.time.skip(5 * HOUR);
  await road.goOnline();
  expect((await road.officeTask(task)).events.at(-1)).toMatchObject({ status: 'started', at: tappedAt });
});

test("a photo stays for 48 hours after its proof is confirmed, whatever the phone's clock says", async () => {
  const road = await givenRoad();
  await road.givenTask('successful');
  async function filesAfter(duration) {
    road.time.skip(duration);
    await road.restartApp();
    await road.settle();
    return road.device.files.size;
  }

  expect(await filesAfter(0)).toBe(1);
  road.device.clockSkew = 400 * DAY;
  expect(await filesAfter(47.9 * HOUR)).toBe(1);
  road.device.clockSkew = -400 * DAY;
  await road.app.signOut();
  expect(await filesAfter(0.1 * HOUR)).toBe(0);
});
