import { randomInt } from "node:crypto";

import axios from "axios";

/** Returns a loopback address for X-Forwarded-For, so that the caller has its own rate limits. */
export function createClientAddress() {
  return `127.${randomInt(1, 256)}.${randomInt(256)}.${randomInt(1, 255)}`;
}

/** Returns an axios client whose errors name the request and carry the response body. */
export function createApiClient({ apiUrl, token }) {
  const headers = { "X-Forwarded-For": createClientAddress() };
  if (token) headers.Authorization = `Bearer ${token}`;
  const client = axios.create({ baseURL: apiUrl, headers });

  client.interceptors.response.use(undefined, ({ config, response, message }) => {
    const reason = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
    const error = new Error(`${config.method.toUpperCase()} ${config.url} failed: ${reason}`);
    throw Object.assign(error, { status: response?.status, body: response?.data });
  });
  return client;
}
