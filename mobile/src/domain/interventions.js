import { isOfficeRole } from "./roles";

const UNFINISHED_STATUSES = ["open", "in_progress", "awaiting_signature"];
export const MAX_NOTES_LENGTH = 20_000;

export function isUnfinished(intervention) {
  return UNFINISHED_STATUSES.includes(intervention.status);
}

/**
 * Whether `user` may work on `intervention`, whatever its status.
 * `round` is the round of its stop, or null outside a round.
 */
export function hasInterventionAccess(user, intervention, round) {
  if (user.role !== "technician") return isOfficeRole(user.role);
  return (
    intervention.creator_ids.includes(user.id) || Boolean(round?.technician_ids.includes(user.id))
  );
}

export function canEditIntervention(user, intervention, round) {
  return isUnfinished(intervention) && hasInterventionAccess(user, intervention, round);
}
