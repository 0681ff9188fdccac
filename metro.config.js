const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The server and test output are large and hold nothing that the app imports.
config.resolver.blockList = ['server', 'output'].map(
  (directory) => new RegExp(`^${path.join(__dirname, directory, '/').replace(/\W/g, '\\$&')}`),
);
// Inline requires evaluate a file on first use, so importing a module's index.ts does not load all of its exports.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
