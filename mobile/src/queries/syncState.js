import { useEffect } from "react";
import { useStore as useZustandStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useSession } from "../context/sessionStore";
import { useSyncEngine } from "../context/StoreContext";
import { getBadgeState } from "../sync/syncStatus";
import { useStoreQuery } from "./storeQuery";

const NO_ITEMS = [];

/** Selects from the state that createSyncStatus describes. */
export function useSyncStatus(selector) {
  return useZustandStore(useSyncEngine().status, selector);
}

/** Returns what the badge shows: `{state, count, pulledChangeCount, isOnline, isTokenExpired}`. */
export function useSyncSummary() {
  const isTokenExpired = useSession((session) => session.isTokenExpired);
  return useSyncStatus(
    useShallow((status) => ({
      state: getBadgeState(status, isTokenExpired),
      count: status.pendingCount || status.attentionCount,
      pulledChangeCount: status.pulledChangeCount,
      isOnline: status.isOnline,
      isTokenExpired,
    })),
  );
}

/** False until the first pull has finished; until then a missing row may yet arrive. */
export function useHasFinishedFirstPull() {
  return useSyncStatus((status) => status.lastPulledAt !== null);
}

/**
 * Returns the pending, failed and conflicting entries that concern a row, oldest first.
 * @returns {import("../sync/outbox").OutboxEntry[]}
 */
export function useRowEntries(table, rowId) {
  const { data } = useStoreQuery({
    key: ["rowEntries", table, rowId],
    tables: ["outbox"],
    read: (store) => store.listRowEntries(table, rowId),
  });
  return data ?? NO_ITEMS;
}

/**
 * Joins the intervention's room while mounted, which refetches it and streams its details.
 * @returns {{connection_id: string, user_id: string, inspection_id: string | null}[]} everyone
 *   present, the user included; empty while offline
 */
export function usePresence(interventionId, inspectionId = null) {
  const { realtime } = useSyncEngine();
  useEffect(
    () => (interventionId ? realtime.joinIntervention(interventionId, inspectionId) : undefined),
    [realtime, interventionId, inspectionId],
  );
  return useZustandStore(realtime.presence, (members) => members[interventionId] ?? NO_ITEMS);
}
