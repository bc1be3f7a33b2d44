// The app's tests run twice, as iOS and as Android.

// These ship JSX, TypeScript or ES modules, so Babel must compile them.
const uncompiled = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'clipper2-ts',
  'expo-',
  'react-native',
];

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  // The default is in the temporary folder, which `npm test` deletes after each run.
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  moduleNameMapper: {
    // Under React Native's export condition these give ES modules. Their CommonJS builds need no Babel.
    '^immer$': require.resolve('immer'),
    '^react-redux$': require.resolve('react-redux'),
    // Metro reads this package's source; its compiled files are of no use to React Native.
    '^react-native-camera-kit$': 'react-native-camera-kit/src/index.ts',
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${uncompiled.join('|')})`],
  setupFiles: ['<rootDir>/src/testing/installModules.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/betweenTests.js'],
});

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: '<rootDir>/src/testing/startServer.mjs',
  globalTeardown: '<rootDir>/src/testing/stopServer.mjs',
  testTimeout: 120_000,
  watchman: false,
};
