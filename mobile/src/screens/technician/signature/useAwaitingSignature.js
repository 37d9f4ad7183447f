import { useEffect, useEffectEvent } from "react";

import { setInterventionStatus } from "../../../actions/interventions";
import { useAction } from "../../../hooks/useAction";
import { useSyncStatus } from "../../../queries/syncState";

async function changeStatus(store, { interventionId, fromStatus, toStatus }) {
  const intervention = await store.getRow("interventions", interventionId);
  if (intervention?.status === fromStatus) {
    await setInterventionStatus(store, { interventionId, status: toStatus });
  }
}

/**
 * Shows colleagues that a signature is being taken, and takes that back on leaving unsigned.
 * Offline it is not announced: nobody would see it in time, the server could refuse it over a
 * colleague's newer work, and signing performs the transition itself.
 */
export function useAwaitingSignature(interventionId) {
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { run } = useAction(changeStatus);
  const announce = useEffectEvent(() => {
    if (isOnline)
      run({ interventionId, fromStatus: "in_progress", toStatus: "awaiting_signature" });
  });

  useEffect(() => {
    announce();
    return () => {
      run({ interventionId, fromStatus: "awaiting_signature", toStatus: "in_progress" });
    };
  }, [interventionId, run]);
}
