import { ProgressBar } from "../common";
import { useRoundText } from "./useRoundText";

export function RoundProgressBar({ round }) {
  const { formatProgress } = useRoundText();
  return (
    <ProgressBar
      value={round.finishedCount}
      total={round.stops.length}
      label={formatProgress(round)}
      tone={round.status === "done" ? "success" : "brand"}
    />
  );
}
