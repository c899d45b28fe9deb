import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, I18nManager, Linking, NativeModules, Platform } from 'react-native';
import sharp from 'sharp';
import { dependencies } from '../package.json';
import { compress } from '../src/device/compress';
import { layOutFor } from '../src/device/direction';
import { dial, openDirections, openWebsite, sendMail, sendSms } from '../src/device/links';
import { isDue } from '../src/features/duty/position-reports';
import { StopsMap } from '../src/features/map/StopsMap';
import { takePhoto } from './support/device';
import { system } from './support/services';

jest.mock('../settings', () => ({ ...jest.requireActual('../settings'), __esModule: true }));
const settings = jest.requireMock('../settings');

const APP = join(__dirname, '..');

/** With those that the libraries' own manifests add when Gradle merges them. */
function androidPermissions({ android }) {
  const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const ofLibraries = Object.keys(dependencies)
    .map((name) => join(APP, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)]);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...ofLibraries.map(([, name]) => name)]);
  return [...asked].filter((name) => !blocked.includes(name)).map((name) => name.replace('android.permission.', ''));
}

function iosPermissions({ ios: { infoPlist, entitlements } }) {
  const prompts = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  return [...prompts, ...Object.keys(entitlements), ...infoPlist.UIBackgroundModes];
}

test('the build asks for exactly the permissions that the app uses', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' };
  const generated = JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env }))._internal.modResults;
  const permissions = Platform.select({ android: androidPermissions, ios: iosPermissions })(generated);

  expect(new Set(permissions)).toEqual(
    new Set(
      Platform.select({
        android: [
          'ACCESS_COARSE_LOCATION',
          'ACCESS_FINE_LOCATION',
          'ACCESS_NETWORK_STATE',
          'ACCESS_WIFI_STATE',
          'CAMERA',
          'FOREGROUND_SERVICE',
          'FOREGROUND_SERVICE_LOCATION',
          'INTERNET',
          'MODIFY_AUDIO_SETTINGS',
          'POST_NOTIFICATIONS',
          'VIBRATE',
          'WRITE_EXTERNAL_STORAGE',
        ],
        ios: [
          'NSCameraUsageDescription',
          'NSLocalNetworkUsageDescription',
          'NSLocationWhenInUseUsageDescription',
          'NSPhotoLibraryUsageDescription',
          'aps-environment',
          'com.apple.developer.usernotifications.time-sensitive',
          'location',
        ],
      }),
    ),
  );
});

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
  expect(screen.queryAllByTestId('streets').length > 0).toBe(Boolean(token));
  expect(mapbox.setTelemetryEnabled.mock.calls).toEqual(token ? [[false]] : []);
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
