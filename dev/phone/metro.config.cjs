// `npm run dev:phone`: Metro with dev/phone/index.tsx as the entry point.

const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../packages/mobile/metro.config');

module.exports = mergeConfig(appConfig, {
  watchFolders: [...appConfig.watchFolders, path.resolve(__dirname, '..')],
  server: {
    unstable_serverRoot: path.resolve(__dirname, '../..'),
    // A debug build always requests the entry point named `index`.
    rewriteRequestUrl: url =>
      url.replace(/^((?:https?:\/\/[^/]+)?)\/index\./, '$1/dev/phone/index.'),
  },
});
