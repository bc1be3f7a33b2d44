module.exports = {
  // React Native's own preset fails on zod's `export * as`.
  // The profile leaves alone what Hermes runs natively; only Expo's own CLI would choose it unasked.
  presets: [
    ['babel-preset-expo', {unstable_transformProfile: 'hermes-stable'}],
  ],
  plugins: [['module-resolver', {alias: require('./aliases.cjs')}]],
  // Jest runs CommonJS, where `import()` must become `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
