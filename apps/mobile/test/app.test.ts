// The whole app against the real server. One file, because each pays for loading the app.
import { existsSync, rmSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Vibration } from 'react-native';
import sharp from 'sharp';
import { PASSWORD } from '../../server/test/support/fleet.ts';
import { files } from '../src/device/files';
import { fillIn, findButton, killApp, logIn, openApp, openMenuItem, press, sign, takeStep } from './support/app';
import { compressor, device, imagePicker, setOnline, takePhoto } from './support/device';
import { givenServer } from './support/server';
import { deliverFix, deliverPush, notifications, setAppState, system, tapPush } from './support/services';

const server = givenServer();

// Jest compiles modules as they are first drawn, which can outlast a request's timeout.
test('a fresh install opens on Welcome', async () => {
  await openApp();
  await press('Log in');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
}, 300_000);

const officeSees = (path, expected) =>
  waitFor(async () => expect((await server.office.get(`/office/${path}`)).body).toMatchObject(expected));
const row = (task) => new RegExp(task.serviceCode);

test('Sign up: a blank required field blocks the form; once filled, the tokens go to secure storage', async () => {
  const fields = [{ key: 'licence', label: 'Licence no.', type: 'text', required: true }];
  await server.office.put('/office/signup-template', { name: 'Riders', fields });
  await openApp('/sign-up');
  await screen.findByLabelText('Licence no.');
  await fillIn({
    Name: 'Sample Rider',
    'Email or mobile number': 'rider@example.com',
    Password: PASSWORD,
    'Confirm password': PASSWORD,
  });
  await press('Create account');
  await screen.findByText('Required');
  await officeSees('agents', { agents: [] });

  await fillIn({ 'Licence no.': 'B-1' });
  await press('Create account');
  await screen.findByRole('switch', { name: 'Available' });
  const stored = device.keychain.get('tokens');
  expect(stored.keychainAccessible).toBe('after-first-unlock');
  expect(JSON.parse(stored.value)).toMatchObject({ accessToken: expect.any(String), refreshToken: expect.any(String) });
});

test('Availability: the position is shared after consent, also with no screens, and ends with the requests', async () => {
  const agent = await server.givenAgent({ available: true });
  await logIn(agent);
  await screen.findByText(/even when the app is not in use/);
  expect(system.asked.location).toBe(false);
  await press('Share my location');
  await screen.findByText('Dispatch can see your position');

  await act(() => setAppState('background'));
  await killApp();
  await deliverFix({ lat: 52.5012345678, lng: 13.4 });
  await officeSees(`agents/${agent.id}`, { lastLat: 52.50123, lastLng: 13.4 });

  setAppState('active');
  await openApp();
  await fireEvent.press(await screen.findByRole('switch', { name: 'Available', checked: true }));
  await waitFor(() => expect(system.tracking).toBeUndefined());
  const task = await server.givenTask({ kind: 'on_demand' });
  await officeSees(`tasks/${task.id}`, { nobodyFoundAt: expect.any(String), assignments: [] });
  expect(screen.queryByText('Dispatch can see your position')).not.toBeOnTheScreen();
});

test('Accept: a tap on the push starts the app at the request', async () => {
  const agent = await server.givenAgent({ available: true });
  await logIn(agent);
  await press('Turn on notifications');
  await officeSees(`agents/${agent.id}/device`, { notifications: 'granted', push: [{ channel: Platform.OS }] });
  expect(system.channels.get('requests')?.sound).toBe(Platform.select({ android: 'request.wav' }));
  await killApp();

  const task = await server.givenTask({ kind: 'on_demand' });
  tapPush({ kind: 'request', agentId: agent.id, taskId: task.id });
  await openApp();
  await takeStep('Accept');
  await findButton('Start');
  await press('Back');
  await findButton(new RegExp(`${task.serviceCode}.*Accepted`));
  expect(system.lastTap).toBeNull();
});

test('Expiry: socket and push ring once between them, and a late tap says that the request has expired', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await server.office.patch('/office/settings', { offerSeconds: 4 });
  const agent = await server.givenAgent({ available: true });
  await logIn(agent);
  const task = await server.givenTask({ kind: 'on_demand' });
  const data = { kind: 'request', agentId: agent.id, taskId: task.id };
  expect(await deliverPush(data)).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });

  await screen.findByText('Accept');
  await waitFor(async () => expect((await agent.get(`/tasks/${task.id}`)).body.status).toBe('declined'));
  await waitFor(() => expect(screen.queryByText('Accept')).not.toBeOnTheScreen());
  expect(system.heard).toEqual(['request chime']);
  expect(vibrate).toHaveBeenCalledTimes(1);

  await killApp();
  tapPush(data);
  await openApp();
  await screen.findByText('This request has expired.');
});

