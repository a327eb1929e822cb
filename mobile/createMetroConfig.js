const { getDefaultConfig } = require('expo/metro-config');

/**
 * Expo's defaults with React Native's default transform options: a module is evaluated on first use
 * and not at start-up, and an export is a plain property and not a getter, which is less bytecode.
 */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
};
