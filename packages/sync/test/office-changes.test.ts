import { cpSync, rmSync } from 'node:fs';
import { MINUTE, SECOND, STATUS_ORDER } from '@field-agent/domain';
import { expect, onTestFinished, test } from 'vitest';
import { runDueJobs } from '../../../apps/server/src/jobs/runner.ts';
import { DELIVERED } from '../../../simulation/link.ts';
import { SimulatedServer } from '../../../simulation/server.ts';
import { givenRoad, history } from './support/road.ts';

async function givenRequest(road) {
  if (!road.app.view.agent().available) void road.app.setDuty({ available: true });
  await road.time.pass(SECOND);
  return road.givenTask('assigned', { kind: 'on_demand' });
}

test('a delivery made offline after a cancellation is kept, and can be paid once', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('picked_up');
  const params = { id: task.id };
  road.link.isOnline = false;
  await road.server.call('POST /office/tasks/{id}/cancel', { params, body: {} });

  await road.workUntil(task, 'successful');
  await road.goOnline();

  expect(await road.officeTask(task)).toMatchObject({
    status: 'cancelled',
    lateEvidence: [{ status: 'delivered' }, { status: 'successful', proof: { photoKeys: [expect.any(String)] } }],
  });
  expect([road.shown(task).status, road.app.view.sent().at(-1).outcome]).toEqual(['cancelled', 'late_evidence']);
  expect(road.app.view.payLines()).toEqual([]);

  const payAnyway = () =>
    road.server.call('POST /office/tasks/{id}/pay-anyway', { params, body: { agentId: road.agent.id } });
  await Promise.all([payAnyway(), payAnyway()]);
  await road.settle();
  expect(road.app.view.payLines()).toMatchObject([{ amount: '7.50' }]);
});

test('an address changed after pickup reaches the phone with the old one', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('picked_up');

  await road.server.call('PATCH /office/tasks/{id}', {
    params: { id: task.id },
    body: { customerAddress: '9 Other Road' },
  });
  await road.settle();

  expect(road.shown(task)).toMatchObject({ customerAddress: '9 Other Road', dropLat: null });
  expect(road.shown(task).edits[0]).toMatchObject({ from: '22 Example Street', to: '9 Other Road' });
});

test('when a fee changes while an acceptance waits offline, both sides see both fees', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('assigned');
  road.link.isOnline = false;
  await road.workUntil(task, 'accepted');

  await road.server.call('PATCH /office/tasks/{id}', { params: { id: task.id }, body: { fee: '5.00' } });
  await road.goOnline();
  await road.settle();

  expect(road.shown(task)).toMatchObject({ status: 'accepted', edits: [{ field: 'fee', from: '7.50', to: '5.00' }] });
  expect((await road.officeTask(task)).events.at(-1).note).toMatch(/^Accepted at 7.50 EUR/);
});

test('an acceptance and an expiry that meet on two nodes have one winner, which the phone shows', async () => {
  const road = await givenRoad();
  const { server, time } = road;
  let deadline = 0;
  const otherNode = new SimulatedServer(road.env, () => deadline, 'b');
  await otherNode.start();
  onTestFinished(() => otherNode.stop());
  const answer = server.answer.bind(server);
  server.answer = async (request) =>
    (await Promise.all([answer(request), request.path.endsWith('/status') && runDueJobs(otherNode.services)]))[0];
  road.link.fateOf = () => ({ arrivals: [0], back: 0 });

  const outcomes = new Set();
  for (let round = 0; round < 500; round++) {
    const task = await givenRequest(road);
    deadline = Date.parse(task.requestExpiresAt);
    // Every other time, the accepting node's clock is still just short of the deadline.
    time.skip(deadline - time.now - (round % 2));
    const accepting = road.app.acceptRequest(road.shown(task));
    await time.pass(SECOND);

    const [{ status, events }, ...others] = (await road.officeTask(task)).assignments;
    expect([events.length, others.length, road.shown(task).status]).toEqual([2, 0, status]);
    outcomes.add(`${status} ${(await accepting).kind}`);
  }
  expect(['accepted ok', 'declined refused']).toEqual(expect.arrayContaining([...outcomes]));
}, 300_000);

test('an offer that runs out while the server is down goes to the next agent', async () => {
  const road = await givenRoad();
  const { server, time } = road;
  const next = await server.addAgent(2);
  await server.call('PATCH /me', { token: next.accessToken, body: { available: true } });
  const task = await givenRequest(road);
  const request = road.shown(task);
  await time.pass(8 * SECOND);

  await server.stop();
  await time.pass(5 * MINUTE);
  await server.start();
  await server.runTimers();
  const accepting = road.app.acceptRequest(request);
  await road.settle();

  expect((await accepting).problem.code).toBe('request_expired');
  expect(road.shown(task)).toMatchObject({ status: 'declined', endReason: 'expired' });
  expect(await road.officeTask(task)).toMatchObject({ status: 'assigned', agentId: next.agent.id });
});

test('after a restore, confirmed steps go again before the ones that were waiting', async () => {
  const road = await givenRoad(undefined, { DATABASE_URL: '' });
  const { server, env } = road;
  const [finished, underWay] = [await road.givenTask(), await road.givenTask()];
  const backup = `${env.DATA_DIR}-backup`;
  onTestFinished(() => rmSync(backup, { recursive: true }));
  await server.stop();
  cpSync(env.DATA_DIR, backup, { recursive: true });
  await server.start();
  await road.workUntil(finished, 'successful');
  await road.workUntil(underWay, 'arrived_merchant');
  await road.app.editProfile({ edit: { vehicleColour: 'Red' } });
  await road.settle();

  await server.stop();
  await road.workUntil(underWay, 'delivered');
  await road.app.editProfile({ edit: { vehicleColour: 'Blue' } });
  rmSync(env.DATA_DIR, { recursive: true });
  cpSync(backup, env.DATA_DIR, { recursive: true });
  await server.start();
  // The phone learns of the restore only after its waiting work could have gone out.
  road.link.fateOf = ({ path }) => (path.startsWith('/sync') ? { ...DELIVERED, back: 8 * SECOND } : DELIVERED);
  await road.time.pass(2 * MINUTE);

  expect(history(await road.officeTask(finished))).toEqual(STATUS_ORDER);
  expect(history(await road.officeTask(underWay))).toEqual(STATUS_ORDER.slice(0, -1));
  expect(road.app.view.agent().vehicleColour).toBe('Blue');
  expect(road.app.view.payLines()).toMatchObject([{ amount: '7.50' }]);
});