test('Status order: each step adds its event, with no coordinates when location is denied, and links still open', async () => {
  system.allows = { location: false, notifications: false };
  const agent = await server.givenAgent({ available: true });
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(agent);
  await press('Share my location');
  await screen.findByText(/location is not allowed/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Turn on notifications');
  await officeSees(`agents/${agent.id}/device`, { notifications: 'denied', location: 'denied', push: [] });
  await screen.findByText(/requests appear only while the app is open/);

  await press(row(task));
  for (const label of ['Directions', 'Call', 'Message']) await press(label);
  expect(system.opened).toEqual([
    Platform.select({ ios: 'https://maps.apple.com/?daddr=52.52,13.4', android: 'geo:0,0?q=52.52,13.4' }),
    'tel:+493023125001',
    'sms:+493023125001',
  ]);

  for (const label of ['Start', 'Arrived at merchant', 'Picked up', 'Delivered to customer']) await takeStep(label);
  const statuses = ['assigned', 'accepted', 'started', 'arrived_merchant', 'picked_up', 'delivered'];
  await officeSees(`tasks/${task.id}`, { events: statuses.map((status) => ({ status })) });
  expect((await server.officeTask(task)).events.filter((event) => 'lat' in event)).toEqual([]);
});

async function givenOpenProof(fields = {}) {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'delivered', ...fields });
  await logIn(agent);
  await press(row(task));
  await takeStep('Add proof');
  return task;
}

test('Proof required: notes are not enough, and the gallery serves when the camera is denied', async () => {
  await givenOpenProof();
  await fillIn({ Notes: 'Left with the neighbour' });
  await takeStep('Complete');
  await screen.findByText('Add a photo or a signature.');

  imagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Camera');
  await screen.findByText(/The camera is not allowed/);
  await press('Gallery');
  await screen.findByLabelText('Remove photo 1');
  const { assets } = await imagePicker.launchImageLibraryAsync.mock.results.at(-1).value;
  expect(existsSync(assets[0].uri)).toBe(false);
});

/** The camera saves its photo, and the picker has no word of it. Another pick's photo lies in the same folder. */
async function killAppBehindCamera(button) {
  await takePhoto();
  imagePicker.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await press(button);
  await waitFor(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled());
  await killApp();
  const { assets } = await takePhoto();
  if (Platform.OS === 'android') {
    // With its process kept, the picker stays stuck until the app reloads, which deletes the camera's file.
    const reload = (globalThis.expo.reloadAppAsync = jest.fn(async () => rmSync(assets[0].uri, { force: true })));
    await openApp();
    await waitFor(() => expect(reload).toHaveBeenCalled());
    await killApp();
  }
  await openApp();
}

test("a photo for a template's question answers it, though the app was killed behind the camera", async () => {
  const fields = [{ key: 'meter', label: 'Meter', type: 'photo', required: true }];
  const template = { id: 'meter', name: 'Meter reading', serviceVisit: false, requires: { fields } };
  await server.office.patch('/office/settings', { taskTemplates: [template] });
  await givenOpenProof({ templateId: 'meter' });

  await killAppBehindCamera('Meter: Camera');

  await screen.findByLabelText('Meter: Remove');
  expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  await server.office.patch('/office/settings', { taskTemplates: [] });
});

