const { randomBytes } = require("node:crypto");
const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");
const getPort = require("get-port");
const { dropDatabase, queryDatabase, replaceDatabaseName } = require("./database");
const { LOOPBACK_ADDRESS } = require("./listen");
const { DATABASE_URL, assertServicesReachable, runWithRedis } = require("./services");
const { startBackend } = require("./startBackend");

const MAX_DATABASE_CONNECTIONS = 6;
const QUEUE_SET_KEY = "asynq:queues";

/** The server names its asynq queues after its database. */
async function deleteQueues(redisClient, databaseName) {
  const filter = { MATCH: `*${databaseName}*`, COUNT: 1000 };
  for await (const keys of redisClient.scanIterator(filter)) {
    await Promise.all(keys.map((key) => redisClient.del(key)));
  }
  for await (const queueNames of redisClient.sScanIterator(QUEUE_SET_KEY, filter)) {
    await Promise.all(queueNames.map((queueName) => redisClient.sRem(QUEUE_SET_KEY, queueName)));
  }
}

/**
 * Starts a backend on a new database and a free port, and publishes its addresses in
 * HOMETIME_TEST_BACKEND for `connectTestBackend`. The returned function removes all of it.
 */
async function startTestBackend(environment) {
  await assertServicesReachable();
  const databaseName = `hometime_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = new URL(replaceDatabaseName(DATABASE_URL, databaseName));
  databaseUrl.searchParams.set("pool_max_conns", MAX_DATABASE_CONNECTIONS);
  const dataDirectory = path.join(os.tmpdir(), databaseName);

  async function deleteData() {
    await dropDatabase(databaseUrl.href);
    await runWithRedis((redisClient) => deleteQueues(redisClient, databaseName));
    await fs.rm(dataDirectory, { recursive: true, force: true });
  }

  const backend = await startBackend({
    databaseUrl: databaseUrl.href,
    dataDirectory,
    port: await getPort({ host: LOOPBACK_ADDRESS }),
    // Every test signs in from the same address.
    environment: { AUTH_CODES_PER_IP_PER_HOUR: "100000", ...environment },
  }).catch(async (error) => {
    await deleteData();
    throw error;
  });
  await queryDatabase(
    databaseUrl.href,
    "CREATE SEQUENCE test_phone_suffix START 200 MAXVALUE 9999",
  );
  process.env.HOMETIME_TEST_BACKEND = JSON.stringify(backend.addresses);

  return async function stopTestBackend() {
    await backend.stop();
    await deleteData();
  };
}

module.exports = { startTestBackend };
