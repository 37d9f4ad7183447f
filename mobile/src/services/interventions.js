import { requestChanges } from "./changes";

/** Returns `{changes}`: one intervention with its detail rows. */
export function fetchIntervention(api, interventionId) {
  return requestChanges(api, { url: `/interventions/${interventionId}` });
}
