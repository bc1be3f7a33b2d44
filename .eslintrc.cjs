const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const app = {
  group: ['~*', '**/src/**'],
  message: 'Only the app imports the app.',
};
const server = {
  group: ['**/server/**'],
  message: 'Only the server imports the server.',
};
const platform = {
  group: ['node:*', 'react', 'react-*', '@react-*/**', 'axios'],
  message: 'core holds rules only: no React and no I/O.',
};
const publicCalls = {
  group: ['~core', '!~core/', '**/core/index.js'],
  message: "core/index.js is for other programs. Import from core's folders.",
};
const deviceServices = {
  group: [
    'expo-*',
    'react-native-bootsplash',
    'react-native-camera-kit',
    'react-native-config',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-share',
    'react-native-view-shot',
    'react-native-webview',
    '@react-native-clipboard/*',
    '@react-native-community/*',
  ],
  message: 'Reach the device through ~native, which has a browser twin.',
};
const iconBarrel = {
  group: ['lucide-react-native', '!lucide-react-native/'],
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};

// A folder of core imports only from the rows below its own.
const CORE_ROWS = [
  ['migrations'],
  ['documents', 'lists', 'marketing'],
  ['sending', 'jobs'],
  ['billing', 'clashes'],
  ['quotes'],
  ['pricing', 'search'],
  ['records'],
  ['tiling'],
  ['geometry', 'money', 'calendar'],
  ['utils'],
];
const coreTests = ['**/*.test.js', '**/testing/**'];
const coreFolders = folders => ({
  group: [
    '../index.js',
    '../../index.js',
    ...folders.map(folder => `../**/${folder}/**`),
  ],
  message:
    'A folder of core imports only from the rows below its own in CORE_ROWS.',
});
const coreRows = CORE_ROWS.flatMap((row, at) =>
  row.map(folder => {
    const notBelow = CORE_ROWS.slice(0, at + 1).flat();
    const others = notBelow.filter(other => other !== folder);
    return {
      files: [`core/${folder}/**`],
      excludedFiles: coreTests,
      rules: forbid(app, server, platform, coreFolders(others)),
    };
  }),
);

const looseText = {
  selector:
    'JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=/./])',
  message:
    'A phone cannot draw text, even a space, that is outside <ThemedText>.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  parserOptions: {
    ecmaVersion: 2022,
    requireConfigFile: false,
    sourceType: 'module',
  },
  ignorePatterns: ['/dist/', '/data/', '/tmp/', '/coverage/', '!.*.cjs'],
  rules: {
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['core/**'],
      excludedFiles: coreTests,
      // So a new folder imports nothing until it is given a row.
      rules: forbid(app, server, platform, coreFolders(CORE_ROWS.flat())),
    },
    ...coreRows,
    {files: ['server/**'], rules: forbid(app, publicCalls)},
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        ...forbid(server, publicCalls, deviceServices, iconBarrel),
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': ['error', looseText],
      },
    },
    {
      files: ['src/**/*.test.js', 'src/testing/**'],
      env: {jest: true, node: true},
      rules: {
        'no-restricted-imports': 'off',
        '@react-native/no-deep-imports': 'off',
      },
    },
    {files: ['src/native/**'], rules: forbid(server, publicCalls, iconBarrel)},
    {
      files: ['**/*.web.js', 'web/**', 'e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: [
        '*.cjs',
        '*.config.js',
        '{server,scripts,bench,e2e,tests,core}/**',
      ],
      env: {node: true},
    },
  ],
};
