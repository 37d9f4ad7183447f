import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import getPort from "get-port";

import { createCleanupStack } from "./cleanupStack";
import { startMailSink } from "./mailSink";
import { ROOT_DIRECTORY } from "./paths";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "./postgres";
import { checkServerPrerequisites, DATABASE_URL, REDIS_URL } from "./prerequisites";
import { deleteRedisKeys } from "./redis";
import { migrateDatabase, startApi, startScheduler, startWorker } from "./serverProcesses";

async function createPersistentStorage() {
  await createDatabaseIfMissing(DATABASE_URL);
  const dataDirectory = path.join(ROOT_DIRECTORY, "dev/.data");
  return { databaseUrl: DATABASE_URL, dataDirectory };
}

async function createThrowawayStorage(cleanup) {
  const databaseName = `roundbook_tmp_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  cleanup.add(() => dropDatabase(databaseUrl));
  cleanup.add(() => deleteRedisKeys(REDIS_URL, databaseName));

  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "roundbook-"));
  cleanup.add(() => fs.rm(dataDirectory, { recursive: true }));
  return { databaseUrl, dataDirectory };
}

async function startServices(options, cleanup) {
  const { isPersistent, hasScheduler, shouldReload, apiProcessCount = 1 } = options;
  const { databaseUrl, dataDirectory } = isPersistent
    ? await createPersistentStorage()
    : await createThrowawayStorage(cleanup);

  const mailSink = await startMailSink({ onMessage: options.onMessage });
  cleanup.add(mailSink.stop);

  const port = await getPort({ host: "127.0.0.1" });
  const apiUrl = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: "Roundbook <roundbook@example.com>",
    SECRET_KEY: "development-only-secret-key-0123456789abcdef",
    MEDIA_ROOT: path.join(dataDirectory, "media"),
    PUBLIC_URL: options.publicUrl ?? apiUrl,
    ...options.environment,
  };
  await fs.mkdir(environment.MEDIA_ROOT, { recursive: true });
  await migrateDatabase(environment);

  const apiOptions = { port, processCount: apiProcessCount, shouldReload };
  let api = startApi(environment, apiOptions);
  cleanup.add(() => api.stop());
  cleanup.add(startWorker(environment).stop);
  if (hasScheduler) cleanup.add(startScheduler(environment, dataDirectory).stop);
  await api.waitForUrl(`${apiUrl}/health`);

  async function restartApi(signal) {
    await api.stop(signal);
    api = startApi(environment, apiOptions);
    await api.waitForUrl(`${apiUrl}/health`);
  }

  return { apiUrl, environment, mailSink, getApiPid: () => api.pid, restartApi };
}

/**
 * Starts the real server (API and worker) with a migrated database and a mail sink.
 * @param {object} [options]
 * @param {boolean} [options.isPersistent] use DATABASE_URL's database instead of a throwaway one
 * @param {boolean} [options.hasScheduler] also start Celery beat
 * @param {boolean} [options.shouldReload] restart the API when its source changes
 * @param {number} [options.apiProcessCount]
 * @param {string} [options.publicUrl] defaults to the API's own address
 * @param {Record<string, string>} [options.environment] overrides the server's settings
 * @param {(message: object) => void} [options.onMessage] called for each mail received
 */
export async function startStack(options = {}) {
  await checkServerPrerequisites();
  const cleanup = createCleanupStack();
  try {
    return { ...(await startServices(options, cleanup)), stop: cleanup.runAll };
  } catch (error) {
    await cleanup.runAll();
    throw error;
  }
}
