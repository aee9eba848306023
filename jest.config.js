const modulesToTransform = [
  '@?react-native',
  '@ant-design',
  '@exodus',
  '@formatjs',
  '@libpdf',
  '@noble',
  '@reduxjs',
  '@scure',
  'immer',
  'intl-messageformat',
  'react-intl',
  'react-redux',
  'uilib-native',
];
const common = {
  transform: {'\\.m?[jt]sx?$': 'babel-jest'},
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!${modulesToTransform.join('|')})`],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/browser/'],
    },
    {
      ...common,
      displayName: 'phone',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
    {
      ...common,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/support/startServer.ts',
      globalTeardown: '<rootDir>/test/browser/support/stopServer.ts',
    },
  ],
};
