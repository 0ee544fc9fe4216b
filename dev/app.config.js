// The dev server's manifest must name the development build, not the release.
process.env.APP_VARIANT = 'development';
const rootConfig = require('../app.config');

module.exports = {
    // Paths in the root config are relative to the parent directory.
    ...JSON.parse(JSON.stringify(rootConfig).replaceAll('"./', '"../')),
    // Expo resolves this path against the working directory instead of the project root.
    web: { ...rootConfig.web, favicon: require.resolve(`../${rootConfig.web.favicon}`) },
};
