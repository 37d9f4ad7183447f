// These run without a store, so each takes the session controller instead.
import { postSession, requestSignInCode, revokeSession } from "../services/auth";
import { postAcceptance, postDecline } from "../services/invitations";
import { postOrganisation } from "../services/organisations";

/** Resolves with the seconds until the next code, also if the address has just been sent one. */
export async function ensureCodeIsSent({ api }, email, language) {
  try {
    return (await requestSignInCode(api, email, language)).retry_after_seconds;
  } catch (error) {
    if (error.code !== "sign_in_code_requested_too_soon") throw error;
    return error.details.retry_after_seconds;
  }
}

export async function signInWithCode({ api, startSession }, email, code) {
  await startSession(await postSession(api, email, code));
}

export async function createOrganisation({ api, startSession }, fields, language) {
  await startSession(await postOrganisation(api, fields, language));
}

export async function acceptInvitation({ api, startSession }, invitation, language) {
  await startSession(await postAcceptance(api, invitation.id, language));
}

export function declineInvitation({ api }, invitation) {
  return postDecline(api, invitation.id);
}

/** Offline, the token cannot be revoked; it is forgotten and left to expire. */
export async function endSession({ api, signOut }) {
  await Promise.allSettled([revokeSession(api)]);
  await signOut();
}
