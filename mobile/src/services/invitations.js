import { buildLanguageOption } from "./auth";
import { requestChanges } from "./changes";

/** @param {import("./api-types").components["schemas"]["InvitationCreate"]} invitation */
export function postInvitation(api, invitation) {
  return requestChanges(api, { method: "post", url: "/invitations", data: invitation });
}

export function postRevocation(api, invitationId) {
  return requestChanges(api, { method: "post", url: `/invitations/${invitationId}/revoke` });
}

/** @returns {Promise<import("./auth").Session>} */
export async function postAcceptance(api, invitationId, language) {
  const url = `/invitations/${invitationId}/accept`;
  return (await api.post(url, undefined, buildLanguageOption(language))).data;
}

/** @returns {Promise<import("./auth").Session>} */
export async function postDecline(api, invitationId) {
  return (await api.post(`/invitations/${invitationId}/decline`)).data;
}
