import { existsSync, writeFileSync } from 'node:fs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as burnt from 'burnt';
import { AccessibilityInfo, Alert, I18nManager, Linking, NativeModules, Platform } from 'react-native';
import sharp from 'sharp';
import { compress } from '../src/device/compress';
import { layOutFor } from '../src/device/direction';
import { dial, openDirections, openWebsite, sendMail, sendSms } from '../src/device/links';
import { pickPhotos, recoverPhotos } from '../src/device/photos';
import { listPickerFiles } from '../src/device/picker';
import { toast } from '../src/device/toast';
import { isDue } from '../src/features/duty/position-reports';
import { StopsMap } from '../src/features/map/StopsMap';
import { Banner } from '../src/ui/Banner';
import { Field } from '../src/ui/Field';
import { emptyPickerFile, imagePicker, takePhoto } from './support/device';
import { system } from './support/services';

jest.mock('../settings', () => ({ ...jest.requireActual('../settings'), __esModule: true }));
const settings = jest.requireMock('../settings');

test("people's text stays text in a link", () => {
  sendSms('+493023125002', 'Here & waiting?');
  sendMail('a&b?cc=c@example.com', 'SRV-1 & more');
  openDirections({ point: null, address: 'Straße 1 & 2 #3' });
  openWebsite('javascript:alert(1)');
  expect(system.opened).toEqual([
    `sms:+493023125002${Platform.select({ ios: '&', android: '?' })}body=Here%20%26%20waiting%3F`,
    'mailto:a%26b%3Fcc%3Dc@example.com?subject=SRV-1%20%26%20more',
    expect.stringMatching(/(daddr|q)=Stra%C3%9Fe%201%20%26%202%20%233$/),
    'https://javascript:alert(1)',
  ]);
});

test('a phone that cannot call shows the number', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockReturnValue();
  Linking.openURL.mockRejectedValueOnce(new Error('No app takes this link'));
  dial('+493023125002');
  await waitFor(() => expect(alert).toHaveBeenCalledWith('Call this number', '+493023125002'));
});

test('a small photo is turned upright and not enlarged', async () => {
  const { assets } = await takePhoto({ width: 400, height: 300 });
  const { uri } = await compress(assets[0].uri, 0.8);
  expect(await sharp(uri).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
});

test('an unreadable picture is reported, and the rest of the pick is kept', async () => {
  const assets = (await Promise.all([takePhoto(), takePhoto(), takePhoto()])).flatMap((taken) => taken.assets);
  writeFileSync(assets[1].uri, 'not a picture');
  imagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  jest.spyOn(console, 'warn').mockReturnValueOnce();

  expect((await pickPhotos('gallery', 5)).names).toHaveLength(2);
  expect(Platform.select({ ios: burnt.alert, android: burnt.toast })).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Photos that could not be added: 1', preset: 'error' }),
  );
  expect(assets.filter(({ uri }) => existsSync(uri))).toEqual([]);
});

test('when the picker gives up at an item, those before it are kept, and none from an earlier pick', async () => {
  const earlier = await takePhoto();
  imagePicker.launchImageLibraryAsync.mockImplementationOnce(async () => {
    await Promise.all([takePhoto(), takePhoto()]);
    emptyPickerFile();
    throw new Error('Failed to read a file');
  });

  expect((await pickPhotos('gallery', 5)).names).toHaveLength(2);
  expect(Platform.select({ ios: burnt.alert, android: burnt.toast })).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Not all photos could be added. Check which are missing.' }),
  );
  expect(listPickerFiles()).toEqual([earlier.assets[0].uri]);

  imagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to read a file'));
  await expect(pickPhotos('gallery', 5)).rejects.toThrow('Failed to read a file');
});

test("a picker's pending result counts once, though the camera's own file lies beside it", async () => {
  await takePhoto();
  imagePicker.getPendingResultAsync.mockImplementationOnce(takePhoto);

  expect(await recoverPhotos({ earlierFiles: [] }, 5)).toHaveLength(1);
  expect(listPickerFiles()).toEqual([]);
});

test('a short message is a toast, for as long as the system allows', () => {
  toast('done', 'Profile saved.');
  const { title, duration } = burnt.toast.mock.lastCall[0];
  const ANDROID_LENGTH_LONG = 1;
  expect([title, duration * 1000]).toEqual([
    'Profile saved.',
    Platform.select({ ios: 5000, android: ANDROID_LENGTH_LONG }),
  ]);
});

