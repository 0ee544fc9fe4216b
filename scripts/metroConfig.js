const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the release root and the dev root. */
module.exports = (projectRoot) => {
    const config = getDefaultConfig(projectRoot);
    config.resolver.assetExts.push('wasm', 'pack');
    // A module runs when it is first used, so start-up pays only for Today.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return config;
};
