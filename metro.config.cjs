const { realpathSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro reads only watched folders, and node_modules may be a link to another disk.
  watchFolders: [realpathSync(path.join(__dirname, 'node_modules'))],
  server: {
    // Expo's loader for split bundles throws outside Expo's own dev server, so serve one bundle.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
