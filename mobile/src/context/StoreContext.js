import { createContext, useContext } from "react";

import { useSession } from "./sessionStore";

export const SessionControllerContext = createContext(null);

/** @returns {ReturnType<import("../sync/session").createSessionController>} */
export function useSessionController() {
  return useContext(SessionControllerContext);
}

/** Returns the axios client, which also exists before sign-in. */
export function useApi() {
  return useSessionController().api;
}

/** @returns {import("../sync/store").Store} null while no user is signed in */
export function useStore() {
  return useSession((session) => session.store);
}

export function useSyncEngine() {
  return useSession((session) => session.syncEngine);
}
