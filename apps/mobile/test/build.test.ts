// What can be known of the native projects without compiling them.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { satisfies } from 'semver';
import { device } from './support/device';

const APP = join(__dirname, '..');
const env = { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' };

const run = (program, args, cwd = APP) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...args], { cwd, env, stdio: 'pipe' });

const generated = JSON.parse(run('cli', ['config', '--type', 'introspect', '--json']))._internal.modResults;
const linked = JSON.parse(run('autolinking', ['verify', '--json', '--platform', Platform.OS]));

const inLinkedModules = (pattern) =>
  linked.dependencies.flatMap(({ path }) => globSync(join(path, pattern))).map((file) => readFileSync(file, 'utf8'));

/** With those that the libraries' own manifests add when Gradle merges them. */
function androidPermissions({ android }) {
  const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const ofLibraries = inLinkedModules('android/src/main/AndroidManifest*.xml').flatMap((manifest) => [
    ...manifest.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
  ]);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...ofLibraries.map(([, name]) => name)]);
  return [...asked].filter((name) => !blocked.includes(name)).map((name) => name.replace('android.permission.', ''));
}

function iosPermissions({ ios: { infoPlist, entitlements } }) {
  const prompts = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  return [...prompts, ...Object.keys(entitlements), ...infoPlist.UIBackgroundModes];
}

test('the build asks for exactly the permissions that the app uses', () => {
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
          'WAKE_LOCK',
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

test('one version of each native module is linked, and it is one that this Expo SDK and its peers take', () => {
  expect(linked.duplicates).toEqual([]);
  expect(linked.dependencies.map(({ name }) => name)).toEqual(expect.arrayContaining(['expo-asset', 'react-native']));

  const versions = new Map(linked.dependencies.map(({ name, version }) => [name, version]));
  const wanted = [
    require('expo/bundledNativeModules.json'),
    ...inLinkedModules('package.json').map((text) => JSON.parse(text).peerDependencies ?? {}),
  ].flatMap(Object.entries);
  expect(wanted.filter(([name, range]) => versions.has(name) && !satisfies(versions.get(name), range))).toEqual([]);
});

test("the image picker still writes to the folder in which the app looks for a killed pick's photos", () => {
  const [source, naming] = Platform.select({
    android: ['android/src/**/ImagePickerConstants.kt', 'CACHE_DIR_NAME = "ImagePicker"'],
    ios: ['ios/MediaHandler.swift', '"/" + "ImagePicker"'],
  });
  expect(inLinkedModules(source)).toEqual([expect.stringContaining(naming)]);
});

if (Platform.OS === 'android') {
  test('Gradle allows the old ProGuard file for exactly as long as a library names it', () => {
    const named = inLinkedModules('android/build.gradle*').some((script) => script.includes('proguard-android.txt'));
    const setting = generated.android.gradleProperties.find(({ key }) => key?.endsWith('AndroidTxt.disallowed'));
    expect(setting?.value).toBe(named ? 'false' : undefined);
  });
} else {
  test("the app leaves its documents out of an iPhone's backups as it starts", () => {
    const copy = join(device.folder, 'app');
    for (const part of ['package.json', 'app.config.ts', 'config-plugins.ts', 'assets', 'src/locales'])
      cpSync(join(APP, part), join(copy, part), { recursive: true });
    symlinkSync(join(APP, '../../node_modules'), join(device.folder, 'node_modules'));
    run('cli', ['prebuild', '--platform', 'ios', '--no-install'], copy);

    expect(readFileSync(join(copy, 'ios/FieldAgent/AppDelegate.swift'), 'utf8')).toMatch(
      /didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true[^}]+return super/,
    );
  });
}
