/* global __dirname */
const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(__dirname));

// A development build already has the icon and the plugins' changes, whose paths are relative to the repository.
module.exports = {
  ...appConfig,
  icon: undefined,
  android: {},
  plugins: [],
  platforms: [...appConfig.platforms, 'web'],
};
