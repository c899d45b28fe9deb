import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Field Agent',
  slug: 'field-agent',
  scheme: 'fieldagent',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.example.fieldagent' },
  android: { package: 'com.example.fieldagent' },
  web: { output: 'single' },
  plugins: [
    // A lazily loaded screen would fail when it is first opened offline.
    ['expo-router', { asyncRoutes: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-location',
  ],
  // Set for the web export only: it would also enter the Android bundle's asset paths.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