test("a screen reader hears a field's error", async () => {
  const announce = AccessibilityInfo.announceForAccessibility.mockClear();
  await render(<Field label="Name" error="Required" />);
  expect(announce.mock.calls).toEqual([['Name: Required']]);
});

test('a screen reader hears of a failure', async () => {
  const announce = AccessibilityInfo.announceForAccessibility.mockClear();
  await render(<Banner tone="danger" text="Wrong password" />);
  toast('error', 'Not saved.');
  expect(announce.mock.calls.flat()).toEqual(
    Platform.select({ ios: ['Wrong password', 'Not saved.'], android: ['Wrong password'] }),
  );
});

test.each([
  ['https://fleet.example.com/', 'https://fleet.example.com'],
  ['fleet.example.com', 'https://fleet.example.com'],
  ['', undefined],
])('a build whose server is set to "%s" uses %s', (setting, server) => {
  process.env.EXPO_PUBLIC_SERVER_URL = setting;
  jest.isolateModules(() => expect(jest.requireActual('../src/device/server-address').builtInServer).toBe(server));
});

test.each([
  { agent: 'riding', metresPerSecond: 6, seconds: 40 },
  { agent: 'standing', metresPerSecond: 0, seconds: 240 },
])('a $agent agent reports every $seconds s of a shift', ({ metresPerSecond, seconds }) => {
  const reports = [];
  for (let second = 0; second < 8 * 3600; second += 20) {
    const fix = { point: { lat: (second * metresPerSecond) / 111_000, lng: 13 }, at: second * 1000 };
    if (isDue(reports.at(-1), fix)) reports.push(fix);
  }
  expect(reports).toHaveLength((8 * 3600) / seconds);
});

const PICKUP = { kind: 'pickup', point: { lat: 52.52, lng: 13.4 } };
const DROP = { kind: 'drop', point: { lat: 52.51, lng: 13.43 } };

test('the default route is the straight line', async () => {
  expect(await settings.routePlanner.route(PICKUP.point, DROP.point)).toEqual({
    distance: expect.closeTo(2315, 0),
    geometry: {
      type: 'LineString',
      coordinates: [
        [13.4, 52.52],
        [13.43, 52.51],
      ],
    },
  });
});

test.each([undefined, 'pk.sample'])('pins and line show, and Mapbox starts only with a token (%s)', async (token) => {
  const mapbox = NativeModules.RNMBXModule;
  mapbox.setAccessToken.mockResolvedValue(token);
  settings.mapboxToken = token;
  await render(<StopsMap numbered stops={[PICKUP, PICKUP, { kind: 'drop', point: null }, DROP]} />);
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 358 } } });

  await screen.findByTestId('route');
  const [drop, pickup] = screen.getAllByTestId('pin');
  expect(pickup).toHaveTextContent('1+');
  expect(drop).toHaveTextContent('4');
  // 2,030 m east and 1,112 m south, in the 104 dp between the margins.
  expect(pickup.props.style[1]).toEqual({ left: expect.closeTo(84, 0), top: expect.closeTo(48) });
  expect(drop.props.style[1]).toEqual({ left: expect.closeTo(274, 0), top: expect.closeTo(152) });
  const scale = screen.getByTestId('scale', { includeHiddenElements: true });
  expect(scale).toHaveTextContent('500 m');
  expect(scale.children[1].props.style[1].width).toBeCloseTo(47, 0);
  expect(screen.queryAllByTestId('streets').length > 0).toBe(Boolean(token));
  expect(mapbox.setTelemetryEnabled.mock.calls).toEqual(token ? [[false]] : []);
});

test('the map loads where Mapbox is not linked, as in Expo Go', () => {
  jest.isolateModules(() => {
    require('react-native').NativeModules.RNMBXModule = undefined;
    expect(() => require('../src/features/map/Streets')).not.toThrow();
    expect(() => require('@rnmapbox/maps')).toThrow('native code not available');
  });
});

test('a change of writing direction reloads the app once, even where the reload does not change it', async () => {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn());
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await layOutFor('hi');
  expect(reload).not.toHaveBeenCalled();
  await layOutFor('ar');
  await layOutFor('ar');
  expect(forceRTL.mock.calls).toEqual([[false], [true], [true]]);
  expect(reload).toHaveBeenCalledTimes(1);
});
