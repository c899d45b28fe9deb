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
