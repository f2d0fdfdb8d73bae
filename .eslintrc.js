const {builtinModules} = require('node:module');

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-blob-util',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-view-shot',
];

const folders = (...names) => names.map(name => `**/../${name}/**`);

const noTooling = {
  group: [
    ...folders('dev', 'test', 'bench', 'scripts'),
    './dev/**',
    './test/**',
  ],
  message: 'Nothing that ships may import development or test code.',
};
const noServer = {
  group: folders('server'),
  message: 'The app and the server share code only through core.',
};
const noApp = {...noServer, group: folders('src')};
const noNativeLibraries = {
  group: NATIVE_ONLY_LIBRARIES,
  message: 'Only src/device/native may import a native-only library.',
};
const noNativeAdapters = {
  group: ['**/native/**'],
  message: 'Only an entry point may import src/device/native.',
};
const noPlatform = {
  group: [
    'react',
    'react-native*',
    '@react-native*/*',
    'axios',
    'node:*',
    ...builtinModules.map(name => `/${name}`),
  ],
  message: 'core holds pure rules: no React, Node or I/O.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const ownClock = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map(selector => ({selector, message: 'Use the clock that is handed in.'}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/android/', '/ios/', 'test-results/', '!.*.js'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    curly: 'error',
    'no-nested-ternary': 'error',
  },
  plugins: ['@typescript-eslint'],
  overrides: [
    {
      files: ['core/**', 'src/**', 'server/**'],
      excludedFiles: ['core/clock.ts'],
      rules: {'no-restricted-syntax': ['error', ...ownClock]},
    },
    {files: ['index*.js'], rules: forbid(noTooling)},
    {files: ['core/**'], rules: forbid(noTooling, noServer, noApp, noPlatform)},
    {files: ['server/**'], rules: forbid(noTooling, noApp)},
    {
      files: ['src/**'],
      rules: forbid(noTooling, noServer, noNativeLibraries, noNativeAdapters),
    },
    {files: ['src/device/native/**'], rules: forbid(noTooling, noServer)},
  ],
};
