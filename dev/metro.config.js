const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'examples', 'node_modules'].map((directoryName) =>
  path.join(__dirname, '..', directoryName),
);

module.exports = config;
