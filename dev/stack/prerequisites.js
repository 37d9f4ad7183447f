import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import which from "which";

import { VIRTUALENV_BIN_DIRECTORY } from "./paths";
import { runAdminQuery } from "./postgres";
import { connectRedis } from "./redis";

export const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgresql://${os.userInfo().username}@127.0.0.1:5432/roundbook_dev`;
export const REDIS_URL = process.env.REDIS_URL ?? "redis://127.0.0.1:6379";

/** A missing program or service. Its message tells the developer what to do. */
export class PrerequisiteError extends Error {}

async function checkService({ serviceName, variableName, url }, connect) {
  try {
    await connect(url);
  } catch (error) {
    throw new PrerequisiteError(
      `Cannot connect to ${serviceName} at ${new URL(url).host} (${error.message || error.code}). ` +
        `Start it, or set ${variableName} to its address.`,
    );
  }
}

export async function checkServerPrerequisites() {
  if (!fs.existsSync(path.join(VIRTUALENV_BIN_DIRECTORY, "uvicorn"))) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run: poetry -C backend install",
    );
  }
  await checkService(
    { serviceName: "PostgreSQL", variableName: "DATABASE_URL", url: DATABASE_URL },
    (url) => runAdminQuery(url, "SELECT 1"),
  );
  await checkService(
    { serviceName: "Redis", variableName: "REDIS_URL", url: REDIS_URL },
    async (url) => (await connectRedis(url)).close(),
  );
}

export function findChromiumPath() {
  const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (!chromiumPath) {
    throw new PrerequisiteError("Cannot find chromium on PATH. Install it, or set CHROMIUM_PATH.");
  }
  return chromiumPath;
}
