import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useStore } from "../context/StoreContext";
import { getDateInTimeZone } from "../domain/dates";
import { useOrganisation } from "./users";

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the organisation's current date, and renders again when it changes. */
export function useToday() {
  const store = useStore();
  const timeZone = useOrganisation()?.time_zone;
  // Both are null for one render after sign-out.
  return useSyncExternalStore(subscribeToClock, () =>
    getDateInTimeZone(store?.clock.now() ?? Date.now(), timeZone),
  );
}
