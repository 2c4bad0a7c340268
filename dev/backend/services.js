const { createClient } = require("@redis/client");
const { queryMaintenanceDatabase } = require("./database");

const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://localhost:5432/hometime_dev?sslmode=disable";
const REDIS_URL = process.env.REDIS_URL || "redis://localhost:6379/0";

/** Passes a connected Redis client to `callback`, and closes it afterwards. */
async function runWithRedis(callback) {
  const client = createClient({ url: REDIS_URL, socket: { reconnectStrategy: false } });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    client.destroy();
  }
}

function createConnectionError(serviceName, exampleSetting, cause) {
  // The AggregateError for a host with several addresses has a code but no message.
  return new Error(
    `Cannot connect to ${serviceName}: ${cause.message || cause.code}\n` +
      `Start ${serviceName}, or set its address: ${exampleSetting}`,
    { cause },
  );
}

async function assertServicesReachable() {
  await queryMaintenanceDatabase(DATABASE_URL, "SELECT 1").catch((error) => {
    const exampleSetting = "DATABASE_URL=postgres://user:password@host:5432/hometime_dev";
    throw createConnectionError("PostgreSQL", exampleSetting, error);
  });
  await runWithRedis((client) => client.ping()).catch((error) => {
    throw createConnectionError("Redis", "REDIS_URL=redis://host:6379/0", error);
  });
}

module.exports = { DATABASE_URL, REDIS_URL, assertServicesReachable, runWithRedis };
