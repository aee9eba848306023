const app = ['media', 'services', 'store', 'helpers', 'i18n', 'components'];

/** The root folders that each root folder may import, besides itself. */
const mayImport = {
  media: [],
  services: ['media'],
  store: ['media', 'services'],
  helpers: ['media', 'services', 'store', 'i18n'],
  components: app,
  views: app,
  modules: ['media'],
  desktop: ['media', 'services', 'modules'],
  phone: [...app, 'views', 'modules'],
  dev: [...app, 'views', 'modules', 'desktop', 'scripts'],
};
const rootFolders = [...Object.keys(mayImport), 'scripts', 'test', 'bench'];

const phoneLibraries = [
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@shopify/react-native-skia',
  'react-native-device-info',
  'react-native-fs',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-navigation',
  'react-native-share',
  'react-native-webview',
];
const barredLibraries = {
  media: ['node:*', 'react', 'react-*', ...phoneLibraries],
  modules: [],
  desktop: ['react', 'react-*', ...phoneLibraries],
  phone: ['node:*'],
  dev: phoneLibraries,
};

const layerRule = (folder, depth) => ({
  files: [`${folder}/${'*/'.repeat(depth - 1)}*.{js,ts,tsx}`],
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...(barredLibraries[folder] ?? ['node:*', ...phoneLibraries]),
          ...rootFolders
            .filter(root => root !== folder)
            .filter(root => !mayImport[folder].includes(root))
            .map(root => `${'../'.repeat(depth)}${root}/**`),
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!.ci', 'build/', '/android/', '/ios/'],
  rules: {
    // File formats are made of bit fields.
    'no-bitwise': 'off',
  },
  overrides: [
    ...Object.keys(mayImport).flatMap(folder =>
      [1, 2, 3, 4].map(depth => layerRule(folder, depth)),
    ),
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['*.js'], env: {node: true}},
  ],
};
