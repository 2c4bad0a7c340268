const path = require("node:path");
const execa = require("execa");
const { BUILD_DIRECTORY, SERVER_DIRECTORY } = require("../../scripts/paths");

const SERVER_BINARY = path.join(BUILD_DIRECTORY, "hometime");

async function buildServer() {
  await execa("go", ["build", "-buildvcs=false", "-o", SERVER_BINARY, "./cmd/hometime"], {
    cwd: SERVER_DIRECTORY,
  });
}

/** Runs `hometime <args>` with only `environment`, so that no credential of the shell reaches it. */
function runServerCommand(args, environment, options) {
  return execa(SERVER_BINARY, args, { env: environment, extendEnv: false, ...options });
}

module.exports = { buildServer, runServerCommand };
