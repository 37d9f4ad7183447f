import { postInvitation, postRevocation } from "../services/invitations";

/** `values` holds the changed ones of `name`, `language` and `is_digest_enabled`. */
export function updateProfile(store, values) {
  return store.enqueueUpdate("users", store.userId, values);
}

export function changeMemberRole(store, member, role) {
  return store.enqueueUpdate("users", member.id, { role });
}

export function setMemberActive(store, member, active) {
  return store.enqueueUpdate("users", member.id, { active });
}

/** Needs a connection. Inviting an address again resends its pending invitation. */
export async function sendInvitation(store, { email, name, role }) {
  const invitation = { email: email.trim(), name: name.trim(), role };
  await store.applyChanges((await postInvitation(store.api, invitation)).changes);
}

/** Needs a connection. */
export async function revokeInvitation(store, invitation) {
  await store.applyChanges((await postRevocation(store.api, invitation.id)).changes);
}
