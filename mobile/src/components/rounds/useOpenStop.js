import { useNavigation } from "@react-navigation/native";

import { startStop } from "../../actions/interventions";
import { isStopStarted } from "../../domain/stops";
import { useAction } from "../../hooks/useAction";

/** `openStop(stop, round)` shows the stop's intervention, starting the stop first if needed. */
export function useOpenStop() {
  const navigation = useNavigation();
  const start = useAction(startStop);

  async function openStop(stop, round) {
    if (isStopStarted(stop.state)) {
      navigation.navigate("Intervention", { interventionId: stop.intervention_id });
      return;
    }
    const { isSaved, result: interventionId } = await start.run({ stop, round });
    if (isSaved) navigation.navigate("Intervention", { interventionId });
  }

  return { openStop, isStarting: start.isPending };
}
