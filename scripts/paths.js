const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const BUILD_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.HOMETIME_BUILD_DIR || "build");
const NATIVE_EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, "native");
const WEB_EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, "web");

module.exports = {
  BUILD_DIRECTORY,
  NATIVE_EXPORT_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  WEB_EXPORT_DIRECTORY,
};
