import { create } from "zustand";

import { INITIAL_SESSION } from "../sync/session";

/** The session's state. Change it through `useSessionController()`. */
export const useSession = create(() => INITIAL_SESSION);
