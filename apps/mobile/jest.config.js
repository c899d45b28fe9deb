const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@rnmapbox',
  '@legendapp',
  'burnt',
  'lucide-react-native',
  'memoize-one',
  'p-limit',
  'standard-navigation',
  'tinybase',
  'uuid',
  'yocto-queue',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
        '/react-native-(reanimated|worklets)/plugin/',
        '/@react-native/babel-preset/',
      ],
    };
  }),
};
