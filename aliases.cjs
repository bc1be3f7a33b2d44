// The app's import aliases, shared by Babel (Metro, Jest) and Vite.
const path = require('node:path');

const folders = [
  'assets',
  'components',
  'config',
  'context',
  'hooks',
  'native',
  'patches',
  'providers',
  'redux',
  'routes',
  'screens',
  'services',
  'theme',
  'utils',
];

module.exports = {
  '~core': path.join(__dirname, 'core'),
  ...Object.fromEntries(
    folders.map(name => [`~${name}`, path.join(__dirname, 'src', name)]),
  ),
};
