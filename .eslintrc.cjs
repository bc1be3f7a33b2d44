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

const looseText = {
  selector:
    'JSXElement:not([openingElement.name.name=/(Words|Text)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=/./])',
  message: 'A phone cannot draw text, even a space, that is outside <Words>.',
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
      excludedFiles: ['**/*.test.js', '**/testing/**'],
      rules: forbid(app, server, platform),
    },
    {files: ['server/**'], rules: forbid(app)},
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        ...forbid(server, deviceServices, iconBarrel),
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
    {files: ['src/native/**'], rules: forbid(server, iconBarrel)},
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
