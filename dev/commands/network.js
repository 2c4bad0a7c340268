const os = require("node:os");
const { InvalidArgumentError } = require("commander");
const getPort = require("get-port");

/** Returns this computer's first IPv4 address on a network, or "localhost" without one. */
function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanAddress?.address ?? "localhost";
}

function parsePort(value) {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new InvalidArgumentError("Expected an integer from 1 to 65535.");
  }
  return port;
}

async function assertPortFree(port, optionName) {
  if ((await getPort({ port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the program that listens on it, or choose another port: ` +
        `npm run dev -- ${optionName} <port>`,
    );
  }
}

module.exports = { assertPortFree, getLanAddress, parsePort };
