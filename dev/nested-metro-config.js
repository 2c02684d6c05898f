const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

/** For an Expo project inside the repository: production's options, with the repository visible. */
module.exports = function createNestedMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.dirname(__dirname)];
  config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
  return config;
};
