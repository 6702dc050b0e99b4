const { env } = require('node:process');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this setting, so a cached transform is valid for one value only.
  cacheVersion: env.TILLBOOK_API_URL ?? 'default',
  resolver: { blockList: [/[/\\]server[/\\]\.venv[/\\]/] },
});
