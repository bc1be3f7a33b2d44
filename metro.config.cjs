const path = require('node:path');
const reactNative = require('@react-native/metro-config');
const expo = require('expo/metro-config').getDefaultConfig(__dirname);

// A phone has no use for these, so Metro neither watches them nor lets an import reach them.
const notForPhones = ['bench', 'dist', 'e2e', 'server', 'tmp', 'web'].map(
  folder => {
    const prefix = path.join(__dirname, folder, path.sep);
    return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
  },
);

module.exports = reactNative.mergeConfig(
  reactNative.getDefaultConfig(__dirname),
  expo,
  {
    resolver: {blockList: [expo.resolver.blockList, notForPhones].flat()},
    serializer: {
      // Expo's runtime counts on ReadableStream, which only Expo's own CLI would add.
      getPolyfills: options => [
        ...expo.serializer.getPolyfills(options),
        require.resolve('expo/virtual/streams.js'),
      ],
    },
  },
);
