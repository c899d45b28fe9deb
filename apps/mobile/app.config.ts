// docs/building-the-app.md lists the settings read here, and says what each permission is for.
import type { ExpoConfig } from 'expo/config';
import {
  withDocumentsLeftOutOfBackups,
  withOldProguardFileAllowed,
  withOnlyLocationInBackground,
} from './config-plugins.ts';
import prompts from './src/locales/ios-permissions.json' with { type: 'json' };

const { APP_NAME, APP_ID, APP_ALLOW_HTTP, EAS_PROJECT_ID, GOOGLE_SERVICES_JSON, WEB_BASE_URL } = process.env;

const id = APP_ID || 'com.example.fieldagent';
const allowHttp = APP_ALLOW_HTTP === 'true';
const GREEN = '#00553A';
const STATUS_ICON = './assets/notification-icon.png';

const cameraPermission = prompts.en.NSCameraUsageDescription;

/** Libraries ask for these, and the app uses none. */
const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Launchers' badges, from expo-notifications' ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: APP_NAME || 'Field Agent',
  slug: 'field-agent',
  // The server's install page links to it, so every build keeps it.
  scheme: 'fieldagent',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(Object.entries(prompts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: id,
    config: { usesNonExemptEncryption: false },
    // Lets a request through a Focus, such as Driving.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSLocalNetworkUsageDescription: prompts.en.NSLocalNetworkUsageDescription,
      // iOS ignores the first key when the second is present.
      NSAppTransportSecurity: allowHttp ? { NSAllowsArbitraryLoads: true } : { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: id,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    blockedPermissions,
  },
  web: { output: 'single' },
  plugins: [
    // A lazily loaded screen would fail when it is first opened offline.
    ['expo-router', { asyncRoutes: false }],
    '@rnmapbox/maps',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: allowHttp } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: prompts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(prompts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: STATUS_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: STATUS_ICON, color: GREEN, defaultChannel: 'updates', sounds: ['./assets/request.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 140, backgroundColor: GREEN }],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  // The base URL is set for the web export only: it would also enter the Android bundle's asset paths.
  experiments: { reactCompiler: true, baseUrl: WEB_BASE_URL },
};

export default withOnlyLocationInBackground(withOldProguardFileAllowed(withDocumentsLeftOutOfBackups(config)));
