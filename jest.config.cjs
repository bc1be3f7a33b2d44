// The app's tests run twice, as iOS and as Android.
const preset = require('@react-native/jest-preset/jest-preset');

// These ship JSX, TypeScript or ES modules, so Babel must read them.
const uncompiled = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'clipper2-ts',
  'expo-',
  'react-native',
];

const as = platform => ({
  ...preset,
  displayName: platform,
  // One id, so that each platform finds what the other has compiled.
  id: 'app',
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // Under React Native's condition these give ES modules; the same code as CommonJS needs no Babel.
    ...Object.fromEntries(
      ['immer', 'react-redux'].map(name => [
        `^${name}$`,
        require.resolve(name),
      ]),
    ),
    // Metro reads this package's source; its compiled files are of no use to React Native.
    '^react-native-camera-kit$': 'react-native-camera-kit/src/index.ts',
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$': '<rootDir>/src/testing/transformer.cjs',
  },
  // Reading a global is slow in Jest's sandbox, so these are handed to each module.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Date',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'RegExp',
    'Set',
    'String',
    'WeakMap',
  ],
  transformIgnorePatterns: [`node_modules/(?!${uncompiled.join('|')})`],
  setupFiles: [
    ...preset.setupFiles,
    '<rootDir>/src/testing/installModules.js',
    '<rootDir>/src/testing/lighten.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/betweenTests.js'],
});

module.exports = {
  projects: [as('ios'), as('android')],
  globalSetup: '<rootDir>/src/testing/startServer.mjs',
  globalTeardown: '<rootDir>/src/testing/stopServer.mjs',
  testTimeout: 120_000,
  watchman: false,
};
