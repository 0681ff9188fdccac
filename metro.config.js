const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The server and test output are large and hold nothing that the app imports.
config.resolver.blockList = ['server', 'output'].map(
  (directory) => new RegExp(`^${path.join(__dirname, directory, '/').replace(/\W/g, '\\$&')}`),
);

module.exports = config;
