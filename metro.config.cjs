const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A phone has no use for these, so Metro neither watches them nor lets an import reach them.
const notForPhones = ['bench', 'dist', 'e2e', 'server', 'tmp', 'web'].map(
  folder => {
    const prefix = path.join(__dirname, folder, path.sep);
    return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
  },
);
config.resolver.blockList = [config.resolver.blockList, notForPhones].flat();

module.exports = config;
