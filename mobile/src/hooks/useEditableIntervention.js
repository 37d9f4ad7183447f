import { canEditIntervention } from "../domain/interventions";
import { useInterventionContext } from "../queries/interventions";
import { useCurrentUser } from "../queries/users";

/** Returns the query of `useInterventionContext`, its rows, and whether the user may edit them. */
export function useEditableIntervention(interventionId) {
  const user = useCurrentUser();
  const query = useInterventionContext(interventionId);
  const { intervention, site, round } = query.data ?? {};
  const isEditable = Boolean(intervention) && canEditIntervention(user, intervention, round);
  return { query, intervention, site, isEditable };
}
