import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { runCommand } from '../../apps/server/test/support/process.ts';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';
import { choose, press, rowOf } from './support.ts';

const fail = (agent, task, proof) =>
  succeeded(agent.step(task, 'failed', { proof: { failureReason: 'Wrong address', ...proof } }));

test('many tasks are edited, unassigned, retried and dismissed at once', async ({ server, desk }) => {
  await openConsole(desk, server);
  const agent = await server.givenAgent();
  const given = (status) => server.givenTask({ agent, status, dispatchNotes: 'Ring twice' });
  const [offered, carried] = [await given(), await given('picked_up')];
  const failed = [await given('started'), await given('started'), await given('started')];
  for (const task of failed) await fail(agent, task);
  const [dialog, ticked] = [desk.getByRole('dialog'), desk.getByRole('group', { name: 'Ticked tasks' })];
  const tick = (task) => desk.getByLabel(`Tick ${task.serviceCode}`).check();
  await expect(rowOf(desk, 'Retry or dismiss')).toHaveCount(3);

  await desk.getByLabel('Tick all').click();
  await press(ticked, 'Edit (2)');
  await dialog.getByLabel('From').fill('2099-03-02T09:00');
  await dialog.getByLabel('Until').fill('2099-03-02T11:00');
  await expectAccessible(desk);
  await press(dialog, 'Save');
  await expect(rowOf(desk, '09:00 – 11:00')).toHaveCount(2);
  for (const task of [offered, carried])
    expect(await server.officeTask(task)).toMatchObject({ fee: '7.50', dispatchNotes: 'Ring twice' });

  await desk.getByLabel(`Tick ${failed[2].serviceCode}`).uncheck();
  await press(ticked, 'Retry');
  await choose(desk, /^Agent/, 'Sample Rider');
  await press(dialog, 'Create tasks');
  await expect(rowOf(desk, 'Retry or dismiss')).toHaveCount(1);
  for (const task of failed.slice(0, 2)) {
    const next = await server.officeTask({ id: (await server.officeTask(task)).retriedAsId });
    expect(next).toMatchObject({ status: 'assigned', agentId: agent.id, dispatchNotes: 'Ring twice' });
  }

  await tick(failed[2]);
  await press(ticked, 'Dismiss failure');
  await press(dialog, 'Leave as failed');
  await expect(rowOf(desk, 'Retry or dismiss')).toHaveCount(0);
  expect(await server.officeTask(failed[2])).toMatchObject({ status: 'failed', retriedAsId: null });

  await tick(offered);
  await tick(carried);
  await press(ticked, 'Unassign (1)');
  await press(dialog, 'Unassign');
  await expect(rowOf(desk, offered.serviceCode)).toContainText('Unassigned');
  expect((await agent.get(`/tasks/${offered.id}`)).body.status).toBe('cancelled');
  expect((await server.officeTask(carried)).status).toBe('picked_up');
});

test('a retry asks only for the cash that is still due, also when more is reported meanwhile', async ({
  server,
  desk,
}) => {
  await openConsole(desk, server);
  const agent = await server.givenAgent();
  const given = () => server.givenTask({ agent, status: 'delivered', cashToCollect: '24.90' });
  const [failed, cancelled] = [await given(), await given()];
  await fail(agent, failed, { cash: { amount: '20.00', currency: 'EUR', reason: 'No more at home' } });
  await server.office.post(`/office/tasks/${cancelled.id}/cancel`);
  async function retry(task, shown, meanwhile) {
    await desk.goto(`${server.url}/console/tasks/${task.id}`);
    await press(desk, 'Retry');
    await desk.getByRole('dialog').getByText('Now', { exact: true }).click();
    await expect(desk.getByLabel('Cash to collect')).toHaveValue(shown);
    await meanwhile?.();
    await press(desk, 'Create task');
    await expect(desk.getByRole('dialog')).toBeHidden();
    return (await server.officeTask({ id: (await server.officeTask(task)).retriedAsId })).cashToCollect;
  }

  expect(await retry(failed, '4.90')).toBe('4.90');
  const proof = { photoKeys: [await agent.upload()], cash: { amount: '24.90', currency: 'EUR' } };
  expect(await retry(cancelled, '24.90', () => agent.step(cancelled, 'successful', { proof }))).toBeUndefined();
});

test('work on a task that a restore lost is shown with its proof, until it is settled', async ({ server, desk }) => {
  await openConsole(desk, server);
  const agent = await server.givenAgent();
  const DATA_DIR = join((await succeeded(server.office.get('/office/backups'))).place, '..');
  const [archive, restored] = [join(DATA_DIR, 'fleet.jsonl.gz'), { DATA_DIR: join(DATA_DIR, 'restored') }];
  await runCommand({ DATA_DIR }, ['backup', archive]).exited;
  const task = await server.givenTask({ agent, status: 'delivered' });
  await server.kill();
  await runCommand(restored, ['restore', archive]).exited;
  await server.startAgain(restored);

  const proof = { photoKeys: [await agent.upload()], notes: 'Left with a neighbour' };
  await agent.step(task, 'successful', { actionId: randomUUID(), assignmentId: task.assignmentId, proof });

  const notice = rowOf(desk, 'Late evidence for a task that this server lacks');
  await press(notice, 'Review');
  const dialog = desk.getByRole('dialog', { name: 'Late evidence from Sample Rider' });
  await expect(dialog).toContainText('Left with a neighbour');
  await expect(dialog.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await expectAccessible(desk);
  await press(dialog, 'Mark as settled');
  await expect(notice).toBeHidden();
});
