const config = require('../metro.base')(__dirname);

config.watchFolders = [require('node:path').dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;
