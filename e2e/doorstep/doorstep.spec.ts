import { succeeded } from '../../apps/server/test/support/fleet.ts';
import {
  addPhoto,
  button,
  fillIn,
  heading,
  logIn,
  openMenuItem,
  openTask,
  radio,
  samplePhoto,
  shown,
  sign,
  takeStep,
} from '../support/app.ts';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';
import { showLabelToCamera } from './camera.ts';

test('a message reaches the helmet, and a reply tapped offline reaches dispatch', async ({ server, phone, desk }) => {
  await succeeded(server.office.patch('/office/settings', { chatEnabled: true }));
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'started' });
  await phone.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });
  await Promise.all([openConsole(desk, server, `chat?agent=${agent.id}&task=${task.id}`), logIn(phone, server, agent)]);
  await openMenuItem(phone, 'Headset');
  await phone.getByRole('switch').click();

  await desk.getByLabel('Message').fill('Use the side door');
  await button(desk, 'Send').click();
  await expect.poll(() => phone.evaluate(() => window.spoken)).toContain('Dispatch says: Use the side door');
  await phone.context().setOffline(true);
  await openMenuItem(phone, 'Tasks');
  await button(phone, 'Chat with dispatch. Unread: 1').click();
  await expect(phone.getByRole('button', { name: 'Use the side door' })).toContainText(task.serviceCode);
  await button(phone, 'On my way').click();
  await expect(button(phone, 'Unsent work: 1')).toBeVisible();
  await button(desk, 'Announce').click();
  await desk.getByRole('textbox', { name: 'Announcement' }).fill('Ice on the bridge');
  await button(desk, 'Send announcement').click();
  await desk.getByRole('link', { name: 'Pay' }).click();
  await phone.context().setOffline(false);

  await expect(shown(phone, 'Ice on the bridge')).toBeInViewport();
  await desk.getByRole('link', { name: 'Chat 1 unread' }).click();
  await desk.getByRole('button', { name: 'Sample Rider' }).click();
  await expect(desk.getByRole('log')).toContainText('On my way');
  await expect(desk.getByRole('log')).not.toContainText('not seen');
  await expect(shown(phone, /Seen$/)).toBeVisible();
  await Promise.all([expectAccessible(desk), expectAccessible(phone)]);
});

test('cash taken offline shows in the same balance on the phone and at the desk, until it is handed in', async ({
  server,
  phone,
  desk,
}) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'delivered', cashToCollect: '24.90' });
  await Promise.all([openConsole(desk, server, 'pay'), logIn(phone, server, agent)]);
  await openTask(phone, task);
  await expect(shown(phone, 'Collect €24.90')).toBeVisible();

  await phone.context().setOffline(true);
  await takeStep(phone, 'Add proof');
  await sign(phone);
  await radio(phone, 'Another amount').click();
  await fillIn(phone, { 'Amount paid': '20,5' });
  await takeStep(phone, 'Complete');
  await expect(shown(phone, 'Give a reason.')).toBeVisible();
  await fillIn(phone, { 'Why it differs': 'No change' });
  await takeStep(phone, 'Complete');
  await openMenuItem(phone, 'Cash');
  await expect(phone.getByTestId('cash-held')).toHaveText('€20.50');
  await phone.context().setOffline(false);

  await expect(desk.getByRole('region', { name: 'Cash held' })).toContainText('€20.50');
  await button(desk, 'Record hand-in').click();
  await desk.getByLabel('Amount handed in').fill('15');
  await button(desk, 'Record').click();
  await expect(phone.getByTestId('cash-held')).toHaveText('€5.50');
  await button(desk, 'Payday').click();
  await expect(desk.getByRole('region', { name: 'Cash still held' })).toContainText('€5.50');
});

