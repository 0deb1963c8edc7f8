const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Build settings are compiled into the code, so the cache must depend on them.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_SERVER_URL,
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY,
].join();

module.exports = config;
