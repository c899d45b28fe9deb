import { DAY, HOUR, MINUTE, SECOND, STATUS_ORDER } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { DELIVERED, LATENCY, PORTAL_PAGE } from '../../../simulation/link.ts';
import { givenRoad, history } from './support/road.ts';

function loseFirstReply({ link }, pathEnd) {
  const seen = [];
  link.fateOf = (request) =>
    request.path.endsWith(pathEnd) && seen.push(request) === 1 ? { ...DELIVERED, back: null } : DELIVERED;
  return seen;
}

test('a step whose reply is lost is sent again after later taps, and recorded once', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  const requests = loseFirstReply(road, '/status');

  await road.workUntil(task, 'started');
  await road.time.pass(SECOND);
  await road.workUntil(task, 'delivered');
  await road.time.pass(MINUTE);

  expect(requests[1].body).toBe(requests[0].body);
  expect(history(await road.officeTask(task))).toEqual(STATUS_ORDER.slice(0, -1));
  expect(road.app.view.sent().map(({ outcome }) => outcome)).toEqual(Array(5).fill('applied'));
  expect(road.device.errors).toEqual([]);
});

test("five large photos cross a 60 kbit/s link, and another task's steps do not wait for them", async () => {
  const road = await givenRoad();
  const [heavy, light] = [await road.givenTask('delivered'), await road.givenTask()];
  const BYTES_PER_MILLISECOND = 7.5;
  road.link.fateOf = ({ body = '' }) => ({ arrivals: [(body.length + 500) / BYTES_PER_MILLISECOND], back: 500 });
  for (let count = 0; count < 5; count++) await road.addPicture(heavy, { padding: 1_400_000 });
  await road.workUntil(heavy, 'successful');

  await road.workUntil(light, 'delivered');
  await road.time.pass(5 * SECOND);
  expect((await road.officeTask(light)).status).toBe('delivered');

  await road.time.pass(16 * MINUTE);
  expect((await road.officeTask(heavy)).proof.photoKeys).toHaveLength(5);
});

test('an upload that stalls is given up and sent again', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('delivered');
  loseFirstReply(road, '/uploads');

  await road.workUntil(task, 'successful');
  await road.time.pass(12 * SECOND);

  expect((await road.officeTask(task)).status).toBe('successful');
});

test('an hour of 503s shows an error after five tries, and then all arrives without a tap', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  road.link.fateOf = () => ({ ...DELIVERED, instead: { status: 503, header: () => null, text: '' } });

  await road.workUntil(task, 'successful');
  await road.time.pass(14 * SECOND);
  expect([road.app.view.unsent()[0].attempts, road.shown(task).unsent]).toEqual([4, 'pending']);
  await road.time.pass(2 * SECOND);
  expect([road.app.view.unsent()[0].attempts, road.shown(task).unsent]).toEqual([5, 'stuck']);

  await road.time.pass(HOUR);
  road.link.fateOf = () => DELIVERED;
  await road.time.pass(20 * SECOND);
  expect(history(await road.officeTask(task))).toEqual(STATUS_ORDER);
  expect(road.shown(task).unsent).toBeUndefined();
});

test('after three days offline, a lost refresh reply signs nobody out', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  road.link.isOnline = false;
  await road.workUntil(task, 'successful');
  await road.time.pass(5 * MINUTE);
  expect(road.app.view.unsent()[0].attempts).toBe(0);
  road.time.skip(3 * DAY);
  const refreshes = loseFirstReply(road, '/auth/refresh');

  await road.goOnline();
  await road.time.pass(MINUTE);

  expect(refreshes.length).toBeGreaterThan(1);
  expect(road.app.view.login().state).toBe('active');
  expect(history(await road.officeTask(task))).toEqual(STATUS_ORDER);
});

test("a Wi-Fi portal's page counts as no network", async () => {
  const road = await givenRoad();
  const [stepped, proved] = [await road.givenTask(), await road.givenTask('delivered')];
  road.link.fateOf = () => ({ ...DELIVERED, instead: PORTAL_PAGE });

  await road.workUntil(stepped, 'started');
  await road.workUntil(proved, 'successful');
  await road.time.pass(10 * MINUTE);

  const { view } = road.app;
  expect(view.unsent().map(({ attempts, uploadKeys }) => [attempts, uploadKeys])).toEqual([
    [0, {}],
    [0, {}],
  ]);
  expect([view.isReachable(), view.login().state]).toEqual([false, 'active']);
});

test('when the answer to Accept is lost, the phone learns that the task is its own', async () => {
  const road = await givenRoad();
  void road.app.setDuty({ available: true });
  await road.settle();
  const task = await road.givenTask('assigned', { kind: 'on_demand' });
  loseFirstReply(road, '/status');

  const accepting = road.app.acceptRequest(road.shown(task));
  await road.time.pass(11 * SECOND);

  expect((await accepting).kind).toBe('ok');
});

test('a position rides on the heartbeat, or goes as a request while that is unanswered', async () => {
  const road = await givenRoad();
  const requests = [];
  road.link.fateOf = ({ path, body }) => (path === '/me/position' && requests.push(body), DELIVERED);

  const reports = [1, 2].map((lat) => road.app.reportPosition({ lat, lng: 13 }));
  await road.time.pass(4 * LATENCY);

  expect(await Promise.all(reports)).toEqual([true, true]);
  expect(requests).toEqual(['{"lat":2,"lng":13}']);
});
