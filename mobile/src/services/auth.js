/** @typedef {import("./api-types").components["schemas"]["SessionResponse"]} Session */

/** The request option that tells the server which language to write mail and names in. */
export function buildLanguageOption(language) {
  return { headers: { "Accept-Language": language } };
}

/** @returns {Promise<import("./api-types").components["schemas"]["CodeIssued"]>} */
export async function requestSignInCode(api, email, language) {
  return (await api.post("/auth/codes", { email }, buildLanguageOption(language))).data;
}

/** @returns {Promise<Session>} */
export async function postSession(api, email, code) {
  return (await api.post("/auth/sessions", { email, code })).data;
}

/** @returns {Promise<Session>} */
export async function fetchSession(api) {
  return (await api.get("/auth/sessions/current")).data;
}

export async function revokeSession(api) {
  await api.delete("/auth/sessions/current");
}
