const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches modules with these values inlined, and its cache key omits them. Without this, a
// build for one Firebase project can ship the settings of the project that was built before it.
const publicSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion += JSON.stringify(publicSettings.sort());

module.exports = config;
