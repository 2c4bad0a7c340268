const execa = require("execa");
const { ROOT_DIRECTORY } = require("./paths");

// With these the CLI needs no Expo account, sends no telemetry and installs no debugger app.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs `expo <args>` in the repository root, attached to the terminal. */
function runExpo(args, environment) {
  return execa("expo", args, {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    preferLocal: true,
    stdio: "inherit",
  });
}

module.exports = { runExpo };
