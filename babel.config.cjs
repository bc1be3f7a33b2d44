module.exports = {
  // React Native's own preset fails on zod's `export * as`.
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', {alias: require('./aliases.cjs')}]],
  // Jest runs CommonJS, where `import()` must become `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
