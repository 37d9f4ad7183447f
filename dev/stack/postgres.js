import { Client, escapeIdentifier } from "pg";

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runQuery(databaseUrl, statement, parameters) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

/** Runs one statement in the `postgres` database of the server that databaseUrl names. */
export function runAdminQuery(databaseUrl, statement, parameters) {
  return runQuery(replaceDatabaseName(databaseUrl, "postgres"), statement, parameters);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    "SELECT 1 FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseUrl) {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
