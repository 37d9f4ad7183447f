import { useTranslation } from "react-i18next";

import { startClock, stopClock } from "../../../actions/timeEntries";
import { useAction } from "../../../hooks/useAction";
import { playHaptic } from "../../../utils/haptics";

/** Returns the `icon`, `label` and `onPress` of a button that starts or stops the user's clock. */
export function useClockButtonProps(interventionId, isRunning) {
  const { t } = useTranslation();
  const toggleClock = useAction(isRunning ? stopClock : startClock);
  return {
    icon: isRunning ? "stop" : "stopwatch-outline",
    label: t(isRunning ? "time.stop" : "time.start"),
    onPress() {
      playHaptic("selection");
      toggleClock.run(interventionId);
    },
  };
}
