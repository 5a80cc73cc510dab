// Expo's live reload calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and dependencies are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
// The browser preview loads Skia from canvaskit.wasm.
config.resolver.assetExts.push('wasm');

module.exports = config;
