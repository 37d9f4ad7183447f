// The entry of `npm run dev`.
import os from "node:os";
import { parseArgs } from "node:util";

import getPort from "get-port";

import { DEMO_LOGINS } from "./demo/logins";
import { prepareDemo } from "./demo/prepareDemo";
import { createCleanupStack } from "./stack/cleanupStack";
import { startPhoneMetro, startPreviewMetro } from "./stack/expo";
import { startGateway } from "./stack/gateway";
import { extractSignInCode } from "./stack/mailbox";
import { findChromiumPath, PrerequisiteError } from "./stack/prerequisites";
import { startStack } from "./stack/startStack";

const PREFERRED_GATEWAY_PORT = 8080;
const PREFERRED_PHONE_METRO_PORT = 8081;

const { values: options } = parseArgs({
  options: {
    lan: { type: "boolean" },
    throwaway: { type: "boolean" },
    "preview-only": { type: "boolean" },
  },
});
const cleanup = createCleanupStack();
let isReady = false;

function getLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new PrerequisiteError("--lan needs an IPv4 network connection.");
  return lanInterface.address;
}

function printMessage(message) {
  if (!isReady) return;
  const code = extractSignInCode(message);
  const recipients = message.to.join(", ");
  console.log(
    code ? `Sign-in code for ${recipients}: ${code}` : `Mail to ${recipients}: ${message.subject}`,
  );
}

function printSummary(addressByLabel) {
  const formatRow = ([label, value]) => `  ${label.padEnd(18)}${value}`;
  const lines = [
    "\nRoundbook is running. Ctrl-C stops it.\n",
    ...Object.entries(addressByLabel).map(formatRow),
    "\nTest logins. Enter an address in the app, and its code is printed here.\n",
    ...DEMO_LOGINS.map(({ role, email }) => formatRow([role, email])),
  ];
  console.log(`${lines.join("\n")}\n`);
}

async function startPreview({ port, stack }) {
  const metroPort = await getPort();
  const metroUrl = `http://localhost:${metroPort}`;
  const metro = startPreviewMetro({ port: metroPort });
  cleanup.add(metro.stop);
  await metro.waitForUrl(`${metroUrl}/status`);

  const host = options.lan ? "0.0.0.0" : "127.0.0.1";
  const gateway = await startGateway({ host, port, stack, preview: { metroUrl } });
  cleanup.add(gateway.stop);
}

async function startPhone(gatewayPort) {
  const hostName = options.lan ? getLanAddress() : "localhost";
  const port = await getPort({ port: PREFERRED_PHONE_METRO_PORT });
  const apiUrl = `http://${hostName}:${gatewayPort}/api`;
  const metro = startPhoneMetro({ port, apiUrl, isLan: options.lan });
  cleanup.add(metro.stop);
  await metro.waitForUrl(`http://localhost:${port}/status`);
  return `http://${hostName}:${port}`;
}

async function startEnvironment() {
  findChromiumPath();
  const port = await getPort({ port: options.throwaway ? undefined : PREFERRED_GATEWAY_PORT });
  const gatewayUrl = `http://localhost:${port}`;
  const stack = await startStack({
    isPersistent: !options.throwaway,
    hasScheduler: !options["preview-only"],
    shouldReload: true,
    publicUrl: `${gatewayUrl}/api`,
    onMessage: printMessage,
  });
  cleanup.add(stack.stop);

  await startPreview({ port, stack });
  const phoneAddresses = options["preview-only"] ? {} : { "Phone (Metro)": await startPhone(port) };
  await prepareDemo(stack);

  isReady = true;
  printSummary({
    "Browser preview": gatewayUrl,
    API: `${gatewayUrl}/api`,
    Mail: `${gatewayUrl}/mail`,
    ...phoneAddresses,
  });
}

let shutdownPromise;

function shutDown(exitCode) {
  shutdownPromise ??= cleanup.runAll().then(() => process.exit(exitCode));
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => shutDown(0));
}

startEnvironment().catch((error) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  shutDown(1);
});
