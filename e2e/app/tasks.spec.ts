import { button, catchLinks, fillIn, logIn, openMenuItem, openTask, radio, shown, takeStep } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { givenBusiness, NO_PICKUP, windowIn } from './sample-day.ts';

test('requests wait in turn, a decline carries its reason, and three missed ones end availability', async ({
  server,
  phone,
}) => {
  await server.office.patch('/office/settings', { dispatchMode: 'manual' });
  const agent = await server.givenAgent({ available: true });
  await logIn(phone, server, agent);
  await phone.getByRole('button', { name: 'Shift ends at' }).click();
  await phone.getByRole('radio').nth(8).click();
  await expect
    .poll(async () => (await agent.get('/me')).body)
    .toMatchObject({ available: true, shiftEndsAt: expect.any(String) });

  const first = await server.givenTask({ agent, kind: 'on_demand' });
  const second = await server.givenTask({ agent, kind: 'on_demand' });
  const sheet = phone.getByRole('dialog', { name: 'New task' });
  await expect(sheet).toContainText(new RegExp(`1 more waiting.*${first.serviceCode}`));
  await button(phone, 'Decline').click();
  await radio(phone, 'Too far away').click();
  await button(phone, 'Decline task').click();
  await expect(sheet).toContainText(second.serviceCode);
  await takeStep(phone, 'Accept');
  await button(phone, 'Back').click();
  expect((await agent.get(`/tasks/${first.id}`)).body.events.at(-1)).toMatchObject({
    status: 'declined',
    note: 'Too far away',
  });

  await server.office.patch('/office/settings', { offerSeconds: 1 });
  for (let missed = 0; missed < 3; missed++) {
    const task = await server.givenTask({ agent, kind: 'on_demand' });
    await expect.poll(() => server.officeTask(task), { intervals: [200] }).toMatchObject({ status: 'unassigned' });
  }
  await expect(shown(phone, 'You missed three requests')).toBeVisible();
});

test('a round is accepted in one tap and put in order, with no network', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const tasks = [];
  for (const [customerAddress, dropLng] of [
    ['Far Street', 13.47],
    ['Unknown Street', null],
    ['Near Street', 13.42],
    ['Middle Street', 13.44],
  ]) {
    tasks.push(
      await server.givenTask({
        agent,
        ...NO_PICKUP,
        ...windowIn(0),
        customerAddress,
        dropLng,
        dropLat: dropLng && 52.523,
      }),
    );
  }
  const inOrder = [/Near Street/, /Middle Street/, /Far Street/, /Unknown Street/];
  await logIn(phone, server, agent);
  await button(phone, 'Accept all 4').waitFor();
  await phone.context().setOffline(true);
  await takeStep(phone, 'Accept all 4');

  await expect(phone.getByTestId('next-stop')).toContainText('680 mNear Street');
  await button(phone, 'All 4 stops on the map').click();
  await expect(phone.getByRole('img', { name: 'Map of the stops' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'SRV-' })).toHaveText(inOrder);
  await button(phone, 'Back').click();
  await openMenuItem(phone, 'Services');
  await radio(phone, 'By distance').click();
  await expect(phone.getByRole('button', { name: 'SRV-' })).toHaveText(inOrder);

  await phone.context().setOffline(false);
  await button(phone, 'Unsent work: 0').waitFor();
  for (const task of tasks) expect((await server.officeTask(task)).status).toBe('accepted');
});

test('without location, a service visit with no pin has its own steps and directions by address', async ({
  server,
  phone,
}) => {
  await givenBusiness(server);
  const agent = await server.givenAgent();
  const task = await server.givenTask({
    agent,
    status: 'accepted',
    templateId: 'repair',
    ...NO_PICKUP,
    dropLat: null,
    dropLng: null,
  });
  await server.givenTask({ agent, templateId: 'parcel' });
  await phone.context().clearPermissions();
  const links = await catchLinks(phone);
  await logIn(phone, server, agent);
  await openMenuItem(phone, 'Services');
  await radio(phone, 'Repair').click();
  await expect(phone.getByRole('button', { name: 'SRV-' })).toHaveCount(1);
  await expect(radio(phone, 'By distance')).toBeHidden();
  await openTask(phone, task);

  for (const label of ['Directions', 'Call', 'Message', 'Call dispatch']) await button(phone, label).click();
  await expect
    .poll(() => links)
    .toEqual([
      expect.stringMatching(/=22%20Example%20Street%2C%20Berlin$/),
      'tel:+493023125002',
      'sms:+493023125002',
      'tel:+493023125000',
    ]);
  for (const label of ['Start', 'Arrived', 'Work started', 'Work done']) await takeStep(phone, label);
  await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'delivered' });
});

test('a second tap within 700 ms takes no second step', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(phone, server, agent);
  await openTask(phone, task);
  const start = Math.ceil(await phone.evaluate(() => performance.now()));
  async function tapAt(time, label) {
    await phone.evaluate((now) => (performance.now = () => now), start + time);
    await button(phone, label).click();
  }

  await tapAt(0, 'Start');
  await tapAt(699, 'Arrived at merchant');
  await tapAt(700, 'Arrived at merchant');
  await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'arrived_merchant' });
});

test('tasks that end with goods on board, or are taken back, stay on Current until seen', async ({ server, phone }) => {
  const [agent, other] = await Promise.all([server.givenAgent(), server.givenAgent()]);
  const failing = await server.givenTask({ agent, status: 'picked_up' });
  await logIn(phone, server, agent);
  await openTask(phone, failing);
  await button(phone, 'Mark failed').click();
  await radio(phone, 'Other').click();
  await takeStep(phone, 'Mark failed');
  await expect(shown(phone, 'Give a reason.')).toBeVisible();
  await fillIn(phone, { 'In your own words': 'The gate is locked' });
  await takeStep(phone, 'Mark failed');
  await expect(shown(phone, 'Take the goods to 1 Sample Square')).toBeVisible();
  expect((await server.officeTask(failing)).proof.failureReason).toBe('The gate is locked');
  await button(phone, 'Got it').click();

  const cancelled = await server.givenTask({ agent, status: 'picked_up' });
  const taken = await server.givenTask({ agent, status: 'accepted' });
  await server.office.post(`/office/tasks/${cancelled.id}/cancel`, { goodsDestination: '5 Depot Road' });
  await server.office.post(`/office/tasks/${taken.id}/assign`, { agentId: other.id });
  await phone.reload();
  const notice = (task) => phone.getByRole('alert').filter({ hasText: task.serviceCode });
  await expect(notice(cancelled)).toContainText('Dispatch cancelled this task.Take the goods to 5 Depot Road');
  await expect(notice(taken)).toContainText('Dispatch took this task back.');
  await expect(notice(failing)).toBeHidden();
});
