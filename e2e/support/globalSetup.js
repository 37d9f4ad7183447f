import path from "node:path";

import getPort from "get-port";

import { exportPreview } from "../../dev/stack/expo";
import { startGateway } from "../../dev/stack/gateway";
import { ROOT_DIRECTORY } from "../../dev/stack/paths";
import { startStack } from "../../dev/stack/startStack";

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

/** Starts one stack for the whole run, unless E2E_BASE_URL names a running one. */
export default async function startSharedStack() {
  if (process.env.E2E_BASE_URL) return undefined;

  await exportPreview(EXPORT_DIRECTORY);
  const port = await getPort();
  const gatewayUrl = `http://localhost:${port}`;
  const stack = await startStack({ publicUrl: `${gatewayUrl}/api` });
  const preview = { exportDirectory: EXPORT_DIRECTORY };
  const gateway = await startGateway({ port, stack, preview });
  process.env.E2E_BASE_URL = gatewayUrl;

  return async function stopSharedStack() {
    await gateway.stop();
    await stack.stop();
  };
}
