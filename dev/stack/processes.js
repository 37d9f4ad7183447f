import { spawn } from "node:child_process";
import { once } from "node:events";
import readline from "node:readline";

import waitFor from "p-wait-for";

const STOP_TIMEOUT_MS = 10_000;
const STARTUP_TIMEOUT_MS = 180_000;

/**
 * Starts a child process whose output lines are printed with the prefix [name].
 * @returns {{ pid: number, exited: Promise<number | null>, waitForUrl: Function, stop: Function }}
 */
export function startProcess({ name, command, args, cwd, env }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "exit").then(([exitCode]) => exitCode);
  for (const input of [child.stdout, child.stderr]) {
    readline.createInterface({ input }).on("line", (line) => {
      if (line.trim()) process.stderr.write(`[${name}] ${line}\n`);
    });
  }

  async function isUrlAnswering(url) {
    if (child.exitCode !== null) {
      throw new Error(`Process ${name} exited with code ${child.exitCode} before ${url} answered`);
    }
    const response = await fetch(url).catch(() => null);
    return response?.ok ?? false;
  }

  function waitForUrl(url) {
    return waitFor(() => isUrlAnswering(url), { interval: 200, timeout: STARTUP_TIMEOUT_MS });
  }

  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  return { pid: child.pid, exited, waitForUrl, stop };
}

/** Runs a child process to completion and rejects unless its exit code is 0. */
export async function runProcess(options) {
  const exitCode = await startProcess(options).exited;
  if (exitCode !== 0) throw new Error(`Process ${options.name} exited with code ${exitCode}`);
}
