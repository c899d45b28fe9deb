import { expect, test } from 'vitest';
import { readMapPoint } from '../src/places/map-links.ts';
import { fileForm, succeeded } from './support/fleet.ts';
import { givenGeocoder, nominatimPlace } from './support/geocoder.ts';
import { givenServer } from './support/server.ts';

const find = (office, text) => office.get(`/office/places?${new URLSearchParams({ text })}`);

test.each([
  '52.5, -13.25',
  '52,5; -13,25',
  `52°30'00.0"N 13°15'00.0"W`,
  'geo:52.5,-13.25;u=35',
  'geo:0,0?q=52.5,-13.25(Sample)',
  'https://www.google.com/maps/place/Sample/@52.1,-13.1,17z/data=!3m1!4b1!8m2!3d52.5!4d-13.25',
  'https://www.google.de/maps/@52.5,-13.25,15z',
  'https://www.google.com/maps/search/?api=1&query=52.5%2C-13.25',
  'https://maps.google.com/?q=52.5,-13.25',
  'https://maps.apple.com/?ll=52.5,-13.25&q=Sample',
  'https://maps.apple.com/place?coordinate=52.5,-13.25',
  'https://www.openstreetmap.org/?mlat=52.5&mlon=-13.25#map=12/52.1/-13.1',
  'https://www.openstreetmap.org/#map=18/52.5/-13.25',
])('%s is read as a point', (text) => {
  expect(readMapPoint(text)).toEqual({ lat: 52.5, lng: -13.25 });
});

test.each([
  '12, 14',
  '95.5, 13.4',
  'geo:0,0?q=1 Example Street',
  'https://www.google.com/maps/dir/Here/There/@52.5,13.4,11z',
  'https://maps.example.com/?ll=13.4,52.5',
])('%s is no point', (text) => {
  expect(readMapPoint(text)).toBeUndefined();
});

test('a remembered pin fills a new task and a changed address, until it is forgotten', async () => {
  const { office, givenTask } = await givenServer();
  const unpinned = { customerAddress: '5 EXAMPLE LANE berlin', dropLat: null, dropLng: null };
  await succeeded(office.put('/office/address-pins', { address: '5 Example Lane, Berlin', lat: 52.4, lng: 13.3 }));

  expect(await givenTask(unpinned)).toMatchObject({ dropLat: 52.4, dropLng: 13.3 });
  const ownPin = await givenTask({ ...unpinned, dropLat: 52.6, dropLng: 13.6 });
  const edit = ({ id }) =>
    succeeded(office.patch(`/office/tasks/${id}`, { customerAddress: unpinned.customerAddress }));
  expect((await edit(ownPin)).dropLat).toBe(52.6);
  expect((await edit(await givenTask())).dropLat).toBe(52.4);
  expect((await office.get('/office/address-pins?startsWith=5 ex')).body.pins).toHaveLength(1);
  expect((await office.get('/office/address-pins?startsWith=4')).body.pins).toEqual([]);

  await succeeded(office.delete('/office/address-pins?address=5 Example Lane, Berlin'));
  expect((await givenTask(unpinned)).dropLat).toBeNull();
});

test('merchants are saved, changed and removed', async () => {
  const { office } = await givenServer();
  const bakery = { name: 'Sample Bakery', address: '1 Sample Square', lat: 52.52, lng: 13.4 };
  const { id } = await succeeded(office.post('/office/merchants', bakery));

  await succeeded(office.put(`/office/merchants/${id}`, { ...bakery, phone: '+49 30 23125001' }));
  expect((await office.get('/office/merchants')).body.merchants).toEqual([{ id, ...bakery, phone: '+493023125001' }]);
  expect((await find(office, bakery.address)).body.matches).toMatchObject([{ lat: 52.52, source: 'remembered' }]);
  expect((await office.post('/office/merchants', { ...bakery, lng: null })).body.fields[0].field).toBe('lng');

  await succeeded(office.delete(`/office/merchants/${id}`));
  expect((await office.put(`/office/merchants/${id}`, bakery)).status).toBe(404);
});

test('an address is looked up with the key, which no reply or log shows, and a link is never opened', async () => {
  const unrankedTown = { lat: '52', lon: '13', class: 'place', type: 'town' };
  const places = {
    '1 Example Street': [nominatimPlace(52.5, 13.4), nominatimPlace(52, 13, 16), unrankedTown],
    broken: 500,
  };
  const { GEOCODER_URL, requests } = await givenGeocoder((address) => places[address]);
  const { office, logs } = await givenServer({ GEOCODER_URL: `${GEOCODER_URL}/v1`, GEOCODER_KEY: 'sample-key' });

  expect((await find(office, `${GEOCODER_URL}/short`)).body.detail).toContain('holds no coordinates');
  expect((await find(office, '1 Example Street')).body.matches).toMatchObject([{ lat: 52.5, lng: 13.4 }]);
  expect(requests).toMatchObject([{ pathname: '/v1/search', q: '1 Example Street', key: 'sample-key' }]);

  const { body } = await find(office, 'broken');
  expect(body.code).toBe('look_up_failed');
  expect(JSON.stringify([body, logs])).not.toContain('sample-key');
});

test('the middle of a street is no pin for a house on it, unless the street is short and has no numbers', async () => {
  const at = { lat: '52.5', lon: '13.4', address: {} };
  const street = (name, reach = 0.002) => ({
    ...at,
    class: 'highway',
    display_name: `${name}, Sampleton, 10115`,
    boundingbox: [52.5 - reach, 52.5 + reach, 13.4, 13.401].map(String),
  });
  const missed = {
    '99 Example Street': { ...street('Example Street'), place_rank: 26 },
    'Example Street 98a': street('Example Street'),
    '12 Route 12': street('Route 12'),
    '97 Example Street': { ...street('Example Street'), type: 'bus_stop', place_rank: 30 },
    'Long Road': street('Long Road', 0.05),
    'Sample Estate': { ...at, class: 'landuse', type: 'residential' },
  };
  const found = {
    'Flat 3 at 1 Example Street': { ...at, class: 'building', address: { house_number: '1' } },
    'Example Lane 10115 Sampleton': street('Example Lane'),
    '5th Close': street('5th Close'),
    'Sample Farm': { ...at, class: 'place', type: 'farm', place_rank: 22 },
  };
  const places = { ...missed, ...found };
  const { GEOCODER_URL, requests } = await givenGeocoder((address) => [places[address]]);
  const { office } = await givenServer({ GEOCODER_URL });

  const sheet = fileForm(['Address', ...Object.keys(places)].join('\n'), 'orders.csv');
  const { tasks, unlocated } = await succeeded(office.post('/office/imports', sheet));

  expect(tasks.filter((task) => task.dropLat).map((task) => task.customerAddress)).toEqual(Object.keys(found));
  expect(unlocated).toMatchObject(
    Object.keys(missed).map((address) => ({ address, message: 'Only its street or area was found' })),
  );
  expect((await find(office, '99 Example Street')).body.matches).toEqual([]);
  expect(requests[0].addressdetails).toBe('1');
});
