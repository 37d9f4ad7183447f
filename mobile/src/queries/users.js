import keyBy from "lodash/keyBy";

import { useSession } from "../context/sessionStore";
import { useStoreQuery } from "./storeQuery";

const NO_USERS = {};

/** Returns the signed-in user's row, kept current by sync. */
export function useCurrentUser() {
  return useSession((session) => session.user);
}

/** Returns the organisation's row, kept current by sync. */
export function useOrganisation() {
  return useSession((session) => session.organisation);
}

/** Returns every member by id, deactivated ones included; empty while loading. */
export function useUsersById() {
  const { data } = useStoreQuery({
    key: ["usersById"],
    tables: ["users"],
    read: async (store) => keyBy(await store.queryRows("SELECT data FROM users"), "id"),
  });
  return data ?? NO_USERS;
}
