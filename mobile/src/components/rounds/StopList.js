import { useState } from "react";

import { isStopFinished } from "../../domain/stops";
import { useUserLocation } from "../../hooks/useUserLocation";
import { RowCard } from "../common";
import { StopRow } from "./StopRow";
import { StopSheet } from "./StopSheet";

/** A round's stops in order. Tapping one opens its details and actions. */
export function StopList({ round, nextStopId, hidesFinishedStops }) {
  const { location } = useUserLocation();
  const [selectedStopId, setSelectedStopId] = useState(null);
  const selectedStop = round.stops.find((stop) => stop.id === selectedStopId);
  const isVisible = (stop) => !(hidesFinishedStops && isStopFinished(stop.state));
  return (
    <>
      <RowCard>
        {round.stops.filter(isVisible).map((stop) => (
          <StopRow
            key={stop.id}
            stop={stop}
            number={round.stops.indexOf(stop) + 1}
            isNext={stop.id === nextStopId}
            userLocation={location}
            onPress={() => setSelectedStopId(stop.id)}
          />
        ))}
      </RowCard>
      {selectedStop && (
        <StopSheet stop={selectedStop} round={round} onClose={() => setSelectedStopId(null)} />
      )}
    </>
  );
}
