// Compiles for Jest. Babel is slow, so it reads only `src`, with the phone's own settings,
// and the few files of React Native that nothing else can. Sucrase takes `core` and the rest.
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {join, sep} = require('node:path');
const babel = require('babel-jest').default.createTransformer();
const removeFlowTypes = require('flow-remove-types');
const sucrase = require('sucrase');

const settings = [
  __filename,
  require.resolve('../../aliases.cjs'),
  require.resolve('../../babel.config.cjs'),
  require.resolve('../../package-lock.json'),
].reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha1'));

const SOURCE = join(__dirname, '..', sep);

// Flow's own declarations and private fields, which would be lost with the types.
const MORE_THAN_TYPES =
  /^(export )?(default )?(component|hook|enum) |^ +#\w+:/m;

const needsBabel = (source, path) =>
  path.startsWith(SOURCE) ||
  (source.includes('@flow') && MORE_THAN_TYPES.test(source));

// Sucrase knows only the older half of Flow. This touches only files marked `@flow`.
const withoutFlow = source =>
  removeFlowTypes(source, {ignoreUninitializedFields: true}).toString();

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
    needsBabel(source, path)
      ? babel.process(source, path, options)
      : bySucrase(withoutFlow(source), path),
};
