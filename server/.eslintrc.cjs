// A folder imports only from the rows below its own. A folder that is not listed may import none.
const ROWS = [
  ['auth', 'backup', 'deletion', 'sync'],
  ['team'],
  ['accounts', 'customerPage', 'export'],
  ['geo', 'http', 'printing'],
  ['photos'],
  ['mail', 'records'],
  ['database', 'storage'],
];

// These start the server. The other files beside them import no folder, and any file may use them.
const ENTRY_FILES = ['app.js', 'bin.js', 'routes.js', 'serve.js'];
const TESTS = ['**/*.test.js', '**/testing/**'];

// A rule's options replace the root's, so its ban on importing the app is carried over.
const {patterns: rootBans} = require('../.eslintrc.cjs').overrides.find(
  ({files}) => files.includes('server/**'),
).rules['no-restricted-imports'][1];

const forbid = (prefix, folders) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        ...rootBans,
        {
          group: [...folders.map(name => `${name}/*`), ...ENTRY_FILES].map(
            path => prefix + path,
          ),
          message: 'Import only from a lower row; see server/.eslintrc.cjs.',
        },
      ],
    },
  ],
});

module.exports = {
  overrides: [
    {
      files: ['./*.js'],
      excludedFiles: [...ENTRY_FILES, ...TESTS],
      rules: forbid('./', ROWS.flat()),
    },
    {files: ['*/**'], excludedFiles: TESTS, rules: forbid('../', ROWS.flat())},
    ...ROWS.map((row, at) => ({
      files: row.map(name => `${name}/**`),
      excludedFiles: TESTS,
      rules: forbid('../', ROWS.slice(0, at + 1).flat()),
    })),
  ],
};
