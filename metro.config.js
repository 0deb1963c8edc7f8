const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Build settings are compiled into the code, so the cache must depend on them.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_SERVER_URL,
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY,
].join();

// The server's photos and the build output are no source files.
const root = path.join(__dirname, path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  new RegExp(`^${root}(data|dist)[\\\\/]`),
];

module.exports = config;
