const { getDefaultConfig } = require('expo/metro-config');

/** What the app's bundle and the preview's have in common. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push('sql');
  // Modules run when they are first used, so launch pays only for Today.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
