import { addDays, DAY, HOUR, MINUTE, toIso } from '@field-agent/domain';
import { Temporal } from 'temporal-polyfill';
import {
  addPhoto,
  button,
  catchLinks,
  logIn,
  openMenuItem,
  openTask,
  samplePhoto,
  shown,
  sign,
  signOut,
  takeStep,
  taskRow,
} from '../support/app.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

const expectUnsent = (phone, count) => expect(button(phone, `Unsent work: ${count}`)).toBeVisible();
const isApi = ({ pathname }) => !pathname.startsWith('/app');

async function givenTasks({ server, phone }, count, status, fields = {}) {
  const agent = await server.givenAgent({ available: true });
  const tasks = await Promise.all(Array.from({ length: count }, () => server.givenTask({ agent, status, ...fields })));
  await logIn(phone, server, agent);
  await taskRow(phone, tasks[0]).waitFor();
  return tasks;
}

async function complete(phone) {
  await takeStep(phone, 'Add proof');
  await addPhoto(phone, await samplePhoto());
  await button(phone, 'Remove photo 1').waitFor();
  await takeStep(phone, 'Complete');
}

async function restartWithClockAhead(server, milliseconds) {
  const code = `const { now } = Date; Date.now = () => now() + ${milliseconds};`;
  await server.kill();
  await server.startAgain({ NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(code)}` });
}

test('work done offline across midnight survives two kills, and is paid on its own days', async ({ server, phone }) => {
  const day = toIso(Date.now() + DAY).slice(0, 10);
  const ahead = Temporal.ZonedDateTime.from(`${day}T23:30[Europe/Berlin]`).epochMilliseconds - Date.now();
  await restartWithClockAhead(server, ahead);
  await phone.clock.install();
  const tasks = await givenTasks({ server, phone }, 3, 'delivered', { fee: '4.10' });

  await phone.context().route(isApi, (route) => route.abort());
  for (const [index, task] of tasks.entries()) {
    if (index === 2) await phone.clock.setSystemTime(Date.now() + HOUR);
    await openTask(phone, task);
    await takeStep(phone, 'Add proof');
    await addPhoto(phone, [await samplePhoto(), await samplePhoto()]);
    await button(phone, 'Remove photo 2').waitFor();
    if (index > 0) await phone.reload();
    await sign(phone);
    await takeStep(phone, 'Complete');
    await expectUnsent(phone, index + 1);
  }
  await openMenuItem(phone, 'Earnings');
  await expect(phone.getByTestId('total')).toHaveText('€4.10');

  await restartWithClockAhead(server, ahead + 8 * HOUR);
  await phone.context().unroute(isApi);
  await phone.reload();
  await expectUnsent(phone, 0);

  await expect(phone.getByTestId('total')).toHaveText('€4.10');
  for (const [date, amount] of [
    [day, '8.20'],
    [addDays(day, 1), '4.10'],
  ]) {
    const { body } = await server.office.get(`/office/agents/${tasks[0].agentId}/earnings?from=${date}&to=${date}`);
    expect(body.totals).toEqual([{ currency: 'EUR', amount }]);
  }
  const key = expect.any(String);
  for (const task of tasks)
    expect((await server.officeTask(task)).proof).toMatchObject({ photoKeys: [key, key], signatureKey: key });
});

test('a row shows an error after five 503s, and clears it by itself', async ({ server, phone }) => {
  await phone.clock.install();
  const [task] = await givenTasks({ server, phone }, 1, 'accepted');
  await phone.context().route(isApi, (route) => route.fulfill({ status: 503 }));
  await openTask(phone, task);
  await takeStep(phone, 'Start');
  await button(phone, 'Back').click();
  await expect(taskRow(phone, task)).toContainText('Pending sync');

  await expect(async () => {
    await phone.clock.fastForward(5000);
    await expect(taskRow(phone, task)).toContainText('Not sent', { timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(button(phone, 'Retry')).toBeVisible();

  await phone.context().unroute(isApi);
  await phone.clock.fastForward(2 * MINUTE);
  await expectUnsent(phone, 0);
  expect((await server.officeTask(task)).status).toBe('started');
});

test('a delivery that meets a cancellation is shown to both sides, and paid anyway', async ({
  server,
  phone,
  desk,
}) => {
  const [task] = await givenTasks({ server, phone }, 1, 'delivered');
  await openTask(phone, task);
  await phone.context().setOffline(true);
  await server.office.post(`/office/tasks/${task.id}/cancel`);
  await complete(phone);
  await expectUnsent(phone, 1);

  await phone.context().setOffline(false);
  await expect(shown(phone, 'The office has it as late evidence')).toBeVisible();
  await openConsole(desk, server, `tasks/${task.id}`);
  await expect(desk.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await button(desk, 'Pay anyway').dblclick();

  await openMenuItem(phone, 'Earnings');
  await expect(phone.getByTestId('total')).toHaveText('€7.50');
  expect((await server.officeTask(task)).status).toBe('cancelled');
});

test('on a clock that is three hours fast, the sheet counts 60 s and a step has the true time', async ({
  server,
  phone,
}) => {
  await phone.clock.setSystemTime(Date.now() + 3 * HOUR);
  await logIn(phone, server, await server.givenAgent({ available: true }));
  const task = await server.givenTask({ kind: 'on_demand' });

  await expect(phone.getByRole('timer')).toHaveText(/^(60|5\d) s$/);
  await takeStep(phone, 'Accept');
  await button(phone, 'Start').waitFor();
  await phone.context().setOffline(true);
  await takeStep(phone, 'Start');
  await expectUnsent(phone, 1);
  const sending = phone.waitForRequest(/\/status$/);
  await phone.context().setOffline(false);

  // The server would pull a time in the future back to its own, so the phone's is read on its way.
  const { at } = (await sending).postDataJSON();
  expect(Math.abs(Date.parse(at) - Date.now())).toBeLessThan(2 * MINUTE);
  await expect.poll(async () => (await server.officeTask(task)).status).toBe('started');
});

test('proofs left at an offline sign-out arrive under their agent, unseen by the next', async ({ server, phone }) => {
  const tasks = await givenTasks({ server, phone }, 2, 'delivered');
  await phone.context().route(isApi, (route) => route.abort());
  for (const task of tasks) {
    await openTask(phone, task);
    await complete(phone);
  }
  await expectUnsent(phone, 2);
  await signOut(phone);

  const { promise: released, resolve: release } = Promise.withResolvers();
  await phone.context().route('**/uploads', (route) => released.then(() => route.continue()));
  await phone.context().unroute(isApi);
  const [own] = await givenTasks({ server, phone }, 1, 'accepted');
  await expectUnsent(phone, 0);
  release();

  for (const task of tasks) {
    await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'successful', agentId: task.agentId });
    await expect(phone.getByText(task.serviceCode)).toHaveCount(0);
  }
  await expect(taskRow(phone, own)).toBeVisible();
});

test('an address changed after pickup shows beside the old one, and Directions opens it', async ({ server, phone }) => {
  const links = await catchLinks(phone);
  const [task] = await givenTasks({ server, phone }, 1, 'picked_up');
  await openTask(phone, task);

  await server.office.patch(`/office/tasks/${task.id}`, { customerAddress: '9 Other Road' });

  await expect(shown(phone, `Was: ${task.customerAddress}`)).toBeVisible();
  await expect(shown(phone, 'Now: 9 Other Road')).toBeVisible();
  await button(phone, 'Directions').click();
  await expect.poll(() => links.map(decodeURIComponent)).toEqual([expect.stringMatching(/9.Other.Road/)]);
});

test("two tabs keep each other's unsent steps", async ({ server, phone }) => {
  const tasks = await givenTasks({ server, phone }, 2, 'accepted');
  const otherTab = await phone.context().newPage();
  await otherTab.goto(`${server.url}/app`);
  await Promise.all([openTask(phone, tasks[0]), openTask(otherTab, tasks[1])]);

  await phone.context().setOffline(true);
  for (const label of ['Start', 'Arrived at merchant'])
    await Promise.all([phone, otherTab].map((tab) => takeStep(tab, label)));
  for (const tab of [phone, otherTab]) await expectUnsent(tab, 4);
  await Promise.all([otherTab.close(), phone.goto('about:blank')]);
  await phone.context().setOffline(false);
  await phone.goto(`${server.url}/app`);

  for (const task of tasks)
    await expect.poll(async () => (await server.officeTask(task)).status).toBe('arrived_merchant');
});
