import sharp from 'sharp';
import { sampleImage } from '../../apps/server/test/support/fleet.ts';
import { startStandIn } from '../../apps/server/test/support/inbox.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';
import { press, rowOf } from './support.ts';

test('a crowd of pins gathers, and the map follows what the list shows', async ({ server, desk }) => {
  const at = (dropLng, customerName) => server.givenTask({ dropLat: 52.5, dropLng, customerName });
  await Promise.all([at(13.2, 'West'), at(13.6, 'East'), at(13.4, 'Sample Neighbour')]);
  for (let count = 0; count < 200; count++) await at(13.4, 'Crowd');
  await openConsole(desk, server);
  const map = desk.getByRole('region', { name: /^Map of the tasks/ });
  const tip = desk.locator('.maplibregl-popup');
  // The canvas tells only the pointer what is drawn on it.
  const pointAtCentre = (check) =>
    expect(async () => {
      await map.hover({ position: { x: 5, y: 100 } });
      await map.hover();
      await check();
    }).toPass({ timeout: 30_000 });

  await pointAtCentre(() => expect(map).toHaveCSS('cursor', 'pointer', { timeout: 500 }));
  await expect(tip).toBeHidden();

  await desk.getByRole('searchbox').fill('neighbour');
  await expect(rowOf(desk, 'SRV-')).toHaveCount(1);
  await pointAtCentre(() => expect(tip).toContainText('Sample Neighbour', { timeout: 500 }));
  await map.click();
  await expect(desk.getByRole('region', { name: 'Selected task' })).toContainText('Sample Neighbour');
});

test('a pin dropped on the map, by key or by click, is remembered for its address', async ({ server, desk }) => {
  await server.office.post('/office/merchants', {
    name: 'Sample Shop',
    address: '1 Sample Square',
    lat: 52.5,
    lng: 13.4,
  });
  await openConsole(desk, server);
  await press(desk, 'New task');
  await desk.getByLabel('Customer address').fill('5 Other Street');
  const drop = desk.getByRole('region', { name: 'Drop', exact: true });
  await press(drop, 'Set pin');
  const map = drop.getByRole('region', { name: 'drop the pin' });
  await expect(async () => {
    await map.press('Enter');
    await expect(drop).toContainText('Pinned at 52.50000, 13.40000', { timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await map.click({ position: { x: 60, y: 60 } });
  await expect(drop).toContainText(/Pinned at 52\.50\d+, 13\.39\d+/);

  const givenThere = () => server.givenTask({ customerAddress: '5 other street', dropLat: null, dropLng: null });
  await expect.poll(async () => (await givenThere()).dropLng).toBeGreaterThan(13.39);
});

test('an address that the look-up service knows is pinned as it is typed', async ({ server, desk }) => {
  const geocoder = await startStandIn(({ url }) => ({
    message: new URL(url, 'http://127.0.0.1').searchParams.get('q'),
    reply: { status: 200, body: [{ lat: '52.4', lon: '13.3', place_rank: 30, display_name: '5, Other Street' }] },
  }));
  await server.kill();
  await server.startAgain({ GEOCODER_URL: geocoder.url });
  await openConsole(desk, server);
  await press(desk, 'New task');

  await desk.getByLabel('Customer address').fill('5 Other Street');
  await desk.keyboard.press('Tab');

  await expect(desk.getByRole('region', { name: 'Drop', exact: true })).toContainText('Pinned at 52.40000, 13.30000');
  expect(await geocoder.next()).toBe('5 Other Street');
  await geocoder.stop();
});

test('streets from another host are drawn and credited, and a route stands out on them in the dark', async ({
  server,
  desk,
}) => {
  const task = await server.givenTask();
  const tiles = { type: 'raster', tiles: ['https://tiles.invalid/{z}/{x}/{y}'], attribution: 'Sample Streets' };
  const style = { version: 8, sources: { tiles }, layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }] };
  const body = await sampleImage({ background: 'red' }).png().toBuffer();
  await desk.route('**/style.json', (route) => route.fulfill({ json: style }));
  await desk.route('https://tiles.invalid/**', (route) => route.fulfill({ body, contentType: 'image/png' }));
  await desk.emulateMedia({ colorScheme: 'dark' });
  await openConsole(desk, server, `?task=${task.id}`);
  await expect(desk.getByText('Sample Streets')).toBeVisible();

  async function coloursHalfWay() {
    const { x, y, width, height } = await desk.getByRole('region', { name: /^Map of the tasks/ }).boundingBox();
    const clip = { x: x + width / 2 - 15, y: y + height / 2 - 15, width: 30, height: 30 };
    const [red, green] = (await sharp(await desk.screenshot({ clip })).stats()).channels;
    return { hasStreets: red.mean > 2 * green.mean, hasKeyline: green.max > 240 };
  }
  await expect.poll(coloursHalfWay).toEqual({ hasStreets: true, hasKeyline: true });
});
