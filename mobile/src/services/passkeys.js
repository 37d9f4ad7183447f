/** @typedef {import("./api-types").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PasskeySummary"][]>} */
export async function fetchPasskeys(api) {
  return (await api.get("/passkeys")).data.passkeys;
}

/** @returns {Promise<Schemas["PasskeyOptions"]>} */
export async function requestRegistrationOptions(api) {
  return (await api.post("/passkeys/options")).data;
}

/**
 * @param {Schemas["PasskeyCreate"]} registration
 * @returns {Promise<Schemas["PasskeySummary"]>}
 */
export async function postPasskey(api, registration) {
  return (await api.post("/passkeys", registration)).data;
}

export async function deletePasskey(api, passkeyId) {
  await api.delete(`/passkeys/${passkeyId}`);
}

/** @returns {Promise<Schemas["PasskeyOptions"]>} */
export async function requestAuthenticationOptions(api) {
  return (await api.post("/auth/passkey-options")).data;
}

/**
 * @param {Schemas["PasskeyResponse"]} assertion
 * @returns {Promise<Schemas["SessionResponse"]>}
 */
export async function postPasskeySession(api, assertion) {
  return (await api.post("/auth/passkey-sessions", assertion)).data;
}
