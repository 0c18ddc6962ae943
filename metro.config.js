const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this setting, so a cached transform is valid for one value only.
  cacheVersion: `api-url=${process.env.FOILWORTH_API_URL ?? ''}`,
});
