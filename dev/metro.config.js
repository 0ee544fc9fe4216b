const path = require('node:path');

const config = require('../scripts/metroConfig')(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
