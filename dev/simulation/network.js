// What can happen to one HTTP request. Each function is `(config, send) => response`.
import { AxiosError } from "axios";

export function createNetworkError(config) {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

async function loseRequest(config) {
  throw createNetworkError(config);
}

async function loseResponse(config, send) {
  await Promise.allSettled([send(config)]);
  throw createNetworkError(config);
}

/** The server receives both copies concurrently. */
async function duplicateRequest(config, send) {
  const [, response] = await Promise.allSettled([send(config), send(config)]);
  if (response.status === "rejected") throw response.reason;
  return response.value;
}

function createHtmlReply(status) {
  return async (config) => {
    const response = { status, config, headers: {}, data: "<html>Guest Wi-Fi</html>" };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}

export const NETWORK_OUTCOMES = [
  { name: null, weight: 72, transmit: (config, send) => send(config) },
  { name: "lostRequest", weight: 5, transmit: loseRequest },
  { name: "lostResponse", weight: 11, transmit: loseResponse },
  { name: "duplicateRequest", weight: 6, transmit: duplicateRequest },
  { name: "captivePortal", weight: 4, transmit: createHtmlReply(200) },
  { name: "proxyNotFound", weight: 1, transmit: createHtmlReply(404) },
  { name: "badGateway", weight: 1, transmit: createHtmlReply(502) },
];
