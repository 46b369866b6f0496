const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app bundles the server's questions.json, which is outside the npm workspaces.
config.watchFolders.push(path.resolve(__dirname, '../backend/understory/content'));

module.exports = config;
