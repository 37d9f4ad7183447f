import uniqBy from "lodash/uniqBy";

import { usePresence } from "../queries/syncState";
import { useCurrentUser, useUsersById } from "../queries/users";

/**
 * Announces where the user is, and lists the other members in the intervention.
 * @returns {{ userId: string, name: string, inspectionId: ?string }[]}
 */
export function useCollaborators(interventionId, inspectionId) {
  const members = usePresence(interventionId, inspectionId);
  const usersById = useUsersById();
  const currentUser = useCurrentUser();
  return uniqBy(members, "user_id")
    .filter((member) => member.user_id !== currentUser.id && usersById[member.user_id])
    .map((member) => ({
      userId: member.user_id,
      name: usersById[member.user_id].name,
      inspectionId: member.inspection_id,
    }));
}
