const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const repositoryDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

// The dev entry points import the app from the parent directory, whose generated files change while Metro runs.
config.watchFolders = [repositoryDirectory];
config.resolver.blockList = [
  config.resolver.blockList,
  /(?<!node_modules.*)[\\/](\.cache|\.dev-data|\.git|dist|screenshots-output)[\\/]/,
].flat();

module.exports = config;
