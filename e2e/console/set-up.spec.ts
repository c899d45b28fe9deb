import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';
import { press, rowOf } from './support.ts';

test('the checklist says that phones cannot reach the server, and ends with a request ringing', async ({
  server,
  desk,
}) => {
  await openConsole(desk, server);
  await desk.getByRole('link', { name: 'Get started' }).click();
  await expect(desk.getByRole('alert')).toContainText(/Phones cannot use this server yet.*PUBLIC_URL/);
  await expect(desk.getByRole('img', { name: `QR code for ${server.url}/install` })).toBeVisible();

  const agent = await server.givenAgent({ approved: false, available: true });
  await press(desk, 'Approve Sample Rider');
  await press(desk, 'Ring Sample Rider');
  await expect(desk.getByRole('status')).toContainText('is ringing');
  await agent.step((await agent.get('/sync')).body.tasks[0], 'accepted');

  await expect(desk.getByRole('listitem', { name: 'Send a test request: done' })).toBeVisible();
  await expectAccessible(desk);
});

test('an owner changes each setting, and a dispatcher cannot', async ({ server, desk }) => {
  await openConsole(desk, server, 'settings');
  const open = (name) => desk.getByRole('navigation', { name: 'Settings' }).getByRole('link', { name }).click();
  async function save() {
    await expectAccessible(desk);
    await press(desk, 'Save');
    await expect(desk.getByRole('button', { name: 'Discard changes' })).toBeHidden();
  }

  await desk.getByLabel('Support phone').fill('030 23125000');
  await open('Dispatch');
  await press(desk.getByRole('dialog', { name: 'Leave without saving?' }), 'Go back');
  await save();
  await expect(desk.getByLabel('Support phone')).toHaveValue('+493023125000');

  await open('Dispatch');
  await desk.getByLabel('Manual').check();
  await desk.getByLabel('Seconds to answer').fill('45');
  await desk.getByLabel('Bike').fill('12,5');
  await desk.getByLabel('Send customers a tracking link').check();
  await save();

  await open('Task templates');
  await press(desk, 'Add a template');
  await desk.getByLabel('Name').fill('Parcel');
  await desk.getByLabel('Base fee').fill('3,5');
  await save();

  await open('Failure reasons');
  await press(desk, 'Remove reason 1');
  await press(desk, 'Move reason 2 up');
  await press(desk, 'Add a reason');
  await save();

  await open('Sign-up template');
  await press(desk, 'Add a question');
  await desk.getByLabel('Label').fill('District');
  await desk.getByLabel('Answer').selectOption('Dropdown');
  await desk.getByLabel('Choices').fill('North\n\n South \n');
  await expect(desk.getByRole('region', { name: 'Preview' }).getByLabel('District')).toHaveValue('North');
  await save();

  expect((await server.office.get('/office/settings')).body).toMatchObject({
    dispatchMode: 'manual',
    offerSeconds: 45,
    vehicleSpeeds: { bike: 12.5 },
    sendTrackingLinks: true,
    taskTemplates: [{ name: 'Parcel', baseFee: '3.50' }],
    failureReasons: ['Customer refused', 'Wrong address', 'Order not available', 'Goods damaged', 'Vehicle problem'],
    signupTemplate: { fields: [{ label: 'District', type: 'dropdown', options: ['North', 'South'] }] },
  });

  const { key } = await succeeded(server.office.post('/office/keys', { name: 'Sample Desk', role: 'dispatcher' }));
  await desk.evaluate(
    (accessToken) => localStorage.setItem('field-agent-console', JSON.stringify({ accessToken })),
    key,
  );
  await desk.reload();
  await expect(desk.getByText('Only an owner can open this page')).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Staff' })).toBeHidden();
});

test('with one pickup and one template, a task takes only its address', async ({ server, desk }) => {
  await desk.setViewportSize({ width: 1280, height: 680 });
  await openConsole(desk, server, 'settings/templates');
  await press(desk, 'Add a template');
  await desk.keyboard.type('Prescription');
  await desk.getByLabel('Base fee').fill('3.50');
  await press(desk, 'Save');
  await expect(desk.getByText('Saved', { exact: true })).toBeVisible();
  await succeeded(server.office.post('/office/merchants', { name: 'Sample Pharmacy', address: '1 Sample Square' }));
  await desk.getByRole('link', { name: 'Places' }).click();
  await expect(desk.getByRole('cell', { name: '1 Sample Square' })).toBeVisible();
  await desk.getByRole('link', { name: 'Today' }).click();

  await press(desk, 'New task');
  await expect(desk.getByRole('button', { name: 'Create task' })).toBeInViewport({ ratio: 1 });
  await expect(desk.getByLabel('Customer address')).toBeFocused();
  await desk.keyboard.type('22 Example Street');
  await desk.keyboard.press('Enter');

  await expect(rowOf(desk, '22 Example Street')).toContainText('Nobody found');
  await expect(desk).toHaveTitle(/^\(1\) Today/);
  const panel = desk.getByRole('region', { name: 'Selected task' });
  await expect(panel).toContainText(/No available agent is left to ask.*1 Sample Square.*€3\.50/);
});
