const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /[/\\](\.dev-data|\.venv|\.mypy_cache|__pycache__|test-results)([/\\]|$)/,
].flat();

module.exports = config;
