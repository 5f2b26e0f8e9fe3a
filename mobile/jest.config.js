// Expo's own fetch is a silent stub under jest. This leaves Node's in place, for a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  // The sources, as Metro takes them: worklets in the CommonJS build capture all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['<rootDir>/testing/phone.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/eachTest.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/startServer.js',
  globalTeardown: '<rootDir>/testing/stopServer.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