test("a template's scan, name and question are taken offline, and a wrong PIN is mended once online", async ({
  server,
  phone,
  desk,
}) => {
  const agent = await server.givenAgent();
  await phone.addInitScript(showLabelToCamera);
  await Promise.all([openConsole(desk, server, 'settings/templates'), logIn(phone, server, agent)]);
  await button(desk, 'Add a template').click();
  await desk.getByLabel('Name').fill('Medicine');
  for (const rule of ['Who received it', "The customer's PIN", 'Barcode scans']) await desk.getByLabel(rule).check();
  await button(desk, 'Add a question').click();
  await desk.getByLabel('Label').fill('Temperature');
  await desk.getByLabel('Required').check();
  await button(desk, 'Save').click();
  await expect(desk.getByText('Saved')).toBeVisible();
  const [{ id: templateId }] = (await server.office.get('/office/settings')).body.taskTemplates;
  const task = await server.givenTask({ agent, status: 'arrived_merchant', templateId, barcodes: ['RX-1', 'RX-2'] });
  await agent.step(task, 'picked_up', { barcodes: ['RX-1', 'RX-2'] });
  await desk.goto((await server.office.get(`/office/tasks/${task.id}/tracking-link`)).body.url);
  const pin = await desk.getByText(/^\d{4}$/).textContent();
  await openTask(phone, task);

  await takeStep(phone, 'Scan parcels');
  await expect(shown(phone, /^Scanned/)).toBeVisible();
  await phone.context().setOffline(true);
  await fillIn(phone, { Barcode: 'RX-9' });
  await button(phone, 'Add').click();
  await expect(shown(phone, 'RX-9 is not one of these parcels.')).toBeVisible();
  await fillIn(phone, { Barcode: 'rx-2' });
  await button(phone, 'Add').click();
  await takeStep(phone, 'Delivered to customer');
  await takeStep(phone, 'Add proof');
  const answers = { "Recipient's name": 'Sample Neighbour', Temperature: '5' };
  await fillIn(phone, { ...answers, "Customer's PIN": pin === '0000' ? '1111' : '0000' });
  await sign(phone);
  await takeStep(phone, 'Complete');
  await expect(heading(phone, 'Tasks')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(shown(phone, 'the PIN was wrong')).toBeVisible();
  expect((await server.officeTask(task)).lateEvidence).toMatchObject([{ cause: 'wrong_pin' }]);
  await button(phone, 'Open the next stop').click();
  await takeStep(phone, 'Add proof');
  await fillIn(phone, { "Customer's PIN": pin });
  await expect(shown(phone, 'The PIN is right.')).toBeVisible();
  await takeStep(phone, 'Complete');
  await expect
    .poll(() => server.officeTask(task))
    .toMatchObject({
      status: 'successful',
      proof: { recipientName: 'Sample Neighbour', signatureKey: expect.any(String) },
    });
});

test("two parcels for one door are closed offline with one photo, and the neighbour's stays open", async ({
  server,
  phone,
}) => {
  const agent = await server.givenAgent();
  const parcel = (customerName) => server.givenTask({ agent, status: 'arrived_merchant', customerName });
  const tasks = [await parcel('Sample Customer'), await parcel('Sample Customer'), await parcel('Sample Neighbour')];
  await logIn(phone, server, agent);
  await openTask(phone, tasks[0]);

  await phone.context().setOffline(true);
  await phone.getByRole('switch', { name: 'Together with 2 more at this stop' }).click();
  await takeStep(phone, 'Picked up (all 3)');
  await takeStep(phone, 'Delivered to customer (all 2)');
  await takeStep(phone, 'Add proof (all 2)');
  await addPhoto(phone, await samplePhoto());
  await expect(button(phone, 'Remove photo 1')).toBeVisible();
  await expectAccessible(phone);
  await takeStep(phone, 'Complete (all 2)');
  await expect(heading(phone, 'Tasks')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(button(phone, 'Unsent work: 0')).toBeVisible();
  const [first, second, neighbours] = await Promise.all(tasks.map(server.officeTask));
  expect([first, second, neighbours].map(({ events }) => events.length)).toEqual([7, 7, 5]);
  expect(second.proof.photoKeys).toEqual(first.proof.photoKeys);
  expect((await agent.get('/sync')).body.payLines).toHaveLength(2);
});

test('a shared step asks for the scan that only the other task needs', async ({ server, phone }) => {
  const taskTemplates = [{ id: 'scan', name: 'Scanned', serviceVisit: false, requires: { scan: true } }];
  await succeeded(server.office.patch('/office/settings', { taskTemplates }));
  const agent = await server.givenAgent();
  const plain = await server.givenTask({ agent, status: 'arrived_merchant' });
  const scanned = await server.givenTask({ agent, status: 'arrived_merchant', templateId: 'scan', barcodes: ['RX-1'] });
  await logIn(phone, server, agent);
  await openTask(phone, plain);
  await phone.getByRole('switch', { name: 'Together with 1 more at this stop' }).click();

  await takeStep(phone, 'Scan parcels (all 2)');
  await expect(shown(phone, '0 of 1 scanned')).toBeVisible();
  await fillIn(phone, { Barcode: 'RX-1' });
  await button(phone, 'Add').click();
  await expect(shown(phone, '1 of 1 scanned')).toBeVisible();
  await takeStep(phone, 'Picked up (all 2)');

  for (const task of [plain, scanned])
    await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'picked_up' });
});

test("a team's request passes an outsider by, and rings for its member once they are back online", async ({
  server,
  phone,
  desk,
}) => {
  const member = await server.givenAgent({ name: 'Sample Rider 1', available: true });
  await server.givenAgent({ name: 'Sample Rider 2', available: true, position: { lat: 52.52, lng: 13.4 } });
  const anybodys = await server.givenTask();
  await Promise.all([openConsole(desk, server, 'settings/teams'), logIn(phone, server, member)]);
  await phone.context().setOffline(true);
  await button(desk, 'Add a team').click();
  await desk.getByRole('combobox', { name: 'Members' }).click();
  await desk.getByRole('option', { name: 'Sample Rider 1' }).click();
  await desk.getByLabel('Name').fill('North');
  await button(desk, 'Save team').click();
  await expect(desk.getByRole('row', { name: 'North' })).toContainText('Sample Rider 1');

  const [{ id: teamId }] = (await server.office.get('/office/teams')).body.teams;
  const task = await server.givenTask({ kind: 'on_demand', teamId });
  await desk.getByRole('link', { name: 'Today' }).click();
  await expect(desk.getByText(anybodys.serviceCode)).toBeVisible();
  await desk.getByRole('combobox', { name: 'Only one team' }).click();
  await desk.getByRole('option', { name: 'North' }).click();
  await expect(desk.getByText(anybodys.serviceCode)).toBeHidden();
  await expect(desk.getByText(task.serviceCode)).toBeVisible();
  await expect(desk.getByRole('region', { name: 'On duty', exact: true })).toContainText('1 agent');

  await phone.context().setOffline(false);
  await takeStep(phone, 'Accept');
  await expect.poll(() => server.officeTask(task)).toMatchObject({ status: 'accepted', agentId: member.id });
});
