import { HOUR } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { DELIVERED } from '../../../simulation/link.ts';
import { givenRoad } from './support/road.ts';

test('one proof closes several tasks or none, and its photo goes up once', async () => {
  const road = await givenRoad();
  const [first, second] = [
    await road.givenTask('delivered'),
    await road.givenTask('delivered', { cashToCollect: '5' }),
  ];
  await road.settle();
  const paths = [];
  road.link.fateOf = ({ path }) => paths.push(path) && DELIVERED;
  const tap = { assignmentId: first.assignmentId, alongWith: [second.assignmentId], status: 'successful' };
  await road.addPicture(first);

  expect(await road.app.step(tap)).toEqual({ kind: 'refused', code: 'proof_incomplete' });
  expect(road.app.view.unsent()).toEqual([]);
  await road.app.changeDraft(second.assignmentId, () => ({ cash: { amount: '5.00', currency: 'EUR' } }));
  await road.app.step(tap);
  expect(road.app.view.cash()).toMatchObject({ held: [{ amount: '5.00' }], entries: [{ unsent: true }] });
  await road.settle();

  const proofs = [(await road.officeTask(first)).proof, (await road.officeTask(second)).proof];
  expect(proofs[1].photoKeys).toEqual(proofs[0].photoKeys);
  expect(proofs.map(({ cash }) => cash?.amount)).toEqual([undefined, '5.00']);
  expect(paths.filter((path) => path === '/uploads')).toHaveLength(1);
  expect(road.app.view.cash()).toMatchObject({
    held: [{ amount: '5.00' }],
    entries: [{ version: expect.any(Number) }],
  });
});

test('a proof that a cancellation interrupted can still be sent, as late evidence', async () => {
  const road = await givenRoad();
  const task = await road.givenTask('delivered');
  await road.addPicture(task);
  await road.server.call('POST /office/tasks/{id}/cancel', { params: { id: task.id }, body: {} });
  await road.settle();
  const tap = { assignmentId: task.assignmentId, status: 'successful', isLate: true };

  await Promise.all([road.app.step(tap), road.app.step(tap)]);
  await road.settle();

  expect((await road.officeTask(task)).lateEvidence).toMatchObject([{ proof: { photoKeys: [expect.any(String)] } }]);
});

test.each(['5.00', '0.00'])('a task that fails after a wrong PIN counts the %s that was kept', async (amount) => {
  const road = await givenRoad();
  const taskTemplates = [{ id: 'pin', name: 'PIN', serviceVisit: false, requires: { pin: true } }];
  await road.server.call('PATCH /office/settings', { body: { taskTemplates } });
  const task = await road.givenTask('delivered', { cashToCollect: '9', templateId: 'pin' });
  const { pin } = await road.server.services.db.query.selectFrom('tasks').select('pin').executeTakeFirst();
  const write = (parts) => road.app.changeDraft(task.assignmentId, () => parts);
  const fail = () => road.app.step({ assignmentId: task.assignmentId, status: 'failed' });
  await write({ cash: { amount: '9.00', currency: 'EUR' }, pin: pin === '0000' ? '1111' : '0000' });
  await road.workUntil(task, 'successful');
  await road.settle();

  await write({ cash: { amount: '', currency: 'EUR' }, failureReason: 'No PIN' });
  expect(await fail()).toMatchObject({ code: 'proof_incomplete' });
  await write({ cash: { amount, currency: 'EUR' } });
  await fail();
  await road.settle();

  expect(road.app.view.cash().entries).toMatchObject([
    { balance: amount, version: expect.any(Number) },
    { balance: '9.00' },
  ]);
});

test("a phone that stays offline forgets a task's messages with its customer", async () => {
  const road = await givenRoad();
  await road.server.call('PATCH /office/settings', { body: { chatEnabled: true } });
  const task = await road.givenTask('successful');
  await road.app.writeToDispatch('Left at flat 3', road.shown(task));
  await road.app.writeToDispatch('Going home');
  await road.settle();

  road.link.isOnline = false;
  road.device.kill();
  await road.time.pass(49 * HOUR);
  await road.restartApp();
  await road.settle();

  expect(road.app.view.chat().map(({ text }) => text)).toEqual(['', 'Going home']);
});

test('the longest texts and amounts that the phone keeps are ones that the server takes', async () => {
  const road = await givenRoad();
  const cash = { amount: '999999999999.00', currency: 'EUR', reason: 'r'.repeat(5000) };
  for (const held of ['999999999999.00', '1999999999998.00', '2999999999997.00']) {
    const task = await road.givenTask('delivered', { cashToCollect: '5' });
    await road.app.changeDraft(task.assignmentId, () => ({ cash, notes: cash.reason, recipientName: cash.reason }));
    await road.workUntil(task, 'successful');
    expect(road.app.view.cash().held).toEqual([{ amount: held, currency: 'EUR' }]);
    await road.settle();
    expect((await road.officeTask(task)).status).toBe('successful');
  }
});
