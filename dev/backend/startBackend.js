const { randomBytes } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const readline = require("node:readline");
const { createDatabaseIfMissing } = require("./database");
const { LOOPBACK_ADDRESS } = require("./listen");
const { buildServer, runServerCommand } = require("./serverBinary");
const { REDIS_URL } = require("./services");
const { startSmsSink } = require("./smsSink");

/** The secret is stored so that sessions outlive a restart. */
function loadJwtSecret(dataDirectory) {
  const secretPath = path.join(dataDirectory, "jwt-secret");
  if (!fs.existsSync(secretPath)) {
    fs.writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, "utf8");
}

/** Starts `hometime serve`, writes its log to `logPath`, and resolves once it listens. */
async function startServer(environment, logPath) {
  const serverProcess = runServerCommand(["serve"], environment, { buffer: false, reject: false });
  const exitPromise = serverProcess.then(({ exitCode }) => exitCode);
  fs.writeFileSync(logPath, "");

  await new Promise((resolve, reject) => {
    readline
      .createInterface({ input: serverProcess.stderr })
      .on("line", (line) => {
        fs.appendFileSync(logPath, `${line}\n`);
        if (line.includes('"level":"ERROR"')) console.error(`Server: ${line}`);
        if (line.includes('"msg":"listening"')) resolve();
      })
      .on("close", () => {
        reject(new Error(`The server exited during startup:\n${fs.readFileSync(logPath, "utf8")}`));
      });
  });

  async function stop() {
    serverProcess.kill("SIGTERM");
    await exitPromise;
  }
  return { exitPromise, stop };
}

/**
 * Builds and starts the production server with an SMS sink, creating its database if necessary.
 * `environment` adds or overrides server variables. Pass `addresses` to `connectBackend`.
 */
async function startBackend({ databaseUrl, dataDirectory, port, environment, onSms }) {
  await buildServer();
  await createDatabaseIfMissing(databaseUrl);
  fs.mkdirSync(dataDirectory, { recursive: true });

  const apiUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const logPath = path.join(dataDirectory, "server.log");
  const smsSink = await startSmsSink(onSms);
  const serverEnvironment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    JWT_SECRET: loadJwtSecret(dataDirectory),
    SELFIE_DIR: path.join(dataDirectory, "selfies"),
    HTTP_ADDR: `${LOOPBACK_ADDRESS}:${port}`,
    PUBLIC_URL: apiUrl,
    ...smsSink.serverEnvironment,
    ...environment,
  };
  const server = await startServer(serverEnvironment, logPath).catch(async (error) => {
    await smsSink.stop();
    throw error;
  });

  async function stop() {
    await server.stop();
    await smsSink.stop();
  }
  const addresses = { apiUrl, databaseUrl, smsSinkUrl: smsSink.url };
  return { addresses, logPath, exitPromise: server.exitPromise, stop };
}

module.exports = { startBackend };
