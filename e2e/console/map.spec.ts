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

test('a pin dropped on the map is remembered for its address', async ({ server, desk }) => {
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
  await drop.getByRole('region', { name: 'Click to drop the pin' }).click({ position: { x: 60, y: 60 } });
  await expect(drop).toContainText(/Pinned at 52\.50\d+, 13\.39\d+/);

  const givenThere = () => server.givenTask({ customerAddress: '5 other street', dropLat: null, dropLng: null });
  await expect.poll(async () => (await givenThere()).dropLng).toBeGreaterThan(13.39);
});

test('an address that the look-up service knows is pinned as it is typed', async ({ server, desk }) => {
  const geocoder = await startStandIn(({ url }) => ({
    message: new URL(url, 'http://127.0.0.1').searchParams.get('q'),
    reply: { status: 200, body: [{ lat: '52.4', lon: '13.3', place_rank: 30, display_name: 'A sample place' }] },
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
