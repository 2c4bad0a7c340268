const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, "..")],
  // A web bundle inlines the app config, so a cached module would keep an outdated API address.
  cacheVersion: process.env.HOMETIME_API_URL ?? "",
};