test('Offline sync: a proof survives the app being killed under the camera, and is uploaded on reconnecting', async () => {
  const task = await givenOpenProof();
  await act(() => setOnline(false));
  await sign();
  await press('Camera');
  await screen.findByLabelText('Remove photo 1');

  await killAppBehindCamera('Camera');
  await screen.findByLabelText('Remove photo 2');

  await takeStep('Complete');
  await findButton(/Successful.*Pending sync/);
  await act(() => setOnline(true));
  await officeSees(`tasks/${task.id}`, {
    status: 'successful',
    proof: { photoKeys: Array(2).fill(expect.any(String)), signatureKey: expect.any(String) },
  });

  const name = (await files.list()).find((each) => each.endsWith('.jpg'));
  const { width, height, exif } = await sharp(await files.uriOf(name)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(compressor.Image.compress).toHaveBeenCalled();
});

test('Earnings and Filter: both work from the cache after a restart with no network', async () => {
  const agent = await server.givenAgent();
  await agent.patch('/me', { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone });
  for (const fee of ['5.00', '7.50']) await server.givenTask({ agent, fee, status: 'successful' });
  const failed = await server.givenTask({ agent, status: 'started' });
  await agent.step(failed, 'failed', { proof: { failureReason: 'Wrong address' } });
  const started = await server.givenTask({ agent, status: 'started' });
  await logIn(agent);
  await openMenuItem('Earnings');
  await waitFor(() => expect(screen.getByTestId('total')).toHaveTextContent('€12.50'));

  await killApp();
  setOnline(false);
  await openApp('/services');
  await findButton(row(failed));
  await fireEvent.press(screen.getByRole('radio', { name: 'Started' }));
  await waitFor(() => expect(screen.getByRole('button', { name: /SRV-/ })).toHaveAccessibleName(row(started)));
  await openMenuItem('Earnings');
  expect(await screen.findByTestId('total')).toHaveTextContent('€12.50');
});

test('Support email: a tap opens the mail composer with the address', async () => {
  await server.office.patch('/office/settings', { support: { email: 'support@example.com' } });
  await logIn(await server.givenAgent());
  await openMenuItem('Contact us');
  await fireEvent.press(await screen.findByRole('link', { name: /support@example.com/ }));
  expect(system.opened).toEqual(['mailto:support@example.com']);
});

test('Sign out: the app reopens on Welcome, with no tokens and no pushes, also when it was offline', async () => {
  const agent = await server.givenAgent();
  await logIn(agent);
  await press('Turn on notifications');
  await officeSees(`agents/${agent.id}/device`, { push: [{ channel: Platform.OS }] });
  await act(() => setOnline(false));
  await openMenuItem('Sign out');
  await screen.findByText('Sign out?');
  await fireEvent.press(screen.getByLabelText('Sign out'));
  await waitFor(() => expect(system.registeredForPush).toBe(false));
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();

  await killApp();
  setOnline(true);
  await openApp();
  await screen.findByText('Welcome');
  expect(device.keychain.has('tokens')).toBe(false);
  await officeSees(`agents/${agent.id}/device`, { push: [] });
});

test("a push of the phone's previous account opens nothing", async () => {
  const previous = await server.givenAgent();
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(agent);
  await findButton(row(task));

  await act(async () => tapPush({ kind: 'cancelled', agentId: previous.id, taskId: task.id }));
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  await act(async () => tapPush({ kind: 'edited', agentId: agent.id, taskId: task.id }));
  await findButton('Back');
});

test('with the switch on, a new address, a cancellation and a request are read aloud', async () => {
  const agent = await server.givenAgent({ available: true });
  const task = await server.givenTask({ agent, status: 'started' });
  await logIn(agent);
  await findButton(row(task));
  await openMenuItem('Headset');
  await fireEvent.press(await screen.findByRole('switch', { name: 'Read aloud' }));
  const heardLast = (...sounds) => waitFor(() => expect(system.heard.slice(-2)).toEqual(sounds));

  await server.office.patch(`/office/tasks/${task.id}`, { customerAddress: '5 Other Road' });
  await heardLast('update chime', 'New address for Sample Customer: 5 Other Road.');
  await server.office.post(`/office/tasks/${task.id}/cancel`, {});
  await heardLast('update chime', 'The task for Sample Customer is cancelled.');
  await server.givenTask({ kind: 'on_demand' });
  await heardLast('request chime', 'New task for €7.50. From 1 Sample Square, Berlin to 22 Example Street, Berlin.');
  expect(system.heard).toHaveLength(6);
});

test('the camera scans a parcel, its cash is recorded, and a tap on a chat push opens the thread', async () => {
  const template = { id: 'parcel', name: 'Parcel', serviceVisit: false, requires: { scan: true } };
  await server.office.patch('/office/settings', { chatEnabled: true, taskTemplates: [template] });
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'arrived_merchant', templateId: 'parcel', cashToCollect: '9' });
  await agent.step(task, 'picked_up', { barcodes: ['RX-1'] });
  await logIn(agent);
  await press(row(task));

  await takeStep('Scan parcels');
  const finder = await screen.findByLabelText(/Camera view/);
  await waitFor(() => expect(finder.children).toHaveLength(2));
  await fireEvent(finder.children[0], 'barcodeScanned', { data: 'RX-1' });
  await screen.findByText('Scanned');
  await takeStep('Delivered to customer');
  await takeStep('Add proof');
  await fireEvent.press(await screen.findByText('Paid in full'));
  await sign();
  await takeStep('Complete');
  await officeSees(`tasks/${task.id}`, { proof: { cash: { amount: '9.00' } } });

  await server.office.post(`/office/agents/${agent.id}/chat`, { text: 'Come back' });
  await act(async () => tapPush({ kind: 'chat', agentId: agent.id }));
  await takeStep('On my way');
  await officeSees(`agents/${agent.id}/chat`, { messages: [{ text: 'On my way' }, { readAt: expect.any(String) }] });
  await server.office.patch('/office/settings', { chatEnabled: false, taskTemplates: [] });
});
