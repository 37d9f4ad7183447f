import { buildLanguageOption } from "./auth";

/**
 * @param {import("./api-types").components["schemas"]["OrganisationCreate"]} fields
 * @returns {Promise<import("./auth").Session>}
 */
export async function postOrganisation(api, fields, language) {
  return (await api.post("/organisations", fields, buildLanguageOption(language))).data;
}

/** @returns {Promise<import("./api-types").components["schemas"]["RegionalOptions"]>} */
export async function fetchRegionalOptions(api, language) {
  return (await api.get("/regional-options", buildLanguageOption(language))).data;
}
