import path from "node:path";

import { BACKEND_DIRECTORY, VIRTUALENV_BIN_DIRECTORY } from "./paths";
import { runProcess, startProcess } from "./processes";

function buildProcessOptions(name, [program, ...args], environment) {
  const command = path.join(VIRTUALENV_BIN_DIRECTORY, program);
  return { name, command, args, cwd: BACKEND_DIRECTORY, env: environment };
}

export function migrateDatabase(environment) {
  const commandLine = ["flask", "--app", "roundbook", "db", "upgrade"];
  return runProcess(buildProcessOptions("migrate", commandLine, environment));
}

export function startApi(environment, { port, processCount, shouldReload }) {
  const commandLine = [
    ...["uvicorn", "roundbook.asgi:app", "--port", String(port), "--log-level", "warning"],
    ...["--timeout-graceful-shutdown", "2", "--ws-per-message-deflate", "false"],
    ...(shouldReload ? ["--reload", "--reload-dir", "src"] : ["--workers", String(processCount)]),
  ];
  return startProcess(buildProcessOptions("api", commandLine, environment));
}

const CELERY_COMMAND_LINE = ["celery", "--quiet", "--app", "roundbook.worker"];

export function startWorker(environment) {
  const commandLine = [
    ...[...CELERY_COMMAND_LINE, "worker", "--pool", "threads", "--concurrency", "2"],
    ...["--without-gossip", "--without-mingle", "--without-heartbeat"],
  ];
  return startProcess(buildProcessOptions("worker", commandLine, environment));
}

export function startScheduler(environment, dataDirectory) {
  const schedulePath = path.join(dataDirectory, "celerybeat-schedule");
  const commandLine = [...CELERY_COMMAND_LINE, "beat", "--schedule", schedulePath];
  return startProcess(buildProcessOptions("scheduler", commandLine, environment));
}
