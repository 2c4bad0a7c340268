const os = require("node:os");
const pg = require("pg");

const CONNECTION_TIMEOUT_MS = 10_000;

// The server's driver defaults to the operating system's user; pg reads $USER, which can be unset.
pg.defaults.user = os.userInfo().username;

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement in the "postgres" database of the server that `databaseUrl` names. */
async function queryMaintenanceDatabase(databaseUrl, sql, parameters) {
  return queryDatabase(replaceDatabaseName(databaseUrl, "postgres"), sql, parameters);
}

async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(
    databaseUrl,
    "SELECT 1 FROM pg_database WHERE datname = $1",
    [name],
  );
  if (rows.length === 0) {
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

module.exports = {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  queryDatabase,
  queryMaintenanceDatabase,
  replaceDatabaseName,
};
