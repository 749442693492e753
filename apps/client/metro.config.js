const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default cache is shared by every checkout on a computer, and can hand one the routes of another.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: join(__dirname, '../../node_modules/.cache/metro') }),
];

// Metro reads the shared package without this, but never notices an edit to it.
config.watchFolders.push(join(__dirname, '../../packages/shared'));

module.exports = config;
