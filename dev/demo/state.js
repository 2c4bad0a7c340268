const fs = require("node:fs");
const path = require("node:path");

/** Holds what `npm run dev` and `npm run simulate` share. Git ignores it. */
const DATA_DIRECTORY = path.resolve(__dirname, "../.data");

function getStatePath(name) {
  return path.join(DATA_DIRECTORY, `${name}.json`);
}

/** Returns null when nothing is stored under `name`. */
function readState(name) {
  const statePath = getStatePath(name);
  return fs.existsSync(statePath) ? JSON.parse(fs.readFileSync(statePath, "utf8")) : null;
}

function writeState(name, value) {
  fs.writeFileSync(getStatePath(name), JSON.stringify(value, null, 2), { mode: 0o600 });
}

const tokenFile = {
  get: (phone) => readState("tokens")?.[phone],
  set: (phone, token) => writeState("tokens", { ...readState("tokens"), [phone]: token }),
};

module.exports = { DATA_DIRECTORY, readState, tokenFile, writeState };
