// Five years of a large site take longer to read than the client's default timeout allows.
const REGISTER_TIMEOUT_MS = 60_000;

/** @returns {Promise<import("./api-types").components["schemas"]["RegisterResponse"]>} */
export async function fetchRegister(api, { siteId, from, to }) {
  const { data } = await api.get(`/sites/${siteId}/register`, {
    params: { from, to },
    timeout: REGISTER_TIMEOUT_MS,
  });
  return data;
}
