const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = appConfig.resolver.blockList;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
