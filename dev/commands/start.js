const path = require("node:path");
const { program } = require("commander");
const { runExpo } = require("../../scripts/runExpo");
const { runMain } = require("../../scripts/runMain");
const { connectBackend } = require("../backend/connectBackend");
const { DATABASE_URL, assertServicesReachable } = require("../backend/services");
const { startBackend } = require("../backend/startBackend");
const { connectDemo } = require("../demo/connectDemo");
const { seedDemo } = require("../demo/seedDemo");
const { DATA_DIRECTORY, tokenFile, writeState } = require("../demo/state");
const { formatSummary } = require("./formatSummary");
const { assertPortFree, getLanAddress, parsePort } = require("./network");

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** The listeners stay registered, because npm forwards the terminal's signal a second time. */
function waitForStopSignal() {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}

async function rejectOnServerExit({ exitPromise, logPath }) {
  const exitCode = await exitPromise;
  if (exitCode !== 0) throw new Error(`The server exited unexpectedly. Its log is ${logPath}`);
}

async function startDevelopment({ host, apiPort, expoPort }) {
  await assertServicesReachable();
  await assertPortFree(apiPort, "--api-port");
  await assertPortFree(expoPort, "--expo-port");

  const apiUrl = `http://${host}:${apiPort}`;
  const previewUrl = `http://localhost:${expoPort}`;
  const expoGoUrl = `exp://${host}:${expoPort}`;
  const isLoopbackOnly = host === "localhost";
  const stopSignal = waitForStopSignal();

  console.log("Building and starting the server...");
  const backend = await startBackend({
    databaseUrl: DATABASE_URL,
    dataDirectory: DATA_DIRECTORY,
    port: apiPort,
    environment: {
      HTTP_ADDR: isLoopbackOnly ? `127.0.0.1:${apiPort}` : `:${apiPort}`,
      PUBLIC_URL: apiUrl,
      CORS_ORIGINS: ["localhost", "127.0.0.1", host]
        .map((name) => `http://${name}:${expoPort}`)
        .join(),
    },
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
  });

  let expoProcess;
  try {
    writeState("addresses", { ...backend.addresses, previewUrl });
    await seedDemo(connectDemo(connectBackend(backend.addresses), tokenFile));
    const logPath = path.relative(".", backend.logPath);
    console.log(await formatSummary({ apiUrl, previewUrl, expoGoUrl, logPath }));

    const hostFlag = isLoopbackOnly ? "--localhost" : "--lan";
    expoProcess = runExpo(["start", "dev", "--go", hostFlag, `--port=${expoPort}`], {
      HOMETIME_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    });
    await Promise.race([stopSignal, expoProcess, rejectOnServerExit(backend)]);
  } finally {
    expoProcess?.kill();
    await Promise.allSettled([expoProcess, backend.stop()]);
  }
}

program
  .name("npm run dev --")
  .description("Runs the server, an SMS sink and Expo, with demo schools.")
  .option("--host <address>", "the address at which a phone reaches this computer", getLanAddress())
  .option("--api-port <port>", "the server's port", parsePort, 8080)
  .option("--expo-port <port>", "the port of Expo and the browser preview", parsePort, 8081)
  .action(startDevelopment);

runMain(() => program.parseAsync());
