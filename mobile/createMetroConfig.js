const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, except that a module is evaluated on first use and not at start-up. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
