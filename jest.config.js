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
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!${modulesToTransform.join('|')})`],
};
const sources = '\\.m?[jt]sx?$';
const onNode = {
  ...common,
  transform: {[sources]: '<rootDir>/test/support/transform.js'},
};

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/browser/'],
    },
    {
      ...common,
      displayName: 'phone',
      testMatch: ['**/*.test.tsx'],
      transform: {[sources]: 'babel-jest'},
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/phone/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
    {
      ...onNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/browser/support/retryOnce.ts'],
      globalSetup: '<rootDir>/test/browser/support/startServer.ts',
      globalTeardown: '<rootDir>/test/browser/support/stopServer.ts',
    },
  ],
};
