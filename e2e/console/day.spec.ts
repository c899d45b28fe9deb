import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';
import { choose, press, rowOf } from './support.ts';

test("a dispatcher's day", async ({ server, desk }) => {
  await openConsole(desk, server);
  // The desk is in Berlin.
  await server.office.patch('/office/settings', { timeZone: 'Asia/Tokyo' });
  const first = await server.givenAgent({ name: 'Sample Rider 1' });
  const second = await server.givenAgent({ name: 'Sample Rider 2' });
  const dialog = desk.getByRole('dialog');
  const panel = desk.getByRole('region', { name: 'Selected task' });
  const select = (code) => rowOf(desk, code).getByRole('button').click();

  const typed = await test.step("a task is typed the local way, in the business's time", async () => {
    await press(desk, 'New task');
    await dialog.getByLabel('Customer address').fill('22 Example Street');
    await dialog.getByLabel('Customer name').fill('Sample Müller');
    await dialog.getByLabel('Customer phone').fill('12');
    await dialog.getByText('Scheduled').click();
    await dialog.getByLabel('From').fill('2099-03-02T09:00');
    await dialog.getByLabel('Until').fill('2099-03-02T11:00');
    await dialog.getByLabel("Agent's fee").fill('7,50');
    await press(dialog, 'Create task');
    await expect(dialog.getByLabel('Customer phone')).toHaveAccessibleDescription(/not a phone number/);
    await expectAccessible(desk);
    await dialog.getByLabel('Customer phone').fill('030 23125002');
    await press(dialog, 'Create task');

    await expect(rowOf(desk, 'SRV-10001')).toContainText('09:00 – 11:00');
    const [task] = (await server.office.get('/office/tasks')).body.tasks;
    expect(task).toMatchObject({
      fee: '7.50',
      scheduledStart: '2099-03-02T00:00:00.000Z',
      customerPhone: '+493023125002',
    });
    return task;
  });
  const [carried, calledOff] = [await server.givenTask(), await server.givenTask()];

  await test.step('all are assigned at once, and the one that cannot be is named', async () => {
    await server.givenTask({ kind: 'on_demand' });
    await expect(rowOf(desk, 'SRV-').first()).toContainText(/SRV-10004.*Nobody found/);
    await desk.getByLabel('Tick all').click();
    await desk.getByLabel('Tick SRV-10004').click();
    const gone = await server.givenTask();
    await desk.getByLabel('Tick SRV-10005').click();
    await press(desk.getByRole('group', { name: 'Ticked tasks' }), 'Assign');
    await choose(desk, /^Agent/, 'Sample Rider 1');
    await server.office.post(`/office/tasks/${gone.id}/cancel`);
    await press(dialog, 'Assign');

    await expect(desk.getByText('SRV-10005 is already cancelled')).toBeVisible();
    await press(desk.getByRole('alert').filter({ hasText: '1 task not changed' }), 'Dismiss');
    await expect(rowOf(desk, 'Sample Rider 1')).toHaveCount(3);
  });

  await test.step('a failure comes to the top, and is tried again', async () => {
    await first.workUntil(typed, 'started');
    await first.step(typed, 'failed', { proof: { failureReason: 'Wrong address' } });
    await expect(rowOf(desk, 'SRV-10001')).toContainText('Retry or dismiss');
    await expect(panel).toContainText('Wrong address');
    await expectAccessible(desk);
    await press(panel, 'Retry');
    await dialog.getByLabel('Customer address').fill('23 Example Street');
    await dialog.getByText('Now', { exact: true }).click();
    await press(dialog, 'Create task');

    await expect(desk.getByRole('heading', { level: 1 })).toHaveText('SRV-10006');
    await expect(desk.getByRole('list', { name: 'Stops' })).toContainText('23 Example Street');
    await desk.goBack();
    await expect(rowOf(desk, 'SRV-10001')).not.toContainText('Retry or dismiss');
  });

  await test.step('goods are handed over, and the task is closed for a dead phone', async () => {
    await first.workUntil(carried, 'picked_up');
    await select('SRV-10002');
    await expect(panel).toContainText('Picked up');
    await press(panel, 'Reassign');
    await choose(desk, /^Agent/, 'Sample Rider 2');
    await dialog.getByLabel('Handover point').fill('Sample Depot');
    await press(dialog, 'Assign');
    await expect(panel.getByRole('list', { name: 'Stops' })).toContainText('Sample Depot');
    await second.workUntil(carried, 'started');

    await press(panel, 'Close for agent');
    await dialog.getByRole('combobox', { name: 'Reason' }).fill('The customer confirmed by phone');
    await press(dialog, 'Mark successful');
    await expect(rowOf(desk, 'SRV-10002')).toContainText(/Successful.*Sample Rider 2/);
  });

  await test.step('a cancelled task turns out to be delivered, and is paid anyway', async () => {
    await first.workUntil(calledOff, 'delivered');
    await select('SRV-10003');
    await expect(panel).toContainText('Delivered');
    await press(panel, 'Cancel');
    await dialog.getByLabel('Where the goods go').fill('Sample Depot');
    await press(dialog, 'Cancel SRV-10003');
    await expect(panel).toContainText(/Goods go to\s*Sample Depot/);
    await first.step(calledOff, 'successful', {
      lat: 52.5101,
      lng: 13.43,
      proof: { photoKeys: [await first.upload()] },
    });

    await rowOf(desk, 'Late evidence for SRV-10003').getByRole('link', { name: 'Review' }).click();
    const evidence = desk.getByRole('region', { name: 'Late evidence' });
    await expect(evidence).toContainText('11 m from the drop');
    await expect(evidence.getByRole('img', { name: 'Photo 1' })).toBeVisible();
    await expectAccessible(desk);
    await press(evidence, 'Pay anyway');
    await expect(evidence.getByText('Paid', { exact: true })).toBeVisible();
    expect((await first.get('/sync')).body.payLines).toMatchObject([{ amount: '7.50' }]);
  });

  await test.step('a search and a filter survive a reload', async () => {
    await desk.getByRole('link', { name: 'Today' }).click();
    await desk.getByRole('searchbox').fill('muller');
    await desk.getByRole('button', { name: '1 Failed' }).click();
    await expect(desk).toHaveURL(/q=muller/);
    await desk.reload();
    await expect(desk.getByRole('button', { name: '2 All' })).toBeVisible();
    await expect(rowOf(desk, 'SRV-')).toHaveText([/SRV-10001/]);
  });

  await test.step('the printed proof names who closed the task, and not the fee', async () => {
    await desk.goto(`${server.url}/console/tasks/${carried.id}/proof`);
    await expect(desk.getByRole('main')).toContainText(/Closed by Sample Owner.*The customer confirmed by phone/);
    await expectAccessible(desk);
    await desk.emulateMedia({ media: 'print', colorScheme: 'dark' });
    await expect(desk.getByRole('main')).not.toContainText('7.50');
    await expect(desk.getByRole('button')).toHaveCount(0);
    await expect(desk.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(0, 0, 0)');
  });
});

test('an edit from a stale tab is reported, and loses the work of neither person', async ({ server, desk }) => {
  const task = await server.givenTask({ dropLat: null, dropLng: null, pickupLat: null, pickupLng: null });
  await openConsole(desk, server, `tasks/${task.id}`);
  await press(desk, 'Edit');
  await desk.getByLabel('Notes for the agent').fill('Ring twice');
  await server.office.patch(`/office/tasks/${task.id}`, { customerAddress: '5 Other Street' });
  await expect(desk.getByText('5 Other Street')).toBeAttached();

  await press(desk, 'Save');

  await expect(desk.getByRole('alert', { name: 'Not saved' })).toContainText('5 Other Street');
  expect((await server.officeTask(task)).dispatchNotes).toBe('');
  await press(desk, 'Save');
  await expect(desk.getByRole('dialog')).toBeHidden();
  expect(await server.officeTask(task)).toMatchObject({
    customerAddress: '5 Other Street',
    dispatchNotes: 'Ring twice',
    scheduledStart: task.scheduledStart,
  });
});

test('the board works by keyboard alone, in the dark, and says when the server is away', async ({ server, desk }) => {
  const agent = await server.givenAgent();
  for (const number of [1, 2, 3]) await server.givenTask({ customerName: `Sample Customer ${number}` });
  await desk.emulateMedia({ colorScheme: 'dark' });
  await openConsole(desk, server);
  const { keyboard } = desk;
  const focused = desk.locator(':focus');
  async function tabTo(text, key = 'Tab') {
    for (let stop = 0; stop < 40; stop++) {
      await keyboard.press(key);
      if ((await desk.evaluate(() => document.activeElement.textContent)).startsWith(text)) return;
    }
    throw new Error(`${key} never reaches ${text}`);
  }

  await expect(rowOf(desk, 'SRV-')).toHaveCount(3);
  await tabTo('Sample Customer 1');
  await keyboard.press('ArrowDown');
  await expect(focused).toContainText('Sample Customer 2');
  for (const key of 'xjx') await keyboard.press(key);
  await tabTo('Assign', 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(desk.getByRole('combobox', { name: /^Agent/ })).toBeFocused();
  await keyboard.type('rider');
  await keyboard.press('Enter');
  await keyboard.press('Enter');
  await expect(rowOf(desk, 'Sample Rider')).toHaveText([/SRV-10002/, /SRV-10003/]);
  await expectAccessible(desk);

  await tabTo('New task', 'Shift+Tab');
  await keyboard.press('n');
  await expect(desk.getByLabel('Pickup address')).toBeFocused();
  await keyboard.type('jk');
  await keyboard.press('Escape');
  await tabTo('Discard');
  await keyboard.press('Enter');
  await expect(focused).toHaveText('New task');

  await server.kill();
  await expect(desk.getByText('Reconnecting')).toBeVisible();
  await server.startAgain();
  await agent.workUntil((await agent.get('/sync')).body.tasks[0], 'started');
  await expect(rowOf(desk, 'Started')).toHaveCount(1);
  await expect(desk.getByText('Reconnecting')).toBeHidden();

  await desk.setViewportSize({ width: 340, height: 700 });
  await expect(desk.locator('html')).toHaveJSProperty('scrollWidth', 340);
});

test('a silent agent is flagged with their number, and is not offered their own task again', async ({
  server,
  desk,
}) => {
  await openConsole(desk, server);
  const [silent] = [
    await server.givenAgent({ name: 'Sample Rider 1' }),
    await server.givenAgent({ name: 'Sample Rider 2' }),
  ];
  await server.office.patch(`/office/agents/${silent.id}`, { phone: '+493023125009' });
  await server.givenTask({ agent: silent, status: 'started' });
  await expect(rowOf(desk, 'Started')).not.toContainText('Agent silent');

  // The command's clock cannot be moved, so this reply stands for 20 minutes with no word.
  await desk.route('**/office/board/positions', async (route) => {
    const json = { positions: [], serverTime: new Date(Date.now() + 20 * 60_000).toISOString() };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await rowOf(desk, 'Agent silent').getByRole('button').click();

  const panel = desk.getByRole('region', { name: 'Selected task' });
  await expect(panel.getByRole('link', { name: 'Call the agent' })).toHaveAttribute('href', 'tel:+493023125009');
  await expectAccessible(desk);
  await press(panel, 'Reassign');
  await expect(desk.getByRole('option')).toHaveText([/Sample Rider 2/]);
  await desk.unrouteAll({ behavior: 'wait' });
});
