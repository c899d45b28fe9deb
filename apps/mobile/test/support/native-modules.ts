// Doubles for what only a phone has. Everything above them, the server included, is real.
import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { resetDevice } from './device';
import { resetServices } from './services';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// jest-expo poses as Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('burnt', () => ({ toast: jest.fn(), alert: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-sqlite', () => require('./device').sqlite);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-file-system', () => require('./device').fileSystem);
jest.mock('expo-network', () => require('./device').network);
jest.mock('expo-image-picker', () => require('./device').imagePicker);
jest.mock('react-native-compressor', () => require('./device').compressor);
jest.mock('expo-image-manipulator', () => require('./device').imageManipulator);
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({ default: require('./device').svgView }));
// The tests mount the router themselves.
jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-sqlite/kv-store', () => require('./device').keyValueStore);
jest.mock('expo-camera', () => ({ Camera: require('./device').imagePicker, CameraView: 'CameraView' }));
jest.mock('expo-location', () => require('./services').location);
jest.mock('expo-task-manager', () => require('./services').taskManager);
jest.mock('expo-notifications', () => require('./services').notifications);
jest.mock('expo-audio', () => require('./services').audio);
jest.mock('expo-speech', () => require('./services').speech);
jest.mock('../../assets/request.wav', () => 'request chime');
jest.mock('../../assets/update.wav', () => 'update chime');
jest.mock('../../src/device/server-address', () => require('./device').serverAddress);

// A list draws no rows until it has a size.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measure.mockImplementation((answer) =>
  answer(0, 0, 390, 120, 0, 0),
);

configure({ asyncUtilTimeout: 30_000 });
beforeEach(resetDevice);
beforeEach(resetServices);
// A real server's replies come when they come, so React need not warn that they were outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
