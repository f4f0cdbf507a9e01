const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

// Inlined into the bundle. Without it, loading any Expo module swaps the global fetch in mid-session.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '../domain')];

module.exports = config;
