import { hasInterventionAccess } from "../../domain/interventions";
import { useInterventionContext } from "../../queries/interventions";
import { useCurrentUser } from "../../queries/users";

/** Whether the user may collect for, and mail the documents of, the intervention. */
export function useInterventionAccess(interventionId) {
  const user = useCurrentUser();
  const { intervention, round } = useInterventionContext(interventionId).data ?? {};
  return Boolean(intervention) && hasInterventionAccess(user, intervention, round);
}
