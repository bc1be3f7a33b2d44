// Compiles for Jest. Babel is slow, so it reads only `src`, with the phone's own settings,
// and React Native, whose Flow nothing else can read. Sucrase takes `core` and the other libraries.
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {join, sep} = require('node:path');
const babel = require('babel-jest').default.createTransformer();
const sucrase = require('sucrase');

const settings = [
  __filename,
  require.resolve('../../aliases.cjs'),
  require.resolve('../../babel.config.cjs'),
  require.resolve('../../package-lock.json'),
].reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha1'));

const SOURCE = join(__dirname, '..', sep);

const SYNTAX = {
  js: ['flow', 'jsx'],
  ts: ['typescript'],
  tsx: ['typescript', 'jsx'],
};

const bySucrase = (source, filePath) =>
  sucrase.transform(source, {
    transforms: [...SYNTAX[filePath.split('.').pop()], 'imports', 'jest'],
    jsxRuntime: 'automatic',
    production: true,
    disableESTransforms: true,
    filePath,
  });

module.exports = {
  // Jest's own key holds the platform, which changes nothing here.
  getCacheKey: (source, path, {instrument}) =>
    settings.copy().update([instrument, path, source].join('\0')).digest('hex'),
  process: (source, path, options) =>
    path.startsWith(SOURCE) || source.includes('@flow')
      ? babel.process(source, path, options)
      : bySucrase(source, path),
};
