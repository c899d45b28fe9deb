import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

function choose(desk, lines) {
  const buffer = Buffer.isBuffer(lines) ? lines : Buffer.from(lines.join('\n'));
  return desk.getByLabel('Order sheet').setInputFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer });
}

const press = (desk, name) => desk.getByRole('button', { name }).click();
const storedTasks = async (server) => (await server.office.get('/office/tasks?limit=1000')).body.tasks;

test('a 120-row sheet with one impossible date, imported twice, makes 119 tasks', async ({ desk, server }) => {
  const rows = Array.from(
    { length: 120 },
    (_, n) => `Sample Customer ${n + 1},${n + 1} Example Street,${n === 56 ? '31.02.2037' : '02.03.2037'},9:00-12:00`,
  );
  const sheet = ['Name,Address,Date,Time', ...rows];
  await openConsole(desk, server, 'import');

  await choose(desk, sheet);
  await desk.getByLabel("Agent's fee").fill('4,50');
  await expect(desk.getByRole('row', { name: /^2 Sample Customer 1 / })).toContainText('€4.50');
  await desk.route(/office\/imports\?/, async (request) => {
    await expect(desk.getByRole('progressbar', { name: 'Import progress' })).toBeAttached();
    await request.continue();
  });
  await press(desk, 'Import 119 tasks');
  await expect(desk.getByText('119 tasks imported')).toBeVisible();
  await expect(desk.getByRole('row', { name: '58 Date "31.02.2037" is not a date that exists' })).toBeVisible();

  await press(desk, 'Choose another file');
  await choose(desk, sheet);
  await expect(desk.getByText('0 tasks, 119 skipped, 1 rejected')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Import 0 tasks' })).toBeDisabled();
  expect(await storedTasks(server)).toHaveLength(119);
});

test('a corrected mapping is used, and remembered for the next sheet', async ({ desk, server }) => {
  await openConsole(desk, server, 'import');

  await choose(desk, ['Who;Where to', 'Sample Customer 1;1 Example Street']);
  await expect(desk.getByText('The delivery address is missing')).toBeVisible();
  await expectAccessible(desk);
  await desk.getByLabel('Read Where to as').selectOption('Address or street');
  await desk.getByLabel('Read Who as').selectOption('Customer name');
  await press(desk, 'Import 1 task');
  await expect(desk.getByText('1 task imported')).toBeVisible();
  expect(await storedTasks(server)).toMatchObject([
    { customerName: 'Sample Customer 1', customerAddress: '1 Example Street' },
  ]);

  await press(desk, 'Choose another file');
  await choose(desk, ['Who;Where to', 'Sample Customer 2;2 Example Street']);
  await expect(desk.getByRole('row', { name: 'Sample Customer 2' })).toContainText('2 Example Street');
  await expectAccessible(desk);
});

test('a file that is no sheet is explained, and the sample sheet imports', async ({ desk, server }) => {
  await openConsole(desk, server, 'import');
  const [sample] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Sample sheet')]);
  await expectAccessible(desk);

  await choose(desk, Buffer.from([0xff, 0xd8, 0xff, 0xe0]));
  await expect(desk.getByRole('alert')).toContainText('Save it as "CSV UTF-8"');
  await press(desk, 'Choose another file');
  await choose(desk, await readFile(await sample.path()));
  await expect(desk.getByText('2 tasks, 0 skipped, 0 rejected')).toBeVisible();
});

test("a merchant pinned from a map link becomes an import's pickup", async ({ desk, server }) => {
  await openConsole(desk, server, 'settings/places');
  await press(desk, 'Add merchant');
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel('Name').fill('Sample Bakery');
  await dialog.getByLabel('Address').fill('1 Sample Square');
  await press(dialog, 'Set pin');
  await dialog.getByLabel('Map link').fill('https://www.openstreetmap.org/?mlat=52.52&mlon=13.4');
  await desk.keyboard.press('Enter');
  await expect(dialog.getByText('Pinned at 52.52000, 13.40000')).toBeVisible();
  await press(dialog, 'Save merchant');
  await expect(dialog).toBeHidden();
  await expect(desk.getByRole('region', { name: 'Remembered pins' })).toContainText('52.52000, 13.40000');
  await expectAccessible(desk);

  await desk.getByRole('link', { name: 'Import' }).click();
  await choose(desk, ['Address', '1 Example Street']);
  await desk.getByRole('combobox', { name: 'Saved merchant' }).click();
  await desk.getByRole('option', { name: 'Sample Bakery' }).click();
  await press(desk, 'Import 1 task');
  await expect(desk.getByText('1 task imported')).toBeVisible();
  expect(await storedTasks(server)).toMatchObject([
    { merchantName: 'Sample Bakery', pickupLat: 52.52, pickupLng: 13.4 },
  ]);
});
